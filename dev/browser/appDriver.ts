import { setTimeout } from 'node:timers/promises';

import { DARK_COLORS, LIGHT_COLORS } from '@/constants/theme';
import type { RootParamList } from '@/hooks/useAppNavigation';
import { DOUBLE_TAP_INTERVAL_MS } from '@/hooks/useSingleTap';
import { DEFAULT_TIME_MS } from '@/test/fakes/fakeClock';
import pRetry from 'p-retry';
import type { Browser, Locator, Page } from 'playwright-core';

import type { DevControls } from '@/dev/simulation/devControls';
import { DEV_OPTIONS_KEY, type DevOptions } from '@/dev/simulation/devOptions';

export const PHONES = {
  standard: { viewport: { width: 393, height: 852 }, insets: { top: 59, bottom: 34 } },
  small: { viewport: { width: 375, height: 667 }, insets: { top: 20, bottom: 0 } },
};

/** The first load waits for Metro to build the bundle. */
export const LOAD_TIMEOUT_MS = 300_000;

const SCHEME_CHANGE_TIMEOUT_MS = 5000;

/** Warnings about the automation itself: its reduced motion setting, and Chromium's software renderer. */
const AUTOMATION_WARNING_PATTERN = /Reduced motion setting is enabled|GL Driver Message/;

/** Time stands still until advanceTime is called, and every permission is granted. */
const AUTOMATION_OPTIONS: Partial<DevOptions> = {
  timeMs: DEFAULT_TIME_MS,
  timeScale: 0,
  locationPermission: 'granted',
  notificationPermission: 'granted',
  healthAccess: 'granted',
};

interface OpenAppOptions {
  url: string;
  phone?: keyof typeof PHONES;
  colorScheme?: 'light' | 'dark';
  deviceScaleFactor?: number;
  devOptions?: Partial<DevOptions>;
}

/** Drives a fresh install of the app in a phone-sized page. */
export class AppDriver {
  /** Console errors, console warnings and uncaught exceptions. */
  readonly consoleProblems: string[] = [];
  readonly requestedUrls: string[] = [];
  private doubleTapTimeout = Promise.resolve();

  private constructor(readonly page: Page) {
    page.on('request', (request) => this.requestedUrls.push(request.url()));
    page.on('pageerror', (error) => this.consoleProblems.push(error.stack ?? error.message));
    page.on('console', (message) => {
      const isProblem =
        ['error', 'warning'].includes(message.type()) && !AUTOMATION_WARNING_PATTERN.test(message.text());
      if (isProblem) this.consoleProblems.push(message.text());
    });
  }

  static async openApp(browser: Browser, options: OpenAppOptions): Promise<AppDriver> {
    const { url, phone = 'standard', colorScheme, deviceScaleFactor, devOptions } = options;
    const { viewport, insets } = PHONES[phone];
    // Without reduced motion, clicks are lost during sheet animations.
    const page = await browser.newPage({ viewport, colorScheme, deviceScaleFactor, reducedMotion: 'reduce' });
    const driver = new AppDriver(page);

    const protocolSession = await page.context().newCDPSession(page);
    await protocolSession.send('Emulation.setSafeAreaInsetsOverride', { insets });
    await page.addInitScript(
      ([key, value]) => sessionStorage.setItem(key, sessionStorage.getItem(key) ?? value),
      [DEV_OPTIONS_KEY, JSON.stringify({ ...AUTOMATION_OPTIONS, ...devOptions })],
    );
    // Holds Metro's sockets open but silent, so that saving a source file does not reload the page mid-run.
    await page.routeWebSocket(/./, () => undefined);

    await page.goto(url, { timeout: LOAD_TIMEOUT_MS });
    await driver.waitForLaunch();
    return driver;
  }

  /** Runs action in the page. It is serialised, so it can use only its two parameters. */
  async runInApp<Result, Argument = undefined>(
    action: (controls: DevControls, argument: Argument) => Result | Promise<Result>,
    argument?: Argument,
  ): Promise<Result> {
    const controls = await this.page.evaluateHandle(() => window.devControls);

    return controls.evaluate<Result, unknown>(action as (controls: DevControls, argument: unknown) => Result, argument);
  }

