import { getCoordinateAtDistance, type MeasuredLine } from '@/domain/geo/line';
import { projectLatitude, projectLongitude } from '@/domain/geo/planar';
import { getBearingChangeDeg, getBearingDeg } from '@/domain/geo/spherical';
import type { Coordinate } from '@/domain/geo/types';

import { isJunction, type PathGraph } from './pathGraph';
import { isSameCoordinate } from './pathLeg';

/** Bearings are taken over this distance either side of a vertex, so that a kink in the mapping is no turn. */
export const BEARING_SPAN_M = 20;
export const MIN_TURN_ANGLE_DEG = 30;
export const JUNCTION_RADIUS_M = 20;

/** A line's vertex this close to one of the graph is that vertex: coordinates are rounded to about 0.1 m. */
const SAME_VERTEX_DISTANCE_M = 0.2;

const MIN_SPUR_LENGTH_M = 5;
const RETRACE_ANGLE_DEG = 175;

/** A recorded track returns beside its outward line. The longer span tells that from a hairpin bend, which diverges. */
const RECORDED_RETRACE_ANGLE_DEG = 165;
const RECORDED_RETRACE_SPAN_M = 80;
const MIN_RECORDED_TIP_ANGLE_DEG = 120;

/** Nearer to an end of the line than this, a bearing says more about where the line starts than about the path. */
const END_MARGIN_M = 5;

/** A vertex at which the walker has a decision to make. */
export interface Corner {
  index: number;
  distanceAlongM: number;
  /** Positive is to the right. */
  angleDeg: number;
  /** Null at the tip of a spur. */
  junctionNode: number | null;
}

/** The change of bearing from the approach to startM to the departure from endM, in whole degrees. */
export function getTurnAngleDeg(line: MeasuredLine, startM: number, endM: number, spanM = BEARING_SPAN_M): number {
  const getChordBearingDeg = (fromM: number, toM: number) =>
    getBearingDeg(getCoordinateAtDistance(line, fromM), getCoordinateAtDistance(line, toM));

  return Math.round(
    getBearingChangeDeg(getChordBearingDeg(startM - spanM, startM), getChordBearingDeg(endM, endM + spanM)),
  );
}

export function findCorners(line: MeasuredLine, graph: PathGraph): Corner[] {
  const corners: Corner[] = [];

  line.vertexDistancesM.forEach((distanceAlongM, index) => {
    if (distanceAlongM < END_MARGIN_M || distanceAlongM > line.lengthM - END_MARGIN_M) return;

    const angleDeg = getTurnAngleDeg(line, distanceAlongM, distanceAlongM);

    if (isSpurTip(line, index, Math.abs(angleDeg))) {
      corners.push({ index, distanceAlongM, angleDeg, junctionNode: null });
    } else if (Math.abs(angleDeg) >= MIN_TURN_ANGLE_DEG) {
      const junctionNode = findJunctionNode(graph, line.coordinates[index]);
      if (junctionNode !== null) corners.push({ index, distanceAlongM, angleDeg, junctionNode });
    }
  });

  return corners;
}

function isSpurTip(line: MeasuredLine, index: number, unsignedAngleDeg: number): boolean {
  const { coordinates, vertexDistancesM } = line;
  const distanceAlongM = vertexDistancesM[index];

  const isLongEnough = distanceAlongM - vertexDistancesM[index - 1] >= MIN_SPUR_LENGTH_M;
  if (isLongEnough && isSameCoordinate(coordinates[index - 1], coordinates[index + 1])) return true;
  if (unsignedAngleDeg >= RETRACE_ANGLE_DEG) return true;
  if (unsignedAngleDeg < MIN_RECORDED_TIP_ANGLE_DEG) return false;

  const wideAngleDeg = getTurnAngleDeg(line, distanceAlongM, distanceAlongM, RECORDED_RETRACE_SPAN_M);

  return Math.abs(wideAngleDeg) >= RECORDED_RETRACE_ANGLE_DEG;
}

/**
 * The nearest junction within JUNCTION_RADIUS_M. A point that is one of a path's own bends has none: a line that
 * follows the mapping so exactly has a vertex of its own at each junction where it turns.
 */
function findJunctionNode(graph: PathGraph, point: Coordinate): number | null {
  const x = projectLongitude(point[0]);
  const y = projectLatitude(point[1]);
  const getVertexDistanceM = (vertex: number) => Math.hypot(graph.vertexXs[vertex] - x, graph.vertexYs[vertex] - y);

  let junctionNode: number | null = null;
  let junctionDistanceM = JUNCTION_RADIUS_M;
  let isGraphVertex = false;

  const radiusM = JUNCTION_RADIUS_M;
  for (const edgeIndex of graph.edgeTree.search(x - radiusM, y - radiusM, x + radiusM, y + radiusM)) {
    const firstVertex = graph.edgeVertexOffsets[edgeIndex];
    const lastVertex = graph.edgeVertexOffsets[edgeIndex + 1] - 1;

    for (let vertex = firstVertex; vertex <= lastVertex; vertex++) {
      const distanceM = getVertexDistanceM(vertex);
      if (distanceM <= SAME_VERTEX_DISTANCE_M) isGraphVertex = true;
      if (distanceM > junctionDistanceM || (vertex !== firstVertex && vertex !== lastVertex)) continue;

      const node = graph.arcStartNodes[2 * edgeIndex + (vertex === firstVertex ? 0 : 1)];
      if (isJunction(graph, node)) {
        junctionNode = node;
        junctionDistanceM = distanceM;
      }
    }
  }

  return isGraphVertex && junctionDistanceM > SAME_VERTEX_DISTANCE_M ? null : junctionNode;
}
