import { spawn, type ChildProcess, type StdioOptions } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

import { PROJECT_DIRECTORY } from '@/scripts/build/projectPaths';

const EXPO_CLI_PATH = path.join(PROJECT_DIRECTORY, 'node_modules/expo/bin/cli');

/** Without these, Expo contacts its own servers, downloads DevTools and advertises itself over Bonjour. */
export const OFFLINE_EXPO_ENVIRONMENT = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' };

interface ExpoOptions {
  projectDirectory?: string;
  /** Added to the environment of this process. */
  environment?: Partial<NodeJS.ProcessEnv>;
  stdio?: StdioOptions;
}

export function spawnExpo(
  expoArguments: string[],
  { projectDirectory = PROJECT_DIRECTORY, environment, stdio = 'inherit' }: ExpoOptions = {},
): ChildProcess {
  const env = { ...process.env, EXPO_NO_TELEMETRY: '1', ...environment };

  return spawn(process.execPath, [EXPO_CLI_PATH, ...expoArguments], { cwd: projectDirectory, env, stdio });
}

/** Resolves when the command has succeeded. */
export async function runExpo(expoArguments: string[], options?: ExpoOptions): Promise<void> {
  const [exitCode, signal] = await once(spawnExpo(expoArguments, options), 'exit');

  if (exitCode !== 0) throw new Error(`"expo ${expoArguments.join(' ')}" exited with ${exitCode ?? signal}`);
}
