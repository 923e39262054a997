import { createCanvas, DOMMatrix, Path2D, type SKRSContext2D } from '@napi-rs/canvas';

import { AREA_PATTERNS } from '@/constants/mapSymbols';

import type { BlockScene } from '../blockScene';
import { PIXELS_PER_POINT } from '../worldPlane';
import { fillShapes, setStroke } from './drawShapes';

/** Divides the tile size, so that a pattern continues across tile edges. */
const PATTERN_SIZE_PT = 32;
const GLYPH_POSITIONS_PT = [
  { x: 5, y: 6 },
  { x: 22, y: 10 },
  { x: 12, y: 21 },
  { x: 28, y: 26 },
];

export function drawPattern(
  context: SKRSContext2D,
  { range, shapes }: BlockScene,
  kind: keyof typeof AREA_PATTERNS,
): void {
  const { path, stroke, minZoom } = AREA_PATTERNS[kind];
  if (range.zoom < minZoom) return;

  const patternCanvas = createCanvas(PATTERN_SIZE_PT * PIXELS_PER_POINT, PATTERN_SIZE_PT * PIXELS_PER_POINT);
  const patternContext = patternCanvas.getContext('2d');
  setStroke(patternContext, stroke);

  for (const { x, y } of GLYPH_POSITIONS_PT) {
    patternContext.setTransform(new DOMMatrix().scale(PIXELS_PER_POINT).translate(x, y));
    patternContext.stroke(new Path2D(path));
  }

  const pattern = context.createPattern(patternCanvas, 'repeat');
  if (!pattern) throw new Error(`createPattern returned null for kind ${kind}`);

  pattern.setTransform(new DOMMatrix().scale(1 / PIXELS_PER_POINT));
  context.fillStyle = pattern;
  fillShapes(context, shapes[kind]);
}
