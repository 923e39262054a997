import { getCoordinateAtDistance, measureLine, type MeasuredLine } from '@/domain/geo/line';
import { filterNearBounds } from '@/domain/geo/nearBounds';
import { createPointIndex } from '@/domain/geo/pointIndex';
import type { Feature } from '@/domain/park/types';
import type { RouteLine, Turn, TurnDirection } from '@/domain/walks/types';

import { BEARING_SPAN_M, findCorners, getTurnAngleDeg, MIN_TURN_ANGLE_DEG, type Corner } from './corners';
import { getEdgeWay, getNodeName, type PathGraph, type PathWay } from './pathGraph';
import { findNearestPathPosition } from './pathPositions';
import { collapseRecordedStops } from './recordedStops';
import { getTurnText, TURN_BACK_TEXT } from './turnText';

/** A turn of less than this is "bear". */
const MIN_FULL_TURN_ANGLE_DEG = 60;

/** Corners this close are one instruction: GPS could not count down from one to the next. */
const CORNER_GROUP_LENGTH_M = 30;

/** A staggered junction whose two corners are this close looks like a crossroads on the ground. */
const MAX_CROSSING_OFFSET_M = 12;

const FEATURE_RADIUS_M = 15;
const WAY_RADIUS_M = 10;

/** The turns of any line, snapped or not, in walking order. */
export function findTurns(routeLine: RouteLine, graph: PathGraph, features: readonly Feature[]): Turn[] {
  const line = collapseRecordedStops(measureLine(routeLine.geometry.coordinates));
  const featureIndex = createPointIndex(filterNearBounds(features, line.coordinates, FEATURE_RADIUS_M));
  const offPathStartIndexes = new Set(routeLine.offPathRanges.map(([startIndex]) => startIndex));

  return groupCorners(findCorners(line, graph, routeLine.offPathRanges)).map((corners): Turn => {
    const { corner, direction, secondSide } = getManoeuvre(line, corners);
    const { index, isSpurTip, junctionNode } = corner;
    if (isSpurTip) return { index, direction: 'left', text: TURN_BACK_TEXT, isUTurn: true };

    const lastCorner = corners[corners.length - 1];
    const text = getTurnText({
      direction,
      secondSide,
      spotName: junctionNode === null ? null : getNodeName(graph, junctionNode),
      feature: featureIndex.findNearest(line.coordinates[index], FEATURE_RADIUS_M) ?? null,
      arrivalWay: findWay(graph, line, corners[0].distanceAlongM - BEARING_SPAN_M),
      departureWay: findWay(graph, line, lastCorner.distanceAlongM + BEARING_SPAN_M),
      isLeavingPaths: offPathStartIndexes.has(lastCorner.index),
    });

    return { index, direction, text };
  });
}

/** The tip of a spur never shares a group with a junction, so that a short spur keeps its "Turn back". */
function groupCorners(corners: Corner[]): Corner[][] {
  const groups: Corner[][] = [];

  for (const corner of corners) {
    const group = groups.at(-1);
    const isNear = group && corner.distanceAlongM - group[0].distanceAlongM <= CORNER_GROUP_LENGTH_M;

    if (isNear && corner.isSpurTip === group[0].isSpurTip) group.push(corner);
    else groups.push([corner]);
  }

  return groups;
}

/** The one instruction that covers a group of corners, and the corner at which to give it. */
function getManoeuvre(line: MeasuredLine, corners: Corner[]) {
  const firstSign = Math.sign(corners[0].angleDeg);
  const corner = findSharpestCorner(corners.filter(({ angleDeg }) => Math.sign(angleDeg) === firstSign));
  const opposingCorners = corners.filter(({ angleDeg }) => Math.sign(angleDeg) !== firstSign);
  const netAngleDeg = getTurnAngleDeg(line, corners[0].distanceAlongM, corners[corners.length - 1].distanceAlongM);

  if (opposingCorners.length === 0) {
    const angleDeg = firstSign * Math.max(Math.abs(netAngleDeg), Math.abs(corner.angleDeg));

    return { corner, direction: getTurnDirection(angleDeg), secondSide: null };
  }

  if (Math.abs(findSharpestCorner(opposingCorners).distanceAlongM - corner.distanceAlongM) <= MAX_CROSSING_OFFSET_M) {
    return { corner, direction: getTurnDirection(netAngleDeg), secondSide: null };
  }

  return {
    corner,
    direction: getTurnDirection(corner.angleDeg),
    secondSide: firstSign > 0 ? 'left' : 'right',
  } as const;
}

function findSharpestCorner(corners: Corner[]): Corner {
  return corners.reduce((best, corner) => (Math.abs(corner.angleDeg) > Math.abs(best.angleDeg) ? corner : best));
}

export function getTurnDirection(angleDeg: number): TurnDirection {
  if (Math.abs(angleDeg) < MIN_TURN_ANGLE_DEG) return 'straight';

  const side = angleDeg > 0 ? 'right' : 'left';

  return Math.abs(angleDeg) < MIN_FULL_TURN_ANGLE_DEG ? `bear ${side}` : side;
}

function findWay(graph: PathGraph, line: MeasuredLine, distanceAlongM: number): PathWay | null {
  const position = findNearestPathPosition(graph, getCoordinateAtDistance(line, distanceAlongM), WAY_RADIUS_M);

  return position && getEdgeWay(graph, position.edgeIndex);
}
