import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, View } from 'react-native';

import { navigationRef } from '@/app/navigation/RootNavigator';
import { GuidanceMap } from '@/components/guidance/GuidanceMap';
import { RemainingSummary } from '@/components/guidance/RemainingSummary';
import { ParkMap } from '@/components/map/ParkMap';
import { SummaryFooter } from '@/components/summary/SummaryFooter';
import { ActionBar } from '@/components/ui/ActionBar';
import { StatRow } from '@/components/ui/StatRow';
import { SPACING } from '@/constants/theme';
import { createLineString } from '@/domain/geo/line';
import { WALKS_DATASET } from '@/services/parkDatasets';
import { FakeMapView } from '@/test/fakes/fakeMapRenderer';
import { createFakeParkFiles } from '@/test/fakes/fakeParkFiles';
import { createFakeServices, type FakeServices } from '@/test/fakes/fakeServices';
import { createPoint, createPoints } from '@/test/support/coordinates';
import { repeatPoint, samplePath } from '@/test/support/fixes';
import { doubleTapControl, openScreen, pressControl, renderApp, settleApp } from '@/test/support/renderApp';
import { emitFixes, STRAIGHT_WALK } from '@/test/support/sessionDriver';

let services: FakeServices;

beforeEach(() => {
  services = createFakeServices(createFakeParkFiles({ [WALKS_DATASET.fileName]: [STRAIGHT_WALK] }));
  services.watchLink.status = 'notPaired';
});

function walkPath(...offsetsM: [eastM: number, northM: number][]): Promise<void> {
  return settleApp(() => emitFixes(services, samplePath(createPoints(...offsetsM))));
}

function standOffRoute(): Promise<void> {
  return settleApp(() => emitFixes(services, repeatPoint(createPoint(3500, 60), 10)));
}

/** Opens Guidance 3,500 m along route, which by default is 500 m from the finish. */
async function openGuidance(route = STRAIGHT_WALK) {
  const stores = await renderApp(services);
  await settleApp(() => stores.session.getState().startWalk(route));
  await openScreen('Guidance');
  await walkPath([3500, 0]);

  return stores;
}

function getCamera() {
  return screen.UNSAFE_getByType(GuidanceMap).findByType(ParkMap).props.controller.viewport.getState().camera;
}

describe('the banner', () => {
  it('acceptance check 7: 60 m off route for 10 s shows the warning and taps the watch, and returning within 25 m clears it', async () => {
    services.watchLink.status = 'installed';
    await openGuidance();

    await standOffRoute();
    expect(screen.getByText('Off route')).toBeOnTheScreen();
    expect(services.watchLink.hapticCount).toBe(1);

    await walkPath([3500, 24]);
    expect(screen.queryByText('Off route')).toBeNull();
  });

  it('gives the way back in words, on the map and to VoiceOver', async () => {
    await openGuidance();

    await standOffRoute();

    expect(screen.getByText('The route is 60 m to the south')).toBeOnTheScreen();
    expect(screen.getByTestId('map-line-way-back')).toBeOnTheScreen();
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'Off route. The route is 60 m to the south',
    );
  });

  it('offers the reverse of a route that is walked the wrong way', async () => {
    await openGuidance();
    await walkPath([3500, 0], [3400, 0]);

    await pressControl('Walk it in reverse');

    expect(screen.getByRole('summary')).toHaveTextContent(/3\.4 km/);
  });

  it('offers Settings when Precise Location is switched off during the walk', async () => {
    await openGuidance();

    services.location.permission = 'imprecise';
    await settleApp(() => services.lifecycle.setForeground(true));

    expect(screen.getByText('Precise Location is off')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
  });

  it('tells VoiceOver when location is switched off during the walk', async () => {
    await openGuidance();

    services.location.permission = 'denied';
    await settleApp(() => services.lifecycle.setForeground(true));

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'Location is off. No guidance and no warnings',
    );
  });

  it('lets its text grow to 200%', async () => {
    await openGuidance();

    await standOffRoute();

    expect(screen.getByText('The route is 60 m to the south')).toHaveProp('maxFontSizeMultiplier', 2);
  });

  it('ends the walk from the arrival prompt', async () => {
    const { session } = await openGuidance();
    await walkPath([3500, 0], [4000, 0]);

    await pressControl('End and save walk');

    expect(session.getState().endedSessions).toHaveLength(1);
  });
});

