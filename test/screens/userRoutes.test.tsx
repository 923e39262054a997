import { StackActions } from '@react-navigation/native';
import { fireEvent, screen } from '@testing-library/react-native';

import { navigationRef } from '@/app/navigation/RootNavigator';
import { createLineString } from '@/domain/geo/line';
import { createFakeServices } from '@/test/fakes/fakeServices';
import { createPoints } from '@/test/support/coordinates';
import { setFontScale } from '@/test/support/fontScale';
import { getMarkerPoint } from '@/test/support/mapMarkers';
import { openScreen, pressControl, renderApp, settleApp } from '@/test/support/renderApp';
import { createWalk } from '@/test/support/routes';
import { getRowNames } from '@/test/support/walksScreen';

const SAVED_LINE = createWalk({ geometry: createLineString(createPoints([0, 0], [0, 4000])) });
const EDITED_LINE = createWalk({ geometry: createLineString(createPoints([0, 0], [2000, 0])) });

beforeEach(() => setFontScale(1));

async function renderUserRoute() {
  const stores = await renderApp(createFakeServices());
  await settleApp(() =>
    stores.userRoutes.getState().saveRoute({ name: 'Ridge loop', source: 'drawn', line: SAVED_LINE }),
  );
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
    expect(getMarkerPoint('Start')).toEqual(SAVED_LINE.endPt);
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

    expect(stores.session.getState().activeWalk?.route.geometry).toEqual(SAVED_LINE.geometry);
  });

  it('leaves the walk in progress on its line when deleted', async () => {
    const { stores } = await renderWalkInProgress();

    await deleteRoute();

    expect(stores.session.getState().activeWalk?.route.geometry).toEqual(SAVED_LINE.geometry);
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
