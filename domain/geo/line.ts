import { getDistanceM } from './spherical';
import type { Coordinate, LineString, Vertex } from './types';

/** A line with the distance from its start to each vertex. */
export interface MeasuredLine {
  coordinates: readonly Coordinate[];
  vertexDistancesM: Float64Array;
  lengthM: number;
}

export function createLineString(coordinates: Coordinate[]): LineString {
  return { type: 'LineString', coordinates };
}

export function measureLine(coordinates: readonly Coordinate[]): MeasuredLine {
  const vertexDistancesM = new Float64Array(coordinates.length);
  let lengthM = 0;

  for (let index = 1; index < coordinates.length; index++) {
    lengthM += getDistanceM(coordinates[index - 1], coordinates[index]);
    vertexDistancesM[index] = lengthM;
  }

  return { coordinates, vertexDistancesM, lengthM };
}

/** The index of the segment that contains distanceAlongM, clamped to the first and last segments. */
export function findSegmentIndex({ vertexDistancesM }: MeasuredLine, distanceAlongM: number): number {
  let lowIndex = 0;
  let highIndex = vertexDistancesM.length - 2;

  while (lowIndex < highIndex) {
    const middleIndex = (lowIndex + highIndex + 1) >> 1;
    if (vertexDistancesM[middleIndex] <= distanceAlongM) lowIndex = middleIndex;
    else highIndex = middleIndex - 1;
  }

  return lowIndex;
}

export function interpolateCoordinate(from: Coordinate, to: Coordinate, fraction: number): Coordinate {
  return [from[0] + (to[0] - from[0]) * fraction, from[1] + (to[1] - from[1]) * fraction];
}

/** distanceAlongM is clamped to the line's ends. */
export function getCoordinateAtDistance(line: MeasuredLine, distanceAlongM: number): Coordinate {
  const { coordinates, vertexDistancesM } = line;
  if (distanceAlongM <= 0) return coordinates[0];
  if (distanceAlongM >= line.lengthM) return coordinates[coordinates.length - 1];

  const index = findSegmentIndex(line, distanceAlongM);
  const fraction = (distanceAlongM - vertexDistancesM[index]) / (vertexDistancesM[index + 1] - vertexDistancesM[index]);

  return interpolateCoordinate(coordinates[index], coordinates[index + 1], fraction);
}

export function sliceLine(line: MeasuredLine, startM: number, endM: number): Coordinate[] {
  const innerVertices = line.coordinates.slice(findSegmentIndex(line, startM) + 1, findSegmentIndex(line, endM) + 1);

  return [getCoordinateAtDistance(line, startM), ...innerVertices, getCoordinateAtDistance(line, endM)];
}

/** Equally spaced points, at most maxIntervalM apart along the line, from its start to its end. */
export function resampleLine(coordinates: readonly Coordinate[], maxIntervalM: number): Coordinate[] {
  const line = measureLine(coordinates);
  const intervalCount = Math.max(1, Math.ceil(line.lengthM / maxIntervalM));

  return Array.from({ length: intervalCount + 1 }, (_, index) =>
    getCoordinateAtDistance(line, (line.lengthM * index) / intervalCount),
  );
}

/** At most maxVertexCount vertices at equal steps of index, with both ends. Its cost does not grow with the line. */
export function decimateLine(coordinates: readonly Coordinate[], maxVertexCount: number): Coordinate[] {
  if (coordinates.length <= maxVertexCount) return [...coordinates];

  const stride = (coordinates.length - 1) / (maxVertexCount - 1);
  return Array.from({ length: maxVertexCount }, (_, index) => coordinates[Math.round(index * stride)]);
}

/** Cuts a line into parts of at most segmentCount segments. Consecutive parts share a vertex. */
export function splitLine<Vertex>(vertices: readonly Vertex[], segmentCount: number): Vertex[][] {
  const partCount = Math.max(1, Math.ceil((vertices.length - 1) / segmentCount));
  const parts: Vertex[][] = [];

  for (let index = 0; index < partCount; index++) {
    parts.push(vertices.slice(index * segmentCount, (index + 1) * segmentCount + 1));
  }

  return parts;
}

/** Rounds to six decimal places, about 0.1 m, to keep JSON small. */
export function roundCoordinate(vertex: Vertex): Coordinate {
  return [Math.round(vertex[0] * 1e6) / 1e6, Math.round(vertex[1] * 1e6) / 1e6];
}

export function areCoordinatesEqual(first: Coordinate, second: Coordinate): boolean {
  return first[0] === second[0] && first[1] === second[1];
}

export function removeRepeatedVertices(coordinates: readonly Coordinate[]): Coordinate[] {
  return coordinates.filter(
    (coordinate, index) => index === 0 || !areCoordinatesEqual(coordinate, coordinates[index - 1]),
  );
}
