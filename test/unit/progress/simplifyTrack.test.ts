import fc from 'fast-check';

import type { TrackPoint } from '@/domain/guidance/types';
import { findNearestPosition, projectLine } from '@/domain/progress/planarLine';
import { simplifyTrack } from '@/domain/progress/simplifyTrack';
import { createPoints } from '@/test/support/coordinates';

const TOLERANCE_M = 2;

function createTrack(...offsetsM: [number, number][]): TrackPoint[] {
  return createPoints(...offsetsM).map((point, index) => [...point, index * 1000]);
}

describe('simplifyTrack', () => {
  it('reduces a line that wavers within the tolerance to its ends', () => {
    const track = createTrack([0, 0], [10, 0.5], [20, -0.5], [30, 0]);

    expect(simplifyTrack(track, TOLERANCE_M)).toEqual(createPoints([0, 0], [30, 0]));
  });

  it('keeps the point at which a walk turns back along itself', () => {
    const track = createTrack([0, 0], [50, 0], [100, 0], [50, 0], [20, 0]);

    expect(simplifyTrack(track, TOLERANCE_M)).toEqual(createPoints([0, 0], [100, 0], [20, 0]));
  });

  it('keeps a single point', () => {
    expect(simplifyTrack(createTrack([5, 5]), TOLERANCE_M)).toEqual(createPoints([5, 5]));
  });

  it('leaves no point further from the result than the tolerance', () => {
    const offsetM = fc.integer({ min: -60, max: 60 }).map((offsetDm) => offsetDm / 10);
    const property = fc.property(fc.array(fc.tuple(offsetM, offsetM), { minLength: 1, maxLength: 30 }), (offsetsM) => {
      const line = projectLine(simplifyTrack(createTrack(...offsetsM), TOLERANCE_M));
      const distancesM = createPoints(...offsetsM).map((point) => findNearestPosition(line, point).distanceM);

      expect(Math.max(...distancesM)).toBeLessThan(TOLERANCE_M + 0.001);
    });

    fc.assert(property, { seed: 7, numRuns: 2000 });
  });
});
