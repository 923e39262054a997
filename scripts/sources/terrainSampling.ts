import { clamp } from '@/domain/util/clamp';

import type { TerrainGrid } from './types';

/** The Catmull-Rom kernel: the weight of a cell at a distance of 0 to 2 cells. */
function getWeight(distance: number): number {
  return distance < 1
    ? (1.5 * distance - 2.5) * distance * distance + 1
    : ((-0.5 * distance + 2.5) * distance - 4) * distance + 2;
}

function clampIndex(index: number, count: number): number {
  return clamp(index, 0, count - 1);
}

/** The bicubically interpolated height. A position outside the grid has the height of the nearest edge. */
export function sampleTerrainM(terrain: TerrainGrid, eastingM: number, northingM: number): number {
  const { westEastingM, northNorthingM, cellSizeM, columnCount, rowCount, heightsM } = terrain;
  const x = clampIndex((eastingM - westEastingM) / cellSizeM - 0.5, columnCount);
  const y = clampIndex((northNorthingM - northingM) / cellSizeM - 0.5, rowCount);
  const column = Math.floor(x);
  const columnFraction = x - column;
  const firstRow = Math.floor(y) - 1;
  let heightM = 0;

  for (let row = firstRow; row < firstRow + 4; row++) {
    const rowOffset = clampIndex(row, rowCount) * columnCount;
    const rowHeightM =
      getWeight(1 + columnFraction) * heightsM[rowOffset + clampIndex(column - 1, columnCount)] +
      getWeight(columnFraction) * heightsM[rowOffset + column] +
      getWeight(1 - columnFraction) * heightsM[rowOffset + clampIndex(column + 1, columnCount)] +
      getWeight(2 - columnFraction) * heightsM[rowOffset + clampIndex(column + 2, columnCount)];

    heightM += getWeight(Math.abs(y - row)) * rowHeightM;
  }

  // The weights sum to 1 only within rounding error, which would draw contours on level ground at a contour's height.
  return Math.fround(heightM);
}
