import { interpolateCoordinate } from '@/domain/geo/line';
import { filterNearBounds } from '@/domain/geo/nearBounds';
import { findNearestPosition, projectLine, type PlanarLine } from '@/domain/geo/planarLine';
import { getDistanceM } from '@/domain/geo/spherical';
import type { Coordinate } from '@/domain/geo/types';
import type { Summit } from '@/domain/park/types';

export const SUMMIT_RADIUS_M = 30;
/** A walk that misses a summit by less than this is reported as the closest approach. */
export const APPROACH_RADIUS_M = 200;

/** The point at which a line comes nearest to a summit. */
export interface SummitPass {
  summit: Summit;
  distanceM: number;
  /** The index of the nearest segment, plus the fraction along it. */
  fractionalIndex: number;
}

/** One pass for each summit within radiusM of the line, in walking order. The line may be a single point. */
export function findSummitPasses(
  coordinates: readonly Coordinate[],
  summits: readonly Summit[],
  radiusM: number,
): SummitPass[] {
  const nearbySummits = filterNearBounds(summits, coordinates, radiusM);
  if (nearbySummits.length === 0) return [];

  const line = projectLine(coordinates);
  return nearbySummits
    .map((summit) => findNearestPass(coordinates, line, summit))
    .filter((pass) => pass.distanceM <= radiusM)
    .sort((first, second) => first.fractionalIndex - second.fractionalIndex);
}

/** The summits that the line reaches, in walking order. */
export function findSummitsOnLine(coordinates: readonly Coordinate[], summits: readonly Summit[]): Summit[] {
  return findSummitPasses(coordinates, summits, SUMMIT_RADIUS_M).map((pass) => pass.summit);
}

function findNearestPass(coordinates: readonly Coordinate[], line: PlanarLine, summit: Summit): SummitPass {
  const { fractionalIndex } = findNearestPosition(line, summit.point);
  const segmentStart = coordinates[Math.floor(fractionalIndex)];
  const segmentEnd = coordinates[Math.ceil(fractionalIndex)];
  const nearestPoint = interpolateCoordinate(segmentStart, segmentEnd, fractionalIndex % 1);

  return { summit, distanceM: getDistanceM(nearestPoint, summit.point), fractionalIndex };
}
