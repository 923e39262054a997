import simplify from 'simplify-js';

import { projectLatitude, projectLongitude } from './planar';
import { getDistanceM } from './spherical';
import type { Coordinate, LineString } from './types';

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

/** Douglas-Peucker simplification. Returns a subset of points, so values after the latitude are preserved. */
export function simplifyLine<Point extends readonly [number, number, ...number[]]>(
  points: readonly Point[],
  toleranceM: number,
): Point[] {
  const projectedPoints = points.map((point) => ({
    x: projectLongitude(point[0]),
    y: projectLatitude(point[1]),
    point,
  }));
  const retainedPoints = simplify(projectedPoints, toleranceM, true) as typeof projectedPoints;

  return retainedPoints.map(({ point }) => point);
}

/** Rounds to six decimal places, about 0.1 m, to keep JSON small. */
export function roundCoordinate([longitude, latitude]: Coordinate): Coordinate {
  return [Math.round(longitude * 1e6) / 1e6, Math.round(latitude * 1e6) / 1e6];
}

export function areCoordinatesEqual(first: Coordinate, second: Coordinate): boolean {
  return first[0] === second[0] && first[1] === second[1];
}

export function removeRepeatedVertices(coordinates: readonly Coordinate[]): Coordinate[] {
  return coordinates.filter(
    (coordinate, index) => index === 0 || !areCoordinatesEqual(coordinate, coordinates[index - 1]),
  );
}
