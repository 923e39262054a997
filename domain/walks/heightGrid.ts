import { MAP_BOUNDS } from '@/domain/geo/bounds';
import { getCoordinateAtDistance, measureLine } from '@/domain/geo/line';
import { projectLatitude, projectLongitude } from '@/domain/geo/planar';
import type { Coordinate } from '@/domain/geo/types';
import { clamp } from '@/domain/util/clamp';

/** The resolution of OS Terrain 50. */
const NODE_SPACING_M = 50;
const DECIMETRES_PER_METRE = 10;
/** columnCount and rowCount, as little-endian 32-bit integers. nodeValues follows. */
const HEADER_BYTE_COUNT = 8;

/* A structure is a tunnel or a bridge, where a way is not at the height of the ground. */
const STRUCTURE_FLAG = 0x8000;
const HEIGHT_MASK = 0x7fff;
const STRUCTURE_SAMPLE_SPACING_M = 1;

const { west, south, east, north } = MAP_BOUNDS;

/** Heights at evenly spaced longitudes and latitudes. The outermost nodes lie on the edges of MAP_BOUNDS. */
export interface HeightGrid {
  columnCount: number;
  rowCount: number;
  /** Decimetres above sea level, and STRUCTURE_FLAG. Rows run from south to north, and each from west to east. */
  nodeValues: Uint16Array;
}

/** Calls sampleHeightM once for each node. A height below sea level is stored as 0. */
export function createHeightGrid(sampleHeightM: (point: Coordinate) => number, spacingM = NODE_SPACING_M): HeightGrid {
  const columnCount = Math.ceil(projectLongitude(east) / spacingM) + 1;
  const rowCount = Math.ceil(projectLatitude(north) / spacingM) + 1;
  const nodeValues = new Uint16Array(columnCount * rowCount);

  for (let rowIndex = 0; rowIndex < rowCount; rowIndex++) {
    const latitude = south + ((north - south) * rowIndex) / (rowCount - 1);

    for (let columnIndex = 0; columnIndex < columnCount; columnIndex++) {
      const longitude = west + ((east - west) * columnIndex) / (columnCount - 1);
      const heightM = Math.max(0, sampleHeightM([longitude, latitude]));
      nodeValues[rowIndex * columnCount + columnIndex] = Math.round(heightM * DECIMETRES_PER_METRE);
    }
  }

  return { columnCount, rowCount, nodeValues };
}

/** Flags the nodes along a tunnel or a bridge. One that is shorter than a cell is below the grid's resolution. */
export function flagStructure(grid: HeightGrid, coordinates: readonly Coordinate[]): void {
  const line = measureLine(coordinates);
  if (line.lengthM < NODE_SPACING_M) return;

  for (let distanceM = 0; distanceM <= line.lengthM; distanceM += STRUCTURE_SAMPLE_SPACING_M) {
    grid.nodeValues[findNearestNodeIndex(grid, getCoordinateAtDistance(line, distanceM))] |= STRUCTURE_FLAG;
  }
}

export function encodeHeightGrid({ columnCount, rowCount, nodeValues }: HeightGrid): Uint8Array {
  const buffer = new ArrayBuffer(HEADER_BYTE_COUNT + nodeValues.byteLength);
  new Uint32Array(buffer, 0, 2).set([columnCount, rowCount]);
  new Uint16Array(buffer, HEADER_BYTE_COUNT).set(nodeValues);

  return new Uint8Array(buffer);
}

/** The grid is a view of bytes, so decoding takes constant time. Only bytes that are not aligned are copied. */
export function decodeHeightGrid(bytes: Uint8Array): HeightGrid {
  if (bytes.byteLength < HEADER_BYTE_COUNT) {
    throw new RangeError(`Height grid byteLength ${bytes.byteLength} is less than its header's ${HEADER_BYTE_COUNT}`);
  }

  const isAligned = bytes.byteOffset % Uint32Array.BYTES_PER_ELEMENT === 0;
  const { buffer, byteOffset } = isAligned ? bytes : new Uint8Array(bytes);
  const [columnCount, rowCount] = new Uint32Array(buffer, byteOffset, 2);
  const nodeCount = columnCount * rowCount;

  if (bytes.byteLength !== HEADER_BYTE_COUNT + nodeCount * Uint16Array.BYTES_PER_ELEMENT) {
    throw new RangeError(
      `Height grid byteLength ${bytes.byteLength} does not match columnCount ${columnCount} and rowCount ${rowCount}`,
    );
  }

  return { columnCount, rowCount, nodeValues: new Uint16Array(buffer, byteOffset + HEADER_BYTE_COUNT, nodeCount) };
}

/** Bilinear interpolation. A point outside MAP_BOUNDS has the height of the nearest edge. */
export function getHeightM(grid: HeightGrid, point: Coordinate): number {
  const column = getColumn(grid, point[0]);
  const row = getRow(grid, point[1]);
  const columnIndex = Math.min(Math.floor(column), grid.columnCount - 2);
  const rowIndex = Math.min(Math.floor(row), grid.rowCount - 2);

  const southWestIndex = rowIndex * grid.columnCount + columnIndex;
  const southDm = interpolateEastwardsDm(grid, southWestIndex, column - columnIndex);
  const northDm = interpolateEastwardsDm(grid, southWestIndex + grid.columnCount, column - columnIndex);

  return (southDm + (northDm - southDm) * (row - rowIndex)) / DECIMETRES_PER_METRE;
}

export function isAtStructure(grid: HeightGrid, point: Coordinate): boolean {
  return (grid.nodeValues[findNearestNodeIndex(grid, point)] & STRUCTURE_FLAG) !== 0;
}

function interpolateEastwardsDm({ nodeValues }: HeightGrid, westIndex: number, fraction: number): number {
  return (nodeValues[westIndex] & HEIGHT_MASK) * (1 - fraction) + (nodeValues[westIndex + 1] & HEIGHT_MASK) * fraction;
}

function findNearestNodeIndex(grid: HeightGrid, point: Coordinate): number {
  return Math.round(getRow(grid, point[1])) * grid.columnCount + Math.round(getColumn(grid, point[0]));
}

function getColumn({ columnCount }: HeightGrid, longitude: number): number {
  return clamp((longitude - west) / (east - west), 0, 1) * (columnCount - 1);
}

function getRow({ rowCount }: HeightGrid, latitude: number): number {
  return clamp((latitude - south) / (north - south), 0, 1) * (rowCount - 1);
}
