import type { Scene } from '@/dev/screenshots/scene';

export const SCENES: Scene[] = [
  {
    name: 'settings',
    isMain: true,
    async playScene(app, captureScreen) {
      await app.pressControl('Settings');
      await captureScreen('settings');

      await app.pressControl(/^About Gritstone/);
      await captureScreen('about');

      await app.findText('Software').scrollIntoViewIfNeeded();
      await captureScreen('about-credits');
    },
  },
  {
    name: 'settings-denied',
    devOptions: {
      locationPermission: 'denied',
      notificationPermission: 'denied',
      healthAccess: 'undetermined',
      watchStatus: 'notPaired',
    },
    async playScene(app, captureScreen) {
      await app.pressControl('Settings');
      await captureScreen('settings-denied');

      await app.pickFile(/^Restore a backup/, 'photo.json', '{}');
      await app.waitForText('This isn’t a Gritstone backup');
      await captureScreen('settings-restore-failed');
    },
  },
  {
    name: 'storage-unreadable',
    async playScene(app, captureScreen) {
      await app.runInApp(({ services }) => services.storage.setItem('userRoutes', '{"version":1,"val'));
      await app.relaunchApp();
      await captureScreen('storage-unreadable');
    },
  },
  {
    name: 'launch-failed',
    devOptions: { parkDirectoryName: 'absent' },
    playScene: (_app, captureScreen) => captureScreen('launch-failed'),
  },
];
