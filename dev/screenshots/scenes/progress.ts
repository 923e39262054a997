import type { AppDriver } from '@/dev/browser/appDriver';
import type { Scene } from '@/dev/screenshots/scene';
import { NAMED_POSITIONS } from '@/dev/simulation/devOptions';

const SAMPLE_WALK_COUNT = 30;

/** Follows a bundled walk for a share of its length, and ends it. Returns the session's id. */
async function recordWalk(app: AppDriver, walkId: string, fraction = 1): Promise<string> {
  return app.runInApp(
    async ({ stores, walker, followRoute, advanceTime }, options) => {
      const walk = stores.park.getState().walks.find(({ id }) => id === options.walkId);
      if (!walk) throw new Error(`walkId ${options.walkId} is not a bundled walk`);

      walker.setPosition(walk.startPt);
      await advanceTime(60);
      await stores.session.getState().startWalk(walk);
      await followRoute(walk.lengthM * options.fraction);
      await stores.session.getState().endWalk();
      await stores.health.getState().syncHealth();

      return stores.session.getState().endedSessions[0].id;
    },
    { walkId, fraction },
  );
}

/** Walks straight from each named Ethel to the next. */
async function recordSummitRound(app: AppDriver, summitNames: string[]): Promise<string> {
  return app.runInApp(async ({ stores, walker, followRoute }, names) => {
    const { summits } = stores.park.getState();
    const coordinates = names
      .flatMap((name) => summits.filter((summit) => summit.name === name))
      .map(({ point }) => point);
    const line = { geometry: { type: 'LineString' as const, coordinates }, offPathRanges: [] };
    const route = await stores.userRoutes.getState().saveRoute({ name: 'Edale skyline', source: 'drawn', line });

    walker.setPosition(route.startPt);
    await stores.session.getState().startWalk(route);
    await followRoute(route.lengthM);
    await stores.session.getState().endWalk();

    return stores.session.getState().endedSessions[0].id;
  }, summitNames);
}

async function openSummary(app: AppDriver, sessionId: string): Promise<void> {
  await app.openScreen('Summary', { sessionId });
  await app.waitForText('Ascent');
}

async function openCoverage(app: AppDriver): Promise<void> {
  await app.pressControl('Coverage');
  await app.waitForText('of the park’s rights of way');
}

export const SCENES: Scene[] = [
  {
    name: 'coverage-first-use',
    devOptions: { healthAccess: 'undetermined' },
    isMain: true,
    async playScene(app, captureScreen) {
      await app.runInApp((controls, walkCount) => controls.addSampleWorkouts(walkCount), SAMPLE_WALK_COUNT);
      await app.runInApp((controls) => controls.addWorkouts([[], []]));
      await openCoverage(app);
      await captureScreen('coverage-first-use');

      await app.pressControl('Connect Apple Health');
      await captureScreen('coverage-health-explanation');

      await app.runInApp(({ services }) => void (services.healthStore.readDelayMs = 4000));
      await app.pressControl('Continue');
      await app.waitForText('10 walks so far');
      await captureScreen('coverage-importing');

      await app.runInApp(({ services }) => void (services.healthStore.readDelayMs = 0));
      await app.waitForText('found in');
      await captureScreen('coverage-imported');

      await app.pressControl('Got it');
      await captureScreen('coverage-whole-park');
    },
  },
  {
    name: 'coverage-walked',
    isMain: true,
    async playScene(app, captureScreen) {
      await app.runInApp((controls) => controls.addSampleWorkouts(6));
      await app.runInApp(({ stores }) => stores.health.getState().acknowledgeFirstImport());
      await openCoverage(app);
      await captureScreen('coverage');

      await app.pressControl('Show more or less');
      await captureScreen('coverage-expanded');
      await app.pressControl('Show more or less');

      await app.runInApp(
        ({ services }) => void Object.assign(services.healthStore, { readDelayMs: 6000, isFailing: true }),
      );
      await app.pressControl('Refresh from Health');
      await captureScreen('coverage-refreshing');

      await app.waitForText('Couldn’t read Apple Health');
      await captureScreen('coverage-failed');
    },
  },
  {
    name: 'coverage-empty',
    async playScene(app, captureScreen) {
      await app.runInApp((controls) => controls.addWorkouts([[]]));
      await openCoverage(app);
      await app.pressControl('Got it');
      await captureScreen('coverage-empty');
    },
  },
  {
    name: 'coverage-denied',
    devOptions: { healthAccess: 'denied' },
    async playScene(app, captureScreen) {
      await openSummary(app, await recordWalk(app, 'mam-tor-short'));
      await captureScreen('summary-health-denied');

      await app.pressControl('Done');
      await openCoverage(app);
      await captureScreen('coverage-denied');
    },
  },
  {
    name: 'coverage-path',
    devOptions: { position: NAMED_POSITIONS['Mam Tor'] },
    async playScene(app, captureScreen) {
      await app.runInApp(async ({ stores, addWorkouts }) => {
        const walks = stores.park.getState().walks.filter(({ id }) => id === 'mam-tor-short');
        await addWorkouts(walks.map(({ geometry }) => geometry.coordinates));
        await stores.health.getState().acknowledgeFirstImport();
      });
      await openCoverage(app);
      await app.waitForRendering();

      await app.page.mouse.click(300, 140);
      await app.waitForText(/^Public /);
      await captureScreen('coverage-path');
    },
  },
  {
    name: 'summary',
    isMain: true,
    async playScene(app, captureScreen) {
      await app.openScreen('PastWalks');
      await captureScreen('past-walks-empty');

      await openSummary(app, await recordWalk(app, 'vale-of-edale', 0));
      await captureScreen('summary-no-track');
      await app.pressControl('Done');

      await openSummary(app, await recordWalk(app, 'mam-tor-great-ridge'));
      await captureScreen('summary');
      await app.pressControl('Done');

      await app.runInApp(({ services }) => void (services.healthStore.isFailing = true));
      await openSummary(app, await recordWalk(app, 'mam-tor-short'));
      await captureScreen('summary-no-badge');

      await app.pressControl('Done');
      await captureScreen('past-walks');
    },
  },
  {
    name: 'summary-five-badges',
    devOptions: { healthAccess: 'undetermined' },
    async playScene(app, captureScreen) {
      await openSummary(
        app,
        await recordSummitRound(app, ['Lose Hill', 'Mam Tor', 'Brown Knoll', 'Kinder Scout', 'Grindslow Knoll']),
      );
      await captureScreen('summary-five-badges');
    },
  },
];
