import './mockMapbox';

import Mapbox, { MapView } from '@rnmapbox/maps';
import { render, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import { File, Paths } from 'expo-file-system';
import * as Location from 'expo-location';

import { mapboxOfflineModule } from '@/modules/mapbox-offline';
import { TEST_MANIFEST } from '@/test/fakes/fakeParkFiles';
import { settleApp } from '@/test/support/renderApp';
import { createWalk } from '@/test/support/routes';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));
jest.mock('expo-linking');
jest.mock('expo-location');
jest.mock('expo-notifications', () => ({}));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('@/modules/health-kit', () => ({ healthModule: { getAccess: async () => 'undetermined' } }));
jest.mock('@/modules/mapbox-offline', () => ({ mapboxOfflineModule: { disconnectNetworkStack: jest.fn() } }));
jest.mock('@/modules/watch-link', () => ({ watchLinkModule: { sendMessage: async () => false } }));

/** The tab navigator ends its first transition on a timer, which must fire inside act. */
const TAB_TRANSITION_MS = 100;

const PARK_FILES = { 'manifest.json': TEST_MANIFEST, 'walks.json': [createWalk()], 'summits.json': [] };

const mapMountSpy = jest.spyOn(MapView.prototype, 'componentDidMount');

async function renderRootComponent(): Promise<void> {
  const [RootComponent] = jest.mocked(registerRootComponent).mock.calls[0];

  render(<RootComponent />);
  await settleApp();
  await settleApp(() => new Promise((resolve) => setTimeout(resolve, TAB_TRANSITION_MS)));
}

beforeAll(() => {
  for (const [fileName, content] of Object.entries(PARK_FILES)) {
    const file = new File(Paths.bundle, 'park', fileName);
    file.create({ intermediates: true });
    file.write(JSON.stringify(content));
  }
  jest.mocked(Location.getForegroundPermissionsAsync).mockResolvedValue({ status: 'undetermined' } as never);

  jest.requireActual('@/index');
});

it('reaches the Map, on bundled tiles', async () => {
  await renderRootComponent();

  const style = JSON.parse(screen.UNSAFE_getByType(MapView).props.styleJSON);
  expect(screen.getByRole('tab', { name: 'Walks', selected: true })).toBeOnTheScreen();
  expect(style.sources.base.tiles).toEqual([expect.stringMatching(/^file:/)]);
});

it('switches off Mapbox’s telemetry and network stack before the first map mounts', async () => {
  await renderRootComponent();

  const [firstMountOrder] = mapMountSpy.mock.invocationCallOrder;
  expect(Mapbox.setTelemetryEnabled).toHaveBeenCalledWith(false);
  expect(jest.mocked(Mapbox.setTelemetryEnabled).mock.invocationCallOrder[0]).toBeLessThan(firstMountOrder);
  expect(jest.mocked(mapboxOfflineModule.disconnectNetworkStack).mock.invocationCallOrder[0]).toBeLessThan(
    firstMountOrder,
  );
});
