import { createStore, type StoreApi } from 'zustand/vanilla';

import { formatCount } from '@/domain/format/text';
import { listBadges } from '@/domain/progress/badges';
import type { HealthAccess } from '@/services/healthStore';
import { createTaskQueue } from '@/services/taskQueue';
import type { ProgressStore } from '@/store/progress/progressStore';
import type { SessionStore } from '@/store/session/sessionStore';
import type { StoreContext } from '@/store/storeContext';
import type { ToastStore } from '@/store/toastStore';

import {
  IMPORT_STATE_RECORD,
  INITIAL_IMPORT_STATE,
  SAVE_STATUSES_RECORD,
  type ImportState,
  type SaveStatuses,
} from './healthRecords';
import { createWalkSaver } from './walkSaver';
import { importWorkouts } from './workoutImport';

/** Only connectHealth can reject. Any other failure shows in readStatus or saveStatuses. */
export interface HealthSyncState {
  access: HealthAccess;
  readStatus: 'idle' | 'reading' | 'failed';
  /** The walks that the latest read has listed so far. */
  readWalkCount: number;
  importState: ImportState;
  saveStatuses: SaveStatuses;
  loadHealth(): Promise<void>;
  /** Shows the system's permission sheet. Resolves when it is answered, and syncs in the background. */
  connectHealth(): Promise<void>;
  /** Saves every unsaved walk, and reads the workouts added since the last read. */
  syncHealth(): Promise<void>;
  /** Like syncHealth, but lists every workout again, because read permission can widen unnoticed. */
  refreshHealth(): Promise<void>;
  /** Counts each ended walk locally, then saves it to Health, unless that is already done. */
  saveEndedWalks(): Promise<void>;
  acknowledgeFirstImport(): Promise<void>;
}

/** The workouts after the stored cursor, or every workout. */
type ReadScope = 'new' | 'all';

interface HealthSyncDependencies {
  progress: ProgressStore;
  session: SessionStore;
  toast: ToastStore;
}

export function createHealthSyncStore(
  context: StoreContext,
  { progress, session, toast }: HealthSyncDependencies,
): StoreApi<HealthSyncState> {
  const { records } = context;
  const { clock, healthStore, lifecycle } = context.services;
  // Separate queues, so that a walk that ends during a long import does not wait for it.
  const enqueueSave = createTaskQueue();
  const enqueueRead = createTaskQueue();
  let isLoaded = false;

  async function updateAccess(): Promise<void> {
    try {
      store.setState({ access: await healthStore.getAccess() });
    } catch {
      store.setState({ readStatus: 'failed' });
    }
  }

  async function updateImportState(changes: Partial<ImportState>): Promise<void> {
    const importState = { ...store.getState().importState, ...changes };

    store.setState({ importState });
    await records.writeRecord(IMPORT_STATE_RECORD, importState);
  }

  function countBadges(): number {
    return listBadges(progress.getState().badgesByRefId).length;
  }

  async function runImport(scope: ReadScope): Promise<void> {
    const { access, importState } = store.getState();
    if (access === 'undetermined' || access === 'unavailable') return;

    const canResume = scope === 'new' && importState.cursorAccess === access && importState.walkCount > 0;
    const initialBadgeCount = countBadges();
    store.setState({ readStatus: 'reading', readWalkCount: 0 });

    try {
      await importWorkouts(context, {
        progress,
        since: canResume ? importState.cursor : null,
        isSessionCounted: (sessionId) => sessionId in store.getState().saveStatuses,
        onWalkRead: () => store.setState(({ readWalkCount }) => ({ readWalkCount: readWalkCount + 1 })),
        onCheckpoint: (changes) => saveCursor(changes, access),
      });
      await completeRead(countBadges() - initialBadgeCount);
    } catch {
      store.setState({ readStatus: 'failed' });
    }
  }

  /** If access has changed since the read began, the cursor may have passed hidden workouts and must not be resumed. */
  async function saveCursor(changes: Partial<ImportState>, initialAccess: HealthAccess): Promise<void> {
    const access = await healthStore.getAccess();

    await updateImportState({ ...changes, cursorAccess: access === initialAccess ? access : null });
  }

  async function completeRead(newBadgeCount: number): Promise<void> {
    const { firstImport, hasOtherSources } = store.getState().importState;
    const isFirstImport = firstImport === 'pending' && hasOtherSources;
    const lastReadAt = new Date(clock.getTimeMs()).toISOString();

    await updateImportState({ lastReadAt, firstImport: isFirstImport ? 'complete' : firstImport });
    store.setState({ readStatus: 'idle' });

    if (newBadgeCount > 0 && !isFirstImport) {
      toast.getState().showToast(`${formatCount(newBadgeCount, 'new badge')} from Apple Health`, 'success');
    }
  }

  async function syncWalks(scope: ReadScope): Promise<void> {
    await store.getState().saveEndedWalks();
    await enqueueRead(() => runImport(scope));
  }

  const store = createStore<HealthSyncState>((set) => ({
    access: 'undetermined',
    readStatus: 'idle',
    readWalkCount: 0,
    importState: INITIAL_IMPORT_STATE,
    saveStatuses: {},

    async loadHealth() {
      set({
        importState: (await records.readRecord(IMPORT_STATE_RECORD)) ?? INITIAL_IMPORT_STATE,
        saveStatuses: (await records.readRecord(SAVE_STATUSES_RECORD)) ?? {},
      });
      await updateAccess();
      isLoaded = true;
    },

    async connectHealth() {
      set({ access: await healthStore.requestAccess() });
      void syncWalks('new');
    },

    syncHealth: () => syncWalks('new'),
    refreshHealth: () => syncWalks('all'),

    saveEndedWalks: () =>
      enqueueSave(async () => {
        await updateAccess();
        await saveUnsavedWalks();
      }),

    acknowledgeFirstImport: () => updateImportState({ firstImport: 'acknowledged' }),
  }));

  const saveUnsavedWalks = createWalkSaver(context, { health: store, progress, session });

  session.subscribe((state, previous) => {
    if (isLoaded && state.endedSessions !== previous.endedSessions) void store.getState().saveEndedWalks();
  });

  lifecycle.addForegroundListener((isInForeground) => {
    if (isLoaded && isInForeground) void store.getState().syncHealth();
  });

  return store;
}
