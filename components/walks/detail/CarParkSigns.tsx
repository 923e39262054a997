import { memo } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import type { MapController } from '@/components/map/mapController';
import { MapMarker } from '@/components/map/mapElements';
import { Touchable } from '@/components/ui/Touchable';
import { FONTS, MAP_COLORS, SHADOWS, SIZES } from '@/constants/theme';
import { getScreenPoint } from '@/domain/geo/camera';
import type { Coordinate } from '@/domain/geo/types';
import { clusterItems } from '@/domain/walks/clustering';
import type { RouteCarPark } from '@/domain/walks/parking';
import type { RouteAnalysis } from '@/domain/walks/types';
import { useDirections } from '@/hooks/useDirections';

import { useClusteringZoom } from '../useClusteringZoom';

const SIGN_SIZE_PT = 24;
const POST_HEIGHT_PT = 14;
/** A pin would cover the letter of a sign that stood further below it than this. */
const MAX_STANDING_OFFSET_PT = 4;

interface CarParkSignsProps {
  controller: MapController;
  route: Pick<RouteAnalysis, 'startPt' | 'endPt'>;
  routeCarParks: RouteCarPark[];
}

/**
 * Of signs whose touch targets would overlap, the one nearest to the route's end is shown until the map is zoomed in.
 * Like the map's own symbols, a sign has a fixed size. ParkingRows lists the same car parks at any text size.
 */
export const CarParkSigns = memo(function CarParkSigns({ controller, route, routeCarParks }: CarParkSignsProps) {
  const zoom = useClusteringZoom(controller);
  const openDirections = useDirections();
  const signs = routeCarParks.map(({ carPark, routeEnd }) => ({
    carPark,
    point: carPark.point,
    isHanging: isBelowPin(carPark.point, routeEnd === 'start' ? route.startPt : route.endPt, zoom),
  }));

  return clusterItems(signs, SIZES.touchTarget, zoom).map(([{ carPark, isHanging }]) => (
    <MapMarker key={`${carPark.id}-${isHanging}`} point={carPark.point} anchor={isHanging ? 'top' : 'bottom'}>
      <Touchable
        aria-label={`Drive to ${carPark.name}`}
        onPress={() => openDirections(carPark)}
        style={[styles.touchTarget, isHanging && styles.hanging]}
      >
        <View style={styles.sign}>
          <Text allowFontScaling={false} style={styles.letter}>
            P
          </Text>
        </View>
        <View style={styles.post} />
      </Touchable>
    </MapMarker>
  ));
});

/** A sign's post points away from the start or finish pin, so that the pin does not hide the sign. */
function isBelowPin(point: Coordinate, pinPoint: Coordinate, zoom: number): boolean {
  const offset = getScreenPoint(point, { center: pinPoint, zoom, headingDeg: 0 }, { width: 0, height: 0 });

  return offset.y > MAX_STANDING_OFFSET_PT;
}

const styles = StyleSheet.create({
  touchTarget: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
  hanging: { flexDirection: 'column-reverse' },
  sign: {
    width: SIGN_SIZE_PT,
    height: SIGN_SIZE_PT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 7,
    borderWidth: 2,
    borderColor: MAP_COLORS.casing,
    backgroundColor: MAP_COLORS.parking,
    boxShadow: SHADOWS.floating,
  },
  letter: { fontFamily: FONTS.bold, fontSize: 13, color: MAP_COLORS.casing },
  post: { width: 2, height: POST_HEIGHT_PT, backgroundColor: MAP_COLORS.parking },
});
