import { Images, MapView, type MapState } from '@rnmapbox/maps';
import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaListener } from 'react-native-safe-area-context';

import { SPACING } from '@/constants/theme';
import type { MapViewProps } from '@/services/mapRenderer';
import { CHEVRON_IMAGE_ID } from '@/services/mapStyle';

import { MapboxCamera } from './MapboxCamera';

const LOGO_WIDTH_PT = 85;

export function MapboxView({ ref, styleJson, chevronImageUri, gestures, ...props }: MapViewProps) {
  const images = useMemo(() => ({ [CHEVRON_IMAGE_ID]: { uri: chevronImageUri } }), [chevronImageUri]);
  const [safeAreaBottomPt, setSafeAreaBottomPt] = useState(0);
  // Mapbox measures the margins of its logo and attribution button from the view's safe area.
  const ornamentBottomPt = props.logoBottomPt - safeAreaBottomPt;

  function reportCameraChange({
    properties: { center, zoom, heading },
    gestures: { isGestureActive },
  }: MapState): void {
    props.onCameraChange({ center: [center[0], center[1]], zoom, headingDeg: heading }, isGestureActive);
  }

  return (
    <SafeAreaListener style={StyleSheet.absoluteFill} onChange={({ insets }) => setSafeAreaBottomPt(insets.bottom)}>
      <MapView
        style={StyleSheet.absoluteFill}
        styleJSON={styleJson}
        scrollEnabled={gestures !== 'none'}
        zoomEnabled={gestures !== 'none'}
        rotateEnabled={false}
        pitchEnabled={false}
        compassEnabled={false}
        scaleBarEnabled={false}
        logoPosition={{ left: SPACING.md, bottom: ornamentBottomPt }}
        attributionPosition={{ left: SPACING.md + LOGO_WIDTH_PT, bottom: ornamentBottomPt }}
        onCameraChanged={reportCameraChange}
        onPress={({ geometry: { coordinates } }) => props.onPress?.([coordinates[0], coordinates[1]])}
      >
        <MapboxCamera ref={ref} initialCamera={props.initialCamera} centerBounds={props.centerBounds} />
        <Images images={images} />
        {props.children}
      </MapView>
    </SafeAreaListener>
  );
}
