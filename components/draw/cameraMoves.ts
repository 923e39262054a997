import type { CameraTarget } from '@/components/map/mapController';
import { clampToBounds, getBounds, MAP_BOUNDS } from '@/domain/geo/bounds';
import {
  clampZoom,
  getCoordinateAtScreenPoint,
  type MapCamera,
  type ScreenPoint,
  type ViewSize,
} from '@/domain/geo/camera';
import type { Coordinate } from '@/domain/geo/types';

/** About 6 m a point: every path shows, and a fingertip can pick one out. */
export const DRAWING_ZOOM = 13;

/** The margins around a route, as shares of its size. The buttons are in the south and the east. */
const ROUTE_MARGIN_SHARES = { west: 0.15, south: 0.45, east: 0.35, north: 0.15 };

export function getInitialTarget(coordinates: readonly Coordinate[], defaultCenter: Coordinate): CameraTarget {
  if (coordinates.length < 2) return { center: coordinates[0] ?? defaultCenter, zoom: DRAWING_ZOOM };

  const { west, south, east, north } = getBounds(coordinates);
  const widthDeg = east - west;
  const heightDeg = north - south;

  return {
    bounds: {
      west: west - widthDeg * ROUTE_MARGIN_SHARES.west,
      south: south - heightDeg * ROUTE_MARGIN_SHARES.south,
      east: east + widthDeg * ROUTE_MARGIN_SHARES.east,
      north: north + heightDeg * ROUTE_MARGIN_SHARES.north,
    },
  };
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
