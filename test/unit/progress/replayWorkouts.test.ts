import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { replayWorkouts } from '@/dev/replay/replayWorkouts';
import type { Coordinate } from '@/domain/geo/types';
import type { TrackPoint } from '@/domain/guidance/types';
import { createPoint, createPoints } from '@/test/support/coordinates';
import { createTrackGpx } from '@/test/support/gpx';
import { createBadgeLine, createParkServices, createRightOfWay, JUNE, TEST_SUMMIT } from '@/test/support/progress';
import { createTrackPoints } from '@/test/support/workouts';

const LINE = createPoints([-500, 0], [500, 0]);
const PARK = {
  summits: [TEST_SUMMIT],
  rightsOfWay: [createRightOfWay('near', LINE), createRightOfWay('far', createPoints([0, 1000], [0, 3000]))],
  badgeRoutes: [createBadgeLine('route', LINE)],
};
const directory = mkdtempSync(path.join(tmpdir(), 'replay-workouts-'));

afterAll(() => rmSync(directory, { recursive: true }));

function replaySegments(...segments: (Coordinate | TrackPoint)[][]) {
  const filePath = path.join(directory, 'track.gpx');
  writeFileSync(filePath, createTrackGpx(segments));

  return replayWorkouts([filePath], createParkServices(PARK));
}

describe('replay workouts', () => {
  it('reports the earned badges and the coverage', async () => {
    expect(await replaySegments(createTrackPoints(LINE))).toMatchObject({
      ethels: [{ id: 'summit', name: 'Test Hill', earnedAt: JUNE }],
      routeBadges: [{ id: 'route', name: 'route', earnedAt: JUNE }],
      walkedLengthM: 1000,
      coveragePercent: 33.3,
    });
  });

  it.each([60_000, 0])('treats a new track segment after %i ms as a pause', async (gapMs) => {
    const { ethels } = await replaySegments([[...createPoint(-40, 0), 0]], [[...createPoint(40, 0), gapMs]]);

    expect(ethels).toEqual([]);
  });

  it('earns nothing from a planned route, which has no times', async () => {
    expect(await replaySegments(LINE)).toMatchObject({ ethels: [], walkedLengthM: 0, noRouteCount: 1 });
  });
});
