import type { StoreServices } from '@/services/services';

import { createCompassStore } from './compassStore';
import { createLaunchStore } from './launchStore';
import { createParkStore } from './parkStore';
import { createPositionStore } from './positionStore';
import { createRecordStorage } from './records/recordStorage';
import { createSettingsStore } from './settingsStore';
import { createToastStore } from './toastStore';

/** Creates every store outside React, so that the background task can deliver fixes with no screen mounted. */
export function createAppStores(services: StoreServices) {
  const records = createRecordStorage(services.storage, services.clock);
  const context = { services, records };

  const toast = createToastStore();
  const settings = createSettingsStore(context);
  const park = createParkStore(context);
  const position = createPositionStore(context);
  const compass = createCompassStore(context);

  const launch = createLaunchStore(async () => {
    await Promise.all([
      settings.getState().loadSettings(),
      park.getState().loadPark(),
      position.getState().refreshPermission(),
    ]);
  });

  return { storageStatus: records.status, launch, toast, settings, park, position, compass };
}

export type AppStores = ReturnType<typeof createAppStores>;
