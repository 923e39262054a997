import polyline from '@mapbox/polyline';

import { roundCoordinate, splitLine } from '@/domain/geo/line';
import { simplifyLine } from '@/domain/geo/simplifyLine';
import type { Coordinate } from '@/domain/geo/types';
import type { TrackPoint } from '@/domain/guidance/types';
import type { Summit } from '@/domain/park/types';

import { findSummitPasses, SUMMIT_RADIUS_M } from './summits';
import type { Recording } from './types';
import { findWalkedRuns } from './walkedRuns';

/** With rounding and the planar projection's error, a distance measured on the compact copy is within 1 m. */
const SIMPLIFY_TOLERANCE_M = 0.7;
/** Decimal places of a degree, as in roundCoordinate. */
const POLYLINE_PRECISION = 6;
/** A part is the unit of work between yields, and of the points that are kept around a summit. */
const PART_SEGMENT_COUNT = 256;

/** The walked runs of a recording, cut into parts that can each be compacted and matched alone. */
export function findTrackParts({ trackPoints, pauses }: Recording): TrackPoint[][] {
  return findWalkedRuns(trackPoints, pauses).flatMap((run) => splitLine(run, PART_SEGMENT_COUNT));
}

/** A part that may reach a summit keeps every point, so that simplification can neither earn nor lose an Ethel. */
export function encodeTrackPart(points: readonly TrackPoint[], summits: readonly Summit[]): string {
  const simplified = simplifyLine(points, SIMPLIFY_TOLERANCE_M).map(roundCoordinate);
  const isNearSummit = findSummitPasses(simplified, summits, SUMMIT_RADIUS_M + 2 * SIMPLIFY_TOLERANCE_M).length > 0;

  return polyline.encode(isNearSummit ? points.map(roundCoordinate) : simplified, POLYLINE_PRECISION);
}

export function decodeTrackPart(encodedPart: string): Coordinate[] {
  return polyline.decode(encodedPart, POLYLINE_PRECISION);
}

/** Changes when a point or a pause is added, removed or moved. It is far cheaper than compacting the recording. */
export function getRecordingChecksum({ trackPoints, pauses }: Recording): number {
  let checksum = 0;
  for (const point of trackPoints) checksum += point[0] * point[1];
  for (const pause of pauses) checksum += pause[1] - pause[0];

  // JSON has no NaN, which one invalid point would produce.
  return Number.isFinite(checksum) ? checksum : trackPoints.length;
}
