import { getBounds } from '@/domain/geo/bounds';
import { formatCoveragePercent } from '@/domain/progress/coverage';
import { getCoverageView } from '@/domain/progress/coverageMap';
import type { Workout } from '@/domain/progress/types';
import { getWalkGains } from '@/domain/progress/walkGains';
import { createPoint, createPoints } from '@/test/support/coordinates';
import {
  addWorkouts,
  AUGUST,
  createRightOfWay,
  JULY,
  JUNE,
  launchApp,
  launchWithWorkouts,
  loadDetails,
  TEST_SUMMIT,
} from '@/test/support/progress';
import { createWorkout } from '@/test/support/workouts';

const FOOTPATH = createRightOfWay('footpath', createPoints([0, 0], [1000, 0]));
const BRIDLEWAY = createRightOfWay('bridleway', createPoints([0, 2000], [0, 2500]), 'bridleway');
const PARK = { rightsOfWay: [FOOTPATH, BRIDLEWAY], summits: [TEST_SUMMIT] };

/** It also matches the 25 m beyond each of its ends. */
function createFootpathWorkout(startM: number, endM: number, startedAt = JUNE): Workout {
  return createWorkout(createPoints([startM, 0], [endM, 0]), { startedAt });
}

async function findWalkedIds(...workouts: Workout[]): Promise<string[]> {
  const details = await loadDetails(await launchWithWorkouts(PARK, ...workouts));

  return details.walkedRightsOfWay.map(({ id }) => id);
}

describe('a right of way', () => {
  it('does not count with 79% of it walked', async () => {
    expect(await findWalkedIds(createFootpathWorkout(0, 765))).toEqual([]);
  });

  it('counts with 81% of it walked', async () => {
    expect(await findWalkedIds(createFootpathWorkout(0, 785))).toEqual(['footpath']);
  });

  it('counts after opposite halves on two days', async () => {
    expect(await findWalkedIds(createFootpathWorkout(0, 500), createFootpathWorkout(1000, 500, JULY))).toEqual([
      'footpath',
    ]);
  });

  it('does not count after the same half twice', async () => {
    expect(await findWalkedIds(createFootpathWorkout(0, 500), createFootpathWorkout(500, 0, JULY))).toEqual([]);
  });

  it.each([
    [24, ['footpath', 'bridleway']],
    [26, []],
  ])('with a track %i m to its north or east gives %j', async (offsetM, expectedIds) => {
    const northOfFootpath = createWorkout(createPoints([0, offsetM], [1000, offsetM]));
    const eastOfBridleway = createWorkout(createPoints([offsetM, 2000], [offsetM, 2500]));

    expect(await findWalkedIds(northOfFootpath, eastOfBridleway)).toEqual(expectedIds);
  });

  it('of 500 m does not count when it is only crossed', async () => {
    expect(await findWalkedIds(createWorkout(createPoints([-300, 2250], [300, 2250])))).toEqual([]);
  });

  it('is not painted along a pause', async () => {
    const before = createFootpathWorkout(0, 400, '2026-06-06T09:00:00Z').trackPoints;
    const after = createFootpathWorkout(600, 1000, '2026-06-06T09:08:00Z').trackPoints;
    const workout = createWorkout([], {
      trackPoints: [...before, ...after],
      pauses: [[before[before.length - 1][2], after[0][2]]],
    });

    const details = await loadDetails(await launchWithWorkouts(PARK, workout));

    expect(details.walkedByRowId.get('footpath')?.walkedLengthM).toBeCloseTo(850, 0);
  });

  it('is dated by the walk that takes it to 80%, in any import order', async () => {
    const app = await launchWithWorkouts(
      PARK,
      createFootpathWorkout(0, 1000, AUGUST),
      createFootpathWorkout(500, 1000, JULY),
      createFootpathWorkout(0, 500, JUNE),
    );

    expect((await loadDetails(app)).walkedByRowId.get('footpath')?.firstWalkedAt).toBe(JULY);
  });

  it('is found by a tap within the given radius, and not beyond it', async () => {
    const app = await launchApp(PARK);
    await loadDetails(app);
    const { findRightOfWay } = app.stores.progress.getState();

    expect([39, 41].map((northM) => findRightOfWay(createPoint(500, northM), 40)?.id)).toEqual(['footpath', undefined]);
  });
});

