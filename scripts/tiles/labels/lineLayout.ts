import { clamp } from '@/domain/util/clamp';

import { createCenteredBox, interpolatePoint, type WorldPoint } from '../worldPlane';
import { BASELINE_OFFSET_EM, measureTextWidthPt } from './fonts';
import type { TextLabel, TextStyle } from './types';

const SAMPLE_SPACING_PT = 4;

/** The least ratio of chord to length for a stretch that carries text. */
const MIN_STRAIGHTNESS = 0.96;
const MAX_CHARACTER_TURN_RAD = 0.2;

/** Points SAMPLE_SPACING_PT apart along line. */
export function resampleWorldLine(line: WorldPoint[]): WorldPoint[] {
  const samples: WorldPoint[] = [];
  let offsetPt = 0;

  for (let index = 1; index < line.length; index++) {
    const lengthPt = Math.hypot(line[index].x - line[index - 1].x, line[index].y - line[index - 1].y);

    for (; offsetPt < lengthPt; offsetPt += SAMPLE_SPACING_PT) {
      samples.push(interpolatePoint(line[index - 1], line[index], offsetPt / lengthPt));
    }
    offsetPt -= lengthPt;
  }

  return samples;
}

/** A resampled moving average of line over windowPt, so that text follows a river's course and not each meander. */
export function smoothWorldLine(line: WorldPoint[], windowPt: number): WorldPoint[] {
  const samples = resampleWorldLine(line);
  const windowSize = Math.max(1, Math.round(windowPt / SAMPLE_SPACING_PT));

  const averages = samples.slice(windowSize - 1).map((_, index) => {
    const window = samples.slice(index, index + windowSize);

    return {
      x: window.reduce((total, { x }) => total + x, 0) / windowSize,
      y: window.reduce((total, { y }) => total + y, 0) / windowSize,
    };
  });

  return resampleWorldLine(averages);
}

/** Moves samples to their left, which is upwards for a line that runs to the right. */
function offsetLine(samples: WorldPoint[], offsetPt: number): WorldPoint[] {
  return samples.map(({ x, y }, index) => {
    const previous = samples[Math.max(0, index - 1)];
    const next = samples[Math.min(samples.length - 1, index + 1)];
    const angleRad = Math.atan2(next.y - previous.y, next.x - previous.x);

    return { x: x + Math.sin(angleRad) * offsetPt, y: y - Math.cos(angleRad) * offsetPt };
  });
}

/** Extrapolates beyond either end of samples. */
function getPointAtDistance(samples: WorldPoint[], distancePt: number): WorldPoint {
  const position = distancePt / SAMPLE_SPACING_PT;
  const index = clamp(Math.floor(position), 0, samples.length - 2);

  return interpolatePoint(samples[index], samples[index + 1], position - index);
}

/** The stretch of samples from startIndex that is lengthPt long, running left to right. null if it bends or ends. */
export function findStraightStretch(samples: WorldPoint[], startIndex: number, lengthPt: number): WorldPoint[] | null {
  const segmentCount = Math.max(3, Math.ceil(lengthPt / SAMPLE_SPACING_PT));
  const start = samples[startIndex];
  const end = samples.at(startIndex + segmentCount);
  const minChordPt = MIN_STRAIGHTNESS * segmentCount * SAMPLE_SPACING_PT;
  if (!end || Math.hypot(end.x - start.x, end.y - start.y) < minChordPt) return null;

  const stretch = samples.slice(startIndex, startIndex + segmentCount + 1);

  return end.x < start.x ? stretch.reverse() : stretch;
}

/** Sets text character by character, offsetPt above stretch. null if neighbouring characters would turn too sharply. */
export function layOutCurvedText(
  key: string,
  text: string,
  style: TextStyle,
  stretch: WorldPoint[],
  offsetPt: number,
): TextLabel | null {
  const samples = resampleWorldLine(offsetLine(stretch, offsetPt));
  if (samples.length < 2) return null;

  const lengthPt = (samples.length - 1) * SAMPLE_SPACING_PT;
  const startPt = (lengthPt - measureTextWidthPt(text, style)) / 2;
  const label: TextLabel = {
    type: 'text',
    key,
    center: getPointAtDistance(samples, lengthPt / 2),
    runs: [],
    boxes: [],
  };
  let prefix = '';

  for (const character of text) {
    // Measuring each prefix keeps the font's kerning.
    prefix += character;
    const widthPt = measureTextWidthPt(character, style);
    const centerPt = startPt + measureTextWidthPt(prefix, style) - widthPt / 2;

    const center = getPointAtDistance(samples, centerPt);
    const before = getPointAtDistance(samples, centerPt - SAMPLE_SPACING_PT);
    const after = getPointAtDistance(samples, centerPt + SAMPLE_SPACING_PT);
    const angleRad = Math.atan2(after.y - before.y, after.x - before.x);
    if (Math.abs(angleRad - (label.runs.at(-1)?.angleRad ?? angleRad)) > MAX_CHARACTER_TURN_RAD) return null;

    const dropPt = style.sizePt * BASELINE_OFFSET_EM;
    const origin = {
      x: center.x - (Math.cos(angleRad) * widthPt) / 2 - Math.sin(angleRad) * dropPt,
      y: center.y - (Math.sin(angleRad) * widthPt) / 2 + Math.cos(angleRad) * dropPt,
    };

    label.runs.push({ text: character, style, origin, angleRad });
    label.boxes.push(createCenteredBox(center, style.sizePt, style.sizePt));
  }

  return label;
}
