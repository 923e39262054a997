import { getTimes } from 'suncalc';

import type { Coordinate } from '@/domain/geo/types';
import { getWalkingTimeS, type RouteEffort } from '@/domain/walks/walkingTime';

interface FinishEstimate {
  finishMs: number;
  sunsetMs: number;
  daylight: 'enough' | 'finishAfterSunset' | 'sunHasSet';
}

/** point must be in the park, where the sun sets every day. */
export function estimateFinish(
  remaining: RouteEffort,
  [longitude, latitude]: Coordinate,
  timeMs: number,
): FinishEstimate {
  const { sunset } = getTimes(new Date(timeMs), latitude, longitude);
  if (!sunset) throw new RangeError(`latitude ${latitude} has no sunset at timeMs ${timeMs}`);

  const sunsetMs = sunset.getTime();
  const finishMs = timeMs + getWalkingTimeS(remaining) * 1000;
  if (timeMs > sunsetMs) return { finishMs, sunsetMs, daylight: 'sunHasSet' };

  return { finishMs, sunsetMs, daylight: finishMs > sunsetMs ? 'finishAfterSunset' : 'enough' };
}
