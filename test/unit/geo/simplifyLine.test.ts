import fc from 'fast-check';

import { findNearestPosition, projectLine } from '@/domain/geo/planarLine';
import { simplifyLine } from '@/domain/geo/simplifyLine';
import { createPoints } from '@/test/support/coordinates';

const TOLERANCE_M = 2;

it('reduces a line that wavers within the tolerance to its ends', () => {
  const points = createPoints([0, 0], [10, 0.5], [20, -0.5], [30, 0]);

  expect(simplifyLine(points, TOLERANCE_M)).toEqual(createPoints([0, 0], [30, 0]));
});

it('removes only the vertices within the tolerance', () => {
  const points = createPoints([0, 0], [100, 1], [200, 0], [200, 100]);

  expect(simplifyLine(points, TOLERANCE_M)).toEqual([points[0], points[2], points[3]]);
});

it('keeps the point at which a line turns back along itself', () => {
  const points = createPoints([0, 0], [50, 0], [100, 0], [50, 0], [20, 0]);

  expect(simplifyLine(points, TOLERANCE_M)).toEqual(createPoints([0, 0], [100, 0], [20, 0]));
});

it('keeps the very tip of a spur whose vertices are closer together than the tolerance', () => {
  const points = createPoints([0, 0], [95, 0], [100, 0], [95, 0], [90, 0], [0, 0]);

  expect(simplifyLine(points, 50)).toEqual(createPoints([0, 0], [100, 0], [0, 0]));
});

it('keeps a single point', () => {
  expect(simplifyLine(createPoints([5, 5]), TOLERANCE_M)).toEqual(createPoints([5, 5]));
});

it('leaves no point further from the result than the tolerance', () => {
  const offsetM = fc.integer({ min: -60, max: 60 }).map((offsetDm) => offsetDm / 10);
  const property = fc.property(fc.array(fc.tuple(offsetM, offsetM), { minLength: 1, maxLength: 30 }), (offsetsM) => {
    const points = createPoints(...offsetsM);
    const line = projectLine(simplifyLine(points, TOLERANCE_M));
    const distancesM = points.map((point) => findNearestPosition(line, point).distanceM);

    expect(Math.max(...distancesM)).toBeLessThan(TOLERANCE_M + 0.001);
  });

  fc.assert(property, { seed: 7, numRuns: 2000 });
});
