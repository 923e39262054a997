import { useState } from 'react';
import { View } from 'react-native';

import { formatHeight, formatLength } from '@/domain/format/units';
import type { ViewSize } from '@/domain/geo/camera';
import { getProfileHeightM, type HeightProfile } from '@/domain/walks/elevation';
import { createProfileScale, getGridlineHeightsM } from '@/domain/walks/profileChart';
import type { RouteAnalysis } from '@/domain/walks/types';
import { formatHeightRange } from '@/domain/walks/wording';
import { useElevationProfile } from '@/hooks/useElevationProfile';
import { useFontScale } from '@/hooks/useFontScale';
import { useUnits } from '@/hooks/useUnits';

import { ProfileChart } from '../ProfileChart';
import { CursorReadout, DistanceAxis, HeightAxis } from './ProfileAxes';
import { ProfileScrubber } from './ProfileScrubber';

/* Both grow with the text size, so that the height axis has room for its labels. */
const CHART_HEIGHT = 72;
const HEIGHT_AXIS_WIDTH = 48;

interface ElevationProfileProps {
  route: RouteAnalysis;
  /** Receives the position of the cursor, from 0 at the start to 1 at the finish. */
  onCursorChange: (fraction: number) => void;
}

/** A route's heights, with axes and a cursor that the user can move. It keeps its size while the heights load. */
export function ElevationProfile({ route, onCursorChange }: ElevationProfileProps) {
  const profile = useElevationProfile(route.geometry.coordinates);
  const fontScale = useFontScale();
  const [width, setWidth] = useState(0);
  const size = { width, height: CHART_HEIGHT * fontScale };
  const axisWidth = HEIGHT_AXIS_WIDTH * fontScale;

  return (
    <View style={{ marginRight: axisWidth }} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      {profile ? (
        <LabelledChart profile={profile} size={size} axisWidth={axisWidth} onCursorChange={onCursorChange} />
      ) : (
        <View style={{ paddingTop: size.height }}>
          <DistanceAxis lengthM={route.lengthM} />
        </View>
      )}
    </View>
  );
}

interface LabelledChartProps extends Pick<ElevationProfileProps, 'onCursorChange'> {
  profile: HeightProfile;
  size: ViewSize;
  axisWidth: number;
}

function LabelledChart({ profile, size, axisWidth, onCursorChange }: LabelledChartProps) {
  const units = useUnits();
  const [cursorFraction, setCursorFraction] = useState<number | null>(null);

  const gridlineHeightsM = getGridlineHeightsM(profile, units);
  const cursorM = cursorFraction === null ? undefined : cursorFraction * profile.lengthM;
  const valueText =
    cursorM === undefined
      ? formatHeightRange(profile, units)
      : `${formatHeight(getProfileHeightM(profile, cursorM), units)} at ${formatLength(cursorM, units)}`;

  function moveCursor(fraction: number): void {
    setCursorFraction(fraction);
    onCursorChange(fraction);
  }

  return (
    <>
      <ProfileScrubber width={size.width} fraction={cursorFraction ?? 0} valueText={valueText} onChange={moveCursor}>
        <ProfileChart {...size} profile={profile} gridlineHeightsM={gridlineHeightsM} cursorM={cursorM} />
      </ProfileScrubber>
      <HeightAxis heightsM={gridlineHeightsM} getY={createProfileScale(profile, size).getY} width={axisWidth} />
      {cursorFraction === null ? (
        <DistanceAxis lengthM={profile.lengthM} />
      ) : (
        <CursorReadout text={valueText} fraction={cursorFraction} />
      )}
    </>
  );
}
