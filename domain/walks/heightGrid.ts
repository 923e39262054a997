import { MAP_BOUNDS } from '@/domain/geo/bounds';
import { projectLatitude, projectLongitude } from '@/domain/geo/planar';
import type { Coordinate } from '@/domain/geo/types';

/** The resolution of OS Terrain 50. */
const NODE_SPACING_M = 50;
const DECIMETRES_PER_METRE = 10;
/** columnCount and rowCount, as little-endian 32-bit integers. heightsDm follows. */
const HEADER_BYTE_COUNT = 8;

const { west, south, east, north } = MAP_BOUNDS;

/** Heights at evenly spaced longitudes and latitudes. The outermost nodes lie on the edges of MAP_BOUNDS. */
export interface HeightGrid {
  columnCount: number;
  rowCount: number;
  /** Decimetres above sea level. Rows run from south to north, and each row from west to east. */
  heightsDm: Uint16Array;
}

/** Calls sampleHeightM once for each node. A height below sea level is stored as 0. */
export function createHeightGrid(sampleHeightM: (point: Coordinate) => number, spacingM = NODE_SPACING_M): HeightGrid {
  const columnCount = Math.ceil(projectLongitude(east) / spacingM) + 1;
  const rowCount = Math.ceil(projectLatitude(north) / spacingM) + 1;
  const heightsDm = new Uint16Array(columnCount * rowCount);

  for (let rowIndex = 0; rowIndex < rowCount; rowIndex++) {
    const latitude = south + ((north - south) * rowIndex) / (rowCount - 1);

    for (let columnIndex = 0; columnIndex < columnCount; columnIndex++) {
      const longitude = west + ((east - west) * columnIndex) / (columnCount - 1);
      const heightM = Math.max(0, sampleHeightM([longitude, latitude]));
      heightsDm[rowIndex * columnCount + columnIndex] = Math.round(heightM * DECIMETRES_PER_METRE);
    }
  }

  return { columnCount, rowCount, heightsDm };
}

export function encodeHeightGrid({ columnCount, rowCount, heightsDm }: HeightGrid): Uint8Array {
  const buffer = new ArrayBuffer(HEADER_BYTE_COUNT + heightsDm.byteLength);
  new Uint32Array(buffer, 0, 2).set([columnCount, rowCount]);
  new Uint16Array(buffer, HEADER_BYTE_COUNT).set(heightsDm);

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

  return { columnCount, rowCount, heightsDm: new Uint16Array(buffer, byteOffset + HEADER_BYTE_COUNT, nodeCount) };
}

/** Bilinear interpolation. A point outside MAP_BOUNDS has the height of the nearest edge. */
export function getHeightM({ columnCount, rowCount, heightsDm }: HeightGrid, point: Coordinate): number {
  const column = clampFraction((point[0] - west) / (east - west)) * (columnCount - 1);
  const row = clampFraction((point[1] - south) / (north - south)) * (rowCount - 1);
  const columnIndex = Math.min(Math.floor(column), columnCount - 2);
  const rowIndex = Math.min(Math.floor(row), rowCount - 2);

  const southIndex = rowIndex * columnCount + columnIndex;
  const northIndex = southIndex + columnCount;
  const eastWeight = column - columnIndex;
  const southDm = heightsDm[southIndex] * (1 - eastWeight) + heightsDm[southIndex + 1] * eastWeight;
  const northDm = heightsDm[northIndex] * (1 - eastWeight) + heightsDm[northIndex + 1] * eastWeight;

  return (southDm + (northDm - southDm) * (row - rowIndex)) / DECIMETRES_PER_METRE;
}

function clampFraction(fraction: number): number {
  return Math.min(1, Math.max(0, fraction));
}
