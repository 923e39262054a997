import { createIndexedLine, type IndexedLine } from '@/domain/geo/indexedLine';
import { getTurnAngleDeg } from '@/domain/routing/corners';
import { getTurnDirection } from '@/domain/routing/turns';
import { getTurnText, TURN_BACK_TEXT } from '@/domain/routing/turnText';
import type { FollowableRoute, TurnDirection } from '@/domain/walks/types';

const MIN_TURN_BACK_ANGLE_DEG = 165;
const START_NAME = 'the route’s start';

export type TurnArrow = TurnDirection | 'turn back' | 'finish';

export interface IndexedTurn {
  distanceAlongM: number;
  arrow: TurnArrow;
  text: string;
}

/** A route prepared for guidance. */
export interface IndexedRoute {
  /** A loop's line has one more segment, from its end to its start, for a walker who joins it part of the way round. */
  line: IndexedLine;
  /** Excludes a loop's closing segment. */
  lengthM: number;
  isLoop: boolean;
  /** In walking order. */
  turns: IndexedTurn[];
  /** The turns of a loop that is joined part of the way round, whose start is passed on the way. */
  turnsThroughStart: IndexedTurn[];
}

export function createIndexedRoute(route: Pick<FollowableRoute, 'geometry' | 'circular' | 'turns'>): IndexedRoute {
  const { coordinates } = route.geometry;
  const isLoop = route.circular;
  const line = createIndexedLine(isLoop ? coordinates.concat([coordinates[0]]) : coordinates);
  const turns = route.turns.map(({ index, direction, isUTurn, text }): IndexedTurn => ({
    distanceAlongM: line.vertexDistancesM[index],
    arrow: isUTurn ? 'turn back' : direction,
    text,
  }));

  return {
    line,
    lengthM: line.vertexDistancesM[coordinates.length - 1],
    isLoop,
    turns,
    turnsThroughStart: isLoop ? turns.concat(createStartTurn(line)) : turns,
  };
}

/** The turn from the last leg of a loop onto its first, which the route's own turns do not include. */
function createStartTurn(line: IndexedLine): IndexedTurn {
  const distanceAlongM = line.lengthM;
  const angleDeg = getTurnAngleDeg(line, distanceAlongM, 0);
  if (Math.abs(angleDeg) >= MIN_TURN_BACK_ANGLE_DEG) {
    return { distanceAlongM, arrow: 'turn back', text: `${TURN_BACK_TEXT} at ${START_NAME}` };
  }

  const direction = getTurnDirection(angleDeg);
  const text = getTurnText({
    direction,
    secondSide: null,
    spotName: START_NAME,
    feature: null,
    arrivalWay: null,
    departureWay: null,
    isLeavingPaths: false,
  });
  return { distanceAlongM, arrow: direction, text };
}
