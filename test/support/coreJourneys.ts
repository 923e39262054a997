import type { AppDriver } from '@/dev/browser/appDriver';
import { drawStroke } from '@/dev/browser/drawingDriver';
import { NAMED_POSITIONS } from '@/dev/simulation/devOptions';
import { getCoordinateAtDistance, measureLine } from '@/domain/geo/line';
import type { Coordinate } from '@/domain/geo/types';

import type { OpenApp } from './browserApp';

const TURN_INSTRUCTION_PATTERN = /^(Turn|Bear) (left|right)/;

async function searchForPlace(app: AppDriver, placeName: string): Promise<void> {
  await app.page.getByRole('searchbox').fill(placeName);
  await app.page
    .getByRole('button', { name: new RegExp(`^${placeName}`) })
    .first()
    .click();
}

/** The first 1 km of a bundled walk from Edale, as a rough stroke with one point each 100 m. */
async function createStrokeFromEdale(app: AppDriver): Promise<Coordinate[]> {
  const [walk] = await app.runInApp(({ stores }) =>
    stores.park.getState().walks.filter(({ startName }) => startName === 'Edale'),
  );
  const line = measureLine(walk.geometry.coordinates);

  return Array.from({ length: 11 }, (_, index) => getCoordinateAtDistance(line, index * 100));
}

/** The core job, from end to end. It runs on the sample data and on the real data. */
export function defineCoreJourneyTests(openApp: OpenApp): void {
  it('finds a walk over Mam Tor from Castleton, warns once off route, and ends with a summary', async () => {
    const app = await openApp();
    await searchForPlace(app, 'Castleton');
    await app.pressControl('List');
    await app.pressControl(/^Mam Tor and the Great Ridge/);
    await app.pressControl('Start walk');
    await app.pressControl('Guide on watch');
    await app.followRoute(1000);

    await app.strayFromRoute();
    await app.waitForText('Off route');
    await app.followRoute(50);
    await app.findText('Off route').waitFor({ state: 'hidden' });

    await app.pressControl('End');
    await app.pressControl('End walk');
    await app.waitForText('Saved to Apple Health');
    expect(await app.runInApp(({ services }) => services.watchLink.hapticCount)).toBe(1);
  });

  it('draws a snapped route from Edale, saves it, and follows it with turns', async () => {
    const app = await openApp({ position: NAMED_POSITIONS.Edale, watchStatus: 'notPaired' });
    await searchForPlace(app, 'Edale');
    await app.pressControl('Add a route');
    await app.pressControl(/^Draw a route/);

    await drawStroke(app, await createStrokeFromEdale(app));
    await app.pressControl('Save');
    await app.page.getByLabel('Route name').fill('From Edale');
    await app.pressControl('Save');
    await app.pressControl('Start walk');
    await app.followRoute(20);

    await app.waitForText(TURN_INSTRUCTION_PATTERN);
    const routes = await app.runInApp(({ stores }) => stores.userRoutes.getState().routes);
    expect(routes).toMatchObject([{ name: 'From Edale', snapped: true }]);
  });

  it('acceptance check 1: offline, the map draws its tiles and the app requests nothing but its own files', async () => {
    const app = await openApp();
    await app.runInApp(({ services, changePhoneSetting }) =>
      changePhoneSetting(services.connectivity, { isConnected: false }),
    );

    await searchForPlace(app, 'Bakewell');
    for (const tabName of ['Walks', 'Coverage', 'Badges', 'Settings']) {
      await app.pressControl(tabName);
      await app.waitForRendering();
    }

    const requestedOrigins = app.requestedUrls
      .filter((url) => !url.startsWith('data:'))
      .map((url) => new URL(url).origin);
    expect(new Set(requestedOrigins)).toEqual(new Set([new URL(app.page.url()).origin]));
    expect(app.requestedUrls).toContainEqual(expect.stringMatching(/\/tiles\/\d+\/\d+\/\d+\.webp$/));
  });
}
