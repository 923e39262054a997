import type { StoreServices } from '@/services/services';

import { createBackupStore } from './backupStore';
import { createCompassStore } from './compassStore';
import { createDraftStore } from './draftStore';
import { createFiltersStore } from './filtersStore';
import { createGpxImportStore } from './gpxImportStore';
import { createHealthSyncStore } from './health/healthSyncStore';
import { createLaunchStore } from './launchStore';
import { createLoggedAscentsStore } from './loggedAscentsStore';
import { createParkStore } from './parkStore';
import { createPositionStore } from './positionStore';
import { createProgressStore } from './progress/progressStore';
import { createRecordStorage } from './records/recordStorage';
import { createReferencePointStore } from './referencePointStore';
import { createSessionStore } from './session/sessionStore';
import { createSettingsStore } from './settingsStore';
import { createToastStore } from './toastStore';
import { createUserRoutesStore } from './userRoutesStore';
import { createWalkBarStore } from './walkBarStore';

/** Creates every store outside React, so that the background task can deliver fixes with no screen mounted. */
export function createAppStores(services: StoreServices) {
  const records = createRecordStorage(services.storage, services.clock);
  const context = { services, records };

  const toast = createToastStore();
  const settings = createSettingsStore(context);
  const park = createParkStore(context);
  const position = createPositionStore(context);
  const userRoutes = createUserRoutesStore(context);
  const loggedAscents = createLoggedAscentsStore(context);
  const session = createSessionStore(context, { settings, position, toast });
  const progress = createProgressStore(context, { park, session });
  const health = createHealthSyncStore(context, { progress, session, toast });

  async function loadStores(): Promise<void> {
    await Promise.all([
      settings.getState().loadSettings(),
      park.getState().loadPark(),
      position.getState().refreshPermission(),
      userRoutes.getState().loadRoutes(),
      loggedAscents.getState().loadLoggedAscents(),
    ]);
    await Promise.all([progress.getState().loadProgress(), health.getState().loadHealth()]);
    // Last, because a restored walk at once warns in the chosen units and can earn badges.
    await session.getState().loadSessions();

    void health.getState().syncHealth();
  }

  return {
    backup: createBackupStore(context, { userRoutes, session, progress, loggedAscents }),
    compass: createCompassStore(context),
    draft: createDraftStore(context, { userRoutes }),
    filters: createFiltersStore(),
    gpxImport: createGpxImportStore(context),
    health,
    launch: createLaunchStore(loadStores),
    loggedAscents,
    park,
    position,
    progress,
    referencePoint: createReferencePointStore({ position }),
    session,
    settings,
    storageStatus: records.status,
    toast,
    userRoutes,
    walkBar: createWalkBarStore(),
  };
}

export type AppStores = ReturnType<typeof createAppStores>;
