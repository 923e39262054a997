import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { navigationRef } from '@/app/navigation/RootNavigator';
import { BADGE_HANDLE_HEIGHT, BadgeSheet } from '@/components/badges/BadgeSheet';
import { AWARD_DURATION_MS } from '@/components/badges/SummitAward';
import { createLineString } from '@/domain/geo/line';
import { getDistanceM } from '@/domain/geo/spherical';
import type { Summit } from '@/domain/park/types';
import { FakeMapLine } from '@/test/fakes/fakeMapRenderer';
import {
  BLACK_EDGE,
  createAscent,
  FIN_COP,
  getPointSouthOf,
  renderEthelApp,
  LOSE_HILL,
  MAM_TOR,
  RIDGE_WALK,
} from '@/test/support/ethelApp';
import { doubleTapControl, openScreen, pressControl, settleApp } from '@/test/support/renderApp';
import { createWalk } from '@/test/support/routes';
import { createWorkout } from '@/test/support/workouts';

const openEthel = ({ id }: Summit) => openScreen('Ethel', { summitId: id });

describe('Ethel screen', () => {
  it.each([
    ['its height and rank', LOSE_HILL, 'Dark Peak · 476 m · 3rd highest'],
    ['its grid reference', MAM_TOR, 'Summit at SK 12768 83615'],
    ['a warning about a distant trig pillar', BLACK_EDGE, 'The trig pillar is not the summit'],
    ['that it is reported private', FIN_COP, 'Reported to be private'],
    ['the walks that climb it', MAM_TOR, /also climbs Lose Hill/],
  ])('shows %s', async (_description, summit, expectedText) => {
    await renderEthelApp();
    await openEthel(summit);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('puts a warning above the other facts', async () => {
    await renderEthelApp();
    await openEthel(FIN_COP);

    const [firstFact] = screen.getAllByText(/^(Summit at|Reported to be private)/);

    expect(firstFact).toHaveTextContent('Reported to be private');
  });

  it('ends its collapsed sheet above a row that does not fit whole', async () => {
    await renderEthelApp();
    await openEthel(MAM_TOR);

    for (const [text, height] of [
      [/ highest$|· Highest$/, 100],
      [/^Summit at/, 60],
      [/^Open access/, 900],
    ] as const) {
      fireEvent(screen.getByText(text), 'layout', { nativeEvent: { layout: { height } } });
    }

    expect(screen.UNSAFE_getByType(BadgeSheet).props.collapsedHeight).toBe(BADGE_HANDLE_HEIGHT + 100 + 60);
  });

  it('draws a circle of 30 m around the summit', async () => {
    await renderEthelApp();
    await openEthel(MAM_TOR);

    const circle = screen.UNSAFE_getAllByType(FakeMapLine).find((line) => line.props.id === 'summit-circle');

    expect(getDistanceM(circle?.props.shape.coordinates[0][7], MAM_TOR.point)).toBeCloseTo(30);
  });

  it('lists every ascent with its source app', async () => {
    await renderEthelApp([
      createAscent(MAM_TOR),
      createAscent(MAM_TOR, { sourceName: 'Strava', startedAt: '2026-08-01T09:00:00.000Z' }),
    ]);
    await openEthel(MAM_TOR);

    const sources = screen.getAllByText(/^Recorded by/).map((text) => text.props.children);

    expect(sources).toEqual(['Recorded by Strava', 'Recorded by Apple Watch']);
  });

  it('shows the closest approach of a walk that missed', async () => {
    await renderEthelApp([createWorkout([getPointSouthOf(MAM_TOR, 400), getPointSouthOf(MAM_TOR, 84.5)])]);
    await openEthel(MAM_TOR);

    expect(screen.getByText('Closest so far: 85 m from the top')).toBeOnTheScreen();
  });

  it('opens Draw Route at the summit', async () => {
    await renderEthelApp();
    await openEthel(MAM_TOR);

    await pressControl('Draw a route here');

    expect(navigationRef.getCurrentRoute()).toMatchObject({ name: 'DrawRoute', params: { center: MAM_TOR.point } });
  });

  it('logs an ascent on the day chosen in the calendar', async () => {
    const { stores } = await renderEthelApp();
    await openEthel(MAM_TOR);

    await pressControl('Log an old ascent');
    await pressControl('Previous year');
    await pressControl('Previous month');
    await pressControl('Friday 26 December 2025');
    await pressControl('Log 26 Dec 2025');

    expect(stores.loggedAscents.getState().ascents).toEqual([{ summitId: MAM_TOR.id, date: '2025-12-26' }]);
  });

  it('logs an ascent without opening Draw Route on a double tap on Log', async () => {
    const { stores } = await renderEthelApp();
    await openEthel(MAM_TOR);
    await pressControl('Log an old ascent');
    await pressControl('Saturday 2 January 2027');

    await doubleTapControl('Log 2 Jan 2027', 'Draw a route here');

    expect(navigationRef.getCurrentRoute()?.name).toBe('Ethel');
    expect(stores.loggedAscents.getState().ascents).toHaveLength(1);
  });

  it('goes back two years for two quick taps on Previous year', async () => {
    await renderEthelApp();
    await openEthel(MAM_TOR);
    await pressControl('Log an old ascent');

    await doubleTapControl('Previous year');

    expect(screen.getByText('2025')).toBeOnTheScreen();
  });

  it('announces the month that the calendar moves to', async () => {
    await renderEthelApp();
    await openEthel(MAM_TOR);
    await pressControl('Log an old ascent');

    await pressControl('Previous month');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('December 2026');
  });

  it('disables tomorrow in the calendar', async () => {
    await renderEthelApp();
    await openEthel(MAM_TOR);

    await pressControl('Log an old ascent');

    expect(screen.getByLabelText('Sunday 10 January 2027')).toBeDisabled();
  });

  it('explains that a day is already logged', async () => {
    const { logAscent } = await renderEthelApp();
    await logAscent(MAM_TOR);
    await openEthel(MAM_TOR);

    await pressControl('Log an old ascent');
    await pressControl('Saturday 2 January 2027');
    await pressControl('Log 2 Jan 2027');

    expect(screen.getByText(/already logged an ascent on that day/)).toBeOnTheScreen();
  });

  it('removes a logged ascent after confirmation', async () => {
    const { logAscent } = await renderEthelApp();
    await logAscent(MAM_TOR);
    await openEthel(MAM_TOR);

    await pressControl('Remove the ascent of 2 Jan 2027');
    await pressControl('Remove');

    expect(screen.queryByText(/Logged by you/)).not.toBeOnTheScreen();
  });
});

describe('summit chip', () => {
  async function approachMamTor(route = RIDGE_WALK) {
    const app = await renderEthelApp();
    await settleApp(() => app.stores.session.getState().startWalk(route));
    await openScreen('Guidance');
    await app.emitFixAt(getPointSouthOf(MAM_TOR, 60));

    async function reachSummit(): Promise<void> {
      for (const distanceM of [48, 36, 24]) await app.emitFixAt(getPointSouthOf(MAM_TOR, distanceM));
    }

    return { ...app, reachSummit };
  }

  it('gives the distance and direction of a nearby Ethel', async () => {
    await approachMamTor();

    expect(screen.getByLabelText('Mam Tor summit, 60 m north')).toBeOnTheScreen();
  });

  it('is hidden while the walk is paused', async () => {
    await approachMamTor();

    await pressControl('Pause');

    expect(screen.queryByLabelText(/Mam Tor summit/)).not.toBeOnTheScreen();
  });

  it('shows the award at the summit', async () => {
    const { reachSummit } = await approachMamTor();

    await reachSummit();

    expect(screen.getByLabelText('Badge earned: Mam Tor. 1 of 4 Ethels')).toBeOnTheScreen();
  });

  it('shows the award below an off-route warning', async () => {
    const distantLine = createLineString([getPointSouthOf(MAM_TOR, 1000), getPointSouthOf(MAM_TOR, 75)]);
    const { emitFixAt } = await approachMamTor(createWalk({ geometry: distantLine }));

    for (const distanceM of [46, 33, 20, 8]) await emitFixAt(getPointSouthOf(MAM_TOR, distanceM));

    const titles = screen.getAllByText(/^(Off route|Badge earned)$/).map((text) => text.props.children);
    expect(titles).toEqual(['Off route', 'Badge earned']);
  });

  it('dismisses the award after its duration', async () => {
    const { services, reachSummit } = await approachMamTor();
    await reachSummit();

    await settleApp(() => services.clock.advanceTime(AWARD_DURATION_MS));

    expect(screen.queryByText('Badge earned')).not.toBeOnTheScreen();
  });

  it('lists the ascent on the Ethel’s page before the walk has ended', async () => {
    const { reachSummit } = await approachMamTor();
    await reachSummit();

    await openEthel(MAM_TOR);

    expect(screen.getByText('The walk that earned the badge')).toBeOnTheScreen();
  });

  it('announces an award earned in the background when the app returns', async () => {
    const { services, reachSummit } = await approachMamTor();
    await settleApp(() => services.lifecycle.setForeground(false));
    await reachSummit();
    jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();

    await settleApp(() => services.lifecycle.setForeground(true));

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Badge earned: Mam Tor. 1 of 4 Ethels');
  });

  it('keeps an award earned in the background until the app returns', async () => {
    const { services, reachSummit } = await approachMamTor();
    await settleApp(() => services.lifecycle.setForeground(false));
    await reachSummit();

    await settleApp(() => services.clock.advanceTime(AWARD_DURATION_MS));
    await settleApp(() => services.lifecycle.setForeground(true));

    expect(screen.getByText('Badge earned')).toBeOnTheScreen();
  });
});
