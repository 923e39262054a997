import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';

import { navigationRef } from '@/app/navigation/RootNavigator';
import { FIXED_PLACES } from '@/dev/standIns/fixedPlaceSearch';
import type { Coordinate } from '@/domain/geo/types';
import type { Place } from '@/domain/search/types';
import { ETHELS } from '@/data/ethels';
import { SUMMITS_DATASET, WALKS_DATASET } from '@/services/parkDatasets';
import type { PlaceSearch } from '@/services/placeSearch';
import { createFakeParkFiles } from '@/test/fakes/fakeParkFiles';
import { createFakeServices, type FakeServices } from '@/test/fakes/fakeServices';
import { createPoint } from '@/test/support/coordinates';
import { pressControl, renderApp, settleApp } from '@/test/support/renderApp';
import { createWalkFrom } from '@/test/support/routes';

const LONDON: Coordinate = [-0.1276, 51.5072];

const WALKS = [
  createWalkFrom('Moor', 0, 2000, {
    nearNTParking: true,
    ascentM: 100,
    stiles: 2,
    gates: 1,
    summitIds: [ETHELS[0].id],
  }),
  createWalkFrom('Dale', 0, 0, { passesPub: true }),
  createWalkFrom('Wood', 0, 1000, { passesPub: true, circular: true }),
  createWalkFrom('Edge', 0, 30),
];

function createServices(overrides: Partial<FakeServices> = {}): FakeServices {
  const parkFiles = createFakeParkFiles({ [WALKS_DATASET.fileName]: WALKS, [SUMMITS_DATASET.fileName]: ETHELS });

  return { ...createFakeServices(parkFiles), ...overrides };
}

function moveMap(center: Coordinate, zoom: number): Promise<void> {
  return settleApp(() =>
    fireEvent(screen.getByTestId('map-view'), 'cameraChange', { center, zoom, headingDeg: 0 }, true),
  );
}

function tapMap(point: Coordinate): Promise<void> {
  return settleApp(() => fireEvent(screen.getByTestId('map-view'), 'press', point));
}

function emitFix(services: FakeServices, point: Coordinate): Promise<void> {
  return settleApp(() => services.location.emitFix({ point, accuracyM: 5, timestampMs: services.clock.getTimeMs() }));
}

function typeSearch(text: string): Promise<void> {
  return settleApp(() => fireEvent.changeText(screen.getByRole('searchbox'), text));
}

/** Shows every start of WALKS as its own mark. */
async function renderMap(services = createServices()) {
  const stores = await renderApp(services);
  await moveMap(createPoint(0, 0), 12);

  return stores;
}

/** The user is 500 m south of the nearest start. */
async function renderList(services = createServices()) {
  const stores = await renderApp(services);
  await emitFix(services, createPoint(0, -500));
  await pressControl('List');

  return stores;
}

function getRowNames(): string[] {
  return screen.queryAllByTestId('walk-name').map((name) => name.props.children);
}

describe('the walk list', () => {
  it('acceptance check 2: sorts by ascending distance from a searched village', async () => {
    await renderMap();

    await typeSearch('castle');
    await pressControl(/Castleton/);
    await pressControl('List');

    expect(screen.getByText('Walks near Castleton')).toBeOnTheScreen();
    expect(getRowNames()).toEqual(['Moor', 'Wood', 'Edge', 'Dale']);
  });

  it('sorts from the position when nothing is searched', async () => {
    await renderList();

    expect(getRowNames()).toEqual(['Dale', 'Edge', 'Wood', 'Moor']);
  });

  it('sorts from the map centre and says so when location is denied', async () => {
    const services = createServices();
    services.location.permission = 'denied';
    await renderApp(services);

    await moveMap(createPoint(0, 1000), 16);
    await pressControl('List');

    expect(screen.getByText('Walks near the map centre')).toBeOnTheScreen();
    await waitFor(() => expect(screen.getByRole('button', { name: /Wood/ })).toHaveTextContent(/starts here/));
  });

  it('shows the figures of a walk in its row', async () => {
    await renderList();

    const row = within(screen.getByRole('button', { name: /Moor/ }));

    expect(row.getByText('Linear · starts 2.5 km away')).toBeOnTheScreen();
    expect(row.getByText('1.0 km · 100 m up · 25 min')).toBeOnTheScreen();
    expect(row.getByText('2 stiles · 1 gate mapped')).toBeOnTheScreen();
    expect(row.getByText('1 new Ethel')).toBeOnTheScreen();
  });

  it('shows no metric figure when miles and feet are chosen', async () => {
    const stores = await renderList();

    await settleApp(() => stores.settings.getState().updateSettings({ units: 'imperial' }));
    await pressControl('More filters');

    expect(screen.getByText('0.6 mi · 328 ft up · 25 min')).toBeOnTheScreen();
    expect(screen.queryAllByText(/\d k?m\b/)).toEqual([]);
  });

  it('does not change while the user moves a short way', async () => {
    const services = createServices();
    await renderList(services);

    await emitFix(services, createPoint(0, -400));

    expect(screen.getByText('Linear · starts 500 m away')).toBeOnTheScreen();
  });

  it('opens the walk of a tapped row', async () => {
    await renderList();

    await pressControl(/Wood/);

    expect(navigationRef.getCurrentRoute()).toMatchObject({ name: 'WalkDetail', params: { routeId: 'Wood' } });
  });
});

