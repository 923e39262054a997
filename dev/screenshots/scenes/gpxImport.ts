import type { AppDriver } from '@/dev/browser/appDriver';
import type { Scene } from '@/dev/screenshots/scene';
import { NAMED_POSITIONS } from '@/dev/simulation/devOptions';
import type { Coordinate } from '@/domain/geo/types';
import { createTrackGpx } from '@/test/support/gpx';

function openGpxFile(app: AppDriver, name: string, segments: Coordinate[][]): Promise<void> {
  return app.runInApp(({ openFile }, text) => openFile('walk.gpx', text), createTrackGpx(segments, name));
}

export const SCENES: Scene[] = [
  {
    name: 'import',
    isMain: true,
    async playScene(app, captureScreen) {
      const line = await app.runInApp(({ stores }) => stores.park.getState().walks[0].geometry.coordinates);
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
    },
  },
];
