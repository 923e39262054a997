import type { Coordinate } from '@/domain/geo/types';
import { groupByKeys } from '@/scripts/common/groupByKeys';

import type { Rings } from './types';

/** About 55 m. A query tests only the edges that cross its band of latitude. */
const BAND_HEIGHT_DEG = 0.0005;

type Edge = [from: Coordinate, to: Coordinate];

export interface PolygonIndex {
  /** Whether any of the polygons contains point. The polygons may overlap. */
  containsPoint(point: Coordinate): boolean;
}

function getBandIndex(latitude: number): number {
  return Math.floor(latitude / BAND_HEIGHT_DEG);
}

function listBandIndexes([from, to]: Edge): number[] {
  const firstIndex = getBandIndex(Math.min(from[1], to[1]));
  const lastIndex = getBandIndex(Math.max(from[1], to[1]));

  return Array.from({ length: lastIndex - firstIndex + 1 }, (_, offset) => firstIndex + offset);
}

/** The edges of one polygon in each band that it reaches. */
function splitIntoBands(rings: Rings): { bandIndex: number; edges: Edge[] }[] {
  const allEdges = rings.flatMap((ring) => ring.map((from, index): Edge => [from, ring[(index + 1) % ring.length]]));

  return [...groupByKeys(allEdges, listBandIndexes)].map(([bandIndex, edges]) => ({ bandIndex, edges }));
}

/** The even-odd rule, with a ray cast east from the point. */
function isEnclosed(longitude: number, latitude: number, edges: Edge[]): boolean {
  let crossingCount = 0;

  for (const edge of edges) {
    const from = edge[0];
    const to = edge[1];
    const spansLatitude = from[1] > latitude ? to[1] <= latitude : to[1] > latitude;
    if (!spansLatitude) continue;

    const crossingLongitude = from[0] + ((latitude - from[1]) / (to[1] - from[1])) * (to[0] - from[0]);
    if (crossingLongitude > longitude) crossingCount++;
  }

  return crossingCount % 2 === 1;
}

export function createPolygonIndex(polygons: readonly Rings[]): PolygonIndex {
  const polygonsByBand = groupByKeys(polygons.flatMap(splitIntoBands), ({ bandIndex }) => [bandIndex]);

  return {
    containsPoint: ([longitude, latitude]) =>
      polygonsByBand.get(getBandIndex(latitude))?.some(({ edges }) => isEnclosed(longitude, latitude, edges)) ?? false,
  };
}
