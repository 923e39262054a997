import { SYMBOL_SIZE_PT, type SymbolKind } from '@/constants/mapSymbols';

import { createCenteredBox, type WorldBox, type WorldPoint } from '../worldPlane';
import { BASELINE_OFFSET_EM, LINE_HEIGHT_EM, measureTextWidthPt } from './fonts';
import type { SymbolLabel, TextLabel, TextStyle } from './types';

const MAX_LINE_LENGTH = 16;

/** Symbols that do not fill their square. */
const SYMBOL_SIZES_PT: Partial<Record<SymbolKind, number>> = { ethel: 14, peak: 6, settlement: 9, trail: 10 };

/** In order of preference: above, below, right, left, then the corners. */
const DIRECTIONS = [
  { x: 0, y: -1 },
  { x: 0, y: 1 },
  { x: 1, y: 0 },
  { x: -1, y: 0 },
  { x: 1, y: -1 },
  { x: -1, y: -1 },
  { x: 1, y: 1 },
  { x: -1, y: 1 },
];

export interface TextLine {
  text: string;
  style: TextStyle;
}

/** Breaks a long name in two, at the space nearest its middle. */
export function wrapName(name: string): string[] {
  const spaceIndexes = [...name.matchAll(/ /g)].map((match) => match.index);
  if (name.length <= MAX_LINE_LENGTH || spaceIndexes.length === 0) return [name];

  const getImbalance = (index: number) => Math.abs(index - name.length / 2);
  const [breakIndex] = spaceIndexes.sort((first, second) => getImbalance(first) - getImbalance(second));

  return [name.slice(0, breakIndex), name.slice(breakIndex + 1)];
}

function measureLines(lines: TextLine[]): { width: number; height: number } {
  return {
    width: Math.max(...lines.map(({ text, style }) => measureTextWidthPt(text, style))),
    height: lines.reduce((total, { style }) => total + style.sizePt * LINE_HEIGHT_EM, 0),
  };
}

/** Horizontal lines of text, centred on center. */
export function layOutText(key: string, lines: TextLine[], center: WorldPoint): TextLabel {
  const { width, height } = measureLines(lines);
  let lineTop = center.y - height / 2;

  const runs = lines.map(({ text, style }) => {
    const baseline = lineTop + style.sizePt * (LINE_HEIGHT_EM / 2 + BASELINE_OFFSET_EM);
    lineTop += style.sizePt * LINE_HEIGHT_EM;

    return { text, style, origin: { x: center.x - measureTextWidthPt(text, style) / 2, y: baseline }, angleRad: 0 };
  });

  return { type: 'text', key, center, runs, boxes: [createCenteredBox(center, width, height)] };
}

/** The positions of a text that touch box from outside, in order of preference. */
export function layOutTextAround(key: string, lines: TextLine[], box: WorldBox): TextLabel[] {
  const { width, height } = measureLines(lines);

  return DIRECTIONS.map(({ x, y }) => {
    // A corner position overhangs the box by half, which keeps it visibly attached.
    const reachX = y === 0 ? (box.maxX - box.minX + width) / 2 : Math.max(0, width - (box.maxX - box.minX)) / 2;
    const reachY = (box.maxY - box.minY + height) / 2;

    return layOutText(key, lines, {
      x: (box.minX + box.maxX) / 2 + x * reachX,
      y: (box.minY + box.maxY) / 2 + y * reachY,
    });
  });
}

export function layOutSymbol(symbol: SymbolKind, center: WorldPoint, scale: number): SymbolLabel {
  const sizePt = (SYMBOL_SIZES_PT[symbol] ?? SYMBOL_SIZE_PT) * scale;

  return { type: 'symbol', key: symbol, symbol, center, scale, boxes: [createCenteredBox(center, sizePt, sizePt)] };
}

/** center, then the points offsetPt from it in each direction. */
export function listNearbyPoints(center: WorldPoint, offsetPt: number): WorldPoint[] {
  return [center, ...DIRECTIONS.map(({ x, y }) => ({ x: center.x + x * offsetPt, y: center.y + y * offsetPt }))];
}
