import { LINE_STYLES } from '@/constants/mapStyle';
import { getNameKey } from '@/scripts/common/placeNames';

import { expandBox, projectLineToWorld } from '../worldPlane';
import { getZoomStyle } from '../zoomStyles';
import { measureTextWidthPt } from './fonts';
import type { NamedLine, NumberedRoad } from './labelSources';
import { formatMapName, LINE_RULES, scaleTextStyle, TEXT_STYLES, type LineRule } from './labelStyles';
import { findStraightStretch, layOutCurvedText, resampleWorldLine, smoothWorldLine } from './lineLayout';
import type { PlacementContext } from './placementContext';
import { layOutSymbol, layOutText } from './pointLayout';

/** A position is tried at every so many samples of a line. */
const SAMPLE_STRIDE = 3;
const CLEARANCE_PT = 10;
/** Lets a line label graze a road or path, but not lie across one. */
const MAX_MEAN_LINE_COST = 0.12;
/** The smoothing window as a multiple of the text's offset: text on its line must follow it exactly. */
const SMOOTHING_FACTOR = 4;

const ROAD_NUMBER_MIN_ZOOMS = { motorway: 11, aRoad: 12, bRoad: 13 };
const ROAD_NUMBER_REPEAT_DISTANCE_PT = 380;
const ROAD_NUMBER_CLEARANCE_PT = 16;
const ROAD_NUMBER_PADDING_PT = { x: 2.5, y: 1.5 };
/** Keeps a road number away from the junctions at the ends of its road. */
const ROAD_END_SAMPLE_COUNT = 12;

const TRAIL_SYMBOL_SPACING_PT = 48;
const TRAIL_SYMBOL_CLEARANCE_PT = 2;

export function placeLineNames(context: PlacementContext, line: NamedLine, rule: LineRule): void {
  const { zoom, index, occupancy, findStartMark } = context;
  if (zoom < rule.minZoom) return;

  const key = getNameKey(line.name);
  const text = formatMapName(line.name);
  const style = scaleTextStyle(rule.style, zoom);
  const widthPt = measureTextWidthPt(text, style);
  const offsetsPt = rule.offsetPt === 0 ? [0] : [rule.offsetPt, -rule.offsetPt];
  const samples = smoothWorldLine(projectLineToWorld(line.coordinates, zoom), rule.offsetPt * SMOOTHING_FACTOR);

  for (let startIndex = 0; startIndex < samples.length; startIndex += SAMPLE_STRIDE) {
    if (index.hasRepeat(key, samples[startIndex], rule.repeatDistancePt)) continue;

    const stretch = findStraightStretch(samples, startIndex, widthPt);
    if (!stretch) continue;

    const candidates = offsetsPt
      .flatMap((offsetPt) => layOutCurvedText(key, text, style, stretch, offsetPt) ?? [])
      .filter(({ boxes }) => occupancy.getMeanCost(boxes) <= MAX_MEAN_LINE_COST && !boxes.some(findStartMark));

    index.addFirstFitting(candidates, CLEARANCE_PT);
  }
}

export function placeRoadNumbers(
  { zoom, index, findStartMark }: PlacementContext,
  { kind, name, coordinates }: NumberedRoad,
): void {
  if (zoom < ROAD_NUMBER_MIN_ZOOMS[kind]) return;

  const [, fill] = LINE_STYLES[kind].strokes;
  const samples = resampleWorldLine(projectLineToWorld(coordinates, zoom));

  for (const center of samples.slice(ROAD_END_SAMPLE_COUNT, -ROAD_END_SAMPLE_COUNT)) {
    if (index.hasRepeat(name, center, ROAD_NUMBER_REPEAT_DISTANCE_PT)) continue;

    const label = layOutText(name, [{ text: name, style: TEXT_STYLES.roadNumber }], center);
    const box = expandBox(label.boxes[0], ROAD_NUMBER_PADDING_PT.y);
    const plateBox = { ...box, minX: box.minX - ROAD_NUMBER_PADDING_PT.x, maxX: box.maxX + ROAD_NUMBER_PADDING_PT.x };
    if (findStartMark(plateBox)) continue;

    index.addFirstFitting([{ ...label, boxes: [plateBox], plateColor: fill.color }], ROAD_NUMBER_CLEARANCE_PT);
  }
}

export function placeTrailSymbols({ zoom, index }: PlacementContext, { coordinates }: NamedLine): void {
  if (zoom < LINE_RULES.trail.minZoom) return;

  for (const center of resampleWorldLine(projectLineToWorld(coordinates, zoom))) {
    if (index.hasRepeat('trail', center, TRAIL_SYMBOL_SPACING_PT)) continue;

    index.addFirstFitting([layOutSymbol('trail', center, getZoomStyle(zoom).symbolScale)], TRAIL_SYMBOL_CLEARANCE_PT);
  }
}
