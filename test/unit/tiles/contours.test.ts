import { contours } from 'd3-contour';
import fc from 'fast-check';

import { traceContours } from '@/scripts/tiles/contours';
import type { HeightField } from '@/scripts/tiles/heightField';

/** The sample in a given column and row is at x = column + 0.5, y = row + 0.5. */
function createHeightField(rows: number[][]): HeightField {
  const columnCount = rows[0].length;
  const box = { minX: 0, minY: 0, maxX: columnCount, maxY: rows.length };

  return { zoom: 14, box, stepPt: 1, columnCount, rowCount: rows.length, heightsM: Float64Array.from(rows.flat()) };
}

const SLOPE = createHeightField([
  [5, 25],
  [5, 25],
  [5, 25],
]);

it('traces every multiple of the interval within the heights', () => {
  expect(traceContours(SLOPE, 10).map(({ heightM }) => heightM)).toEqual([10, 20]);
});

it('traces one open line across a slope', () => {
  expect(traceContours(SLOPE, 10)[0].lines).toEqual([[0.5, 1.5, 2.5].map((y) => ({ x: 0.75, y }))]);
});

it('closes the line around a summit', () => {
  const [line] = traceContours(
    createHeightField([
      [5, 5, 5],
      [5, 15, 5],
      [5, 5, 5],
    ]),
    10,
  )[0].lines;

  expect(line).toHaveLength(5);
  expect(line[4]).toEqual(line[0]);
});

it('traces nothing on level ground', () => {
  expect(
    traceContours(
      createHeightField([
        [10, 10],
        [10, 10],
      ]),
      10,
    ),
  ).toEqual([]);
});

it('finds the same segments as d3-contour in random terrain', () => {
  const size = 6;
  const length = { minLength: size, maxLength: size };
  const heightM = fc.constantFrom(1, 4, 8, 13, 17);
  const isWithinSamples = (point: number[]) => point.every((value) => value >= 0.5 && value <= size - 0.5);
  const formatPoint = (point: number[]) => point.map((value) => value.toFixed(6)).join();
  const listSegments = (lines: number[][][]) =>
    lines
      .flatMap((line) => line.slice(1).map((end, index) => [line[index], end]))
      .filter((ends) => ends.every(isWithinSamples))
      .map((ends) => ends.map(formatPoint).sort().join(' '))
      .sort();

  fc.assert(
    fc.property(fc.array(fc.array(heightM, length), length), (rows) => {
      const lines = traceContours(createHeightField(rows), 10).flatMap((contour) => contour.lines);
      const expectedLines = contours().size([size, size]).contour(rows.flat(), 10).coordinates.flat();

      expect(listSegments(lines.map((line) => line.map(({ x, y }) => [x, y])))).toEqual(listSegments(expectedLines));
    }),
    { seed: 1 },
  );
});
