import { interpolateCoordinate } from '@/domain/geo/line';
import { getPlanarDistanceM } from '@/domain/geo/planar';
import { getDistanceM } from '@/domain/geo/spherical';
import type { Coordinate } from '@/domain/geo/types';

import { isPossibleMove } from './fixQuality';
import type { LocationFix } from './types';

/** Distance is added in steps of at least this length, which the jitter of a stationary receiver does not reach. */
const MIN_DISTANCE_STEP_M = 20;
/** Distance is measured along a moving average over about this time. Raw fixes with 5 m of noise would add 9%. */
const SMOOTHING_DURATION_MS = 8000;
const MIN_TRACK_SPACING_M = 5;
/** A stationary walker still gets a track point this often, so that a rest is not mistaken for a gap in the track. */
const MAX_TRACK_INTERVAL_MS = 60_000;
/** Impossible fixes that last this long are not a spike: the walker is in a vehicle, or the earlier fix was wrong. */
const MAX_SPIKE_DURATION_MS = 30_000;
/** After a longer time without a fix, nothing is known of how the walker travelled. */
export const MAX_RECORDING_GAP_MS = 600_000;

export interface Odometer {
  distanceM: number;
  /** null at the start and after a pause. */
  reference: {
    /** The fix that the next is compared with. */
    fix: LocationFix;
    /** False for a fix that was reached impossibly, which is kept out of the track. */
    isTrackPoint: boolean;
    smoothedPoint: Coordinate;
    /** The point up to which distanceM is measured. */
    measuredPoint: Coordinate;
  } | null;
}

function restartOdometer({ distanceM }: Odometer, fix: LocationFix, isTrackPoint: boolean): Odometer {
  return { distanceM, reference: { fix, isTrackPoint, smoothedPoint: fix.point, measuredPoint: fix.point } };
}

export function updateOdometer(odometer: Odometer, fix: LocationFix): Odometer {
  const { reference } = odometer;
  if (!reference) return restartOdometer(odometer, fix, true);

  const elapsedMs = fix.timestampMs - reference.fix.timestampMs;
  if (elapsedMs > MAX_RECORDING_GAP_MS) return restartOdometer(odometer, fix, true);

  const movedM = getPlanarDistanceM(reference.fix.point, fix.point);
  if (!isPossibleMove(reference.fix, fix, movedM)) {
    return elapsedMs < MAX_SPIKE_DURATION_MS ? odometer : restartOdometer(odometer, fix, false);
  }
  if (movedM < MIN_TRACK_SPACING_M && elapsedMs < MAX_TRACK_INTERVAL_MS) return odometer;

  const fixWeight = Math.min(1, elapsedMs / SMOOTHING_DURATION_MS);
  const smoothedPoint = interpolateCoordinate(reference.smoothedPoint, fix.point, fixWeight);
  const stepM = getPlanarDistanceM(reference.measuredPoint, smoothedPoint);
  // Two fixes of one point can be twice their accuracy apart.
  const isWholeStep = stepM >= Math.max(MIN_DISTANCE_STEP_M, 2 * fix.accuracyM);
  const addedM = isWholeStep ? getDistanceM(reference.measuredPoint, smoothedPoint) : 0;

  return {
    distanceM: odometer.distanceM + addedM,
    reference: {
      fix,
      isTrackPoint: true,
      smoothedPoint,
      measuredPoint: isWholeStep ? smoothedPoint : reference.measuredPoint,
    },
  };
}

/** Whether fix, the last one passed to updateOdometer, belongs in the recorded track. */
export function isTrackPoint({ reference }: Odometer, fix: LocationFix): boolean {
  return reference?.fix === fix && reference.isTrackPoint;
}
