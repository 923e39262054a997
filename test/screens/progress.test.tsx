import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { CoverageSheet } from '@/components/coverage/CoverageSheet';
import { ParkMap } from '@/components/map/ParkMap';
import { SHEET_HANDLE_HEIGHT } from '@/components/ui/sheetStyles';
import { getBounds } from '@/domain/geo/bounds';
import type { FakeHealthStore } from '@/test/fakes/fakeHealthStore';
import { FakeMapLine, FakeMapView } from '@/test/fakes/fakeMapRenderer';
import { createPoint, createPoints } from '@/test/support/coordinates';
import { setFontScale } from '@/test/support/fontScale';
import {
  addWorkouts,
  createParkServices,
  createRightOfWay,
  TEST_SUMMIT,
  type ProgressApp,
} from '@/test/support/progress';
import { pressControl, renderApp, settleApp } from '@/test/support/renderApp';
import { createWorkout } from '@/test/support/workouts';

const FOOTPATH_LINE = createPoints([0, 0], [500, 0]);
const BRIDLEWAY_LINE = createPoints([0, 1000], [1500, 1000]);
const PARK = {
  summits: [TEST_SUMMIT],
  rightsOfWay: [
    createRightOfWay('footpath', FOOTPATH_LINE),
    createRightOfWay('bridleway', BRIDLEWAY_LINE, 'bridleway'),
  ],
};

async function renderParkApp(healthChanges: Partial<FakeHealthStore> = {}): Promise<ProgressApp> {
  const services = createParkServices(PARK);
  Object.assign(services.healthStore, healthChanges);

  return { park: PARK, services, stores: await renderApp(services) };
}

function getShape(lineId: string): unknown {
  return screen.UNSAFE_getAllByType(FakeMapLine).find(({ props }) => props.id === lineId)?.props.shape;
}

function tapPathAt(northM: number): Promise<void> {
  return settleApp(() => screen.UNSAFE_getAllByType(FakeMapView).at(-1)?.props.onPress(createPoint(250, northM)));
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

    await tapPathAt(northM);

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
    expect(screen.getByText(expectedProgress)).toBeOnTheScreen();
  });

  it('announces a tapped path', async () => {
    await openCoverageAfter(FOOTPATH_LINE);

    await tapPathAt(1000);

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'Public bridleway · 1.5 km. Not walked yet',
    );
  });

  it('hides its sheet while a path is selected, when text is large', async () => {
    setFontScale(2);
    await openCoverageAfter(FOOTPATH_LINE);

    await tapPathAt(0);

    expect(screen.queryByTestId('coverage-percent')).not.toBeOnTheScreen();
  });

  it('announces a failed read', async () => {
    const { services } = await openCoverageAfter(FOOTPATH_LINE);
    services.healthStore.isFailing = true;

    await pressControl('Refresh from Health');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Couldn’t read Apple Health');
  });

  it('announces the summary of the first import', async () => {
    await openCoverageAfter(FOOTPATH_LINE);

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('1 Ethel found in 1 walk');
  });

  it('brings the paths of a newly imported walk into view', async () => {
    const app = await openCoverageAfter();
    const showTarget = jest.spyOn(screen.UNSAFE_getAllByType(ParkMap).at(-1)?.props.controller, 'showTarget');

    await settleApp(() => addWorkouts(app, createWorkout(FOOTPATH_LINE)));

    expect(showTarget).toHaveBeenLastCalledWith({ bounds: getBounds(FOOTPATH_LINE) });
  });

  it('leaves a block that would cover most of the map out of its collapsed sheet', async () => {
    await openCoverageAfter(FOOTPATH_LINE);

    fireEvent(screen.getByTestId('coverage-percent'), 'layout', { nativeEvent: { layout: { height: 300 } } });
    fireEvent(screen.getByText(/^Refreshed/), 'layout', { nativeEvent: { layout: { height: 900 } } });

    expect(screen.UNSAFE_getByType(CoverageSheet).props.collapsedHeight).toBe(SHEET_HANDLE_HEIGHT + 300);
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
