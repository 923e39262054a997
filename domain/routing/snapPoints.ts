import { getPlanarDistanceM } from '@/domain/geo/planar';
import { simplifyLine } from '@/domain/geo/simplifyLine';
import type { Coordinate } from '@/domain/geo/types';
import { splitIntoRuns } from '@/domain/util/splitIntoRuns';

import { findLeastCostLeg } from './leastCostLeg';
import { createMatchedSections } from './matchedSections';
import type { PathGraph } from './pathGraph';
import { getLegCoordinates, getLegLengthM } from './pathLeg';
import { findNearestPathPosition, getPositionCoordinate } from './pathPositions';
import type { RouteSection, SnapFailure } from './routeSections';
import { getStrokeTolerances, SNAP_RADIUS_M } from './snapTolerances';
import { matchStroke } from './strokeMatching';

/** A path is a detour out of all proportion when it exceeds this multiple of the straight line, plus the allowance. */
const MAX_DETOUR_RATIO = 4;
const DETOUR_ALLOWANCE_M = 500;

/** The line of a stroke drawn with snapping off: straight from each of its corners to the next. */
export function straightenPoints(points: Coordinate[], precisionM: number): RouteSection[] {
  return [{ coordinates: simplifyLine(points, getStrokeTolerances(precisionM).simplificationM), isOffPath: true }];
}

/**
 * Matches each run of close points to the paths that it traces, and joins the runs and lone points by least-cost paths.
 * Yields as matchStroke does.
 */
export function* snapPoints(
  graph: PathGraph,
  points: Coordinate[],
  precisionM: number,
): Generator<void, RouteSection[]> {
  const tolerances = getStrokeTolerances(precisionM);
  const sections: RouteSection[] = [];

  for (const run of splitAtGaps(points, tolerances.maxTracedGapM)) {
    const runSections =
      run.length === 1
        ? [snapPoint(graph, run[0])]
        : createMatchedSections(graph, yield* matchStroke(graph, run, tolerances.radiusM), tolerances);

    if (sections.length > 0) {
      const { coordinates } = sections[sections.length - 1];
      sections.push(connectPoints(graph, coordinates[coordinates.length - 1], runSections[0].coordinates[0]));
    }
    sections.push(...runSections);
  }

  return sections;
}

function splitAtGaps(points: Coordinate[], maxGapM: number): Coordinate[][] {
  const isTapPair = points.length === 2;

  return splitIntoRuns(points, (previous, next) => isTapPair || getPlanarDistanceM(previous, next) > maxGapM);
}

function snapPoint(graph: PathGraph, point: Coordinate): RouteSection {
  const position = findNearestPathPosition(graph, point, SNAP_RADIUS_M);

  return position
    ? { coordinates: [getPositionCoordinate(position)], isOffPath: false }
    : { coordinates: [point], isOffPath: true, failure: 'noPath' };
}

function connectPoints(graph: PathGraph, start: Coordinate, end: Coordinate): RouteSection {
  const createStraightSection = (failure: SnapFailure) => ({ coordinates: [start, end], isOffPath: true, failure });

  const from = findNearestPathPosition(graph, start, SNAP_RADIUS_M);
  const to = findNearestPathPosition(graph, end, SNAP_RADIUS_M);
  if (!from || !to) return createStraightSection('noPath');

  const leg = findLeastCostLeg(graph, from, to);
  if (!leg) return createStraightSection('noConnection');

  const maxLengthM = MAX_DETOUR_RATIO * getPlanarDistanceM(start, end) + DETOUR_ALLOWANCE_M;
  if (getLegLengthM(graph, leg) > maxLengthM) return createStraightSection('detour');

  return { coordinates: getLegCoordinates(graph, leg), isOffPath: false };
}
