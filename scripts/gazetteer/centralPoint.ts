import { roundCoordinate } from '@/domain/geo/line';
import type { Coordinate } from '@/domain/geo/types';

/** The median on each axis, which a few outlying points do not move. */
export function getCentralPoint(points: readonly Coordinate[]): Coordinate {
  function getMedian(axis: 0 | 1): number {
    return Float64Array.from(points, (point) => point[axis]).sort()[Math.floor(points.length / 2)];
  }

  return roundCoordinate([getMedian(0), getMedian(1)]);
}
