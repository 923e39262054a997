import type { ComponentProps } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';

import { StatRow } from '@/components/ui/StatRow';
import { Tag } from '@/components/ui/Tag';
import { ProgressProfile } from '@/components/walks/ProgressProfile';
import { SPACING } from '@/constants/theme';
import { formatClockTime, formatIsoDate, getDurationMeasurement } from '@/domain/format/time';
import { getDistanceMeasurement } from '@/domain/format/units';
import type { Coordinate } from '@/domain/geo/types';
import { estimateFinish } from '@/domain/guidance/finishEstimate';
import { getDistanceRemainingM } from '@/domain/guidance/guidance';
import { getAscentM, type HeightProfile } from '@/domain/walks/elevation';
import { useActiveWalk, useCompletedM } from '@/hooks/useActiveWalk';
import { useClockTime } from '@/hooks/useClockTime';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useUnits } from '@/hooks/useUnits';

const PROGRESS_STEP_M = 10;
const CLOCK_INTERVAL_MS = 30_000;

const DAYLIGHT_WARNINGS = {
  enough: null,
  finishAfterSunset: 'You’re likely to finish after sunset',
  sunHasSet: 'The sun has set',
};

interface RemainingSummaryProps {
  profile: HeightProfile | null;
  startPoint: Coordinate;
  /** Reports the height of the part that stays in view: all of it, or only the first row at large text sizes. */
  onMeasureHeight: (height: number) => void;
}

/** The distance to go, the finish time beside sunset, and the walker's position on the elevation profile. */
export function RemainingSummary({ profile, startPoint, onMeasureHeight }: RemainingSummaryProps) {
  const units = useUnits();
  const isLargeText = useIsLargeText();
  const timeMs = useClockTime(CLOCK_INTERVAL_MS);
  const completedM = useCompletedM(PROGRESS_STEP_M);
  const remainingStepCount = useActiveWalk(({ indexedRoute, guidance }) =>
    Math.round(getDistanceRemainingM(indexedRoute, guidance) / PROGRESS_STEP_M),
  );

  const lengthM = (remainingStepCount ?? 0) * PROGRESS_STEP_M;
  const ascentM = profile ? getAscentM(profile, completedM) : 0;
  const { finishMs, sunsetMs, daylight } = estimateFinish({ lengthM, ascentM }, startPoint, timeMs);
  const warning = DAYLIGHT_WARNINGS[daylight];
  // At large text sizes the warning is below the collapsed sheet's edge.
  const finishLabel = isLargeText && warning ? 'After sunset' : 'Finish';
  // A clock time on a later date would be read as today's.
  const finishStat =
    formatIsoDate(finishMs) === formatIsoDate(timeMs)
      ? { label: finishLabel, value: profile ? formatClockTime(finishMs) : '–' }
      : { label: 'Time left', ...getDurationMeasurement((finishMs - timeMs) / 1000) };

  const stats: ComponentProps<typeof StatRow>['stats'] = [
    { label: 'To go', ...getDistanceMeasurement(lengthM, units) },
    { ...finishStat, color: warning ? 'warning' : 'text' },
    { label: 'Sunset', value: formatClockTime(sunsetMs) },
  ];

  const reportHeight = ({ nativeEvent }: LayoutChangeEvent) => onMeasureHeight(nativeEvent.layout.height);

  return (
    <View onLayout={isLargeText ? undefined : reportHeight} style={styles.summary}>
      {isLargeText ? (
        <>
          <View onLayout={reportHeight}>
            <StatRow stats={stats.slice(0, 2)} />
          </View>
          <StatRow stats={stats.slice(2)} />
        </>
      ) : (
        <StatRow stats={stats} />
      )}
      {warning && (
        <View style={styles.warning}>
          <Tag icon="moon" tone="warning" label={warning} />
        </View>
      )}
      <ProgressProfile profile={profile} progressM={completedM} />
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: SPACING.sm },
  warning: { flexDirection: 'row' },
});
