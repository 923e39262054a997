import type { SymbolKind } from '@/constants/mapSymbols';
import { formatHeight } from '@/domain/format/units';
import { getNameKey } from '@/scripts/common/placeNames';

import { createCenteredBox, expandBox, getGapPt, projectBounds, projectToWorld, type WorldPoint } from '../worldPlane';
import { getZoomStyle } from '../zoomStyles';
import { formatMapName, POINT_RULES, scaleTextStyle, TEXT_STYLES, type NameRule, type PointKind } from './labelStyles';
import type { PlacementContext } from './placementContext';
import type { PointFeature } from './pointFeatures';
import { layOutSymbol, layOutText, layOutTextAround, listNearbyPoints, wrapName, type TextLine } from './pointLayout';
import type { Label, TextLabel } from './types';

const MIN_HEIGHT_ZOOM = 13;
const MIN_NAMED_AREA_SIZE_PT = 36;

const SYMBOL_CLEARANCE_PT = 0.5;
const FACILITY_REPEAT_DISTANCES_PT = { inPark: 44, outsidePark: 100 };
/** A facility's symbol moves this far if its position is taken. A summit's never moves. */
const FACILITY_OFFSET_PT = 13;

const NAME_CLEARANCE_PT = 2;
const NAME_REPEAT_DISTANCE_PT = 140;
/** Just over NAME_CLEARANCE_PT, so that a symbol does not displace its own name. */
const SYMBOL_NAME_GAP_PT = 2.1;
/** The gaps at which a name with no symbol is tried beside its point, after the position centred on it. */
const POINT_NAME_GAPS_PT = [4, 14];
/** The mean line cost that each step down the order of preferred positions must save. */
const POSITION_RANK_COST = 0.03;
const GAP_COST_PER_PT = 0.025;
/** Exceeds any other cost, so that a name goes under a start mark only as a last resort. */
const START_MARK_COST = 10;

/** Only these names may move clear of a start mark; a lesser name would seem to belong to the ground it moved to. */
const MOVABLE_KINDS: PointKind[] = ['ethel', 'town', 'village', 'hamlet'];

interface NameText {
  kind: PointKind;
  key: string;
  point: WorldPoint;
  lines: TextLine[];
  clearancePt: number;
}

function getMinZoom({ kind, isInPark }: PointFeature, ruleMinZoom: number): number {
  return POINT_RULES[kind].isParkFirst && !isInPark ? ruleMinZoom + 1 : ruleMinZoom;
}

export function placeSymbol({ zoom, index }: PlacementContext, feature: PointFeature): Label | undefined {
  const { symbol } = POINT_RULES[feature.kind];
  if (!symbol || zoom < getMinZoom(feature, symbol.minZoom)) return undefined;

  const point = projectToWorld(feature.point, zoom);
  const isSummit = symbol.kind === 'ethel' || symbol.kind === 'peak';
  const repeatDistancePt = FACILITY_REPEAT_DISTANCES_PT[feature.isInPark ? 'inPark' : 'outsidePark'];
  if (!isSummit && index.hasRepeat(symbol.kind, point, repeatDistancePt)) return undefined;

  const centers = isSummit ? [point] : listNearbyPoints(point, FACILITY_OFFSET_PT);
  const candidates = centers.map((center) => layOutSymbol(symbol.kind, center, getZoomStyle(zoom).symbolScale));

  return index.addFirstFitting(candidates, SYMBOL_CLEARANCE_PT);
}

/** candidates are in order of preference, but one that hides fewer lines, or clears a start mark, may overtake. */
function placeBestText(
  { index, occupancy, findStartMark }: PlacementContext,
  { kind, key, lines, point, clearancePt }: NameText,
  candidates: TextLabel[],
): boolean {
  const getCost = ({ boxes }: TextLabel, rank: number) =>
    occupancy.getMeanCost(boxes) +
    rank * POSITION_RANK_COST +
    getGapPt(point, boxes[0]) * GAP_COST_PER_PT +
    (findStartMark(boxes[0]) ? START_MARK_COST : 0);

  const coveringMark = findStartMark(createCenteredBox(point, 0, 0));
  const aroundMark = coveringMark ? layOutTextAround(key, lines, expandBox(coveringMark, SYMBOL_CLEARANCE_PT)) : [];
  const allowedCandidates = MOVABLE_KINDS.includes(kind)
    ? [...candidates, ...aroundMark]
    : candidates.filter(({ boxes }) => !findStartMark(boxes[0]));

  const sortedCandidates = allowedCandidates
    .map((label, rank) => ({ label, cost: getCost(label, rank) }))
    .sort((first, second) => first.cost - second.cost)
    .map(({ label }) => label);

  return index.addFirstFitting(sortedCandidates, clearancePt) !== undefined;
}

