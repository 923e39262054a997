import type { Scene } from '@/dev/screenshots/scene';

export const SCENES: Scene[] = [
  {
    name: 'map-key',
    isMain: true,
    async playScene(app, captureScreen) {
      await app.pressControl('Settings');
      await app.pressControl('Map key');
      await captureScreen('map-key');

      await app.findText('Hill shading').scrollIntoViewIfNeeded();
      await captureScreen('map-key-hills');

      await app.findText('Signs on the ground come first').scrollIntoViewIfNeeded();
      await captureScreen('map-key-roads');
    },
  },
];
