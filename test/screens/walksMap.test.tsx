import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { navigationRef } from '@/app/navigation/RootNavigator';
import { FIXED_PLACES } from '@/dev/standIns/fixedPlaceSearch';
import type { Coordinate } from '@/domain/geo/types';
import type { Place } from '@/domain/search/types';
import type { PlaceSearch } from '@/services/placeSearch';
import { createPoint } from '@/test/support/coordinates';
import { pressControl, renderApp, settleApp } from '@/test/support/renderApp';
import { createWalkFrom } from '@/test/support/routes';
import {
  createServices,
  emitFix,
  getRowNames,
  moveMap,
  renderMap,
  tapMap,
  typeSearch,
} from '@/test/support/walksScreen';

const LONDON: Coordinate = [-0.1276, 51.5072];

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

  it('shows the position on a mark that covers it', async () => {
    const services = createServices();
    await renderMap(services);

    await emitFix(services, createPoint(0, 1100));

    expect(screen.getByRole('button', { name: 'Wood' })).toContainElement(screen.getByTestId('covered-position-dot'));
  });

  it('puts the position on the side of a mark where its own marker shows', async () => {
    const services = createServices();
    await renderMap(services);
    await moveMap(createPoint(0, 1000), 14);

    await emitFix(services, createPoint(0, 1040));

    expect(screen.getByTestId('covered-position-dot')).toHaveStyle({
      transform: [{ rotate: '0deg' }, { translateY: -19 }],
    });
  });

  it('removes the position from a mark once zooming in separates them', async () => {
    const services = createServices();
    await renderMap(services);
    await emitFix(services, createPoint(0, 1100));

    await moveMap(createPoint(0, 1000), 14);

    expect(screen.queryByTestId('covered-position-dot')).toBeNull();
  });

  it('opens Draw Route from the plus button', async () => {
    await renderMap();

    await pressControl('Add a route');
    await pressControl(/Draw a route/);

    expect(navigationRef.getCurrentRoute()?.name).toBe('DrawRoute');
  });
});

describe('the sheet of a shared start', () => {
  /** Two user routes share a start that no bundled walk has. */
  async function renderSheet() {
    const stores = await renderMap();
    const userRoutes = stores.userRoutes.getState();
    const line = createWalkFrom('', 1000, 0);
    for (const name of ['Ridge', 'Valley']) {
      await settleApp(() => userRoutes.saveRoute({ id: name, name, source: 'drawn', line }));
    }
    await pressControl('2 walks from here');

    return userRoutes;
  }

  it('shows the new name of a route that is renamed meanwhile', async () => {
    const { renameRoute } = await renderSheet();

    await settleApp(() => renameRoute('Ridge', 'Evening loop'));

    expect(getRowNames()).toEqual(['Evening loop', 'Valley']);
  });

  it('omits a route that is deleted meanwhile', async () => {
    const { deleteRoute } = await renderSheet();

    await settleApp(() => deleteRoute('Ridge'));

    expect(getRowNames()).toEqual(['Valley']);
  });
});

describe('the location button', () => {
  it('centres the map on the first fix', async () => {
    const services = createServices();
    await renderApp(services);
    await moveMap(createPoint(0, -30_000), 14);

    await pressControl('Show my location');
    await emitFix(services, createPoint(0, 1000));

    expect(screen.getByRole('button', { name: 'Wood' })).toBeOnTheScreen();
  });

  it('stays on the park when the user is 200 km away', async () => {
    const services = createServices();
    await renderMap(services);
    await emitFix(services, LONDON);

    await pressControl('Show my location');

    expect(screen.getByText(/^You are \d+ km from/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Wood' })).toBeOnTheScreen();
  });

  it('reports that no fix has arrived after 20 s', async () => {
    const services = createServices();
    await renderApp(services);

    await pressControl('Show my location');
    await settleApp(() => services.clock.advanceTime(20_000));

    expect(screen.getByText(/^No GPS signal yet/)).toBeOnTheScreen();
  });

  it('offers Settings when location is denied', async () => {
    const services = createServices();
    services.location.permission = 'denied';
    await renderApp(services);

    await pressControl('Show my location');
    await pressControl('Open Settings');

    expect(services.linkOpener.systemSettingsOpenCount).toBe(1);
  });

  it('says that location is off when it is withdrawn before the first fix', async () => {
    const services = createServices();
    await renderApp(services);
    await pressControl('Show my location');

    services.location.permission = 'denied';
    await settleApp(() => services.lifecycle.setForeground(true));

    expect(screen.getByText('Location is off')).toBeOnTheScreen();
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

  it('announces the number of results', async () => {
    await renderSearch(async () => FIXED_PLACES);

    await typeSearch('village');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('3 places found');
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

  it('keeps a double-tapped result, although the second tap lands on the map', async () => {
    const touch = { pageX: 200, pageY: 150 };
    await renderSearch(async () => FIXED_PLACES);
    await typeSearch('village');
    const result = screen.getByRole('button', { name: /Edale/ });

    fireEvent(result, 'pressIn', { nativeEvent: { ...touch, timestamp: 0 } });
    fireEvent.press(result);
    screen
      .getByTestId('park-map')
      .props.onStartShouldSetResponderCapture({ nativeEvent: { ...touch, timestamp: 150 } });
    await tapMap(createPoint(0, 0));

    expect(screen.getByRole('searchbox')).toHaveDisplayValue('Edale');
  });

  it('opens the walk of a walk result', async () => {
    await renderSearch(async () => [{ ...FIXED_PLACES[0], kind: 'walk', id: 'Moor', name: 'Moor' }]);

    await typeSearch('moor');
    await pressControl(/Moor/);

    expect(navigationRef.getCurrentRoute()).toMatchObject({ name: 'WalkDetail', params: { routeId: 'Moor' } });
  });
});
