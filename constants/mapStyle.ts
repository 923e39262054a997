/* The appearance of the map's features. The tile renderer and the map key both read it, so they cannot differ. */

import { MAP_COLORS } from './theme';

/** Dark mode covers the tiles with this colour, below the lines that the app draws. */
export const TILE_DIMMING_COLOR = 'rgba(0, 0, 0, 0.22)';

export interface AreaStyle {
  color: string;
  /** Drawn outside the area, so that adjoining areas merge. */
  outline?: { color: string; widthPt: number };
  minZoom: number;
}

export interface StrokeStyle {
  color: string;
  /** At zoom 14. The renderer scales it for other zooms. */
  widthPt: number;
  dashPt?: number[];
}

export interface LineStyle {
  /** From bottom to top, such as a casing and then a fill. */
  strokes: StrokeStyle[];
  minZoom: number;
}

export const FEATURE_COLORS = {
  land: MAP_COLORS.land,
  water: '#A5D3EF',
  stream: '#7DB9E0',
  rightOfWay: '#1C8A4A',
  otherPath: '#4A463F',
  roadCasing: '#8F897E',
  streetCasing: '#B3ADA2',
  railway: '#4C4E52',
};

const areaStyles = {
  builtUp: { color: '#ECE8E1', minZoom: 8 },
  parkland: { color: '#DAECC6', minZoom: 11 },
  accessLand: { color: '#FBF1CF', outline: { color: '#F3DBA2', widthPt: 1.6 }, minZoom: 8 },
  rock: { color: '#DEDAD6', minZoom: 10 },
  wetland: { color: 'rgba(165, 211, 239, 0.16)', minZoom: 13 },
  wood: { color: '#C3DFAE', outline: { color: '#A9CE92', widthPt: 0.5 }, minZoom: 8 },
  water: { color: FEATURE_COLORS.water, outline: { color: FEATURE_COLORS.stream, widthPt: 0.8 }, minZoom: 8 },
  building: { color: '#C4B7A8', minZoom: 13 },
} satisfies Record<string, AreaStyle>;

export type AreaKind = keyof typeof areaStyles;
export const AREA_STYLES: Record<AreaKind, AreaStyle> = areaStyles;

function createCasedStyle(color: string, casingColor: string, widthPt: number, minZoom: number): LineStyle {
  const casing = { color: casingColor, widthPt: widthPt + 1.3 };

  return { strokes: [casing, { color, widthPt }], minZoom };
}

/** The pale line under the dashes separates them from contours, woods and shadow. */
function createRightOfWayStyle(widthPt: number, dashPt: number[]): LineStyle {
  const backing = { color: 'rgba(255, 255, 255, 0.5)', widthPt: widthPt + 1.4 };

  return { strokes: [backing, { color: FEATURE_COLORS.rightOfWay, widthPt, dashPt }], minZoom: 11 };
}

const lineStyles = {
  gridLine: { strokes: [{ color: 'rgba(40, 130, 200, 0.32)', widthPt: 0.5 }], minZoom: 12 },
  parkBoundary: {
    strokes: [
      { color: 'rgba(124, 158, 48, 0.26)', widthPt: 12 },
      { color: 'rgba(96, 128, 36, 0.55)', widthPt: 2.4 },
    ],
    minZoom: 8,
  },
  stream: { strokes: [{ color: FEATURE_COLORS.stream, widthPt: 0.8 }], minZoom: 13 },
  namedStream: { strokes: [{ color: FEATURE_COLORS.stream, widthPt: 1.2 }], minZoom: 11 },
  river: createCasedStyle(FEATURE_COLORS.water, '#62A8D8', 1.9, 8),
  track: createCasedStyle('#F3E9D6', '#B5A184', 1.2, 13),
  driveway: createCasedStyle('#FFFFFF', FEATURE_COLORS.streetCasing, 1.4, 13),
  street: createCasedStyle('#FFFFFF', FEATURE_COLORS.streetCasing, 2.2, 12),
  lane: createCasedStyle('#FFF0A6', FEATURE_COLORS.roadCasing, 2.8, 12),
  throughLane: createCasedStyle('#FFF0A6', FEATURE_COLORS.roadCasing, 3.5, 11),
  bRoad: createCasedStyle('#FAC580', FEATURE_COLORS.roadCasing, 4.2, 9),
  aRoad: createCasedStyle('#F3A0A6', FEATURE_COLORS.roadCasing, 4.8, 8),
  motorway: createCasedStyle('#86AEDC', FEATURE_COLORS.roadCasing, 5.4, 8),
  railwayTunnel: { strokes: [{ color: 'rgba(76, 78, 82, 0.3)', widthPt: 2, dashPt: [7, 4] }], minZoom: 10 },
  railway: {
    strokes: [
      { color: FEATURE_COLORS.railway, widthPt: 2.6 },
      { color: '#FFFFFF', widthPt: 1.2, dashPt: [7, 7] },
    ],
    minZoom: 9,
  },
  otherPath: { strokes: [{ color: FEATURE_COLORS.otherPath, widthPt: 0.85, dashPt: [3, 2.2] }], minZoom: 13 },
  footpath: createRightOfWayStyle(1.6, [4, 2.6]),
  bridleway: createRightOfWayStyle(1.8, [10, 3.6]),
} satisfies Record<string, LineStyle>;

export type LineKind = keyof typeof lineStyles;
export const LINE_STYLES: Record<LineKind, LineStyle> = lineStyles;

export const CONTOUR_INTERVAL_M = 10;
export const INDEX_CONTOUR_INTERVAL_M = 50;

export const CONTOUR_STROKE: StrokeStyle = { color: 'rgba(196, 128, 70, 0.5)', widthPt: 0.5 };
export const INDEX_CONTOUR_STROKE: StrokeStyle = { color: 'rgba(184, 112, 52, 0.72)', widthPt: 0.95 };

/** A colour whose opacity varies with the terrain. */
export interface Tint {
  rgb: [red: number, green: number, blue: number];
  maxOpacity: number;
}

export const LOWLAND_TINT: Tint = { rgb: [214, 235, 186], maxOpacity: 0.55 };
export const RELIEF_SHADOW: Tint = { rgb: [46, 70, 94], maxOpacity: 0.4 };
export const RELIEF_HIGHLIGHT: Tint = { rgb: [255, 254, 236], maxOpacity: 0.36 };
