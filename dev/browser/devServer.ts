import { spawn, type ChildProcess, type StdioOptions } from 'node:child_process';
import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { availableParallelism } from 'node:os';

import pRetry from 'p-retry';

import { PROJECT_DIRECTORY } from '@/scripts/build/projectPaths';
import { EXPO_CLI_PATH, OFFLINE_EXPO_ENVIRONMENT } from '@/scripts/ios/expoCli';

export interface DevServer {
  url: string;
  stopServer(): void;
}

/** Serves the dev entry on the loopback interface. */
export function spawnExpo(extraArguments: string[], stdio: StdioOptions): ChildProcess {
  // Metro's default would leave one of two cores idle during the first bundle.
  const workerArguments = ['--max-workers', String(availableParallelism())];
  const command = [EXPO_CLI_PATH, 'start', 'dev', '--localhost', ...workerArguments, ...extraArguments];
  const env = { ...process.env, ...OFFLINE_EXPO_ENVIRONMENT, NODE_ENV: 'development' as const };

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

  await pRetry(() => assertServerAnswers(url), { retries: 120, factor: 1, minTimeout: 500 });
  return { url, stopServer };
}

async function assertServerAnswers(url: string): Promise<void> {
  const response = await fetch(`${url}/status`).catch(() => null);

  if (!response?.ok) throw new Error(`The dev server at ${url} does not answer`);
}

async function findFreePort(): Promise<number> {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');

  return port;
}
