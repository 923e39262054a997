import { areCoordinatesEqual } from '@/domain/geo/line';
import { projectLatitude, projectLongitude } from '@/domain/geo/planar';
import type { Coordinate } from '@/domain/geo/types';

/** Allows for the rounding of coordinates to about 0.1 m. */
const COLLINEAR_TOLERANCE_M = 0.2;

/** Where the segments from tip to previous and from tip to next overlap, the end of the shorter; otherwise null. */
function findOverlapEnd(previous: Coordinate, tip: Coordinate, next: Coordinate) {
  const previousX = projectLongitude(previous[0]) - projectLongitude(tip[0]);
  const previousY = projectLatitude(previous[1]) - projectLatitude(tip[1]);
  const nextX = projectLongitude(next[0]) - projectLongitude(tip[0]);
  const nextY = projectLatitude(next[1]) - projectLatitude(tip[1]);
  if (previousX * nextX + previousY * nextY <= 0) return null;

  const previousLengthM = Math.hypot(previousX, previousY);
  const nextLengthM = Math.hypot(nextX, nextY);
  const lateralOffsetM = Math.abs(previousX * nextY - previousY * nextX) / Math.max(previousLengthM, nextLengthM);
  if (lateralOffsetM > COLLINEAR_TOLERANCE_M) return null;

  return previousLengthM < nextLengthM
    ? { point: previous, lengthM: previousLengthM }
    : { point: next, lengthM: nextLengthM };
}

/**
 * Appends addition, which starts at the last vertex of line, to line. Where it begins by retracing line for no more
 * than maxSpurLengthM, the retraced stretch is removed from both.
 */
export function appendWithoutSpur(line: Coordinate[], addition: readonly Coordinate[], maxSpurLengthM: number): void {
  let previousIndex = line.length - 2;
  let nextIndex = 1;
  let tip = line[line.length - 1];
  let spurLengthM = 0;

  while (previousIndex >= 0 && nextIndex < addition.length && spurLengthM <= maxSpurLengthM) {
    const overlapEnd = findOverlapEnd(line[previousIndex], tip, addition[nextIndex]);
    if (!overlapEnd) break;

    tip = overlapEnd.point;
    spurLengthM += overlapEnd.lengthM;
    if (areCoordinatesEqual(tip, line[previousIndex])) previousIndex--;
    if (areCoordinatesEqual(tip, addition[nextIndex])) nextIndex++;
  }

  const isShortSpur = spurLengthM <= maxSpurLengthM;
  if (isShortSpur) line.splice(previousIndex + 1, Infinity, tip);

  for (const coordinate of addition.slice(isShortSpur ? nextIndex : 1)) line.push(coordinate);
}
