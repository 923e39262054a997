import type { RightOfWay } from '@/domain/park/types';
import { RIGHTS_OF_WAY_DATASET } from '@/services/parkDatasets';

import type { AppDriver } from '@/dev/browser/appDriver';
import { getMarkerPoint } from '@/dev/browser/drawingDriver';
import type { Scene } from '@/dev/screenshots/scene';

const SAMPLE_WALK_COUNT = 30;

async function openCoverage(app: AppDriver): Promise<void> {
  await app.pressControl('Coverage');
  await app.waitForText('of the park’s rights of way');
}

/** On a small phone the collapsed sheet may not reach a control. */
async function runInExpandedSheet(app: AppDriver, action: () => Promise<void>): Promise<void> {
  await app.pressControl('Show more or less');
  await action();
  await app.pressControl('Show more or less');
}

/** Moves the walker onto the walked, or part-walked, path with the most done, and taps the map there. */
async function tapPath(app: AppDriver, options: { isWalked: boolean }): Promise<void> {
  const rowId = await app.runInApp(({ stores }, { isWalked }) => {
    const [[id]] = [...(stores.progress.getState().details?.walkedByRowId ?? [])]
      .filter(([, progress]) => Boolean(progress.firstWalkedAt) === isWalked)
      .sort(([, first], [, second]) => second.walkedLengthM - first.walkedLengthM);

    return id;
  }, options);

  await app.runInApp(
    async ({ services, walker }, { fileName, id }) => {
      const rightsOfWay: RightOfWay[] = await (await fetch(services.parkData.getUri(fileName))).json();
      const [{ geometry }] = rightsOfWay.filter((rightOfWay) => rightOfWay.id === id);
      walker.setPosition(geometry.coordinates[Math.floor(geometry.coordinates.length / 2)]);
    },
    { fileName: RIGHTS_OF_WAY_DATASET.fileName, id: rowId },
  );
  await app.advanceTime(1);
  await app.pressControl('Show my location');
  await app.waitForRendering();

  const { x, y } = await getMarkerPoint(app, 'Your position');
  await app.page.mouse.click(x, y);
  await app.waitForText(/^Public /);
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

      await runInExpandedSheet(app, async () => {
        await app.pressControl('Connect Apple Health');
        await captureScreen('coverage-health-explanation');

        await app.runInApp(({ services }) => void (services.healthStore.readDelayMs = 8000));
        await app.pressControl('Continue');
      });
      await app.waitForText('walks so far');
      await captureScreen('coverage-importing');

      await app.runInApp(({ services }) => void (services.healthStore.readDelayMs = 0));
      await app.waitForText('found in');
      await captureScreen('coverage-imported');

      await runInExpandedSheet(app, () => app.pressControl('Got it'));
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

      await runInExpandedSheet(app, () => captureScreen('coverage-expanded'));

      await app.runInApp(
        ({ services }) => void Object.assign(services.healthStore, { readDelayMs: 10_000, isFailing: true }),
      );
      await runInExpandedSheet(app, () => app.pressControl('Refresh from Health'));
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
      await runInExpandedSheet(app, () => app.pressControl('Got it'));
      await captureScreen('coverage-empty');
    },
  },
  {
    name: 'coverage-denied',
    devOptions: { healthAccess: 'denied' },
    async playScene(app, captureScreen) {
      await openCoverage(app);
      await captureScreen('coverage-denied');
    },
  },
  {
    name: 'coverage-path',
    isMain: true,
    async playScene(app, captureScreen) {
      await app.runInApp(async ({ stores, addWorkouts }) => {
        const walks = stores.park.getState().walks.filter(({ id }) => id === 'mam-tor-short');
        await addWorkouts(walks.map(({ geometry }) => geometry.coordinates));
        await stores.health.getState().acknowledgeFirstImport();
      });
      await openCoverage(app);

      await tapPath(app, { isWalked: true });
      await captureScreen('coverage-path');

      await app.pressControl('Close');
      await tapPath(app, { isWalked: false });
      await captureScreen('coverage-path-part-walked');
    },
  },
];
