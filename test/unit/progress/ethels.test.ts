import { ETHELS } from '@/data/ethels';
import { offsetCoordinate } from '@/domain/geo/spherical';
import type { Summit } from '@/domain/park/types';
import { findSummitsOnLine } from '@/domain/progress/summits';
import type { Workout } from '@/domain/progress/types';
import { createPoint, createPoints } from '@/test/support/coordinates';
import {
  addWorkouts,
  AUGUST,
  getEarnedIds,
  JULY,
  JUNE,
  launchWithWorkouts,
  loadDetails,
  relaunchApp,
  TEST_SUMMIT,
} from '@/test/support/progress';
import { createTrackPoints, createWorkout } from '@/test/support/workouts';

const PARK = { summits: [TEST_SUMMIT] };
const OVER_SUMMIT = createPoints([-100, 0], [100, 0]);
const START_MS = Date.parse(JUNE);

/** A straight walk whose nearest point is distanceM from the summit, on a side that differs from summit to summit. */
function createPassingWorkout({ point }: Summit, index: number, distanceM: number): Workout {
  const bearingDeg = index * 37;
  const nearestPoint = offsetCoordinate(point, distanceM, bearingDeg);

  return createWorkout([
    offsetCoordinate(nearestPoint, 70, bearingDeg + 90),
    offsetCoordinate(nearestPoint, 70, bearingDeg - 90),
  ]);
}

/** Two points, 40 m either side of the summit. */
function createStraddlingWorkout(durationS: number, overrides: Partial<Workout> = {}): Workout {
  const trackPoints: Workout['trackPoints'] = [
    [...createPoint(-40, 0), START_MS],
    [...createPoint(40, 0), START_MS + durationS * 1000],
  ];

  return createWorkout([], { trackPoints, ...overrides });
}

describe('each of the 95 Ethels', () => {
  const ethelIds = ETHELS.map(({ id }) => id).sort();

  function passEverySummit(distanceM: number) {
    const workouts = ETHELS.map((summit, index) => createPassingWorkout(summit, index, distanceM));

    return launchWithWorkouts({ summits: ETHELS }, ...workouts);
  }

  it('is earned by a track that passes at 29 m', async () => {
    expect(getEarnedIds(await passEverySummit(29))).toEqual(ethelIds);
  });

  it('is not earned by a track that passes at 31 m', async () => {
    expect(getEarnedIds(await passEverySummit(31))).toEqual([]);
  });

  it.each([
    [29, 95, 0],
    [31, 0, 95],
  ])(
    'keeps the result of a pass at %i m after a recompute from the stored tracks',
    async (distanceM, climbedCount, missedCount) => {
      const app = await passEverySummit(distanceM);
      app.services.healthStore.isFailing = true;

      const details = await loadDetails(await relaunchApp(app, { summits: ETHELS, version: 'second' }));

      expect(Object.keys(details.ascentsBySummitId)).toHaveLength(climbedCount);
      expect(Object.keys(details.closestApproachesBySummitId)).toHaveLength(missedCount);
    },
  );
});

