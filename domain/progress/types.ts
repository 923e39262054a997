import type { TimeInterval, TrackPoint } from '@/domain/guidance/types';

export interface Workout {
  healthUuid: string;
  activity: 'walking' | 'hiking' | 'running' | 'other';
  startedAt: string;
  sourceName: string;
  /** The id of the session that this app saved the workout from; null for another app's workout. */
  sessionId: string | null;
  /** Empty when the workout has no route. */
  trackPoints: TrackPoint[];
  pauses: TimeInterval[];
}

export interface ImportedWorkout {
  healthUuid: string;
  startedAt: string;
  sourceName: string;
  processed: boolean;
}

export interface Badge {
  id: string;
  kind: 'route' | 'stage' | 'ethel';
  refId: string;
  earnedAt: string | null;
  sourceWorkoutId: string | null;
}

export interface Walked {
  rowId: string;
  walkedLengthM: number;
  firstWalkedAt: string;
}
