import { createLineString, measureLine, removeRepeatedVertices } from '@/domain/geo/line';
import { simplifyLine } from '@/domain/geo/simplifyLine';
import { getDistanceM } from '@/domain/geo/spherical';
import type { Coordinate } from '@/domain/geo/types';
import { splitIntoRuns } from '@/domain/util/splitIntoRuns';
import type { RouteLine, VertexRange } from '@/domain/walks/types';

/** A recording that was paused resumes within this distance. A larger gap is not a walked line. */
const MAX_JOINED_GAP_M = 100;

/** Below the width of the drawn line at the closest zoom. */
export const SIMPLIFICATION_TOLERANCE_M = 1.5;
const MIN_DENSE_POINT_COUNT = 500;
const MAX_DENSE_SPACING_M = 8;

/** Joins consecutive segments that nearly meet, removes repeated points, and simplifies dense recordings. */
export function joinSegmentsIntoParts(segments: Coordinate[][]): Coordinate[][] {
  const segmentGroups = splitIntoRuns(
    segments.filter((segment) => segment.length > 0),
    (previous, next) => getDistanceM(previous[previous.length - 1], next[0]) > MAX_JOINED_GAP_M,
  );

  return segmentGroups.map((group) => simplifyDenseRecording(removeRepeatedVertices(group.flat())));
}

/** A planned line, whose points are few or far apart, is returned unchanged. */
function simplifyDenseRecording(coordinates: Coordinate[]): Coordinate[] {
  if (coordinates.length < MIN_DENSE_POINT_COUNT) return coordinates;

  const simplified = simplifyLine(coordinates, SIMPLIFICATION_TOLERANCE_M);
  const meanSpacingM = measureLine(simplified).lengthM / coordinates.length;

  return meanSpacingM < MAX_DENSE_SPACING_M ? simplified : coordinates;
}

export function joinPartsWithGaps(parts: Coordinate[][]): RouteLine {
  const offPathRanges: VertexRange[] = [];
  let vertexCount = 0;

  for (const part of parts) {
    if (vertexCount > 0) offPathRanges.push([vertexCount - 1, vertexCount]);
    vertexCount += part.length;
  }

  return { geometry: createLineString(parts.flat()), offPathRanges };
}
