import { RIGHTS_OF_WAY_DATASET } from '@/services/parkDatasets';
import { IMPORTED_WORKOUTS_RECORD } from '@/store/health/healthRecords';
import { BADGES_RECORD, progressBackupSchema, TRACK_KEY_PREFIX, WALKED_RECORD } from '@/store/progress/progressRecords';
import { createPoints } from '@/test/support/coordinates';
import {
  createBadgeLine,
  createParkServices,
  createRightOfWay,
  getEarnedIds,
  JULY,
  JUNE,
  launchApp,
  launchWithWorkouts,
  loadDetails,
  relaunchApp,
  TEST_SUMMIT,
  type ProgressApp,
} from '@/test/support/progress';
import { createWorkout } from '@/test/support/workouts';

const LINE = createPoints([0, 0], [0, 1000]);
const PARK = {
  summits: [TEST_SUMMIT],
  rightsOfWay: [createRightOfWay('path', LINE)],
  badgeRoutes: [createBadgeLine('route', LINE)],
};

/** Health fails afterwards, so that only stored data can produce a result. */
async function launchWithStoredWalk(park: ProgressApp['park'] = PARK): Promise<ProgressApp> {
  const app = await launchWithWorkouts(park, createWorkout(LINE));
  app.services.healthStore.isFailing = true;

  return app;
}

function listTrackKeys({ services }: ProgressApp): string[] {
  return [...services.storage.items.keys()].filter((key) => key.startsWith(TRACK_KEY_PREFIX));
}

describe('replacing the park data', () => {
  it('loses no badge', async () => {
    const movedRoute = createBadgeLine('route', createPoints([900, 0], [900, 1000]));
    const app = await relaunchApp(await launchWithStoredWalk(), { version: 'second', badgeRoutes: [movedRoute] });

    await loadDetails(app);

    expect(getEarnedIds(app)).toEqual(['route', 'summit']);
  });

  it('recomputes coverage from the stored tracks', async () => {
    const rightsOfWay = [createRightOfWay('path', createPoints([900, 0], [900, 1000])), createRightOfWay('new', LINE)];

    const app = await relaunchApp(await launchWithStoredWalk(), { version: 'second', rightsOfWay });

    expect((await loadDetails(app)).walkedRightsOfWay).toMatchObject([{ id: 'new' }]);
  });

  it('awards new badges without any screen asking for details', async () => {
    const app = await relaunchApp(await launchWithStoredWalk({}), { ...PARK, version: 'second' });

    const { badges } = await app.stores.progress.getState().exportBackup();

    expect(badges).toMatchObject([{ refId: 'summit' }, { refId: 'route' }]);
  });
});

describe('stored progress', () => {
  it('is not matched again after a relaunch', async () => {
    const app = await relaunchApp(await launchWithStoredWalk());
    app.services.storage.shouldFailRead = (key) => key.startsWith(TRACK_KEY_PREFIX);

    expect((await loadDetails(app)).coverage.all.fraction).toBe(1);
  });

  it.each([WALKED_RECORD.key, BADGES_RECORD.key])(
    'is rebuilt from the tracks when the %s record is corrupt',
    async (key) => {
      const before = await launchWithStoredWalk();
      before.services.storage.items.set(key, '{"version":1,"val');

      const app = await relaunchApp(before);

      expect((await loadDetails(app)).coverage.all.fraction).toBe(1);
      expect(getEarnedIds(app)).toEqual(['route', 'summit']);
    },
  );

  it('is neither loaded nor added to for a walk outside the map', async () => {
    const app = await launchWithWorkouts(PARK, createWorkout(createPoints([0, 100_000], [0, 101_000])));

    expect(app.stores.progress.getState().details).toBeNull();
    expect(listTrackKeys(app)).toEqual([]);
  });

  it('gives the badges at launch without reading anything that grows with the workouts', async () => {
    const before = await launchWithWorkouts(PARK, createWorkout(LINE));
    const { storage, healthStore } = before.services;
    const services = { ...createParkServices(PARK), storage, healthStore };
    const getItem = jest.spyOn(storage, 'getItem');
    const loadDataset = jest.spyOn(services.parkData, 'loadDataset');

    const app = await launchApp(PARK, services);

    const largeKeys = [WALKED_RECORD.key, IMPORTED_WORKOUTS_RECORD.key, ...listTrackKeys(app)];
    expect(getEarnedIds(app)).toEqual(['route', 'summit']);
    expect(getItem.mock.calls.flat().filter((key) => largeKeys.includes(key))).toEqual([]);
    expect(loadDataset.mock.calls.map(([{ fileName }]) => fileName)).not.toContain(RIGHTS_OF_WAY_DATASET.fileName);
  });
});

describe('a backup', () => {
  async function copyProgress(source: ProgressApp, target: ProgressApp): Promise<void> {
    const text = JSON.stringify(await source.stores.progress.getState().exportBackup());

    await target.stores.progress.getState().mergeBackup(progressBackupSchema.parse(JSON.parse(text)));
  }

  it('restores badges and coverage on a new phone', async () => {
    const app = await launchApp(PARK);

    await copyProgress(await launchWithStoredWalk(), app);

    expect(getEarnedIds(app)).toEqual(['route', 'summit']);
    expect((await loadDetails(app)).coverage.all.fraction).toBe(1);
  });

  it('merges with the walks on the phone', async () => {
    const app = await launchWithWorkouts(PARK, createWorkout(LINE, { startedAt: JULY }));

    await copyProgress(await launchWithStoredWalk(), app);

    expect((await loadDetails(app)).ascentsBySummitId.summit).toMatchObject([{ climbedAt: JUNE }, { climbedAt: JULY }]);
  });
});
