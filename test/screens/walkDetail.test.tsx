import { StackActions } from '@react-navigation/native';
import { fireEvent, screen } from '@testing-library/react-native';

import { navigationRef } from '@/app/navigation/RootNavigator';
import { ParkMap } from '@/components/map/ParkMap';
import { MapSheet } from '@/components/ui/MapSheet';
import { SHEET_HANDLE_HEIGHT } from '@/components/ui/sheetStyles';
import { ProfileChart } from '@/components/walks/ProfileChart';
import { ETHELS } from '@/data/ethels';
import { MAP_BOUNDS } from '@/domain/geo/bounds';
import { getScreenPoint } from '@/domain/geo/camera';
import { createLineString } from '@/domain/geo/line';
import { getDistanceM } from '@/domain/geo/spherical';
import type { Coordinate } from '@/domain/geo/types';
import { CAR_PARKS_DATASET, FEATURES_DATASET, SUMMITS_DATASET, WALKS_DATASET } from '@/services/parkDatasets';
import { FakeMapMarker, FakeMapView } from '@/test/fakes/fakeMapRenderer';
import { createFakeParkFiles } from '@/test/fakes/fakeParkFiles';
import { createFakeServices } from '@/test/fakes/fakeServices';
import { createPoint, createPoints } from '@/test/support/coordinates';
import { setFontScale } from '@/test/support/fontScale';
import { MAP_LAYOUT, openScreen, pressControl, renderApp, settleApp } from '@/test/support/renderApp';
import { createCarPark, createFeature, createWalk } from '@/test/support/routes';
import { getRowNames } from '@/test/support/walksScreen';

const [ETHEL] = ETHELS;

/** 4 km due north, the last 500 m of it off path. */
const WALK = createWalk({
  geometry: createLineString(createPoints([0, 0], [0, 3500], [0, 4000])),
  offPathRanges: [[1, 2]],
  offPathLengthM: 500,
  summitIds: [ETHEL.id],
});

const EDITED_LINE = createWalk({ geometry: createLineString(createPoints([0, 0], [2000, 0])) });

const PARK_FILES = {
  [WALKS_DATASET.fileName]: [WALK],
  [SUMMITS_DATASET.fileName]: [ETHEL],
  [CAR_PARKS_DATASET.fileName]: [
    createCarPark(0, 0, { name: 'Mam Nick', operator: 'NT', point: [-1.8, 53.279] }),
    createCarPark(300, 4000, { name: 'Moor top' }),
    createCarPark(0, 2000, { name: 'Halfway' }),
  ],
  [FEATURES_DATASET.fileName]: [
    createFeature('pub', 20, 3000, 'The Anchor'),
    createFeature('gate', 0, 1000),
    createFeature('gate', 0, 1400),
    createFeature('stile', 0, 500),
  ],
};

beforeEach(() => setFontScale(1));

async function renderWalk(parkFiles = PARK_FILES) {
  const services = createFakeServices(createFakeParkFiles(parkFiles));
  const stores = await renderApp(services);
  await openScreen('WalkDetail', { routeId: WALK.id });

  return { services, stores };
}

async function renderUserRoute() {
  const stores = await renderApp(createFakeServices());
  await settleApp(() => stores.userRoutes.getState().saveRoute({ name: 'Ridge loop', source: 'drawn', line: WALK }));
  const routeId = stores.userRoutes.getState().routes[0].id;
  await pressControl('List');
  await pressControl(/Ridge loop/);

  const editedRoute = { id: routeId, name: 'Ridge loop', source: 'drawn', line: EDITED_LINE } as const;

  return { stores, routeId, editRoute: () => settleApp(() => stores.userRoutes.getState().saveRoute(editedRoute)) };
}

async function renameRoute(name: string): Promise<void> {
  await pressControl('Rename');
  fireEvent.changeText(screen.getByDisplayValue('Ridge loop'), name);
  await pressControl('Save');
}

async function deleteRoute(): Promise<void> {
  await pressControl('Delete');
  await pressControl('Delete route');
}

function getMarkerProps(label: string) {
  const markers = screen.UNSAFE_getAllByType(FakeMapMarker);

  return markers.find((marker) => marker.findAllByProps({ 'aria-label': label }).length > 0)?.props;
}

function getMarkerPoint(label: string): Coordinate {
  return getMarkerProps(label)?.point;
}

