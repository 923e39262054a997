import { getCoordinateFromGrid, getGridPosition, type GridPosition } from '@/domain/geo/nationalGrid';
import type { Coordinate } from '@/domain/geo/types';

/*
 * The exact conversions take microseconds, and the build makes millions of them. These evaluate the exact conversion
 * once at the corners of each cell of a lattice and interpolate bilinearly, which adds under 0.1 m of error.
 */

const CELL_SIZE_DEG = 0.02;
const CELL_SIZE_M = 1000;
/** Exceeds the number of cells across Great Britain, so that each cell has its own cache key. */
const CELL_KEY_STRIDE = 10_000;

type Transform = (x: number, y: number) => [number, number];

function createInterpolatedTransform(transformPoint: Transform, cellSize: number): Transform {
  const cornersByCell = new Map<number, [number, number][]>();

  function getCorners(column: number, row: number): [number, number][] {
    const key = row * CELL_KEY_STRIDE + column;
    let corners = cornersByCell.get(key);

    if (!corners) {
      const [west, south, east, north] = [column, row, column + 1, row + 1].map((index) => index * cellSize);
      corners = [
        transformPoint(west, south),
        transformPoint(east, south),
        transformPoint(west, north),
        transformPoint(east, north),
      ];
      cornersByCell.set(key, corners);
    }

    return corners;
  }

  return (x, y) => {
    const column = Math.floor(x / cellSize);
    const row = Math.floor(y / cellSize);
    const corners = getCorners(column, row);
    const xFraction = x / cellSize - column;
    const yFraction = y / cellSize - row;

    return [interpolateAxis(corners, 0, xFraction, yFraction), interpolateAxis(corners, 1, xFraction, yFraction)];
  };
}

function interpolateAxis(corners: [number, number][], axis: 0 | 1, xFraction: number, yFraction: number): number {
  const south = corners[0][axis] + (corners[1][axis] - corners[0][axis]) * xFraction;
  const north = corners[2][axis] + (corners[3][axis] - corners[2][axis]) * xFraction;

  return south + (north - south) * yFraction;
}

const transformToGrid = createInterpolatedTransform((longitude, latitude) => {
  const { eastingM, northingM } = getGridPosition([longitude, latitude]);

  return [eastingM, northingM];
}, CELL_SIZE_DEG);

const transformFromGrid = createInterpolatedTransform(
  (eastingM, northingM) => getCoordinateFromGrid({ eastingM, northingM }),
  CELL_SIZE_M,
);

/** WGS84 to EPSG:27700, anywhere in Great Britain. */
export function projectToGrid(point: Coordinate): GridPosition {
  const position = transformToGrid(point[0], point[1]);

  return { eastingM: position[0], northingM: position[1] };
}

/** EPSG:27700 to WGS84, anywhere in Great Britain. */
export function projectFromGrid(eastingM: number, northingM: number): Coordinate {
  return transformFromGrid(eastingM, northingM);
}
