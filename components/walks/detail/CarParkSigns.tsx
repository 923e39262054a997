import { memo } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import type { MapController } from '@/components/map/mapController';
import { MapMarker } from '@/components/map/mapElements';
import { Touchable } from '@/components/ui/Touchable';
import { FONTS, MAP_COLORS, SHADOWS, SIZES } from '@/constants/theme';
import { clusterItems } from '@/domain/walks/clustering';
import type { RouteCarPark } from '@/domain/walks/parking';
import { useDirections } from '@/hooks/useDirections';

import { useClusteringZoom } from '../useClusteringZoom';

const SIGN_SIZE_PT = 24;
const POST_HEIGHT_PT = 14;

interface CarParkSignsProps {
  controller: MapController;
  routeCarParks: RouteCarPark[];
}

/**
 * Each sign stands on a post, so that it shows above a start pin at the same point.
 * Of signs that would overlap, the one nearest to the route's end is shown until the map is zoomed in.
 * Like the map's own symbols, a sign has a fixed size. ParkingRows lists the same car parks at any text size.
 */
export const CarParkSigns = memo(function CarParkSigns({ controller, routeCarParks }: CarParkSignsProps) {
  const carParks = routeCarParks.map(({ carPark }) => carPark);
  const zoom = useClusteringZoom(controller);
  const openDirections = useDirections();

  return clusterItems(carParks, SIGN_SIZE_PT, zoom).map(([carPark]) => (
    <MapMarker key={carPark.id} point={carPark.point} anchor="bottom">
      <Touchable
        aria-label={`Drive to ${carPark.name}`}
        onPress={() => openDirections(carPark)}
        style={styles.touchTarget}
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

const styles = StyleSheet.create({
  touchTarget: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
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
