import { measureLine } from '@/domain/geo/line';
import type { Coordinate } from '@/domain/geo/types';
import { createDirectoryParkFiles } from '@/scripts/build/directoryParkFiles';
import { PARK_DATA_DIRECTORY } from '@/scripts/build/projectPaths';
import { createGraphSnapper } from '@/services/graphSnapper';
import { createParkData } from '@/services/parkData';
import { WALKS_DATASET } from '@/services/parkDatasets';
import { analyseRouteLine } from '@/services/routeAnalysis';
import { createRandom } from '@/test/support/random';
import { createRoughStroke, getShareWithin } from '@/test/support/strokes';

const EDALE: Coordinate = [-1.8166, 53.3708];
const CASTLETON: Coordinate = [-1.7753, 53.3436];
const MAM_TOR: Coordinate = [-1.8096, 53.3492];
const UPPER_BOOTH: Coordinate = [-1.8468, 53.3648];

const parkData = createParkData(createDirectoryParkFiles(PARK_DATA_DIRECTORY));
const snapper = createGraphSnapper(parkData);

async function traceOnPathWalks(seed: number) {
  const random = createRandom(seed);
  const results = [];

  for (const { id, geometry, offPathRanges, lengthM } of await parkData.loadDataset(WALKS_DATASET)) {
    if (offPathRanges.length > 0) continue;

    const { line } = await snapper.snap(createRoughStroke(geometry.coordinates, 20, random), true);
    const recoveredShare = getShareWithin(geometry.coordinates, line.coordinates, 25);

    results.push({ id, recoveredShare, lengthError: Math.abs(measureLine(line.coordinates).lengthM / lengthM - 1) });
  }

  return results;
}

async function getTurnTexts(points: Coordinate[]): Promise<string[]> {
  const { line, offPathRanges } = await snapper.snap(points, true);
  const { turns } = await analyseRouteLine(parkData, { geometry: line, offPathRanges });

  return turns.map((turn) => turn.text);
}

it.each([1, 2, 3])(
  'recovers 95%% of each on-path walk, and its length within 5%%, from one stroke with 20 m of error (seed %i)',
  async (seed) => {
    const results = await traceOnPathWalks(seed);

    expect(results.length).toBeGreaterThan(20);
    expect(results.filter(({ recoveredShare, lengthError }) => recoveredShare < 0.95 || lengthError > 0.05)).toEqual(
      [],
    );
  },
);

it('acceptance check 4: a leg from Edale to Castleton follows paths with snapping on, and is straight with it off', async () => {
  const [snapped, straight] = await Promise.all([true, false].map((on) => snapper.snap([EDALE, CASTLETON], on)));

  expect(snapped).toMatchObject({ snapped: true, offPathRanges: [] });
  expect(straight).toMatchObject({ snapped: false, line: { coordinates: [EDALE, CASTLETON] } });
});

it('names the turn at Hollins Cross', async () => {
  expect(await getTurnTexts([MAM_TOR, [-1.7973, 53.3574], EDALE])).toContainEqual(
    expect.stringContaining('left at Hollins Cross'),
  );
});

it('names a turn onto the Pennine Way', async () => {
  expect(await getTurnTexts([CASTLETON, EDALE, UPPER_BOOTH])).toContainEqual(
    expect.stringContaining('onto Pennine Way'),
  );
});
