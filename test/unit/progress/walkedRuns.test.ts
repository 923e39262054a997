import { MAP_BOUNDS } from '@/domain/geo/bounds';
import { measureLine, roundCoordinate } from '@/domain/geo/line';
import { offsetCoordinate } from '@/domain/geo/spherical';
import type { Coordinate } from '@/domain/geo/types';
import type { TimeInterval, TrackPoint } from '@/domain/guidance/types';
import { findWalkedRuns } from '@/domain/progress/walkedRuns';
import { createPoint, createPoints } from '@/test/support/coordinates';
import { addNoise, samplePath } from '@/test/support/fixes';
import { createRandom } from '@/test/support/random';
import { createTrackPoints } from '@/test/support/workouts';

function createTrack(...points: [northM: number, timeS: number][]): TrackPoint[] {
  return points.map(([northM, timeS]) => [...createPoint(0, northM), timeS * 1000]);
}

/** Due north, with one point a second. */
function createJourney(...legs: [speedKmh: number, durationS: number][]): TrackPoint[] {
  const speedsKmh = legs.flatMap(([speedKmh, durationS]) => Array<number>(durationS).fill(speedKmh));
  let northM = 0;

  return createTrack(
    [0, 0],
    ...speedsKmh.map((speedKmh, index): [number, number] => [(northM += speedKmh / 3.6), index + 1]),
  );
}

function getRunLengthsM(points: TrackPoint[], pauses: TimeInterval[] = []): number[] {
  return findWalkedRuns(points, pauses).map((run) => Math.round(measureLine(run.map(roundCoordinate)).lengthM));
}

describe('consecutive points', () => {
  it('are joined at 249 m and 180 s', () => {
    expect(getRunLengthsM(createTrack([0, 0], [249, 180]))).toEqual([249]);
  });

  it('are not joined at 251 m', () => {
    expect(getRunLengthsM(createTrack([0, 0], [251, 170]))).toEqual([0, 0]);
  });

  it('are joined at 249 m from west to east at the map’s northern edge', () => {
    const start: Coordinate = [-1.9, MAP_BOUNDS.north - 0.01];
    const end = offsetCoordinate(start, 249, 90);

    expect(
      getRunLengthsM([
        [...start, 0],
        [...end, 180_000],
      ]),
    ).toEqual([249]);
  });

  it('are not joined at 181 s', () => {
    expect(getRunLengthsM(createTrack([0, 0], [100, 181]))).toEqual([0, 0]);
  });

  it('are joined up to the start of a pause and from its end', () => {
    const track = createTrack([0, 0], [50, 60], [100, 120], [160, 180]);

    expect(getRunLengthsM(track, [[60_000, 120_000]])).toEqual([50, 60]);
  });

  it('are omitted while paused', () => {
    const track = createTrack([0, 0], [50, 60], [70, 80], [90, 100]);

    expect(getRunLengthsM(track, [[70_000, 120_000]])).toEqual([50]);
  });

  it('are taken in order of time', () => {
    expect(getRunLengthsM(createTrack([100, 120], [0, 0], [50, 60]))).toEqual([100]);
  });

  it('are omitted outside the map', () => {
    expect(getRunLengthsM(createTrack([100_000, 0], [100_050, 60]))).toEqual([]);
  });
});

describe('a fast stretch', () => {
  it('counts at 24 km/h', () => {
    expect(getRunLengthsM(createJourney([24, 300]))).toEqual([2000]);
  });

  it('does not count at 26 km/h', () => {
    expect(getRunLengthsM(createJourney([26, 300]))).toEqual([]);
  });

  it('counts when it lasts under a minute', () => {
    expect(getRunLengthsM(createJourney([3.6, 100], [36, 50], [3.6, 100]))).toEqual([700]);
  });

  it('leaves the walking before and after a minute of it', () => {
    expect(getRunLengthsM(createJourney([3.6, 100], [36, 60], [3.6, 200]))).toEqual([100, 200]);
  });

  it('does not count a vehicle that slows briefly', () => {
    expect(getRunLengthsM(createJourney([50, 40], [15, 15], [50, 40]))).toEqual([]);
  });

  it('does not count a ride there and back', () => {
    expect(getRunLengthsM(createTrackPoints(createPoints([0, 0], [0, 400], [0, 0]), { speedKmh: 35 }))).toEqual([]);
  });

  it('does not count the points of a drive that are too far apart to join', () => {
    expect(getRunLengthsM(createTrack([0, 0], [1000, 60], [2000, 120]))).toEqual([]);
  });

  it('is not made of stray fixes that are 20 s apart for a minute', () => {
    const track = createJourney([3.6, 200]);
    for (const timeS of [60, 80, 100, 120]) track[timeS] = [...createPoint(50, timeS), timeS * 1000];

    expect(findWalkedRuns(track, [])).toEqual([track]);
  });

  it('is not found in 8 m of GPS noise at one fix a second', () => {
    const points = addNoise(samplePath(createPoints([0, 0], [0, 1000])), 8, createRandom(1));
    const track = points.map((point, index): TrackPoint => [...point, index * 1000]);

    expect(findWalkedRuns(track, [])).toEqual([track]);
  });
});
