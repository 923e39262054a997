import { fireEvent, screen } from '@testing-library/react-native';
import { Modal } from 'react-native';

import { navigationRef } from '@/app/navigation/RootNavigator';
import type { Coordinate } from '@/domain/geo/types';
import { createIncomingFile } from '@/test/fakes/fakeFileExchange';
import { createFakeServices, type FakeServices } from '@/test/fakes/fakeServices';
import { createPoints } from '@/test/support/coordinates';
import { createTrackGpx } from '@/test/support/gpx';
import { openScreen, pressControl, renderApp, settleApp } from '@/test/support/renderApp';

const FIRST_SEGMENT = createPoints([0, 0], [2000, 0]);
const DISTANT_SEGMENT = createPoints([2000, 3000], [2000, 4000]);

async function pickGpxFile(...segments: Coordinate[][]) {
  const services = createFakeServices();
  services.fileExchange.pickedFile = createIncomingFile('walk.gpx', createTrackGpx(segments, 'Club walk'));
  const { userRoutes } = await renderApp(services);

  await pressControl('Add a route');
  await pressControl(/Import GPX/);
  await settleApp();

  return { services, getRoutes: () => userRoutes.getState().routes };
}

it('acceptance check 6: a file with one point shows "Route too short" and saves nothing', async () => {
  const { getRoutes } = await pickGpxFile(createPoints([0, 0]));

  expect(screen.getByText('Route too short')).toBeOnTheScreen();
  expect(getRoutes()).toEqual([]);
});

it('saves the previewed route under the edited name', async () => {
  const { getRoutes } = await pickGpxFile(FIRST_SEGMENT);

  fireEvent.changeText(screen.getByDisplayValue('Club walk'), 'Sunday walk');
  await pressControl('Save route');

  expect(getRoutes()).toMatchObject([{ name: 'Sunday walk', source: 'gpx', lengthM: 2000 }]);
});

it('saves once when Save route is tapped twice', async () => {
  const { getRoutes } = await pickGpxFile(FIRST_SEGMENT);

  fireEvent.press(screen.getByRole('button', { name: 'Save route' }));
  await pressControl('Save route');

  expect(getRoutes()).toHaveLength(1);
});

it('asks for a name when the field is empty', async () => {
  await pickGpxFile(FIRST_SEGMENT);

  fireEvent.changeText(screen.getByDisplayValue('Club walk'), '  ');
  await pressControl('Save route');

  expect(screen.getByText('Give the route a name.')).toBeOnTheScreen();
});

it('saves only the chosen part of a file with a gap', async () => {
  const { getRoutes } = await pickGpxFile(FIRST_SEGMENT, DISTANT_SEGMENT);

  await pressControl('Part 2');
  await pressControl('Save route');

  expect(getRoutes()).toMatchObject([{ name: 'Club walk, part 2', lengthM: 1000 }]);
});

it('saves nothing when the preview is cancelled', async () => {
  const { getRoutes } = await pickGpxFile(FIRST_SEGMENT);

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
    const { services } = await pickGpxFile(FIRST_SEGMENT);
    fireEvent.changeText(screen.getByDisplayValue('Club walk'), 'Sunday walk');

    await openGpxFile(services);

    expect(await screen.findByDisplayValue('Emailed walk')).toBeOnTheScreen();
  });

  it('is previewed when another screen covers an earlier preview', async () => {
    const { services } = await pickGpxFile(FIRST_SEGMENT);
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
