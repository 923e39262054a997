import { sampleTerrainM } from '@/scripts/sources/terrainSampling';
import type { Rings, TerrainGrid } from '@/scripts/sources/types';
import { contours } from 'd3-contour';

import { convertToCoordinate, getSeparationM, type Point, cutCorners } from './plane';

/** A ring with fewer vertices encloses at most a couple of cells. */
const MIN_RING_VERTEX_COUNT = 8;

/** One value for each cell of a TerrainGrid. */
export type ScalarField = Float32Array;

export function getGroundHeightM(terrain: TerrainGrid, { x, y }: Point): number {
  return sampleTerrainM(terrain, x, y);
}

function getGridPoint(grid: TerrainGrid, column: number, row: number): Point {
  return { x: grid.westEastingM + column * grid.cellSizeM, y: grid.northNorthingM - row * grid.cellSizeM };
}

export function getCellCenter(grid: TerrainGrid, cellIndex: number): Point {
  return getGridPoint(grid, (cellIndex % grid.columnCount) + 0.5, Math.floor(cellIndex / grid.columnCount) + 0.5);
}

export function getCellIndex(grid: TerrainGrid, { x, y }: Point): number {
  const row = Math.floor((grid.northNorthingM - y) / grid.cellSizeM);

  return row * grid.columnCount + Math.floor((x - grid.westEastingM) / grid.cellSizeM);
}

export function createField(grid: TerrainGrid, getValue: (center: Point, cellIndex: number) => number): ScalarField {
  return grid.heightsM.map((_, cellIndex) => getValue(getCellCenter(grid, cellIndex), cellIndex));
}

export function visitCellsNear(
  grid: TerrainGrid,
  center: Point,
  radiusM: number,
  visitCell: (cellIndex: number, distanceM: number) => void,
): void {
  const centerIndex = getCellIndex(grid, center);
  const cellRadius = Math.ceil(radiusM / grid.cellSizeM);

  for (let rowOffset = -cellRadius; rowOffset <= cellRadius; rowOffset++) {
    for (let columnOffset = -cellRadius; columnOffset <= cellRadius; columnOffset++) {
      const cellIndex = centerIndex + rowOffset * grid.columnCount + columnOffset;
      const distanceM = getSeparationM(getCellCenter(grid, cellIndex), center);

      if (distanceM < radiusM && cellIndex >= 0 && cellIndex < grid.heightsM.length) visitCell(cellIndex, distanceM);
    }
  }
}

/** The distance to the nearest of points, capped at maxDistanceM. */
export function createDistanceField(grid: TerrainGrid, points: readonly Point[], maxDistanceM: number): ScalarField {
  const distancesM = new Float32Array(grid.heightsM.length).fill(maxDistanceM);

  for (const point of points) {
    visitCellsNear(grid, point, maxDistanceM, (cellIndex, distanceM) => {
      distancesM[cellIndex] = Math.min(distancesM[cellIndex], distanceM);
    });
  }

  return distancesM;
}

/** The polygons within which field is positive. */
export function tracePolygons(grid: TerrainGrid, field: ScalarField): Rings[] {
  const { coordinates } = contours().size([grid.columnCount, grid.rowCount]).contour(Array.from(field), 0);
  const convertRing = (ring: number[][]) =>
    cutCorners(ring.map(([column, row]) => getGridPoint(grid, column, row))).map(convertToCoordinate);

  return coordinates
    .map((rings) => rings.filter((ring) => ring.length >= MIN_RING_VERTEX_COUNT).map(convertRing))
    .filter((rings) => rings.length > 0);
}
