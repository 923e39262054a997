import type { SKRSContext2D } from '@napi-rs/canvas';

import { FEATURE_COLORS } from '@/constants/mapStyle';

import type { BlockScene } from '../blockScene';
import { containsBox, expandBox, getRangeBox, projectBounds } from '../worldPlane';
import { addShapeToPath } from './drawShapes';

export const EDGE_FADE_WIDTH_PT = 14;

/** The opacity of the land colour over ground outside the park, at the zooms that show the park's whole shape. */
const OUTSIDE_PARK_OPACITIES: Partial<Record<number, number>> = { 8: 0.5, 9: 0.5, 10: 0.42, 11: 0.25 };

export function fadeOutsidePark(context: SKRSContext2D, { range, shapes }: BlockScene): void {
  const opacity = OUTSIDE_PARK_OPACITIES[range.zoom];
  if (opacity === undefined) return;

  const { minX, minY, maxX, maxY } = getRangeBox(range);

  context.save();
  context.globalAlpha = opacity;
  context.fillStyle = FEATURE_COLORS.land;
  context.beginPath();
  context.rect(0, 0, maxX - minX, maxY - minY);
  addShapeToPath(context, shapes.parkBoundary?.flat() ?? []);
  context.fill('evenodd');
  context.restore();
}

/** Fades the map to the land colour, which it reaches at bounds and which the app shows beyond the last tile. */
export function fadeMapEdge(context: SKRSContext2D, { range, bounds }: BlockScene): void {
  const block = getRangeBox(range);
  const outer = projectBounds(bounds, range.zoom);
  const inner = expandBox(outer, -EDGE_FADE_WIDTH_PT);
  if (containsBox(inner, block)) return;

  const gradients = [
    context.createLinearGradient(outer.minX - block.minX, 0, inner.minX - block.minX, 0),
    context.createLinearGradient(outer.maxX - block.minX, 0, inner.maxX - block.minX, 0),
    context.createLinearGradient(0, outer.minY - block.minY, 0, inner.minY - block.minY),
    context.createLinearGradient(0, outer.maxY - block.minY, 0, inner.maxY - block.minY),
  ];

  for (const gradient of gradients) {
    gradient.addColorStop(0, FEATURE_COLORS.land);
    gradient.addColorStop(1, `${FEATURE_COLORS.land}00`);
    context.fillStyle = gradient;
    context.fillRect(0, 0, block.maxX - block.minX, block.maxY - block.minY);
  }
}
