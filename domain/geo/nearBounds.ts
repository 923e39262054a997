import { getBounds } from './bounds';
import { METRES_PER_LATITUDE_DEG, METRES_PER_LONGITUDE_DEG } from './planar';
import type { Coordinate } from './types';

/** Widens the margin by more than the planar projection's scale error. */
const MARGIN_RATIO = 1.02;

/**
 * Discards, by comparisons alone, the items that cannot be within radiusM of a line through coordinates.
 * The park has thousands of features and car parks, and an exact distance to each is slow without a JIT.
 */
export function filterNearBounds<Item extends { point: Coordinate }>(
  items: readonly Item[],
  coordinates: readonly Coordinate[],
  radiusM: number,
): Item[] {
  const bounds = getBounds(coordinates);
  const marginM = radiusM * MARGIN_RATIO;
  const west = bounds.west - marginM / METRES_PER_LONGITUDE_DEG;
  const east = bounds.east + marginM / METRES_PER_LONGITUDE_DEG;
  const south = bounds.south - marginM / METRES_PER_LATITUDE_DEG;
  const north = bounds.north + marginM / METRES_PER_LATITUDE_DEG;

  return items.filter(({ point }) => point[1] >= south && point[1] <= north && point[0] >= west && point[0] <= east);
}
