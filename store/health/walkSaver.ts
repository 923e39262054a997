import type { StoreApi } from 'zustand/vanilla';

import { createSessionRecording } from '@/domain/progress/workouts';
import type { ProgressStore } from '@/store/progress/progressStore';
import type { SessionStore } from '@/store/session/sessionStore';
import type { StoreContext } from '@/store/storeContext';

import { SAVE_STATUSES_RECORD, type SaveStatus } from './healthRecords';
import type { HealthSyncState } from './healthSyncStore';

interface WalkSaverDependencies {
  health: StoreApi<HealthSyncState>;
  progress: ProgressStore;
  session: SessionStore;
}

/** Returns a function that counts each unsaved walk locally, then saves it to Health. Its calls must not overlap. */
export function createWalkSaver(
  { records, services: { healthStore } }: StoreContext,
  { health, progress, session }: WalkSaverDependencies,
): () => Promise<void> {
  async function updateSaveStatus(sessionId: string, status: SaveStatus): Promise<void> {
    const saveStatuses = { ...health.getState().saveStatuses, [sessionId]: status };

    health.setState({ saveStatuses });
    // A status stored ahead of the walk's track would stop the next launch from counting the walk.
    if (await records.flushWrites()) await records.writeRecord(SAVE_STATUSES_RECORD, saveStatuses);
  }

  function needsSave(sessionId: string): boolean {
    const { access, saveStatuses } = health.getState();
    const status = saveStatuses[sessionId];

    return status !== 'saved' && (status !== 'denied' || access === 'granted');
  }

  async function countWalk(sessionId: string): Promise<void> {
    const walk = await session.getState().loadSession(sessionId);

    await progress.getState().addRecording(createSessionRecording(walk));
  }

  async function writeWorkout(sessionId: string): Promise<SaveStatus> {
    if (health.getState().access !== 'granted') return 'denied';

    await updateSaveStatus(sessionId, 'saving');
    return healthStore.saveHikingWorkout(await session.getState().loadSession(sessionId));
  }

  /**
   * Both steps are idempotent, so an attempt that was interrupted anywhere is simply repeated. Every walk is counted
   * before any is saved, so that the many walks of a restored backup update the results once.
   */
  return async function saveUnsavedWalks() {
    const sessionIds = session
      .getState()
      .endedSessions.map(({ id }) => id)
      .filter(needsSave);
    const countedIds: string[] = [];

    for (const sessionId of sessionIds) {
      try {
        await countWalk(sessionId);
        countedIds.push(sessionId);
      } catch {
        await updateSaveStatus(sessionId, 'failed');
      }
    }

    for (const sessionId of countedIds) {
      try {
        await progress.getState().updateDetails();
        await updateSaveStatus(sessionId, await writeWorkout(sessionId));
      } catch {
        await updateSaveStatus(sessionId, 'failed');
      }
    }
  };
}
