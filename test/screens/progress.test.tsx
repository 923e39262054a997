import { fireEvent, screen } from '@testing-library/react-native';

import { SHORT_ATTRIBUTION } from '@/components/map/MapAttribution';
import { FakeMapLine, FakeMapView } from '@/test/fakes/fakeMapRenderer';
import type { FakeHealthStore } from '@/test/fakes/fakeHealthStore';
import { createPoint, createPoints } from '@/test/support/coordinates';
import { setFontScale } from '@/test/support/fontScale';
import {
  addWorkouts,
  createBadgeLine,
  createParkServices,
  createRightOfWay,
  endWalk,
  recordLine,
  TEST_SUMMIT,
  type ProgressApp,
} from '@/test/support/progress';
import { openScreen, pressControl, renderApp, settleApp } from '@/test/support/renderApp';
import { createWalk } from '@/test/support/routes';
import { createWorkout } from '@/test/support/workouts';

const FOOTPATH_LINE = createPoints([0, 0], [500, 0]);
const BRIDLEWAY_LINE = createPoints([0, 1000], [1500, 1000]);
const PARK = {
  summits: [TEST_SUMMIT],
  rightsOfWay: [
    createRightOfWay('footpath', FOOTPATH_LINE),
    createRightOfWay('bridleway', BRIDLEWAY_LINE, 'bridleway'),
  ],
  badgeRoutes: [createBadgeLine('Test Way', BRIDLEWAY_LINE)],
};

async function renderParkApp(healthChanges: Partial<FakeHealthStore> = {}): Promise<ProgressApp> {
  const services = createParkServices(PARK);
  Object.assign(services.healthStore, healthChanges);

  return { park: PARK, services, stores: await renderApp(services) };
}

function getShape(lineId: string): unknown {
  return screen.UNSAFE_getAllByType(FakeMapLine).find(({ props }) => props.id === lineId)?.props.shape;
}

async function finishWalk(app: ProgressApp, line = FOOTPATH_LINE): Promise<void> {
  await settleApp(() => recordLine(app, line).then(() => endWalk(app)));
}

function openLatestSummary({ stores }: ProgressApp): Promise<void> {
  return openScreen('Summary', { sessionId: stores.session.getState().endedSessions[0].id });
}

beforeEach(() => setFontScale(1));

