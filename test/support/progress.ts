import { ETHELS } from '@/data/ethels';
import { createLineString, measureLine } from '@/domain/geo/line';
import type { Coordinate } from '@/domain/geo/types';
import type { RightOfWay, Summit } from '@/domain/park/types';
import type { ProgressDetails, Workout } from '@/domain/progress/types';
import type { BadgeRoute } from '@/domain/walks/types';
import {
  BADGE_ROUTES_DATASET,
  MANIFEST_DATASET,
  RIGHTS_OF_WAY_DATASET,
  SUMMITS_DATASET,
} from '@/services/parkDatasets';
import type { AppStores } from '@/store/appStores';
import { createFakeParkFiles, TEST_MANIFEST } from '@/test/fakes/fakeParkFiles';
import { createFakeServices, type FakeServices } from '@/test/fakes/fakeServices';
import { launchStores } from '@/test/fakes/launchStores';

import { createPoint, createPoints } from './coordinates';
import { flushPromises } from './flushPromises';
import { createWalk } from './routes';
import { createTrackPoints } from './workouts';

export const JUNE = '2026-06-06T09:00:00.000Z';
export const JULY = '2026-07-04T09:00:00.000Z';
export const AUGUST = '2026-08-01T09:00:00.000Z';

/** An Ethel at the test origin. */
export const TEST_SUMMIT: Summit = { ...ETHELS[0], id: 'summit', name: 'Test Hill', point: createPoint(0, 0) };

export interface TestPark {
  version?: string;
  summits?: readonly Summit[];
  rightsOfWay?: readonly RightOfWay[];
  badgeRoutes?: readonly BadgeRoute[];
}

export interface ProgressApp {
  park: TestPark;
  services: FakeServices;
  stores: AppStores;
}

export function createNorthLine(startM: number, endM: number): Coordinate[] {
  return createPoints([0, startM], [0, endM]);
}

export function createRightOfWay(
  id: string,
  coordinates: Coordinate[],
  kind: RightOfWay['kind'] = 'footpath',
): RightOfWay {
  return { id, kind, geometry: createLineString(coordinates), lengthM: measureLine(coordinates).lengthM };
}

export function createBadgeLine(id: string, coordinates: Coordinate[], kind: BadgeRoute['kind'] = 'route'): BadgeRoute {
  return { ...createRightOfWay(id, coordinates), kind, name: id, description: '', lineSource: 'openStreetMap' };
}

export function createParkServices({ version = 'first', summits = [], rightsOfWay = [], badgeRoutes = [] }: TestPark) {
  return createFakeServices(
    createFakeParkFiles({
      [MANIFEST_DATASET.fileName]: { ...TEST_MANIFEST, version },
      [SUMMITS_DATASET.fileName]: summits,
      [RIGHTS_OF_WAY_DATASET.fileName]: rightsOfWay,
      [BADGE_ROUTES_DATASET.fileName]: badgeRoutes,
    }),
  );
}

/** Also waits for the sync that a launch starts. */
export async function launchApp(park: TestPark, services = createParkServices(park)): Promise<ProgressApp> {
  const stores = await launchStores(services);
  await stores.health.getState().syncHealth();

  return { park, services, stores };
}

/** Launches again on the same Health store, with the storage that a kill would leave now. */
export function relaunchApp(app: ProgressApp, park = app.park): Promise<ProgressApp> {
  const { healthStore, storage, clock } = app.services;

  return launchApp(park, { ...createParkServices(park), healthStore, clock, storage: storage.createSnapshot() });
}

export async function addWorkouts({ services, stores }: ProgressApp, ...workouts: Workout[]): Promise<void> {
  for (const workout of workouts) services.healthStore.addWorkout(workout);

  await stores.health.getState().syncHealth();
}

export async function launchWithWorkouts(park: TestPark, ...workouts: Workout[]): Promise<ProgressApp> {
  const app = await launchApp(park);
  await addWorkouts(app, ...workouts);

  return app;
}

export async function loadDetails({ stores }: ProgressApp): Promise<ProgressDetails> {
  await stores.progress.getState().updateDetails();

  const { details } = stores.progress.getState();
  if (!details) throw new Error('details is null after updateDetails');
  return details;
}

export function getEarnedIds({ stores }: ProgressApp): string[] {
  return Object.keys(stores.progress.getState().badgesByRefId).sort();
}

/** Delivers fixes along the line, starting a walk first if none is in progress. */
export async function recordLine({ services, stores }: ProgressApp, line: Coordinate[], speedKmh = 4): Promise<void> {
  if (!stores.session.getState().activeWalk) {
    await stores.session.getState().startWalk(createWalk({ geometry: createLineString(line) }));
  }
  await flushPromises();

  const options = { startTimeMs: services.clock.getTimeMs() + 1000, speedKmh, maxSpacingM: 6 };
  for (const [longitude, latitude, timestampMs] of createTrackPoints(line, options)) {
    services.clock.setTime(timestampMs);
    services.location.emitFix({ point: [longitude, latitude], accuracyM: 5, timestampMs });
  }
}

/** Ends the walk in progress, waits until it is counted and saved, and returns its id. */
export async function endWalk({ stores }: ProgressApp): Promise<string> {
  await stores.session.getState().endWalk();
  await stores.health.getState().saveEndedWalks();

  return stores.session.getState().endedSessions[0].id;
}
