import { useState } from 'react';
import { ActivityIndicator } from 'react-native';

import { InfoRow } from '@/components/ui/InfoRow';
import { TextButton } from '@/components/ui/TextButton';
import { useAppStore, useServices } from '@/hooks/useAppStore';
import { useColors } from '@/hooks/useTheme';
import type { HealthAccess } from '@/services/healthStore';

import { HealthExplanationDialog } from './HealthExplanationDialog';

const UNSAVED_REASONS: Record<HealthAccess, string> = {
  undetermined: 'Connect Apple Health to save it as a workout, now or later.',
  denied: 'Apple Health access is off. Allow it, and the walk is saved there too.',
  granted: 'Apple Health couldn’t save it. Gritstone will try again later.',
  unavailable: 'Apple Health isn’t available on this device.',
};

/** Whether an ended walk is in Health, and the way to save it there if it is not. */
export function HealthSaveRow({ sessionId, hasRoute }: { sessionId: string; hasRoute: boolean }) {
  const colors = useColors();
  const status = useAppStore('health', (state) => state.saveStatuses[sessionId] ?? 'saving');

  if (status === 'saving') {
    return (
      <InfoRow icon="heart" title="Saving to Apple Health…" trailing={<ActivityIndicator color={colors.accent} />} />
    );
  }
  if (status === 'saved') {
    const subtitle = hasRoute ? 'Hiking workout with its route' : 'Hiking workout';
    return <InfoRow icon="heart" title="Saved to Apple Health" subtitle={subtitle} />;
  }

  return <UnsavedRow />;
}

function UnsavedRow() {
  const { linkOpener } = useServices();
  const access = useAppStore('health', (state) => state.access);
  const saveEndedWalks = useAppStore('health', (state) => state.saveEndedWalks);
  const [isExplaining, setIsExplaining] = useState(false);

  const action = {
    undetermined: { label: 'Connect', onPress: () => setIsExplaining(true) },
    denied: { label: 'Open Settings', onPress: () => void linkOpener.openSystemSettings() },
    granted: { label: 'Save now', onPress: saveEndedWalks },
    unavailable: null,
  }[access];

  return (
    <>
      <InfoRow
        icon="phone-portrait"
        tone={access === 'undetermined' ? 'accent' : 'warning'}
        title="Kept on this phone"
        subtitle={UNSAVED_REASONS[access]}
        trailing={action && <TextButton {...action} />}
      />
      {isExplaining && <HealthExplanationDialog onClose={() => setIsExplaining(false)} />}
    </>
  );
}
