import { roundCoordinate } from '@/domain/geo/line';
import {
  getNearestFraction,
  METRES_PER_LATITUDE_DEG,
  METRES_PER_LONGITUDE_DEG,
  projectLatitude,
  projectLongitude,
  unprojectPoint,
} from '@/domain/geo/planar';
import type { Coordinate } from '@/domain/geo/types';

import { findNearbyEdges, MICRODEGREES_PER_DEGREE, type PathGraph } from './pathGraph';

/* The planar projection as a scale and an offset, which an inner loop can apply to microdegrees without a call. */
const X_OFFSET_M = projectLongitude(0);
const Y_OFFSET_M = projectLatitude(0);
const X_SCALE = METRES_PER_LONGITUDE_DEG / MICRODEGREES_PER_DEGREE;
const Y_SCALE = METRES_PER_LATITUDE_DEG / MICRODEGREES_PER_DEGREE;

/** Most queries are for a point that is already on a path, such as a route's end, and a small radius has few edges. */
const FIRST_SEARCH_RADIUS_M = 5;

/** The point of an edge that is nearest to a query point. */
export interface PathPosition {
  edgeIndex: number;
  /** The graph vertex at the start of the segment that contains the position. */
  vertexIndex: number;
  /** The share of the edge's length that precedes the position, from 0 to 1. */
  edgeFraction: number;
  /** In the planar projection. */
  x: number;
  y: number;
  /** From the query point. */
  distanceM: number;
}

export function getPositionCoordinate({ x, y }: PathPosition): Coordinate {
  return roundCoordinate(unprojectPoint(x, y));
}

/** One position for each edge within radiusM of point, nearest first. */
export function findPathPositions(graph: PathGraph, point: Coordinate, radiusM: number): PathPosition[] {
  const x = projectLongitude(point[0]);
  const y = projectLatitude(point[1]);

  return findNearbyEdges(graph, x, y, radiusM)
    .map((edgeIndex) => projectOntoEdge(graph, edgeIndex, x, y))
    .filter((position) => position.distanceM <= radiusM)
    .sort((first, second) => first.distanceM - second.distanceM);
}

export function findNearestPathPosition(graph: PathGraph, point: Coordinate, radiusM: number): PathPosition | null {
  const closePositions = findPathPositions(graph, point, Math.min(radiusM, FIRST_SEARCH_RADIUS_M));

  return closePositions[0] ?? findPathPositions(graph, point, radiusM)[0] ?? null;
}

function projectOntoEdge(graph: PathGraph, edgeIndex: number, x: number, y: number): PathPosition {
  const { vertexLongitudes, vertexLatitudes, edgeVertexOffsets } = graph;
  const firstVertexIndex = edgeVertexOffsets[edgeIndex];
  const lastVertexIndex = edgeVertexOffsets[edgeIndex + 1] - 1;

  const nearest = { edgeIndex, vertexIndex: 0, edgeFraction: 0, x: 0, y: 0, distanceM: 0 };
  let nearestSquaredDistance = Infinity;
  let nearestOffsetM = 0;
  let edgeLengthM = 0;
  let startX = X_OFFSET_M + vertexLongitudes[firstVertexIndex] * X_SCALE;
  let startY = Y_OFFSET_M + vertexLatitudes[firstVertexIndex] * Y_SCALE;

  for (let vertexIndex = firstVertexIndex; vertexIndex < lastVertexIndex; vertexIndex++) {
    const segmentX = X_OFFSET_M + vertexLongitudes[vertexIndex + 1] * X_SCALE - startX;
    const segmentY = Y_OFFSET_M + vertexLatitudes[vertexIndex + 1] * Y_SCALE - startY;
    const segmentLengthM = Math.sqrt(segmentX * segmentX + segmentY * segmentY);

    const fraction = getNearestFraction(x - startX, y - startY, segmentX, segmentY);
    const deltaX = startX + fraction * segmentX - x;
    const deltaY = startY + fraction * segmentY - y;
    const squaredDistance = deltaX * deltaX + deltaY * deltaY;

    if (squaredDistance < nearestSquaredDistance) {
      nearestSquaredDistance = squaredDistance;
      nearestOffsetM = edgeLengthM + fraction * segmentLengthM;
      nearest.vertexIndex = vertexIndex;
      nearest.x = x + deltaX;
      nearest.y = y + deltaY;
    }

    edgeLengthM += segmentLengthM;
    startX += segmentX;
    startY += segmentY;
  }

  nearest.edgeFraction = edgeLengthM > 0 ? nearestOffsetM / edgeLengthM : 0;
  nearest.distanceM = Math.sqrt(nearestSquaredDistance);

  return nearest;
}
