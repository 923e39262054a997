import { offsetCoordinate } from '@/domain/geo/spherical';
import type { Coordinate } from '@/domain/geo/types';

const TEST_ORIGIN: Coordinate = [-1.8, 53.28];

/** A point given in metres from the middle of the map, so that a test's geometry can be checked by eye. */
export function createPoint(eastM: number, northM: number): Coordinate {
  return offsetCoordinate(offsetCoordinate(TEST_ORIGIN, northM, 0), eastM, 90);
}

export function createPoints(...offsetsM: [eastM: number, northM: number][]): Coordinate[] {
  return offsetsM.map(([eastM, northM]) => createPoint(eastM, northM));
}
