import type { MapCamera } from '@/domain/geo/camera';
import type { Coordinate } from '@/domain/geo/types';

/** The first view of the map: the Hope Valley. At a whole zoom the tiles are not scaled, so they are sharpest. */
export const HOME_CAMERA: MapCamera = { center: [-1.782, 53.352], zoom: 11, headingDeg: 0 };

/** The point from which walks are sorted, and its origin. */
export interface ReferencePoint {
  kind: 'position' | 'place' | 'pin' | 'mapCenter';
  point: Coordinate;
  /** Present for kind 'place'. */
  name?: string;
}
