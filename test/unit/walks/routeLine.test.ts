import { createLineString, measureLine } from '@/domain/geo/line';
import { getOffPathLengthM, isCircular, reverseRouteLine } from '@/domain/walks/routeLine';
import type { RouteLine } from '@/domain/walks/types';
import { createPoints } from '@/test/support/coordinates';

const LINE: RouteLine = {
  geometry: createLineString(createPoints([0, 0], [100, 0], [300, 0], [600, 0], [1000, 0])),
  offPathRanges: [
    [0, 1],
    [2, 3],
  ],
};

describe('isCircular', () => {
  it('is true when the ends are within 100 m', () => {
    expect(isCircular(createPoints([0, 0], [500, 500], [99, 0]))).toBe(true);
  });

  it('is false when the ends are further apart', () => {
    expect(isCircular(createPoints([0, 0], [500, 500], [101, 0]))).toBe(false);
  });
});

describe('reverseRouteLine', () => {
  it('keeps the off-path ranges on the same legs, in ascending order', () => {
    expect(reverseRouteLine(LINE).offPathRanges).toEqual([
      [1, 2],
      [3, 4],
    ]);
  });

  it('is its own inverse', () => {
    expect(reverseRouteLine(reverseRouteLine(LINE))).toEqual(LINE);
  });
});

describe('getOffPathLengthM', () => {
  it('sums the off-path legs', () => {
    expect(getOffPathLengthM(measureLine(LINE.geometry.coordinates), LINE.offPathRanges)).toBeCloseTo(400, 0);
  });
});
