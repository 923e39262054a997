import type { AppLifecycle } from './appLifecycle';
import type { Clock } from './clock';
import type { Connectivity } from './connectivity';
import type { FileExchange } from './fileExchange';
import type { Haptics } from './haptics';
import type { HealthStore } from './healthStore';
import type { KeyValueStorage } from './keyValueStorage';
import type { LinkOpener } from './linkOpener';
import type { LocationProvider } from './locationProvider';
import type { MapRenderer } from './mapRenderer';
import type { Notifier } from './notifier';
import type { ParkData } from './parkData';
import type { PlaceSearch } from './placeSearch';
import type { Snapper } from './snapper';
import type { WatchLink } from './watchLink';

/** The outside dependencies of the stores. None of them needs React. */
export interface StoreServices {
  clock: Clock;
  connectivity: Connectivity;
  createUuid(): string;
  fileExchange: FileExchange;
  haptics: Haptics;
  healthStore: HealthStore;
  lifecycle: AppLifecycle;
  linkOpener: LinkOpener;
  location: LocationProvider;
  notifier: Notifier;
  parkData: ParkData;
  placeSearch: PlaceSearch;
  snapper: Snapper;
  storage: KeyValueStorage;
  watchLink: WatchLink;
}

/** Every outside dependency. An entry point creates them and passes them in. */
export interface Services extends StoreServices {
  mapRenderer: MapRenderer;
}
