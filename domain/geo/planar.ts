import { MAP_BOUNDS } from './bounds';
import type { Coordinate } from './types';

/*
 * An equirectangular projection, in metres from the map's south-west corner, for spatial indexes and inner loops.
 * Its east-west scale error is under 0.9% within MAP_BOUNDS: use it for proximity, and spherical.ts for lengths.
 */

const EARTH_RADIUS_M = 6_371_008.8;
const CENTER_LATITUDE_RAD = ((MAP_BOUNDS.south + MAP_BOUNDS.north) / 2) * (Math.PI / 180);
export const METRES_PER_LATITUDE_DEG = EARTH_RADIUS_M * (Math.PI / 180);
export const METRES_PER_LONGITUDE_DEG = METRES_PER_LATITUDE_DEG * Math.cos(CENTER_LATITUDE_RAD);

export function projectLongitude(longitude: number): number {
  return (longitude - MAP_BOUNDS.west) * METRES_PER_LONGITUDE_DEG;
}

export function projectLatitude(latitude: number): number {
  return (latitude - MAP_BOUNDS.south) * METRES_PER_LATITUDE_DEG;
}

export function unprojectPoint(x: number, y: number): Coordinate {
  return [MAP_BOUNDS.west + x / METRES_PER_LONGITUDE_DEG, MAP_BOUNDS.south + y / METRES_PER_LATITUDE_DEG];
}

export function getPlanarDistanceM(from: Coordinate, to: Coordinate): number {
  return Math.hypot((to[0] - from[0]) * METRES_PER_LONGITUDE_DEG, (to[1] - from[1]) * METRES_PER_LATITUDE_DEG);
}

/** It runs for every recorded point, so it allocates nothing and takes no square root. */
export function isOffsetLongerThan(eastDeg: number, northDeg: number, distanceM: number): boolean {
  const eastM = eastDeg * METRES_PER_LONGITUDE_DEG;
  const northM = northDeg * METRES_PER_LATITUDE_DEG;

  return eastM * eastM + northM * northM > distanceM * distanceM;
}

/**
 * The position on a segment that is nearest to a point, from 0 (its start) to 1 (its end).
 * Both the point and the segment's end are relative to the segment's start.
 */
export function getNearestFraction(pointX: number, pointY: number, endX: number, endY: number): number {
  const dotProduct = pointX * endX + pointY * endY;
  const squaredLength = endX * endX + endY * endY;

  if (dotProduct <= 0) return 0;
  return dotProduct >= squaredLength ? 1 : dotProduct / squaredLength;
}
