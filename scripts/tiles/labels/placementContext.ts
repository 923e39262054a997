import type { MapModel } from '../blockScene';
import { findSheets, type SheetProduct } from '../rasterSheets';
import { containsBox, projectBounds } from '../worldPlane';
import { createLabelIndex, type LabelIndex } from './labelIndex';
import { createLineOccupancy, type LineOccupancy } from './lineOccupancy';
import type { Label } from './types';

/** The state of label placement at one zoom. */
export interface PlacementContext {
  zoom: number;
  index: LabelIndex;
  occupancy: LineOccupancy;
}

/** Explorer sheets lack only the Ethels. VectorMap District has names and stations, but no heights or facilities. */
function isMissingFromSheet(label: Label, product: SheetProduct): boolean {
  if (label.type === 'symbol') return product === 'explorer' ? label.symbol === 'ethel' : label.symbol !== 'station';

  const isHeight = /^\d+( m)?$/.test(label.runs.map(({ text }) => text).join(''));

  return isHeight && product === 'vectorMapDistrict';
}

export function createPlacementContext({ bounds, features, sheets }: MapModel, zoom: number): PlacementContext {
  const extent = projectBounds(bounds, zoom);

  const isAllowed = (label: Label) =>
    label.boxes.every(
      (box) =>
        containsBox(extent, box) &&
        findSheets(sheets, zoom, box).every(({ product }) => isMissingFromSheet(label, product)),
    );

  return { zoom, index: createLabelIndex(isAllowed), occupancy: createLineOccupancy(features, zoom, extent) };
}
