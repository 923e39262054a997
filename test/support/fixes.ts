import { getCoordinateAtDistance, measureLine } from '@/domain/geo/line';
import { offsetCoordinate } from '@/domain/geo/spherical';
import type { Coordinate } from '@/domain/geo/types';
import type { LocationFix } from '@/domain/guidance/types';
import { DEFAULT_TIME_MS } from '@/test/fakes/fakeClock';

import type { Random } from './random';

export const WALKING_SPEED_M_PER_S = 1.25;

export interface FixOptions {
  intervalS?: number;
  accuracyM?: number;
  /** The time of the first fix. */
  startMs?: number;
}

/** One fix at each of points. */
export function createFixes(points: Coordinate[], options: FixOptions = {}): LocationFix[] {
  const { intervalS = 1, accuracyM = 5, startMs = DEFAULT_TIME_MS } = options;

  return points.map((point, index) => ({ point, accuracyM, timestampMs: startMs + index * intervalS * 1000 }));
}

/** A walker's position on path every intervalS, from its first point to its last. */
export function samplePath(path: readonly Coordinate[], intervalS = 1): Coordinate[] {
  const line = measureLine(path);
  const stepM = WALKING_SPEED_M_PER_S * intervalS;

  return Array.from({ length: Math.ceil(line.lengthM / stepM) + 1 }, (_, index) =>
    getCoordinateAtDistance(line, index * stepM),
  );
}

export function repeatPoint(point: Coordinate, count: number): Coordinate[] {
  return Array.from({ length: count }, () => point);
}

/** Adds independent Gaussian noise, with a standard deviation of noiseM on each axis. */
export function addNoise(points: Coordinate[], noiseM: number, random: Random): Coordinate[] {
  return points.map((point) =>
    offsetCoordinate(point, noiseM * Math.sqrt(-2 * Math.log(1 - random())), random() * 360),
  );
}
