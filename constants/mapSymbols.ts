/* The map's point symbols as SVG path data, which the tile renderer and the map key both draw. */

import { FEATURE_COLORS } from './mapStyle';
import { MAP_COLORS } from './theme';

/** Every symbol fits a square of this size, centred on the origin. */
export const SYMBOL_SIZE_PT = 16;

/** Strokes have round caps and joins. */
export interface SymbolPart {
  path: string;
  fill?: string;
  stroke?: { color: string; widthPt: number };
}

const SYMBOL_WHITE = '#FFFFFF';
const STATION_COLOR = '#C9302C';
export const SUMMIT_COLOR = '#54341C';
export const REFRESHMENT_COLOR = '#9A5410';

const ROUNDED_SQUARE = 'M-4-7h8a3 3 0 0 1 3 3v8a3 3 0 0 1-3 3h-8a3 3 0 0 1-3-3v-8a3 3 0 0 1 3-3z';

function createCircleSubpath(x: number, y: number, radius: number): string {
  const arc = `a${radius} ${radius} 0 1 0`;

  return `M${x - radius} ${y}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0z`;
}

function createOutlinedShape(path: string, fill: string): SymbolPart[] {
  return [
    { path, stroke: { color: SYMBOL_WHITE, widthPt: 2 } },
    { path, fill },
  ];
}

function createWhiteLine(path: string, widthPt: number): SymbolPart {
  return { path, stroke: { color: SYMBOL_WHITE, widthPt } };
}

const mapSymbols = {
  ethel: createOutlinedShape('M0-6.4L6 4H-6z', SUMMIT_COLOR),
  peak: createOutlinedShape(createCircleSubpath(0, 0, 2), SUMMIT_COLOR),
  settlement: [
    { path: createCircleSubpath(0, 0, 3.2), fill: SYMBOL_WHITE, stroke: { color: MAP_COLORS.text, widthPt: 1.8 } },
  ],
  trail: createOutlinedShape('M0-4L4 0 0 4-4 0z', FEATURE_COLORS.rightOfWay),
  carPark: [
    ...createOutlinedShape(ROUNDED_SQUARE, MAP_COLORS.parking),
    createWhiteLine('M-2.1 3.9V-3.8H.7a2.4 2.4 0 0 1 0 4.8H-2.1', 1.7),
  ],
  pub: [
    ...createOutlinedShape(createCircleSubpath(0, 0, 7), REFRESHMENT_COLOR),
    { path: 'M-3.1-4.2h6.2l-.15 1.6h-5.9zM-2.9-1.8h5.8L2.2 3.8q-.1.6-.7.6h-3q-.6 0-.7-.6z', fill: SYMBOL_WHITE },
  ],
  cafe: [
    ...createOutlinedShape(createCircleSubpath(0, 0, 7), REFRESHMENT_COLOR),
    { path: 'M-3.8-3h6v2.8a2.3 2.3 0 0 1-2.3 2.3h-1.4a2.3 2.3 0 0 1-2.3-2.3z', fill: SYMBOL_WHITE },
    createWhiteLine('M2.2-2.4h.8a1.3 1.3 0 0 1 0 2.6H2M-3.6 3.5h6.2', 1),
  ],
  toilets: [
    ...createOutlinedShape(ROUNDED_SQUARE, '#52677A'),
    createWhiteLine('M-5.2-2.3l1.3 4.6 1.4-4 1.4 4L.2-2.3M5.1-1.7a2 2.4 0 1 0 0 3.4', 1.15),
  ],
  station: [
    ...createOutlinedShape(createCircleSubpath(0, 0, 7), STATION_COLOR),
    {
      path: 'M-1.7-4.3h3.4a1.5 1.5 0 0 1 1.5 1.5v4a1.4 1.4 0 0 1-1.4 1.4h-3.6a1.4 1.4 0 0 1-1.4-1.4v-4a1.5 1.5 0 0 1 1.5-1.5z',
      fill: SYMBOL_WHITE,
    },
    {
      path: `M-2.2-2.9h4.4v2.3h-4.4z${createCircleSubpath(-1.5, 1, 0.65)}${createCircleSubpath(1.5, 1, 0.65)}`,
      fill: STATION_COLOR,
    },
    createWhiteLine('M-1.4 2.8l-1 1.6M1.4 2.8l1 1.6', 0.9),
  ],
} satisfies Record<string, SymbolPart[]>;

export type SymbolKind = keyof typeof mapSymbols;
export const MAP_SYMBOLS: Record<SymbolKind, SymbolPart[]> = mapSymbols;

/** The glyphs repeated across an area: a tree, and a tuft of rushes. */
export const AREA_PATTERNS = {
  wood: {
    path: `${createCircleSubpath(0, -1, 2.1)}M0 1.1v2.2`,
    stroke: { color: '#93BF7C', widthPt: 0.7 },
    minZoom: 14,
  },
  wetland: {
    path: 'M-3 1.5h6M0 1.5v-3.4M-1.2 1.5l-1-2.4M1.2 1.5l1-2.4',
    stroke: { color: '#6FA9C9', widthPt: 0.6 },
    minZoom: 13,
  },
};

/** Points right, and fits inside a route line. */
export const CHEVRON = { path: 'M-.9-1.7L.9 0-.9 1.7', stroke: { color: SYMBOL_WHITE, widthPt: 1.3 } };
export const CHEVRON_SIZE_PT = 8;
