import path from 'node:path';

import { getErrorMessage } from '@/scripts/build/errorMessage';
import type { FakeServices } from '@/test/fakes/fakeServices';

import { GpxFileError } from './replayFiles';
import { replayGpx } from './replayGpx';
import { replayGuidance } from './replayGuidance';
import { createReplayServices } from './replayServices';
import { replayWorkouts } from './replayWorkouts';

const USAGE = `Usage: npm run -s replay -- COMMAND

  gpx FILE...
  guidance ROUTE.gpx TRACK.gpx [ROUTE.gpx TRACK.gpx]...
  workouts TRACK.gpx...`;

/** One function for each line of output, or null when the arguments do not fit the usage. */
function planReplays(
  command: string,
  filePaths: string[],
  createServices: () => FakeServices,
): (() => Promise<unknown>)[] | null {
  if (filePaths.length === 0) return null;

  if (command === 'gpx') return filePaths.map((filePath) => () => replayGpx(filePath));
  if (command === 'workouts') return [() => replayWorkouts(filePaths, createServices())];
  if (command === 'guidance' && filePaths.length % 2 === 0) {
    const routePaths = filePaths.filter((_, index) => index % 2 === 0);
    return routePaths.map(
      (routePath, pairIndex) => () => replayGuidance(routePath, filePaths[2 * pairIndex + 1], createServices()),
    );
  }
  return null;
}

function describeError(error: unknown) {
  const details = error instanceof GpxFileError && { help: error.help, file: error.filePath };

  return { error: getErrorMessage(error), ...details };
}

/** Prints one line of JSON for each replay. Resolves to the exit code: 1 when a replay failed, and 2 for bad usage. */
export async function runReplayCommand(
  [command, ...fileArguments]: string[],
  createServices = createReplayServices,
): Promise<number> {
  // npm runs a script in the package's directory, and records the caller's in INIT_CWD.
  const filePaths = fileArguments.map((filePath) => path.resolve(process.env.INIT_CWD ?? '', filePath));
  const replays = planReplays(command, filePaths, createServices);

  if (!replays) {
    console.error(USAGE);
    return 2;
  }

  let exitCode = 0;
  for (const runReplay of replays) {
    try {
      console.log(JSON.stringify(await runReplay()));
    } catch (error) {
      console.log(JSON.stringify(describeError(error)));
      exitCode = 1;
    }
  }

  return exitCode;
}
