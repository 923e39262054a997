import { formatHeight } from '@/domain/format/units';

import { createCenteredBox, expandBox, projectBounds, projectToWorld, type WorldBox } from '../worldPlane';
import { getZoomStyle } from '../zoomStyles';
import { POINT_RULES, scaleTextStyle, TEXT_STYLES } from './labelStyles';
import type { PlacementContext } from './placementContext';
import { getNameKey, type PointFeature } from './pointFeatures';
import { layOutSymbol, layOutText, layOutTextAround, listNearbyPoints, wrapName, type TextLine } from './pointLayout';
import type { Label, TextLabel } from './types';

const MIN_HEIGHT_ZOOM = 13;
const MAX_REGION_ZOOM = 10;
const MIN_NAMED_AREA_SIZE_PT = 36;

const FACILITY_REPEAT_DISTANCES_PT = { inPark: 44, outsidePark: 100 };
/** A facility's symbol moves this far if its position is taken. A summit's never moves. */
const FACILITY_OFFSET_PT = 11;

const NAME_CLEARANCE_PT = 2;
const NAME_REPEAT_DISTANCE_PT = 140;
/** The gaps at which a name is tried beside its point, after the position centred on it. */
const NAME_GAPS_PT = [4, 14];
/** Below this zoom a name is several kilometres long, so it would mislead if it moved sideways from its point. */
const MIN_SIDEWAYS_NAME_ZOOM = 12;
/** The mean line cost that each step down the order of preference must save. */
const POSITION_RANK_COST = 0.025;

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

  return index.addFirstFitting(candidates, 0.5);
}

function isNamedAtZoom({ kind, bounds }: PointFeature, zoom: number): boolean {
  if (kind === 'region') return zoom <= MAX_REGION_ZOOM;
  if (!bounds) return true;

  const { minX, minY, maxX, maxY } = projectBounds(bounds, zoom);

  return Math.hypot(maxX - minX, maxY - minY) >= MIN_NAMED_AREA_SIZE_PT;
}

function getHeightLines({ heightM }: PointFeature, zoom: number): TextLine[] {
  if (heightM === undefined || zoom < MIN_HEIGHT_ZOOM) return [];

  return [{ text: formatHeight(heightM, 'metric'), style: scaleTextStyle(TEXT_STYLES.height, zoom) }];
}

/** Moves candidates that hide fewer lines ahead of more preferred positions. */
function sortByCost({ occupancy }: PlacementContext, candidates: TextLabel[]): TextLabel[] {
  return candidates
    .map((label, rank) => ({ label, cost: occupancy.getMeanCost(label.boxes) + rank * POSITION_RANK_COST }))
    .sort((first, second) => first.cost - second.cost)
    .map(({ label }) => label);
}

function placeBesideSymbol(
  context: PlacementContext,
  key: string,
  lines: TextLine[],
  symbolBox: WorldBox,
): Label | undefined {
  const candidates = layOutTextAround(key, lines, expandBox(symbolBox, NAME_CLEARANCE_PT + 0.1));

  return context.index.addFirstFitting(sortByCost(context, candidates), NAME_CLEARANCE_PT);
}

/** A feature that has a symbol is named only beside it. */
export function placeName(context: PlacementContext, feature: PointFeature, placedSymbol: Label | undefined): void {
  const { zoom, index } = context;
  const rule = POINT_RULES[feature.kind];
  if (!rule.name || feature.name === undefined || (rule.symbol && !placedSymbol)) return;

  const minZoom = getMinZoom(feature, rule.name.minZoom);
  if (zoom < minZoom || !isNamedAtZoom(feature, zoom)) return;

  const key = getNameKey(feature.name);
  const style = scaleTextStyle(rule.name.style, zoom);
  const heightLines = getHeightLines(feature, zoom);
  const lines = [...wrapName(feature.name).map((text) => ({ text, style })), ...heightLines];

  if (placedSymbol) {
    const label = placeBesideSymbol(context, key, lines, placedSymbol.boxes[0]);
    if (!label && heightLines.length > 0) placeBesideSymbol(context, key, heightLines, placedSymbol.boxes[0]);
    return;
  }

  const point = projectToWorld(feature.point, zoom);
  if (index.hasRepeat(key, point, NAME_REPEAT_DISTANCE_PT)) return;

  const candidates = [
    layOutText(key, lines, point),
    ...NAME_GAPS_PT.map((gapPt) => 2 * gapPt * getZoomStyle(zoom).lineScale).flatMap((sizePt) =>
      layOutTextAround(key, lines, createCenteredBox(point, sizePt, sizePt)),
    ),
  ].filter(({ center }) => zoom >= MIN_SIDEWAYS_NAME_ZOOM || Math.abs(center.x - point.x) < 1);

  index.addFirstFitting(
    sortByCost(context, candidates),
    rule.name.clearancesPt?.at(zoom - minZoom) ?? NAME_CLEARANCE_PT,
  );
}
