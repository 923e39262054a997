import { screen } from '@testing-library/react-native';

import { WRITE_RETRY_DELAY_MS } from '@/store/records/recordStorage';
import { createFakeParkFiles, TEST_MANIFEST } from '@/test/fakes/fakeParkFiles';
import { createFakeServices } from '@/test/fakes/fakeServices';
import { pressControl, renderApp, settleApp } from '@/test/support/renderApp';
import { createWalk } from '@/test/support/routes';

const FAILED_WRITE_TITLE = 'Couldn’t save your latest changes';

async function renderWithFailedWrite() {
  const services = createFakeServices();
  const { settings } = await renderApp(services);
  services.storage.shouldFailWrite = () => true;
  await settleApp(() => settings.getState().updateSettings({ units: 'imperial' }));

  return services;
}

afterEach(() => jest.restoreAllMocks());

it('hides the splash screen once the first screen has rendered', async () => {
  const services = createFakeServices();

  await renderApp(services);

  expect(services.lifecycle.isSplashScreenVisible).toBe(false);
});

it('labels the sample map as not for navigation', async () => {
  await renderApp(createFakeServices(createFakeParkFiles({ 'manifest.json': { ...TEST_MANIFEST, isSample: true } })));

  expect(screen.getByText('Sample map. Not for navigation')).toBeOnTheScreen();
});

it('opens the full credits from the map’s attribution', async () => {
  await renderApp(createFakeServices());

  await pressControl(/OS data © Crown copyright · © OpenStreetMap, ODbL/);

  expect(screen.getByText('Data and credits')).toBeOnTheScreen();
});

it('shows an error when a write fails', async () => {
  await renderWithFailedWrite();

  expect(screen.getByText(FAILED_WRITE_TITLE)).toBeOnTheScreen();
});

it('removes the error once the write has been retried', async () => {
  const { storage, clock } = await renderWithFailedWrite();
  storage.shouldFailWrite = () => false;

  await settleApp(() => clock.advanceTime(WRITE_RETRY_DELAY_MS));

  expect(screen.queryByText(FAILED_WRITE_TITLE)).toBeNull();
});

it('reports stored data that it cannot read', async () => {
  const services = createFakeServices();
  services.storage.items.set('userRoutes', '{"version":1,"val');

  await renderApp(services);

  expect(screen.getByText('Couldn’t read your routes')).toBeOnTheScreen();
});

it('advises a relaunch when a read fails, since the stored data is intact', async () => {
  const services = createFakeServices();
  services.storage.shouldFailRead = (key) => key === 'userRoutes';

  await renderApp(services);

  expect(screen.getByText(/Quit Gritstone and open it again/)).toBeOnTheScreen();
});

it('starts after a failed launch when the walker tries again', async () => {
  const { launch } = await renderApp(createFakeServices());
  await settleApp(() => launch.setState({ status: 'failed' }));

  await pressControl('Try again');

  expect(screen.getByRole('tab', { name: 'Walks' })).toBeOnTheScreen();
});

it('recovers from a rendering error into the walk in progress', async () => {
  const { session, park } = await renderApp(createFakeServices());
  await settleApp(() => session.getState().startWalk(createWalk()));
  jest.spyOn(console, 'error').mockImplementation();
  await settleApp(() => park.setState({ manifest: null }));
  await park.getState().loadPark();

  await pressControl('Reopen Gritstone');

  expect(screen.getByRole('button', { name: 'Pause' })).toBeOnTheScreen();
});
