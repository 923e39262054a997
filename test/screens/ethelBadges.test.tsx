import { fireEvent, screen } from '@testing-library/react-native';

import { navigationRef } from '@/app/navigation/RootNavigator';
import { ETHELS } from '@/data/ethels';
import { createAscent, FIN_COP, launchApp, LOSE_HILL, MAM_TOR } from '@/test/support/ethelApp';
import { openScreen, pressControl, settleApp } from '@/test/support/renderApp';

const openBadges = () => openScreen('Tabs', { screen: 'Badges' });

function getGridNames(): string[] {
  return screen.queryAllByLabelText(/^[^,]+, \d+ m, /).map((cell) => cell.props.accessibilityLabel.split(',')[0]);
}

describe('Badges screen', () => {
  it('introduces the badges while none is earned', async () => {
    await launchApp([], ETHELS);
    await openBadges();

    expect(screen.getByText('95 hills, 95 badges')).toBeOnTheScreen();
  });

  it('shows an earned badge with its date', async () => {
    await launchApp([createAscent(MAM_TOR)]);
    await openBadges();

    expect(screen.getByLabelText('Mam Tor, 517 m, Dark Peak, Earned 6 Jun 2026')).toBeOnTheScreen();
  });

  it('celebrates all 95', async () => {
    await launchApp(
      ETHELS.map((summit, index) =>
        createAscent(summit, { startedAt: new Date(Date.UTC(2026, 0, index + 1)).toISOString() }),
      ),
      ETHELS,
    );
    await openBadges();

    expect(screen.getByText('All 95 Ethels climbed')).toBeOnTheScreen();
  });

  it('counts logged Ethels apart from earned ones', async () => {
    const { logAscent } = await launchApp([createAscent(MAM_TOR)]);
    await openBadges();

    await logAscent(LOSE_HILL);

    expect(screen.getByText('1 earned · 1 logged')).toBeOnTheScreen();
  });

  it('names the nearest Ethel still to climb', async () => {
    const { moveTo } = await launchApp([createAscent(MAM_TOR)]);
    await openBadges();

    await moveTo(MAM_TOR.point);

    expect(screen.getByText('Nearest to climb: Lose Hill, 3.1 km away')).toBeOnTheScreen();
  });

  it('filters the grid by a region', async () => {
    await launchApp([createAscent(MAM_TOR)]);
    await openBadges();

    await pressControl('Dark Peak, 1 of 2');

    expect(getGridNames().sort()).toEqual(['Lose Hill', 'Mam Tor']);
  });

  it('searches by name', async () => {
    await launchApp();
    await openBadges();

    await settleApp(() => fireEvent.changeText(screen.getByLabelText('Search Ethels'), 'lose'));

    expect(getGridNames()).toEqual(['Lose Hill']);
  });

  it('says when a search finds nothing', async () => {
    await launchApp();
    await openBadges();

    await settleApp(() => fireEvent.changeText(screen.getByLabelText('Search Ethels'), 'snowdon'));

    expect(screen.getByText('No Ethels found')).toBeOnTheScreen();
  });

  it('applies the chosen sort order', async () => {
    await launchApp([], ETHELS);
    await openBadges();

    await pressControl('Sort by: Date');
    await pressControl('Name');

    // The grid renders only its first rows, and Aleck Low is among the farthest Ethels.
    expect(getGridNames()).toContain('Aleck Low');
  });

  it('offers Open Settings when Health is denied', async () => {
    const { services, syncHealth } = await launchApp([createAscent(MAM_TOR)]);
    services.healthStore.access = 'denied';
    await syncHealth();
    await openBadges();

    expect(screen.getByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
  });
});

describe('Ethel map', () => {
  it('marks all 95', async () => {
    await launchApp([createAscent(MAM_TOR)], ETHELS);
    await openScreen('EthelMap');

    expect(screen.getAllByLabelText(/^[^,]+, (Earned|Still to climb)$/)).toHaveLength(95);
  });

  it('opens the page of a selected Ethel', async () => {
    await launchApp();
    await openScreen('EthelMap');

    await pressControl('Fin Cop, Still to climb');
    await pressControl(/Reported private/);

    expect(navigationRef.getCurrentRoute()).toMatchObject({ name: 'Ethel', params: { summitId: FIN_COP.id } });
  });
});
