import type { Session } from '@/domain/guidance/types';

import type { Recording, Workout } from './types';

const OWN_SOURCE_NAME = 'Gritstone';

export function isOnFoot({ activity }: Workout): boolean {
  return activity !== 'other';
}

/** A workout that this app saved has the id of its session, so that the two count as one walk. */
export function createWorkoutRecording(workout: Workout): Recording {
  const { healthUuid, sessionId, startedAt, sourceName, trackPoints, pauses } = workout;

  return { id: sessionId ?? healthUuid, startedAt, sourceName, trackPoints, pauses };
}

export function createSessionRecording({ id, startedAt, trackPoints, pauses }: Session): Recording {
  return { id, startedAt, sourceName: OWN_SOURCE_NAME, trackPoints, pauses };
}
