import path from 'node:path';
import { parseArgs } from 'node:util';

import { PROJECT_DIRECTORY } from '@/scripts/build/projectPaths';
import { runCommand } from '@/scripts/build/runCommand';
import type { Browser } from 'playwright-core';

import { AppDriver, type PHONES } from '@/dev/browser/appDriver';
import { launchChromium } from '@/dev/browser/chromium';
import { acquireDevServer } from '@/dev/browser/devServer';
import { buildParkData } from '@/dev/buildParkData';
import { listFilesWithPrefix } from '@/dev/listFiles';

import type { Scene } from './scene';

/* Usage: npm run screenshots -- [SCENE_FILE_PREFIX...] [--scene NAME] [--phone standard|small] [--scheme light|dark] */

const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'generated/screenshots');

const { values: flags, positionals: filePrefixes } = parseArgs({
  allowPositionals: true,
  options: {
    scene: { type: 'string', multiple: true },
    phone: { type: 'string' },
    scheme: { type: 'string' },
    scale: { type: 'string', default: '2' },
    park: { type: 'string', default: 'park' },
  },
});

const colorSchemes = (['light', 'dark'] as const).filter((scheme) => (flags.scheme ?? scheme) === scheme);

async function loadScenes(): Promise<Scene[]> {
  const fileNames = await listFilesWithPrefix(path.join(__dirname, 'scenes'), filePrefixes);
  const modules = await Promise.all(fileNames.map((fileName) => import(`./scenes/${fileName}`)));
  const scenes: Scene[] = modules.flatMap((sceneModule) => sceneModule.SCENES);

  return scenes.filter(({ name }) => flags.scene?.includes(name) ?? true);
}

function getPhones(scene: Scene): (keyof typeof PHONES)[] {
  if (flags.phone === 'standard' || flags.phone === 'small') return [flags.phone];

  return scene.isMain ? ['standard', 'small'] : ['standard'];
}

async function captureScene(browser: Browser, url: string, scene: Scene, phone: keyof typeof PHONES): Promise<void> {
  const devOptions = { parkDirectoryName: flags.park, ...scene.devOptions };
  const app = await AppDriver.openApp(browser, { url, phone, devOptions, deviceScaleFactor: Number(flags.scale) });

  async function captureScreen(pictureName: string, showToast?: () => Promise<void>): Promise<void> {
    const fileName = phone === 'small' ? `${pictureName}-small.png` : `${pictureName}.png`;

    for (const colorScheme of colorSchemes) {
      await app.setColorScheme(colorScheme);
      await app.waitForRendering();
      await showToast?.();
      await app.page.screenshot({ path: path.join(OUTPUT_DIRECTORY, colorScheme, fileName) });
    }
    console.log(fileName);
  }

  try {
    await scene.playScene(app, captureScreen);
  } catch (error) {
    const failurePath = path.join(OUTPUT_DIRECTORY, 'failures', `${scene.name}.png`);
    await app.page.screenshot({ path: failurePath });
    console.error(`Scene ${scene.name} failed; see ${failurePath}\n${String(error)}`);
    process.exitCode = 1;
  }

  for (const problem of new Set(app.consoleProblems)) console.warn(`Console in ${scene.name}: ${problem}`);
  await app.closeApp();
}

async function main(): Promise<void> {
  // A server that is already running has built its data.
  if (!process.env.DEV_SERVER_URL) await buildParkData();

  const scenes = await loadScenes();
  const { url, stopServer } = await acquireDevServer();
  const browser = await launchChromium();

  for (const scene of scenes) {
    for (const phone of getPhones(scene)) await captureScene(browser, url, scene, phone);
  }

  await browser.close();
  stopServer();
}

runCommand(main);
