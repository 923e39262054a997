import type { ImportedWorkout, Workout } from '@/domain/progress/types';
import { hasPointOnMap } from '@/domain/progress/walkedRuns';
import { createWorkoutRecording, isOnFoot } from '@/domain/progress/workouts';
import { yieldToInterface } from '@/services/yieldToInterface';
import type { ProgressStore } from '@/store/progress/progressStore';
import type { StoreContext } from '@/store/storeContext';

import { IMPORTED_WORKOUTS_RECORD, type ImportState } from './healthRecords';

/**
 * A checkpoint rewrites records that grow with the import. Making one each time the walks grow by this share keeps the
 * total cost linear, and bounds the work that an interruption loses.
 */
const CHECKPOINT_GROWTH_RATIO = 0.1;

interface ImportOptions {
  progress: ProgressStore;
  since: string | null;
  /** Whether a session was counted from its local copy, which makes Health's copy redundant. */
  isSessionCounted(sessionId: string): boolean;
  onWalkRead(): void;
  /** Called once everything before changes.cursor is stored. */
  onCheckpoint(changes: Partial<ImportState>): Promise<void>;
}

/** Reads to the last workout, holding one page at a time. Rejects when a read or a write fails. */
export async function importWorkouts({ services, records }: StoreContext, options: ImportOptions): Promise<void> {
  const { addRecording, updateDetails } = options.progress.getState();
  const changes: Partial<ImportState> = {};
  let cursor = options.since;
  /** Loaded with the first walk, so that a read that finds nothing new loads nothing. */
  let workoutsByUuid: Map<string, ImportedWorkout> | null = null;
  let unsavedCount = 0;
  let hasAddedRecordings = false;

  async function loadImportedWorkouts(): Promise<Map<string, ImportedWorkout>> {
    const stored = (await records.readRecord(IMPORTED_WORKOUTS_RECORD)) ?? [];

    return new Map(stored.map((workout) => [workout.healthUuid, workout]));
  }

  async function importWalk(workout: Workout): Promise<void> {
    const { healthUuid, sessionId, startedAt, sourceName } = workout;
    const hasRoute = workout.trackPoints.length > 0;
    const isCounted = sessionId !== null && options.isSessionCounted(sessionId);

    // Most walks are far from the park, and must not make each launch load the rights of way.
    if (!isCounted && hasPointOnMap(workout.trackPoints)) {
      await addRecording(createWorkoutRecording(workout));
      hasAddedRecordings = true;
    }

    workoutsByUuid ??= await loadImportedWorkouts();
    const processed = hasRoute || workoutsByUuid.get(healthUuid)?.processed === true;
    workoutsByUuid.set(healthUuid, { healthUuid, startedAt, sourceName, processed });

    if (sessionId === null) changes.hasOtherSources = true;
    unsavedCount++;
    options.onWalkRead();
  }

  /** Resolves to whether there is another page. */
  async function importPage(): Promise<boolean> {
    const page = await services.healthStore.readWorkouts(cursor);

    for (const [index, workout] of page.workouts.filter(isOnFoot).entries()) {
      if (index > 0) await yieldToInterface();
      await importWalk(workout);
    }

    cursor = page.cursor;
    return page.hasMore;
  }

  function isCheckpointDue(): boolean {
    return workoutsByUuid !== null && unsavedCount >= workoutsByUuid.size * CHECKPOINT_GROWTH_RATIO;
  }

  async function saveCheckpoint(): Promise<void> {
    if (workoutsByUuid && unsavedCount > 0) {
      const workouts = [...workoutsByUuid.values()];
      if (hasAddedRecordings) await updateDetails();
      await records.writeRecord(IMPORTED_WORKOUTS_RECORD, workouts);

      changes.walkCount = workouts.length;
      changes.noRouteCount = workouts.filter(({ processed }) => !processed).length;
      unsavedCount = 0;
    }

    if (!(await records.flushWrites())) throw new Error(`The results before cursor ${cursor} could not be stored`);
    await options.onCheckpoint({ ...changes, cursor });
  }

  try {
    while (await importPage()) {
      if (isCheckpointDue()) await saveCheckpoint();
    }
  } finally {
    // A failed read keeps the pages before it. With none read, the stored cursor must not be replaced by `since`.
    if (cursor !== options.since || unsavedCount > 0) await saveCheckpoint();
  }
}
