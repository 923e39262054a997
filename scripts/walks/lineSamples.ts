import { getCoordinateAtDistance, measureLine } from '@/domain/geo/line';
import type { Coordinate } from '@/domain/geo/types';

/** The midpoint of a stretch of a line. */
export interface LineSample {
  point: Coordinate;
  lengthM: number;
}

/** Divides a line into one or more equal stretches of at most maxSpacingM. */
export function sampleLine(coordinates: readonly Coordinate[], maxSpacingM: number): LineSample[] {
  const line = measureLine(coordinates);
  const sampleCount = Math.max(1, Math.ceil(line.lengthM / maxSpacingM));
  const lengthM = line.lengthM / sampleCount;

  return Array.from({ length: sampleCount }, (_, index) => ({
    point: getCoordinateAtDistance(line, (index + 0.5) * lengthM),
    lengthM,
  }));
}
