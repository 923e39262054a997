import { spawn, type ChildProcess, type StdioOptions } from 'node:child_process';
import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import path from 'node:path';

import pRetry from 'p-retry';

import { PROJECT_DIRECTORY } from '@/scripts/build/projectPaths';

/** Without these, Expo contacts its own servers, downloads DevTools and advertises itself over Bonjour. */
const EXPO_ENVIRONMENT = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' };

export interface DevServer {
  url: string;
  stopServer(): void;
}

/** Serves the dev entry on the loopback interface. */
export function spawnExpo(extraArguments: string[], stdio: StdioOptions): ChildProcess {
  const command = [
    path.join(PROJECT_DIRECTORY, 'node_modules/expo/bin/cli'),
    'start',
    'dev',
    '--localhost',
    ...extraArguments,
  ];
  const env = { ...process.env, ...EXPO_ENVIRONMENT, NODE_ENV: 'development' as const };

  return spawn(process.execPath, command, { cwd: PROJECT_DIRECTORY, env, stdio });
}

/** Starts a server on a free port, unless DEV_SERVER_URL names one that is already running. */
export async function acquireDevServer(): Promise<DevServer> {
  if (process.env.DEV_SERVER_URL) return { url: process.env.DEV_SERVER_URL, stopServer: () => undefined };

  const port = await findFreePort();
  const url = `http://localhost:${port}`;
  const expo = spawnExpo(['--port', String(port)], ['ignore', 'ignore', 'inherit']);
  const stopServer = () => void expo.kill();
  process.once('exit', stopServer);

  await pRetry(() => fetch(`${url}/status`), { retries: 120, factor: 1, minTimeout: 500 });
  return { url, stopServer };
}

async function findFreePort(): Promise<number> {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');

  return port;
}