describe('earning an Ethel', () => {
  it('acceptance check 10: a workout passing within 30 m of a summit earns its badge with its date', async () => {
    const workout = createWorkout(createPoints([-100, 20], [100, 20]), { startedAt: JULY });

    const { stores } = await launchWithWorkouts(PARK, workout);

    expect(stores.progress.getState().badgesByRefId.summit).toEqual({
      id: 'ethel-summit',
      kind: 'ethel',
      refId: 'summit',
      earnedAt: JULY,
      sourceWorkoutId: workout.healthUuid,
    });
  });

  it('counts the line between two points 40 m either side of the top', async () => {
    expect(getEarnedIds(await launchWithWorkouts(PARK, createStraddlingWorkout(60)))).toEqual(['summit']);
  });

  it('does not count a pause across the top', async () => {
    const workout = createStraddlingWorkout(60, { pauses: [[START_MS + 10_000, START_MS + 50_000]] });

    expect(getEarnedIds(await launchWithWorkouts(PARK, workout))).toEqual([]);
  });

  it('does not count a long gap across the top', async () => {
    expect(getEarnedIds(await launchWithWorkouts(PARK, createStraddlingWorkout(181)))).toEqual([]);
  });

  it('counts a single point on the top', async () => {
    expect(getEarnedIds(await launchWithWorkouts(PARK, createWorkout([createPoint(10, 0)])))).toEqual(['summit']);
  });

  it.each(['walking', 'hiking', 'running'] as const)('counts %s', async (activity) => {
    expect(getEarnedIds(await launchWithWorkouts(PARK, createWorkout(OVER_SUMMIT, { activity })))).toEqual(['summit']);
  });

  it('does not count a cycling workout, however slow', async () => {
    expect(getEarnedIds(await launchWithWorkouts(PARK, createWorkout(OVER_SUMMIT, { activity: 'other' })))).toEqual([]);
  });

  it('does not count driving that was recorded as a hike', async () => {
    const trackPoints = createTrackPoints(createPoints([-1000, 0], [1000, 0]), { speedKmh: 50 });

    expect(getEarnedIds(await launchWithWorkouts(PARK, createWorkout([], { trackPoints })))).toEqual([]);
  });

  it('keeps a step to within 30 m that is smaller than the tolerance of the compact copy', async () => {
    const workout = createWorkout(createPoints([-20, 30.15], [0, 29.85], [20, 30.15]));

    expect(getEarnedIds(await launchWithWorkouts(PARK, workout))).toEqual(['summit']);
  });

  it('does not cut a corner to within 30 m in the compact copy', async () => {
    const workout = createWorkout(createPoints([-4, 29.85], [0, 30.2], [4, 29.85]));

    expect(getEarnedIds(await launchWithWorkouts(PARK, workout))).toEqual([]);
  });

  it.each([
    [JUNE, JULY, AUGUST],
    [AUGUST, JULY, JUNE],
    [JULY, JUNE, AUGUST],
  ])('dates the badge by the earliest ascent when imported as %s, %s, %s', async (...dates) => {
    const app = await launchWithWorkouts(PARK);

    for (const startedAt of dates) await addWorkouts(app, createWorkout(OVER_SUMMIT, { startedAt }));

    expect(app.stores.progress.getState().badgesByRefId.summit?.earnedAt).toBe(JUNE);
  });
});

describe('the history of an Ethel', () => {
  it('lists every ascent with its date and source app, oldest first', async () => {
    const app = await launchWithWorkouts(
      PARK,
      createWorkout(OVER_SUMMIT, { startedAt: JULY, sourceName: 'Strava' }),
      createWorkout(OVER_SUMMIT, { startedAt: JUNE, sourceName: 'Garmin Connect' }),
    );

    expect((await loadDetails(app)).ascentsBySummitId.summit).toMatchObject([
      { climbedAt: JUNE, sourceName: 'Garmin Connect' },
      { climbedAt: JULY, sourceName: 'Strava' },
    ]);
  });

  it('lists one ascent for a walk that two apps recorded', async () => {
    const app = await launchWithWorkouts(
      PARK,
      createWorkout(OVER_SUMMIT, { startedAt: '2026-06-06T09:00:00Z' }),
      createWorkout(OVER_SUMMIT, { startedAt: '2026-06-06T09:00:20Z', sourceName: 'Strava' }),
    );

    expect((await loadDetails(app)).ascentsBySummitId.summit).toHaveLength(1);
  });

  it('gives the closest of the misses under 200 m', async () => {
    const app = await launchWithWorkouts(
      PARK,
      createWorkout(createPoints([-100, 150], [100, 150]), { startedAt: JUNE }),
      createWorkout(createPoints([-100, 80], [100, 80]), { startedAt: JULY }),
    );

    expect((await loadDetails(app)).closestApproachesBySummitId.summit).toMatchObject({
      distanceM: expect.closeTo(80, 0),
      walkedAt: JULY,
    });
  });

  it('gives no closest approach for a miss of 201 m', async () => {
    const app = await launchWithWorkouts(PARK, createWorkout(createPoints([-100, 201], [100, 201])));

    expect((await loadDetails(app)).closestApproachesBySummitId).toEqual({});
  });

  it('gives no closest approach once the summit is climbed', async () => {
    const miss = createWorkout(createPoints([-100, 80], [100, 80]), { startedAt: JULY });

    const app = await launchWithWorkouts(PARK, createWorkout(OVER_SUMMIT), miss);

    expect((await loadDetails(app)).closestApproachesBySummitId).toEqual({});
  });
});

describe('findSummitsOnLine', () => {
  it('lists the summits in walking order', () => {
    const westernSummit = { ...TEST_SUMMIT, id: 'west', point: createPoint(-80, 10) };

    expect(findSummitsOnLine(OVER_SUMMIT, [TEST_SUMMIT, westernSummit])).toEqual([westernSummit, TEST_SUMMIT]);
  });
});
