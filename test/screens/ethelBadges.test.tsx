import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, ScrollView } from 'react-native';

import { navigationRef } from '@/app/navigation/RootNavigator';
import { ETHELS } from '@/data/ethels';
import { createAscent, FIN_COP, renderEthelApp, LOSE_HILL, MAM_TOR } from '@/test/support/ethelApp';
import { openScreen, pressControl, settleApp } from '@/test/support/renderApp';
import { tapElement } from '@/test/support/taps';

const openBadges = () => openScreen('Tabs', { screen: 'Badges' });

function getGridNames(): string[] {
  return screen.queryAllByLabelText(/^[^,]+, \d+ m, /).map((cell) => cell.props.accessibilityLabel.split(',')[0]);
}

const focusSearchField = () => settleApp(() => fireEvent(screen.getByLabelText('Search Ethels'), 'focus'));

async function typeQuery(query: string): Promise<void> {
  await focusSearchField();
  await settleApp(() => fireEvent.changeText(screen.getByLabelText('Search Ethels'), query));
}

describe('Badges screen', () => {
  it('introduces the badges while none is earned', async () => {
    await renderEthelApp([], ETHELS);
    await openBadges();

    expect(screen.getByText('95 hills, 95 badges')).toBeOnTheScreen();
  });

  it('shows an earned badge with its date', async () => {
    await renderEthelApp([createAscent(MAM_TOR)]);
    await openBadges();

    expect(screen.getByLabelText('Mam Tor, 517 m, Dark Peak, Earned 6 Jun 2026')).toBeOnTheScreen();
  });

  it('celebrates all 95', async () => {
    await renderEthelApp(
      ETHELS.map((summit, index) =>
        createAscent(summit, { startedAt: new Date(Date.UTC(2026, 0, index + 1)).toISOString() }),
      ),
      ETHELS,
    );
    await openBadges();

    expect(screen.getByText('All 95 Ethels climbed')).toBeOnTheScreen();
  });

  it('counts logged Ethels apart from earned ones', async () => {
    const { logAscent } = await renderEthelApp([createAscent(MAM_TOR)]);
    await openBadges();

    await logAscent(LOSE_HILL);

    expect(screen.getByText('1 earned · 1 logged')).toBeOnTheScreen();
  });

  it('names the nearest Ethel still to climb', async () => {
    const { emitFixAt } = await renderEthelApp([createAscent(MAM_TOR)]);
    await openBadges();

    await emitFixAt(MAM_TOR.point);

    expect(screen.getByText('Nearest to climb: Lose Hill, 3.1 km away')).toBeOnTheScreen();
  });

  it('filters the grid by a region', async () => {
    await renderEthelApp([createAscent(MAM_TOR)]);
    await openBadges();

    await pressControl('Dark Peak, 1 of 2');

    expect(getGridNames().sort()).toEqual(['Lose Hill', 'Mam Tor']);
  });

  it('searches by name', async () => {
    await renderEthelApp();
    await openBadges();

    await typeQuery('lose');

    expect(getGridNames()).toEqual(['Lose Hill']);
  });

  it('says when a search finds nothing', async () => {
    await renderEthelApp();
    await openBadges();

    await typeQuery('snowdon');

    expect(screen.getByText('No Ethels found')).toBeOnTheScreen();
  });

  it('announces how many Ethels a search finds', async () => {
    await renderEthelApp();
    await openBadges();

    await typeQuery('dark');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('2 Ethels found');
  });

  it('scrolls to the search field when it moves to the top', async () => {
    await renderEthelApp();
    await openBadges();
    jest.mocked(ScrollView.prototype.scrollTo).mockClear();

    await focusSearchField();

    expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith(expect.objectContaining({ y: 0 }));
  });

  it('opens no badge on a double tap on the search field', async () => {
    await renderEthelApp();
    await openBadges();
    tapElement(screen.getByLabelText('Search Ethels'));
    await focusSearchField();

    await settleApp(() => tapElement(screen.getByLabelText(/^Mam Tor, /), { delayMs: 150 }));

    expect(navigationRef.getCurrentRoute()?.name).toBe('Badges');
  });

  it('hides the collection tabs during a search', async () => {
    await renderEthelApp();
    await openBadges();

    await focusSearchField();

    expect(screen.queryByRole('radio', { name: 'Boundary Walk' })).not.toBeOnTheScreen();
  });

  it('shows every Ethel again after a search is cancelled', async () => {
    await renderEthelApp();
    await openBadges();
    await typeQuery('lose');

    await pressControl('Cancel');

    expect(getGridNames()).toHaveLength(4);
  });

  it('applies the chosen sort order', async () => {
    await renderEthelApp([], ETHELS);
    await openBadges();

    await pressControl('Sort by: Date');
    await pressControl('Name');

    // The grid renders only its first rows, and Aleck Low is among the farthest Ethels.
    expect(getGridNames()).toContain('Aleck Low');
  });

  it('offers Open Settings when Health is denied', async () => {
    const { services, syncHealth } = await renderEthelApp([createAscent(MAM_TOR)]);
    services.healthStore.access = 'denied';
    await syncHealth();
    await openBadges();

    expect(screen.getByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
  });
});

describe('Ethel map', () => {
  it('marks all 95', async () => {
    await renderEthelApp([createAscent(MAM_TOR)], ETHELS);
    await openScreen('EthelMap');

    expect(screen.getAllByLabelText(/^[^,]+, (Earned|Still to climb)$/)).toHaveLength(95);
  });

  it('announces the selected Ethel', async () => {
    await renderEthelApp();
    await openScreen('EthelMap');

    await pressControl('Fin Cop, Still to climb');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'Fin Cop selected. Its link is below the map.',
    );
  });

  it('opens the page of a selected Ethel', async () => {
    await renderEthelApp();
    await openScreen('EthelMap');

    await pressControl('Fin Cop, Still to climb');
    await pressControl(/Reported private/);

    expect(navigationRef.getCurrentRoute()).toMatchObject({ name: 'Ethel', params: { summitId: FIN_COP.id } });
  });
});
