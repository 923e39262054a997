import { getCoordinateAtDistance, measureLine, simplifyLine, sliceLine } from '@/domain/geo/line';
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

it('removes only the vertices within the tolerance', () => {
  const points = createPoints([0, 0], [100, 1], [200, 0], [200, 100]);

  expect(simplifyLine(points, 2)).toEqual([points[0], points[2], points[3]]);
});
