import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, DeviceEventEmitter, Modal, ScrollView } from 'react-native';

import { navigationRef } from '@/app/navigation/RootNavigator';
import type { Coordinate } from '@/domain/geo/types';
import { createIncomingFile } from '@/test/fakes/fakeFileExchange';
import { createFakeServices, type FakeServices } from '@/test/fakes/fakeServices';
import { createPoints } from '@/test/support/coordinates';
import { createTrackGpx } from '@/test/support/gpx';
import { openScreen, pressControl, renderApp, settleApp } from '@/test/support/renderApp';

const FIRST_SEGMENT = createPoints([0, 0], [2000, 0]);
const DISTANT_SEGMENT = createPoints([2000, 3000], [2000, 4000]);

async function pickGpxFile({ fileExchange }: FakeServices, segments: Coordinate[][]): Promise<void> {
  fileExchange.pickedFile = createIncomingFile('walk.gpx', createTrackGpx(segments, 'Club walk'));

  await pressControl('Add a route');
  await pressControl(/Import GPX/);
  await settleApp();
}

async function launchWithPickedFile(...segments: Coordinate[][]) {
  const services = createFakeServices();
  const { userRoutes } = await renderApp(services);
  await pickGpxFile(services, segments);

  return { services, getRoutes: () => userRoutes.getState().routes };
}

it('acceptance check 6: a file with one point shows "Route too short" and saves nothing', async () => {
  const { getRoutes } = await launchWithPickedFile(createPoints([0, 0]));

  expect(screen.getByText('Route too short')).toBeOnTheScreen();
  expect(getRoutes()).toEqual([]);
});

it('announces why a file was refused', async () => {
  await launchWithPickedFile(createPoints([0, 0], [0, 90_000]));

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('This route is outside the park');
});

it('picks another file after going back from one that is still being read', async () => {
  const { services } = await launchWithPickedFile(createPoints([0, 0]));
  services.fileExchange.pickedFile = { name: 'slow.gpx', sizeBytes: 1, readText: () => new Promise(() => undefined) };
  await pressControl('Try another file');
  await pressControl('Back');

  await pickGpxFile(services, [FIRST_SEGMENT]);

  expect(screen.getByText('Import this route')).toBeOnTheScreen();
});

it('does not save when Done closes the keyboard, which hid the choice of parts', async () => {
  const { getRoutes } = await launchWithPickedFile(FIRST_SEGMENT, DISTANT_SEGMENT);

  await settleApp(() => fireEvent(screen.getByLabelText('Route name'), 'submitEditing'));

  expect(getRoutes()).toEqual([]);
});

it('scrolls past the heading to the name field when the keyboard opens', async () => {
  await launchWithPickedFile(FIRST_SEGMENT);
  fireEvent(screen.getByText('Import this route'), 'layout', { nativeEvent: { layout: { y: 20, height: 150 } } });

  await settleApp(() => DeviceEventEmitter.emit('keyboardDidShow', {}));

  expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({ y: 170 });
});

it('saves the previewed route under the edited name', async () => {
  const { getRoutes } = await launchWithPickedFile(FIRST_SEGMENT);

  fireEvent.changeText(screen.getByDisplayValue('Club walk'), 'Sunday walk');
  await pressControl('Save route');

  expect(getRoutes()).toMatchObject([{ name: 'Sunday walk', source: 'gpx', lengthM: 2000 }]);
});

it('saves once when Save route is tapped twice', async () => {
  const { getRoutes } = await launchWithPickedFile(FIRST_SEGMENT);

  fireEvent.press(screen.getByRole('button', { name: 'Save route' }));
  await pressControl('Save route');

  expect(getRoutes()).toHaveLength(1);
});

it('asks for a name when the field is empty', async () => {
  await launchWithPickedFile(FIRST_SEGMENT);

  fireEvent.changeText(screen.getByDisplayValue('Club walk'), '  ');
  await pressControl('Save route');

  expect(screen.getByText('Give the route a name.')).toBeOnTheScreen();
});

it('saves only the chosen part of a file with a gap', async () => {
  const { getRoutes } = await launchWithPickedFile(FIRST_SEGMENT, DISTANT_SEGMENT);

  await pressControl('Part 2');
  await pressControl('Save route');

  expect(getRoutes()).toMatchObject([{ name: 'Club walk, part 2', lengthM: 1000 }]);
});

it('saves nothing when the preview is cancelled', async () => {
  const { getRoutes } = await launchWithPickedFile(FIRST_SEGMENT);

  await pressControl('Cancel import');

  expect(screen.queryByText('Import this route')).toBeNull();
  expect(getRoutes()).toEqual([]);
});

describe('a file that another app opens', () => {
  function openGpxFile({ fileExchange }: FakeServices): Promise<void> {
    const file = createIncomingFile('walk.gpx', createTrackGpx([DISTANT_SEGMENT], 'Emailed walk'));

    return settleApp(() => fileExchange.openFile(file));
  }

  it('is previewed', async () => {
    const services = createFakeServices();
    await renderApp(services);

    await openGpxFile(services);

    expect(await screen.findByText('Import this route')).toBeOnTheScreen();
  });

  it('replaces an earlier preview and its typed name', async () => {
    const { services } = await launchWithPickedFile(FIRST_SEGMENT);
    fireEvent.changeText(screen.getByDisplayValue('Club walk'), 'Sunday walk');

    await openGpxFile(services);

    expect(await screen.findByDisplayValue('Emailed walk')).toBeOnTheScreen();
  });

  it('is previewed when another screen covers an earlier preview', async () => {
    const { services } = await launchWithPickedFile(FIRST_SEGMENT);
    await openScreen('About');

    await openGpxFile(services);

    expect(navigationRef.getRootState().routes.map((route) => route.name)).toEqual(['Tabs', 'ImportGpx']);
  });

  it('is not covered by a sheet that was open', async () => {
    const services = createFakeServices();
    await renderApp(services);
    await pressControl('More filters');

    await openGpxFile(services);

    expect(screen.UNSAFE_queryByType(Modal)).toBeNull();
  });
});
