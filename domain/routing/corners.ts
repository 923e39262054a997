import { areCoordinatesEqual, getCoordinateAtDistance, type MeasuredLine } from '@/domain/geo/line';
import { getPlanarDistanceM, projectLatitude, projectLongitude } from '@/domain/geo/planar';
import { getBearingChangeDeg, getBearingDeg } from '@/domain/geo/spherical';
import type { Coordinate } from '@/domain/geo/types';
import type { VertexRange } from '@/domain/walks/types';

import { findNearbyEdges, getVertexCoordinate, isJunction, type PathGraph } from './pathGraph';
import { findNearestPathPosition } from './pathPositions';
import { JOIN_TOLERANCE_M } from './routeSections';

/** Bearings are taken over this distance either side of a vertex, so that a kink in the mapping is no turn. */
export const BEARING_SPAN_M = 20;
export const MIN_TURN_ANGLE_DEG = 30;
const JUNCTION_RADIUS_M = 20;

/** A line's vertex this close to one of the graph is that vertex: coordinates are rounded to about 0.1 m. */
const SAME_VERTEX_DISTANCE_M = 0.2;

const MIN_SPUR_LENGTH_M = 5;
const RETRACE_ANGLE_DEG = 175;

/** A recorded track returns beside its outward line. The longer span tells that from a hairpin bend, which diverges. */
const RECORDED_RETRACE_ANGLE_DEG = 165;
const RECORDED_RETRACE_SPAN_M = 80;
const MIN_RECORDED_TIP_ANGLE_DEG = 120;

/** A shorter off-path leg only links two paths, and the walker can see across it. */
const MIN_OFF_PATH_LEG_LENGTH_M = 40;

/** Nearer to an end of the line than this, a bearing says more about where the line starts than about the path. */
const END_MARGIN_M = 5;

/** A vertex at which the walker has a decision to make. */
export interface Corner {
  index: number;
  distanceAlongM: number;
  /** Positive is to the right. */
  angleDeg: number;
  isSpurTip: boolean;
  /** Null at the tip of a spur, and at the junction of a path and an off-path leg. */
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

export function findCorners(line: MeasuredLine, graph: PathGraph, offPathRanges: readonly VertexRange[]): Corner[] {
  const legJunctionIndexes = new Set(findLegJunctionIndexes(line, graph, offPathRanges));
  const corners: Corner[] = [];

  line.vertexDistancesM.forEach((distanceAlongM, index) => {
    const isInterior = distanceAlongM >= END_MARGIN_M && distanceAlongM <= line.lengthM - END_MARGIN_M;
    const corner = isInterior && findCorner(line, graph, index, legJunctionIndexes.has(index));

    if (corner) corners.push(corner);
  });

  return corners;
}

/** The vertices at which an off-path leg leaves or joins a path. Each is a junction, though the graph has no node for it. */
function findLegJunctionIndexes(line: MeasuredLine, graph: PathGraph, offPathRanges: readonly VertexRange[]): number[] {
  const { coordinates, vertexDistancesM } = line;

  return offPathRanges
    .filter(
      ([startIndex, endIndex]) =>
        vertexDistancesM[endIndex] - vertexDistancesM[startIndex] >= MIN_OFF_PATH_LEG_LENGTH_M,
    )
    .flat()
    .filter((index) => findNearestPathPosition(graph, coordinates[index], JOIN_TOLERANCE_M));
}

function findCorner(line: MeasuredLine, graph: PathGraph, index: number, isLegJunction: boolean): Corner | null {
  const distanceAlongM = line.vertexDistancesM[index];
  const angleDeg = getTurnAngleDeg(line, distanceAlongM, distanceAlongM);
  const spurTip = { index, distanceAlongM, angleDeg, isSpurTip: true, junctionNode: null };

  if (Math.abs(angleDeg) >= RETRACE_ANGLE_DEG || isShortSpurTip(line, index)) return spurTip;
  if (Math.abs(angleDeg) < MIN_TURN_ANGLE_DEG) return null;

  const { isGraphVertex, junctionNode, junctionDistanceM } = findNearbyVertices(graph, line.coordinates[index]);
  if (!isGraphVertex && isRecordedSpurTip(line, spurTip)) return spurTip;

  // A line that shares a path's vertices also has one at each junction where it turns, so this is only a bend.
  const isPathBend = isGraphVertex && junctionDistanceM > SAME_VERTEX_DISTANCE_M;
  const isAtJunction = isLegJunction || (junctionNode !== null && !isPathBend);

  return isAtJunction ? { index, distanceAlongM, angleDeg, isSpurTip: false, junctionNode } : null;
}

/** A spur shorter than BEARING_SPAN_M does not show in the angle at its tip. */
function isShortSpurTip({ coordinates, vertexDistancesM }: MeasuredLine, index: number): boolean {
  const lengthM = vertexDistancesM[index] - vertexDistancesM[index - 1];

  return lengthM >= MIN_SPUR_LENGTH_M && areCoordinatesEqual(coordinates[index - 1], coordinates[index + 1]);
}

function isRecordedSpurTip(line: MeasuredLine, { distanceAlongM, angleDeg }: Corner): boolean {
  return (
    Math.abs(angleDeg) >= MIN_RECORDED_TIP_ANGLE_DEG &&
    Math.abs(getTurnAngleDeg(line, distanceAlongM, distanceAlongM, RECORDED_RETRACE_SPAN_M)) >=
      RECORDED_RETRACE_ANGLE_DEG
  );
}

/** The nearest junction within JUNCTION_RADIUS_M of point, and whether point is itself a vertex of the graph. */
function findNearbyVertices(graph: PathGraph, point: Coordinate) {
  const x = projectLongitude(point[0]);
  const y = projectLatitude(point[1]);

  let junctionNode: number | null = null;
  let junctionDistanceM = JUNCTION_RADIUS_M;
  let isGraphVertex = false;

  for (const edgeIndex of findNearbyEdges(graph, x, y, JUNCTION_RADIUS_M)) {
    const firstVertex = graph.edgeVertexOffsets[edgeIndex];
    const lastVertex = graph.edgeVertexOffsets[edgeIndex + 1] - 1;

    for (let vertex = firstVertex; vertex <= lastVertex; vertex++) {
      const distanceM = getPlanarDistanceM(point, getVertexCoordinate(graph, vertex));
      if (distanceM <= SAME_VERTEX_DISTANCE_M) isGraphVertex = true;
      if (distanceM > junctionDistanceM || (vertex !== firstVertex && vertex !== lastVertex)) continue;

      const node = graph.arcStartNodes[2 * edgeIndex + (vertex === firstVertex ? 0 : 1)];
      if (isJunction(graph, node)) {
        junctionNode = node;
        junctionDistanceM = distanceM;
      }
    }
  }

  return { isGraphVertex, junctionNode, junctionDistanceM };
}
