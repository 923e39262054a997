import { clamp } from '@/domain/util/clamp';

import type { Bounds, Coordinate } from './types';

/** The width of the world at zoom 0, as Mapbox and MapLibre define their camera. A 256-point tile's zoom is one higher. */
const WORLD_SIZE_PT = 512;
const EQUATOR_LENGTH_M = 40_075_016.686;
const RADIANS_PER_DEG = Math.PI / 180;

export const MIN_CAMERA_ZOOM = 7;
export const MAX_CAMERA_ZOOM = 16;
/** A short route is fitted at this zoom at most, so that its surroundings stay in view. */
const MAX_FITTED_ZOOM = 14;

export interface MapCamera {
  /** The coordinate at the centre of the map view. */
  center: Coordinate;
  zoom: number;
  /** The bearing that points to the top of the screen. */
  headingDeg: number;
}

export interface ScreenPoint {
  x: number;
  y: number;
}

export interface ViewSize {
  width: number;
  height: number;
}

export interface EdgeInsets {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

/** Web Mercator, with the world as a unit square and y increasing southwards. */
export function projectToMercator([longitude, latitude]: Coordinate): ScreenPoint {
  return { x: longitude / 360 + 0.5, y: 0.5 - Math.atanh(Math.sin(latitude * RADIANS_PER_DEG)) / (2 * Math.PI) };
}

export function unprojectFromMercator({ x, y }: ScreenPoint): Coordinate {
  return [(x - 0.5) * 360, Math.asin(Math.tanh((0.5 - y) * 2 * Math.PI)) / RADIANS_PER_DEG];
}

export function clampZoom(zoom: number): number {
  return clamp(zoom, MIN_CAMERA_ZOOM, MAX_CAMERA_ZOOM);
}

function getWorldSizePt(zoom: number): number {
  return WORLD_SIZE_PT * 2 ** zoom;
}

function rotateVector(x: number, y: number, clockwiseDeg: number): ScreenPoint {
  const cosine = Math.cos(clockwiseDeg * RADIANS_PER_DEG);
  const sine = Math.sin(clockwiseDeg * RADIANS_PER_DEG);

  return { x: x * cosine - y * sine, y: x * sine + y * cosine };
}

export function getScreenPoint(coordinate: Coordinate, camera: MapCamera, size: ViewSize): ScreenPoint {
  const worldSizePt = getWorldSizePt(camera.zoom);
  const center = projectToMercator(camera.center);
  const point = projectToMercator(coordinate);
  const offset = rotateVector(point.x - center.x, point.y - center.y, -camera.headingDeg);

  return { x: size.width / 2 + offset.x * worldSizePt, y: size.height / 2 + offset.y * worldSizePt };
}

export function getCoordinateAtScreenPoint(point: ScreenPoint, camera: MapCamera, size: ViewSize): Coordinate {
  const worldSizePt = getWorldSizePt(camera.zoom);
  const center = projectToMercator(camera.center);
  const offset = rotateVector(point.x - size.width / 2, point.y - size.height / 2, camera.headingDeg);

  return unprojectFromMercator({ x: center.x + offset.x / worldSizePt, y: center.y + offset.y / worldSizePt });
}

export function getMetresPerPoint(camera: MapCamera): number {
  return (EQUATOR_LENGTH_M * Math.cos(camera.center[1] * RADIANS_PER_DEG)) / getWorldSizePt(camera.zoom);
}

/** Moves the camera so that its present centre appears in the middle of the area that the insets leave visible. */
export function centerCameraInInsets(camera: MapCamera, insets: EdgeInsets): MapCamera {
  const offset = { x: (insets.right - insets.left) / 2, y: (insets.bottom - insets.top) / 2 };

  return { ...camera, center: getCoordinateAtScreenPoint(offset, camera, { width: 0, height: 0 }) };
}

/** The north-up camera that shows all of bounds in the area that the insets leave visible. */
export function fitCameraToBounds(bounds: Bounds, size: ViewSize, insets: EdgeInsets): MapCamera {
  const northWest = projectToMercator([bounds.west, bounds.north]);
  const southEast = projectToMercator([bounds.east, bounds.south]);
  const visibleWidth = Math.max(1, size.width - insets.left - insets.right);
  const visibleHeight = Math.max(1, size.height - insets.top - insets.bottom);

  const worldSizePt = Math.min(visibleWidth / (southEast.x - northWest.x), visibleHeight / (southEast.y - northWest.y));
  const zoom = clamp(Math.log2(worldSizePt / WORLD_SIZE_PT), MIN_CAMERA_ZOOM, MAX_FITTED_ZOOM);
  const center = unprojectFromMercator({ x: (northWest.x + southEast.x) / 2, y: (northWest.y + southEast.y) / 2 });

  return centerCameraInInsets({ center, zoom, headingDeg: 0 }, insets);
}
