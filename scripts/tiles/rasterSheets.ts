import { getGridBox, type GridBox } from '@/scripts/sources/gridBox';

import { intersectsBox, unprojectBox, type WorldBox } from './worldPlane';

/** Sheets have 2.5 m pixels. Their text is illegible at a lower zoom, which is drawn from the vector sources instead. */
const MIN_SHEET_ZOOM = 14;

/** In drawing order. Both have names and the grid; only Explorer has contours, paths and access land. */
export const SHEET_PRODUCTS = ['vectorMapDistrict', 'explorer'] as const;

export type SheetProduct = (typeof SHEET_PRODUCTS)[number];

/** An Ordnance Survey map sheet in a GeoTIFF file. */
export interface RasterSheet {
  filePath: string;
  product: SheetProduct;
  gridBox: GridBox;
  pixelSizeM: number;
}

export function throwSheetError(filePath: string, cause: Error): never {
  throw new Error(`Cannot read raster sheet ${filePath}: ${cause.message}`, { cause });
}

/** The sheets that are drawn in box at zoom. */
export function findSheets(sheets: readonly RasterSheet[], zoom: number, box: WorldBox): RasterSheet[] {
  if (zoom < MIN_SHEET_ZOOM || sheets.length === 0) return [];

  const gridBox = getGridBox(unprojectBox(box, zoom));

  return sheets.filter((sheet) => intersectsBox(sheet.gridBox, gridBox));
}
