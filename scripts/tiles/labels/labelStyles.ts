import { REFRESHMENT_COLOR, SUMMIT_COLOR, type SymbolKind } from '@/constants/mapSymbols';
import { MAP_COLORS } from '@/constants/theme';

import type { TextStyle } from './types';

/** A tile is shown at 0.7 to 1.4 times its size, so this is about 7 points at the least. */
export const MIN_TEXT_SIZE_PT = 10;

const WATER_TEXT_COLOR = '#21659B';

export const TEXT_STYLES = {
  region: { font: '600SemiBold', sizePt: 12, color: '#55682A', letterSpacingPt: 2 },
  town: { font: '700Bold', sizePt: 16.5, color: MAP_COLORS.text },
  village: { font: '600SemiBold', sizePt: 14, color: MAP_COLORS.text },
  hamlet: { font: '500Medium', sizePt: 12, color: '#33372F' },
  farm: { font: '500Medium', sizePt: 10.5, color: '#4D5148' },
  landmark: { font: '600SemiBold_Italic', sizePt: 12, color: '#3F4438' },
  landform: { font: '500Medium_Italic', sizePt: 11.5, color: '#4B5044' },
  wood: { font: '500Medium_Italic', sizePt: 10.5, color: '#38642C' },
  water: { font: '500Medium_Italic', sizePt: 11.5, color: WATER_TEXT_COLOR },
  stream: { font: '500Medium_Italic', sizePt: 10.5, color: WATER_TEXT_COLOR, letterSpacingPt: 0.3 },
  river: { font: '500Medium_Italic', sizePt: 12, color: WATER_TEXT_COLOR, letterSpacingPt: 0.7 },
  ethel: { font: '600SemiBold', sizePt: 12.5, color: SUMMIT_COLOR },
  peak: { font: '500Medium_Italic', sizePt: 11.5, color: SUMMIT_COLOR },
  height: { font: '500Medium', sizePt: 10.5, color: SUMMIT_COLOR },
  refreshment: { font: '600SemiBold', sizePt: 10.5, color: REFRESHMENT_COLOR },
  trail: { font: '600SemiBold', sizePt: 10.5, color: MAP_COLORS.success, letterSpacingPt: 0.5 },
  roadName: { font: '500Medium', sizePt: 10.5, color: '#4D5148', letterSpacingPt: 0.2 },
  roadNumber: { font: '700Bold', sizePt: 10, color: '#3D2422' },
  contour: { font: '500Medium', sizePt: 10, color: '#96551C' },
} satisfies Record<string, TextStyle>;

const TEXT_SCALES: Partial<Record<number, number>> = { 8: 0.64, 9: 0.68, 10: 0.75, 11: 0.82, 12: 0.88, 13: 0.95 };

export function scaleTextStyle(style: TextStyle, zoom: number): TextStyle {
  return { ...style, sizePt: Math.max(MIN_TEXT_SIZE_PT, style.sizePt * (TEXT_SCALES[zoom] ?? 1)) };
}

/** The sources mix straight and typographic apostrophes, and some names have stray spaces. */
export function formatMapName(sourceName: string): string {
  return sourceName.trim().replace(/\s+/g, ' ').replaceAll("'", '’');
}

export interface NameRule {
  style: TextStyle;
  minZoom: number;
  maxZoom?: number;
  /** The space kept around the name at minZoom and at each following zoom, to thin names out. */
  clearancesPt?: number[];
  /** How many of the most important features are candidates at minZoom and at each following zoom. */
  maxCounts?: number[];
}

interface PointRule {
  symbol?: { kind: SymbolKind; minZoom: number };
  /** Marks the named point at zooms where a name is kilometres long. It is drawn only with its name. */
  overviewSymbol?: { kind: SymbolKind; maxZoom: number };
  name?: NameRule;
  /** Shows the feature one zoom later outside the park. */
  isParkFirst?: boolean;
}

