import { fireEvent, screen, within } from '@testing-library/react-native';
import { AccessibilityInfo, Modal } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { navigationRef } from '@/app/navigation/RootNavigator';
import { getScreenPoint } from '@/domain/geo/camera';
import { PATH_GRAPH_DATASET } from '@/services/parkDatasets';
import { FakeMapView } from '@/test/fakes/fakeMapRenderer';
import { createFakeParkFiles } from '@/test/fakes/fakeParkFiles';
import { createFakeServices } from '@/test/fakes/fakeServices';
import { createPoint } from '@/test/support/coordinates';
import { setFontScale } from '@/test/support/fontScale';
import { parseLine } from '@/test/support/lineText';
import { createPathParkFiles } from '@/test/support/pathParks';
import { doubleTapControl, MAP_LAYOUT, openScreen, pressControl, renderApp, settleApp } from '@/test/support/renderApp';
import { createTouchEvent } from '@/test/support/taps';

/** 1.4 km along the path, and 1 km between its ends. */
const PATH = '0,0 0,800 600,800';

const CORRUPT_GRAPH_FILES = { [PATH_GRAPH_DATASET.fileName]: new Uint8Array(8) };

const STROKE_TIMEOUT_MS = 10_000;

async function openDrawRoute(services = createFakeServices(createPathParkFiles([parseLine(PATH)]))) {
  const stores = await renderApp(services);
  await openScreen('DrawRoute', { center: createPoint(0, 0) });

  return { services, stores };
}

function getScreenPoints(line: string) {
  const { initialCamera } = screen.UNSAFE_getAllByType(FakeMapView).slice(-1)[0].props;

  return parseLine(line).map((point) => getScreenPoint(point, initialCamera, MAP_LAYOUT));
}

async function drawStroke(line: string): Promise<void> {
  const points = getScreenPoints(line);

  // The first event begins the gesture and activates it, and the others update it.
  await settleApp(() => fireGestureHandler(getByGestureTestId('draw-stroke'), [points[0], ...points]));
  await screen.findByLabelText('End of your route', {}, { timeout: STROKE_TIMEOUT_MS });
}

async function tapPoints(line: string): Promise<void> {
  for (const point of getScreenPoints(line)) {
    await settleApp(() => fireGestureHandler(getByGestureTestId('draw-tap'), [point]));
  }
}

async function saveRoute(name: string): Promise<void> {
  await pressControl('Save');
  fireEvent.changeText(screen.getByLabelText('Route name'), name);
  await pressControl('Save');
}

function getScreenNames(): string[] {
  return navigationRef.getRootState().routes.map((route) => route.name);
}

beforeEach(() => setFontScale(1));

it('acceptance check 4: follows the path between two taps with snapping on', async () => {
  await openDrawRoute();

  await tapPoints('0,0 600,800');

  expect(screen.getByText('1.4 km')).toBeOnTheScreen();
});

it('acceptance check 4: draws straight between two taps with snapping off', async () => {
  await openDrawRoute();

  await pressControl('Snap on');
  await tapPoints('0,0 600,800');

  expect(screen.getByText('1.0 km')).toBeOnTheScreen();
});

describe('a drawn route in the list', () => {
  async function listDrawnRoute(): Promise<void> {
    await openDrawRoute();
    await drawStroke(PATH);
    await saveRoute('Ridge loop');
    await pressControl('Back');
    await pressControl('List');
  }

  it('acceptance check 5: appears once it is saved', async () => {
    await listDrawnRoute();

    expect(screen.getByText('Ridge loop')).toBeOnTheScreen();
  });

  it('acceptance check 5: changes name when it is renamed', async () => {
    await listDrawnRoute();

    await pressControl(/Ridge loop/);
    await pressControl('Rename');
    fireEvent.changeText(screen.getByLabelText('Route name'), 'Great Ridge');
    await pressControl('Save');
    await pressControl('Back');

    expect(screen.getByText('Great Ridge')).toBeOnTheScreen();
    expect(screen.queryByText('Ridge loop')).toBeNull();
  });

  it('acceptance check 5: disappears when it is deleted', async () => {
    await listDrawnRoute();

    await pressControl(/Ridge loop/);
    await pressControl('Delete');
    await pressControl('Delete route');

    expect(getScreenNames()).toEqual(['Tabs']);
    expect(screen.queryByText('Ridge loop')).toBeNull();
  });
});

