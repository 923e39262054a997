import { ActivityIndicator } from 'react-native';

import { InfoRow } from '@/components/ui/InfoRow';
import { useColors } from '@/hooks/useTheme';

export function HealthSaveRow({ isSaved, hasRoute }: { isSaved: boolean; hasRoute: boolean }) {
  const colors = useColors();

  return isSaved ? (
    <InfoRow
      icon="heart"
      title="Saved to Apple Health"
      subtitle={hasRoute ? 'Hiking workout with its route' : 'Hiking workout'}
    />
  ) : (
    <InfoRow icon="heart" title="Saving to Apple Health…" trailing={<ActivityIndicator color={colors.accent} />} />
  );
}
