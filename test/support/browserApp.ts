import path from 'node:path';

import type { Browser } from 'playwright-core';

import { AppDriver, LOAD_TIMEOUT_MS } from '@/dev/browser/appDriver';
import { launchChromium } from '@/dev/browser/chromium';
import { acquireDevServer, type DevServer } from '@/dev/browser/devServer';
import type { DevOptions } from '@/dev/simulation/devOptions';

export type OpenApp = (devOptions?: Partial<DevOptions>) => Promise<AppDriver>;

/** Starts a dev server and Chromium for one test file. A test fails if its page logs an error or a warning. */
export function setUpBrowserApp(parkDirectory: string): OpenApp {
  let server: DevServer;
  let browser: Browser;
  const openApps: AppDriver[] = [];

  function installApp(devOptions?: Partial<DevOptions>): Promise<AppDriver> {
    const parkDirectoryName = path.basename(parkDirectory);

    return AppDriver.openApp(browser, { url: server.url, devOptions: { parkDirectoryName, ...devOptions } });
  }

  beforeAll(async () => {
    server = await acquireDevServer();
    browser = await launchChromium();
    // Builds the bundle, so that its time does not count against the first test.
    await (await installApp()).closeApp();
  }, LOAD_TIMEOUT_MS);

  afterEach(async () => {
    for (const app of openApps.splice(0)) {
      await app.closeApp();
      expect(app.consoleProblems).toEqual([]);
    }
  });

  afterAll(async () => {
    server.stopServer();
    await browser.close();
  });

  return async (devOptions) => {
    const app = await installApp(devOptions);
    openApps.push(app);
    return app;
  };
}
