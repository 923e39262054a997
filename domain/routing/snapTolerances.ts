import { clamp } from '@/domain/util/clamp';

/** A point with no path within this distance is not snapped. */
export const SNAP_RADIUS_M = 50;

/** The error of a finger on a map at walking scale. */
export const DEFAULT_PRECISION_M = 20;

/** Beyond this, too many paths fit a stroke for any of them to be the one that was meant. */
const MAX_STROKE_RADIUS_M = 200;

export interface StrokeTolerances {
  /** How far a stroke may stray from the path that it traces. */
  radiusM: number;
  /** Consecutive points farther apart than this were not traced, and are joined by the least-cost path. */
  maxTracedGapM: number;
  /** How far a straight leg may lie from the stroke that it replaces. */
  simplificationM: number;
}

/** precisionM is how far a finger may miss its aim, which is further when the map is zoomed out. */
export function getStrokeTolerances(precisionM: number): StrokeTolerances {
  const radiusM = clamp(2 * precisionM, SNAP_RADIUS_M, MAX_STROKE_RADIUS_M);

  return { radiusM, maxTracedGapM: 2 * radiusM, simplificationM: precisionM };
}
