import type { ChildProcess, StdioOptions } from 'node:child_process';
import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { availableParallelism } from 'node:os';

import { OFFLINE_EXPO_ENVIRONMENT, spawnExpo } from '@/scripts/ios/expoCli';
import pRetry from 'p-retry';

export interface DevServer {
  url: string;
  stopServer(): void;
}

/** Serves the dev entry on the loopback interface. */
export function spawnDevServer(extraArguments: string[], stdio: StdioOptions): ChildProcess {
  // Metro's default would leave one of two cores idle during the first bundle.
  const workerArguments = ['--max-workers', String(availableParallelism())];
  const environment = { ...OFFLINE_EXPO_ENVIRONMENT, NODE_ENV: 'development' } as const;

  return spawnExpo(['start', 'dev', '--localhost', ...workerArguments, ...extraArguments], { environment, stdio });
}

/** Starts a server on a free port, unless DEV_SERVER_URL names one that is already running. */
export async function acquireDevServer(): Promise<DevServer> {
  if (process.env.DEV_SERVER_URL) return { url: process.env.DEV_SERVER_URL, stopServer: () => undefined };

  const port = await findFreePort();
  const url = `http://localhost:${port}`;
  const expo = spawnDevServer(['--port', String(port)], ['ignore', 'ignore', 'inherit']);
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
