import { getCoordinateAtDistance, measureLine } from '@/domain/geo/line';
import type { Coordinate } from '@/domain/geo/types';

import type { AppDriver } from '@/dev/browser/appDriver';
import type { Scene } from '@/dev/screenshots/scene';
import { NAMED_POSITIONS } from '@/dev/simulation/devOptions';

const WALK_ID = 'mam-tor-great-ridge';
const LOSE_HILL: Coordinate = [-1.7713, 53.3649];
const BELOW_THE_RIDGE: Coordinate = [-1.8012, 53.3553];

async function pressStart(app: AppDriver, routeId = WALK_ID): Promise<void> {
  await app.openScreen('WalkDetail', { routeId });
  await app.pressControl('Start walk');
}

async function openGuidance(app: AppDriver, routeId?: string): Promise<void> {
  await pressStart(app, routeId);
  await app.pressControl('Guide on watch');
  await app.waitForText('Sunset');
}

async function setPosition(app: AppDriver, point: Coordinate): Promise<void> {
  await app.runInApp(({ walker }, position) => walker.setPosition(position), point);
  await app.advanceTime(10);
}

async function loseGpsWhileLocked(app: AppDriver): Promise<void> {
  await app.runInApp(({ services }) => services.lifecycle.setForeground(false));
  await app.runInApp(({ walker }) => walker.store.setState({ gpsQuality: 'lost' }));
  await app.advanceTime(120);
  await app.runInApp(({ services }) => services.lifecycle.setForeground(true));
}

async function walkBackwards(app: AppDriver, distanceM: number): Promise<void> {
  const startM = await app.runInApp(({ walker }) => walker.store.getState().distanceAlongM);
  const coordinates = await app.runInApp(
    ({ stores }) => stores.session.getState().activeWalk?.route.geometry.coordinates,
  );
  const line = measureLine(coordinates ?? []);

  for (let walkedM = 10; walkedM <= distanceM; walkedM += 10) {
    await setPosition(app, getCoordinateAtDistance(line, startM - walkedM));
  }
}

export const SCENES: Scene[] = [
  {
    name: 'guidance-walking',
    isMain: true,
    async playScene(app, captureScreen) {
      await openGuidance(app);
      await app.followRoute(6700);
      await captureScreen('guidance');

      await setPosition(app, BELOW_THE_RIDGE);
      await captureScreen('guidance-off-route');

      await app.pressControl(/^Grid reference/);
      await captureScreen('guidance-grid-reference');
      await app.pressControl('Close');

      await app.openScreen('WalkDetail', { routeId: WALK_ID });
      await captureScreen('warning-bar-walk-detail');
      await app.pressControl(/^Return to guidance/);

      await setPosition(app, LOSE_HILL);
      await captureScreen('guidance-jump');

      await app.pressControl('Show more or less');
      await captureScreen('guidance-sheet');

      await app.runInApp(({ services, changePhoneSetting }) =>
        changePhoneSetting(services.notifier, { permission: 'denied' }),
      );
      await app.waitForText('Notifications are off');
      await app.findControl(/^Reverse the route/).scrollIntoViewIfNeeded();
      await captureScreen('guidance-options');
    },
  },
  {
    name: 'guidance-notices',
    devOptions: { timeMs: Date.parse('2027-01-09T13:30:00Z') },
    async playScene(app, captureScreen) {
      await openGuidance(app);
      await captureScreen('guidance-locating');

      await setPosition(app, NAMED_POSITIONS.Edale);
      await captureScreen('guidance-not-on-route');

      await app.followRoute(3000);
      await walkBackwards(app, 100);
      await captureScreen('guidance-wrong-way');

      await app.followRoute(200);
      await loseGpsWhileLocked(app);
      await captureScreen('guidance-weak-signal');

      await app.runInApp(({ walker }) => walker.store.setState({ gpsQuality: 'good' }));
      await app.advanceTime(1);
      await app.pressControl('Pause');
      await app.pressControl('Show the whole route');
      await captureScreen('guidance-paused');

      await app.pressControl('Resume');
      await app.pressControl('Hide guidance');
      await app.followRoute(100);
      await captureScreen('guidance-bar');

      await app.pressControl(/^Return to guidance/);
      await app.followRoute(12_000);
      await captureScreen('guidance-arrived');

      await app.runInApp((controls) =>
        controls.changePhoneSetting(controls.services.location, { permission: 'imprecise' }),
      );
      await captureScreen('guidance-imprecise');

      await app.pressControl('End');
      await captureScreen('guidance-end');
    },
  },
  {
    name: 'guidance-no-position',
    async playScene(app, captureScreen) {
      await loseGpsWhileLocked(app);
      const stage = await app.runInApp(
        ({ stores }) => stores.park.getState().walks.filter(({ circular }) => !circular)[0],
      );
      await openGuidance(app, stage.id);
      await app.pressControl(/^Grid reference/);
      await captureScreen('guidance-no-position');
      await app.pressControl('Close');

      await app.runInApp(({ walker }) => walker.store.setState({ gpsQuality: 'good' }));
      await setPosition(app, stage.endPt);
      await captureScreen('guidance-joined-at-finish');
    },
  },
  {
    name: 'warning-bars',
    async playScene(app, captureScreen) {
      const showToast = () =>
        app.runInApp(({ stores }) => stores.toast.getState().showToast('1 new badge from Apple Health', 'success'));

      await openGuidance(app);
      await app.followRoute(300);
      await app.strayFromRoute();
      await captureScreen('guidance-toast', showToast);

      await app.pressControl('Hide guidance');
      await captureScreen('warning-bar-tabs', showToast);

      await app.openScreen('DrawRoute', {});
      await captureScreen('warning-bar-draw', showToast);
    },
  },
  {
    name: 'guidance-start',
    devOptions: { locationPermission: 'denied', notificationPermission: 'undetermined' },
    async playScene(app, captureScreen) {
      await pressStart(app);
      await captureScreen('start-location-denied');
      await app.pressControl('Not now');

      await app.runInApp(({ services, changePhoneSetting }) => {
        changePhoneSetting(services.location, { permission: 'granted' });
        changePhoneSetting(services.notifier, { promptResult: 'denied' });
      });
      await app.pressControl('Start walk');
      await captureScreen('start-notifications');

      await app.pressControl('Continue');
      await captureScreen('start-notifications-refused');

      await app.pressControl('Start anyway');
      await captureScreen('start-watch');

      await app.pressControl('Phone only');
      await app.pressControl('Hide guidance');
      await pressStart(app, await app.runInApp(({ stores }) => stores.park.getState().walks.at(-1)?.id));
      await captureScreen('start-second-walk');
    },
  },
];
