import { screen } from '@testing-library/react-native';

import { BOUNDARY_WALK_ID } from '@/data/badgeRoutes';
import { createLineString, measureLine } from '@/domain/geo/line';
import type { Coordinate } from '@/domain/geo/types';
import type { BadgeRoute } from '@/domain/walks/types';
import { BADGE_ROUTES_DATASET, WALKS_DATASET } from '@/services/parkDatasets';
import { createIncomingFile } from '@/test/fakes/fakeFileExchange';
import { FakeMapLine } from '@/test/fakes/fakeMapRenderer';
import { createFakeParkFiles } from '@/test/fakes/fakeParkFiles';
import { createFakeServices } from '@/test/fakes/fakeServices';
import { createPoints } from '@/test/support/coordinates';
import { createTrackGpx } from '@/test/support/gpx';
import { openScreen, pressControl, renderApp, settleApp } from '@/test/support/renderApp';
import { createWalk } from '@/test/support/routes';
import { createWorkout } from '@/test/support/workouts';

const createLine = (startM: number, endM: number) => createPoints([0, startM], [0, endM]);

function createBadgeRoute(id: string, line: Coordinate[], overrides?: Partial<BadgeRoute>): BadgeRoute {
  const { lengthM } = measureLine(line);

  return {
    id,
    kind: 'route',
    name: id,
    description: '',
    lineSource: 'openStreetMap',
    geometry: createLineString(line),
    lengthM,
    ...overrides,
  };
}

const STAGE_LINES = [createLine(0, 2000), createLine(2000, 4000)];
const STAGE_WALKS = STAGE_LINES.map((line, index) =>
  createWalk({ id: `stage-${index + 1}`, geometry: createLineString(line) }),
);
const BADGE_ROUTES = [
  ...STAGE_WALKS.map(({ id }, index) =>
    createBadgeRoute(id, STAGE_LINES[index], { kind: 'stage', stageNumber: index + 1 }),
  ),
  createBadgeRoute(BOUNDARY_WALK_ID, createLine(0, 4000)),
  createBadgeRoute('gallop', createLine(5000, 7000), { lineSource: 'checkpoints', publishedLengthM: 2000 }),
  createBadgeRoute('challenge', [], { lineSource: 'none', geometry: null, publishedLengthM: 2000 }),
];

async function launchApp(walkedLine?: Coordinate[]) {
  const parkFiles = createFakeParkFiles({
    [BADGE_ROUTES_DATASET.fileName]: BADGE_ROUTES,
    [WALKS_DATASET.fileName]: STAGE_WALKS,
  });
  const services = createFakeServices(parkFiles);
  if (walkedLine) services.healthStore.addWorkout(createWorkout(walkedLine));

  const stores = await renderApp(services);
  const updateDetails = () => settleApp(stores.progress.getState().updateDetails);
  await settleApp(() => stores.health.getState().syncHealth());
  await updateDetails();

  async function importChallengeFile(text: string): Promise<void> {
    services.fileExchange.pickedFile = createIncomingFile('event.gpx', text);
    await openScreen('RouteBadge', { badgeRouteId: 'challenge' });
    await pressControl('Import the organiser’s GPX');
    await updateDetails();
  }

  return { stores, updateDetails, importChallengeFile };
}

describe('route badge collections', () => {
  it.each([
    ['the date of an earned stage', 'stage-1, Stage 1 · 2.0 km, Earned 6 Jun 2026'],
    ['the percentage of a locked stage', 'stage-2, Stage 2 · 2.0 km, 51% walked'],
  ])('shows %s', async (_description, expectedLabel) => {
    await launchApp(createLine(0, 3000));
    await openScreen('Tabs', { screen: 'Badges' });

    await pressControl('Boundary Walk');

    expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
  });

  it('opens a page that asks for the file of an event with no line', async () => {
    await launchApp();
    await openScreen('Tabs', { screen: 'Badges' });

    await pressControl('Routes');
    await pressControl(/Needs a GPX file/);

    expect(screen.getByText('Add the route to start this badge')).toBeOnTheScreen();
  });
});

describe('RouteBadge screen', () => {
  it('draws the walked part, with the 25 m tolerance at its end', async () => {
    await launchApp(createLine(0, 1000));
    await openScreen('RouteBadge', { badgeRouteId: 'stage-1' });

    const walkedLine = screen.UNSAFE_getAllByType(FakeMapLine).find((line) => line.props.id === 'walked');

    expect(measureLine(walkedLine?.props.shape.coordinates[0]).lengthM).toBeCloseTo(1025, -1);
  });

  it('says that a line was made from checkpoints', async () => {
    await launchApp();
    await openScreen('RouteBadge', { badgeRouteId: 'gallop' });

    expect(screen.getByText('Line worked out from the checkpoints')).toBeOnTheScreen();
  });

  it.each([
    ['a route along its own line', 'gallop', 'gallop'],
    ['the whole Boundary Walk at its first locked stage', BOUNDARY_WALK_ID, 'stage-2'],
  ])('starts %s', async (_description, badgeRouteId, expectedRouteId) => {
    const { stores } = await launchApp(STAGE_LINES[0]);
    await settleApp(() => stores.settings.getState().updateSettings({ watchGuidance: 'off' }));
    await openScreen('RouteBadge', { badgeRouteId });

    await pressControl('Start walk');

    expect(stores.session.getState().activeWalk?.route.id).toBe(expectedRouteId);
  });

  it('counts past walks towards an imported line', async () => {
    const { importChallengeFile } = await launchApp(createLine(8000, 10_000));

    await importChallengeFile(createTrackGpx([createLine(8000, 10_000)]));

    expect(await screen.findByText('Earned 6 Jun 2026')).toBeOnTheScreen();
  });

  it.each([
    [
      'a file of the wrong length',
      createTrackGpx([createLine(0, 5000)]),
      /5\.0 km long and the event is about 2\.0 km/,
    ],
    ['a file that is not GPX', '<html></html>', "This file isn't valid GPX"],
  ])('refuses %s', async (_description, fileText, expectedText) => {
    const { importChallengeFile } = await launchApp();

    await importChallengeFile(fileText);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('asks for a file again once the imported line is removed', async () => {
    const { importChallengeFile, updateDetails } = await launchApp();
    await importChallengeFile(createTrackGpx([createLine(8000, 10_000)]));
    await screen.findByText('Line from your GPX file');

    await pressControl('Remove imported line');
    await pressControl('Remove');
    await updateDetails();

    expect(screen.getByText('Needs a GPX file')).toBeOnTheScreen();
  });
});
