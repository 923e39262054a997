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
import { traceContours } from '@/scripts/tiles/contours';
import { EDGE_FADE_WIDTH_PT } from '@/scripts/tiles/draw/drawMapEdge';
import { sampleHeightField } from '@/scripts/tiles/heightField';
import {
  containsBox,
  createCenteredBox,
  expandBox,
  getTileBox,
  interpolatePoint,
  PIXELS_PER_POINT,
  projectBounds,
  projectToWorld,
  TILE_SIZE_PX,
  type WorldPoint,
} from '@/scripts/tiles/worldPlane';
import { getZoomStyle } from '@/scripts/tiles/zoomStyles';

/** Beyond the edge of the widest contour. */
const SIDE_OFFSET_PT = 1.5;
/** In levels of blue. The faintest tile measures 6, and ground with no line about 0. */
const MIN_LINE_CONTRAST = 5;

/** A point on a contour, and the ground on either side of it. */
interface Probe {
  center: WorldPoint;
  sides: WorldPoint[];
}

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

/** Returns a function that gives the blue value of the built tile at a point within it. */
async function readTileBlues({ zoom, x, y }: TileAddress): Promise<(point: WorldPoint) => number> {
  const image = sharp(path.join(PARK_DATA_DIRECTORY, getTilePath(zoom, x, y)));
  const blues = await image.extractChannel('blue').raw().toBuffer();
  const getPixelOffset = (positionPt: number) => Math.floor((positionPt % TILE_SIZE_PT) * PIXELS_PER_POINT);

  return (point) => blues[getPixelOffset(point.y) * TILE_SIZE_PX + getPixelOffset(point.x)];
}

function createProbe(from: WorldPoint, to: WorldPoint): Probe {
  const center = interpolatePoint(from, to, 0.5);
  const angleRad = Math.atan2(to.y - from.y, to.x - from.x);
  const sides = [SIDE_OFFSET_PT, -SIDE_OFFSET_PT].map((offsetPt) => ({
    x: center.x + Math.sin(angleRad) * offsetPt,
    y: center.y - Math.cos(angleRad) * offsetPt,
  }));

  return { center, sides };
}

/** One probe for each segment of the contours of ground in tile, apart from those in the map's faded edge. */
function listContourProbes(tile: TileAddress, ground: TerrainGrid): Probe[] {
  const { sampleStepPt, contourIntervalM } = getZoomStyle(tile.zoom);
  const field = sampleHeightField(ground, tile.zoom, expandBox(getTileBox(tile), sampleStepPt), sampleStepPt);
  const probedBoxes = [
    expandBox(getTileBox(tile), -SIDE_OFFSET_PT - 1 / PIXELS_PER_POINT),
    expandBox(projectBounds(MAP_BOUNDS, tile.zoom), -EDGE_FADE_WIDTH_PT),
  ];

  return traceContours(field, contourIntervalM)
    .flatMap((contour) => contour.lines)
    .flatMap((line) => line.slice(1).map((point, index) => createProbe(line[index], point)))
    .filter(({ center }) => probedBoxes.every((box) => containsBox(box, createCenteredBox(center, 0, 0))));
}

/** A brown line is less blue than the ground beside it. The median ignores where a road, lake or label covers it. */
async function hasLinesAtProbes(tile: TileAddress, probes: Probe[]): Promise<boolean> {
  const getBlue = await readTileBlues(tile);
  const contrasts = Float64Array.from(
    probes,
    ({ center, sides }) => (getBlue(sides[0]) + getBlue(sides[1])) / 2 - getBlue(center),
  );

  return contrasts.sort()[Math.floor(contrasts.length / 2)] >= MIN_LINE_CONTRAST;
}

/** Sorts the tiles in which ground crosses a contour height by whether they show a line there. */
async function checkContours(tiles: TileAddress[], ground: TerrainGrid) {
  const tilesWithLines: TileAddress[] = [];
  const tilesWithoutLines: TileAddress[] = [];

  for (const tile of tiles) {
    const probes = listContourProbes(tile, ground);
    if (probes.length === 0) continue;

    if (await hasLinesAtProbes(tile, probes)) tilesWithLines.push(tile);
    else tilesWithoutLines.push(tile);
  }

  return { tilesWithLines, tilesWithoutLines };
}

describe.each([8, 9, 10, 11, 12, 13, 14])('zoom %i', (zoom) => {
  const tiles = listMapTiles(zoom);

  it('acceptance check 1: every tile of the bounds exists', () => {
    expect(listMissingFiles(tiles.map(({ x, y }) => getTilePath(zoom, x, y)))).toEqual([]);
  });

  it('acceptance check 1: every tile shows contours where the terrain has them', async () => {
    const { tilesWithLines, tilesWithoutLines } = await checkContours(tiles, terrain);

    expect(tilesWithoutLines).toEqual([]);
    // Only a sliver of level ground at the map's edge crosses no contour height.
    expect(tilesWithLines.length / tiles.length).toBeGreaterThan(0.995);
  });
});

it('finds no line halfway between the contour heights', async () => {
  const riseM = getZoomStyle(12).contourIntervalM / 2;
  const raisedTerrain = { ...terrain, heightsM: terrain.heightsM.map((heightM) => heightM + riseM) };
  const tiles = listMapTiles(12);

  expect((await checkContours(tiles, raisedTerrain)).tilesWithoutLines).toEqual(tiles);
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
    const getBlue = await readTileBlues({ zoom, x: Math.floor(x / TILE_SIZE_PT), y: Math.floor(y / TILE_SIZE_PT) });

    return getBlue({ x, y });
  }

  const summitBlues = await Promise.all(ETHELS.map(readSummitBlue));

  expect(ETHELS.filter((_, index) => summitBlues[index] > 70).map(({ name }) => name)).toEqual([]);
});
