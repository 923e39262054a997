import type { Bounds, Coordinate } from '@/domain/geo/types';
import { getGridBox } from '@/scripts/sources/gridBox';
import { projectFromGrid } from '@/scripts/sources/gridProjection';

const GRID_SPACING_M = 1000;

function listGridValuesM(minM: number, maxM: number): number[] {
  const firstIndex = Math.floor(minM / GRID_SPACING_M);
  const lastIndex = Math.ceil(maxM / GRID_SPACING_M);

  return Array.from({ length: lastIndex - firstIndex + 1 }, (_, index) => (firstIndex + index) * GRID_SPACING_M);
}

/** The National Grid over bounds. Its lines curve in Web Mercator, so each has a vertex at every crossing. */
export function createGridLines(bounds: Bounds): Coordinate[][] {
  const { minX, minY, maxX, maxY } = getGridBox(bounds);
  const eastingsM = listGridValuesM(minX, maxX);
  const rows = listGridValuesM(minY, maxY).map((northingM) =>
    eastingsM.map((eastingM) => projectFromGrid(eastingM, northingM)),
  );
  const columns = eastingsM.map((_, columnIndex) => rows.map((row) => row[columnIndex]));

  return [...rows, ...columns];
}
