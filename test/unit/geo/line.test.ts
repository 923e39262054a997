import {
  decimateLine,
  getCoordinateAtDistance,
  measureLine,
  resampleLine,
  sliceLine,
  splitLine,
} from '@/domain/geo/line';
import { getDistanceM } from '@/domain/geo/spherical';
import { createPoint, createPoints } from '@/test/support/coordinates';

const CORNER_LINE = measureLine(createPoints([0, 0], [300, 0], [300, 0], [300, 400]));

it('measures a line as the sum of its segments', () => {
  expect(CORNER_LINE.lengthM).toBeCloseTo(700, 0);
});

it('finds the coordinate at a distance beyond a repeated vertex', () => {
  expect(getDistanceM(getCoordinateAtDistance(CORNER_LINE, 400), createPoint(300, 100))).toBeLessThan(0.1);
});

it('slices a line around a corner', () => {
  expect(measureLine(sliceLine(CORNER_LINE, 100, 500)).lengthM).toBeCloseTo(400, 0);
});

it('resamples a line at equal steps that include both ends', () => {
  const { vertexDistancesM } = measureLine(resampleLine(createPoints([0, 0], [0, 90]), 40));

  expect([...vertexDistancesM].map(Math.round)).toEqual([0, 30, 60, 90]);
});

it('keeps both ends of a line that it decimates', () => {
  const points = createPoints([0, 0], [1, 0], [2, 0], [3, 0], [4, 0]);

  expect(decimateLine(points, 3)).toEqual([points[0], points[2], points[4]]);
});

it('splits a line into parts that share their ends', () => {
  expect(splitLine(['a', 'b', 'c', 'd'], 2)).toEqual([
    ['a', 'b', 'c'],
    ['c', 'd'],
  ]);
});
