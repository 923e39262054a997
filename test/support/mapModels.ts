import { createCanvas, type SKRSContext2D } from '@napi-rs/canvas';

import { getBounds } from '@/domain/geo/bounds';
import type { Bounds, Coordinate } from '@/domain/geo/types';
import { listTiles, type TileRange } from '@/domain/park/tileGrid';
import { getGridBox } from '@/scripts/sources/gridBox';
import type { OsmTags, OsmWay, ParkSources, TerrainGrid } from '@/scripts/sources/types';
import { createBlockScene } from '@/scripts/tiles/blockScene';
import { getTilePixels } from '@/scripts/tiles/draw/blockCanvas';
import { drawBaseMap } from '@/scripts/tiles/draw/drawBaseMap';
import { drawLabels } from '@/scripts/tiles/draw/drawLabels';
import type { MapRecords } from '@/scripts/tiles/labels/pointFeatures';
import type { Label } from '@/scripts/tiles/labels/types';
import { createMapModel, type MapModel } from '@/scripts/tiles/mapModel';
import { TILE_SIZE_PX } from '@/scripts/tiles/worldPlane';

import { createPoints } from './coordinates';

const CELL_SIZE_M = 50;

/** 6 km square, around the origin of createPoint. */
export const TEST_MAP_BOUNDS = getBounds(createPoints([-3000, -3000], [3000, 3000]));

/** A height at an offset from the centre of the map. */
type HeightFunction = (eastM: number, northM: number) => number;

interface TestMapOptions extends Partial<ParkSources>, Partial<MapRecords> {
  bounds?: Bounds;
  getHeightM?: HeightFunction;
}

export function getConeHeightM(eastM: number, northM: number): number {
  return 605 - Math.hypot(eastM, northM) / 10;
}

function createTerrain(bounds: Bounds, getHeightM: HeightFunction): TerrainGrid {
  const { minX, minY, maxX, maxY } = getGridBox(bounds);
  const columnCount = Math.ceil((maxX - minX) / CELL_SIZE_M);
  const rowCount = Math.ceil((maxY - minY) / CELL_SIZE_M);
  const heightsM = Float32Array.from({ length: columnCount * rowCount }, (_, index) =>
    getHeightM(
      ((index % columnCount) - columnCount / 2) * CELL_SIZE_M,
      (rowCount / 2 - Math.floor(index / columnCount)) * CELL_SIZE_M,
    ),
  );

  return { westEastingM: minX, northNorthingM: maxY, cellSizeM: CELL_SIZE_M, columnCount, rowCount, heightsM };
}

/** An empty map of level ground, plus whatever options gives. */
export function createTestMapModel(options: TestMapOptions = {}): Promise<MapModel> {
  const { bounds = TEST_MAP_BOUNDS, getHeightM = () => 405 } = options;
  const sources: ParkSources = {
    points: [],
    ways: [],
    areas: [],
    hikingRoutes: [],
    terrain: createTerrain(bounds, getHeightM),
    namedPlaces: [],
    postcodes: [],
    parkBoundary: [],
    accessLand: [],
    rasterSheetPaths: [],
    credits: [],
    ...options,
  };

  return createMapModel(sources, { summits: [], carParks: [], landmarks: [], trailheads: [], ...options }, bounds);
}

/** A way that shares no node with a way of another id. */
export function createMapWay(id: number, tags: OsmTags, coordinates: Coordinate[]): OsmWay {
  return { id, tags, coordinates, nodeIds: coordinates.map((_, index) => 1000 * id + index) };
}

/** The tiles of range, side by side on one canvas. */
export async function drawBlock(model: MapModel, range: TileRange, labels: Label[] = []): Promise<SKRSContext2D> {
  const scene = createBlockScene(model, range, labels);
  const context = await drawBaseMap(scene);
  drawLabels(context, scene);

  const { minX, minY, maxX, maxY } = range;
  const mosaic = createCanvas((maxX - minX + 1) * TILE_SIZE_PX, (maxY - minY + 1) * TILE_SIZE_PX).getContext('2d');

  for (const tile of listTiles(range)) {
    const pixels = getTilePixels(context, range, tile);
    mosaic.putImageData(pixels, (tile.x - minX) * TILE_SIZE_PX, (tile.y - minY) * TILE_SIZE_PX);
  }

  return mosaic;
}

/** The text of each label, with its lines joined by a slash. */
export function listLabelTexts(labels: Label[]): string[] {
  return labels.flatMap((label) =>
    label.type === 'text' ? [label.runs.map(({ text }) => text).join(label.boxes.length === 1 ? '/' : '')] : [],
  );
}
