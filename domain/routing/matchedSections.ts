import { simplifyLine } from '@/domain/geo/line';
import type { Coordinate } from '@/domain/geo/types';

import { findLeastCostLeg } from './leastCostLeg';
import type { PathGraph } from './pathGraph';
import { getLegCoordinates, type PathLeg } from './pathLeg';
import { findNearestPathPosition, getPositionCoordinate, type PathPosition } from './pathPositions';
import type { RouteSection, SnapFailure } from './routeSections';
import { SNAP_RADIUS_M, type StrokeTolerances } from './snapTolerances';
import { appendWithoutSpur } from './spurs';
import type { SampleMatch } from './strokeMatching';

/** Converts the matches of a stroke's samples to alternating on-path and off-path sections. */
export function createMatchedSections(
  graph: PathGraph,
  matches: SampleMatch[],
  tolerances: StrokeTolerances,
): RouteSection[] {
  const runs = groupMatches(matches);

  return runs.map((run, runIndex) => {
    const firstPosition = run[0].position;
    if (firstPosition)
      return { coordinates: getPathCoordinates(graph, firstPosition, run, tolerances), isOffPath: false };

    const samples = run.map((match) => match.sample);
    const from = run[0].previous?.position;
    const to = runs[runIndex + 1]?.[0].position;
    const points = [
      ...(from ? [getPositionCoordinate(from)] : []),
      ...samples,
      ...(to ? [getPositionCoordinate(to)] : []),
    ];

    let failure: SnapFailure = 'noPath';
    if (from && to && samples.every((sample) => findNearestPathPosition(graph, sample, SNAP_RADIUS_M))) {
      failure = findLeastCostLeg(graph, from, to) ? 'detour' : 'noConnection';
    }

    return { coordinates: simplifyLine(points, tolerances.simplificationM), isOffPath: true, failure };
  });
}

function groupMatches(matches: SampleMatch[]): SampleMatch[][] {
  const runs: SampleMatch[][] = [];

  for (const match of matches) {
    const continuesRun = match.previous && (match.previous.position === null) === (match.position === null);

    if (continuesRun) runs[runs.length - 1].push(match);
    else runs.push([match]);
  }

  return runs;
}

function getPathCoordinates(
  graph: PathGraph,
  start: PathPosition,
  run: SampleMatch[],
  tolerances: StrokeTolerances,
): Coordinate[] {
  const legs: PathLeg[] = [];

  // Steps that continue along the same arc become one leg, so that the samples add no vertices to the line.
  for (const { position, arcs } of run.slice(1)) {
    const to = position as PathPosition;
    const lastLeg: PathLeg | undefined = legs[legs.length - 1];

    if (lastLeg && lastLeg.arcs[lastLeg.arcs.length - 1] === arcs[0]) {
      lastLeg.arcs.push(...arcs.slice(1));
      lastLeg.to = to;
    } else {
      legs.push({ from: lastLeg?.to ?? start, to, arcs: [...arcs] });
    }
  }

  const coordinates = [getPositionCoordinate(start)];
  for (const leg of legs) appendWithoutSpur(coordinates, getLegCoordinates(graph, leg), tolerances.radiusM);

  return coordinates;
}
