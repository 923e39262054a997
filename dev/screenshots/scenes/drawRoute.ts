import type { Coordinate } from '@/domain/geo/types';

import { drawStroke } from '@/dev/browser/drawingDriver';
import type { Scene } from '@/dev/screenshots/scene';

const MAP_CENTER: Coordinate = [-1.8245, 53.3768];
const EDALE: Coordinate = [-1.8165, 53.3697];
/** Over 50 m from any path, on the real map and on the sample. */
const GRINDSLOW_MOOR: Coordinate = [-1.8305, 53.3785];

const GRINDSBROOK_STROKE: Coordinate[] = [
  [-1.8171, 53.3711],
  [-1.8176, 53.3732],
  [-1.8193, 53.3753],
  [-1.8206, 53.3785],
  [-1.8226, 53.3799],
  [-1.8272, 53.3814],
  [-1.8311, 53.3822],
  [-1.8345, 53.3826],
  [-1.8378, 53.3822],
];

export const SCENES: Scene[] = [
  {
    name: 'draw',
    isMain: true,
    devOptions: { position: EDALE },
    async playScene(app, captureScreen) {
      await app.openScreen('DrawRoute', { center: MAP_CENTER });
      await drawStroke(app, GRINDSBROOK_STROKE);
      await app.waitForText('Return to start');

      await app.pressControl('Snap on');
      await drawStroke(app, [GRINDSLOW_MOOR]);
      await captureScreen('draw');
    },
  },
  {
    name: 'draw-states',
    devOptions: { position: EDALE },
    async playScene(app, captureScreen) {
      await app.openScreen('DrawRoute', { center: MAP_CENTER });
      await captureScreen('draw-empty');

      await drawStroke(app, GRINDSBROOK_STROKE, () => captureScreen('draw-trace'));

      await drawStroke(app, [GRINDSLOW_MOOR]);
      await app.waitForText('No path within 50 m');
      await captureScreen('draw-no-path');

      await app.pressControl('Undo');
      await app.pressControl('Move the map');
      await captureScreen('draw-crosshair');

      await app.pressControl('Return to start');
      await app.pressControl('Draw on the map');
      await captureScreen('draw-loop');

      await app.pressControl('Close');
      await captureScreen('draw-discard');

      await app.pressControl('Keep drawing');
      await app.pressControl('Save');
      await captureScreen('draw-name');

      await app.pressControl('Save');
      await captureScreen('draw-name-missing');

      await app.relaunchApp();
      await app.openScreen('DrawRoute', {});
      await app.waitForText('Ends at the start');
      await captureScreen('draw-restored');
    },
  },
  {
    name: 'draw-failures',
    devOptions: { position: EDALE },
    async playScene(app, captureScreen) {
      await app.openScreen('DrawRoute', { center: MAP_CENTER });
      await drawStroke(app, [GRINDSLOW_MOOR]);
      await app.waitForText('No path within 50 m');
      await captureScreen('draw-off-path-start');

      await app.pressControl('Undo');
      await app.runInApp(({ services }) => {
        services.snapper.snap = () => Promise.reject(new Error('Injected path graph read failure'));
      });
      await captureScreen('draw-paths-failed', () => drawStroke(app, [GRINDSLOW_MOOR]));
    },
  },
  {
    name: 'draw-edit',
    async playScene(app, captureScreen) {
      const route = await app.runInApp(({ stores: { park, userRoutes } }) =>
        userRoutes.getState().saveRoute({ name: 'Sunday club walk', source: 'drawn', line: park.getState().walks[0] }),
      );
      await app.openScreen('DrawRoute', { editedRouteId: route.id });
      await app.pressControl('Undo');
      await captureScreen('draw-edit');

      await app.pressControl('Save');
      await captureScreen('draw-edit-save');

      await app.pressControl('Cancel');
      await app.pressControl('Close');
      await captureScreen('draw-edit-discard');
    },
  },
];
