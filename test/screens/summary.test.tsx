import { screen } from '@testing-library/react-native';

import type { FakeHealthStore } from '@/test/fakes/fakeHealthStore';
import { createPoints } from '@/test/support/coordinates';
import { setFontScale } from '@/test/support/fontScale';
import {
  createBadgeLine,
  createParkServices,
  createRightOfWay,
  endWalk,
  recordLine,
  TEST_SUMMIT,
  type ProgressApp,
} from '@/test/support/progress';
import { openScreen, pressControl, renderApp, settleApp } from '@/test/support/renderApp';
import { createWalk } from '@/test/support/routes';

const FOOTPATH_LINE = createPoints([0, 0], [500, 0]);
const BADGE_LINE = createPoints([0, 1000], [1500, 1000]);
const PARK = {
  summits: [TEST_SUMMIT],
  rightsOfWay: [createRightOfWay('footpath', FOOTPATH_LINE)],
  badgeRoutes: [createBadgeLine('Test Way', BADGE_LINE)],
};

async function renderWithHealth(healthChanges: Partial<FakeHealthStore> = {}): Promise<ProgressApp> {
  const services = createParkServices(PARK);
  Object.assign(services.healthStore, healthChanges);

  return { park: PARK, services, stores: await renderApp(services) };
}

function finishWalk(app: ProgressApp, line = FOOTPATH_LINE): Promise<void> {
  return settleApp(() => recordLine(app, line).then(() => endWalk(app)));
}

function openLatestSummary({ stores }: ProgressApp): Promise<void> {
  return openScreen('Summary', { sessionId: stores.session.getState().endedSessions[0].id });
}

beforeEach(() => setFontScale(1));

describe('Summary', () => {
  it('shows the new Ethel, the paths gained and the Health save', async () => {
    const app = await renderWithHealth();
    await finishWalk(app);

    await openLatestSummary(app);

    for (const text of ['A new Ethel', 'Test Hill', '0.5 km of new paths', 'Saved to Apple Health']) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  it('shows a new route badge', async () => {
    const app = await renderWithHealth();
    await finishWalk(app, BADGE_LINE);

    await openLatestSummary(app);

    expect(screen.getByRole('button', { name: 'Test Way, new badge' })).toBeOnTheScreen();
  });

  it('credits the sources of its map', async () => {
    const app = await renderWithHealth();
    await finishWalk(app);

    await openLatestSummary(app);

    expect(screen.getByRole('link', { name: /Crown copyright.*OpenStreetMap/ })).toBeOnTheScreen();
  });

  it('says so when no track was recorded', async () => {
    const app = await renderWithHealth();
    await settleApp(() => app.stores.session.getState().startWalk(createWalk()));
    await settleApp(() => endWalk(app));

    await openLatestSummary(app);

    expect(screen.getByText(/^No track was recorded/)).toBeOnTheScreen();
  });

  it.each([1, 2])('saves a walk to Health after a failure, at a font scale of %i', async (fontScale) => {
    setFontScale(fontScale);
    const app = await renderWithHealth({ isFailing: true });
    await finishWalk(app);
    await openLatestSummary(app);
    app.services.healthStore.isFailing = false;

    await pressControl('Save now');

    expect(screen.getByText('Saved to Apple Health')).toBeOnTheScreen();
  });
});

describe('Past walks', () => {
  it('reopens the summary of a walk', async () => {
    await finishWalk(await renderWithHealth());
    await pressControl('Coverage');
    await pressControl('Past walks');

    await pressControl(/Test walk/);

    expect(screen.getByText('A new Ethel')).toBeOnTheScreen();
  });

  it('leads to the Walks tab when it is empty', async () => {
    await renderWithHealth();
    await pressControl('Coverage');
    await openScreen('PastWalks');

    await pressControl('Find a walk');

    expect(screen.getByRole('tab', { name: 'Walks', selected: true })).toBeOnTheScreen();
  });
});
