import { ETHELS } from '@/data/ethels';
import { offsetCoordinate } from '@/domain/geo/spherical';
import { getEthel } from '@/test/support/ethels';

import type { AppDriver } from '@/dev/browser/appDriver';
import type { Scene } from '@/dev/screenshots/scene';

const MAM_TOR = getEthel('Mam Tor');
const ALL_IDS = ETHELS.map(({ id }) => id);
/** 40 of the 95, spread over every height and region. */
const SPREAD_IDS = ALL_IDS.filter((_id, index) => (index * 40) % ALL_IDS.length < 40);

async function earnEthels(app: AppDriver, summitIds: string[]): Promise<void> {
  await app.runInApp(async ({ addSummitWorkouts, stores }, ids) => {
    await addSummitWorkouts(ids);
    await stores.health.getState().acknowledgeFirstImport();
    stores.toast.getState().hideToast();
  }, summitIds);
}

async function logEthels(app: AppDriver, summitIds: string[]): Promise<void> {
  for (const summitId of summitIds) {
    await app.runInApp(({ stores }, ascent) => stores.loggedAscents.getState().logAscent(ascent), {
      summitId,
      date: '2019-06-01',
    });
  }
}

const openBadges = (app: AppDriver) => app.openScreen('Tabs', { screen: 'Badges' });

async function openEthel(app: AppDriver, name: string): Promise<void> {
  await openBadges(app);
  await app.openScreen('Ethel', { summitId: getEthel(name).id });
}

export const SCENES: Scene[] = [
  {
    name: 'badges-counts',
    isMain: true,
    devOptions: { healthAccess: 'undetermined' },
    async playScene(app, captureScreen) {
      await openBadges(app);
      await captureScreen('badges-0');

      await app.runInApp(({ services }) => services.healthStore.requestAccess());
      await earnEthels(app, SPREAD_IDS.slice(0, 1));
      await captureScreen('badges-1');

      await earnEthels(app, SPREAD_IDS.slice(1));
      await logEthels(app, ALL_IDS.filter((id) => !SPREAD_IDS.includes(id)).slice(0, 12));
      await captureScreen('badges-40');

      await app.pressControl('Show on map');
      await captureScreen('badges-map');
      await app.pressControl('Kinder Scout, Earned');
      await captureScreen('badges-map-selected');

      await earnEthels(
        app,
        ALL_IDS.filter((id) => !SPREAD_IDS.includes(id)),
      );
      await openBadges(app);
      await captureScreen('badges-95');
    },
  },
  {
    name: 'badges-controls',
    async playScene(app, captureScreen) {
      await openBadges(app);
      await earnEthels(app, [MAM_TOR.id, getEthel('Shining Tor').id, getEthel('Higger Tor').id]);
      await logEthels(app, [getEthel('Back Tor').id]);
      await app.pressControl('Sort by: Date');
      await captureScreen('badges-sort');

      await app.pressControl('Height');
      await app.pressControl(/^Eastern Moors, 1 of/);
      await captureScreen('badges-region');

      await app.pressControl(/^Dark Peak, 1 of/);
      await app.page.mouse.wheel(0, 1300);
      await captureScreen('badges-locked-grid');

      await app.page.getByLabel('Search Ethels').fill('tor');
      await captureScreen('badges-search');

      await app.page.getByLabel('Search Ethels').fill('Snowdon');
      await captureScreen('badges-search-empty');
    },
  },
  {
    name: 'badges-health',
    devOptions: { healthAccess: 'denied', locationPermission: 'denied' },
    async playScene(app, captureScreen) {
      await openBadges(app);
      await captureScreen('badges-denied');

      await app.runInApp(({ services, changePhoneSetting }) =>
        changePhoneSetting(services.healthStore, { access: 'granted', isFailing: true }),
      );
      await captureScreen('badges-failed');
    },
  },
  {
    name: 'badges-loading',
    devOptions: { healthAccess: 'undetermined' },
    async playScene(app, captureScreen) {
      await openBadges(app);
      await app.runInApp(({ services, changePhoneSetting }) =>
        changePhoneSetting(services.healthStore, { access: 'granted', readDelayMs: 60_000 }),
      );
      await captureScreen('badges-loading');
    },
  },
  {
    name: 'ethel-page',
    isMain: true,
    async playScene(app, captureScreen) {
      await earnEthels(app, [MAM_TOR.id]);
      await earnEthels(app, [MAM_TOR.id]);
      await logEthels(app, [MAM_TOR.id]);
      await openEthel(app, 'Mam Tor');
      await captureScreen('ethel-earned');

      await app.pressControl('Show more or less');
      await captureScreen('ethel-ascents');

      await app.pressControl('Log an old ascent');
      await app.pressControl('Saturday 2 January 2027');
      await captureScreen('ethel-log');

      await app.pressControl('Log 2 Jan 2027');
      await app.pressControl('Log an old ascent');
      await app.pressControl('Saturday 2 January 2027');
      await app.pressControl('Log 2 Jan 2027');
      await captureScreen('ethel-log-duplicate');

      await app.pressControl('Close');
      await app.findControl(/also climbs/).scrollIntoViewIfNeeded();
      await captureScreen('ethel-walks');

      await app.pressControl('Remove the ascent of 1 Jun 2019');
      await captureScreen('ethel-remove-ascent');
    },
  },
  {
    name: 'ethel-locked',
    async playScene(app, captureScreen) {
      const { point } = getEthel('Black Edge');
      const lineToTrigPillar = [offsetCoordinate(point, 600, 180), offsetCoordinate(point, 149.5, 180)];
      await app.runInApp(({ addWorkouts }, line) => addWorkouts([line]), lineToTrigPillar);
      await openEthel(app, 'Black Edge');
      await captureScreen('ethel-near-miss');

      await logEthels(app, [getEthel('Higher Shelf Stones').id]);
      await openEthel(app, 'Higher Shelf Stones');
      await captureScreen('ethel-logged');

      await openEthel(app, 'Tissington Hill');
      await captureScreen('ethel-private');
      await app.pressControl('Show more or less');
      await captureScreen('ethel-private-expanded');
    },
  },
  {
    name: 'summit-chip',
    isMain: true,
    async playScene(app, captureScreen) {
      await app.runInApp(async ({ stores }, summitId) => {
        const [walk] = stores.park
          .getState()
          .walks.filter(({ summitIds }) => summitIds[0] === summitId)
          .sort((first, second) => first.lengthM - second.lengthM);
        await stores.session.getState().startWalk(walk);
      }, MAM_TOR.id);
      await app.openScreen('Guidance');

      while (!(await app.page.getByLabel('Mam Tor summit').isVisible())) await app.followRoute(200);
      await captureScreen('summit-chip');

      while (!(await app.runInApp(({ stores }) => stores.progress.getState().liveAward))) await app.followRoute(10);
      await captureScreen('summit-award');
    },
  },
];
