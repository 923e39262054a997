import { findCheapestPath } from '@/scripts/common/nodeSearch';
import type { OsmTags } from '@/scripts/sources/types';
import { interpolatePoint } from '@/scripts/tiles/worldPlane';

import type { Mesh, MeshNode } from './mesh';
import { getSeparationM, listPairs, type Point, type TaggedLine } from './plane';

const WATER_COST_FACTOR = 30;
/** Keeps a circular walk from returning the way it came. */
const RETRACING_COST_FACTOR = 4;
/** Where each rounded corner has a vertex. */
const CURVE_FRACTIONS = [1 / 6, 1 / 2, 5 / 6];

export interface WayStyle {
  tags: OsmTags;
  /** The gradient at which an edge costs double. */
  steepGradient: number;
  /** How much more a new edge costs than one that already carries a way. */
  newEdgeCostFactor: number;
}

export interface WayNetwork {
  /** Routes through points, and lays a way along each stretch that has none yet. */
  addRoute(points: readonly Point[], style: WayStyle): MeshNode[];
  /** The drawn line of a route. Later routes add junctions that change it, so call this after the last addRoute. */
  traceRoute(route: MeshNode[]): Point[];
  traceWays(): TaggedLine[];
}

/** A quadratic Bézier curve between the midpoints of the corner's two edges. */
function roundCorner(previous: Point, corner: Point, next: Point): Point[] {
  const start = interpolatePoint(previous, corner, 0.5);
  const end = interpolatePoint(corner, next, 0.5);

  return CURVE_FRACTIONS.map((fraction) =>
    interpolatePoint(interpolatePoint(start, corner, fraction), interpolatePoint(corner, end, fraction), fraction),
  );
}

export function createWayNetwork(mesh: Mesh): WayNetwork {
  const ways: { nodes: MeshNode[]; tags: OsmTags }[] = [];
  const linkedNodes = new Map<MeshNode, MeshNode[]>();
  const routeEnds = new Set<MeshNode>();

  const getLinkedNodes = (node: MeshNode) => linkedNodes.get(node) ?? [];
  const hasWay = (from: MeshNode, to: MeshNode) => getLinkedNodes(from).includes(to);

  function layWays(route: MeshNode[], tags: OsmTags): void {
    for (const [from, to] of listPairs(route)) {
      if (hasWay(from, to)) continue;
      linkedNodes.set(from, [...getLinkedNodes(from), to]).set(to, [...getLinkedNodes(to), from]);

      const lastWay = ways.at(-1);
      if (lastWay?.tags === tags && lastWay.nodes.at(-1) === from) lastWay.nodes.push(to);
      else ways.push({ nodes: [from, to], tags });
    }

    routeEnds.add(route[0]).add(route[route.length - 1]);
  }

  function addRoute(points: readonly Point[], { tags, steepGradient, newEdgeCostFactor }: WayStyle): MeshNode[] {
    const stops = points.map(mesh.findNode);
    const route = [stops[0]];

    for (const [start, end] of listPairs(stops)) {
      const visitedNodes = new Set(route);
      // At least 1, so that the straight line is a lower bound of the cost.
      const getCostFactor = (from: MeshNode, to: MeshNode) => {
        const gradient = (to.heightM - from.heightM) / getSeparationM(from, to);
        const obstacleFactor =
          (to.isWater ? WATER_COST_FACTOR : 1) * (visitedNodes.has(to) ? RETRACING_COST_FACTOR : 1);

        return (1 + (gradient / steepGradient) ** 2) * (hasWay(from, to) ? 1 : newEdgeCostFactor) * obstacleFactor;
      };
      const getEdgeCost = (from: MeshNode, to: MeshNode) => getSeparationM(from, to) * getCostFactor(from, to);

      route.push(...findCheapestPath(start, end, getEdgeCost, (node) => getSeparationM(node, start)).slice(1));
    }

    layWays(route, tags);
    return route;
  }

  function traceRoute(route: MeshNode[]): Point[] {
    return route.flatMap((node, index) => {
      const isWayEnd = index === 0 || index === route.length - 1 || routeEnds.has(node);
      const isFixed = isWayEnd || node.isAnchor || getLinkedNodes(node).length !== 2;

      return isFixed ? [node] : roundCorner(route[index - 1], node, route[index + 1]);
    });
  }

  return {
    addRoute,
    traceRoute,
    traceWays: () => ways.map(({ nodes, tags }) => ({ points: traceRoute(nodes), tags })),
  };
}
