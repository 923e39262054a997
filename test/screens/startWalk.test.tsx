import { fireEvent, screen } from '@testing-library/react-native';

import { WALKS_DATASET } from '@/services/parkDatasets';
import { createFakeParkFiles } from '@/test/fakes/fakeParkFiles';
import { createFakeServices, type FakeServices } from '@/test/fakes/fakeServices';
import { doubleTapControl, openScreen, pressControl, renderApp } from '@/test/support/renderApp';
import { createWalk } from '@/test/support/routes';
import { STRAIGHT_WALK } from '@/test/support/sessionDriver';

const OTHER_WALK = createWalk({ id: 'other-walk', name: 'Other walk' });

let services: FakeServices;

beforeEach(() => {
  services = createFakeServices(createFakeParkFiles({ [WALKS_DATASET.fileName]: [STRAIGHT_WALK, OTHER_WALK] }));
  services.watchLink.status = 'notPaired';
});

describe('Start walk', () => {
  async function pressStart() {
    const stores = await renderApp(services);
    await openScreen('WalkDetail', { routeId: STRAIGHT_WALK.id });
    await pressControl('Start walk');

    return stores;
  }

  it('asks for location, and then opens Guidance', async () => {
    services.location.permission = 'undetermined';

    await pressStart();

    expect(screen.getByText('Finding your position')).toBeOnTheScreen();
  });

  it.each([
    ['denied', 'Location is off'],
    ['imprecise', 'Precise Location is off'],
  ] as const)('offers Settings when location is %s', async (permission, title) => {
    services.location.permission = permission;
    await pressStart();
    expect(screen.getByText(title)).toBeOnTheScreen();

    await pressControl('Open Settings');

    expect(services.linkOpener.systemSettingsOpenCount).toBe(1);
  });

  it('says what refusing notifications means, and still starts', async () => {
    Object.assign(services.notifier, { permission: 'undetermined', promptResult: 'denied' });
    await pressStart();

    await pressControl('Continue');
    expect(screen.getByText('No warnings while the screen is off')).toBeOnTheScreen();
    await pressControl('Start anyway');

    expect(services.location.isTracking).toBe(true);
  });

  it('does not let a double tap on one question answer the next', async () => {
    Object.assign(services.notifier, { permission: 'undetermined', promptResult: 'denied' });
    services.watchLink.status = 'installed';
    await pressStart();
    await pressControl('Continue');

    await doubleTapControl('Start anyway', 'Phone only');

    expect(screen.getByText('Guide on watch?')).toBeOnTheScreen();
  });

  it('starts one walk after a double tap', async () => {
    const { session } = await renderApp(services);
    await openScreen('WalkDetail', { routeId: STRAIGHT_WALK.id });

    fireEvent.press(screen.getByRole('button', { name: 'Start walk' }));
    await pressControl('Start walk');

    expect(session.getState()).toMatchObject({ activeWalk: { route: { id: STRAIGHT_WALK.id } }, endedSessions: [] });
  });

  it('explains guidance on the watch before launching it', async () => {
    services.watchLink.status = 'installed';
    await pressStart();
    expect(services.watchLink.launchCount).toBe(0);

    await pressControl('Guide on watch');

    expect(services.watchLink.launchCount).toBe(1);
  });

  it.each([
    ['Keep my current walk', STRAIGHT_WALK.id],
    ['End it and start this one', OTHER_WALK.id],
  ])('asks about a walk in progress, and after "%s" follows %s', async (answer, expectedRouteId) => {
    const { session } = await pressStart();
    await openScreen('WalkDetail', { routeId: OTHER_WALK.id });

    await pressControl('Start walk');
    await pressControl(answer);

    expect(session.getState().activeWalk?.route.id).toBe(expectedRouteId);
  });
});