describe('car parks', () => {
  it.each([
    ['row', /^Mam Nick/],
    ['sign on the map', 'Drive to Mam Nick'],
  ])('acceptance check 11: tapping a car park’s %s opens driving directions in Apple Maps', async (_, controlName) => {
    const { services } = await renderWalk();

    await pressControl(controlName);

    expect(services.linkOpener.openedUrls).toEqual(['http://maps.apple.com/?daddr=53.279,-1.8&dirflg=d']);
  });

  it('shows "Needs a connection" and opens nothing when offline', async () => {
    const { services } = await renderWalk();
    services.connectivity.isConnected = false;

    await pressControl(/^Mam Nick/);

    expect(screen.getByText('Needs a connection')).toBeOnTheScreen();
    expect(services.linkOpener.openedUrls).toEqual([]);
  });

  it('lists only those near either end, with their operator', async () => {
    await renderWalk();

    const details = screen.getAllByText(/from the (start|finish)$/).map((text) => text.props.children);

    expect(details).toEqual(['National Trust · 110 m from the start', '300 m from the finish']);
  });

  it.each([
    { northM: 300, expectedAnchor: 'bottom' },
    { northM: -300, expectedAnchor: 'top' },
  ])('points a sign $northM m north of the start away from the pin', async ({ northM, expectedAnchor }) => {
    await renderWalk({ ...PARK_FILES, [CAR_PARKS_DATASET.fileName]: [createCarPark(0, northM, { name: 'Mam Nick' })] });

    expect(getMarkerProps('Drive to Mam Nick')?.anchor).toBe(expectedAnchor);
  });

  it('says when there is none', async () => {
    await renderWalk({ ...PARK_FILES, [CAR_PARKS_DATASET.fileName]: [] });

    expect(screen.getByText('No car park mapped')).toBeOnTheScreen();
  });
});

describe('the map', () => {
  function getViewport() {
    const [, routeMap] = screen.UNSAFE_getAllByType(ParkMap);

    return routeMap.props.controller.viewport.getState();
  }

  /** The gap between the southern end of the line and the top of the sheet. */
  function getSheetClearancePt(): number {
    const { camera, size, bottomInset } = getViewport();

    return size.height - bottomInset - getScreenPoint(WALK.startPt, camera, size).y;
  }

  function shrinkMap(): void {
    const layout = { ...MAP_LAYOUT, height: MAP_LAYOUT.height - 150 };

    fireEvent(screen.getByTestId('park-map'), 'layout', { nativeEvent: { layout } });
  }

  it('fits the line above the sheet', async () => {
    await renderWalk();

    expect(getSheetClearancePt()).toBeGreaterThan(0);
  });

  it('fits the line again when a warning bar shrinks the screen', async () => {
    await renderWalk();
    const initialClearancePt = getSheetClearancePt();

    shrinkMap();

    expect(getSheetClearancePt()).toBeCloseTo(initialClearancePt);
  });

  it('lets the camera reach south of the map, to fit a line at its edge above the sheet', async () => {
    const { west, south, east } = MAP_BOUNDS;
    const geometry = createLineString([
      [west, south],
      [east, south],
    ]);
    await renderWalk({ ...PARK_FILES, [WALKS_DATASET.fileName]: [createWalk({ geometry })] });

    const [, mapView] = screen.UNSAFE_getAllByType(FakeMapView);
    const [, centerLatitude] = getViewport().camera.center;

    expect(centerLatitude).toBeLessThan(south);
    expect(centerLatitude).toBeGreaterThan(mapView.props.centerBounds.south);
  });

  it('keeps the camera that the user chose when the screen shrinks', async () => {
    await renderWalk();
    const camera = { center: createPoint(0, 0), zoom: 15, headingDeg: 0 };
    fireEvent(screen.getByTestId('map-view'), 'cameraChange', camera, true);

    shrinkMap();

    expect(getViewport().camera).toEqual(camera);
  });
});

