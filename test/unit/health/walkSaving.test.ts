import { WALKED_RECORD } from '@/store/progress/progressRecords';
import type { FakeHealthStore } from '@/test/fakes/fakeHealthStore';
import { createPoints } from '@/test/support/coordinates';
import { flushPromises } from '@/test/support/flushPromises';
import {
  createParkServices,
  createRightOfWay,
  endWalk,
  launchApp,
  loadDetails,
  recordLine,
  relaunchApp,
  TEST_SUMMIT,
} from '@/test/support/progress';

const LINE = createPoints([-100, 0], [100, 0]);
const PARK = { summits: [TEST_SUMMIT], rightsOfWay: [createRightOfWay('path', LINE)] };

async function launchMidWalk(healthChanges: Partial<FakeHealthStore> = {}) {
  const app = await launchApp(PARK);
  Object.assign(app.services.healthStore, healthChanges);
  await recordLine(app, LINE);

  return { app, healthStore: app.services.healthStore };
}

describe('an ended walk', () => {
  it('acceptance check 8: appears in Health as a hiking workout with its route', async () => {
    const { app, healthStore } = await launchMidWalk();

    await app.stores.session.getState().endWalk();
    await flushPromises();

    const { endedSessions, loadSession } = app.stores.session.getState();
    const { trackPoints } = await loadSession(endedSessions[0].id);
    expect(trackPoints.length).toBeGreaterThan(10);
    expect(healthStore.workouts).toMatchObject([{ activity: 'hiking', trackPoints }]);
  });

  it('counts once although Health lists it too', async () => {
    const { app } = await launchMidWalk();
    const sessionId = await endWalk(app);

    await app.stores.health.getState().refreshHealth();

    expect(await loadDetails(app)).toMatchObject({
      tracks: [{ id: sessionId }],
      ascentsBySummitId: { summit: [{ sourceName: 'Gritstone' }] },
    });
  });

  it('counts from Health’s copy after a reinstall', async () => {
    const { app, healthStore } = await launchMidWalk();
    await endWalk(app);

    const reinstalledApp = await launchApp(PARK, { ...createParkServices(PARK), healthStore });

    expect((await loadDetails(reinstalledApp)).coverage.all.fraction).toBe(1);
  });

  it('is not sent to Health again by a later launch', async () => {
    const { app, healthStore } = await launchMidWalk();
    const saveSpy = jest.spyOn(healthStore, 'saveHikingWorkout');
    await endWalk(app);

    await relaunchApp(app);

    expect(saveSpy).toHaveBeenCalledTimes(1);
  });

  it('gives exactly one workout after a kill between End and the Health write', async () => {
    const { app, healthStore } = await launchMidWalk();
    jest.spyOn(healthStore, 'getAccess').mockReturnValueOnce(new Promise(() => undefined));
    await app.stores.session.getState().endWalk();

    await relaunchApp(app);

    expect(healthStore.workouts).toHaveLength(1);
  });

  it('gives exactly one workout after a kill between the Health write and its record', async () => {
    const { app, healthStore } = await launchMidWalk();
    app.services.storage.shouldFailWrite = () => healthStore.workouts.length > 0;
    const sessionId = await endWalk(app);

    const { stores } = await relaunchApp(app);

    expect(healthStore.workouts).toHaveLength(1);
    expect(stores.health.getState().saveStatuses).toEqual({ [sessionId]: 'saved' });
  });

  it('does not bring up the permission sheet unexplained', async () => {
    const { app, healthStore } = await launchMidWalk({ access: 'undetermined' });

    await endWalk(app);

    expect(healthStore.access).toBe('undetermined');
  });
});

describe.each([
  ['denied', { access: 'denied' }],
  ['failed', { isFailing: true }],
] as const)('an ended walk whose save was %s', (expectedStatus, healthChanges) => {
  it('is kept with that status, and counts locally', async () => {
    const { app } = await launchMidWalk(healthChanges);

    const sessionId = await endWalk(app);

    expect(app.stores.health.getState().saveStatuses).toEqual({ [sessionId]: expectedStatus });
    expect((await loadDetails(app)).coverage.all.fraction).toBe(1);
  });

  it('is saved later exactly once, even on a double tap', async () => {
    const { app, healthStore } = await launchMidWalk(healthChanges);
    await endWalk(app);
    const { saveEndedWalks } = (await relaunchApp(app)).stores.health.getState();
    Object.assign(healthStore, { access: 'granted', isFailing: false });
    const saveSpy = jest.spyOn(healthStore, 'saveHikingWorkout');

    await Promise.all([saveEndedWalks(), saveEndedWalks()]);

    expect(saveSpy).toHaveBeenCalledTimes(1);
    expect(healthStore.workouts).toHaveLength(1);
  });
});

describe('a backup restored on a new phone whose Health already has its walks', () => {
  async function restoreTwoWalks() {
    const { app: oldApp, healthStore } = await launchMidWalk();
    await endWalk(oldApp);
    await recordLine(oldApp, LINE);
    await endWalk(oldApp);
    const progressBackup = await oldApp.stores.progress.getState().exportBackup();
    const sessionBackup = await oldApp.stores.session.getState().exportBackup();

    // Health's copy of a route need not be identical to the local one.
    for (const workout of healthStore.workouts) {
      healthStore.addWorkout({ ...workout, trackPoints: workout.trackPoints.slice(1) });
    }
    const app = await launchApp(PARK, { ...createParkServices(PARK), healthStore });
    const setItem = jest.spyOn(app.services.storage, 'setItem');

    await app.stores.progress.getState().mergeBackup(progressBackup);
    await app.stores.session.getState().mergeBackup(sessionBackup);
    await app.stores.health.getState().refreshHealth();

    return { app, writtenKeys: setItem.mock.calls.map(([key]) => key) };
  }

  it('counts each walk once', async () => {
    const { app } = await restoreTwoWalks();

    expect((await loadDetails(app)).tracks).toHaveLength(2);
  });

  it('shows each walk as saved, and adds no workout', async () => {
    const { app } = await restoreTwoWalks();

    expect(Object.values(app.stores.health.getState().saveStatuses)).toEqual(['saved', 'saved']);
    expect(app.services.healthStore.workouts).toHaveLength(2);
  });

  it('recomputes coverage once, and not once for each walk', async () => {
    const { writtenKeys } = await restoreTwoWalks();

    expect(writtenKeys.filter((key) => key === WALKED_RECORD.key)).toHaveLength(1);
  });
});
