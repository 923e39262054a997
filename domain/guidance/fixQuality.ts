import type { LocationFix } from './types';

export const MAX_ACCURACY_M = 50;
/** Faster than anyone runs downhill. */
const MAX_SPEED_M_PER_S = 10;

/** False for the values that a receiver reports when it has no position: 0,0, NaN or a negative accuracy. */
export function isValidFix({ point, accuracyM, timestampMs }: LocationFix): boolean {
  const isOnEarth = Math.abs(point[0]) <= 180 && Math.abs(point[1]) <= 90;

  return isOnEarth && (point[0] !== 0 || point[1] !== 0) && accuracyM >= 0 && Number.isFinite(timestampMs);
}

/** Whether distanceM can be covered on foot between two fixes. */
export function isPossibleMove(from: LocationFix, to: LocationFix, distanceM: number): boolean {
  const elapsedS = (to.timestampMs - from.timestampMs) / 1000;

  return distanceM <= elapsedS * MAX_SPEED_M_PER_S;
}