  /** The topmost visible control whose accessible name is, or matches, name. */
  findControl(name: string | RegExp): Locator {
    const roles = ['button', 'tab', 'checkbox', 'radio', 'switch', 'link'] as const;
    const locators = roles.map((role) => this.page.getByRole(role, { name, exact: true }));

    return locators.reduce((union, locator) => union.or(locator)).last();
  }

  findText(text: string | RegExp): Locator {
    return this.page.getByText(text).filter({ visible: true }).first();
  }

  /** Waits first if need be, so that this press and the previous one are no double tap. */
  async pressControl(name: string | RegExp): Promise<void> {
    await this.doubleTapTimeout;
    await this.findControl(name).click();
    this.doubleTapTimeout = setTimeout(DOUBLE_TAP_INTERVAL_MS);
  }

  /** Presses a control that opens the document picker, and picks a file with the given text. */
  async pickFile(controlName: string | RegExp, fileName: string, text: string): Promise<void> {
    const [chooser] = await Promise.all([this.page.waitForEvent('filechooser'), this.pressControl(controlName)]);

    await chooser.setFiles({ name: fileName, mimeType: 'text/plain', buffer: Buffer.from(text) });
  }

  async waitForText(text: string | RegExp): Promise<void> {
    await this.findText(text).waitFor();
  }

  async openScreen<Name extends keyof RootParamList>(name: Name, params?: RootParamList[Name]): Promise<void> {
    await this.runInApp((controls, route) => controls.openScreen(route.name, route.params), { name, params });
  }

  /** Simulates durationS seconds, with one fix each second. */
  async advanceTime(durationS: number): Promise<void> {
    await this.runInApp((controls, seconds) => controls.advanceTime(seconds), durationS);
  }

  /** Returns to the route of the walk in progress, if off it, and then follows it for distanceM. */
  async followRoute(distanceM: number): Promise<void> {
    await this.runInApp((controls, metres) => controls.followRoute(metres), distanceM);
  }

  /** Walks 60 m away from the route. */
  async strayFromRoute(): Promise<void> {
    await this.runInApp((controls) => controls.strayFromRoute());
  }

  /** Waits until every map and image on the page has been drawn. */
  async waitForRendering(): Promise<void> {
    for (let pass = 0; pass < 2; pass++) {
      await this.page.waitForTimeout(300);
      await this.page.waitForFunction(() => window.devControls.isRenderingComplete());
    }
  }

  /** Chromium drops the change event if the app reads the scheme within the same frame, so the change is verified. */
  async setColorScheme(colorScheme: 'light' | 'dark'): Promise<void> {
    const isDark = colorScheme === 'dark';

    await pRetry(
      async () => {
        await this.page.emulateMedia({ colorScheme });
        await this.waitForBackgroundColor((isDark ? DARK_COLORS : LIGHT_COLORS).background);
      },
      { retries: 3, onFailedAttempt: () => this.page.emulateMedia({ colorScheme: isDark ? 'light' : 'dark' }) },
    );
  }

  /** Stands for killing the app and opening it again. */
  async relaunchApp(): Promise<void> {
    await this.page.reload();
    await this.waitForLaunch();
  }

  async closeApp(): Promise<void> {
    await this.page.close();
  }

  private async waitForBackgroundColor(expectedColor: string): Promise<void> {
    await this.page.waitForFunction(
      (color) => {
        // A style declaration converts the colour to the notation of a computed style.
        const expectedStyle = Object.assign(document.createElement('div').style, { color });
        const rootStyle = getComputedStyle(document.querySelector('[data-testid="app-root"]')!);

        return rootStyle.backgroundColor === expectedStyle.color;
      },
      expectedColor,
      { timeout: SCHEME_CHANGE_TIMEOUT_MS },
    );
  }

  private async waitForLaunch(): Promise<void> {
    const isLoaded = await this.page.evaluate(() => 'devControls' in window);
    if (!isLoaded) throw new Error(`The bundle did not load:\n${this.consoleProblems.join('\n')}`);

    await this.page.waitForFunction(() => !window.devControls.services.lifecycle.isSplashScreenVisible);
    await this.advanceTime(1);
  }
}