describe('a bundled walk', () => {
  it('lists stiles, gates and pubs in walking order, with a run of gates collapsed', async () => {
    await renderWalk();

    const titles = screen.getAllByText(/^(Stile|Gate|\d+ gates|The Anchor)$/).map((text) => text.props.children);

    expect(titles).toEqual(['Stile', '2 gates', 'The Anchor']);
  });

  it('gives the length of its off-path legs', async () => {
    await renderWalk();

    expect(screen.getByText('500 m off path')).toBeOnTheScreen();
  });

  it('says that it has not been checked on foot', async () => {
    await renderWalk();

    expect(screen.getByText('Not checked on foot')).toBeOnTheScreen();
  });

  it('moves a dot on the map with the profile’s cursor', async () => {
    await renderWalk();

    fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });

    expect(getDistanceM(getMarkerPoint('Point on the elevation profile'), createPoint(0, 400))).toBeLessThan(1);
  });

  it('swaps its start and finish when reversed', async () => {
    await renderWalk();

    await pressControl('Reverse direction');

    expect([getMarkerPoint('Start'), getMarkerPoint('Finish')]).toEqual([WALK.endPt, WALK.startPt]);
  });

  it('says that its description is of the usual direction when reversed', async () => {
    await renderWalk();

    await pressControl('Reverse direction');

    expect(screen.getByText(`In its usual direction: ${WALK.description}`)).toBeOnTheScreen();
  });

  it('restores its direction', async () => {
    await renderWalk();
    await pressControl('Reverse direction');

    await pressControl('Restore direction');

    expect(getMarkerPoint('Start')).toEqual(WALK.startPt);
  });

  it('doubles the height of its profile for text at 200%', async () => {
    await renderWalk();
    const { height } = screen.UNSAFE_getByType(ProfileChart).props;

    await settleApp(() => setFontScale(2));

    expect(screen.UNSAFE_getByType(ProfileChart).props.height).toBe(2 * height);
  });

  it('gives the distance to a pub in its subtitle when the text is large', async () => {
    setFontScale(2);

    await renderWalk();

    expect(screen.getByText('3.0 km · Pub on the route')).toBeOnTheScreen();
  });

  it('opens the page of an Ethel that it climbs', async () => {
    await renderWalk();

    await pressControl(/Not climbed yet/);

    expect(navigationRef.getCurrentRoute()).toMatchObject({ name: 'Ethel', params: { summitId: ETHEL.id } });
  });

  it('shows no metric figure when miles and feet are chosen', async () => {
    const { stores } = await renderWalk();

    await settleApp(() => stores.settings.getState().updateSettings({ units: 'imperial' }));

    expect(screen.getByText('2.5 mi')).toBeOnTheScreen();
    expect(screen.queryAllByText(/\d k?m\b/, { includeHiddenElements: true })).toHaveLength(0);
  });

  it('cannot be edited, renamed or deleted', async () => {
    await renderWalk();

    expect(screen.queryAllByRole('button', { name: /^(Edit|Rename|Delete)$/ })).toHaveLength(0);
  });
});

describe('the collapsed sheet', () => {
  const MAX_SHEET_HEIGHT = MAP_LAYOUT.height / 2;

  function layOutBlock(text: string, height: number): void {
    fireEvent(screen.getByText(text), 'layout', { nativeEvent: { layout: { height } } });
  }

  function getSheetHeight(): number {
    return screen.UNSAFE_getByType(MapSheet).props.collapsedHeight;
  }

  it('ends above a row that does not fit whole', async () => {
    await renderWalk();

    layOutBlock(WALK.name, 200);
    layOutBlock('1 new Ethel', 70);
    layOutBlock('Mam Nick', MAX_SHEET_HEIGHT);

    expect(getSheetHeight()).toBe(SHEET_HANDLE_HEIGHT + 200 + 70);
  });

  it('covers at most half of the screen when the text is large', async () => {
    await renderWalk();

    layOutBlock(WALK.name, 2 * MAX_SHEET_HEIGHT);

    expect(getSheetHeight()).toBe(MAX_SHEET_HEIGHT);
  });
});

