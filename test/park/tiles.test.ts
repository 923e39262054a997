import { existsSync } from 'node:fs';
import path from 'node:path';

import sharp from 'sharp';

import { ETHELS } from '@/data/ethels';
import { MAP_BOUNDS } from '@/domain/geo/bounds';
import { CHEVRON_IMAGE_PATH, getThumbnailTilePath, getTilePath, TILE_SIZE_PT } from '@/domain/park/paths';
import { getTileRange, listTiles, type TileAddress } from '@/domain/park/tileGrid';
import type { Summit } from '@/domain/park/types';
import { PARK_DATA_DIRECTORY } from '@/scripts/build/projectPaths';
import { findSourceDirectory } from '@/scripts/build/realSources';
import { SOURCE_PATHS } from '@/scripts/sources/sourcePaths';
import { readTerrain50 } from '@/scripts/sources/terrain50';
import type { TerrainGrid } from '@/scripts/sources/types';
import { EDGE_FADE_WIDTH_PT } from '@/scripts/tiles/draw/drawMapEdge';
import { sampleHeightField } from '@/scripts/tiles/heightField';
import {
  containsBox,
  expandBox,
  getTileBox,
  projectBounds,
  projectToWorld,
  TILE_SIZE_PX,
} from '@/scripts/tiles/worldPlane';
import { getZoomStyle } from '@/scripts/tiles/zoomStyles';

const PIXEL_SIZE_PT = TILE_SIZE_PT / TILE_SIZE_PX;
const SAMPLED_ROW_SPACING_PX = 24;
const NEIGHBOUR_OFFSET_PX = 3;
const MIN_CROSSING_COUNT = 50;
const SUFFICIENT_CROSSING_COUNT = 150;
/** The median ignores the crossings that a road or a label covers. */
const MIN_MEDIAN_CONTRAST = 2;

// Zoom 14 alone has 1,836 tiles to decode.
jest.setTimeout(600_000);

let terrain: TerrainGrid;

beforeAll(async () => {
  terrain = (await readTerrain50(path.join(findSourceDirectory() ?? '', SOURCE_PATHS.terrain))).content;
});

function listMapTiles(zoom: number): TileAddress[] {
  return listTiles(getTileRange(MAP_BOUNDS, zoom));
}

function listMissingFiles(filePaths: string[]): string[] {
  return filePaths.filter((filePath) => !existsSync(path.join(PARK_DATA_DIRECTORY, filePath)));
}

function readBlueChannel({ zoom, x, y }: TileAddress): Promise<Buffer> {
  return sharp(path.join(PARK_DATA_DIRECTORY, getTilePath(zoom, x, y)))
    .extractChannel('blue')
    .raw()
    .toBuffer();
}

/** Indexes of pixels at which the source terrain crosses a contour height, apart from those in the map's faded edge. */
function findContourPixels(tile: TileAddress): number[] {
  const box = getTileBox(tile);
  const extent = expandBox(projectBounds(MAP_BOUNDS, tile.zoom), -EDGE_FADE_WIDTH_PT);
  const { contourIntervalM } = getZoomStyle(tile.zoom);
  const pixelIndexes: number[] = [];

  for (
    let row = 0;
    row < TILE_SIZE_PX && pixelIndexes.length < SUFFICIENT_CROSSING_COUNT;
    row += SAMPLED_ROW_SPACING_PX
  ) {
    const rowBox = { ...box, minY: box.minY + row * PIXEL_SIZE_PT, maxY: box.minY + (row + 1) * PIXEL_SIZE_PT };
    const { heightsM } = sampleHeightField(terrain, tile.zoom, rowBox, PIXEL_SIZE_PT);
    const levels = heightsM.map((heightM) => Math.floor(heightM / contourIntervalM));

    for (let column = NEIGHBOUR_OFFSET_PX; column < TILE_SIZE_PX - NEIGHBOUR_OFFSET_PX; column++) {
      const x = box.minX + column * PIXEL_SIZE_PT;
      const isCrossing = levels[column] !== levels[column + 1];
      if (isCrossing && containsBox(extent, { ...rowBox, minX: x, maxX: x }))
        pixelIndexes.push(row * TILE_SIZE_PX + column);
    }
  }

  return pixelIndexes;
}

/** A brown line is less blue than the ground on either side of it. null for too few crossings to judge. */
async function showsContours(tile: TileAddress): Promise<boolean | null> {
  const blues = await readBlueChannel(tile);
  const contrasts = findContourPixels(tile).map(
    (index) => (blues[index - NEIGHBOUR_OFFSET_PX] + blues[index + NEIGHBOUR_OFFSET_PX]) / 2 - blues[index],
  );
  if (contrasts.length < MIN_CROSSING_COUNT) return null;

  return contrasts.sort((first, second) => first - second)[Math.floor(contrasts.length / 2)] >= MIN_MEDIAN_CONTRAST;
}

describe.each([8, 9, 10, 11, 12, 13, 14])('zoom %i', (zoom) => {
  const tiles = listMapTiles(zoom);

  it('acceptance check 1: every tile of the bounds exists', () => {
    expect(listMissingFiles(tiles.map(({ x, y }) => getTilePath(zoom, x, y)))).toEqual([]);
  });

  it('acceptance check 1: every tile shows contours where the terrain has them', async () => {
    const results = await Promise.all(tiles.map(showsContours));

    expect(tiles.filter((_, index) => results[index] === false)).toEqual([]);
    expect(results.filter(Boolean).length).toBeGreaterThanOrEqual(tiles.length / 2);
  });
});

it('has every thumbnail tile', () => {
  const tiles = [8, 9, 10, 11, 12].flatMap(listMapTiles);

  expect(listMissingFiles(tiles.map(({ zoom, x, y }) => getThumbnailTilePath(zoom, x, y)))).toEqual([]);
});

it('has the chevron image', () => {
  expect(listMissingFiles([CHEVRON_IMAGE_PATH])).toEqual([]);
});

it.each([12, 13, 14])('has a dark triangle on the summit of every Ethel at zoom %i', async (zoom) => {
  async function readSummitBlue({ point }: Summit): Promise<number> {
    const { x, y } = projectToWorld(point, zoom);
    const blues = await readBlueChannel({ zoom, x: Math.floor(x / TILE_SIZE_PT), y: Math.floor(y / TILE_SIZE_PT) });
    const getPixel = (positionPt: number) => Math.floor((positionPt % TILE_SIZE_PT) / PIXEL_SIZE_PT);

    return blues[getPixel(y) * TILE_SIZE_PX + getPixel(x)];
  }

  const summitBlues = await Promise.all(ETHELS.map(readSummitBlue));

  expect(ETHELS.filter((_, index) => summitBlues[index] > 70).map(({ name }) => name)).toEqual([]);
});
