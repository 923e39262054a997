import { createCanvas, type ImageData, type SKRSContext2D } from '@napi-rs/canvas';

import type { TileAddress, TileRange } from '@/domain/park/tileGrid';

import { expandBox, getRangeBox, PIXELS_PER_POINT, TILE_SIZE_PX } from '../worldPlane';

/** Longer than a dash. A dash that the canvas's edge cuts is antialiased differently, so no tile reaches that edge. */
const CANVAS_MARGIN_PT = 16;

/** Its coordinates are points from the top left corner of range. */
export function createBlockContext(range: TileRange): SKRSContext2D {
  const { minX, minY, maxX, maxY } = expandBox(getRangeBox(range), CANVAS_MARGIN_PT);
  const context = createCanvas((maxX - minX) * PIXELS_PER_POINT, (maxY - minY) * PIXELS_PER_POINT).getContext('2d');

  context.scale(PIXELS_PER_POINT, PIXELS_PER_POINT);
  context.translate(CANVAS_MARGIN_PT, CANVAS_MARGIN_PT);

  return context;
}

export function getTilePixels(context: SKRSContext2D, range: TileRange, { x, y }: TileAddress): ImageData {
  const left = (x - range.minX) * TILE_SIZE_PX + CANVAS_MARGIN_PT * PIXELS_PER_POINT;
  const top = (y - range.minY) * TILE_SIZE_PX + CANVAS_MARGIN_PT * PIXELS_PER_POINT;

  return context.getImageData(left, top, TILE_SIZE_PX, TILE_SIZE_PX);
}
