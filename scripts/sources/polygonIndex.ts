import type { Coordinate } from '@/domain/geo/types';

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

function appendToBand<Item>(bands: Map<number, Item[]>, bandIndex: number, item: Item): void {
  const items = bands.get(bandIndex);

  if (items) items.push(item);
  else bands.set(bandIndex, [item]);
}

function groupEdgesByBand(rings: Rings): Map<number, Edge[]> {
  const edgesByBand = new Map<number, Edge[]>();

  for (const ring of rings) {
    ring.forEach((from, index) => {
      const to = ring[(index + 1) % ring.length];
      const lastBandIndex = getBandIndex(Math.max(from[1], to[1]));

      for (let bandIndex = getBandIndex(Math.min(from[1], to[1])); bandIndex <= lastBandIndex; bandIndex++) {
        appendToBand(edgesByBand, bandIndex, [from, to]);
      }
    });
  }

  return edgesByBand;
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
  const polygonsByBand = new Map<number, Edge[][]>();

  for (const rings of polygons) {
    for (const [bandIndex, edges] of groupEdgesByBand(rings)) appendToBand(polygonsByBand, bandIndex, edges);
  }

  return {
    containsPoint: ([longitude, latitude]) =>
      polygonsByBand.get(getBandIndex(latitude))?.some((edges) => isEnclosed(longitude, latitude, edges)) ?? false,
  };
}
