import Flatbush from 'flatbush';

import { getBounds } from '@/domain/geo/bounds';
import { offsetCoordinate } from '@/domain/geo/spherical';
import type { Bounds } from '@/domain/geo/types';
import { getTileRange, listTiles, type TileAddress } from '@/domain/park/tileGrid';
import type { ParkManifest } from '@/domain/park/types';
import { createPolygonIndex } from '@/scripts/sources/polygonIndex';
import type { Rings } from '@/scripts/sources/types';

import { getTileBox, unprojectBox } from './worldPlane';

const PARK_MARGIN_M = 2000;
const MAX_OVERVIEW_ZOOM = 12;

/** WebP settings. The towns around the park have the most detail and the fewest walkers, so they get the least. */
const FAST_ENCODING = { effort: 0, qualities: { overview: 80, nearPark: 70, farFromPark: 30 } };
/** Several times slower. Its greater effort hides the lower quality, and keeps the phone's data within its limit. */
const PHONE_ENCODING = { effort: 6, qualities: { overview: 80, nearPark: 60, farFromPark: 30, detail: 42 } };

export interface PlannedTile extends TileAddress {
  quality: number;
  effort: number;
}

/** Returns a test of whether a tile covers any of the park or of PARK_MARGIN_M around it. */
function createNearParkTest(parkBoundary: Rings): (tile: TileAddress) => boolean {
  const park = createPolygonIndex([parkBoundary]);
  const edges = parkBoundary.flatMap((ring) => ring.slice(1).map((end, index) => getBounds([ring[index], end])));
  const edgeIndex = new Flatbush(edges.length);

  for (const { west, south, east, north } of edges) edgeIndex.add(west, south, east, north);
  edgeIndex.finish();

  return (tile) => {
    const { west, south, east, north } = unprojectBox(getTileBox(tile), tile.zoom);
    const southWest = offsetCoordinate([west, south], PARK_MARGIN_M * Math.SQRT2, 225);
    const northEast = offsetCoordinate([east, north], PARK_MARGIN_M * Math.SQRT2, 45);

    return park.containsPoint(southWest) || edgeIndex.search(...southWest, ...northEast).length > 0;
  };
}

/** Every tile of bounds from minZoom to maxZoom, and those near the park at detailZoom. */
export function planTiles(
  bounds: Bounds,
  { minZoom, maxZoom, detailZoom }: ParkManifest['tiles'],
  parkBoundary: Rings,
): PlannedTile[] {
  const isNearPark = createNearParkTest(parkBoundary);
  const zooms = Array.from({ length: maxZoom - minZoom + 1 }, (_, index) => minZoom + index);
  const baseTiles = zooms.flatMap((zoom) => listTiles(getTileRange(bounds, zoom)));
  const detailTiles = detailZoom === null ? [] : listTiles(getTileRange(bounds, detailZoom)).filter(isNearPark);
  const { effort, qualities } = detailZoom === null ? FAST_ENCODING : PHONE_ENCODING;

  function getBaseQuality(tile: TileAddress): number {
    if (tile.zoom <= MAX_OVERVIEW_ZOOM) return qualities.overview;

    return isNearPark(tile) ? qualities.nearPark : qualities.farFromPark;
  }

  return [
    ...baseTiles.map((tile) => ({ ...tile, quality: getBaseQuality(tile), effort })),
    ...detailTiles.map((tile) => ({ ...tile, quality: PHONE_ENCODING.qualities.detail, effort })),
  ];
}
