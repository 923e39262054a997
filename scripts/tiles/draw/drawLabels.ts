import { Path2D, type SKRSContext2D } from '@napi-rs/canvas';

import { MAP_SYMBOLS } from '@/constants/mapSymbols';

import type { BlockScene } from '../blockScene';
import { setFont } from '../labels/fonts';
import type { SymbolLabel, TextLabel, TextRun } from '../labels/types';
import { getRangeBox, type WorldBox } from '../worldPlane';
import { setStroke } from './drawShapes';

const HALO = { color: 'rgba(253, 253, 247, 0.86)', widthPt: 2.8 };
const PLATE_OUTLINE = { color: '#FFFFFF', widthPt: 1 };
const PLATE_RADIUS_PT = 3.5;

function drawSymbol(context: SKRSContext2D, { symbol, center, scale }: SymbolLabel, block: WorldBox): void {
  context.save();
  context.translate(center.x - block.minX, center.y - block.minY);
  context.scale(scale, scale);

  for (const { path, fill, stroke } of MAP_SYMBOLS[symbol]) {
    if (fill) {
      context.fillStyle = fill;
      context.fill(new Path2D(path));
    }
    if (stroke) {
      setStroke(context, stroke);
      context.stroke(new Path2D(path));
    }
  }

  context.restore();
}

function drawPlate(context: SKRSContext2D, { minX, minY, maxX, maxY }: WorldBox, color: string, block: WorldBox): void {
  context.beginPath();
  context.roundRect(minX - block.minX, minY - block.minY, maxX - minX, maxY - minY, PLATE_RADIUS_PT);
  context.fillStyle = color;
  context.fill();
  setStroke(context, PLATE_OUTLINE);
  context.stroke();
}

function drawRuns(context: SKRSContext2D, runs: TextRun[], method: 'strokeText' | 'fillText', block: WorldBox): void {
  for (const { text, style, origin, angleRad } of runs) {
    context.save();
    context.translate(origin.x - block.minX, origin.y - block.minY);
    context.rotate(angleRad);
    setFont(context, style);
    context.fillStyle = style.color;
    context[method](text, 0, 0);
    context.restore();
  }
}

function drawText(context: SKRSContext2D, { runs, boxes, plateColor }: TextLabel, block: WorldBox): void {
  if (plateColor) {
    drawPlate(context, boxes[0], plateColor, block);
  } else {
    setStroke(context, HALO);
    drawRuns(context, runs, 'strokeText', block);
  }

  drawRuns(context, runs, 'fillText', block);
}

export function drawLabels(context: SKRSContext2D, { range, labels }: BlockScene): void {
  const block = getRangeBox(range);

  for (const label of labels) {
    if (label.type === 'symbol') drawSymbol(context, label, block);
    else drawText(context, label, block);
  }
}
