import { createLineString } from '@/domain/geo/line';
import { offsetCoordinate } from '@/domain/geo/spherical';
import type { Coordinate } from '@/domain/geo/types';
import type { Summit } from '@/domain/park/types';
import type { Workout } from '@/domain/progress/types';
import { SUMMITS_DATASET, WALKS_DATASET } from '@/services/parkDatasets';
import { createFakeParkFiles } from '@/test/fakes/fakeParkFiles';
import { createFakeServices } from '@/test/fakes/fakeServices';

import { getEthel } from './ethels';
import { renderApp, settleApp } from './renderApp';
import { createWalk } from './routes';
import { createWorkout } from './workouts';

const SUMMITS = ['Mam Tor', 'Lose Hill', 'Black Edge', 'Fin Cop'].map(getEthel);
export const [MAM_TOR, LOSE_HILL, BLACK_EDGE, FIN_COP] = SUMMITS;

export const getPointSouthOf = ({ point }: Summit, distanceM: number) => offsetCoordinate(point, distanceM, 180);

export const RIDGE_WALK = createWalk({
  name: 'The Great Ridge',
  geometry: createLineString([getPointSouthOf(MAM_TOR, 1000), MAM_TOR.point, LOSE_HILL.point]),
  summitIds: [MAM_TOR.id, LOSE_HILL.id],
});

export function createAscent(summit: Summit, overrides?: Partial<Workout>): Workout {
  return createWorkout([getPointSouthOf(summit, 100), summit.point], overrides);
}

/** Renders the app on a park of four Ethels, unless summits is given, with workouts already imported. */
export async function renderEthelApp(workouts: Workout[] = [], summits = SUMMITS) {
  const services = createFakeServices(
    createFakeParkFiles({ [SUMMITS_DATASET.fileName]: summits, [WALKS_DATASET.fileName]: [RIDGE_WALK] }),
  );
  for (const workout of workouts) services.healthStore.addWorkout(workout);

  const stores = await renderApp(services);
  const syncHealth = () => settleApp(() => stores.health.getState().syncHealth());
  await syncHealth();
  await settleApp(stores.health.getState().acknowledgeFirstImport);
  await settleApp(stores.progress.getState().updateDetails);

  const emitFixAt = (point: Coordinate) =>
    settleApp(() => {
      services.clock.advanceTime(4000);
      services.location.emitFix({ point, accuracyM: 5, timestampMs: services.clock.getTimeMs() });
    });
  const logAscent = ({ id }: Summit) =>
    settleApp(() => stores.loggedAscents.getState().logAscent({ summitId: id, date: '2027-01-02' }));

  return { services, stores, syncHealth, emitFixAt, logAscent };
}