describe('another screen, opened during a walk', () => {
  it('shows no bar while the walker is on the route', async () => {
    await openGuidance();

    await openScreen('About');

    expect(screen.queryByRole('button', { name: /^Return to guidance/ })).toBeNull();
  });

  it('shows the off-route warning while a route is being drawn', async () => {
    await openGuidance();
    await openScreen('DrawRoute', {});

    await standOffRoute();

    expect(screen.getByRole('button', { name: /^Return to guidance\. Off route/ })).toBeOnTheScreen();
  });

  it('shows the cause of the haptic for a walk that starts away from its route', async () => {
    const { session } = await renderApp(services);
    await settleApp(() => session.getState().startWalk(STRAIGHT_WALK));
    await openScreen('About');

    await standOffRoute();

    expect(screen.getByRole('button', { name: /Not on the route yet\. The route is 60 m/ })).toBeOnTheScreen();
  });

  it('shows how much of the route was skipped', async () => {
    await openGuidance();
    await openScreen('About');
    await standOffRoute();

    await walkPath([3800, 0]);

    expect(screen.getByRole('button', { name: /Skipped 300 m of the route/ })).toBeOnTheScreen();
  });

  it('leaves the home indicator’s inset to the bar', async () => {
    await openGuidance();
    await openScreen('Summary', { sessionId: 'unknown' });

    await standOffRoute();

    expect(screen.UNSAFE_getByType(SummaryFooter).findByType(ActionBar).findByType(View).props.style).toContainEqual({
      paddingBottom: SPACING.lg,
    });
  });

  it('has notices make room for the bar only while it shows', async () => {
    const { walkBar } = await openGuidance();
    await openScreen('About');
    await standOffRoute();

    fireEvent(screen.getByRole('button', { name: /^Return to guidance/ }), 'layout', {
      nativeEvent: { layout: { height: 82 } },
    });
    expect(walkBar.getState().height).toBe(82);

    await walkPath([3500, 0]);
    expect(walkBar.getState().height).toBe(0);
  });

  it('shows the off-route warning, which returns to the open Guidance screen', async () => {
    await openGuidance();
    await openScreen('About');
    await standOffRoute();

    await pressControl(/^Return to guidance\. Off route/);

    expect(navigationRef.getRootState()?.routes.map(({ name }) => name)).toEqual(['Tabs', 'Guidance']);
  });
});

it('marks the last known position when the phone is unlocked with no GPS', async () => {
  await openGuidance();
  await settleApp(() => services.lifecycle.setForeground(false));

  await settleApp(() => services.lifecycle.setForeground(true));

  expect(screen.getByLabelText('Your last known position')).toBeOnTheScreen();
});

it('mounts the walker’s marker again when the next turn’s appears, so that it stays on top', async () => {
  await openGuidance({
    ...STRAIGHT_WALK,
    turns: [{ index: 1, direction: 'left', text: 'Turn left' }],
    geometry: createLineString(createPoints([0, 0], [4000, 0], [4000, 500])),
  });
  await standOffRoute();
  const markerBeforeTurn = screen.getByLabelText('Your position');

  await walkPath([3500, 0]);

  expect(screen.getByLabelText('Your position') === markerBeforeTurn).toBe(false);
});

describe('the camera', () => {
  it('turns with the heading', async () => {
    await openGuidance();

    act(() => services.location.emitHeading(120));

    expect(getCamera().headingDeg).toBe(120);
  });

  it('stays north up after the compass button', async () => {
    await openGuidance();

    await pressControl('Show north up');
    act(() => services.location.emitHeading(120));

    expect(getCamera().headingDeg).toBe(0);
  });

  it('turns with the heading again after one press of the compass button on the whole route', async () => {
    await openGuidance();
    act(() => services.location.emitHeading(120));
    await pressControl('Show the whole route');

    await pressControl('Turn the map with me');

    expect(getCamera().headingDeg).toBe(120);
  });

  it('stops following after a pan, until it is recentred', async () => {
    await openGuidance();
    const pannedCamera = { ...getCamera(), center: createPoint(0, 0) };

    fireEvent(screen.UNSAFE_getByType(GuidanceMap).findByType(FakeMapView), 'cameraChange', pannedCamera, true);
    await walkPath([3510, 0]);
    expect(getCamera()).toEqual(pannedCamera);

    await pressControl('Recentre on me');
    expect(getCamera().center[0]).toBeCloseTo(createPoint(3510, 0)[0], 6);
  });
});

