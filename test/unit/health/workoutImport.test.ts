import { formatImportTitle } from '@/domain/progress/wording';
import type { HealthAccess } from '@/services/healthStore';
import { selectHealthNoticeKind } from '@/store/health/healthNotice';
import { TRACK_KEY_PREFIX } from '@/store/progress/progressRecords';
import { createPoint, createPoints } from '@/test/support/coordinates';
import { flushPromises } from '@/test/support/flushPromises';
import {
  addWorkouts,
  createParkServices,
  createRightOfWay,
  getEarnedIds,
  launchApp,
  launchWithWorkouts,
  loadDetails,
  relaunchApp,
  TEST_SUMMIT,
  type ProgressApp,
} from '@/test/support/progress';
import { createWorkout } from '@/test/support/workouts';

/** Three paths 1 km apart, each starting on a summit. */
const LINES = [0, 1000, 2000].map((northM) => createPoints([0, northM], [300, northM]));
const PARK = {
  summits: LINES.map((_, index) => ({ ...TEST_SUMMIT, id: `summit-${index}`, point: createPoint(0, index * 1000) })),
  rightsOfWay: LINES.map((line, index) => createRightOfWay(`path-${index}`, line)),
};
const WORKOUTS = LINES.map((line) => createWorkout(line));
const SUMMIT_IDS = ['summit-0', 'summit-1', 'summit-2'];

/** Health holds WORKOUTS, one on each page. */
function createServicesWithWorkouts(access: HealthAccess = 'granted') {
  const services = createParkServices(PARK);
  Object.assign(services.healthStore, { access, pageSize: 1 });
  for (const workout of WORKOUTS) services.healthStore.addWorkout(workout);

  return services;
}

function getNoticeKind({ stores }: ProgressApp) {
  return selectHealthNoticeKind(stores.health.getState());
}

describe('the first import', () => {
  it('explains itself, and neither asks nor reads until the walker agrees', async () => {
    const app = await launchApp(PARK, createServicesWithWorkouts('undetermined'));

    expect([getNoticeKind(app), app.services.healthStore.access]).toEqual(['explain', 'undetermined']);
  });

  it('shows its progress, and ends in one summary with no pop-up', async () => {
    const app = await launchApp(PARK, createServicesWithWorkouts('undetermined'));
    const shownCounts = new Set<number>();
    app.stores.health.subscribe(
      ({ readWalkCount }) => getNoticeKind(app) === 'importing' && shownCounts.add(readWalkCount),
    );

    await app.stores.health.getState().connectHealth();
    await app.stores.health.getState().syncHealth();

    expect([...shownCounts]).toEqual([0, 1, 2, 3]);
    expect([getNoticeKind(app), app.stores.toast.getState().toast]).toEqual(['imported', null]);
  });

  it('counts the walks, and those with no route, but no other activity', async () => {
    const app = await launchWithWorkouts(
      PARK,
      WORKOUTS[0],
      createWorkout([]),
      createWorkout([], { activity: 'other' }),
    );

    expect(app.stores.health.getState().importState).toMatchObject({ walkCount: 2, noRouteCount: 1 });
  });

  it.each([
    [14, 212, '14 Ethels found in 212 walks'],
    [0, 1, 'No Ethels found in 1 walk'],
  ])('words %i Ethels in %i walks as "%s"', (ethelCount, walkCount, expectedTitle) => {
    expect(formatImportTitle(ethelCount, walkCount)).toBe(expectedTitle);
  });

  it('does not show its summary again once it is acknowledged', async () => {
    const app = await launchApp(PARK, createServicesWithWorkouts());

    await app.stores.health.getState().acknowledgeFirstImport();

    expect(getNoticeKind(await relaunchApp(app))).toBeNull();
  });

  it('stores each page before it reads the next', async () => {
    const services = createServicesWithWorkouts();
    const readWorkouts = services.healthStore.readWorkouts.bind(services.healthStore);
    const storedTrackCounts: number[] = [];
    services.healthStore.readWorkouts = (since) => {
      storedTrackCounts.push(
        [...services.storage.items.keys()].filter((key) => key.startsWith(TRACK_KEY_PREFIX)).length,
      );
      return readWorkouts(since);
    };

    await launchApp(PARK, services);

    expect(storedTrackCounts.slice(0, 3)).toEqual([0, 1, 2]);
  });

  it('counts each walk once when Refresh is pressed during it', async () => {
    const app = await launchApp(PARK, createServicesWithWorkouts('undetermined'));
    await app.stores.health.getState().connectHealth();

    await app.stores.health.getState().refreshHealth();

    expect(app.stores.health.getState().importState).toMatchObject({ walkCount: 3, firstImport: 'complete' });
  });

  it('finds the walks that were hidden by access withdrawn during it, once access returns', async () => {
    const services = createServicesWithWorkouts();
    const { healthStore } = services;
    const readWorkouts = healthStore.readWorkouts.bind(healthStore);
    const readSpy = jest.spyOn(healthStore, 'readWorkouts').mockImplementation((since) => {
      if (since === '1') healthStore.access = 'denied';
      return readWorkouts(since);
    });
    healthStore.access = 'undetermined';
    const app = await launchApp(PARK, services);
    healthStore.access = 'granted';
    await app.stores.health.getState().syncHealth();

    readSpy.mockRestore();
    healthStore.access = 'granted';
    await app.stores.health.getState().syncHealth();

    expect(getEarnedIds(app)).toEqual(SUMMIT_IDS);
  });

  it('continues from the page that failed', async () => {
    const services = createServicesWithWorkouts();
    const readWorkouts = services.healthStore.readWorkouts.bind(services.healthStore);
    const readSpy = jest.spyOn(services.healthStore, 'readWorkouts');
    readSpy.mockImplementation((since) => (since === '2' ? Promise.reject(new Error('Locked')) : readWorkouts(since)));
    const interrupted = await launchApp(PARK, services);
    readSpy.mockClear().mockImplementation(readWorkouts);

    const app = await relaunchApp(interrupted);

    expect(readSpy).toHaveBeenNthCalledWith(1, '2');
    expect(getEarnedIds(app)).toEqual(SUMMIT_IDS);
  });

  it('loses nothing when the app is killed before any one of its writes', async () => {
    const { writeCount } = (await launchApp(PARK, createServicesWithWorkouts())).services.storage;

    for (let killIndex = 0; killIndex < writeCount; killIndex++) {
      const services = createServicesWithWorkouts();
      services.storage.shouldFailWrite = (_key, writeIndex) => writeIndex >= killIndex;

      const app = await relaunchApp(await launchApp(PARK, services));

      expect(getEarnedIds(app)).toEqual(SUMMIT_IDS);
      expect(app.stores.health.getState().importState).toMatchObject({ walkCount: 3, firstImport: 'complete' });
    }
  });

  it('does not move the cursor past a track that could not be stored', async () => {
    const services = createServicesWithWorkouts();
    services.storage.shouldFailWrite = (key) => key.startsWith(TRACK_KEY_PREFIX);

    const app = await relaunchApp(await launchApp(PARK, services));

    expect((await app.stores.progress.getState().exportBackup()).tracks).toHaveLength(3);
  });
});

