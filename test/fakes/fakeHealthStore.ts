import type { Session } from '@/domain/guidance/types';
import type { Workout } from '@/domain/progress/types';
import type { HealthAccess, HealthStore, WorkoutPage } from '@/services/healthStore';

/** Holds workouts in memory. Like HealthKit, it lists only this app's own workouts unless access is granted. */
export class FakeHealthStore implements HealthStore {
  access: HealthAccess = 'granted';
  /** The user's answer to the system prompt, which appears only while access is undetermined. */
  promptResult: HealthAccess = 'granted';
  isFailing = false;
  readDelayMs = 0;
  pageSize = 10;

  /** Every addition and replacement, in order. A cursor is an index into it. */
  private readonly changeLog: Workout[] = [];

  /** The latest version of each workout. */
  get workouts(): Workout[] {
    return [...new Map(this.changeLog.map((workout) => [workout.healthUuid, workout])).values()];
  }

  /** Adding a known healthUuid replaces that workout, as when its route arrives late. */
  addWorkout(workout: Workout): void {
    this.changeLog.push(workout);
  }

  async getAccess(): Promise<HealthAccess> {
    return this.access;
  }

  async requestAccess(): Promise<HealthAccess> {
    if (this.access === 'undetermined') this.access = this.promptResult;
    return this.access;
  }

  async readWorkouts(since: string | null): Promise<WorkoutPage> {
    if (this.readDelayMs > 0) await new Promise((resolve) => setTimeout(resolve, this.readDelayMs));
    if (this.isFailing) throw new Error('Injected HealthKit read failure');

    const startIndex = Number(since ?? 0);
    const endIndex = Math.min(startIndex + this.pageSize, this.changeLog.length);
    const workouts = this.changeLog
      .slice(startIndex, endIndex)
      .filter((workout) => this.access === 'granted' || workout.sessionId !== null);

    return { workouts, cursor: String(endIndex), hasMore: endIndex < this.changeLog.length };
  }

  async saveHikingWorkout({ id, startedAt, trackPoints, pauses }: Session): Promise<'saved' | 'denied'> {
    if (this.access !== 'granted') return 'denied';
    if (this.isFailing) throw new Error('Injected HealthKit write failure');

    if (!this.changeLog.some((workout) => workout.sessionId === id)) {
      const source = { healthUuid: `health-${id}`, sourceName: 'Gritstone', sessionId: id };
      this.addWorkout({ ...source, activity: 'hiking', startedAt, trackPoints, pauses });
    }
    return 'saved';
  }
}