describe('rendering', () => {
  /** The names of the components that action renders again, found by the new props of their children. */
  function listRenderedComponents(action: () => void): string[] {
    const instances = screen.UNSAFE_root.findAll(() => true);
    const previousProps = instances.map((instance) => instance.props);
    act(action);

    const parentTypes = instances
      .filter((instance, index) => instance.props !== previousProps[index])
      .map(({ parent }) => parent?.type);
    return [...new Set(parentTypes.flatMap((type) => (typeof type === 'function' ? [type.name] : [])))];
  }

  const PARTS = /Screen$|^(Guidance|Walk|Remaining|Upcoming|GridReference|ParkMap|Compass|UserPosition)/;

  it('renders no screen again for a heading update, only the two arrows that show it', async () => {
    await openGuidance();
    act(() => services.location.emitHeading(90));

    const names = listRenderedComponents(() => services.location.emitHeading(120));

    expect(names.filter((name) => PARTS.test(name)).sort()).toEqual(['CompassArrow', 'CompassNeedle']);
  });

  it('renders only the components that display a fix', async () => {
    await openGuidance();

    const names = listRenderedComponents(() => emitFixes(services, [createPoint(3507, 0)]));

    expect(names.filter((name) => PARTS.test(name)).sort()).toEqual([
      'GuidanceBanner',
      'RemainingSummary',
      'UpcomingTurnRow',
      'UserPositionMarker',
    ]);
  });
});

describe('the controls', () => {
  it('opens the grid reference with the age and accuracy of its fix', async () => {
    await openGuidance();
    await settleApp(() => services.clock.advanceTime(120_000));

    await pressControl(/^Grid reference SK \d{3} \d{3}$/);

    expect(screen.getByText(/^Sierra Kilo, /)).toBeOnTheScreen();
    expect(screen.getByText('Updated 2 min ago')).toBeOnTheScreen();
    expect(screen.getByText(/^Accurate to 5 m/)).toBeOnTheScreen();
  });

  it('warns when the finish is after sunset', async () => {
    services.clock.setTime(Date.parse('2027-01-09T16:05Z'));

    await openGuidance();

    expect(screen.getByText('You’re likely to finish after sunset')).toBeOnTheScreen();
  });

  it('gives the time left in place of a finish time that is on a later date', async () => {
    services.clock.setTime(Date.parse('2027-01-09T23:55Z'));

    await openGuidance();

    expect(screen.getByText('Time left')).toBeOnTheScreen();
  });

  it('has nothing to go at the finish of a route whose length is not round', async () => {
    await openGuidance({ ...STRAIGHT_WALK, geometry: createLineString(createPoints([0, 0], [3504, 0])) });

    await walkPath([3504, 0]);

    expect(screen.UNSAFE_getByType(RemainingSummary).findAllByType(StatRow)[0].props.stats[0]).toMatchObject({
      label: 'To go',
      value: '0',
    });
  });

  it('pauses', async () => {
    await openGuidance();

    await pressControl('Pause');

    expect(screen.getByText('Paused')).toBeOnTheScreen();
  });

  it('resumes', async () => {
    await openGuidance();
    await pressControl('Pause');

    await pressControl('Resume');

    expect(screen.queryByText('Paused')).toBeNull();
  });

  it('does not pause again after a double tap on Resume', async () => {
    const { session } = await openGuidance();
    await settleApp(() => session.getState().pauseWalk());

    await doubleTapControl('Resume', 'Pause');

    expect(session.getState().activeWalk?.guidance.state).toBe('active');
  });

  it('reverses once after a double tap', async () => {
    await openGuidance();

    await doubleTapControl(/^Reverse the route/);

    expect(screen.getByRole('summary')).toHaveTextContent(/3\.5 km/);
  });

  it('ends only after confirmation, and then shows the summary', async () => {
    const { session } = await openGuidance();

    await pressControl('End');
    expect(session.getState().activeWalk).not.toBeNull();

    await pressControl('End walk');
    expect(navigationRef.getCurrentRoute()?.name).toBe('Summary');
  });

  it('shows the summary on returning from a screen that opened while the walk was being saved', async () => {
    const { session } = await openGuidance();
    await openScreen('About');
    await settleApp(() => session.getState().endWalk());

    await pressControl('Back');

    expect(navigationRef.getCurrentRoute()?.name).toBe('Summary');
  });

  it('shows the summary of a walk whose route was deleted on the way', async () => {
    const { session, userRoutes } = await renderApp(services);
    const line = { geometry: STRAIGHT_WALK.geometry, offPathRanges: [] };
    await settleApp(async () => {
      const route = await userRoutes.getState().saveRoute({ name: 'Deleted route', source: 'gpx', line });
      await session.getState().startWalk(route);
      await userRoutes.getState().deleteRoute(route.id);
    });
    await openScreen('Guidance');
    await walkPath([3800, 0], [4000, 0]);

    await pressControl('End and save walk');

    expect(screen.getByText('Deleted route')).toBeOnTheScreen();
  });

  it('leaves the screen, and returns by the bar above the tabs', async () => {
    await openGuidance();

    await pressControl('Hide guidance');
    await pressControl(/^Return to guidance/);

    expect(navigationRef.getCurrentRoute()?.name).toBe('Guidance');
  });
});
