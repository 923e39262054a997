import { interpolateCoordinate } from '@/domain/geo/line';
import { getDistanceM } from '@/domain/geo/spherical';
import type { Coordinate } from '@/domain/geo/types';
import type { TrackPoint } from '@/domain/guidance/types';
import type { Workout } from '@/domain/progress/types';

const DEFAULT_WORKOUT_START = '2026-06-06T09:00:00.000Z';

interface TrackOptions {
  startTimeMs?: number;
  speedKmh?: number;
  maxSpacingM?: number;
}

let workoutCount = 0;

/** Follows the line at a steady speed, through every vertex. */
export function createTrackPoints(coordinates: readonly Coordinate[], options: TrackOptions = {}): TrackPoint[] {
  const { startTimeMs = Date.parse(DEFAULT_WORKOUT_START), speedKmh = 4, maxSpacingM = 20 } = options;
  const trackPoints: TrackPoint[] = [];
  let timeMs = startTimeMs;

  coordinates.forEach((to, index) => {
    const from = coordinates[Math.max(0, index - 1)];
    const distanceM = getDistanceM(from, to);
    const stepCount = Math.max(1, Math.ceil(distanceM / maxSpacingM));

    for (let step = 1; step <= stepCount; step++) {
      timeMs += ((distanceM / stepCount) * 3600) / speedKmh;
      trackPoints.push([...interpolateCoordinate(from, to, step / stepCount), Math.round(timeMs)]);
    }
  });

  return trackPoints;
}

/** Another app's hike along the line. With no coordinates it has no route. */
export function createWorkout(coordinates: readonly Coordinate[], overrides: Partial<Workout> = {}): Workout {
  const startedAt = overrides.startedAt ?? DEFAULT_WORKOUT_START;

  return {
    healthUuid: `workout-${++workoutCount}`,
    activity: 'hiking',
    startedAt,
    sourceName: 'Apple Watch',
    sessionId: null,
    trackPoints: createTrackPoints(coordinates, { startTimeMs: Date.parse(startedAt) }),
    pauses: [],
    ...overrides,
  };
}
