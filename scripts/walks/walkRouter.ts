import type { Coordinate } from '@/domain/geo/types';
import { findLeastCostLeg } from '@/domain/routing/leastCostLeg';
import type { PathGraph } from '@/domain/routing/pathGraph';
import { getEdgeCoordinates, getLegCoordinates } from '@/domain/routing/pathLeg';
import { findNearestPathPosition } from '@/domain/routing/pathPositions';

import type { GroundIndex } from './groundIndex';
import { sampleLine } from './lineSamples';
import { getWayStatus, type WayStatus } from './wayStatus';

/** How far a waypoint may be from the way that serves it. */
export const WAYPOINT_RADIUS_M = 50;

const EDGE_SAMPLE_SPACING_M = 50;

/** The cost of a metre of each status, relative to a metre of right of way. */
const COST_FACTORS: Record<WayStatus, number> = {
  rightOfWay: 1,
  permitted: 1.1,
  minorRoad: 1.5,
  busyRoad: 3,
  ruralARoad: 6,
  // Finite, because the recorded rights have short gaps, such as a bridge between two public footpaths.
  noRecordedRight: 7,
};

/** Returns the preferred way between two points, or null when either is far from any way or none connects them. */
export type WalkRouter = (from: Coordinate, to: Coordinate) => Coordinate[] | null;

export function createWalkRouter(graph: PathGraph, ground: GroundIndex): WalkRouter {
  // 0 until computed: a search reaches few of the edges.
  const costFactors = new Float32Array(graph.edgeCount);

  function computeCostFactor(edgeIndex: number): number {
    const samples = sampleLine(getEdgeCoordinates(graph, edgeIndex), EDGE_SAMPLE_SPACING_M);

    return samples.reduce((sum, { point }) => sum + COST_FACTORS[getWayStatus(ground, point)], 0) / samples.length;
  }

  function getCostFactor(edgeIndex: number): number {
    costFactors[edgeIndex] ||= computeCostFactor(edgeIndex);

    return costFactors[edgeIndex];
  }

  return (from, to) => {
    const start = findNearestPathPosition(graph, from, WAYPOINT_RADIUS_M);
    const end = findNearestPathPosition(graph, to, WAYPOINT_RADIUS_M);
    const leg = start && end && findLeastCostLeg(graph, start, end, getCostFactor);

    return leg && getLegCoordinates(graph, leg);
  };
}
