import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Polyline } from 'react-native-svg';

import { Icon } from '@/components/ui/Icon';
import { RIM_WIDTH_FRACTION, ROUTE_LINE_COLOR, ROUTE_RAMPS } from '@/constants/badgeColors';
import { RADII } from '@/constants/theme';
import { fitLineToBadge } from '@/domain/badges/badgeLine';
import { formatRouteBadgeLabel } from '@/domain/badges/routeWording';
import type { LineString } from '@/domain/geo/types';
import { isStarted } from '@/domain/progress/wording';
import type { BadgeRoute } from '@/domain/walks/types';
import { useColors } from '@/hooks/useTheme';
import { useUnits } from '@/hooks/useUnits';

import { BadgeDisc, type BadgeAppearance } from './BadgeDisc';
import { getCenteredViewBox, ProgressArc } from './ProgressArc';

/** The overlay's coordinates have their origin at the badge's centre. */
const RADIUS = 100;
const RIM_WIDTH = RADIUS * RIM_WIDTH_FRACTION;
const LINE_WIDTH = 5;

interface RouteBadgeProps extends BadgeAppearance {
  /** With the walker's imported line as its geometry, where there is one. */
  route: BadgeRoute;
  /** Shown around the rim and in the pill while the badge is locked. */
  walkedFraction?: number;
}

export function RouteBadge({ route, walkedFraction = 0, ...appearance }: RouteBadgeProps) {
  const { isEarned, size } = appearance;
  const colors = useColors();
  const label = formatRouteBadgeLabel(route, isEarned, walkedFraction, useUnits());
  const ramp = ROUTE_RAMPS[route.kind];
  const lineColor = isEarned ? ROUTE_LINE_COLOR : colors.textSecondary;

  return (
    <BadgeDisc refId={route.id} ramp={ramp} label={label} {...appearance}>
      {!isEarned && (
        <View
          style={[styles.tint, { inset: (size / 2) * RIM_WIDTH_FRACTION, backgroundColor: colors.surfaceSecondary }]}
        />
      )}
      <View style={styles.overlay}>
        {route.geometry ? (
          <Svg width={size} height={size} viewBox={getCenteredViewBox(RADIUS)}>
            <RouteShape geometry={route.geometry} color={lineColor} casingColor={isEarned ? ramp[0] : colors.surface} />
            {!isEarned && isStarted(walkedFraction) && (
              <ProgressArc fraction={walkedFraction} outerRadius={RADIUS} width={RIM_WIDTH} color={colors.accent} />
            )}
          </Svg>
        ) : (
          <Icon name="flag" size={size * 0.36} fixedColor={lineColor} />
        )}
      </View>
    </BadgeDisc>
  );
}

function RouteShape({ geometry, color, casingColor }: { geometry: LineString; color: string; casingColor: string }) {
  const points = useMemo(
    () => fitLineToBadge(geometry.coordinates).points.map(([x, y]) => [x * RADIUS, y * RADIUS]),
    [geometry],
  );
  const pointList = points.join(' ');

  return (
    <G fill="none" strokeLinecap="round" strokeLinejoin="round">
      <Polyline points={pointList} stroke={casingColor} strokeWidth={LINE_WIDTH * 2} strokeOpacity={0.55} />
      <Polyline points={pointList} stroke={color} strokeWidth={LINE_WIDTH} />
      {[points[0], points[points.length - 1]].map(([x, y], index) => (
        <Circle key={index} cx={x} cy={y} r={6} fill={casingColor} stroke={color} strokeWidth={4} />
      ))}
    </G>
  );
}

const styles = StyleSheet.create({
  // A route's ramp is darker than an Ethel's. This brings its greys to the same tone.
  tint: { position: 'absolute', borderRadius: RADII.pill, opacity: 0.45 },
  overlay: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
});
