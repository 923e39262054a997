import type { Coordinate } from '@/domain/geo/types';
import { createTrackGpx } from '@/test/support/gpx';

import type { AppDriver } from '@/dev/browser/appDriver';
import type { Scene } from '@/dev/screenshots/scene';

async function getRouteLine(app: AppDriver, badgeRouteId: string): Promise<Coordinate[]> {
  const geometry = await app.runInApp(
    ({ stores }, id) =>
      stores.progress.getState().details?.badgeRoutes.find(({ route }) => route.id === id)?.route.geometry,
    badgeRouteId,
  );
  if (!geometry) throw new Error(`badgeRouteId ${badgeRouteId} has no loaded line`);

  return geometry.coordinates;
}

async function walkRoute(app: AppDriver, badgeRouteId: string, vertexFraction = 1): Promise<void> {
  const line = await getRouteLine(app, badgeRouteId);

  await app.runInApp(({ addWorkouts }, part) => addWorkouts([part]), line.slice(0, line.length * vertexFraction));
  await app.runInApp(async ({ stores }) => {
    await stores.health.getState().acknowledgeFirstImport();
    stores.toast.getState().hideToast();
  });
}

async function importLine(app: AppDriver, line: Coordinate[]): Promise<void> {
  await app.pickFile(/^Import/, 'event.gpx', createTrackGpx([line]));
}

export const SCENES: Scene[] = [
  {
    name: 'route-badges-stages',
    isMain: true,
    async playScene(app, captureScreen) {
      await app.pressControl('Badges');
      await app.pressControl('Boundary Walk');
      await app.waitForText('Round the park');
      await captureScreen('route-badges-stages-0');

      for (const stageNumber of [1, 2, 3, 5]) await walkRoute(app, `boundary-walk-${stageNumber}`);
      await walkRoute(app, 'boundary-walk-4', 0.6);
      await captureScreen('route-badges-stages');

      await app.findControl(/Stage\s4\s/).hover();
      await app.page.mouse.wheel(0, 60);
      await captureScreen('route-badges-stage-grid');

      await app.pressControl(/Stage\s4\s/);
      await captureScreen('route-badge-stage');

      await app.pressControl('Back');
      await app.pressControl(/Boundary Walk.*walked/);
      await captureScreen('route-badge-boundary-walk');
    },
  },
  {
    name: 'route-badges-events',
    async playScene(app, captureScreen) {
      await app.pressControl('Badges');
      await app.pressControl('Routes');
      await app.waitForText('Limestone Way');
      await captureScreen('route-badges-routes-0');

      await walkRoute(app, 'grindleford-gallop');
      await captureScreen('route-badges-routes');

      await app.pressControl(/Grindleford Gallop/);
      await captureScreen('route-badge-earned');
      await app.pressControl('Show more or less');
      await captureScreen('route-badge-expanded');

      await app.pressControl('Back');
      await app.pressControl(/Chatsworth Challenge/);
      await captureScreen('route-badge-no-line');

      await importLine(app, await getRouteLine(app, 'boundary-walk-1'));
      await app.waitForText('the right file');
      await captureScreen('route-badge-wrong-length');

      // Any line of about the right length stands in for the organiser's.
      await app.pressControl('OK');
      await importLine(app, await getRouteLine(app, 'grindleford-gallop'));
      await app.waitForText('Route added');
      await captureScreen('route-badge-imported');

      await app.pressControl('Show more or less');
      await app.pressControl('Remove imported line');
      await captureScreen('route-badge-remove-line');

      await app.pressControl('Cancel');
      await app.openScreen('RouteBadge', { badgeRouteId: 'withdrawn-route' });
      await captureScreen('route-badge-missing');
    },
  },
];
