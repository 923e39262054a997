import { fixedPlaceSearch } from '@/dev/standIns/fixedPlaceSearch';
import { createGraphSnapper } from '@/services/graphSnapper';
import { createParkData, type ParkFiles } from '@/services/parkData';
import type { StoreServices } from '@/services/services';

import { FakeClock } from './fakeClock';
import { FakeConnectivity, FakeHaptics, FakeLinkOpener } from './fakeDevice';
import { FakeFileExchange } from './fakeFileExchange';
import { FakeHealthStore } from './fakeHealthStore';
import { FakeLifecycle } from './fakeLifecycle';
import { FakeLocationProvider } from './fakeLocationProvider';
import { FakeNotifier } from './fakeNotifier';
import { createFakeParkFiles } from './fakeParkFiles';
import { FakeStorage } from './fakeStorage';
import { FakeWatchLink } from './fakeWatchLink';

/** Shared by every set of services, so that a simulated relaunch never reuses an id. */
let uuidCount = 0;

/** Every permission starts granted. Replace a service by spreading: `{ ...createFakeServices(), storage }`. */
export function createFakeServices(parkFiles: ParkFiles = createFakeParkFiles()) {
  const parkData = createParkData(parkFiles);

  return {
    clock: new FakeClock(),
    connectivity: new FakeConnectivity(),
    createUuid: () => `uuid-${++uuidCount}`,
    fileExchange: new FakeFileExchange(),
    haptics: new FakeHaptics(),
    healthStore: new FakeHealthStore(),
    lifecycle: new FakeLifecycle(),
    linkOpener: new FakeLinkOpener(),
    location: new FakeLocationProvider(),
    notifier: new FakeNotifier(),
    parkData,
    placeSearch: fixedPlaceSearch,
    snapper: createGraphSnapper(parkData),
    storage: new FakeStorage(),
    watchLink: new FakeWatchLink(),
  } satisfies StoreServices;
}

export type FakeServices = ReturnType<typeof createFakeServices>;
