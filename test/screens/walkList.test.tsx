import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { navigationRef } from '@/app/navigation/RootNavigator';
import { createPoint } from '@/test/support/coordinates';
import { pressControl, renderApp, settleApp } from '@/test/support/renderApp';
import {
  createServices,
  emitFix,
  getRowNames,
  moveMap,
  renderList,
  renderMap,
  typeSearch,
  WALKS,
} from '@/test/support/walksScreen';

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

    // The search field and the chips cover the top of the view, so its visible centre is 60 m further south.
    await moveMap(createPoint(0, 1060), 16);
    await pressControl('List');

    expect(screen.getByText('Walks near the map centre')).toBeOnTheScreen();
    await waitFor(() => expect(screen.getByRole('button', { name: /Wood/ })).toHaveTextContent(/starts here/));
  });

  it('sorts from the position after Use my location', async () => {
    const services = createServices();
    services.location.permission = 'undetermined';
    await renderList(services);

    await pressControl('Use my location');
    await emitFix(services, createPoint(0, -500));

    expect(screen.getByText('Walks near you')).toBeOnTheScreen();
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

  it('survives a late layout event from a row that a filter has removed', async () => {
    await renderList();
    const lastCell = screen.UNSAFE_root.findAll(({ props }) => props.index === 3 && 'onLayout' in props)[0];
    const { onLayout } = lastCell.props;

    await pressControl('Passes pub');

    expect(() => onLayout({ nativeEvent: { layout: { width: 393, height: 100 } } })).not.toThrow();
  });

  it('announces how many walks a filter leaves', async () => {
    await renderList();

    await pressControl('Passes pub');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('2 walks match');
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
