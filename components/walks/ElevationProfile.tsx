import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatHeight, formatLength, METRES_PER_FOOT } from '@/domain/format/units';
import { getProfileHeightM, type HeightProfile } from '@/domain/walks/elevation';
import { getGridlineHeightsM } from '@/domain/walks/profileChart';
import { useUnits } from '@/hooks/useUnits';

import { DISTANCE_AXIS_HEIGHT, HEIGHT_AXIS_WIDTH, ProfileAxes } from './ProfileAxes';
import { ProfileChart } from './ProfileChart';
import { ProfileScrubber } from './ProfileScrubber';

const CHART_HEIGHT = 72;
const COMPACT_CHART_HEIGHT = 48;

interface ElevationProfileProps {
  /** null reserves the chart's space while the profile loads. */
  profile: HeightProfile | null;
  /** Marks the walker's distance along the route, and fades the part before it. */
  progressM?: number;
  /** A lower chart with no axes. */
  isCompact?: boolean;
  /** Adds a cursor that the user can move, from 0 at the start to 1 at the finish. */
  onCursorChange?: (fraction: number) => void;
}

export function ElevationProfile({ profile, ...props }: ElevationProfileProps) {
  const [width, setWidth] = useState(0);
  const height = props.isCompact ? COMPACT_CHART_HEIGHT : CHART_HEIGHT;

  return (
    <View
      style={[{ height }, !props.isCompact && styles.axisMargins]}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      {profile && <LabelledChart {...props} profile={profile} width={width} height={height} />}
    </View>
  );
}

interface LabelledChartProps extends ElevationProfileProps {
  profile: HeightProfile;
  width: number;
  height: number;
}

function LabelledChart({ profile, progressM, isCompact, onCursorChange, width, height }: LabelledChartProps) {
  const units = useUnits();
  const [cursorFraction, setCursorFraction] = useState<number | null>(null);

  const gridlineHeightsM = isCompact ? [] : getGridlineHeightsM(profile, units === 'metric' ? 1 : METRES_PER_FOOT);
  const cursorM = cursorFraction === null ? null : cursorFraction * profile.lengthM;
  const valueText =
    cursorM === null
      ? `from ${formatHeight(profile.minHeightM, units)} to ${formatHeight(profile.maxHeightM, units)}`
      : `${formatHeight(getProfileHeightM(profile, cursorM), units)} at ${formatLength(cursorM, units)}`;

  function moveCursor(fraction: number): void {
    setCursorFraction(fraction);
    onCursorChange?.(fraction);
  }

  const chart = <ProfileChart {...{ profile, width, height, gridlineHeightsM, progressM, cursorM }} />;

  return (
    <View style={{ width }}>
      {onCursorChange ? (
        <ProfileScrubber width={width} fraction={cursorFraction ?? 0} valueText={valueText} onChange={moveCursor}>
          {chart}
        </ProfileScrubber>
      ) : (
        <View accessible role="img" aria-label={`Elevation profile, ${valueText}`}>
          {chart}
        </View>
      )}
      {!isCompact && <ProfileAxes {...{ profile, width, height, gridlineHeightsM, cursorM }} cursorText={valueText} />}
    </View>
  );
}

const styles = StyleSheet.create({
  axisMargins: { marginRight: HEIGHT_AXIS_WIDTH, marginBottom: DISTANCE_AXIS_HEIGHT },
});
