import { screen } from '@testing-library/react-native';

import { createIncomingFile } from '@/test/fakes/fakeFileExchange';
import { createFakeServices } from '@/test/fakes/fakeServices';
import { launchStores } from '@/test/fakes/launchStores';
import { openScreen, pressControl, renderApp, settleApp } from '@/test/support/renderApp';

async function openSettings(services = createFakeServices()) {
  await renderApp(services);
  await pressControl('Settings');

  return services;
}

it('keeps the chosen units after a relaunch', async () => {
  const { storage } = await openSettings();

  await pressControl('Miles and feet');

  const relaunchedStores = await launchStores({ ...createFakeServices(), storage });
  expect(relaunchedStores.settings.getState().units).toBe('imperial');
});

it('opens iOS Settings from a denied permission', async () => {
  const services = createFakeServices();
  services.location.permission = 'denied';
  await openSettings(services);

  await pressControl('Open Settings');

  expect(services.linkOpener.systemSettingsOpenCount).toBe(1);
});

it('shows a permission that changed while the app was in the background', async () => {
  const { notifier, lifecycle } = await openSettings();
  notifier.permission = 'denied';

  await settleApp(() => lifecycle.setForeground(true));

  expect(screen.getByText('Off, so a locked phone can’t warn you')).toBeOnTheScreen();
});

it('says how to install the watch app when the watch lacks it', async () => {
  const services = createFakeServices();
  services.watchLink.status = 'appNotInstalled';

  await openSettings(services);

  expect(screen.getByText('Install Gritstone from the Watch app on this iPhone')).toBeOnTheScreen();
});

it('says when a picked file is not a backup', async () => {
  const { fileExchange } = await openSettings();
  fileExchange.pickedFile = createIncomingFile('notes.json', '{"notes":[]}');

  await pressControl(/Restore a backup/);

  expect(screen.getByText('This isn’t a Gritstone backup')).toBeOnTheScreen();
});

it('hides a dialog while another screen is above its own', async () => {
  const { fileExchange } = await openSettings();
  fileExchange.pickedFile = createIncomingFile('notes.json', '{"notes":[]}');
  await pressControl(/Restore a backup/);

  await openScreen('About');

  expect(screen.queryByText('This isn’t a Gritstone backup', { includeHiddenElements: true })).toBeNull();
});

it('lists each source with its date and attribution', async () => {
  await renderApp(createFakeServices());

  await openScreen('About');

  expect(screen.getByText('OpenStreetMap · 1 Nov 2026')).toBeOnTheScreen();
  expect(screen.getByText('© OpenStreetMap contributors, ODbL')).toBeOnTheScreen();
});
