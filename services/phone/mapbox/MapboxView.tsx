import { Camera, Images, MapView, type MapState } from '@rnmapbox/maps';
import { useImperativeHandle, useMemo, useRef } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/theme';
import { MAP_BOUNDS } from '@/domain/geo/bounds';
import { MAX_CAMERA_ZOOM, MIN_CAMERA_ZOOM, type MapCamera } from '@/domain/geo/camera';
import type { MapViewProps } from '@/services/mapRenderer';
import { CHEVRON_IMAGE_ID } from '@/services/mapStyle';

const LOGO_WIDTH_PT = 85;
const CAMERA_BOUNDS = { ne: [MAP_BOUNDS.east, MAP_BOUNDS.north], sw: [MAP_BOUNDS.west, MAP_BOUNDS.south] };
const ANIMATION_MODES = { ease: 'easeTo', linear: 'linearTo' } as const;

export function MapboxView({
  ref,
  styleJson,
  chevronImageUri,
  initialCamera,
  gestures,
  logoBottomPt,
  ...props
}: MapViewProps) {
  const cameraRef = useRef<Camera>(null);
  const defaultSettings = useMemo(() => convertCamera(initialCamera), [initialCamera]);
  const images = useMemo(() => ({ [CHEVRON_IMAGE_ID]: { uri: chevronImageUri, scale: 3 } }), [chevronImageUri]);

  useImperativeHandle(
    ref,
    () => ({
      moveCamera(camera, durationMs, easing = 'ease') {
        const animationMode = durationMs === 0 ? 'none' : ANIMATION_MODES[easing];
        cameraRef.current?.setCamera({ ...convertCamera(camera), animationDuration: durationMs, animationMode });
      },
    }),
    [],
  );

  function reportCameraChange({
    properties: { center, zoom, heading },
    gestures: { isGestureActive },
  }: MapState): void {
    props.onCameraChange({ center: [center[0], center[1]], zoom, headingDeg: heading }, isGestureActive);
  }

  return (
    <MapView
      style={StyleSheet.absoluteFill}
      styleJSON={styleJson}
      scrollEnabled={gestures !== 'none'}
      zoomEnabled={gestures !== 'none'}
      rotateEnabled={gestures === 'all'}
      pitchEnabled={false}
      compassEnabled={false}
      scaleBarEnabled={false}
      logoPosition={{ left: SPACING.md, bottom: logoBottomPt }}
      attributionPosition={{ left: SPACING.md + LOGO_WIDTH_PT, bottom: logoBottomPt }}
      onCameraChanged={reportCameraChange}
      onPress={({ geometry: { coordinates } }) => props.onPress?.([coordinates[0], coordinates[1]])}
    >
      <Camera
        ref={cameraRef}
        defaultSettings={defaultSettings}
        maxBounds={CAMERA_BOUNDS}
        minZoomLevel={MIN_CAMERA_ZOOM}
        maxZoomLevel={MAX_CAMERA_ZOOM}
      />
      <Images images={images} />
      {props.children}
    </MapView>
  );
}

function convertCamera({ center, zoom, headingDeg }: MapCamera) {
  return { centerCoordinate: center, zoomLevel: zoom, heading: headingDeg };
}
