import type { TerrainGrid } from './types';

/** The Catmull-Rom spline through four equally spaced values, at a fraction of the way from start to end. */
function interpolateCubic(before: number, start: number, end: number, after: number, fraction: number): number {
  const cubicTerm = 3 * (start - end) + after - before;
  const quadraticTerm = 2 * before - 5 * start + 4 * end - after;

  return start + 0.5 * fraction * (end - before + fraction * (quadraticTerm + fraction * cubicTerm));
}

function clampIndex(index: number, count: number): number {
  return Math.max(0, Math.min(count - 1, index));
}

function sampleRowM(terrain: TerrainGrid, row: number, column: number, fraction: number): number {
  const { heightsM, columnCount, rowCount } = terrain;
  const rowOffset = clampIndex(row, rowCount) * columnCount;

  return interpolateCubic(
    heightsM[rowOffset + clampIndex(column - 1, columnCount)],
    heightsM[rowOffset + column],
    heightsM[rowOffset + clampIndex(column + 1, columnCount)],
    heightsM[rowOffset + clampIndex(column + 2, columnCount)],
    fraction,
  );
}

/** The bicubically interpolated height. A position outside the grid has the height of the nearest edge. */
export function sampleTerrainM(terrain: TerrainGrid, eastingM: number, northingM: number): number {
  const x = clampIndex((eastingM - terrain.westEastingM) / terrain.cellSizeM - 0.5, terrain.columnCount);
  const y = clampIndex((terrain.northNorthingM - northingM) / terrain.cellSizeM - 0.5, terrain.rowCount);
  const column = Math.floor(x);
  const row = Math.floor(y);

  return interpolateCubic(
    sampleRowM(terrain, row - 1, column, x - column),
    sampleRowM(terrain, row, column, x - column),
    sampleRowM(terrain, row + 1, column, x - column),
    sampleRowM(terrain, row + 2, column, x - column),
    y - row,
  );
}