describe('a user route', () => {
  it('opens in Draw Route with Edit', async () => {
    const { routeId } = await renderUserRoute();

    await pressControl('Edit');

    expect(navigationRef.getCurrentRoute()).toMatchObject({ name: 'DrawRoute', params: { editedRouteId: routeId } });
  });

  it('shows its new name after Rename', async () => {
    await renderUserRoute();

    await renameRoute('Evening loop');

    expect(screen.getByRole('heading', { name: 'Evening loop' })).toBeOnTheScreen();
  });

  it('stays reversed after Rename', async () => {
    await renderUserRoute();
    await pressControl('Reverse direction');

    await renameRoute('Evening loop');

    expect(screen.getByRole('heading', { name: 'Evening loop' })).toBeOnTheScreen();
    expect(getMarkerPoint('Start')).toEqual(WALK.endPt);
  });

  it('is no longer reversed after its line is edited', async () => {
    const { editRoute } = await renderUserRoute();
    await pressControl('Reverse direction');

    await editRoute();

    expect([getMarkerPoint('Start'), getMarkerPoint('Finish')]).toEqual([EDITED_LINE.startPt, EDITED_LINE.endPt]);
  });

  it('is kept when its deletion is cancelled', async () => {
    const { stores } = await renderUserRoute();

    await pressControl('Delete');
    await pressControl('Cancel');

    expect(stores.userRoutes.getState().routes).toHaveLength(1);
  });

  it('leaves the list when its deletion is confirmed', async () => {
    await renderUserRoute();

    await deleteRoute();

    expect(navigationRef.getCurrentRoute()?.name).toBe('Walks');
    expect(screen.queryByText('Ridge loop')).toBeNull();
  });

  it('offers a way back when it no longer exists', async () => {
    await renderApp(createFakeServices());
    await openScreen('WalkDetail', { routeId: 'deleted' });

    await pressControl('Go back');

    expect(navigationRef.getCurrentRoute()?.name).toBe('Walks');
  });
});

describe('a user route that is open elsewhere', () => {
  /** Opens the route's page again, above the screens that are already open. */
  async function pushRoutePage(routeId: string): Promise<void> {
    await settleApp(() => navigationRef.dispatch(StackActions.push('WalkDetail', { routeId })));
  }

  async function renderWalkInProgress() {
    const app = await renderUserRoute();
    const [route] = app.stores.userRoutes.getState().routes;
    await settleApp(() => app.stores.session.getState().startWalk(route));

    return app;
  }

  it('has its new name on an earlier page', async () => {
    const { routeId } = await renderUserRoute();
    await pushRoutePage(routeId);

    await renameRoute('Evening loop');
    await pressControl('Back');

    expect(screen.getByRole('heading', { name: 'Evening loop' })).toBeOnTheScreen();
  });

  it('is reported as deleted on an earlier page', async () => {
    const { routeId } = await renderUserRoute();
    await pushRoutePage(routeId);

    await deleteRoute();

    expect(screen.getByText('This route is no longer here')).toBeOnTheScreen();
  });

  it('has its new name in the list', async () => {
    await renderUserRoute();

    await renameRoute('Evening loop');
    await pressControl('Back');

    expect(getRowNames()).toEqual(['Evening loop']);
  });

  it('has its edited length in the list', async () => {
    const { editRoute } = await renderUserRoute();

    await editRoute();
    await pressControl('Back');

    expect(screen.getByTestId('walk-row')).toHaveTextContent(/2\.0 km/);
  });

  it('is still the walk in progress after Rename', async () => {
    await renderWalkInProgress();

    await renameRoute('Evening loop');

    expect(screen.getByRole('button', { name: 'Return to walk' })).toBeOnTheScreen();
  });

  it('leaves the walk in progress on the earlier line when edited', async () => {
    const { stores, editRoute } = await renderWalkInProgress();

    await editRoute();

    expect(stores.session.getState().activeWalk?.route.geometry).toEqual(WALK.geometry);
  });

  it('leaves the walk in progress on its line when deleted', async () => {
    const { stores } = await renderWalkInProgress();

    await deleteRoute();

    expect(stores.session.getState().activeWalk?.route.geometry).toEqual(WALK.geometry);
  });

  it('keeps its new name when an earlier editor saves it', async () => {
    const { stores, routeId } = await renderUserRoute();
    await pressControl('Edit');
    await pushRoutePage(routeId);
    await renameRoute('Evening loop');
    await pressControl('Back');

    await pressControl('Save');
    await pressControl('Save');

    expect(stores.userRoutes.getState().routes).toMatchObject([{ id: routeId, name: 'Evening loop' }]);
  });

  it('is saved as a new route by an earlier editor after its deletion', async () => {
    const { routeId } = await renderUserRoute();
    await pressControl('Edit');
    await pushRoutePage(routeId);
    await deleteRoute();

    await pressControl('Save');
    fireEvent.changeText(screen.getByLabelText('Route name'), 'Evening loop');
    await pressControl('Save');

    expect(screen.getByRole('heading', { name: 'Evening loop' })).toBeOnTheScreen();
  });
});
