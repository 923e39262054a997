import { setUpBrowserApp } from '@/test/support/browserApp';
import { defineCoreJourneyTests } from '@/test/support/coreJourneys';
import { SAMPLE_PARK_DIRECTORY } from '@/test/support/samplePark';

const openApp = setUpBrowserApp(SAMPLE_PARK_DIRECTORY);

defineCoreJourneyTests(openApp);

it('reopens on the walk in progress after a reload', async () => {
  const app = await openApp({ watchStatus: 'notPaired' });
  await app.openScreen('WalkDetail', { routeId: 'mam-tor-great-ridge' });
  await app.pressControl('Start walk');
  await app.followRoute(600);

  await app.relaunchApp();

  await app.findControl('Pause').waitFor();
  const distanceM = await app.runInApp(
    ({ stores }) => stores.session.getState().activeWalk?.guidance.odometer.distanceM,
  );
  expect(distanceM).toBeGreaterThan(500);
});

it('shows the top of a sheet that was scrolled and then collapsed', async () => {
  const app = await openApp();
  await app.openScreen('WalkDetail', { routeId: 'mam-tor-great-ridge' });
  const title = app.page.getByRole('heading', { name: 'Mam Tor and the Great Ridge' });
  await app.waitForRendering();
  const initialBox = await title.boundingBox();
  await app.pressControl('Show more or less');
  await app.waitForRendering();
  await app.page.getByRole('heading').last().scrollIntoViewIfNeeded();

  await app.pressControl('Show more or less');
  await app.waitForRendering();

  expect(await title.boundingBox()).toEqual(initialBox);
});

it('walks off route from the control panel beside the phone frame', async () => {
  const { page } = await openApp();
  await page.setViewportSize({ width: 1200, height: 900 });
  await page.reload();
  const phone = page.frameLocator('iframe');
  await phone.getByRole('button', { name: 'List', exact: true }).click();
  await phone.getByTestId('walk-row').first().click();
  await phone.getByRole('button', { name: 'Start walk' }).click();
  await phone.getByRole('button', { name: 'Guide on watch' }).click();

  await page.getByRole('button', { name: '20×' }).click();
  await page.getByRole('button', { name: 'Stray 60 m' }).click();

  await page.getByText('Off-route wrist taps: 1').waitFor();
  expect(await page.getByLabel('Apple Watch').textContent()).toContain('Off route');
});
