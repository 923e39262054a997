import { useState } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { RADII, SPACING } from '@/constants/theme';
import { formatHeight, formatLength, METRES_PER_FOOT } from '@/domain/format/units';
import { getProfileHeightM, type HeightProfile } from '@/domain/walks/elevation';
import { createProfileScale, getGridlineHeightsM } from '@/domain/walks/profileChart';
import { createThemedStyles } from '@/hooks/useTheme';
import { useUnits } from '@/hooks/useUnits';

import { ProfileChart } from './ProfileChart';
import { ProfileScrubber } from './ProfileScrubber';

const CHART_HEIGHT = 76;
const COMPACT_CHART_HEIGHT = 48;
const AXIS_WIDTH = 46;
const AXIS_LABEL_HEIGHT = 15;
const READOUT_WIDTH = 124;

interface ElevationProfileProps {
  /** null reserves the chart's space while the profile loads. */
  profile: HeightProfile | null;
  /** Marks the walker's distance along the route, and fades the part before it. */
  progressM?: number;
  /** A lower chart with no height axis. */
  isCompact?: boolean;
  /** Adds a cursor that the user can move, from 0 at the start to 1 at the finish. */
  onCursorChange?: (fraction: number) => void;
}

export function ElevationProfile({ profile, ...props }: ElevationProfileProps) {
  const [width, setWidth] = useState(0);
  const height = props.isCompact ? COMPACT_CHART_HEIGHT : CHART_HEIGHT;
  const chartWidth = Math.max(0, props.isCompact ? width : width - AXIS_WIDTH);

  return (
    <View style={{ height }} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      {profile && <LabelledChart {...props} profile={profile} width={chartWidth} height={height} />}
    </View>
  );
}

interface LabelledChartProps extends ElevationProfileProps {
  profile: HeightProfile;
  width: number;
  height: number;
}

function LabelledChart({ profile, progressM, isCompact, onCursorChange, width, height }: LabelledChartProps) {
  const styles = useStyles();
  const units = useUnits();
  const [cursorFraction, setCursorFraction] = useState<number | null>(null);

  const { getX, getY } = createProfileScale(profile, { width, height });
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
      {gridlineHeightsM.map((heightM) => (
        <AppText
          key={heightM}
          variant="footnote"
          color="textSecondary"
          allowFontScaling={false}
          aria-hidden
          style={[styles.axisLabel, { left: width, top: getY(heightM) - AXIS_LABEL_HEIGHT / 2 }]}
        >
          {formatHeight(heightM, units)}
        </AppText>
      ))}
      {cursorM !== null && (
        <View aria-hidden style={[styles.readout, { left: getReadoutLeft(getX(cursorM), width) }]}>
          <AppText variant="footnote" color="surface" allowFontScaling={false} isTabular isCentered>
            {valueText}
          </AppText>
        </View>
      )}
    </View>
  );
}

function getReadoutLeft(cursorX: number, chartWidth: number): number {
  return Math.max(0, Math.min(chartWidth - READOUT_WIDTH, cursorX - READOUT_WIDTH / 2));
}

const useStyles = createThemedStyles((colors) => ({
  axisLabel: { position: 'absolute', width: AXIS_WIDTH, textAlign: 'right' },
  readout: {
    position: 'absolute',
    top: -SPACING.lg,
    width: READOUT_WIDTH,
    paddingVertical: 2,
    borderRadius: RADII.pill,
    backgroundColor: colors.text,
    pointerEvents: 'none',
  },
}));
