import { measureLine, type MeasuredLine } from '@/domain/geo/line';
import { getPlanarDistanceM } from '@/domain/geo/planar';
import type { Coordinate } from '@/domain/geo/types';
import { splitIntoRuns } from '@/domain/util/splitIntoRuns';

/** How far a receiver drifts during a short stop, and during a long one. */
const STOP_RADII_M = [10, 20];

/** The longest that a walked line stays within a circle: it crosses the circle, and returns. */
const MAX_WALKED_LENGTH_IN_RADII = 4;

/**
 * Wherever the author of a recording stood still, GPS drift draws bends and reversals that nobody walked. This moves
 * the vertices of each such stop to their centroid, and removes none, so that their indexes stay valid.
 */
export function collapseRecordedStops(line: MeasuredLine): MeasuredLine {
  const indexes = line.coordinates.map((_, index) => index);
  const stopIndexes = new Set(
    indexes.filter((index) => STOP_RADII_M.some((radiusM) => isAtStop(line, index, radiusM))),
  );
  if (stopIndexes.size === 0) return line;

  const runs = splitIntoRuns(indexes, (previous, next) => !stopIndexes.has(previous) || !stopIndexes.has(next));
  const coordinates = runs.flatMap((run) => {
    const centroid = getCentroid(run.map((index) => line.coordinates[index]));

    return run.map(() => centroid);
  });

  return measureLine(coordinates);
}

/** Whether the line stays within radiusM of a vertex for longer than a walked line can. */
function isAtStop({ coordinates, vertexDistancesM }: MeasuredLine, vertexIndex: number, radiusM: number): boolean {
  const isWithinRadius = (point?: Coordinate) =>
    point !== undefined && getPlanarDistanceM(coordinates[vertexIndex], point) <= radiusM;
  let startIndex = vertexIndex;
  let endIndex = vertexIndex;

  while (vertexDistancesM[endIndex] - vertexDistancesM[startIndex] <= MAX_WALKED_LENGTH_IN_RADII * radiusM) {
    if (isWithinRadius(coordinates[endIndex + 1])) endIndex++;
    else if (isWithinRadius(coordinates[startIndex - 1])) startIndex--;
    else return false;
  }

  return true;
}

function getCentroid(points: Coordinate[]): Coordinate {
  const getMean = (axis: 0 | 1) => points.reduce((sum, point) => sum + point[axis], 0) / points.length;

  return [getMean(0), getMean(1)];
}
