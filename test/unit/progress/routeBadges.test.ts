import type { BadgeRoute } from '@/domain/walks/types';
import {
  createBadgeLine,
  createNorthLine,
  getEarnedIds,
  JULY,
  JUNE,
  launchWithWorkouts,
  loadDetails,
  relaunchApp,
} from '@/test/support/progress';
import { createWorkout } from '@/test/support/workouts';

describe('route and stage badges', () => {
  const park = {
    badgeRoutes: [
      createBadgeLine('stage-1', createNorthLine(0, 1000), 'stage'),
      createBadgeLine('stage-2', createNorthLine(1000, 2000), 'stage'),
      createBadgeLine('whole', createNorthLine(0, 2000)),
    ],
  };

  it('are not earned at 89%', async () => {
    expect(getEarnedIds(await launchWithWorkouts(park, createWorkout(createNorthLine(0, 865))))).toEqual([]);
  });

  it('are earned at 91%', async () => {
    expect(getEarnedIds(await launchWithWorkouts(park, createWorkout(createNorthLine(0, 885))))).toEqual(['stage-1']);
  });

  it('give only that stage for one stage', async () => {
    expect(getEarnedIds(await launchWithWorkouts(park, createWorkout(createNorthLine(2000, 1000))))).toEqual([
      'stage-2',
    ]);
  });

  it('give the whole route at 90% although a stage is short of it', async () => {
    expect(getEarnedIds(await launchWithWorkouts(park, createWorkout(createNorthLine(0, 1800))))).toEqual([
      'stage-1',
      'whole',
    ]);
  });

  it('are dated by the walk that takes them to 90%', async () => {
    const lastWorkout = createWorkout(createNorthLine(0, 1000), { startedAt: JULY });

    const { stores } = await launchWithWorkouts(park, lastWorkout, createWorkout(createNorthLine(1000, 2000)));

    expect(stores.progress.getState().badgesByRefId.whole).toMatchObject({
      kind: 'route',
      earnedAt: JULY,
      sourceWorkoutId: lastWorkout.healthUuid,
    });
  });

  it('report the walked parts while locked', async () => {
    const app = await launchWithWorkouts(park, createWorkout(createNorthLine(225, 575)));

    expect((await loadDetails(app)).badgeRoutes[0]).toMatchObject({
      fraction: expect.closeTo(0.4),
      walkedIntervals: [[expect.closeTo(200, 0), expect.closeTo(600, 0)]],
    });
  });
});

describe('an organiser’s line', () => {
  const event: BadgeRoute = {
    ...createBadgeLine('event', []),
    lineSource: 'none',
    geometry: null,
    lengthM: 2000,
    publishedLengthM: 2000,
  };

  async function importLineAfterWalk(lengthM: number) {
    const app = await launchWithWorkouts({ badgeRoutes: [event] }, createWorkout(createNorthLine(0, 2500)));
    const result = await app.stores.progress.getState().importEventLine('event', createNorthLine(0, lengthM));

    return { app, result };
  }

  it.each([1620, 2380])('is accepted at %i m for a published 2,000 m', async (lengthM) => {
    expect((await importLineAfterWalk(lengthM)).result.ok).toBe(true);
  });

  it.each([1580, 2420])('is refused at %i m for a published 2,000 m', async (lengthM) => {
    const { app, result } = await importLineAfterWalk(lengthM);

    expect(result).toMatchObject({ ok: false, errorCode: 'lengthMismatch', publishedLengthM: 2000 });
    expect(getEarnedIds(app)).toEqual([]);
  });

  it('makes past walks count', async () => {
    const { app } = await importLineAfterWalk(2000);

    expect(app.stores.progress.getState().badgesByRefId.event?.earnedAt).toBe(JUNE);
  });

  it('survives a relaunch', async () => {
    const { app } = await importLineAfterWalk(2000);

    const details = await loadDetails(await relaunchApp(app));

    expect(details.badgeRoutes).toMatchObject([{ hasImportedLine: true, fraction: expect.closeTo(1) }]);
  });

  it('leaves its badge when it is removed', async () => {
    const { app } = await importLineAfterWalk(2000);

    await app.stores.progress.getState().removeEventLine('event');

    expect((await loadDetails(app)).badgeRoutes).toMatchObject([{ hasImportedLine: false, fraction: 0 }]);
    expect(getEarnedIds(app)).toEqual(['event']);
  });
});