it('removes a whole stroke with Undo, leaving nothing to save', async () => {
  await openDrawRoute();
  await drawStroke(PATH);

  await pressControl('Undo');

  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

it('removes two steps when Undo is tapped twice quickly', async () => {
  await openDrawRoute();
  await tapPoints('0,0 0,300 0,600 600,800');

  await doubleTapControl('Undo');

  expect(screen.getByText('0.3 km')).toBeOnTheScreen();
});

it('plays a haptic for a point and for its undo', async () => {
  const { services } = await openDrawRoute();

  await tapPoints('0,0');
  await pressControl('Undo');

  expect(services.haptics.playedKinds).toEqual(['selection', 'selection']);
});

it('adds no point for the second tap of a double tap on Keep drawing', async () => {
  await openDrawRoute();
  await tapPoints('0,0 0,300');
  await pressControl('Close');

  await pressControl('Keep drawing');
  fireEvent(screen.getByTestId('drawing-surface'), 'responderGrant', createTouchEvent({ delayMs: 150 }));
  await tapPoints('600,800');

  expect(screen.getByText('0.3 km')).toBeOnTheScreen();
});

it('returns to the start', async () => {
  await openDrawRoute();
  await drawStroke(PATH);

  await pressControl('Return to start');

  expect(screen.getByText('2.8 km')).toBeOnTheScreen();
});

it('says when the route ends at its start', async () => {
  await openDrawRoute();

  await tapPoints('0,0 600,800 0,0');

  expect(screen.getByText('Ends at the start')).toBeOnTheScreen();
});

it('shows the figures in one line at 200% text size', async () => {
  setFontScale(2);
  await openDrawRoute();

  await tapPoints('0,0 600,800');

  expect(screen.getByText(/^1\.4 km · 0 m up · /)).toBeOnTheScreen();
});

it('keeps Return to start off the crosshair at 200% text size', async () => {
  setFontScale(2);
  await openDrawRoute();
  await tapPoints('0,0 600,800');

  await pressControl('Move the map');

  expect(screen.queryByText('Return to start')).toBeNull();
});

it('says why a leg did not snap', async () => {
  await openDrawRoute();

  await tapPoints('0,0 400,300');

  expect(screen.getByText('No path within 50 m')).toBeOnTheScreen();
});

it.each([
  ['0,0 600,800', /Drag to draw/],
  ['0,0 600,800', 'Return to start'],
  ['0,0 400,300', 'No path within 50 m'],
])('after taps at %s, lets %s grow to 200%%', async (taps, text) => {
  setFontScale(2);
  await openDrawRoute();

  await tapPoints(taps);

  expect(screen.getByText(text)).toHaveProp('maxFontSizeMultiplier', 2);
});

describe('VoiceOver', () => {
  it.each([
    ['the first point', '0,0', 'Start added.'],
    ['the new length', '0,0 600,800', 'Route length 1.4 km.'],
    [
      'why a leg did not snap',
      '0,0 400,300',
      'Route length 0.5 km. No path within 50 m. Keep the dashed line if you can walk it, or undo.',
    ],
  ])('announces %s', async (_description, taps, expectedText) => {
    await openDrawRoute();

    await tapPoints(taps);

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(expectedText);
  });

  it('announces that Undo has left nothing', async () => {
    await openDrawRoute();
    await tapPoints('0,0');

    await pressControl('Undo');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      expect.stringMatching(/^Nothing drawn/),
    );
  });
});

it('says what to do when the paths cannot be read', async () => {
  await openDrawRoute(createFakeServices(createFakeParkFiles(CORRUPT_GRAPH_FILES)));

  await tapPoints('0,0');

  expect(screen.getByText(/Try again, or turn Snap off/)).toBeOnTheScreen();
});

it('draws a route with the crosshair and its accessibility actions, without a gesture', async () => {
  await openDrawRoute();

  await pressControl('Move the map');
  await pressControl('Add point here');
  fireEvent(screen.getByLabelText('Where the next point goes'), 'accessibilityAction', {
    nativeEvent: { actionName: 'north' },
  });
  await pressControl('Add point here');

  expect(screen.getByText('0.3 km')).toBeOnTheScreen();
});

it('replaces itself with the page of the saved route', async () => {
  await openDrawRoute();
  await drawStroke(PATH);

  await saveRoute('Ridge loop');

  expect(getScreenNames()).toEqual(['Tabs', 'WalkDetail']);
  expect(screen.getByText('Ridge loop')).toBeOnTheScreen();
});

it('shows a failed save inside the dialog, which would cover a toast', async () => {
  await openDrawRoute(createFakeServices(createFakeParkFiles(CORRUPT_GRAPH_FILES)));
  await pressControl('Snap on');
  await tapPoints('0,0 0,300');

  await saveRoute('Ridge loop');

  expect(within(screen.UNSAFE_getByType(Modal)).getByText(/Couldn’t save this route/)).toBeOnTheScreen();
});

it('saves when Done is pressed on the keyboard', async () => {
  const { stores } = await openDrawRoute();
  await tapPoints('0,0 0,300');
  await pressControl('Save');
  fireEvent.changeText(screen.getByLabelText('Route name'), 'Ridge loop');

  await settleApp(() => fireEvent(screen.getByLabelText('Route name'), 'submitEditing'));

  expect(stores.userRoutes.getState().routes).toMatchObject([{ name: 'Ridge loop' }]);
});

it('returns to the page of an edited route', async () => {
  const { stores } = await openDrawRoute();
  await drawStroke(PATH);
  await saveRoute('Ridge loop');
  await openScreen('DrawRoute', { editedRouteId: stores.userRoutes.getState().routes[0].id });

  await pressControl('Return to start');
  await saveRoute('There and back');

  expect(getScreenNames()).toEqual(['Tabs', 'WalkDetail']);
  expect(stores.userRoutes.getState().routes).toMatchObject([{ name: 'There and back', circular: true }]);
});

it('closes without a question when nothing has been drawn', async () => {
  await openDrawRoute();

  await pressControl('Close');

  expect(getScreenNames()).toEqual(['Tabs']);
});

it('keeps the drawing when the walker declines to discard it', async () => {
  await openDrawRoute();
  await drawStroke(PATH);

  await pressControl('Close');
  await pressControl('Keep drawing');

  expect(screen.getByText('1.4 km')).toBeOnTheScreen();
});

it('closes once the walker confirms discarding', async () => {
  await openDrawRoute();
  await drawStroke(PATH);

  await pressControl('Close');
  await pressControl('Discard');

  expect(getScreenNames()).toEqual(['Tabs']);
});

it('asks before closing while the first tap is still snapping', async () => {
  const { services } = await openDrawRoute();
  services.snapper.snap = () => new Promise(() => undefined);
  await tapPoints('0,0');

  await pressControl('Close');

  expect(screen.getByText('Discard this route?')).toBeOnTheScreen();
});

it('shows the unfinished route after a restart', async () => {
  const { services } = await openDrawRoute();
  await drawStroke(PATH);
  screen.unmount();

  await openDrawRoute(services);

  expect(screen.getByText('Here is your unfinished route')).toBeOnTheScreen();
  expect(screen.getByText('1.4 km')).toBeOnTheScreen();
});
