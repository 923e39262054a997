import fc from 'fast-check';

import { getCoordinateAtDistance, measureLine } from '@/domain/geo/line';
import { findNearestPosition, projectLine } from '@/domain/geo/planarLine';
import type { Coordinate } from '@/domain/geo/types';
import { mergeIntervals } from '@/domain/progress/intervals';
import { createTrackSections, MATCH_RADIUS_M, matchLines } from '@/domain/progress/lineMatcher';
import { createLineNetwork, createLineSections } from '@/domain/progress/lineNetwork';
import type { Workout } from '@/domain/progress/types';
import { createPoints } from '@/test/support/coordinates';
import {
  AUGUST,
  createBadgeLine,
  createRightOfWay,
  JULY,
  JUNE,
  launchWithWorkouts,
  loadDetails,
  TEST_SUMMIT,
} from '@/test/support/progress';
import { createWorkout } from '@/test/support/workouts';

const SEED = 7;
const SAMPLE_COUNT = 150;

/** Lines in a square around the test origin. Whole metres make repeated points and parallel segments likely. */
function createLineArbitrary(halfWidthM: number, minLength: number, maxLength: number) {
  const offsetM = fc.integer({ min: -halfWidthM, max: halfWidthM });

  return fc
    .array(fc.tuple(offsetM, offsetM), { minLength, maxLength, size: 'max' })
    .map((offsetsM) => createPoints(...offsetsM));
}

/** Tests every segment of the track, with no index. */
function measureDistanceM(point: Coordinate, track: Coordinate[]): number {
  return findNearestPosition(projectLine(track), point).distanceM;
}

describe('the matcher', () => {
  it('agrees with brute force on which points of a line are within 25 m of a track', () => {
    const property = fc.property(createLineArbitrary(600, 2, 60), createLineArbitrary(600, 1, 30), (path, track) => {
      const network = createLineNetwork(createLineSections(createRightOfWay('path', path)));
      const intervals = mergeIntervals(
        matchLines(network, createTrackSections(track)).flatMap((match) => match.intervals),
      );
      const line = measureLine(path);

      const disagreements = Array.from(
        { length: SAMPLE_COUNT },
        (_, index) => ((index + 0.5) / SAMPLE_COUNT) * line.lengthM,
      ).filter((alongM) => {
        const distanceM = measureDistanceM(getCoordinateAtDistance(line, alongM), track);
        const isMatched = intervals.some(([startM, endM]) => alongM >= startM && alongM <= endM);

        return alongM > 0 && Math.abs(distanceM - MATCH_RADIUS_M) > 0.001 && isMatched !== distanceM < MATCH_RADIUS_M;
      });

      expect(disagreements).toEqual([]);
    });

    fc.assert(property, { seed: SEED, numRuns: 200 });
  });

  it('gives the same progress for any import order, with or without duplicates', async () => {
    const lines = [createPoints([-80, 0], [80, 0]), createPoints([0, -80], [0, 20], [60, 80])];
    const park = {
      summits: [TEST_SUMMIT],
      rightsOfWay: lines.map((line, index) => createRightOfWay(`path-${index}`, line)),
      badgeRoutes: [createBadgeLine('route', lines[0])],
    };

    async function computeProgress(workouts: Workout[]) {
      const app = await launchWithWorkouts(park, ...workouts);

      return { details: await loadDetails(app), badges: app.stores.progress.getState().badgesByRefId };
    }

    const workout = fc
      .tuple(createLineArbitrary(100, 2, 4), fc.constantFrom(JUNE, JULY, AUGUST))
      .map(([line, startedAt]) => createWorkout(line, { startedAt }));
    const orders = fc.array(workout, { minLength: 2, maxLength: 5 }).chain((workouts) => {
      const duplicated = [...workouts, ...workouts];
      return fc.tuple(fc.constant(workouts), fc.shuffledSubarray(duplicated, { minLength: duplicated.length }));
    });

    const property = fc.asyncProperty(orders, async ([workouts, shuffledWorkouts]) => {
      expect(await computeProgress(shuffledWorkouts)).toEqual(await computeProgress(workouts));
    });

    await fc.assert(property, { seed: SEED, numRuns: 40 });
  });
});
