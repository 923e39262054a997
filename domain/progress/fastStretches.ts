import { isOffsetLongerThan } from '@/domain/geo/planar';
import type { TrackPoint } from '@/domain/guidance/types';

const MAX_SPEED_KMH = 25;
const MIN_RIDE_DURATION_MS = 60_000;
/** A vehicle that slows for a bend or a junction for up to this long is still on the same fast stretch. */
const MAX_SLOWDOWN_MS = 20_000;
/** Speed is measured between points at least this far apart, because GPS noise alone is fast from second to second. */
const SPEED_STEP_MS = 5000;

interface FastStretch {
  startMs: number;
  endMs: number;
  /** Excludes the slowdowns, so that a few stray fixes spread over a minute are not a ride. */
  fastDurationMs: number;
}

/** The periods, however short, in which chronological points move faster than MAX_SPEED_KMH. */
export function findFastStretches(points: readonly TrackPoint[]): FastStretch[] {
  const stretches: FastStretch[] = [];
  const lastPoint = points[points.length - 1];
  let stepStart = points[0];

  for (const point of points) {
    const durationMs = point[2] - stepStart[2];
    if (durationMs < SPEED_STEP_MS && point !== lastPoint) continue;

    const maxDistanceM = (MAX_SPEED_KMH * durationMs) / 3600;
    if (isOffsetLongerThan(point[0] - stepStart[0], point[1] - stepStart[1], maxDistanceM)) {
      appendFastStep(stretches, stepStart[2], point[2]);
    }
    stepStart = point;
  }

  return stretches;
}

export function isRide({ fastDurationMs }: FastStretch): boolean {
  return fastDurationMs >= MIN_RIDE_DURATION_MS;
}

/** Whether a fast step that starts at timeMs would be part of the stretch. */
export function canExtendStretch({ endMs }: FastStretch, timeMs: number): boolean {
  return timeMs - endMs <= MAX_SLOWDOWN_MS;
}

function appendFastStep(stretches: FastStretch[], startMs: number, endMs: number): void {
  const previous = stretches.at(-1);

  if (previous && canExtendStretch(previous, startMs)) {
    previous.endMs = endMs;
    previous.fastDurationMs += endMs - startMs;
  } else {
    stretches.push({ startMs, endMs, fastDurationMs: endMs - startMs });
  }
}
