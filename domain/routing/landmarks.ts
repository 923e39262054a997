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

/** Each active landmark is read for every node that a search reaches, and neighbouring ones give similar bounds. */
const ACTIVE_LANDMARK_COUNT = LANDMARK_COUNT / 2;

export function isInLargestComponent(graph: PathGraph, { edgeIndex }: PathPosition): boolean {
  return graph.landmarkCosts[graph.arcStartNodes[2 * edgeIndex] * LANDMARK_COUNT] !== UNREACHABLE_LANDMARK_COST;
}

/** Of each two neighbouring landmarks, the one with the greater bound at source. Costs are in stored units. */
function selectLandmarks(graph: PathGraph, source: PathPosition, target: PathPosition) {
  const { landmarkCosts, arcStartNodes } = graph;
  const sourceRowOffset = arcStartNodes[2 * source.edgeIndex] * LANDMARK_COUNT;
  const startRowOffset = arcStartNodes[2 * target.edgeIndex] * LANDMARK_COUNT;
  const endRowOffset = arcStartNodes[2 * target.edgeIndex + 1] * LANDMARK_COUNT;
  const edgeCost = graph.edgeCosts[target.edgeIndex] / LANDMARK_COST_UNIT;
  const landmarks: { index: number; targetCost: number; sourceBound: number }[] = [];

  for (let index = 0; index < LANDMARK_COUNT; index++) {
    const targetCost = Math.min(
      landmarkCosts[startRowOffset + index] + edgeCost * target.edgeFraction,
      landmarkCosts[endRowOffset + index] + edgeCost * (1 - target.edgeFraction),
    );
    const landmark = { index, targetCost, sourceBound: Math.abs(landmarkCosts[sourceRowOffset + index] - targetCost) };

    const pairIndex = index >> 1;
    if (pairIndex === landmarks.length || landmark.sourceBound > landmarks[pairIndex].sourceBound) {
      landmarks[pairIndex] = landmark;
    }
  }

  return landmarks;
}

/**
 * Returns a function that gives a lower bound of the cost from a node to target.
 * No edge of the search may cost less than costScale times its drawing cost.
 */
export function createCostEstimator(graph: PathGraph, source: PathPosition, target: PathPosition, costScale: number) {
  const { landmarkCosts } = graph;
  const unitCost = LANDMARK_COST_UNIT * costScale;
  const landmarks = selectLandmarks(graph, source, target);

  return function estimateCost(nodeIndex: number): number {
    const rowOffset = nodeIndex * LANDMARK_COUNT;
    let bound = 0;

    for (let pairIndex = 0; pairIndex < ACTIVE_LANDMARK_COUNT; pairIndex++) {
      const landmark = landmarks[pairIndex];
      const difference = landmarkCosts[rowOffset + landmark.index] - landmark.targetCost;

      if (difference > bound) bound = difference;
      else if (-difference > bound) bound = -difference;
    }

    // Rounding can have widened a difference by up to one unit.
    return (bound - 1) * unitCost;
  };
}
