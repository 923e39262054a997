import { runCommand } from '@/scripts/build/runCommand';

import { spawnDevServer } from './browser/devServer';
import { buildParkData } from './buildParkData';

/* Usage: npm run dev -- [--port NUMBER] */

runCommand(async () => {
  await buildParkData();

  spawnDevServer(process.argv.slice(2), 'inherit').on('exit', (exitCode) => process.exit(exitCode ?? 0));
});
