import { offsetCoordinate } from '@/domain/geo/spherical';
import type { Coordinate } from '@/domain/geo/types';
import type { Summit } from '@/domain/park/types';
import type { Workout } from '@/domain/progress/types';
import { createWorkout } from '@/test/support/workouts';

const SOURCE_NAMES = ['Apple Watch', 'Strava', 'Garmin Connect'];
const WORKOUT_INTERVAL_MS = 6 * 24 * 3_600_000;

/** Another app's walk along a line. Each sequenceIndex has its own id, and lies six days before the previous one. */
export function createSampleWorkout(coordinates: Coordinate[], sequenceIndex: number, currentTimeMs: number): Workout {
  return createWorkout(coordinates, {
    healthUuid: `sample-${sequenceIndex}`,
    sourceName: SOURCE_NAMES[sequenceIndex % SOURCE_NAMES.length],
    startedAt: new Date(currentTimeMs - (sequenceIndex + 1) * WORKOUT_INTERVAL_MS).toISOString(),
  });
}

export function createLineOverSummit({ point }: Summit): Coordinate[] {
  return [offsetCoordinate(point, 100, 180), point, offsetCoordinate(point, 100, 45)];
}
