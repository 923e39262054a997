import Flatbush from 'flatbush';

import { offsetCoordinate } from '@/domain/geo/spherical';
import type { Bounds } from '@/domain/geo/types';
import { getBounds } from '@/domain/geo/bounds';
import { getTileRange, listTiles, type TileAddress, type TileRange } from '@/domain/park/tileGrid';
import { createPolygonIndex } from '@/scripts/sources/polygonIndex';
import type { Rings } from '@/scripts/sources/types';

import { getRangeBox, unprojectBox } from './worldPlane';

/** Tiles are drawn in squares of this many a side, so that a long line or a large area is not drawn once for each. */
const BLOCK_SIDE_TILE_COUNT = 4;
const DETAIL_MARGIN_M = 2000;

export interface TileBlock {
  range: TileRange;
  tiles: TileAddress[];
}

/** The smallest range that holds tiles, which have one zoom. */
export function getEnclosingRange(tiles: TileAddress[]): TileRange {
  const columns = tiles.map(({ x }) => x);
  const rows = tiles.map(({ y }) => y);

  return {
    zoom: tiles[0].zoom,
    minX: Math.min(...columns),
    minY: Math.min(...rows),
    maxX: Math.max(...columns),
    maxY: Math.max(...rows),
  };
}

export function groupIntoBlocks(tiles: TileAddress[]): TileBlock[] {
  const tilesByBlock = new Map<string, TileAddress[]>();

  for (const tile of tiles) {
    const key = `${Math.floor(tile.x / BLOCK_SIDE_TILE_COUNT)}/${Math.floor(tile.y / BLOCK_SIDE_TILE_COUNT)}`;
    tilesByBlock.set(key, [...(tilesByBlock.get(key) ?? []), tile]);
  }

  return [...tilesByBlock.values()].map((blockTiles) => ({ range: getEnclosingRange(blockTiles), tiles: blockTiles }));
}

/** The tiles of bounds that cover the park and DETAIL_MARGIN_M around it. */
export function listDetailTiles(bounds: Bounds, zoom: number, parkBoundary: Rings): TileAddress[] {
  const park = createPolygonIndex([parkBoundary]);
  const edges = parkBoundary.flatMap((ring) => ring.slice(1).map((end, index) => getBounds([ring[index], end])));
  const edgeIndex = new Flatbush(edges.length);

  for (const { west, south, east, north } of edges) edgeIndex.add(west, south, east, north);
  edgeIndex.finish();

  return listTiles(getTileRange(bounds, zoom)).filter((tile) => {
    const { west, south, east, north } = unprojectBox(getRangeBox(getEnclosingRange([tile])), zoom);
    const southWest = offsetCoordinate([west, south], DETAIL_MARGIN_M * Math.SQRT2, 225);
    const northEast = offsetCoordinate([east, north], DETAIL_MARGIN_M * Math.SQRT2, 45);

    return park.containsPoint(southWest) || edgeIndex.search(...southWest, ...northEast).length > 0;
  });
}
