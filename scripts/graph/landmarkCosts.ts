import { projectLatitude, projectLongitude } from '@/domain/geo/planar';
import type { Coordinate } from '@/domain/geo/types';
import { findAllNodeCosts, startSearch, type SearchableGraph } from '@/domain/routing/graphSearch';
import { LANDMARK_COST_UNIT, LANDMARK_COUNT, UNREACHABLE_LANDMARK_COST } from '@/domain/routing/landmarks';

function findLargestComponent({ arcStartNodes, nodeArcs, nodeArcOffsets }: SearchableGraph): number[] {
  const visitedFlags = new Uint8Array(nodeArcOffsets.length - 1);
  let largestComponent: number[] = [];

  for (let rootNode = 0; rootNode < visitedFlags.length; rootNode++) {
    if (visitedFlags[rootNode]) continue;
    visitedFlags[rootNode] = 1;

    const component = [rootNode];
    for (const node of component) {
      for (const arc of nodeArcs.subarray(nodeArcOffsets[node], nodeArcOffsets[node + 1])) {
        const nextNode = arcStartNodes[arc ^ 1];
        if (!visitedFlags[nextNode]) component.push(nextNode);
        visitedFlags[nextNode] = 1;
      }
    }

    if (component.length > largestComponent.length) largestComponent = component;
  }

  return largestComponent;
}

function findCostsFromNode(graph: SearchableGraph, node: number): Float64Array {
  const arc = graph.nodeArcs[graph.nodeArcOffsets[node]];

  return findAllNodeCosts(startSearch(graph, [{ position: { edgeIndex: arc >> 1, edgeFraction: arc % 2 }, cost: 0 }]));
}

/** Takes as landmarks the outermost nodes of the largest component, in LANDMARK_COUNT evenly spaced directions. */
export function computeLandmarkCosts(graph: SearchableGraph, nodePoints: readonly Coordinate[]): Uint16Array {
  const nodeXs = nodePoints.map((point) => projectLongitude(point[0]));
  const nodeYs = nodePoints.map((point) => projectLatitude(point[1]));
  const landmarkCosts = new Uint16Array(nodeXs.length * LANDMARK_COUNT).fill(UNREACHABLE_LANDMARK_COST);
  const nodes = findLargestComponent(graph);

  function findMinimumNode(getValue: (node: number) => number): number {
    return nodes.reduce((bestNode, node) => (getValue(node) < getValue(bestNode) ? node : bestNode));
  }

  const westX = nodeXs[findMinimumNode((node) => nodeXs[node])];
  const eastX = nodeXs[findMinimumNode((node) => -nodeXs[node])];
  const southY = nodeYs[findMinimumNode((node) => nodeYs[node])];
  const northY = nodeYs[findMinimumNode((node) => -nodeYs[node])];

  for (let landmarkIndex = 0; landmarkIndex < LANDMARK_COUNT; landmarkIndex++) {
    // A point of the ellipse through the corners of the component's bounding box.
    const angleRad = (2 * Math.PI * landmarkIndex) / LANDMARK_COUNT;
    const x = (westX + eastX) / 2 + Math.cos(angleRad) * (eastX - westX) * Math.SQRT1_2;
    const y = (southY + northY) / 2 + Math.sin(angleRad) * (northY - southY) * Math.SQRT1_2;

    const landmarkNode = findMinimumNode((node) => (nodeXs[node] - x) ** 2 + (nodeYs[node] - y) ** 2);
    const costs = findCostsFromNode(graph, landmarkNode);

    for (const node of nodes) {
      const unitCount = Math.floor(costs[node] / LANDMARK_COST_UNIT);
      landmarkCosts[node * LANDMARK_COUNT + landmarkIndex] = Math.min(unitCount, UNREACHABLE_LANDMARK_COST - 1);
    }
  }

  return landmarkCosts;
}
