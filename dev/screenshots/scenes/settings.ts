import type { Scene } from '@/dev/screenshots/scene';

export const SCENES: Scene[] = [
  {
    name: 'settings',
    isMain: true,
    async playScene(app, captureScreen) {
      await app.pressControl('Settings');
      await captureScreen('settings');

      await app.findControl(/^About Gritstone/).scrollIntoViewIfNeeded();
      await captureScreen('settings-more');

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

      await app.pressControl('Connect');
      await captureScreen('settings-connect-health');
      await app.pressControl('Not now');

      await app.pickFile(/^Restore a backup/, 'photo.json', '{}');
      await app.waitForText('This isn’t a Gritstone backup');
      await captureScreen('settings-restore-failed');
    },
  },
  {
    name: 'storage-unreadable',
    isMain: true,
    async playScene(app, captureScreen) {
      await app.runInApp(({ services }) => services.storage.setItem('userRoutes', '{"version":1,"val'));
      await app.relaunchApp();
      await captureScreen('storage-unreadable');
    },
  },
  {
    name: 'storage-full',
    async playScene(app, captureScreen) {
      await app.runInApp(({ stores }) => stores.storageStatus.setState({ hasFailedWrites: true }));
      await captureScreen('storage-full');
    },
  },
  {
    name: 'crashed',
    async playScene(app, captureScreen) {
      await app.runInApp(({ stores }) => stores.park.setState({ manifest: null }));
      await captureScreen('crashed');

      // React logs the error that this scene injects.
      app.consoleProblems.length = 0;
    },
  },
  {
    name: 'launch-failed',
    isMain: true,
    devOptions: { parkDirectoryName: 'absent' },
    playScene: (_app, captureScreen) => captureScreen('launch-failed'),
  },
];
