import type { AppDriver } from '@/dev/browser/appDriver';
import type { Scene } from '@/dev/screenshots/scene';
import { NAMED_POSITIONS } from '@/dev/simulation/devOptions';

async function typeSearch(app: AppDriver, text: string): Promise<void> {
  await app.page.getByRole('searchbox').fill(text);
}

export const SCENES: Scene[] = [
  {
    name: 'walks-browse',
    isMain: true,
    devOptions: { locationPermission: 'undetermined' },
    async playScene(app, captureScreen) {
      await captureScreen('walks-map');

      await app.pressControl('List');
      await captureScreen('walks-list-first-launch');
      await app.pressControl('Map');

      await app.pressControl(/^\d+ walks from Edale/);
      await captureScreen('walks-shared-start');
      await app.pressControl('Close');

      await typeSearch(app, 'mam');
      await app.findControl(/^Mam Tor/).waitFor();
      await captureScreen('walks-search-results');

      await typeSearch(app, 'Castleton');
      await app.page.keyboard.press('Enter');
      await captureScreen('walks-searched-place');

      await app.pressControl('List');
      await captureScreen('walks-list');

      await app.pressControl('More filters');
      await app.pressControl('8–16 km');
      await app.pressControl('Circular');
      await captureScreen('walks-more-filters');
    },
  },
  {
    name: 'walks-map-states',
    isMain: true,
    async playScene(app, captureScreen) {
      await app.waitForRendering();
      await app.page.mouse.click(150, 260);
      await app.pressControl('Add a route');
      await captureScreen('walks-add-route');
      await app.pressControl('Close menu');
      await app.pressControl('Clear search');

      await app.page.mouse.move(200, 400);
      for (let stepIndex = 0; stepIndex < 2; stepIndex++) {
        await app.page.mouse.wheel(0, 2000);
        await app.waitForRendering();
      }
      await captureScreen('walks-clusters');
    },
  },
  {
    name: 'walks-empty',
    async playScene(app, captureScreen) {
      await app.page.getByRole('searchbox').click();
      await captureScreen('walks-search-hints');

      await typeSearch(app, 'zzyzx');
      await app.waitForText('No places found');
      await captureScreen('walks-search-empty');

      await app.page.route('**/postcodes.json*', (route) => route.fulfill({ body: 'Not JSON' }));
      await typeSearch(app, 'S33');
      await app.waitForText('Search didn’t work');
      await captureScreen('walks-search-failed');
      await app.pressControl('Cancel');

      await app.pressControl('Passes pub');
      await app.runInApp(({ stores }) => stores.filters.getState().updateFilters({ isOwnRoute: true }));
      await captureScreen('walks-map-empty');

      await app.pressControl('List');
      await captureScreen('walks-list-empty');

      await app.pressControl(/^More filters/);
      await captureScreen('walks-more-filters-empty');
    },
  },
  {
    name: 'walks-location-denied',
    devOptions: { locationPermission: 'denied' },
    async playScene(app, captureScreen) {
      await app.pressControl('Show my location');
      await captureScreen('walks-map-location-denied');
      await app.pressControl('Not now');

      await app.pressControl('List');
      await captureScreen('walks-list-location-denied');
    },
  },
  {
    name: 'walks-far-away',
    devOptions: { position: NAMED_POSITIONS.London },
    async playScene(app, captureScreen) {
      await app.runInApp(({ stores }) => stores.settings.getState().updateSettings({ units: 'imperial' }));
      await app.pressControl('List');
      await captureScreen('walks-list-far-away-miles');

      await app.pressControl('Map');
      await captureScreen('walks-map-far-away', () => app.pressControl('Show my location'));
    },
  },
];
