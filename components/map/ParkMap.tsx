import { useLayoutEffect, useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View, type GestureResponderEvent, type LayoutChangeEvent } from 'react-native';

import { MAP_COLORS, SCREEN_MARGIN, SPACING } from '@/constants/theme';
import { MAP_BOUNDS } from '@/domain/geo/bounds';
import type { MapCamera } from '@/domain/geo/camera';
import type { Coordinate } from '@/domain/geo/types';
import { CHEVRON_IMAGE_PATH, TILE_PATH_TEMPLATE } from '@/domain/park/paths';
import { useServices } from '@/hooks/useAppStore';
import { useParkManifest } from '@/hooks/useParkManifest';
import { useSingleTap } from '@/hooks/useSingleTap';
import { useIsDarkMode } from '@/hooks/useTheme';
import type { MapViewProps } from '@/services/mapRenderer';
import { createMapStyleJson } from '@/services/mapStyle';

import { MapAttribution } from './MapAttribution';
import type { CameraTarget, MapController } from './mapController';
import { ScaleBar } from './ScaleBar';
import { StatusBarScrim } from './StatusBarScrim';

/** The strip above bottomInset that the attribution and the scale bar occupy. */
export const MAP_FOOTER_HEIGHT = 40;
/** With the whole park fitted above a tall sheet, the centre of the view is behind the sheet and south of the map. */
const SOUTH_MARGIN_DEG_PER_INSET_PT = 0.001;

interface ParkMapProps extends Pick<MapViewProps, 'onPress' | 'children'> {
  controller: MapController;
  /** Read once, at the first layout. */
  initialTarget: CameraTarget;
  topInset?: number;
  bottomInset?: number;
  gestures?: MapViewProps['gestures'];
  isMuted?: boolean;
  /** Called for every frame in which the user's own gesture moves the camera. */
  onUserGesture?: () => void;
  /** Covers the map, beneath its attribution and buttons. */
  overlay?: ReactNode;
  /** Round buttons, stacked at the bottom right. */
  buttons?: ReactNode;
}

/** The bundled map, filling its parent, with its attribution and scale bar. */
export function ParkMap(props: ParkMapProps) {
  const { controller, topInset = 0, bottomInset = 0, gestures = 'panAndZoom', isMuted = false } = props;
  const { viewport, attachView } = controller;
  const { mapRenderer, parkData } = useServices();
  const { tiles: tileZooms } = useParkManifest();
  const isDimmed = useIsDarkMode();
  const [initialCamera, setInitialCamera] = useState<MapCamera | null>(null);
  // The first tap of a double tap can close a card or a sheet, and leave the map under the second.
  const tapHandlers = useSingleTap((point: Coordinate) => props.onPress?.(point));

  const styleJson = useMemo(
    () => createMapStyleJson({ tileUriTemplate: parkData.getUri(TILE_PATH_TEMPLATE), tileZooms, isDimmed, isMuted }),
    [parkData, tileZooms, isDimmed, isMuted],
  );

  useLayoutEffect(() => controller.updateLayout({ topInset, bottomInset }), [controller, topInset, bottomInset]);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A hidden screen reports no size.
    if (layout.height === 0) return;

    controller.updateLayout({ size: { width: layout.width, height: layout.height } });
    if (!initialCamera) setInitialCamera(controller.initialiseCamera(props.initialTarget));
  }

  /** Declines the touch, which the map's own gestures handle. */
  function recordTouch(event: GestureResponderEvent): boolean {
    tapHandlers.onPressIn(event);
    return false;
  }

  function handleCameraChange(camera: MapCamera, isUserGesture: boolean): void {
    controller.recordCameraChange(camera, isUserGesture);
    if (isUserGesture) props.onUserGesture?.();
  }

  return (
    <View testID="park-map" style={styles.map} onLayout={handleLayout} onStartShouldSetResponderCapture={recordTouch}>
      {initialCamera && (
        <mapRenderer.View
          ref={attachView}
          styleJson={styleJson}
          chevronImageUri={parkData.getUri(CHEVRON_IMAGE_PATH)}
          initialCamera={initialCamera}
          centerBounds={{ ...MAP_BOUNDS, south: MAP_BOUNDS.south - bottomInset * SOUTH_MARGIN_DEG_PER_INSET_PT }}
          gestures={gestures}
          logoBottomPt={bottomInset + MAP_FOOTER_HEIGHT}
          onCameraChange={handleCameraChange}
          onPress={tapHandlers.onPress}
        >
          {props.children}
        </mapRenderer.View>
      )}
      <StatusBarScrim />
      {props.overlay}
      <View style={[styles.footer, { bottom: bottomInset }]}>
        <MapAttribution />
        <ScaleBar viewport={viewport} />
      </View>
      <View style={[styles.buttons, { bottom: bottomInset + MAP_FOOTER_HEIGHT }]}>{props.buttons}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  map: { position: 'absolute', inset: 0, overflow: 'hidden', backgroundColor: MAP_COLORS.land },
  footer: {
    position: 'absolute',
    left: SPACING.md,
    right: SPACING.md,
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    paddingBottom: 6,
    pointerEvents: 'box-none',
  },
  buttons: {
    position: 'absolute',
    right: SCREEN_MARGIN,
    alignItems: 'flex-end',
    gap: SPACING.md,
    pointerEvents: 'box-none',
  },
});
