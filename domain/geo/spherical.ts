import { bearing } from '@turf/bearing';
import { destination } from '@turf/destination';
import { distance } from '@turf/distance';

import type { Coordinate } from './types';

/** Haversine distance. */
export function getDistanceM(from: Coordinate, to: Coordinate): number {
  return distance(from, to, { units: 'meters' });
}

/** Clockwise from true north, in [0, 360). */
export function getBearingDeg(from: Coordinate, to: Coordinate): number {
  return (bearing(from, to) + 360) % 360;
}

/** The signed rotation from fromBearingDeg to toBearingDeg, in [-180, 180). Positive is clockwise. */
export function getBearingChangeDeg(fromBearingDeg: number, toBearingDeg: number): number {
  return ((toBearingDeg - fromBearingDeg + 540) % 360) - 180;
}

export function offsetCoordinate(origin: Coordinate, distanceM: number, bearingDeg: number): Coordinate {
  const [longitude, latitude] = destination(origin, distanceM, bearingDeg, { units: 'meters' }).geometry.coordinates;

  return [longitude, latitude];
}
