import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { NoticeCard } from '@/components/ui/NoticeCard';
import { SCREEN_MARGIN, SPACING } from '@/constants/theme';
import { formatCount } from '@/domain/format/text';
import type { ReferencePoint } from '@/domain/walks/referencePoint';
import { formatListTitle } from '@/domain/walks/wording';
import { useAppStore, useServices } from '@/hooks/useAppStore';
import { isLocationAllowed } from '@/store/positionStore';

export function WalkListHeader({ referencePoint, walkCount }: { referencePoint: ReferencePoint; walkCount: number }) {
  return (
    <View style={styles.header}>
      <View>
        <AppText variant="heading" role="heading">
          {formatListTitle(referencePoint)}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {formatCount(walkCount, 'walk', 'walks, nearest first')}
        </AppText>
      </View>
      {referencePoint.kind === 'mapCenter' && <LocationNotice />}
    </View>
  );
}

/** Says why the list is not sorted from the user's position, and how to change that. */
function LocationNotice() {
  const { linkOpener } = useServices();
  const permission = useAppStore('position', (state) => state.permission);
  const requestPermission = useAppStore('position', (state) => state.requestPermission);

  if (isLocationAllowed(permission)) return null;

  return permission === 'denied' ? (
    <NoticeCard
      icon="navigate"
      title="Location is off"
      message="Walks are sorted from the centre of the map. Search for a place, or allow location."
      action={{ label: 'Open Settings', onPress: () => void linkOpener.openSystemSettings() }}
    />
  ) : (
    <NoticeCard
      icon="navigate"
      title="See the walks nearest to you"
      message="Your location never leaves your phone."
      action={{ label: 'Use my location', onPress: requestPermission }}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md, paddingHorizontal: SCREEN_MARGIN, paddingTop: SPACING.xs, paddingBottom: SPACING.md },
});
