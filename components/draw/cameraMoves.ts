import { clampToBounds, MAP_BOUNDS } from '@/domain/geo/bounds';
import {
  getCoordinateAtScreenPoint,
  MAX_CAMERA_ZOOM,
  MIN_CAMERA_ZOOM,
  type MapCamera,
  type ScreenPoint,
  type ViewSize,
} from '@/domain/geo/camera';

/** About 6 m a point: every path shows, and a fingertip can pick one out. */
export const DRAWING_ZOOM = 13;

export function clampZoom(zoom: number): number {
  return Math.min(MAX_CAMERA_ZOOM, Math.max(MIN_CAMERA_ZOOM, zoom));
}

/** The camera after the map has been dragged by translation. Its centre stays on the map. */
export function panCamera(camera: MapCamera, size: ViewSize, translation: ScreenPoint): MapCamera {
  const centerPoint = { x: size.width / 2 - translation.x, y: size.height / 2 - translation.y };

  return { ...camera, center: clampToBounds(getCoordinateAtScreenPoint(centerPoint, camera, size), MAP_BOUNDS) };
}

/** The camera after the map has been magnified by scale about focalPoint. */
export function zoomCamera(camera: MapCamera, size: ViewSize, scale: number, focalPoint: ScreenPoint): MapCamera {
  const zoom = clampZoom(camera.zoom + Math.log2(scale));
  const growth = 2 ** (zoom - camera.zoom) - 1;

  return panCamera({ ...camera, zoom }, size, {
    x: (size.width / 2 - focalPoint.x) * growth,
    y: (size.height / 2 - focalPoint.y) * growth,
  });
}
