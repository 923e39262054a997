import { MAP_BOUNDS } from '@/domain/geo/bounds';
import { filterNearBounds } from '@/domain/geo/nearBounds';
import { offsetCoordinate } from '@/domain/geo/spherical';
import type { Coordinate } from '@/domain/geo/types';

/** Where a degree of longitude is shortest, and the planar projection overstates distances most. */
const NORTHERN_POINT: Coordinate = [-1.9, MAP_BOUNDS.north];

function createSurroundingItems(distanceM: number) {
  return [0, 90, 180, 270].map((bearingDeg) => ({ point: offsetCoordinate(NORTHERN_POINT, distanceM, bearingDeg) }));
}

it('keeps the items at exactly the radius', () => {
  expect(filterNearBounds(createSurroundingItems(400), [NORTHERN_POINT], 400)).toHaveLength(4);
});

it('discards the items well beyond the radius', () => {
  expect(filterNearBounds(createSurroundingItems(420), [NORTHERN_POINT], 400)).toEqual([]);
});