describe('the filters', () => {
  it('acceptance check 3: Passes pub leaves only the walks that pass a pub', async () => {
    await renderList();

    await pressControl('Passes pub');

    expect(getRowNames()).toEqual(['Dale', 'Wood']);
  });

  it('acceptance check 3: a combination with no match shows the empty message', async () => {
    await renderList();

    await pressControl('Passes pub');
    await pressControl('NT car park');

    expect(screen.getByText('No walks match these filters here')).toBeOnTheScreen();
  });

  it('restores every walk with Clear filters', async () => {
    await renderList();
    await pressControl('NP car park');

    await pressControl('Clear filters');

    expect(getRowNames()).toHaveLength(WALKS.length);
  });

  it('applies a filter of the More sheet', async () => {
    await renderList();

    await pressControl('More filters');
    fireEvent(screen.getByLabelText('Circular'), 'valueChange', true);
    await pressControl('Show 1 walk');

    expect(getRowNames()).toEqual(['Wood']);
  });

  it('applies to the marks on the map', async () => {
    await renderMap();

    await pressControl('NT car park');

    expect(within(screen.getByTestId('map-view')).getByRole('button')).toHaveAccessibleName('Moor');
  });
});

describe('the map', () => {
  it('acceptance check 12: two walks that share a start have one mark, which lists both', async () => {
    await renderMap();

    fireEvent.press(screen.getByRole('button', { name: '2 walks from Tideswell' }));

    expect(getRowNames()).toEqual(['Dale', 'Edge']);
  });

  it('opens the walk of a single mark', async () => {
    await renderMap();

    await pressControl('Wood');

    expect(navigationRef.getCurrentRoute()).toMatchObject({ name: 'WalkDetail', params: { routeId: 'Wood' } });
  });

  it('splits a tapped cluster by zooming in', async () => {
    await renderMap();
    await moveMap(createPoint(0, 0), 8);

    await pressControl('Zoom in to 4 walks');

    expect(screen.getByRole('button', { name: 'Moor' })).toBeOnTheScreen();
  });

  it('marks the start of a user route', async () => {
    const stores = await renderMap();
    const line = createWalkFrom('', 1000, 0);

    await settleApp(() => stores.userRoutes.getState().saveRoute({ name: 'Ridge loop', source: 'drawn', line }));

    expect(screen.getByRole('button', { name: 'Ridge loop' })).toBeOnTheScreen();
  });

  it('sorts the list from a tapped point', async () => {
    await renderMap();

    await tapMap(createPoint(0, 1400));
    await pressControl('List');

    expect(getRowNames()).toEqual(['Wood', 'Moor', 'Edge', 'Dale']);
  });

  it('shows a pin at a tapped point', async () => {
    await renderMap();

    await tapMap(createPoint(0, 1400));

    expect(screen.getByLabelText('Pin')).toBeOnTheScreen();
  });

  it('removes the pin when the search field is cleared', async () => {
    await renderMap();
    await tapMap(createPoint(0, 1400));

    await pressControl('Clear search');

    expect(screen.queryByLabelText('Pin')).toBeNull();
  });

  it('stays on the park when the user is 200 km away', async () => {
    const services = createServices();
    await renderMap(services);
    await emitFix(services, LONDON);

    await pressControl('Show my location');

    expect(screen.getByText(/^You are \d+ km from/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Wood' })).toBeOnTheScreen();
  });

  it('opens Draw Route from the plus button', async () => {
    await renderMap();

    await pressControl('Add a route');
    await pressControl(/Draw a route/);

    expect(navigationRef.getCurrentRoute()?.name).toBe('DrawRoute');
  });
});

describe('the search field', () => {
  function renderSearch(search: PlaceSearch['search']) {
    return renderApp(createServices({ placeSearch: { search } }));
  }

  it('says "No places found" when nothing matches', async () => {
    await renderSearch(async () => []);

    await typeSearch('Atlantis');

    expect(screen.getByText('No places found')).toBeOnTheScreen();
  });

  it('reports a failed search', async () => {
    await renderSearch(() => Promise.reject(new Error('The gazetteer is unreadable')));

    await typeSearch('Edale');

    expect(screen.getByText('Search didn’t work')).toBeOnTheScreen();
  });

  it('never replaces a later result with a slow earlier one', async () => {
    const [castleton, edale] = FIXED_PLACES;
    const resolvers = new Map<string, (places: Place[]) => void>();
    await renderSearch((text) => new Promise((resolve) => resolvers.set(text, resolve)));
    await typeSearch('cas');
    await typeSearch('eda');

    await settleApp(() => resolvers.get('eda')?.([edale]));
    await settleApp(() => resolvers.get('cas')?.([castleton]));

    expect(screen.getByRole('button', { name: /Village/ })).toHaveTextContent(/Edale/);
  });

  it('moves the map to the first result on Return', async () => {
    await renderSearch(async () => [{ ...FIXED_PLACES[0], point: createPoint(0, 0) }]);
    await moveMap(createPoint(0, -30_000), 14);

    await typeSearch('castle');
    await settleApp(() => fireEvent(screen.getByRole('searchbox'), 'submitEditing'));

    expect(screen.getByRole('button', { name: 'Wood' })).toBeOnTheScreen();
  });

  it('opens the walk of a walk result', async () => {
    await renderSearch(async () => [{ ...FIXED_PLACES[0], kind: 'walk', id: 'Moor', name: 'Moor' }]);

    await typeSearch('moor');
    await pressControl(/Moor/);

    expect(navigationRef.getCurrentRoute()).toMatchObject({ name: 'WalkDetail', params: { routeId: 'Moor' } });
  });
});
