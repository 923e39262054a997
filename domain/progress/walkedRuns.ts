import { MAP_BOUNDS } from '@/domain/geo/bounds';
import { isOffsetLongerThan } from '@/domain/geo/planar';
import { getDistanceM } from '@/domain/geo/spherical';
import type { TimeInterval, TrackPoint } from '@/domain/guidance/types';

import { findFastStretches, isRide } from './fastStretches';

const MAX_JOINED_DISTANCE_M = 250;
const MAX_JOINED_DURATION_MS = 180_000;

const { west, south, east, north } = MAP_BOUNDS;

interface IndexRange {
  firstIndex: number;
  lastIndex: number;
}

/** The parts of a recording that count as walked. A point that is joined to neither neighbour is a run of its own. */
export function findWalkedRuns(trackPoints: readonly TrackPoint[], pauses: readonly TimeInterval[]): TrackPoint[][] {
  const points = sortByTime(trackPoints);
  const rides = findFastStretches(points)
    .filter(isRide)
    .map(({ startMs, endMs }): TimeInterval => [startMs, endMs]);
  const runs = joinPoints(points, [...pauses, ...rides]);

  // The first and last points of a ride count only as the end of a walked line.
  const rideEndTimesMs = new Set(rides.flat());
  return runs.filter((run) => run.length > 1 || !rideEndTimesMs.has(run[0][2]));
}

export function hasPointOnMap(points: readonly TrackPoint[]): boolean {
  return points.some((point) => isOnMap(point[0], point[1]));
}

function sortByTime(points: readonly TrackPoint[]): readonly TrackPoint[] {
  let previousTimeMs = -Infinity;

  for (const point of points) {
    const timeMs = point[2];
    if (timeMs < previousTimeMs) return [...points].sort((first, second) => first[2] - second[2]);
    previousTimeMs = timeMs;
  }

  return points;
}

/**
 * Joins chronological points into runs, and omits those that are off the map or within excludedPeriods.
 * The loop reads each value once and copies no point, because array access is most of its cost on Hermes.
 */
function joinPoints(points: readonly TrackPoint[], excludedPeriods: readonly TimeInterval[]): TrackPoint[][] {
  const remainingPeriods = [...excludedPeriods].sort((first, second) => second[0] - first[0]);
  const runs: IndexRange[] = [];
  let period = remainingPeriods.pop();
  let run: IndexRange | null = null;
  let previousLongitude = 0;
  let previousLatitude = 0;
  let previousTimeMs = 0;

  for (let index = 0; index < points.length; index++) {
    const point = points[index];
    const longitude = point[0];
    const latitude = point[1];
    const timeMs = point[2];

    while (period && period[1] <= timeMs) {
      period = remainingPeriods.pop();
      run = null;
    }

    if ((period && period[0] < timeMs) || !isOnMap(longitude, latitude)) {
      run = null;
    } else if (
      run &&
      timeMs - previousTimeMs <= MAX_JOINED_DURATION_MS &&
      isWithinJoinedDistance(previousLongitude, previousLatitude, longitude, latitude)
    ) {
      run.lastIndex = index;
    } else {
      run = { firstIndex: index, lastIndex: index };
      runs.push(run);
    }

    previousLongitude = longitude;
    previousLatitude = latitude;
    previousTimeMs = timeMs;
  }

  return runs.map(({ firstIndex, lastIndex }) => points.slice(firstIndex, lastIndex + 1));
}

function isOnMap(longitude: number, latitude: number): boolean {
  return longitude >= west && longitude <= east && latitude >= south && latitude <= north;
}

/** The planar test is quick and passes nearly every step. Only a long one needs the exact distance. */
function isWithinJoinedDistance(fromLongitude: number, fromLatitude: number, longitude: number, latitude: number) {
  return (
    !isOffsetLongerThan(longitude - fromLongitude, latitude - fromLatitude, MAX_JOINED_DISTANCE_M / 2) ||
    getDistanceM([fromLongitude, fromLatitude], [longitude, latitude]) <= MAX_JOINED_DISTANCE_M
  );
}
