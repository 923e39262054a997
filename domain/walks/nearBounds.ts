import { getBounds } from '@/domain/geo/bounds';
import { offsetCoordinate } from '@/domain/geo/spherical';
import type { Coordinate } from '@/domain/geo/types';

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
  // A diagonal offset of twice the radius exceeds the radius on both axes.
  const [west, south] = offsetCoordinate([bounds.west, bounds.south], 2 * radiusM, 225);
  const [east, north] = offsetCoordinate([bounds.east, bounds.north], 2 * radiusM, 45);

  return items.filter(({ point }) => point[0] >= west && point[0] <= east && point[1] >= south && point[1] <= north);
}
