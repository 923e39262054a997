import { existsSync } from 'node:fs';
import path from 'node:path';

import { chromium, type Browser } from 'playwright-core';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];
const MACOS_PATHS = [
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

export function launchChromium(): Promise<Browser> {
  return chromium.launch({ executablePath: process.env.CHROMIUM_PATH ?? findChromium() });
}

function findChromium(): string {
  const directories: string[] = (process.env.PATH ?? '').split(path.delimiter);
  const candidates = EXECUTABLE_NAMES.flatMap((name) => directories.map((directory) => path.join(directory, name)));
  const executablePath = [...candidates, ...MACOS_PATHS].find((candidate) => existsSync(candidate));
  if (!executablePath) throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH to its executable.');

  return executablePath;
}
