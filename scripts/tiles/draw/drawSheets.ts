import { createCanvas, ImageData, type Canvas, type SKRSContext2D } from '@napi-rs/canvas';
import sharp from 'sharp';

import { TILE_SIZE_PT } from '@/domain/park/paths';
import { listTiles, type TileRange } from '@/domain/park/tileGrid';
import { getGridBox, type GridBox } from '@/scripts/sources/gridBox';
import { projectToGrid, projectFromGrid } from '@/scripts/sources/gridProjection';

import { throwSheetError, type RasterSheet } from '../rasterSheets';
import {
  expandBox,
  getBoxCorners,
  getRangeBox,
  projectToWorld,
  unprojectBox,
  unprojectFromWorld,
  type WorldPoint,
} from '../worldPlane';
import { addShapeToPath } from './drawShapes';

/** Exceeds the margin within which a scene lists sheets, so that every listed sheet has pixels in the mosaic. */
const MOSAIC_MARGIN_PT = 16;

/** The parts of adjoining sheets around one block, as one north-up image of the National Grid. */
interface Mosaic {
  canvas: Canvas;
  gridBox: GridBox;
}

/** Converts a National Grid position to points from the top left corner of range. */
function getBlockPoint(range: TileRange, eastingM: number, northingM: number): WorldPoint {
  const { minX, minY } = getRangeBox(range);
  const { x, y } = projectToWorld(projectFromGrid(eastingM, northingM), range.zoom);

  return { x: x - minX, y: y - minY };
}

/** The pixels that box covers in an image of imageBox. */
function getPixelRegion(box: GridBox, imageBox: GridBox, pixelSizeM: number) {
  return {
    left: Math.round((box.minX - imageBox.minX) / pixelSizeM),
    top: Math.round((imageBox.maxY - box.maxY) / pixelSizeM),
    width: Math.floor((box.maxX - box.minX) / pixelSizeM),
    height: Math.floor((box.maxY - box.minY) / pixelSizeM),
  };
}

async function readMosaic(sheets: RasterSheet[], range: TileRange): Promise<Mosaic> {
  const pixelSizeM = Math.min(...sheets.map((sheet) => sheet.pixelSizeM));
  const snapToPixel = (valueM: number) => Math.round(valueM / pixelSizeM) * pixelSizeM;
  const { minX, minY, maxX, maxY } = getGridBox(
    unprojectBox(expandBox(getRangeBox(range), MOSAIC_MARGIN_PT), range.zoom),
  );
  const gridBox = {
    minX: snapToPixel(minX),
    minY: snapToPixel(minY),
    maxX: snapToPixel(maxX),
    maxY: snapToPixel(maxY),
  };
  const size = getPixelRegion(gridBox, gridBox, pixelSizeM);
  const canvas = createCanvas(size.width, size.height);

  for (const sheet of sheets) {
    const overlap = {
      minX: Math.max(gridBox.minX, sheet.gridBox.minX),
      minY: Math.max(gridBox.minY, sheet.gridBox.minY),
      maxX: Math.min(gridBox.maxX, sheet.gridBox.maxX),
      maxY: Math.min(gridBox.maxY, sheet.gridBox.maxY),
    };
    const { left, top, width, height } = getPixelRegion(overlap, gridBox, pixelSizeM);
    const pixels = await sharp(sheet.filePath)
      .extract(getPixelRegion(overlap, sheet.gridBox, sheet.pixelSizeM))
      .resize(width, height, { fit: 'fill' })
      .ensureAlpha()
      .raw()
      .toBuffer()
      .catch((cause: Error) => throwSheetError(sheet.filePath, cause));

    canvas.getContext('2d').putImageData(new ImageData(new Uint8ClampedArray(pixels), width, height), left, top);
  }

  return { canvas, gridBox };
}

/** Reprojects sheets with one affine transformation for each tile, which is within 0.2 m of the true projection. */
export async function drawSheets(context: SKRSContext2D, range: TileRange, sheets: RasterSheet[]): Promise<void> {
  const { canvas, gridBox } = await readMosaic(sheets, range);

  for (const tile of listTiles(range)) {
    const tileCenter = { x: (tile.x + 0.5) * TILE_SIZE_PT, y: (tile.y + 0.5) * TILE_SIZE_PT };
    const { eastingM, northingM } = projectToGrid(unprojectFromWorld(tileCenter, range.zoom));
    const center = getBlockPoint(range, eastingM, northingM);
    const east = getBlockPoint(range, eastingM + 1, northingM);
    const south = getBlockPoint(range, eastingM, northingM - 1);

    context.save();
    context.beginPath();
    context.rect(
      (tile.x - range.minX) * TILE_SIZE_PT,
      (tile.y - range.minY) * TILE_SIZE_PT,
      TILE_SIZE_PT,
      TILE_SIZE_PT,
    );
    context.clip();
    context.transform(east.x - center.x, east.y - center.y, south.x - center.x, south.y - center.y, center.x, center.y);
    context.imageSmoothingQuality = 'high';
    context.drawImage(
      canvas,
      gridBox.minX - eastingM,
      northingM - gridBox.maxY,
      gridBox.maxX - gridBox.minX,
      gridBox.maxY - gridBox.minY,
    );
    context.restore();
  }
}

export function clipToSheets(context: SKRSContext2D, range: TileRange, sheets: RasterSheet[]): void {
  const outlines = sheets.map(({ gridBox }) =>
    getBoxCorners(gridBox)
      .map((corner) => getBlockPoint(range, corner.x, corner.y))
      .flatMap(({ x, y }) => [x, y]),
  );

  context.beginPath();
  addShapeToPath(context, outlines);
  context.clip();
}
