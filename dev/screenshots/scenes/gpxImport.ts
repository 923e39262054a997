import { splitLine } from '@/domain/geo/line';
import type { Coordinate } from '@/domain/geo/types';
import { MAX_GPX_SIZE_BYTES } from '@/domain/gpx/gpxErrors';
import { createTrackGpx } from '@/test/support/gpx';

import type { AppDriver } from '@/dev/browser/appDriver';
import type { Scene } from '@/dev/screenshots/scene';
import { NAMED_POSITIONS } from '@/dev/simulation/devOptions';

const LONG_NAME = 'Dovedale and Milldale with the Tuesday club, returning by Castern and Ilam';

function getWalkLine(app: AppDriver): Promise<Coordinate[]> {
  return app.runInApp(({ stores }) => stores.park.getState().walks[0].geometry.coordinates);
}

function openGpxFile(app: AppDriver, name: string, segments: Coordinate[][]): Promise<void> {
  return app.runInApp(({ openFile }, text) => openFile('walk.gpx', text), createTrackGpx(segments, name));
}

/** Opens a file whose text never arrives. */
function openUnreadFile(app: AppDriver, fileSizeBytes: number): Promise<void> {
  return app.runInApp(
    ({ services }, sizeBytes) =>
      services.fileExchange.openFile({
        name: 'Pennine Way.gpx',
        sizeBytes,
        readText() {
          return new Promise(() => undefined);
        },
      }),
    fileSizeBytes,
  );
}

export const SCENES: Scene[] = [
  {
    name: 'import',
    isMain: true,
    async playScene(app, captureScreen) {
      const line = await getWalkLine(app);
      const thirdLength = Math.floor(line.length / 3);

      await openGpxFile(app, 'Sunday club walk', [line]);
      await app.waitForText('Import this route');
      await captureScreen('import-preview');

      await openGpxFile(app, 'Club weekend', [line.slice(0, thirdLength), line.slice(1.5 * thirdLength)]);
      await app.waitForText('Whole route');
      await captureScreen('import-gaps');

      await openGpxFile(app, 'One point', [line.slice(0, 1)]);
      await app.waitForText('Route too short');
      await captureScreen('import-too-short');
    },
  },
  {
    name: 'import-states',
    async playScene(app, captureScreen) {
      await app.runInApp(({ openFile }) => openFile('walk.gpx', '<html></html>'));
      await app.waitForText("This file isn't valid GPX");
      await captureScreen('import-invalid');

      await openGpxFile(app, 'To London', [[NAMED_POSITIONS.Castleton, NAMED_POSITIONS.London]]);
      await app.waitForText('This route is outside the park');
      await captureScreen('import-outside');

      await openUnreadFile(app, MAX_GPX_SIZE_BYTES + 1);
      await app.waitForText('This file is over the 25 MB limit');
      await captureScreen('import-too-large');

      await openUnreadFile(app, MAX_GPX_SIZE_BYTES);
      await captureScreen('import-reading');

      const parts = splitLine(await getWalkLine(app), 30).filter((_, index) => index % 2 === 0);
      await openGpxFile(app, LONG_NAME, parts);
      await app.pressControl('Part 2');
      await captureScreen('import-part');

      await app.page.getByLabel('Route name').fill(LONG_NAME);
      await captureScreen('import-name-too-long');
    },
  },
];
