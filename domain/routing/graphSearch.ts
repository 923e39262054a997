import FlatQueue from 'flatqueue';

import type { PathGraph } from './pathGraph';
import type { PathPosition } from './pathPositions';

type EdgePosition = Pick<PathPosition, 'edgeIndex' | 'edgeFraction'>;

export type SearchableGraph = Pick<PathGraph, 'arcStartNodes' | 'nodeArcs' | 'nodeArcOffsets' | 'edgeCosts'>;

interface SearchSource {
  position: EdgePosition;
  /** The cost already incurred at position. */
  cost: number;
}

interface SearchOptions {
  /** Replaces the graph's drawing costs. An edge that costs Infinity is never used. */
  getEdgeCost?(edgeIndex: number): number;
  /** A lower bound of the cost from a node to the target. With it, the search is A* and has only that target. */
  estimateCost?(nodeIndex: number): number;
  /** The most that a path may add to the cost of its source before its last edge. */
  maxAddedCost?: number;
}

interface SearchResult {
  sourceIndex: number;
  /** Includes the source's cost. */
  cost: number;
  /** In order of travel. The first contains the source and the last contains the target. */
  arcs: number[];
}

/** Per-node state, shared by successive searches of a graph so that none has to allocate or clear it. */
interface SearchBuffers {
  latestSearchId: number;
  queue: FlatQueue<number>;
  /** A node's other values are valid only when this holds the id of the running search. */
  searchIds: Uint32Array;
  costs: Float64Array;
  /** The arc by which the node was reached, bitwise inverted when that arc contains a source. */
  arrivalArcs: Int32Array;
  sourceIndexes: Uint8Array;
}

/** A least-cost search from several sources. Starting another search of the same graph invalidates it. */
interface GraphSearch extends Required<SearchOptions> {
  id: number;
  graph: SearchableGraph;
  sources: readonly SearchSource[];
  buffers: SearchBuffers;
}

const NO_NODE = -1;

const buffersByGraph = new WeakMap<SearchableGraph, SearchBuffers>();

function getSearchBuffers(graph: SearchableGraph): SearchBuffers {
  const nodeCount = graph.nodeArcOffsets.length - 1;
  const buffers = buffersByGraph.get(graph) ?? {
    latestSearchId: 0,
    queue: new FlatQueue<number>(),
    searchIds: new Uint32Array(nodeCount),
    costs: new Float64Array(nodeCount),
    arrivalArcs: new Int32Array(nodeCount),
    sourceIndexes: new Uint8Array(nodeCount),
  };
  buffersByGraph.set(graph, buffers);

  return buffers;
}

export function startSearch(
  graph: SearchableGraph,
  sources: readonly SearchSource[],
  options: SearchOptions = {},
): GraphSearch {
  const { edgeCosts } = graph;
  const {
    getEdgeCost = (edgeIndex) => edgeCosts[edgeIndex],
    estimateCost = () => 0,
    maxAddedCost = Infinity,
  } = options;
  const buffers = getSearchBuffers(graph);
  const search = { id: ++buffers.latestSearchId, graph, sources, buffers, getEdgeCost, estimateCost, maxAddedCost };

  buffers.queue.clear();
  sources.forEach(({ position: { edgeIndex, edgeFraction }, cost }, sourceIndex) => {
    enqueueSourceArc(search, sourceIndex, 2 * edgeIndex, cost + getEdgeCost(edgeIndex) * (1 - edgeFraction));
    enqueueSourceArc(search, sourceIndex, 2 * edgeIndex + 1, cost + getEdgeCost(edgeIndex) * edgeFraction);
  });

  return search;
}

function enqueueSourceArc(search: GraphSearch, sourceIndex: number, arc: number, cost: number): void {
  const endNode = search.graph.arcStartNodes[arc ^ 1];

  if (cost < getNodeCost(search, endNode)) enqueueNode(search, endNode, cost, ~arc, sourceIndex);
}

function enqueueNode(search: GraphSearch, node: number, cost: number, arrivalArc: number, sourceIndex: number): void {
  const { buffers } = search;

  buffers.searchIds[node] = search.id;
  buffers.costs[node] = cost;
  buffers.arrivalArcs[node] = arrivalArc;
  buffers.sourceIndexes[node] = sourceIndex;

  // A fifth of all nodes are dead ends, from which there is nothing to expand.
  const { nodeArcOffsets } = search.graph;
  if (nodeArcOffsets[node + 1] - nodeArcOffsets[node] > 1) buffers.queue.push(node, cost + search.estimateCost(node));
}

