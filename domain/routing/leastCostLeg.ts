import { findPathTo, startSearch } from './graphSearch';
import { createCostEstimator, isInLargestComponent } from './landmarks';
import type { PathGraph } from './pathGraph';
import type { PathLeg } from './pathLeg';
import type { PathPosition } from './pathPositions';
import { MAX_DRAWING_COST_FACTOR } from './ways';

interface LeastCostLeg extends PathLeg {
  cost: number;
}

/**
 * Returns null when no path connects the positions.
 * getCostFactor replaces the preferences of drawing. It gives the cost of a metre of an edge: at least 1, or Infinity
 * to exclude the edge.
 */
export function findLeastCostLeg(
  graph: PathGraph,
  from: PathPosition,
  to: PathPosition,
  getCostFactor?: (edgeIndex: number) => number,
): LeastCostLeg | null {
  // Without this check, the search would visit the whole of the largest component before failing.
  if (isInLargestComponent(graph, from) !== isInLargestComponent(graph, to)) return null;

  const search = startSearch(graph, [{ position: from, cost: 0 }], {
    getEdgeCost: getCostFactor && ((edgeIndex) => graph.edgeLengthsM[edgeIndex] * getCostFactor(edgeIndex)),
    estimateCost: createCostEstimator(graph, from, to, getCostFactor ? 1 / MAX_DRAWING_COST_FACTOR : 1),
  });
  const path = findPathTo(search, to);

  return path && { from, to, arcs: path.arcs, cost: path.cost };
}
