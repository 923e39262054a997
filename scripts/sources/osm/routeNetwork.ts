import { createPointIndex } from '@/domain/geo/pointIndex';
import { getDistanceM } from '@/domain/geo/spherical';
import type { Coordinate } from '@/domain/geo/types';

import type { NodedLine } from '../types';

/** A missing member way is bridged by a straight line up to this length. */
const MAX_GAP_M = 1000;

export interface RouteNode {
  point: Coordinate;
  neighbours: RouteNode[];
}

function linkNodes(first: RouteNode, second: RouteNode): void {
  first.neighbours.push(second);
  second.neighbours.push(first);
}

function createNodes(ways: NodedLine[]): RouteNode[] {
  const nodesById = new Map<number, RouteNode>();

  for (const { nodeIds, coordinates } of new Set(ways)) {
    let previousNode: RouteNode | undefined;

    nodeIds.forEach((id, index) => {
      const node = nodesById.get(id) ?? { point: coordinates[index], neighbours: [] };
      nodesById.set(id, node);
      if (previousNode) linkNodes(previousNode, node);
      previousNode = node;
    });
  }

  return [...nodesById.values()];
}

/** Maps each node to the set of nodes that are connected to it. */
function findComponents(nodes: RouteNode[]): Map<RouteNode, Set<RouteNode>> {
  const componentsByNode = new Map<RouteNode, Set<RouteNode>>();

  for (const startNode of nodes) {
    if (componentsByNode.has(startNode)) continue;

    // A Set's iterator also visits the members added during iteration, so this is a breadth-first search.
    const component = new Set([startNode]);
    for (const node of component) {
      componentsByNode.set(node, component);
      node.neighbours.forEach((neighbour) => component.add(neighbour));
    }
  }

  return componentsByNode;
}

/** Links dead ends to the nearest node of another component, shortest gap first. */
function bridgeGaps(nodes: RouteNode[]): void {
  const nodeIndex = createPointIndex(nodes);

  function findShortestGap() {
    const components = findComponents(nodes);
    const gaps = nodes
      .filter((node) => node.neighbours.length === 1)
      .flatMap((from) => {
        const to = nodeIndex.findNearest(
          from.point,
          MAX_GAP_M,
          (node) => components.get(node) !== components.get(from),
        );

        return to ? [{ from, to, lengthM: getDistanceM(from.point, to.point) }] : [];
      });

    return gaps.sort((first, second) => first.lengthM - second.lengthM).at(0);
  }

  for (let gap = findShortestGap(); gap; gap = findShortestGap()) linkNodes(gap.from, gap.to);
}

/** The largest connected part of a route's ways once short gaps are bridged. Its earliest node comes first. */
export function createRouteNetwork(ways: NodedLine[]): RouteNode[] {
  const nodes = createNodes(ways);
  bridgeGaps(nodes);

  const components = [...new Set(findComponents(nodes).values())];

  return [...components.reduce((largest, component) => (component.size > largest.size ? component : largest))];
}
