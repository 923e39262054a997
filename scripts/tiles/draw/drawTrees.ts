import { createCanvas, DOMMatrix, Path2D, type SKRSContext2D } from '@napi-rs/canvas';

import { TREE } from '@/constants/mapSymbols';

import type { BlockScene } from '../blockScene';
import { PIXELS_PER_POINT } from '../worldPlane';
import { fillShapes, setStroke } from './drawShapes';

const MIN_TREE_ZOOM = 14;
/** Divides the tile size, so that the pattern continues across tile edges. */
const PATTERN_SIZE_PT = 32;
const TREE_POSITIONS_PT = [
  { x: 5, y: 6 },
  { x: 22, y: 10 },
  { x: 12, y: 21 },
  { x: 28, y: 26 },
];

export function drawTrees(context: SKRSContext2D, { range, shapes }: BlockScene): void {
  if (range.zoom < MIN_TREE_ZOOM) return;

  const patternCanvas = createCanvas(PATTERN_SIZE_PT * PIXELS_PER_POINT, PATTERN_SIZE_PT * PIXELS_PER_POINT);
  const patternContext = patternCanvas.getContext('2d');
  setStroke(patternContext, TREE.stroke);

  for (const { x, y } of TREE_POSITIONS_PT) {
    patternContext.setTransform(new DOMMatrix().scale(PIXELS_PER_POINT).translate(x, y));
    patternContext.stroke(new Path2D(TREE.path));
  }

  const pattern = context.createPattern(patternCanvas, 'repeat');
  if (!pattern) throw new Error('createPattern returned null for the tree pattern');

  pattern.setTransform(new DOMMatrix().scale(1 / PIXELS_PER_POINT));
  context.fillStyle = pattern;
  fillShapes(context, shapes.wood);
}
