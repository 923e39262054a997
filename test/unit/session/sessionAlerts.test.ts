import { WEAK_SIGNAL_TIMEOUT_MS } from '@/domain/guidance/guidance';
import { WATCH_ACKNOWLEDGEMENT_TIMEOUT_MS } from '@/store/session/watchObserver';
import { createFakeServices } from '@/test/fakes/fakeServices';
import { createPoints } from '@/test/support/coordinates';
import { createFixes, samplePath } from '@/test/support/fixes';
import { SessionDriver, STRAIGHT_WALK } from '@/test/support/sessionDriver';

async function startInBackground({ isWatchReachable }: { isWatchReachable: boolean }): Promise<SessionDriver> {
  const app = await SessionDriver.startWalk();
  app.services.watchLink.setReachable(isWatchReachable);
  await app.setForeground(false);

  return app;
}

function leaveRoute(app: SessionDriver): Promise<void> {
  return app.walkPath([0, 0], [100, 0], [100, 100]);
}

describe('the watch', () => {
  it('receives the next turn and the distance remaining', async () => {
    const app = await SessionDriver.startWalk();

    await app.walkPath([0, 0], [100, 0]);

    expect(app.services.watchLink.displayedState).toMatchObject({
      phase: 'walking',
      arrow: 'finish',
      distanceToTurnM: expect.closeTo(3900, 0),
      distanceRemainingM: expect.closeTo(3900, 0),
      offRoute: false,
    });
  });

  it('counts down no turn, as the phone does not, while walking parallel at 200 m', async () => {
    const app = await SessionDriver.startWalk();
    await app.walkPath([0, 0], [0, 200]);
    const { sentStates } = app.services.watchLink;
    sentStates.length = 0;

    await app.walkPath([0, 200], [500, 200]);

    expect(new Set(sentStates.map(({ distanceToTurnM }) => distanceToTurnM))).toEqual(new Set([null]));
    expect(app.walk.instruction.kind).toBe('offRoute');
  });

  it('taps once for each departure', async () => {
    const app = await SessionDriver.startWalk();

    await app.walkPath([0, 0], [0, 100], [100, 0], [100, 100]);

    expect(app.services.watchLink.hapticCount).toBe(2);
  });

  it('shows the finished state after End', async () => {
    const app = await SessionDriver.startWalk();

    await app.session.endWalk();

    expect(app.services.watchLink.displayedState?.phase).toBe('finished');
  });

  it('follows a change of units', async () => {
    const app = await SessionDriver.startWalk();

    await app.stores.settings.getState().updateSettings({ units: 'imperial' });

    expect(app.services.watchLink.displayedState?.units).toBe('imperial');
  });

  it.each([
    ['on', 1],
    ['off', 0],
    ['unasked', 0],
  ] as const)('with watchGuidance %s is launched %i times', async (watchGuidance, expectedCount) => {
    const app = await SessionDriver.launchApp();
    await app.stores.settings.getState().updateSettings({ watchGuidance });

    await app.session.startWalk(STRAIGHT_WALK);
    await app.walkPath([0, 0], [10, 0]);

    expect(app.services.watchLink.launchCount).toBe(expectedCount);
  });

  it('is sent the idle state, which ends its workout session, when Guide on watch is switched off', async () => {
    const app = await SessionDriver.startWalk();
    await app.stores.settings.getState().updateSettings({ watchGuidance: 'on' });

    await app.stores.settings.getState().updateSettings({ watchGuidance: 'off' });

    expect(app.services.watchLink.displayedState?.phase).toBe('idle');
  });

  it('is reported when it cannot be launched', async () => {
    const app = await SessionDriver.startWalk();
    jest.spyOn(app.services.watchLink, 'launchWatchApp').mockRejectedValue(new Error('Injected failure'));

    await app.stores.settings.getState().updateSettings({ watchGuidance: 'on' });
    await app.advanceTime(0);

    expect(app.stores.toast.getState().toast?.kind).toBe('error');
  });
});

