import type { PathGraph } from './pathGraph';
import type { PathPosition } from './pathPositions';

/*
 * The ALT heuristic (A*, landmarks, triangle inequality). The build stores every node's least cost to a few landmark
 * nodes around the edge of the map. The cost between two nodes is at least the difference of their costs to any
 * landmark. Unlike straight-line distance, that bound accounts for reservoirs, pathless moors and way preferences.
 */

export const LANDMARK_COUNT = 12;

/** Costs are rounded down to a multiple of this, so that they fit 16 bits. */
export const LANDMARK_COST_UNIT = 4;

/** The stored cost of a node outside the largest connected component, which holds every landmark. */
export const UNREACHABLE_LANDMARK_COST = 0xffff;

/** More landmarks tighten the bound, but each is read for every node that a search reaches. */
const ACTIVE_LANDMARK_COUNT = 6;

export function isInLargestComponent(graph: PathGraph, { edgeIndex }: PathPosition): boolean {
  return graph.landmarkCosts[graph.arcStartNodes[2 * edgeIndex] * LANDMARK_COUNT] !== UNREACHABLE_LANDMARK_COST;
}

/** In units of LANDMARK_COST_UNIT. */
function getLandmarkCost(graph: PathGraph, { edgeIndex, edgeFraction }: PathPosition, landmarkIndex: number): number {
  const { landmarkCosts, arcStartNodes } = graph;
  const edgeCost = graph.edgeCosts[edgeIndex] / LANDMARK_COST_UNIT;

  return Math.min(
    landmarkCosts[arcStartNodes[2 * edgeIndex] * LANDMARK_COUNT + landmarkIndex] + edgeCost * edgeFraction,
    landmarkCosts[arcStartNodes[2 * edgeIndex + 1] * LANDMARK_COUNT + landmarkIndex] + edgeCost * (1 - edgeFraction),
  );
}

/**
 * Returns a function that gives a lower bound of the cost from a node to target.
 * No edge of the search may cost less than costScale times its drawing cost.
 */
export function createCostEstimator(graph: PathGraph, source: PathPosition, target: PathPosition, costScale: number) {
  const { landmarkCosts } = graph;
  const unitCost = LANDMARK_COST_UNIT * costScale;

  const landmarks: { index: number; targetCost: number; sourceBound: number }[] = [];
  for (let index = 0; index < LANDMARK_COUNT; index++) {
    const targetCost = getLandmarkCost(graph, target, index);
    landmarks.push({ index, targetCost, sourceBound: Math.abs(getLandmarkCost(graph, source, index) - targetCost) });
  }
  landmarks.sort((first, second) => second.sourceBound - first.sourceBound);

  const rankedIndexes = landmarks.map((landmark) => landmark.index);
  const rankedTargetCosts = landmarks.map((landmark) => landmark.targetCost);

  return function estimateCost(nodeIndex: number): number {
    const rowOffset = nodeIndex * LANDMARK_COUNT;
    let bound = 0;

    for (let rank = 0; rank < ACTIVE_LANDMARK_COUNT; rank++) {
      const difference = landmarkCosts[rowOffset + rankedIndexes[rank]] - rankedTargetCosts[rank];

      if (difference > bound) bound = difference;
      else if (-difference > bound) bound = -difference;
    }

    // Rounding can have widened a difference by up to one unit.
    return (bound - 1) * unitCost;
  };
}
