import FlatQueue from 'flatqueue';

import { getDistanceM } from '@/domain/geo/spherical';
import type { Coordinate } from '@/domain/geo/types';

import { createRouteNetwork, type RouteNode } from './routeNetwork';
import { joinWaysInOrder, type NodeChain } from './wayJoining';

/** Makes the return path avoid the outward path wherever the route offers another. */
const RETRACING_COST_FACTOR = 1000;
/** A route is a loop when its return path retraces less than this fraction of its nodes. */
const MAX_LOOP_RETRACED_FRACTION = 0.5;

/** Dijkstra's algorithm. Maps each node to its predecessor, in ascending order of cost. */
function findPredecessors(start: RouteNode, avoidedNodes = new Set<RouteNode>()): Map<RouteNode, RouteNode | null> {
  const predecessors = new Map<RouteNode, RouteNode | null>();
  const queue = new FlatQueue<{ node: RouteNode; predecessor: RouteNode | null; cost: number }>();
  queue.push({ node: start, predecessor: null, cost: 0 }, 0);

  for (let step = queue.pop(); step; step = queue.pop()) {
    if (predecessors.has(step.node)) continue;
    predecessors.set(step.node, step.predecessor);

    for (const node of step.node.neighbours) {
      const costFactor = avoidedNodes.has(node) && avoidedNodes.has(step.node) ? RETRACING_COST_FACTOR : 1;
      const cost = step.cost + getDistanceM(step.node.point, node.point) * costFactor;
      queue.push({ node, predecessor: step.node, cost }, cost);
    }
  }

  return predecessors;
}

function findFarthestNode(start: RouteNode): RouteNode {
  return [...findPredecessors(start).keys()].at(-1) ?? start;
}

function findPath(start: RouteNode, end: RouteNode, avoidedNodes?: Set<RouteNode>): RouteNode[] {
  const nextNodes = findPredecessors(end, avoidedNodes);
  const path = [start];
  for (let node = nextNodes.get(start); node; node = nextNodes.get(node)) path.push(node);

  return path;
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
export function findMainLine(ways: NodeChain[]): Coordinate[] {
  const orderedChain = joinWaysInOrder(ways);
  if (orderedChain) return orderedChain.coordinates;

  const [earliestNode] = createRouteNetwork(ways);
  const end = findFarthestNode(earliestNode);
  const start = findFarthestNode(end);

  const outwardPath = findPath(start, end);
  const outwardNodes = new Set(outwardPath);
  const otherPath = findPath(start, end, outwardNodes);
  const retracedNodeCount = otherPath.slice(1, -1).filter((node) => outwardNodes.has(node)).length;
  const isLoop = retracedNodeCount < (otherPath.length - 2) * MAX_LOOP_RETRACED_FRACTION;

  return (isLoop ? joinLoop(outwardPath, otherPath) : outwardPath).map((node) => node.point);
}
