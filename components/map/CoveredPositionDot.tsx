import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { MAP_COLORS, RADII, SHADOWS } from '@/constants/theme';
import { getMetresPerPoint } from '@/domain/geo/camera';
import { getBearingDeg, getDistanceM } from '@/domain/geo/spherical';
import type { Coordinate } from '@/domain/geo/types';
import { useAppStore } from '@/hooks/useAppStore';

import type { MapController } from './mapController';

/** Within this distance of a pin's centre, the pin hides most of UserPositionMarker. */
const COVERED_DISTANCE_PT = 16;
const DOT_OFFSET_PT = 19;
/** Within this distance the pin hides all of it, and GPS noise would swing the dot around the rim. */
const HIDDEN_DISTANCE_PT = 3;
const DEFAULT_BEARING_DEG = 135;

/** The user's position as a dot on the rim of a MapPin, shown only while that pin hides the position marker. */
export function CoveredPositionDot({ controller, pinPoint }: { controller: MapController; pinPoint: Coordinate }) {
  const userPoint = useAppStore('position', (state) => state.fix?.point);
  const distanceM = userPoint ? getDistanceM(userPoint, pinPoint) : Infinity;
  const isCovered = useStore(
    controller.viewport,
    ({ camera }) => distanceM < COVERED_DISTANCE_PT * getMetresPerPoint(camera),
  );
  const isHidden = useStore(
    controller.viewport,
    ({ camera }) => distanceM < HIDDEN_DISTANCE_PT * getMetresPerPoint(camera),
  );

  if (!userPoint || !isCovered) return null;

  // On the user's side of the pin, it covers whatever still shows of the position marker.
  const bearingDeg = isHidden ? DEFAULT_BEARING_DEG : getBearingDeg(pinPoint, userPoint);
  const transform = [{ rotate: `${bearingDeg}deg` }, { translateY: -DOT_OFFSET_PT }];

  return <View testID="covered-position-dot" style={[styles.dot, { transform }]} />;
}

const styles = StyleSheet.create({
  dot: {
    position: 'absolute',
    width: 19,
    height: 19,
    borderRadius: RADII.pill,
    borderWidth: 2.5,
    borderColor: MAP_COLORS.casing,
    backgroundColor: MAP_COLORS.location,
    boxShadow: SHADOWS.floating,
  },
});