describe('Coverage', () => {
  async function openCoverageAfter(...lines: (typeof FOOTPATH_LINE)[]): Promise<ProgressApp> {
    const app = await renderParkApp();
    await settleApp(() => addWorkouts(app, ...lines.map((line) => createWorkout(line))));
    await pressControl('Coverage');

    return app;
  }

  it('acceptance check 9: Refresh shades a path that another app recorded, and raises the percentage', async () => {
    const { services } = await openCoverageAfter();
    services.healthStore.addWorkout(createWorkout(FOOTPATH_LINE));

    await pressControl('Refresh from Health');

    expect(screen.getByTestId('coverage-percent')).toHaveTextContent('25.0%');
    expect(getShape('walked')).toMatchObject({ features: [{ geometry: { coordinates: FOOTPATH_LINE } }] });
    expect(screen.getByText('Refreshed today at 10:00 · 1 walk')).toBeOnTheScreen();
  });

  it('sends the map nothing on a refresh that finds nothing new', async () => {
    await openCoverageAfter(FOOTPATH_LINE);
    const walkedShape = getShape('walked');

    await pressControl('Refresh from Health');

    expect(getShape('rights-of-way')).toBe('file:///park/rights-of-way.geojson');
    expect(getShape('walked')).toBe(walkedShape);
  });

  it('reads Health once for a double tap on Refresh', async () => {
    const { services } = await openCoverageAfter(FOOTPATH_LINE);
    const readWorkouts = jest.spyOn(services.healthStore, 'readWorkouts');
    const button = screen.getByRole('button', { name: 'Refresh from Health' });

    await settleApp(() => {
      fireEvent.press(button);
      fireEvent.press(button);
    });

    expect(readWorkouts).toHaveBeenCalledTimes(1);
  });

  it('suggests a walk when Health’s walks cover no path', async () => {
    await openCoverageAfter([]);

    await pressControl('Got it');

    expect(screen.getByText('No paths walked yet')).toBeOnTheScreen();
  });

  it('keeps the last coverage when a read fails, and says so', async () => {
    const { services } = await openCoverageAfter(FOOTPATH_LINE);
    services.healthStore.isFailing = true;

    await pressControl('Refresh from Health');

    expect(screen.getByText('Couldn’t read Apple Health')).toBeOnTheScreen();
    expect(screen.getByTestId('coverage-percent')).toHaveTextContent('25.0%');
  });

  it.each([
    [0, 'Public footpath · 500 m', 'First walked 6 Jun 2026'],
    [1000, 'Public bridleway · 1.5 km', '35% done. It counts at 80%.'],
  ])('describes the path tapped %i m north', async (northM, expectedTitle, expectedProgress) => {
    await openCoverageAfter(FOOTPATH_LINE, createPoints([0, 1000], [505, 1000]));

    await settleApp(() => screen.UNSAFE_getAllByType(FakeMapView).at(-1)?.props.onPress(createPoint(250, northM)));

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
    expect(screen.getByText(expectedProgress)).toBeOnTheScreen();
  });

  it('offers Open Settings when Health is denied', async () => {
    const { services } = await renderParkApp({ access: 'denied' });
    await pressControl('Coverage');

    await pressControl('Open Settings');

    expect(services.linkOpener.systemSettingsOpenCount).toBe(1);
  });

  it('asks for Health only after the explanation, and then sums up the import', async () => {
    const { services } = await renderParkApp({ access: 'undetermined' });
    for (const line of [FOOTPATH_LINE, []]) services.healthStore.addWorkout(createWorkout(line));
    await pressControl('Coverage');
    await pressControl('Connect Apple Health');
    expect(services.healthStore.access).toBe('undetermined');

    await pressControl('Continue');

    expect(await screen.findByText('1 Ethel found in 2 walks')).toBeOnTheScreen();
    expect(screen.getByText('1 workout had no route, so couldn’t count.')).toBeOnTheScreen();
  });
});

describe('Summary', () => {
  it('shows the new Ethel, the paths gained and the Health save', async () => {
    const app = await renderParkApp();
    await finishWalk(app);

    await openLatestSummary(app);

    for (const text of ['A new Ethel', 'Test Hill', '0.5 km of new paths', 'Saved to Apple Health']) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  it('shows a new route badge', async () => {
    const app = await renderParkApp();
    await finishWalk(app, BRIDLEWAY_LINE);

    await openLatestSummary(app);

    expect(screen.getByRole('button', { name: 'Test Way, new badge' })).toBeOnTheScreen();
  });

  it('credits the sources of its map', async () => {
    const app = await renderParkApp();
    await finishWalk(app);

    await openLatestSummary(app);

    expect(screen.getByRole('link', { name: SHORT_ATTRIBUTION })).toBeOnTheScreen();
  });

  it('says so when no track was recorded', async () => {
    const app = await renderParkApp();
    await settleApp(() => app.stores.session.getState().startWalk(createWalk()));
    await settleApp(() => endWalk(app));

    await openLatestSummary(app);

    expect(screen.getByText(/^No track was recorded/)).toBeOnTheScreen();
  });

  it.each([1, 2])('saves a walk to Health after a failure, at a font scale of %i', async (fontScale) => {
    setFontScale(fontScale);
    const app = await renderParkApp({ isFailing: true });
    await finishWalk(app);
    await openLatestSummary(app);
    app.services.healthStore.isFailing = false;

    await pressControl('Save now');

    expect(screen.getByText('Saved to Apple Health')).toBeOnTheScreen();
  });

  it('reopens from Past walks', async () => {
    await finishWalk(await renderParkApp());
    await pressControl('Coverage');
    await pressControl('Past walks');

    await pressControl(/Test walk/);

    expect(screen.getByText('A new Ethel')).toBeOnTheScreen();
  });
});
