import { useId, useMemo } from 'react';
import Svg, { Circle, Defs, G, Line, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import type { ViewSize } from '@/domain/geo/camera';
import { getProfileHeightM, type HeightProfile } from '@/domain/walks/elevation';
import { createOutlinePath, createProfileScale } from '@/domain/walks/profileChart';
import { useColors } from '@/hooks/useTheme';

/** The canvas extends beyond each end of the chart, so that a dot there is not cut in half. */
const OVERHANG = 6;

interface ProfileChartProps extends ViewSize {
  profile: HeightProfile;
  gridlineHeightsM?: number[];
  /** Marks the walker's distance along the route, and fades the part before it. */
  progressM?: number;
  cursorM?: number;
}

export function ProfileChart({ profile, width, height, gridlineHeightsM, progressM, cursorM }: ProfileChartProps) {
  const colors = useColors();
  const gradientId = useId();
  const outlinePath = useMemo(() => createOutlinePath(profile, { width, height }), [profile, width, height]);
  const { getX, getY } = createProfileScale(profile, { width, height });
  const canvasWidth = width + 2 * OVERHANG;

  function renderPosition(distanceAlongM: number, color: string) {
    const x = getX(distanceAlongM);
    const y = getY(getProfileHeightM(profile, distanceAlongM));

    return (
      <G>
        <Line x1={x} x2={x} y1={0} y2={height} stroke={color} strokeWidth={1.5} />
        <Circle cx={x} cy={y} r={5} fill={color} stroke={colors.surface} strokeWidth={2} />
      </G>
    );
  }

  return (
    <Svg
      width={canvasWidth}
      height={height}
      viewBox={`${-OVERHANG} 0 ${canvasWidth} ${height}`}
      style={{ marginHorizontal: -OVERHANG }}
    >
      <Defs>
        <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor={colors.accent} stopOpacity={0.32} />
          <Stop offset={1} stopColor={colors.accent} stopOpacity={0.03} />
        </LinearGradient>
      </Defs>
      {gridlineHeightsM?.map((heightM) => (
        <Line key={heightM} x1={0} x2={width} y1={getY(heightM)} y2={getY(heightM)} stroke={colors.border} />
      ))}
      <Path d={`${outlinePath}V${height}H0Z`} fill={`url(#${gradientId})`} />
      <Path d={outlinePath} fill="none" stroke={colors.accent} strokeWidth={2} strokeLinejoin="round" />
      {progressM !== undefined && (
        <G>
          <Rect width={getX(progressM)} height={height} fill={colors.surface} opacity={0.6} />
          {renderPosition(progressM, colors.location)}
        </G>
      )}
      {cursorM !== undefined && renderPosition(cursorM, colors.text)}
    </Svg>
  );
}
