import path from 'node:path';

import { getErrorMessage } from '@/scripts/build/errorMessage';

import { GpxFileError } from './replayFiles';
import { replayGpx } from './replayGpx';
import { replayGuidance } from './replayGuidance';
import { replayWorkouts } from './replayWorkouts';

const USAGE = `Usage: npm run -s replay -- COMMAND

  gpx FILE...
  guidance ROUTE.gpx TRACK.gpx [ROUTE.gpx TRACK.gpx]...
  workouts TRACK.gpx...`;

/** One function for each line of output, or null when the arguments do not fit the usage. */
function planReplays(command: string | undefined, filePaths: string[]): (() => Promise<unknown>)[] | null {
  if (filePaths.length === 0) return null;

  if (command === 'gpx') return filePaths.map((filePath) => () => replayGpx(filePath));
  if (command === 'workouts') return [() => replayWorkouts(filePaths)];
  if (command === 'guidance' && filePaths.length % 2 === 0) {
    const routePaths = filePaths.filter((_, index) => index % 2 === 0);
    return routePaths.map((routePath, pairIndex) => () => replayGuidance(routePath, filePaths[2 * pairIndex + 1]));
  }
  return null;
}

function describeError(error: unknown) {
  const details = error instanceof GpxFileError && { help: error.help, file: error.filePath };

  return { error: getErrorMessage(error), ...details };
}

async function main(): Promise<void> {
  const [command, ...fileArguments] = process.argv.slice(2);
  // npm runs a script in the package's directory, and records the caller's in INIT_CWD.
  const filePaths = fileArguments.map((filePath) => path.resolve(process.env.INIT_CWD ?? '', filePath));
  const replays = planReplays(command, filePaths);

  if (!replays) {
    console.error(USAGE);
    process.exitCode = 2;
    return;
  }

  for (const runReplay of replays) {
    try {
      console.log(JSON.stringify(await runReplay()));
    } catch (error) {
      console.log(JSON.stringify(describeError(error)));
      process.exitCode = 1;
    }
  }
}

void main();
