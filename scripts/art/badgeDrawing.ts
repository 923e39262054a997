import { createCanvas, Path2D, type SKRSContext2D } from '@napi-rs/canvas';

import { RIM_COLORS, RIM_WIDTH_FRACTION, type ColorRamp } from '@/constants/badgeColors';

import type { ContourBand } from './contourBands';

/* Lengths in this file are in badge radii, from the badge's centre. The light comes from the north-west. */

const RIM_INNER_RADIUS = 1 - RIM_WIDTH_FRACTION;
const KEYLINE_WIDTH = 0.022;

/** Translucent copies at these offsets make a soft shadow at a small fraction of the cost of a blur. */
const SHADOW_OFFSETS = [0.006, 0.012, 0.019, 0.026, 0.034];
const SHADOW_OPACITY = 0.085;
const HIGHLIGHT_OFFSET = -0.007;
const HIGHLIGHT_OPACITY = 0.7;

/** A square canvas whose origin is its centre. */
export function createBadgeContext(sizePx: number, radiusPx = sizePx / 2): SKRSContext2D {
  const context = createCanvas(sizePx, sizePx).getContext('2d');
  context.setTransform(radiusPx, 0, 0, radiusPx, sizePx / 2, sizePx / 2);

  return context;
}

export function createCirclePath(radius: number): Path2D {
  const path = new Path2D();
  path.arc(0, 0, radius, 0, 2 * Math.PI);

  return path;
}

function createRingsPath(rings: ContourBand): Path2D {
  const path = new Path2D();

  for (const [firstPoint, ...otherPoints] of rings) {
    path.moveTo(...firstPoint);
    for (const [x, y] of otherPoints) path.lineTo(x, y);
    path.closePath();
  }

  return path;
}

function fillOffsetPath(context: SKRSContext2D, path: Path2D, offset: number, color: string, opacity: number): void {
  context.save();
  context.translate(offset * 0.6, offset);
  context.globalAlpha = opacity;
  context.fillStyle = color;
  context.fill(path, 'evenodd');
  context.restore();
}

/** Draws the bands as stacked sheets over the ramp's first colour. */
export function drawContourBands(context: SKRSContext2D, bands: ContourBand[], ramp: ColorRamp): void {
  context.fillStyle = ramp[0];
  context.fillRect(-1, -1, 2, 2);

  bands.forEach((band, index) => {
    const path = createRingsPath(band);

    for (const offset of SHADOW_OFFSETS) fillOffsetPath(context, path, offset, ramp[0], SHADOW_OPACITY);
    fillOffsetPath(context, path, HIGHLIGHT_OFFSET, ramp[index + 3] ?? 'white', HIGHLIGHT_OPACITY);
    fillOffsetPath(context, path, 0, ramp[index + 1], 1);
  });
}

export function drawSummitTriangle(context: SKRSContext2D, ramp: ColorRamp, radius = 0.085): void {
  const halfWidth = radius * Math.cos(Math.PI / 6);
  const path = new Path2D(`M 0 ${-radius} L ${halfWidth} ${radius / 2} H ${-halfWidth} Z`);

  context.lineJoin = 'round';
  context.lineWidth = radius * 0.6;
  context.strokeStyle = ramp[ramp.length - 1];
  context.stroke(path);

  context.lineWidth = radius * 0.2;
  context.strokeStyle = ramp[0];
  context.fillStyle = ramp[0];
  context.stroke(path);
  context.fill(path);
}

function fillAnnulus(context: SKRSContext2D, innerRadius: number, outerRadius: number, colors: string[]): void {
  const gradient = context.createLinearGradient(-0.7, -0.7, 0.7, 0.7);
  colors.forEach((color, index) => gradient.addColorStop(index / (colors.length - 1), color));

  context.strokeStyle = gradient;
  context.lineWidth = outerRadius - innerRadius;
  context.stroke(createCirclePath((innerRadius + outerRadius) / 2));
}

/** The gold extends past the badge's edge, so that clipping to a circle leaves no dark fringe. */
export function drawRim(context: SKRSContext2D, ramp: ColorRamp): void {
  const { highlight, base, shade } = RIM_COLORS;

  fillAnnulus(context, RIM_INNER_RADIUS - KEYLINE_WIDTH, RIM_INNER_RADIUS + 0.01, [ramp[0], ramp[0]]);
  fillAnnulus(context, RIM_INNER_RADIUS, 1.05, [base, highlight, base, base, shade, base]);
  fillAnnulus(context, RIM_INNER_RADIUS, RIM_INNER_RADIUS + 0.018, [shade, base, highlight]);
  fillAnnulus(context, 0.988, 1.05, [base, shade]);
}
