import { StyleSheet } from 'react-native';

import { StartWalkButton } from '@/components/guidance/StartWalkButton';
import { PillButton } from '@/components/ui/PillButton';
import type { BadgeRoute } from '@/domain/walks/types';
import { useFollowableRoute } from '@/hooks/useFollowableRoute';

export function StartRouteButton({ badgeRoute }: { badgeRoute: BadgeRoute }) {
  const route = useFollowableRoute(badgeRoute);
  if (route) return <StartWalkButton route={route} />;

  return <PillButton label="Finding the turns" isBusy onPress={() => undefined} style={styles.button} />;
}

const styles = StyleSheet.create({
  button: { flex: 1 },
});
