import { getPlanarDistanceM } from '@/domain/geo/planar';
import { simplifyLine } from '@/domain/geo/simplifyLine';
import type { Coordinate } from '@/domain/geo/types';
import { splitIntoRuns } from '@/domain/util/splitIntoRuns';

import { findLeastCostLeg } from './leastCostLeg';
import type { PathGraph } from './pathGraph';
import { getLegCoordinates, type PathLeg } from './pathLeg';
import { findNearestPathPosition, getPositionCoordinate, type PathPosition } from './pathPositions';
import type { RouteSection, SnapFailure } from './routeSections';
import { SNAP_RADIUS_M, type StrokeTolerances } from './snapTolerances';
import { appendWithoutSpur } from './spurs';
import { isPathMatch, type PathMatch, type SampleMatch } from './strokeMatching';

/** A stroke turns back where two samples this many intervals apart are closer than TURN_BACK_CHORD_IN_RADII. */
const TURN_BACK_INTERVAL_COUNT = 4;
const TURN_BACK_CHORD_IN_RADII = 0.8;

/** The longest spur that is removed where the stroke turns back too, as it does when a finger slips. */
const MAX_SLIP_IN_RADII = 0.5;

/** The longest spur that is removed where the stroke carries on, having only strayed over a side path. */
const MAX_UNTRACED_SPUR_IN_RADII = 4;

/** Converts the matches of a stroke's samples to alternating on-path and off-path sections. */
export function createMatchedSections(
  graph: PathGraph,
  matches: SampleMatch[],
  tolerances: StrokeTolerances,
): RouteSection[] {
  const runs = groupMatches(groupMatches(matches).flatMap(unmatchDistantRun));

  return runs.map((run, runIndex) => {
    if (run.every(isPathMatch)) {
      return { coordinates: getPathCoordinates(graph, run, tolerances.radiusM), isOffPath: false };
    }

    const from = runs[runIndex - 1]?.at(-1)?.position ?? null;
    const to = runs[runIndex + 1]?.[0].position ?? null;
    const points = run.map((match) => match.sample);
    if (from) points.unshift(getPositionCoordinate(from));
    if (to) points.push(getPositionCoordinate(to));

    const failure = findFailure(graph, points, from, to);

    return { coordinates: simplifyLine(points, tolerances.simplificationM), isOffPath: true, failure };
  });
}

function groupMatches(matches: SampleMatch[]): SampleMatch[][] {
  return splitIntoRuns(matches, (previous, next) => isPathMatch(previous) !== isPathMatch(next));
}

/** A stroke on a zoomed-out map may stray beyond SNAP_RADIUS_M, but it snaps only to paths that it came that close to. */
function unmatchDistantRun(run: SampleMatch[]): SampleMatch[] {
  const isNearPath = run.some(({ position }) => position && position.distanceM <= SNAP_RADIUS_M);

  return isNearPath ? run : run.map((match) => ({ ...match, position: null }));
}

function findFailure(
  graph: PathGraph,
  points: Coordinate[],
  from: PathPosition | null,
  to: PathPosition | null,
): SnapFailure {
  if (!from || !to || !points.every((point) => findNearestPathPosition(graph, point, SNAP_RADIUS_M))) return 'noPath';

  return findLeastCostLeg(graph, from, to) ? 'detour' : 'noConnection';
}

function getPathCoordinates(graph: PathGraph, run: PathMatch[], radiusM: number): Coordinate[] {
  const legs: (PathLeg & { startIndex: number })[] = [];

  // Steps that continue along the same arc become one leg, so that the samples add no vertices to the line.
  for (let index = 1; index < run.length; index++) {
    const { position, arcs } = run[index];
    const lastLeg = legs.at(-1);

    if (lastLeg && lastLeg.arcs.at(-1) === arcs[0]) {
      lastLeg.arcs.push(...arcs.slice(1));
      lastLeg.to = position;
    } else {
      legs.push({ from: run[index - 1].position, to: position, arcs: [...arcs], startIndex: index - 1 });
    }
  }

  const coordinates = [getPositionCoordinate(run[0].position)];
  for (const leg of legs) {
    const isTraced = doesStrokeTurnBack(run, leg.startIndex, radiusM);
    const maxSpurLengthM = radiusM * (isTraced ? MAX_SLIP_IN_RADII : MAX_UNTRACED_SPUR_IN_RADII);

    appendWithoutSpur(coordinates, getLegCoordinates(graph, leg), maxSpurLengthM);
  }

  return coordinates;
}

/** Whether the stroke turns back at or near the sample with sampleIndex. */
function doesStrokeTurnBack(run: SampleMatch[], sampleIndex: number, radiusM: number): boolean {
  const nearbyMatches = run.slice(
    Math.max(0, sampleIndex - TURN_BACK_INTERVAL_COUNT),
    sampleIndex + TURN_BACK_INTERVAL_COUNT + 1,
  );

  return nearbyMatches
    .slice(TURN_BACK_INTERVAL_COUNT)
    .some(
      ({ sample }, index) =>
        getPlanarDistanceM(nearbyMatches[index].sample, sample) < TURN_BACK_CHORD_IN_RADII * radiusM,
    );
}
