import { runCommand } from '@/scripts/build/runCommand';

import { spawnExpo } from './browser/devServer';
import { buildParkData } from './buildParkData';

/* Usage: npm run dev -- [--port NUMBER] */

runCommand(async () => {
  await buildParkData();

  spawnExpo(process.argv.slice(2), 'inherit').on('exit', (exitCode) => process.exit(exitCode ?? 0));
});
