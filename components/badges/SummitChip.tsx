import { View } from 'react-native';

import { BearingArrow } from '@/components/guidance/BearingArrow';
import { AppText } from '@/components/ui/AppText';
import { RADII, SHADOWS, SPACING } from '@/constants/theme';
import { findApproachedEthel } from '@/domain/badges/nearestEthel';
import { formatCompassPoint } from '@/domain/format/text';
import { formatDistance } from '@/domain/format/units';
import { getBearingDeg } from '@/domain/geo/spherical';
import { useAppStore } from '@/hooks/useAppStore';
import { useEthelEntries } from '@/hooks/useEthelEntries';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { createThemedStyles } from '@/hooks/useTheme';
import { useUnits } from '@/hooks/useUnits';

import { EthelBadge } from './EthelBadge';
import { SummitAward } from './SummitAward';

/** Points to a nearby Ethel during a walk, then shows its award. It is laid out in flow, so it covers no banner. */
export function SummitChip() {
  const styles = useStyles();
  const units = useUnits();
  const isLargeText = useIsLargeText();
  const entries = useEthelEntries();
  // A paused walk earns nothing, so it points to nothing.
  const position = useAppStore('session', ({ activeWalk }) =>
    activeWalk?.guidance.state === 'paused' ? undefined : activeWalk?.guidance.lastFix?.point,
  );
  const awardedSummitId = useAppStore('progress', (state) => state.liveAward?.summitId);

  const awardedEntry = entries.find(({ summit }) => summit.id === awardedSummitId);
  if (awardedEntry) return <SummitAward key={awardedSummitId} summit={awardedEntry.summit} />;

  const ethel = position && findApproachedEthel(entries, position);
  if (!ethel) return null;

  const { summit, distanceM } = ethel;
  const bearingDeg = getBearingDeg(position, summit.point);
  const distance = formatDistance(distanceM, units);
  const direction = formatCompassPoint(bearingDeg);

  return (
    <View accessible aria-label={`${summit.name} summit, ${distance} ${direction}`} style={styles.chip}>
      {!isLargeText && <EthelBadge summit={summit} isEarned={false} size={40} />}
      <View style={styles.texts}>
        <AppText variant="caption" color="textSecondary">
          {summit.name}
        </AppText>
        <AppText variant="cardTitle">
          <AppText variant="cardTitle" isTabular>
            {distance}
          </AppText>{' '}
          {direction}
        </AppText>
      </View>
      <BearingArrow bearingDeg={bearingDeg} size={28} color="accent" />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  chip: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    padding: 6,
    paddingRight: SPACING.md,
    borderRadius: RADII.sheet,
    backgroundColor: colors.surface,
    boxShadow: SHADOWS.floating,
  },
  texts: { flexShrink: 1, paddingHorizontal: 10 },
}));
