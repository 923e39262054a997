import { contours } from 'd3-contour';

/** A height at an offset from the badge's centre, in radii, with y increasing southwards. */
export type HeightSampler = (x: number, y: number) => number;

/** Closed rings of offsets in radii. They enclose the ground above one height. */
export type ContourBand = [x: number, y: number][][];

/** The fraction of the disc that the top band would cover if thresholds were chosen by area alone. */
const TOP_BAND_AREA_FRACTION = 0.03;

/**
 * Equal height steps leave a plateau as one flat colour, and equal widths make every hill look alike.
 * Each threshold is the mean of the two, so a steep face still shows as close bands.
 */
function getThresholds(sortedHeights: Float64Array, thresholdCount: number): number[] {
  const lastIndex = sortedHeights.length - 1;
  const heightRange = sortedHeights[lastIndex] - sortedHeights[0];

  return Array.from({ length: thresholdCount }, (_, index) => {
    const enclosedRadius = 1 - ((index + 1) / thresholdCount) * (1 - Math.sqrt(TOP_BAND_AREA_FRACTION));
    const equalWidthHeight = sortedHeights[Math.round((1 - enclosedRadius ** 2) * lastIndex)];
    const equalStepHeight = sortedHeights[0] + (heightRange * (index + 1)) / (thresholdCount + 1);

    return (equalWidthHeight + equalStepHeight) / 2;
  });
}

/** Traces thresholdCount nested bands, lowest first, on a square grid of gridSize samples a side. */
export function traceContourBands(getHeight: HeightSampler, thresholdCount: number, gridSize: number): ContourBand[] {
  const getOffset = (gridPosition: number) => (2 * gridPosition) / gridSize - 1;
  const heights: number[] = [];
  const discHeights: number[] = [];

  for (let row = 0; row < gridSize; row++) {
    for (let column = 0; column < gridSize; column++) {
      const x = getOffset(column + 0.5);
      const y = getOffset(row + 0.5);
      const height = getHeight(x, y);

      heights.push(height);
      if (x * x + y * y <= 1) discHeights.push(height);
    }
  }

  const thresholds = getThresholds(Float64Array.from(discHeights).sort(), thresholdCount);
  const multiPolygons = contours().size([gridSize, gridSize]).thresholds(thresholds)(heights);

  return multiPolygons.map(({ coordinates }) =>
    coordinates.flat().map((ring) => ring.map(([column, row]) => [getOffset(column), getOffset(row)])),
  );
}
