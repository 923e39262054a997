import type { SKRSContext2D } from '@napi-rs/canvas';

import { AREA_STYLES, LINE_STYLES, type AreaKind, type LineKind, type StrokeStyle } from '@/constants/mapStyle';

import type { BlockScene, Shape } from '../blockScene';
import { getZoomStyle } from '../zoomStyles';

export function addShapeToPath(context: SKRSContext2D, shape: Shape): void {
  for (const part of shape) {
    context.moveTo(part[0], part[1]);
    for (let index = 2; index < part.length; index += 2) context.lineTo(part[index], part[index + 1]);
  }
}

export function setStroke(context: SKRSContext2D, { color, widthPt, dashPt = [] }: StrokeStyle, scale = 1): void {
  context.strokeStyle = color;
  context.lineWidth = widthPt * scale;
  context.lineJoin = 'round';
  context.lineCap = dashPt.length > 0 ? 'butt' : 'round';
  context.setLineDash(dashPt.map((lengthPt) => lengthPt * scale));
}

function strokeShapes(context: SKRSContext2D, shapes: Shape[] = []): void {
  for (const shape of shapes) {
    context.beginPath();
    addShapeToPath(context, shape);
    context.stroke();
  }
}

export function fillShapes(context: SKRSContext2D, shapes: Shape[] = []): void {
  for (const shape of shapes) {
    context.beginPath();
    addShapeToPath(context, shape);
    context.fill('evenodd');
  }
}

/** Draws kinds from bottom to top. A kind's fills cover the inner half of its outlines, and any shared border. */
export function drawAreas(context: SKRSContext2D, { range, shapes }: BlockScene, kinds: AreaKind[]): void {
  for (const kind of kinds) {
    const { color, outline } = AREA_STYLES[kind];

    if (outline) {
      setStroke(context, outline, 2 * getZoomStyle(range.zoom).lineScale);
      strokeShapes(context, shapes[kind]);
    }

    context.fillStyle = color;
    fillShapes(context, shapes[kind]);
  }
}

/** Draws the first stroke of all kinds before the second, so that no casing crosses a junction. */
export function drawLines(context: SKRSContext2D, { range, shapes }: BlockScene, kinds: LineKind[]): void {
  const passes = kinds
    .flatMap((kind) => LINE_STYLES[kind].strokes.map((stroke, level) => ({ kind, stroke, level })))
    .sort((first, second) => first.level - second.level);

  for (const { kind, stroke } of passes) {
    setStroke(context, stroke, getZoomStyle(range.zoom).lineScale);
    strokeShapes(context, shapes[kind]);
  }
}