describe('a later read', () => {
  it('picks up a new workout on returning to the foreground', async () => {
    const app = await launchWithWorkouts(PARK, WORKOUTS[0]);
    app.services.healthStore.addWorkout(WORKOUTS[1]);

    app.services.lifecycle.setForeground(true);
    await flushPromises();

    expect(getEarnedIds(app)).toEqual(['summit-0', 'summit-1']);
  });

  it('announces its new badges in one message', async () => {
    const app = await launchWithWorkouts(PARK, WORKOUTS[0]);

    await addWorkouts(app, WORKOUTS[1], WORKOUTS[2]);

    expect(app.stores.toast.getState().toast?.message).toBe('2 new badges from Apple Health');
  });

  it('counts a route that reaches Health after its workout', async () => {
    const app = await launchWithWorkouts(PARK, { ...WORKOUTS[0], trackPoints: [] });

    await addWorkouts(app, WORKOUTS[0]);

    expect(getEarnedIds(app)).toEqual(['summit-0']);
    expect(app.stores.health.getState().importState).toMatchObject({ walkCount: 1, noRouteCount: 0 });
  });

  it('takes coverage from a route’s replacement, and not from the original', async () => {
    const app = await launchWithWorkouts(PARK, WORKOUTS[0], WORKOUTS[2]);

    await addWorkouts(app, { ...WORKOUTS[0], trackPoints: WORKOUTS[1].trackPoints });

    expect((await loadDetails(app)).walkedRightsOfWay).toMatchObject([{ id: 'path-1' }, { id: 'path-2' }]);
  });

  it('lists every workout again on a manual refresh', async () => {
    const { stores } = await launchApp(PARK, createServicesWithWorkouts());

    await stores.health.getState().refreshHealth();

    expect(stores.health.getState()).toMatchObject({ readWalkCount: 3, importState: { walkCount: 3 } });
  });

  it('finds the workouts that a denied read hid, once access is granted', async () => {
    const app = await launchApp(PARK, createServicesWithWorkouts('denied'));
    app.services.healthStore.access = 'granted';

    await app.stores.health.getState().syncHealth();

    expect(getEarnedIds(app)).toEqual(SUMMIT_IDS);
  });

  it.each([
    ['fails', { isFailing: true }, 'failed'],
    ['is empty', { access: 'denied' }, 'noAccess'],
  ])('loses nothing when it %s, and says so', async (_outcome, healthChanges, expectedNoticeKind) => {
    const before = await launchApp(PARK, createServicesWithWorkouts());
    await before.stores.health.getState().acknowledgeFirstImport();
    Object.assign(before.services.healthStore, healthChanges);

    await before.stores.health.getState().refreshHealth();

    const app = await relaunchApp(before);
    expect(getNoticeKind(before)).toBe(expectedNoticeKind);
    expect(getEarnedIds(app)).toEqual(SUMMIT_IDS);
    expect((await loadDetails(app)).coverage.all.fraction).toBe(1);
  });

  it('prompts for Settings when Health holds nothing, because a denied read looks the same', async () => {
    expect(getNoticeKind(await launchApp(PARK))).toBe('noAccess');
  });
});