describe('the watch, when the app is killed during a pause and opened hours later', () => {
  async function relaunchDuringPause(): Promise<SessionDriver> {
    const app = await SessionDriver.startWalk();
    await app.stores.settings.getState().updateSettings({ watchGuidance: 'on' });
    app.session.pauseWalk();
    await app.advanceTime(0);

    return app.relaunchApp(4 * 3_600_000);
  }

  it('shows the walk as paused', async () => {
    const app = await relaunchDuringPause();

    expect(app.services.watchLink.displayedState?.phase).toBe('paused');
  });

  it('is not launched, which would end another app’s workout', async () => {
    const app = await relaunchDuringPause();

    await app.advanceTime(0);

    expect(app.services.watchLink.launchCount).toBe(0);
  });

  it('is launched by Resume', async () => {
    const app = await relaunchDuringPause();

    app.session.resumeWalk();
    await app.advanceTime(0);

    expect(app.services.watchLink.launchCount).toBe(1);
  });
});

describe.each([
  ['a departure', 'Off route', leaveRoute],
  ['a loss of GPS', 'Weak GPS signal', (app: SessionDriver) => app.advanceTime(10 * WEAK_SIGNAL_TIMEOUT_MS)],
])('%s', (_name, title, causeAlert) => {
  it('gives one haptic and no notification in the foreground', async () => {
    const app = await SessionDriver.startWalk();

    await causeAlert(app);

    expect(app.services).toMatchObject({ haptics: { playedKinds: ['warning'] }, notifier: { sentAlerts: [] } });
  });

  it('gives one notification in the background', async () => {
    const app = await startInBackground({ isWatchReachable: false });

    await causeAlert(app);

    expect(app.services).toMatchObject({ haptics: { playedKinds: [] }, notifier: { sentAlerts: [{ title }] } });
  });

  it('gives no notification when the watch acknowledges', async () => {
    const app = await startInBackground({ isWatchReachable: true });

    await causeAlert(app);

    expect(app.services.notifier.sentAlerts).toEqual([]);
  });
});

describe('a notification', () => {
  it('is sent when the watch never answers', async () => {
    const app = await startInBackground({ isWatchReachable: true });
    jest.spyOn(app.services.watchLink, 'sendState').mockReturnValue(new Promise(() => undefined));

    await leaveRoute(app);
    await app.advanceTime(WATCH_ACKNOWLEDGEMENT_TIMEOUT_MS);

    expect(app.services.notifier.sentAlerts).toHaveLength(1);
  });

  it('is sent for the wrong way, for which the watch does not tap', async () => {
    const app = await startInBackground({ isWatchReachable: true });

    await app.walkPath([500, 0], [400, 0]);

    expect(app.services.notifier.sentAlerts).toMatchObject([{ title: 'Wrong way' }]);
  });

  it('is withdrawn on returning to the route', async () => {
    const app = await startInBackground({ isWatchReachable: false });
    await leaveRoute(app);

    await app.walkPath([100, 100], [100, 0]);

    expect(app.services.notifier).toMatchObject({ sentAlerts: [{ title: 'Off route' }], visibleAlertCount: 0 });
  });

  it('is withdrawn on rejoining further along, while the banner says what was skipped', async () => {
    const app = await startInBackground({ isWatchReachable: false });
    await leaveRoute(app);

    await app.walkPath([100, 100], [600, 100], [600, 0]);

    expect(app.services.notifier).toMatchObject({ sentAlerts: [{ title: 'Off route' }], visibleAlertCount: 0 });
  });

  it('is withdrawn by End', async () => {
    const app = await startInBackground({ isWatchReachable: false });
    await leaveRoute(app);

    await app.session.endWalk();

    expect(app.services.notifier).toMatchObject({ sentAlerts: [{ title: 'Off route' }], visibleAlertCount: 0 });
  });
});

it('gives no late alert for a departure that began and ended within one batch of fixes', async () => {
  const services = createFakeServices();
  const addTrackingListener = jest.spyOn(services.location, 'addTrackingListener');
  await SessionDriver.startWalk(STRAIGHT_WALK, services);
  const [deliverFixes] = addTrackingListener.mock.calls[0];

  deliverFixes(createFixes(samplePath(createPoints([0, 0], [0, 100], [50, 0]))));

  expect([services.haptics.playedKinds.length, services.watchLink.hapticCount]).toEqual([0, 0]);
});

it('repeats no alert after a relaunch off route', async () => {
  const app = await SessionDriver.startWalk();
  await leaveRoute(app);

  const relaunched = await app.relaunchApp();
  await relaunched.walkPath([100, 100], [120, 100]);

  expect(relaunched.services.haptics.playedKinds).toEqual([]);
  expect(relaunched.services.watchLink.playedOffRouteEventIds).toEqual(app.services.watchLink.playedOffRouteEventIds);
});
