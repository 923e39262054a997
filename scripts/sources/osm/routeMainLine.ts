import { getDistanceM } from '@/domain/geo/spherical';
import type { Coordinate } from '@/domain/geo/types';
import { type Chain, concatenateChains, createChain, reverseChain } from '@/scripts/common/chains';
import { findCheapestPath, visitNodesByCost } from '@/scripts/common/nodeSearch';

import type { NodedLine } from '../types';
import { createRouteNetwork, type RouteNode } from './routeNetwork';

/** Makes the return path avoid the outward path wherever the route offers another. */
const RETRACING_COST_FACTOR = 1000;
/** A route is a loop when its return path retraces less than this fraction of its nodes. */
const MAX_LOOP_RETRACED_FRACTION = 0.5;

/** Extends firstChain by each of chains in turn, reversing any as needed. null when they do not form one line. */
function extendInOrder(firstChain: Chain, chains: Chain[]): Chain | null {
  let line = firstChain;

  for (const chain of chains) {
    const outbound = [chain, reverseChain(chain)].find(({ startNodeId }) => startNodeId === line.endNodeId);
    if (!outbound) return null;

    line = concatenateChains(line, outbound);
  }

  return line;
}

function getNodeDistanceM(from: RouteNode, to: RouteNode): number {
  return getDistanceM(from.point, to.point);
}

function findFarthestNode(origin: RouteNode): RouteNode {
  const steps = [...visitNodesByCost(origin, getNodeDistanceM)];

  return steps[steps.length - 1].node;
}

function findPathAvoiding(start: RouteNode, end: RouteNode, avoidedNodes: Set<RouteNode>): RouteNode[] {
  return findCheapestPath(start, end, (from, to) => {
    const costFactor = avoidedNodes.has(from) && avoidedNodes.has(to) ? RETRACING_COST_FACTOR : 1;

    return getNodeDistanceM(from, to) * costFactor;
  });
}

/** Joins two paths with the same ends into a loop, without the spurs that they share at either end. */
function joinLoop(firstPath: RouteNode[], secondPath: RouteNode[]): RouteNode[] {
  let sharedStartCount = 0;
  while (firstPath[sharedStartCount + 1] === secondPath[sharedStartCount + 1]) sharedStartCount++;

  let sharedEndCount = 0;
  while (firstPath.at(-sharedEndCount - 2) === secondPath.at(-sharedEndCount - 2)) sharedEndCount++;

  const trimSpurs = (path: RouteNode[]) => path.slice(sharedStartCount, path.length - sharedEndCount);

  return [...trimSpurs(firstPath), ...trimSpurs(secondPath).reverse().slice(1)];
}

/**
 * The line of a route relation. Members that join up in order are taken as they are. Otherwise the line runs between
 * the two nodes that are farthest apart along the members, which leaves out spurs, and returns if the route is a loop.
 */
export function findMainLine(ways: NodedLine[]): Coordinate[] {
  const [firstChain, ...otherChains] = ways.map(createChain);
  const orderedChain = extendInOrder(firstChain, otherChains) ?? extendInOrder(reverseChain(firstChain), otherChains);
  if (orderedChain) return orderedChain.coordinates;

  const [earliestNode] = createRouteNetwork(ways);
  const end = findFarthestNode(earliestNode);
  const start = findFarthestNode(end);

  const outwardPath = findCheapestPath(start, end, getNodeDistanceM);
  const outwardNodes = new Set(outwardPath);
  const otherPath = findPathAvoiding(start, end, outwardNodes);
  const retracedNodeCount = otherPath.slice(1, -1).filter((node) => outwardNodes.has(node)).length;
  const isLoop = retracedNodeCount < (otherPath.length - 2) * MAX_LOOP_RETRACED_FRACTION;

  return (isLoop ? joinLoop(outwardPath, otherPath) : outwardPath).map((node) => node.point);
}
