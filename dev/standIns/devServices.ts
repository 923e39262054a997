import { createGazetteerSearch } from '@/services/gazetteerSearch';
import type { Services } from '@/services/services';
import { FakeClock } from '@/test/fakes/fakeClock';
import { createFakeServices } from '@/test/fakes/fakeServices';
import AsyncStorage from '@react-native-async-storage/async-storage';

import { saveDevOptions, type DevOptions } from '@/dev/simulation/devOptions';

import { BrowserFileExchange } from './browserFileExchange';
import { createHttpParkFiles } from './httpParkFiles';
import { maplibreRenderer } from './maplibre/maplibreRenderer';

export type DevServices = ReturnType<typeof createDevServices>;

/** The fakes of the tests, with a real map, search and storage. */
export function createDevServices(options: DevOptions) {
  const fakes = createFakeServices(createHttpParkFiles(`${window.origin}/generated/${options.parkDirectoryName}`));
  const { location, notifier, healthStore, watchLink } = fakes;
  const clock = new FakeClock(options.timeMs);

  location.permission = options.locationPermission;
  notifier.permission = options.notificationPermission;
  healthStore.access = options.healthAccess;
  watchLink.status = options.watchStatus;

  // A reload stands for a relaunch, across which the phone keeps its time and its permissions.
  window.addEventListener('pagehide', () =>
    saveDevOptions({
      ...options,
      timeMs: clock.getTimeMs(),
      locationPermission: location.permission,
      notificationPermission: notifier.permission,
      healthAccess: healthStore.access,
    }),
  );

  return {
    ...fakes,
    clock,
    createUuid: () => crypto.randomUUID(),
    fileExchange: new BrowserFileExchange(),
    mapRenderer: maplibreRenderer,
    placeSearch: createGazetteerSearch(fakes.parkData),
    storage: AsyncStorage,
  } satisfies Services;
}
