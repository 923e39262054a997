import type { MapCamera } from '@/domain/geo/camera';
import type { Coordinate } from '@/domain/geo/types';

/** The first view of the map: the Hope Valley, from Edale to Hope. */
export const HOME_CAMERA: MapCamera = { center: [-1.781, 53.358], zoom: 11.4, headingDeg: 0 };

/** The point from which walks are sorted, and its origin. */
export interface ReferencePoint {
  kind: 'position' | 'place' | 'pin' | 'mapCenter';
  point: Coordinate;
  /** Present for kind 'place'. */
  name?: string;
}
