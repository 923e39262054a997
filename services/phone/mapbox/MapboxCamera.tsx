import { Camera } from '@rnmapbox/maps';
import { useImperativeHandle, useMemo, useRef } from 'react';

import { MAX_CAMERA_ZOOM, MIN_CAMERA_ZOOM, type MapCamera } from '@/domain/geo/camera';
import type { MapViewProps } from '@/services/mapRenderer';

const ANIMATION_MODES = { ease: 'easeTo', linear: 'linearTo' } as const;

type MapboxCameraProps = Pick<MapViewProps, 'ref' | 'initialCamera' | 'centerBounds'>;

/** It sets the view's ref, because MapView mounts its children only after its first layout, and an earlier move is lost. */
export function MapboxCamera({ ref, initialCamera, centerBounds: { west, south, east, north } }: MapboxCameraProps) {
  const cameraRef = useRef<Camera>(null);
  const defaultSettings = useMemo(() => convertCamera(initialCamera), [initialCamera]);

  useImperativeHandle(
    ref,
    () => ({
      moveCamera(camera, animationDuration, easing = 'ease') {
        // iOS has no mode 'none', and would fly to the camera instead.
        const animationMode = animationDuration === 0 ? 'moveTo' : ANIMATION_MODES[easing];
        cameraRef.current?.setCamera({ ...convertCamera(camera), animationDuration, animationMode });
      },
    }),
    [],
  );

  return (
    <Camera
      ref={cameraRef}
      defaultSettings={defaultSettings}
      maxBounds={{ ne: [east, north], sw: [west, south] }}
      minZoomLevel={MIN_CAMERA_ZOOM}
      maxZoomLevel={MAX_CAMERA_ZOOM}
    />
  );
}

function convertCamera({ center, zoom, headingDeg }: MapCamera) {
  return { centerCoordinate: center, zoomLevel: zoom, heading: headingDeg };
}
