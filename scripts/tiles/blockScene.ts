import type { Bounds } from '@/domain/geo/types';
import type { TileRange } from '@/domain/park/tileGrid';
import type { ParkSources, TerrainGrid } from '@/scripts/sources/types';

import { createFeatureIndex, type FeatureIndex, type FeatureKind } from './features/featureIndex';
import { collectLabelSources, type LabelSources } from './labels/labelSources';
import type { MapRecords } from './labels/pointFeatures';
import type { Label } from './labels/types';
import { findSheets, type RasterSheet } from './rasterSheets';
import { readRasterSheet } from './readRasterSheet';
import { expandBox, getRangeBox, intersectsBox, type WorldBox, type WorldPoint } from './worldPlane';

/** More than half of the widest stroke, so that a line just outside a block is drawn where it reaches in. */
const FEATURE_MARGIN_PT = 12;

/** The sources, indexed for drawing at any zoom. */
export interface MapModel {
  bounds: Bounds;
  terrain: TerrainGrid;
  features: FeatureIndex;
  labelSources: LabelSources;
  sheets: RasterSheet[];
}

/** The parts of one feature, each as x0, y0, x1, y1… in points from the block's top left corner. */
export type Shape = number[][];

/** Everything needed to draw one block of tiles, as data that can be sent to a worker thread. */
export interface BlockScene {
  range: TileRange;
  bounds: Bounds;
  terrain: TerrainGrid;
  shapes: Partial<Record<FeatureKind, Shape[]>>;
  labels: Label[];
  sheets: RasterSheet[];
}

/** Moves the heights to shared memory, so that sending a scene to a worker does not copy them. */
function shareTerrain(terrain: TerrainGrid): TerrainGrid {
  const heightsM = new Float32Array(new SharedArrayBuffer(terrain.heightsM.byteLength));
  heightsM.set(terrain.heightsM);

  return { ...terrain, heightsM };
}

export async function createMapModel(sources: ParkSources, records: MapRecords, bounds: Bounds): Promise<MapModel> {
  return {
    bounds,
    sheets: await Promise.all(sources.rasterSheetPaths.map(readRasterSheet)),
    terrain: shareTerrain(sources.terrain),
    features: createFeatureIndex(sources, bounds),
    labelSources: collectLabelSources(sources, records, bounds),
  };
}

function flattenPart(points: WorldPoint[], { minX, minY }: WorldBox): number[] {
  const values: number[] = [];
  for (const { x, y } of points) values.push(x - minX, y - minY);

  return values;
}

/** zoomLabels are the labels of the whole map at the zoom of range. */
export function createBlockScene(model: MapModel, range: TileRange, zoomLabels: Label[]): BlockScene {
  const box = getRangeBox(range);
  const searchBox = expandBox(box, FEATURE_MARGIN_PT);
  const shapes: BlockScene['shapes'] = {};

  for (const { kind, parts } of model.features.findFeatures(range.zoom, searchBox)) {
    shapes[kind] ??= [];
    shapes[kind].push(parts.map((part) => flattenPart(part, box)));
  }

  return {
    range,
    bounds: model.bounds,
    terrain: model.terrain,
    shapes,
    labels: zoomLabels.filter(({ boxes }) => boxes.some((labelBox) => intersectsBox(labelBox, searchBox))),
    sheets: findSheets(model.sheets, range.zoom, searchBox),
  };
}