// prettier-ignore
const pointRules = {
  ethel: {
    symbol: { kind: 'ethel', minZoom: 11 },
    overviewSymbol: { kind: 'ethel', maxZoom: 10 },
    name: { style: TEXT_STYLES.ethel, minZoom: 10, clearancesPt: [14], maxCounts: [45] },
  },
  town: {
    overviewSymbol: { kind: 'settlement', maxZoom: 11 },
    name: { style: TEXT_STYLES.town, minZoom: 8, clearancesPt: [16, 14, 18, 10], maxCounts: [8, 10] },
  },
  village: {
    overviewSymbol: { kind: 'settlement', maxZoom: 11 },
    name: { style: TEXT_STYLES.village, minZoom: 9, clearancesPt: [10, 10, 13, 6], maxCounts: [3, 24, 80] },
    isParkFirst: true,
  },
  region:      { name: { style: TEXT_STYLES.region, minZoom: 9, maxZoom: 10 } },
  station:     { symbol: { kind: 'station', minZoom: 12 } },
  water:       { name: { style: TEXT_STYLES.water, minZoom: 11, clearancesPt: [8, 4] } },
  landmark:    { name: { style: TEXT_STYLES.landmark, minZoom: 12, clearancesPt: [8, 4] } },
  hamlet:      { name: { style: TEXT_STYLES.hamlet, minZoom: 12, clearancesPt: [22, 6] }, isParkFirst: true },
  mainCarPark: { symbol: { kind: 'carPark', minZoom: 13 } },
  pub:         { symbol: { kind: 'pub', minZoom: 13 }, name: { style: TEXT_STYLES.refreshment, minZoom: 15 }, isParkFirst: true },
  carPark:     { symbol: { kind: 'carPark', minZoom: 14 } },
  toilets:     { symbol: { kind: 'toilets', minZoom: 14 } },
  cafe:        { symbol: { kind: 'cafe', minZoom: 14 }, isParkFirst: true },
  peak:        { symbol: { kind: 'peak', minZoom: 13 }, name: { style: TEXT_STYLES.peak, minZoom: 13 } },
  landform:    { name: { style: TEXT_STYLES.landform, minZoom: 12, clearancesPt: [26, 16, 6] }, isParkFirst: true },
  locality:    { name: { style: TEXT_STYLES.landform, minZoom: 13, clearancesPt: [26, 8] }, isParkFirst: true },
  farm:        { name: { style: TEXT_STYLES.farm, minZoom: 14, clearancesPt: [16] } },
  wood:        { name: { style: TEXT_STYLES.wood, minZoom: 14, clearancesPt: [20] } },
} satisfies Record<string, PointRule>;

export type PointKind = keyof typeof pointRules;

/** In order of priority. */
export const POINT_RULES: Record<PointKind, PointRule> = pointRules;
export const POINT_KINDS = Object.keys(pointRules) as PointKind[];

export interface LineRule {
  style: TextStyle;
  minZoom: number;
  /** The distance from the line to the centre of the text, on either side. */
  offsetPt: number;
  repeatDistancePt: number;
}

// prettier-ignore
const lineRules = {
  river:   { style: TEXT_STYLES.river,    minZoom: 12, offsetPt: 11, repeatDistancePt: 420 },
  trail:   { style: TEXT_STYLES.trail,    minZoom: 13, offsetPt: 10, repeatDistancePt: 480 },
  stream:  { style: TEXT_STYLES.stream,   minZoom: 14, offsetPt: 9,  repeatDistancePt: 600 },
  road:    { style: TEXT_STYLES.roadName, minZoom: 15, offsetPt: 11, repeatDistancePt: 520 },
  contour: { style: TEXT_STYLES.contour,  minZoom: 13, offsetPt: 0,  repeatDistancePt: 230 },
} satisfies Record<string, LineRule>;

export type NamedLineKind = keyof typeof lineRules;
export const LINE_RULES: Record<NamedLineKind, LineRule> = lineRules;