describe('coverage', () => {
  it('acceptance check 9: after Refresh, another app’s workout along a footpath shades it and raises the percentage', async () => {
    const app = await launchApp(PARK);
    const before = await loadDetails(app);
    app.services.healthStore.addWorkout(createWorkout(FOOTPATH.geometry.coordinates, { sourceName: 'Strava' }));

    await app.stores.health.getState().refreshHealth();

    expect(before.coverage.all.fraction).toBe(0);
    expect(app.stores.progress.getState().details).toMatchObject({
      walkedRightsOfWay: [FOOTPATH],
      coverage: { all: { fraction: expect.closeTo(2 / 3) } },
    });
  });

  it('credits the whole of a right of way, to its own kind', async () => {
    const { coverage } = await loadDetails(await launchWithWorkouts(PARK, createFootpathWorkout(0, 785)));

    expect([coverage.footpath.fraction, coverage.bridleway.fraction]).toEqual([1, 0]);
  });

  it('keeps the identity of the walked list when a walk completes nothing', async () => {
    const app = await launchWithWorkouts(PARK, createFootpathWorkout(0, 1000));
    const before = await loadDetails(app);

    await addWorkouts(app, createFootpathWorkout(0, 500, JULY));

    expect((await loadDetails(app)).walkedRightsOfWay).toBe(before.walkedRightsOfWay);
  });

  it('fits the map to walked paths at opposite ends of the park', () => {
    const lines = [createPoints([0, -25_000], [500, -25_000]), createPoints([0, 25_000], [500, 25_000])];

    const view = getCoverageView(lines.map((line, index) => createRightOfWay(`path-${index}`, line)));

    expect(view).toEqual({ bounds: getBounds(lines.flat()) });
  });

  it.each([
    [0, '0.0%'],
    [0.0238, '2.4%'],
    [0.9999, '99.9%'],
    [1, '100.0%'],
  ])('shows a fraction of %d as %s', (fraction, expectedText) => {
    expect(formatCoveragePercent(fraction)).toBe(expectedText);
  });
});

describe('the gain of a planned route', () => {
  async function measureGainM(endM: number, ...workouts: Workout[]): Promise<number> {
    const { stores } = await launchWithWorkouts(PARK, ...workouts);

    return Math.round(await stores.progress.getState().measureGainM(createPoints([0, 0], [endM, 0])));
  }

  it('is the length of the unwalked rights of way on it', async () => {
    expect(await measureGainM(1000)).toBe(1000);
  });

  it('omits a right of way that is already walked', async () => {
    expect(await measureGainM(1000, createFootpathWorkout(0, 1000))).toBe(0);
  });

  it('includes a right of way that it would complete', async () => {
    expect(await measureGainM(500, createFootpathWorkout(500, 1000))).toBe(1000);
  });
});

describe('the gains of a finished walk', () => {
  async function findGains(workout: Workout, ...otherWorkouts: Workout[]) {
    const app = await launchWithWorkouts(PARK, workout, ...otherWorkouts);

    return getWalkGains(workout.healthUuid, await loadDetails(app), app.stores.progress.getState().badgesByRefId);
  }

  it('omit what later walks added', async () => {
    const laterWorkout = createWorkout(BRIDLEWAY.geometry.coordinates, { startedAt: JULY });

    expect(await findGains(createFootpathWorkout(0, 1000), laterWorkout)).toMatchObject({
      newBadges: [{ refId: 'summit' }],
      gainedLengthM: FOOTPATH.lengthM,
      coverageFraction: expect.closeTo(2 / 3),
    });
  });

  it('omit what earlier walks had earned', async () => {
    expect(await findGains(createFootpathWorkout(0, 1000, JULY), createFootpathWorkout(0, 1000))).toMatchObject({
      newBadges: [],
      repeatedSummitIds: ['summit'],
      gainedLengthM: 0,
    });
  });

  it('stay with the walk when another app began recording it a minute earlier', async () => {
    const gains = await findGains(
      createFootpathWorkout(0, 1000, '2026-06-06T09:01:00Z'),
      createFootpathWorkout(0, 1000, '2026-06-06T09:00:00Z'),
    );

    expect(gains).toMatchObject({ newBadges: [{ refId: 'summit' }], gainedLengthM: FOOTPATH.lengthM });
  });
});
