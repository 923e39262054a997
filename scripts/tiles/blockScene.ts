import type { Bounds } from '@/domain/geo/types';
import type { TileRange } from '@/domain/park/tileGrid';
import type { TerrainGrid } from '@/scripts/sources/types';

import type { FeatureKind } from './features/featureIndex';
import type { Label } from './labels/types';
import type { MapModel } from './mapModel';
import { findSheets, type RasterSheet } from './rasterSheets';
import { expandBox, getRangeBox, intersectsBox, type WorldBox, type WorldPoint } from './worldPlane';

/** More than half of the widest stroke, so that a line just outside a block is drawn where it reaches in. */
const FEATURE_MARGIN_PT = 12;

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
