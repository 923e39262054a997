import type { Session } from '@/domain/guidance/types';
import type { Workout } from '@/domain/progress/types';

/** The permission to write. HealthKit never reveals whether reading is allowed. */
export type HealthAccess = 'undetermined' | 'granted' | 'denied' | 'unavailable';

export interface WorkoutPage {
  /** A workout is listed again when its route arrives or is replaced. */
  workouts: Workout[];
  /** The value of `since` that continues after this page. */
  cursor: string;
  hasMore: boolean;
}

export interface HealthStore {
  getAccess(): Promise<HealthAccess>;
  requestAccess(): Promise<HealthAccess>;
  /** `since` is an opaque cursor, not a date, because routes arrive late. null lists every workout. */
  readWorkouts(since: string | null): Promise<WorkoutPage>;
  /** Idempotent for each session.id. Rejects when HealthKit fails, as it does while the phone is locked. */
  saveHikingWorkout(session: Session): Promise<'saved' | 'denied'>;
}
