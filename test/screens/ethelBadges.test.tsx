import { fireEvent, screen } from '@testing-library/react-native';

import { navigationRef } from '@/app/navigation/RootNavigator';
import { AWARD_DURATION_MS } from '@/components/badges/SummitAward';
import { ETHELS } from '@/data/ethels';
import { createLineString } from '@/domain/geo/line';
import { getDistanceM, offsetCoordinate } from '@/domain/geo/spherical';
import type { Coordinate } from '@/domain/geo/types';
import type { Summit } from '@/domain/park/types';
import type { Workout } from '@/domain/progress/types';
import { SUMMITS_DATASET, WALKS_DATASET } from '@/services/parkDatasets';
import { FakeMapLine } from '@/test/fakes/fakeMapRenderer';
import { createFakeParkFiles } from '@/test/fakes/fakeParkFiles';
import { createFakeServices } from '@/test/fakes/fakeServices';
import { getEthel } from '@/test/support/ethels';
import { openScreen, pressControl, renderApp, settleApp } from '@/test/support/renderApp';
import { createWalk } from '@/test/support/routes';
import { createWorkout } from '@/test/support/workouts';

const SUMMITS = ['Mam Tor', 'Lose Hill', 'Black Edge', 'Fin Cop'].map(getEthel);
const [MAM_TOR, LOSE_HILL, BLACK_EDGE, FIN_COP] = SUMMITS;

const getPointSouthOf = ({ point }: Summit, distanceM: number) => offsetCoordinate(point, distanceM, 180);

const RIDGE_WALK = createWalk({
  name: 'The Great Ridge',
  geometry: createLineString([getPointSouthOf(MAM_TOR, 1000), MAM_TOR.point, LOSE_HILL.point]),
  summitIds: [MAM_TOR.id, LOSE_HILL.id],
});

function createAscent(summit: Summit, overrides?: Partial<Workout>): Workout {
  return createWorkout([getPointSouthOf(summit, 100), summit.point], overrides);
}

async function launchApp(workouts: Workout[] = [], summits = SUMMITS) {
  const services = createFakeServices(
    createFakeParkFiles({ [SUMMITS_DATASET.fileName]: summits, [WALKS_DATASET.fileName]: [RIDGE_WALK] }),
  );
  for (const workout of workouts) services.healthStore.addWorkout(workout);

  const stores = await renderApp(services);
  const syncHealth = () => settleApp(() => stores.health.getState().syncHealth());
  await syncHealth();
  await settleApp(stores.health.getState().acknowledgeFirstImport);
  await settleApp(stores.progress.getState().updateDetails);

  const moveTo = (point: Coordinate) =>
    settleApp(() => {
      services.clock.advanceTime(4000);
      services.location.emitFix({ point, accuracyM: 5, timestampMs: services.clock.getTimeMs() });
    });
  const logAscent = ({ id }: Summit) =>
    settleApp(() => stores.loggedAscents.getState().logAscent({ summitId: id, date: '2027-01-02' }));

  return { services, stores, syncHealth, moveTo, logAscent };
}

const openBadges = () => openScreen('Tabs', { screen: 'Badges' });
const openEthel = ({ id }: Summit) => openScreen('Ethel', { summitId: id });

function getGridNames(): string[] {
  return screen.queryAllByLabelText(/^[^,]+, \d+ m, /).map((cell) => cell.props.accessibilityLabel.split(',')[0]);
}

