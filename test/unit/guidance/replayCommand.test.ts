import { spawnSync } from 'node:child_process';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { runReplayCommand } from '@/dev/replay/replayCommand';
import { PROJECT_DIRECTORY } from '@/scripts/build/projectPaths';
import { createFakeServices } from '@/test/fakes/fakeServices';
import { createPoints } from '@/test/support/coordinates';
import { createFixes } from '@/test/support/fixes';

import { createShape, STRAIGHT_4_KM, type Offset } from './routeShapes';

let directory: string;
let routePath: string;

beforeAll(async () => {
  directory = await mkdtemp(path.join(tmpdir(), 'replay-'));
  routePath = await writeTrackFile('route.gpx', STRAIGHT_4_KM);
});

afterEach(() => jest.restoreAllMocks());

afterAll(() => rm(directory, { recursive: true }));

async function writeTrackFile(fileName: string, offsetsM: Offset[]): Promise<string> {
  const filePath = path.join(directory, fileName);
  const elements = createFixes(createPoints(...offsetsM), {
    intervalS: 60,
    startMs: Date.parse('2024-05-01T09:00Z'),
  }).map(
    ({ point, timestampMs }) =>
      `<trkpt lon="${point[0]}" lat="${point[1]}"><time>${new Date(timestampMs).toISOString()}</time></trkpt>`,
  );
  await writeFile(filePath, `<gpx><trk><trkseg>${elements.join('')}</trkseg></trk></gpx>`);

  return filePath;
}

/** Runs the command on the fake park, and parses each line that it prints. */
async function runCommand(...commandArguments: string[]) {
  const log = jest.spyOn(console, 'log').mockImplementation();
  jest.spyOn(console, 'error').mockImplementation();
  const exitCode = await runReplayCommand(commandArguments, createFakeServices);

  return { exitCode, results: log.mock.calls.map(([line]) => JSON.parse(line)) };
}

it('reports the state at each timed track point, and one haptic for a departure', async () => {
  const track = createShape([0, 0], [100, 0], [100, 60], [150, 60], [200, 60], [250, 0]);

  const { results } = await runCommand('guidance', routePath, await writeTrackFile('track.gpx', track));

  expect(results[0]).toMatchObject({
    hapticCount: 1,
    fixes: [
      { state: 'active', distanceRemainingM: 4000, distanceToTurnM: 4000 },
      { state: 'active', distanceRemainingM: 3900, distanceToTurnM: 3900 },
      { state: 'active', distanceRemainingM: 3900 },
      { state: 'active', distanceRemainingM: 3900 },
      { state: 'offRoute', distanceRemainingM: 3900, distanceToTurnM: null },
      { state: 'active', distanceRemainingM: 3750, distanceToTurnM: 3750 },
    ],
  });
});

it('prints one line for each pair of files, and exits with 0', async () => {
  expect(await runCommand('guidance', routePath, routePath, routePath, routePath)).toMatchObject({
    exitCode: 0,
    results: [{ hapticCount: 0 }, { hapticCount: 0 }],
  });
});

it('continues after a pair that fails, and exits with 1', async () => {
  const shortPath = await writeTrackFile('short.gpx', [[0, 0]]);

  expect(await runCommand('guidance', shortPath, routePath, routePath, routePath)).toMatchObject({
    exitCode: 1,
    results: [{ error: 'Route too short' }, { hapticCount: 0 }],
  });
});

it('prints no result for a route without a track, and exits with 2', async () => {
  expect(await runCommand('guidance', routePath)).toEqual({ exitCode: 2, results: [] });
});

it('writes only JSON to standard output, and returns its exit code, when npm runs it', async () => {
  const shortPath = await writeTrackFile('short.gpx', [[0, 0]]);

  const { status, stdout } = spawnSync('npm', ['run', '-s', 'replay', '--', 'gpx', shortPath], {
    cwd: PROJECT_DIRECTORY,
    encoding: 'utf8',
  });

  expect({ status, result: JSON.parse(stdout) }).toMatchObject({ status: 1, result: { error: 'Route too short' } });
}, 60_000);
