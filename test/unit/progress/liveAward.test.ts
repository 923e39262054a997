import { createPoints } from '@/test/support/coordinates';
import { flushPromises } from '@/test/support/flushPromises';
import {
  endWalk,
  getEarnedIds,
  launchApp,
  launchWithWorkouts,
  recordLine,
  relaunchApp,
  TEST_SUMMIT,
} from '@/test/support/progress';
import { createWorkout } from '@/test/support/workouts';

const PARK = { summits: [TEST_SUMMIT] };

function createEastLine(startM: number, endM: number, northM = 0) {
  return createPoints([startM, northM], [endM, northM]);
}

async function walkOverSummit() {
  const app = await launchApp(PARK);
  await recordLine(app, createEastLine(-100, 100));

  return app;
}

describe('a walk in progress', () => {
  it('earns an Ethel as soon as it comes within 30 m', async () => {
    const app = await launchApp(PARK);

    await recordLine(app, createEastLine(-100, -28));

    expect(app.stores.progress.getState().liveAward).toEqual({ summitId: 'summit' });
    expect(getEarnedIds(app)).toEqual(['summit']);
  });

  it('earns nothing by passing at 31 m', async () => {
    const app = await launchApp(PARK);

    await recordLine(app, createEastLine(-100, 100, 31));

    expect(getEarnedIds(app)).toEqual([]);
  });

  it('plays one success haptic for a summit', async () => {
    const app = await walkOverSummit();

    expect(app.services.haptics.playedKinds.filter((kind) => kind === 'success')).toHaveLength(1);
  });

  it('does not announce an Ethel that is already earned', async () => {
    const app = await launchWithWorkouts(PARK, createWorkout(createEastLine(-100, 100)));

    await recordLine(app, createEastLine(-100, 100));

    expect(app.stores.progress.getState().liveAward).toBeNull();
  });

  it('earns nothing while paused across the top', async () => {
    const app = await launchApp(PARK);
    await recordLine(app, createEastLine(-100, -40));

    app.stores.session.getState().pauseWalk();
    await recordLine(app, createEastLine(-40, 40));
    app.stores.session.getState().resumeWalk();
    await recordLine(app, createEastLine(40, 100));

    expect(getEarnedIds(app)).toEqual([]);
  });

  it('earns nothing in the first seconds of a ride', async () => {
    const app = await launchApp(PARK);
    await recordLine(app, createEastLine(-300, -150));

    await recordLine(app, createEastLine(-150, 800), 30);

    expect(getEarnedIds(app)).toEqual([]);
  });

  it('earns an Ethel passed in a short burst, once the burst is over', async () => {
    const app = await launchApp(PARK);
    await recordLine(app, createEastLine(-150, 100), 30);

    await recordLine(app, createEastLine(100, 200));

    expect(getEarnedIds(app)).toEqual(['summit']);
  });

  it('keeps the badge when the app is killed before End', async () => {
    const app = await walkOverSummit();
    await flushPromises();

    expect(getEarnedIds(await relaunchApp(app))).toEqual(['summit']);
  });

  it('keeps the same badge when the ended walk is counted', async () => {
    const app = await walkOverSummit();
    const liveBadges = app.stores.progress.getState().badgesByRefId;

    await endWalk(app);

    expect(app.stores.progress.getState().badgesByRefId).toBe(liveBadges);
  });

  it('leaves no award to announce on the next walk', async () => {
    const app = await walkOverSummit();

    await endWalk(app);

    expect(app.stores.progress.getState().liveAward).toBeNull();
  });
});
