import type { AppDriver } from '@/dev/browser/appDriver';
import type { Scene } from '@/dev/screenshots/scene';

/** Follows a bundled walk for a share of its length, and ends it. Returns the session's id. */
async function followWalk(app: AppDriver, walkId: string, fraction = 1): Promise<string> {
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
    const route = await stores.userRoutes
      .getState()
      .saveRoute({ name: 'The Edale skyline the long way round, with Grindslow Knoll', source: 'drawn', line });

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

export const SCENES: Scene[] = [
  {
    name: 'summary',
    isMain: true,
    async playScene(app, captureScreen) {
      await app.openScreen('PastWalks');
      await captureScreen('past-walks-empty');

      await openSummary(app, await followWalk(app, 'vale-of-edale', 0));
      await captureScreen('summary-no-track');
      await app.pressControl('Done');

      await openSummary(app, await followWalk(app, 'mam-tor-great-ridge'));
      await captureScreen('summary');
      await app.pressControl('Done');

      await app.runInApp(({ services }) => void (services.healthStore.isFailing = true));
      await openSummary(app, await followWalk(app, 'mam-tor-short'));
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
  {
    name: 'summary-health-denied',
    devOptions: { healthAccess: 'denied' },
    async playScene(app, captureScreen) {
      await openSummary(app, await followWalk(app, 'mam-tor-short'));
      await app.findControl('Open Settings').scrollIntoViewIfNeeded();
      await captureScreen('summary-health-denied');
    },
  },
];