function placeBesideSymbol(context: PlacementContext, name: NameText, symbol: Label): boolean {
  return placeBestText(
    context,
    name,
    layOutTextAround(name.key, name.lines, expandBox(symbol.boxes[0], SYMBOL_NAME_GAP_PT)),
  );
}

/** Places both the name and a symbol, or neither. */
function placeWithSymbol(context: PlacementContext, name: NameText, kind: SymbolKind): void {
  const symbol = layOutSymbol(kind, name.point, getZoomStyle(context.zoom).symbolScale);

  if (context.index.canAddLabel(symbol, NAME_CLEARANCE_PT) && placeBesideSymbol(context, name, symbol)) {
    context.index.addFirstFitting([symbol], SYMBOL_CLEARANCE_PT);
  }
}

function placeNearPoint(context: PlacementContext, name: NameText): void {
  const { key, lines, point } = name;
  if (context.index.hasRepeat(key, point, NAME_REPEAT_DISTANCE_PT)) return;

  const { lineScale } = getZoomStyle(context.zoom);
  const displacedTexts = POINT_NAME_GAPS_PT.flatMap((gapPt) =>
    layOutTextAround(key, lines, expandBox(createCenteredBox(point, 0, 0), gapPt * lineScale)),
  );

  placeBestText(context, name, [layOutText(key, lines, point), ...displacedTexts]);
}

function isNamedAtZoom(feature: PointFeature, rule: NameRule, zoom: number): boolean {
  const zoomStep = zoom - getMinZoom(feature, rule.minZoom);
  if (zoomStep < 0 || zoom > (rule.maxZoom ?? Infinity)) return false;
  if (feature.rank >= (rule.maxCounts?.at(zoomStep) ?? Infinity)) return false;
  if (!feature.bounds) return true;

  const { minX, minY, maxX, maxY } = projectBounds(feature.bounds, zoom);

  return Math.hypot(maxX - minX, maxY - minY) >= MIN_NAMED_AREA_SIZE_PT;
}

function getHeightLines({ heightM }: PointFeature, zoom: number): TextLine[] {
  if (heightM === undefined || zoom < MIN_HEIGHT_ZOOM) return [];

  return [{ text: formatHeight(heightM, 'metric'), style: scaleTextStyle(TEXT_STYLES.height, zoom) }];
}

/** A feature whose symbol found no room gets no name. A summit whose name finds none gets its height alone. */
export function placeName(context: PlacementContext, feature: PointFeature, placedSymbol: Label | undefined): void {
  const { zoom } = context;
  const { name: rule, symbol, overviewSymbol } = POINT_RULES[feature.kind];
  if (!rule || feature.name === undefined || !isNamedAtZoom(feature, rule, zoom)) return;

  const style = scaleTextStyle(rule.style, zoom);
  const heightLines = getHeightLines(feature, zoom);
  const name = {
    kind: feature.kind,
    key: getNameKey(feature.name),
    point: projectToWorld(feature.point, zoom),
    lines: [...wrapName(formatMapName(feature.name)).map((text) => ({ text, style })), ...heightLines],
    clearancePt: rule.clearancesPt?.at(zoom - getMinZoom(feature, rule.minZoom)) ?? NAME_CLEARANCE_PT,
  };

  if (placedSymbol) {
    const isPlaced = placeBesideSymbol(context, name, placedSymbol);
    if (!isPlaced && heightLines.length > 0) placeBesideSymbol(context, { ...name, lines: heightLines }, placedSymbol);
  } else if (overviewSymbol && zoom <= overviewSymbol.maxZoom) {
    placeWithSymbol(context, name, overviewSymbol.kind);
  } else if (!symbol) {
    placeNearPoint(context, name);
  }
}
