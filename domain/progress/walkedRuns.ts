import { MAP_BOUNDS } from '@/domain/geo/bounds';
import { projectLatitude, projectLongitude } from '@/domain/geo/planar';
import type { TimeInterval, TrackPoint } from '@/domain/guidance/types';

import { mergeIntervals } from './intervals';

const MAX_JOINED_DISTANCE_M = 250;
const MAX_JOINED_DURATION_MS = 180_000;

const MAX_SPEED_KMH = 25;
export const MIN_RIDE_DURATION_MS = 60_000;
/** A vehicle that slows for a bend or a junction for up to this long is still on the same fast stretch. */
export const MAX_SLOWDOWN_MS = 20_000;
/** Speed is measured between points at least this far apart, because GPS noise alone is fast from second to second. */
const SPEED_STEP_MS = 5000;

const EAST_M_PER_DEG = projectLongitude(1) - projectLongitude(0);
const NORTH_M_PER_DEG = projectLatitude(1) - projectLatitude(0);

/** The parts of a recording that count as walked. A point that is joined to neither neighbour is a run of its own. */
export function findWalkedRuns(trackPoints: readonly TrackPoint[], pauses: readonly TimeInterval[]): TrackPoint[][] {
  const points = sortByTime(trackPoints);
  const rides = findFastStretches(points).filter(([startMs, endMs]) => endMs - startMs >= MIN_RIDE_DURATION_MS);
  const runs = splitIntoRuns(points, [...pauses, ...rides]);

  // The first and last points of a ride count only as the end of a walked line.
  const rideEndTimesMs = new Set(rides.flat());
  return runs.filter((run) => run.length > 1 || !rideEndTimesMs.has(run[0][2]));
}

/** The periods, however short, in which chronological points move faster than MAX_SPEED_KMH. */
export function findFastStretches(points: readonly TrackPoint[]): TimeInterval[] {
  const fastSteps: TimeInterval[] = [];
  let stepStart = points[0];

  for (let index = 1; index < points.length; index++) {
    const point = points[index];
    const durationMs = point[2] - stepStart[2];
    if (durationMs < SPEED_STEP_MS && index < points.length - 1) continue;

    const maxDistanceM = (MAX_SPEED_KMH * durationMs) / 3600;
    if (isFurtherThan(stepStart, point, maxDistanceM)) fastSteps.push([stepStart[2], point[2]]);
    stepStart = point;
  }

  return mergeIntervals(fastSteps, MAX_SLOWDOWN_MS);
}

function splitIntoRuns(points: readonly TrackPoint[], excludedPeriods: TimeInterval[]): TrackPoint[][] {
  const periods = excludedPeriods.sort((first, second) => first[0] - second[0]);
  const runs: TrackPoint[][] = [];
  let periodIndex = 0;
  let previous: TrackPoint | null = null;

  for (const point of points) {
    while (periodIndex < periods.length && periods[periodIndex][1] <= point[2]) {
      periodIndex++;
      previous = null;
    }

    const isExcluded = periodIndex < periods.length && periods[periodIndex][0] < point[2];
    if (isExcluded || !isOnMap(point)) {
      previous = null;
      continue;
    }

    if (previous && isJoined(previous, point)) runs[runs.length - 1].push(point);
    else runs.push([point]);
    previous = point;
  }

  return runs;
}

function sortByTime(points: readonly TrackPoint[]): readonly TrackPoint[] {
  for (let index = 1; index < points.length; index++) {
    if (points[index][2] < points[index - 1][2]) return [...points].sort((first, second) => first[2] - second[2]);
  }

  return points;
}

export function isOnMap(point: TrackPoint): boolean {
  const { west, south, east, north } = MAP_BOUNDS;

  return point[0] >= west && point[0] <= east && point[1] >= south && point[1] <= north;
}

function isJoined(from: TrackPoint, to: TrackPoint): boolean {
  return to[2] - from[2] <= MAX_JOINED_DURATION_MS && !isFurtherThan(from, to, MAX_JOINED_DISTANCE_M);
}

/** It runs for every recorded point, so it allocates nothing and takes no square root. */
function isFurtherThan(from: TrackPoint, to: TrackPoint, distanceM: number): boolean {
  const eastM = (to[0] - from[0]) * EAST_M_PER_DEG;
  const northM = (to[1] - from[1]) * NORTH_M_PER_DEG;

  return eastM * eastM + northM * northM > distanceM * distanceM;
}
