import type { LineProjection } from '@/domain/geo/indexedLine';

import type { IndexedRoute } from './indexedRoute';
import { getJoinPosition, getNextProgressM, type RoutePosition } from './routePosition';

/*
 * Where a route runs beside or over itself, one fix fits several positions. Each is kept as a candidate with the cost of
 * the cheapest history that leads to it (the Viterbi algorithm), so the direction of travel decides between them.
 * Costs are in metres.
 */

/** Below 1, so that a line drawn 20 m from the real path cannot outweigh the direction of travel. */
const OFFSET_COST_PER_M = 0.25;
/** Walking backwards costs twice its distance, so about 150 m of it moves a walker to the return leg of a spur. */
const MAX_MOVE_COST_M = 300;
/** Among moves whose cost is capped, prefers the shortest. */
const TIE_BREAK_COST_PER_M = 0.005;
/** How much longer a path commonly is than the straight line between two fixes. */
const USUAL_SINUOSITY = 1.5;
/** Bounds the cost of a fix where an imported recording crosses itself hundreds of times, as at a lunch stop. */
export const MAX_CANDIDATE_COUNT = 16;
const VERTEX_TOLERANCE_M = 0.001;

export interface Candidate extends RoutePosition {
  costM: number;
}

/** Keeps one projection for each pass of the line: those at which the distance from the fix is a local minimum. */
export function selectLocalMinima({ line }: IndexedRoute, projections: LineProjection[]): LineProjection[] {
  const sorted = projections.slice().sort((first, second) => first.segmentIndex - second.segmentIndex);

  return sorted.filter(({ segmentIndex, distanceAlongM }, index) => {
    const previous: LineProjection | undefined = sorted[index - 1];
    const next: LineProjection | undefined = sorted[index + 1];
    const isAtSegmentStart = distanceAlongM - line.vertexDistancesM[segmentIndex] < VERTEX_TOLERANCE_M;
    const isAtSegmentEnd = line.vertexDistancesM[segmentIndex + 1] - distanceAlongM < VERTEX_TOLERANCE_M;

    // A vertex is represented by the segment that starts at it, and only when the segment before has no nearer point.
    if (isAtSegmentEnd && next?.segmentIndex === segmentIndex + 1) return false;
    if (!isAtSegmentStart || previous?.segmentIndex !== segmentIndex - 1) return true;
    return distanceAlongM - previous.distanceAlongM < VERTEX_TOLERANCE_M;
  });
}

function getMoveCostM(unexplainedM: number): number {
  return Math.min(unexplainedM, MAX_MOVE_COST_M) + unexplainedM * TIE_BREAK_COST_PER_M;
}

/** The candidates of the first fix on the route. The nearer one is to the start, the cheaper it is. */
export function createJoinCandidates(route: IndexedRoute, projections: LineProjection[]): Candidate[] {
  return projections.map(({ distanceAlongM, distanceFromLineM }) => {
    const { originM, progressM } = getJoinPosition(route, distanceAlongM);
    // Being behind the start costs what walking backwards from it would.
    const startOffsetM = progressM < 0 ? -2 * progressM : originM + progressM;

    return { originM, progressM, costM: getMoveCostM(startOffsetM) + distanceFromLineM * OFFSET_COST_PER_M };
  });
}

/** The candidates of a fix that is movedM, in a straight line, from the fix of previousCandidates. */
export function advanceCandidates(
  route: IndexedRoute,
  previousCandidates: Candidate[],
  projections: LineProjection[],
  movedM: number,
): Candidate[] {
  const baseCostM = findCheapestCandidate(previousCandidates).costM;

  return projections.map(({ distanceAlongM, distanceFromLineM }) => {
    const offsetCostM = distanceFromLineM * OFFSET_COST_PER_M;
    const histories = previousCandidates.map((previous) => {
      const progressM = getNextProgressM(route, previous, distanceAlongM);
      const changeM = progressM - previous.progressM;
      const moveCostM = getMoveCostM(Math.max(0, movedM - changeM, changeM - movedM * USUAL_SINUOSITY));

      return { originM: previous.originM, progressM, costM: previous.costM - baseCostM + moveCostM + offsetCostM };
    });

    return findCheapestCandidate(histories);
  });
}

export function pruneCandidates(candidates: Candidate[]): Candidate[] {
  return [...candidates].sort((first, second) => first.costM - second.costM).slice(0, MAX_CANDIDATE_COUNT);
}

export function findCheapestCandidate(candidates: Candidate[]): Candidate {
  return candidates.reduce((cheapest, candidate) => (candidate.costM < cheapest.costM ? candidate : cheapest));
}
