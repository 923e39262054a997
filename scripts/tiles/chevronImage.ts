import { createCanvas, Path2D } from '@napi-rs/canvas';

import { CHEVRON, CHEVRON_SIZE_PT } from '@/constants/mapSymbols';
import { CHEVRON_PIXELS_PER_POINT } from '@/domain/park/paths';

import { setStroke } from './draw/drawShapes';

export function encodeChevronImage(): Promise<Buffer> {
  const sizePx = CHEVRON_SIZE_PT * CHEVRON_PIXELS_PER_POINT;
  const canvas = createCanvas(sizePx, sizePx);
  const context = canvas.getContext('2d');

  context.translate(sizePx / 2, sizePx / 2);
  context.scale(CHEVRON_PIXELS_PER_POINT, CHEVRON_PIXELS_PER_POINT);
  setStroke(context, CHEVRON.stroke);
  context.stroke(new Path2D(CHEVRON.path));

  return canvas.encode('png');
}