function getNodeCost({ id, buffers }: GraphSearch, node: number): number {
  return buffers.searchIds[node] === id ? buffers.costs[node] : Infinity;
}

/**
 * Expands queued nodes whose priority is below costLimit.
 * Returns true as soon as it has expanded either of the stop nodes, and false when no such node remains.
 */
function expandNodes(search: GraphSearch, costLimit: number, firstStopNode: number, secondStopNode: number): boolean {
  const { id, sources, getEdgeCost, maxAddedCost } = search;
  const { arcStartNodes, nodeArcs, nodeArcOffsets } = search.graph;
  const { queue, searchIds, costs, sourceIndexes } = search.buffers;

  while (queue.length > 0 && (queue.peekValue() as number) < costLimit) {
    // A node whose cost fell is queued twice. That is rare, and its second expansion changes nothing.
    const node = queue.pop() as number;
    const nodeCost = costs[node];
    const sourceIndex = sourceIndexes[node];
    const maxCost = sources[sourceIndex].cost + maxAddedCost;
    const endOffset = nodeArcOffsets[node + 1];

    for (let offset = nodeArcOffsets[node]; offset < endOffset; offset++) {
      const arc = nodeArcs[offset];
      const nextNode = arcStartNodes[arc ^ 1];
      const knownCost = searchIds[nextNode] === id ? costs[nextNode] : maxCost;
      if (knownCost <= nodeCost) continue;

      const nextCost = nodeCost + getEdgeCost(arc >> 1);
      if (nextCost < knownCost && nextCost < maxCost) enqueueNode(search, nextNode, nextCost, arc, sourceIndex);
    }

    if (node === firstStopNode || node === secondStopNode) return true;
  }

  return false;
}

/** Continues the search until the least-cost path to target is known. Returns null when no source reaches it. */
export function findPathTo(search: GraphSearch, target: EdgePosition): SearchResult | null {
  const forwardArc = 2 * target.edgeIndex;
  const startNode = search.graph.arcStartNodes[forwardArc];
  const endNode = search.graph.arcStartNodes[forwardArc + 1];
  const edgeCost = search.getEdgeCost(target.edgeIndex);

  const directPath = findPathWithinEdge(search, target);
  const directCost = directPath?.cost ?? Infinity;
  let forwardCost: number;
  let cost: number;

  do {
    forwardCost = getNodeCost(search, startNode) + edgeCost * target.edgeFraction;
    cost = Math.min(directCost, forwardCost, getNodeCost(search, endNode) + edgeCost * (1 - target.edgeFraction));
  } while (expandNodes(search, cost, startNode, endNode));

  return cost < directCost ? tracePath(search, cost === forwardCost ? forwardArc : forwardArc + 1, cost) : directPath;
}

/** The least-cost path to target that passes no node, from a source on the same edge. */
function findPathWithinEdge({ sources, getEdgeCost }: GraphSearch, target: EdgePosition): SearchResult | null {
  let bestPath: SearchResult | null = null;

  for (let sourceIndex = 0; sourceIndex < sources.length; sourceIndex++) {
    const source = sources[sourceIndex];
    if (source.position.edgeIndex !== target.edgeIndex) continue;

    const fractionChange = target.edgeFraction - source.position.edgeFraction;
    const cost = source.cost + getEdgeCost(target.edgeIndex) * Math.abs(fractionChange);

    if (cost < (bestPath?.cost ?? Infinity)) {
      bestPath = { sourceIndex, cost, arcs: [2 * target.edgeIndex + (fractionChange < 0 ? 1 : 0)] };
    }
  }

  return bestPath;
}

function tracePath({ graph, buffers }: GraphSearch, lastArc: number, cost: number): SearchResult {
  const arcs = [];

  let arc = lastArc;
  while (arc >= 0) {
    arcs.push(arc);
    arc = buffers.arrivalArcs[graph.arcStartNodes[arc]];
  }
  arcs.push(~arc);

  return { sourceIndex: buffers.sourceIndexes[graph.arcStartNodes[lastArc]], cost, arcs: arcs.reverse() };
}

/** Runs the search to its end, and returns the least cost of every node: Infinity for one that no source reaches. */
export function findAllNodeCosts(search: GraphSearch): Float64Array {
  expandNodes(search, Infinity, NO_NODE, NO_NODE);

  return search.buffers.costs.map((_, node) => getNodeCost(search, node));
}
