import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { MAP_COLORS, RADII, SHADOWS } from '@/constants/theme';
import { getMetresPerPoint } from '@/domain/geo/camera';
import { getDistanceM } from '@/domain/geo/spherical';
import type { Coordinate } from '@/domain/geo/types';
import { useAppStore } from '@/hooks/useAppStore';

import type { MapController } from './mapController';

/** Within this distance of a pin's centre, the pin hides most of UserPositionMarker. */
const COVERED_DISTANCE_PT = 16;

/** The user's position as a dot on the corner of a MapPin, shown only while that pin hides the position marker. */
export function CoveredPositionDot({ controller, pinPoint }: { controller: MapController; pinPoint: Coordinate }) {
  const userPoint = useAppStore('position', (state) => state.fix?.point);
  const distanceM = userPoint ? getDistanceM(userPoint, pinPoint) : Infinity;
  const isCovered = useStore(
    controller.viewport,
    ({ camera }) => distanceM < COVERED_DISTANCE_PT * getMetresPerPoint(camera),
  );

  return isCovered ? <View testID="covered-position-dot" style={styles.dot} /> : null;
}

const styles = StyleSheet.create({
  dot: {
    position: 'absolute',
    right: -2,
    bottom: -2,
    width: 19,
    height: 19,
    borderRadius: RADII.pill,
    borderWidth: 2.5,
    borderColor: MAP_COLORS.casing,
    backgroundColor: MAP_COLORS.location,
    boxShadow: SHADOWS.floating,
  },
});
