import { BOUNDARY_WALK_ID } from '@/data/badgeRoutes';
import { sumLengthsM } from '@/domain/progress/coverage';
import { createDirectoryParkFiles } from '@/scripts/build/directoryParkFiles';
import { PARK_DATA_DIRECTORY } from '@/scripts/build/projectPaths';
import { MIN_STRETCH_LENGTH_M } from '@/scripts/coverage/stretches';
import { createParkData } from '@/services/parkData';
import { BADGE_ROUTES_DATASET, RIGHTS_OF_WAY_DATASET } from '@/services/parkDatasets';
import { createFakeServices } from '@/test/fakes/fakeServices';
import { addWorkouts, getEarnedIds, launchApp, loadDetails } from '@/test/support/progress';
import { createWorkout } from '@/test/support/workouts';

const parkFiles = createDirectoryParkFiles(PARK_DATA_DIRECTORY);
const parkData = createParkData(parkFiles);

describe('the park’s rights of way', () => {
  it('total about 2,490 km', async () => {
    const lengthKm = sumLengthsM(await parkData.loadDataset(RIGHTS_OF_WAY_DATASET)) / 1000;

    expect(Math.abs(lengthKm - 2490)).toBeLessThan(50);
  });

  it('have no stretch so short that a crossing would credit it', async () => {
    const rightsOfWay = await parkData.loadDataset(RIGHTS_OF_WAY_DATASET);

    expect(rightsOfWay.filter(({ lengthM }) => lengthM < MIN_STRETCH_LENGTH_M)).toEqual([]);
  });

  it('gain from a bundled walk exactly what its page promised', async () => {
    const app = await launchApp({}, createFakeServices(parkFiles));
    const { coordinates } = app.stores.park.getState().walks[0].geometry;
    const expectedGainM = await app.stores.progress.getState().measureGainM(coordinates);

    await addWorkouts(app, createWorkout(coordinates));

    expect(expectedGainM).toBeGreaterThan(1000);
    expect((await loadDetails(app)).coverage.all.walkedLengthM).toBeCloseTo(expectedGainM);
  });
});

describe('the Boundary Walk', () => {
  it('earns one stage badge for each stage, and the whole walk’s badge with them', async () => {
    const stages = (await parkData.loadDataset(BADGE_ROUTES_DATASET)).filter(({ kind }) => kind === 'stage');
    const app = await launchApp({}, createFakeServices(parkFiles));
    const earnedCounts: number[] = [];

    for (const { geometry } of stages) {
      await addWorkouts(app, createWorkout(geometry?.coordinates ?? []));
      earnedCounts.push(stages.filter(({ id }) => getEarnedIds(app).includes(id)).length);
    }

    expect(earnedCounts).toEqual(stages.map((_, index) => index + 1));
    expect(getEarnedIds(app)).toContain(BOUNDARY_WALK_ID);
  });
});
