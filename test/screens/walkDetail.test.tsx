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
import { CAR_PARKS_DATASET, FEATURES_DATASET, SUMMITS_DATASET, WALKS_DATASET } from '@/services/parkDatasets';
import { FakeMapView } from '@/test/fakes/fakeMapRenderer';
import { createFakeParkFiles } from '@/test/fakes/fakeParkFiles';
import { createFakeServices } from '@/test/fakes/fakeServices';
import { createPoint, createPoints } from '@/test/support/coordinates';
import { setFontScale } from '@/test/support/fontScale';
import { getMarkerPoint, getMarkerProps } from '@/test/support/mapMarkers';
import { MAP_LAYOUT, openScreen, pressControl, renderApp, settleApp } from '@/test/support/renderApp';
import { createCarPark, createFeature, createWalk } from '@/test/support/routes';

const [ETHEL] = ETHELS;

/** 4 km due north, the last 500 m of it off path. */
const WALK = createWalk({
  geometry: createLineString(createPoints([0, 0], [0, 3500], [0, 4000])),
  offPathRanges: [[1, 2]],
  offPathLengthM: 500,
  summitIds: [ETHEL.id],
});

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

    await pressControl(/Still to climb/);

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