describe('Badges screen', () => {
  it('introduces the badges while none is earned', async () => {
    await launchApp([], ETHELS);
    await openBadges();

    expect(screen.getByText('95 hills, 95 badges')).toBeOnTheScreen();
  });

  it('shows an earned badge with its date', async () => {
    await launchApp([createAscent(MAM_TOR)]);
    await openBadges();

    expect(screen.getByLabelText('Mam Tor, 517 m, Dark Peak, Earned 6 Jun 2026')).toBeOnTheScreen();
  });

  it('celebrates all 95', async () => {
    await launchApp(
      ETHELS.map((summit, index) =>
        createAscent(summit, { startedAt: new Date(Date.UTC(2026, 0, index + 1)).toISOString() }),
      ),
      ETHELS,
    );
    await openBadges();

    expect(screen.getByText('All 95 Ethels climbed')).toBeOnTheScreen();
  });

  it('counts logged Ethels apart from earned ones', async () => {
    const { logAscent } = await launchApp([createAscent(MAM_TOR)]);
    await openBadges();

    await logAscent(LOSE_HILL);

    expect(screen.getByText('1 earned · 1 logged')).toBeOnTheScreen();
  });

  it('names the nearest Ethel still to climb', async () => {
    const { moveTo } = await launchApp([createAscent(MAM_TOR)]);
    await openBadges();

    await moveTo(MAM_TOR.point);

    expect(screen.getByText('Nearest to climb: Lose Hill, 3.1 km away')).toBeOnTheScreen();
  });

  it('filters the grid by a region', async () => {
    await launchApp([createAscent(MAM_TOR)]);
    await openBadges();

    await pressControl('Dark Peak, 1 of 2');

    expect(getGridNames().sort()).toEqual(['Lose Hill', 'Mam Tor']);
  });

  it('searches by name', async () => {
    await launchApp();
    await openBadges();

    await settleApp(() => fireEvent.changeText(screen.getByLabelText('Search Ethels'), 'lose'));

    expect(getGridNames()).toEqual(['Lose Hill']);
  });

  it('says when a search finds nothing', async () => {
    await launchApp();
    await openBadges();

    await settleApp(() => fireEvent.changeText(screen.getByLabelText('Search Ethels'), 'snowdon'));

    expect(screen.getByText('No Ethels found')).toBeOnTheScreen();
  });

  it('applies the chosen sort order', async () => {
    await launchApp([], ETHELS);
    await openBadges();

    await pressControl('Sort by: Date');
    await pressControl('Name');

    // The grid renders only its first rows, and Aleck Low is among the farthest Ethels.
    expect(getGridNames()).toContain('Aleck Low');
  });

  it('offers Open Settings when Health is denied', async () => {
    const { services, syncHealth } = await launchApp([createAscent(MAM_TOR)]);
    services.healthStore.access = 'denied';
    await syncHealth();
    await openBadges();

    expect(screen.getByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
  });
});

describe('Ethel map', () => {
  it('marks all 95', async () => {
    await launchApp([createAscent(MAM_TOR)], ETHELS);
    await openScreen('EthelMap');

    expect(screen.getAllByLabelText(/^[^,]+, (Earned|Still to climb)$/)).toHaveLength(95);
  });

  it('opens the page of a selected Ethel', async () => {
    await launchApp();
    await openScreen('EthelMap');

    await pressControl('Fin Cop, Still to climb');
    await pressControl(/Reported private/);

    expect(navigationRef.getCurrentRoute()).toMatchObject({ name: 'Ethel', params: { summitId: FIN_COP.id } });
  });
});

describe('Ethel screen', () => {
  it.each([
    ['its height and rank', LOSE_HILL, 'Dark Peak · 476 m · 3rd highest'],
    ['its grid reference', MAM_TOR, 'Summit at SK 12768 83615'],
    ['a warning about a distant trig pillar', BLACK_EDGE, 'The trig pillar is not the summit'],
    ['that it is reported private', FIN_COP, 'Reported to be private'],
    ['the walks that climb it', MAM_TOR, /also climbs Lose Hill/],
  ])('shows %s', async (_description, summit, expectedText) => {
    await launchApp();
    await openEthel(summit);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('draws a circle of 30 m around the summit', async () => {
    await launchApp();
    await openEthel(MAM_TOR);

    const circle = screen.UNSAFE_getAllByType(FakeMapLine).find((line) => line.props.id === 'summit-circle');

    expect(getDistanceM(circle?.props.shape.coordinates[0][7], MAM_TOR.point)).toBeCloseTo(30);
  });

  it('lists every ascent with its source app', async () => {
    await launchApp([
      createAscent(MAM_TOR),
      createAscent(MAM_TOR, { sourceName: 'Strava', startedAt: '2026-08-01T09:00:00.000Z' }),
    ]);
    await openEthel(MAM_TOR);

    const sources = screen.getAllByText(/^Recorded by/).map((text) => text.props.children);

    expect(sources).toEqual(['Recorded by Strava', 'Recorded by Apple Watch']);
  });

  it('shows the closest approach of a walk that missed', async () => {
    await launchApp([createWorkout([getPointSouthOf(MAM_TOR, 400), getPointSouthOf(MAM_TOR, 84.5)])]);
    await openEthel(MAM_TOR);

    expect(screen.getByText('Closest so far: 85 m from the top')).toBeOnTheScreen();
  });

  it('opens Draw Route at the summit', async () => {
    await launchApp();
    await openEthel(MAM_TOR);

    await pressControl('Draw a route here');

    expect(navigationRef.getCurrentRoute()).toMatchObject({ name: 'DrawRoute', params: { center: MAM_TOR.point } });
  });

  it('logs an ascent on the day chosen in the calendar', async () => {
    const { stores } = await launchApp();
    await openEthel(MAM_TOR);

    await pressControl('Log an old ascent');
    await pressControl('Previous year');
    await pressControl('Previous month');
    await pressControl('Friday 26 December 2025');
    await pressControl('Log 26 Dec 2025');

    expect(stores.loggedAscents.getState().ascents).toEqual([{ summitId: MAM_TOR.id, date: '2025-12-26' }]);
  });

  it('disables tomorrow in the calendar', async () => {
    await launchApp();
    await openEthel(MAM_TOR);

    await pressControl('Log an old ascent');

    expect(screen.getByLabelText('Sunday 10 January 2027')).toBeDisabled();
  });

  it('explains that a day is already logged', async () => {
    const { logAscent } = await launchApp();
    await logAscent(MAM_TOR);
    await openEthel(MAM_TOR);

    await pressControl('Log an old ascent');
    await pressControl('Saturday 2 January 2027');
    await pressControl('Log 2 Jan 2027');

    expect(screen.getByText(/already logged an ascent on that day/)).toBeOnTheScreen();
  });

  it('removes a logged ascent after confirmation', async () => {
    const { logAscent } = await launchApp();
    await logAscent(MAM_TOR);
    await openEthel(MAM_TOR);

    await pressControl('Remove the ascent of 2 Jan 2027');
    await pressControl('Remove');

    expect(screen.queryByText(/Logged by you/)).not.toBeOnTheScreen();
  });
});

describe('summit chip', () => {
  async function startWalk(route = RIDGE_WALK) {
    const app = await launchApp();
    await settleApp(() => app.stores.session.getState().startWalk(route));
    await openScreen('Guidance');
    await app.moveTo(getPointSouthOf(MAM_TOR, 60));

    async function reachSummit(): Promise<void> {
      for (const distanceM of [48, 36, 24]) await app.moveTo(getPointSouthOf(MAM_TOR, distanceM));
    }

    return { ...app, reachSummit };
  }

  it('gives the distance and direction of a nearby Ethel', async () => {
    await startWalk();

    expect(screen.getByLabelText('Mam Tor summit, 60 m north')).toBeOnTheScreen();
  });

  it('is hidden while the walk is paused', async () => {
    await startWalk();

    await pressControl('Pause');

    expect(screen.queryByLabelText(/Mam Tor summit/)).not.toBeOnTheScreen();
  });

  it('shows the award at the summit', async () => {
    const { reachSummit } = await startWalk();

    await reachSummit();

    expect(screen.getByLabelText('Badge earned: Mam Tor. 1 of 4 Ethels')).toBeOnTheScreen();
  });

  it('shows the award below an off-route warning', async () => {
    const distantLine = createLineString([getPointSouthOf(MAM_TOR, 1000), getPointSouthOf(MAM_TOR, 75)]);
    const { moveTo } = await startWalk(createWalk({ geometry: distantLine }));

    for (const distanceM of [46, 33, 20, 8]) await moveTo(getPointSouthOf(MAM_TOR, distanceM));

    const titles = screen.getAllByText(/^(Off route|Badge earned)$/).map((text) => text.props.children);
    expect(titles).toEqual(['Off route', 'Badge earned']);
  });

  it('dismisses the award after its duration', async () => {
    const { services, reachSummit } = await startWalk();
    await reachSummit();

    await settleApp(() => services.clock.advanceTime(AWARD_DURATION_MS));

    expect(screen.queryByText('Badge earned')).not.toBeOnTheScreen();
  });

  it('keeps an award earned in the background until the app returns', async () => {
    const { services, reachSummit } = await startWalk();
    await settleApp(() => services.lifecycle.setForeground(false));
    await reachSummit();

    await settleApp(() => services.clock.advanceTime(AWARD_DURATION_MS));
    await settleApp(() => services.lifecycle.setForeground(true));

    expect(screen.getByText('Badge earned')).toBeOnTheScreen();
  });
});
