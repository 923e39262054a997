import { createLineString } from '@/domain/geo/line';
import type { RouteLine } from '@/domain/walks/types';

import type { Scene } from '@/dev/screenshots/scene';
import { NAMED_POSITIONS } from '@/dev/simulation/devOptions';

const WALK_ID = 'mam-tor-great-ridge';
const LONGEST_NAME = 'Sunday morning loop over the ridge with the dog and the kids';
const MOORLAND_LINE: RouteLine = {
  geometry: createLineString([
    [-1.868, 53.392],
    [-1.835, 53.395],
  ]),
  offPathRanges: [[0, 1]],
};

export const SCENES: Scene[] = [
  {
    name: 'walk-detail-circular',
    isMain: true,
    devOptions: { position: NAMED_POSITIONS.Bakewell },
    async playScene(app, captureScreen) {
      await app.openScreen('WalkDetail', { routeId: WALK_ID });
      await app.waitForText('Directions');
      await captureScreen('walk-detail');

      await app.page.getByRole('slider', { name: 'Elevation profile' }).click();
      await captureScreen('walk-detail-cursor');

      await app.pressControl('Show more or less');
      await captureScreen('walk-detail-expanded');

      await app.findText('Ascent').hover();
      await app.page.mouse.wheel(0, 400);
      await captureScreen('walk-detail-about');

      await app.page.mouse.wheel(0, 2000);
      await captureScreen('walk-detail-features');
    },
  },
  {
    name: 'walk-detail-linear',
    async playScene(app, captureScreen) {
      await app.runInApp(({ stores, services, openScreen }) => {
        services.connectivity.isConnected = false;
        openScreen('WalkDetail', { routeId: stores.park.getState().walks.find(({ kind }) => kind === 'stage')?.id });
      });
      await app.waitForText('Directions');
      await captureScreen('walk-detail-linear');

      await app.pressControl('Reverse direction');
      await app.waitForText('Reversed');
      await captureScreen('walk-detail-offline', () => app.pressControl(/^Drive to/));
    },
  },
  {
    name: 'walk-detail-own-route',
    isMain: true,
    async playScene(app, captureScreen) {
      await app.runInApp(async ({ stores, openScreen }, name) => {
        const { walks } = stores.park.getState();
        const line = walks.find(({ offPathRanges }) => offPathRanges.length > 0) ?? walks[0];
        const route = await stores.userRoutes.getState().saveRoute({ name, source: 'drawn', line });
        openScreen('WalkDetail', { routeId: route.id });
      }, LONGEST_NAME);
      await captureScreen('walk-detail-own-route');

      await app.pressControl('Rename');
      await app.page.getByLabel('Route name').fill('');
      await app.pressControl('Save');
      await captureScreen('walk-detail-rename');
      await app.pressControl('Cancel');

      await app.pressControl('Delete');
      await captureScreen('walk-detail-delete');
    },
  },
  {
    name: 'walk-detail-open-moor',
    async playScene(app, captureScreen) {
      const routeId = await app.runInApp(async ({ stores }, line) => {
        stores.settings.getState().updateSettings({ units: 'imperial' });
        stores.filters.getState().updateFilters({ isOwnRoute: true });
        const route = await stores.userRoutes.getState().saveRoute({ name: 'Across Kinder', source: 'drawn', line });

        return route.id;
      }, MOORLAND_LINE);
      await app.pressControl('List');
      await captureScreen('walks-list-own-route');

      await app.pressControl(/Across Kinder/);
      await app.pressControl('Show more or less');
      await captureScreen('walk-detail-no-car-park');

      await app.findText('Stiles, gates and pubs').scrollIntoViewIfNeeded();
      await captureScreen('walk-detail-no-features');

      await app.runInApp(({ stores }, id) => stores.userRoutes.getState().deleteRoute(id), routeId);
      await captureScreen('walk-detail-deleted');
    },
  },
];
