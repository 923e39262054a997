import type { TileAddress, TileRange } from '@/domain/park/tileGrid';
import { groupByKeys } from '@/scripts/common/groupByKeys';

/** Tiles are drawn in squares of this many a side, so that a long line or a large area is not drawn once for each. */
const BLOCK_SIDE_TILE_COUNT = 4;

function getEnclosingRange(tiles: TileAddress[]): TileRange {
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

/** All of tiles have one zoom. */
export function groupIntoBlocks<Tile extends TileAddress>(tiles: Tile[]): { range: TileRange; tiles: Tile[] }[] {
  const tilesByBlock = groupByKeys(tiles, ({ x, y }) => [
    `${Math.floor(x / BLOCK_SIDE_TILE_COUNT)}/${Math.floor(y / BLOCK_SIDE_TILE_COUNT)}`,
  ]);

  return [...tilesByBlock.values()].map((blockTiles) => ({ range: getEnclosingRange(blockTiles), tiles: blockTiles }));
}
