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
import { createTrackGpx } from '@/test/support/gpx';
import { createBadgeLine, createNorthLine } from '@/test/support/progress';
import { openScreen, pressControl, renderApp, settleApp } from '@/test/support/renderApp';
import { createWalk } from '@/test/support/routes';
import { createWorkout } from '@/test/support/workouts';

const STAGE_LINES = [createNorthLine(0, 2000), createNorthLine(2000, 4000)];
const STAGE_WALKS = STAGE_LINES.map((line, index) =>
  createWalk({ id: `stage-${index + 1}`, geometry: createLineString(line) }),
);
const BADGE_ROUTES: BadgeRoute[] = [
  ...STAGE_WALKS.map(({ id }, index) => ({
    ...createBadgeLine(id, STAGE_LINES[index], 'stage'),
    stageNumber: index + 1,
  })),
  createBadgeLine(BOUNDARY_WALK_ID, createNorthLine(0, 4000)),
  { ...createBadgeLine('gallop', createNorthLine(5000, 7000)), lineSource: 'checkpoints', publishedLengthM: 2000 },
  { ...createBadgeLine('challenge', []), lineSource: 'none', geometry: null, publishedLengthM: 2000 },
];

async function renderRouteBadgeApp(walkedLine?: Coordinate[]) {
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
    await renderRouteBadgeApp(createNorthLine(0, 3000));
    await openScreen('Tabs', { screen: 'Badges' });

    await pressControl('Boundary Walk');

    expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
  });

  it('does not show a stage as started when only the stage before it is walked', async () => {
    await renderRouteBadgeApp(createNorthLine(0, 1990));
    await openScreen('Tabs', { screen: 'Badges' });

    await pressControl('Boundary Walk');

    expect(screen.getByLabelText('stage-2, Stage 2 · 2.0 km, Still to walk')).toBeOnTheScreen();
  });

  it('opens a page that asks for the file of an event with no line', async () => {
    await renderRouteBadgeApp();
    await openScreen('Tabs', { screen: 'Badges' });

    await pressControl('Routes');
    await pressControl(/Needs a GPX file/);

    expect(screen.getByText('Add the route to start this badge')).toBeOnTheScreen();
  });
});

describe('RouteBadge screen', () => {
  it('draws the walked part, with the 25 m tolerance at its end', async () => {
    await renderRouteBadgeApp(createNorthLine(0, 1000));
    await openScreen('RouteBadge', { badgeRouteId: 'stage-1' });

    const walkedLine = screen.UNSAFE_getAllByType(FakeMapLine).find((line) => line.props.id === 'walked');

    expect(measureLine(walkedLine?.props.shape.coordinates[0]).lengthM).toBeCloseTo(1025, -1);
  });

  it('gives the length that is left', async () => {
    await renderRouteBadgeApp(createNorthLine(0, 475));
    await openScreen('RouteBadge', { badgeRouteId: 'stage-1' });

    expect(screen.getByText('1.5 km to go')).toBeOnTheScreen();
  });

  it('gives no length to go once the whole route is walked', async () => {
    await renderRouteBadgeApp(STAGE_LINES[0]);
    await openScreen('RouteBadge', { badgeRouteId: 'stage-1' });

    expect(screen.queryByText(/to go$/)).not.toBeOnTheScreen();
  });

  it('offers the Boundary Walk again once every stage is earned', async () => {
    await renderRouteBadgeApp(createNorthLine(0, 4000));
    await openScreen('RouteBadge', { badgeRouteId: BOUNDARY_WALK_ID });

    expect(screen.getByText('Go round again: stage-1')).toBeOnTheScreen();
    expect(screen.queryByText(/is next/)).not.toBeOnTheScreen();
  });

  it('says so when the route is not in the park data', async () => {
    await renderRouteBadgeApp();
    await openScreen('RouteBadge', { badgeRouteId: 'withdrawn' });

    expect(screen.getByText('This route is no longer on the map')).toBeOnTheScreen();
  });

  it('says that a line was made from checkpoints', async () => {
    await renderRouteBadgeApp();
    await openScreen('RouteBadge', { badgeRouteId: 'gallop' });

    expect(screen.getByText('Line worked out from the checkpoints')).toBeOnTheScreen();
  });

  it.each([
    ['a route along its own line', 'gallop', 'gallop'],
    ['the whole Boundary Walk at its first locked stage', BOUNDARY_WALK_ID, 'stage-2'],
  ])('starts %s', async (_description, badgeRouteId, expectedRouteId) => {
    const { stores } = await renderRouteBadgeApp(STAGE_LINES[0]);
    await settleApp(() => stores.settings.getState().updateSettings({ watchGuidance: 'off' }));
    await openScreen('RouteBadge', { badgeRouteId });

    await pressControl('Start walk');

    expect(stores.session.getState().activeWalk?.route.id).toBe(expectedRouteId);
  });

  it('counts past walks towards an imported line', async () => {
    const { importChallengeFile } = await renderRouteBadgeApp(createNorthLine(8000, 10_000));

    await importChallengeFile(createTrackGpx([createNorthLine(8000, 10_000)]));

    expect(await screen.findByText('Earned 6 Jun 2026')).toBeOnTheScreen();
  });

  it.each([
    [
      'a file of the wrong length',
      createTrackGpx([createNorthLine(0, 5000)]),
      /5\.0 km long and the event is about 2\.0 km/,
    ],
    ['a file that is not GPX', '<html></html>', "This file isn't valid GPX"],
  ])('refuses %s', async (_description, fileText, expectedText) => {
    const { importChallengeFile } = await renderRouteBadgeApp();

    await importChallengeFile(fileText);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('asks for a file again once the imported line is removed', async () => {
    const { importChallengeFile, updateDetails } = await renderRouteBadgeApp();
    await importChallengeFile(createTrackGpx([createNorthLine(8000, 10_000)]));
    await screen.findByText('Line from your GPX file');

    await pressControl('Remove imported line');
    await pressControl('Remove');
    await updateDetails();

    expect(screen.getByText('Needs a GPX file')).toBeOnTheScreen();
  });
});
