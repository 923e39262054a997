import { MAP_BOUNDS } from '@/domain/geo/bounds';
import type { Coordinate } from '@/domain/geo/types';
import { createHeightGrid, decodeHeightGrid, encodeHeightGrid, getHeightM } from '@/domain/walks/heightGrid';

const { west, south, east, north } = MAP_BOUNDS;
const COARSE_SPACING_M = 5000;

/** Rises by 100 m for each degree east and 500 m for each degree north. */
function getPlaneHeightM([longitude, latitude]: Coordinate): number {
  return 100 * (longitude - west) + 500 * (latitude - south);
}

const grid = createHeightGrid(getPlaneHeightM, COARSE_SPACING_M);

describe('getHeightM', () => {
  it('interpolates between nodes', () => {
    expect(getHeightM(grid, [west + 0.31, south + 0.42])).toBeCloseTo(241, 1);
  });

  it('reads the north-east corner node', () => {
    expect(getHeightM(grid, [east, north])).toBeCloseTo(422, 1);
  });

  it('gives a point outside the map the height of the nearest edge', () => {
    expect(getHeightM(grid, [west - 1, south + 0.2])).toBeCloseTo(100, 1);
  });

  it('reads a height below sea level as 0', () => {
    const negativeGrid = createHeightGrid(() => -3, COARSE_SPACING_M);

    expect(getHeightM(negativeGrid, [west, south])).toBe(0);
  });
});

describe('decodeHeightGrid', () => {
  it('inverts encodeHeightGrid', () => {
    expect(decodeHeightGrid(encodeHeightGrid(grid))).toEqual(grid);
  });

  it('returns a view of the bytes', () => {
    const bytes = encodeHeightGrid(grid);

    expect(decodeHeightGrid(bytes).nodeValues.buffer).toBe(bytes.buffer);
  });

  it('decodes bytes at an unaligned offset', () => {
    const unalignedBytes = Uint8Array.from([0, ...encodeHeightGrid(grid)]).subarray(1);

    expect(decodeHeightGrid(unalignedBytes)).toEqual(grid);
  });

  it.each([0, 100])('rejects a file truncated to %i bytes', (byteCount) => {
    const truncatedBytes = encodeHeightGrid(grid).subarray(0, byteCount);

    expect(() => decodeHeightGrid(truncatedBytes)).toThrow(`byteLength ${byteCount}`);
  });
});
