import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { replayGuidance } from '@/dev/replay/replayGuidance';
import { createFakeServices } from '@/test/fakes/fakeServices';
import { createPoints } from '@/test/support/coordinates';
import { createFixes } from '@/test/support/fixes';

import { createShape, STRAIGHT_4_KM, type Offset } from './routeShapes';

let directory: string;

beforeAll(async () => {
  directory = await mkdtemp(path.join(tmpdir(), 'replay-guidance-'));
});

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

it('reports the state at each timed track point, and one haptic for a departure', async () => {
  const track = createShape([0, 0], [100, 0], [100, 60], [150, 60], [200, 60], [250, 0]);
  const [routePath, trackPath] = await Promise.all([
    writeTrackFile('route.gpx', STRAIGHT_4_KM),
    writeTrackFile('track.gpx', track),
  ]);

  expect(await replayGuidance(routePath, trackPath, createFakeServices())).toMatchObject({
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
