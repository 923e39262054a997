import type { IndexedRoute, IndexedTurn, TurnArrow } from './indexedRoute';
import { getDistanceAlongM, getFinishM, type RoutePosition } from './routePosition';

/** A turn stays current this far beyond its junction, so that GPS noise does not hide it from a walker standing there. */
export const AT_TURN_DISTANCE_M = 10;

export interface UpcomingTurn {
  /** The index in the route's turns; null for the finish. */
  turnIndex: number | null;
  arrow: TurnArrow;
  text: string;
  /** Along the route, from the walker. */
  distanceM: number;
}

/** The index of the first turn at or beyond distanceAlongM; turns.length when there is none. */
function findTurnIndex(turns: IndexedTurn[], distanceAlongM: number): number {
  let lowIndex = 0;
  let highIndex = turns.length;

  while (lowIndex < highIndex) {
    const middleIndex = Math.floor((lowIndex + highIndex) / 2);
    if (turns[middleIndex].distanceAlongM < distanceAlongM) lowIndex = middleIndex + 1;
    else highIndex = middleIndex;
  }

  return lowIndex;
}

/** The next maxCount instructions, of which the finish is the last. Never empty. */
export function findUpcomingTurns(route: IndexedRoute, position: RoutePosition, maxCount: number): UpcomingTurn[] {
  const { line, isLoop } = route;
  const { originM, progressM } = position;
  const turns = originM === 0 ? route.turns : route.turnsThroughStart;
  const finishDistanceM = Math.max(0, getFinishM(route, originM) - progressM);
  const searchStartM = getDistanceAlongM(route, { originM, progressM: progressM - AT_TURN_DISTANCE_M });
  const firstIndex = findTurnIndex(turns, searchStartM);
  // On a loop, the indexes from turns.length upwards are the turns of the next lap.
  const endIndex = isLoop ? firstIndex + turns.length : turns.length;
  const upcomingTurns: UpcomingTurn[] = [];

  for (let index = firstIndex; index < endIndex && upcomingTurns.length < maxCount; index++) {
    const turnIndex = index % turns.length;
    const { arrow, text, distanceAlongM } = turns[turnIndex];
    const lapOffsetM = index < turns.length ? 0 : line.lengthM;
    const distanceM = Math.max(0, distanceAlongM + lapOffsetM - searchStartM - AT_TURN_DISTANCE_M);
    if (distanceM >= finishDistanceM) break;

    upcomingTurns.push({ turnIndex, arrow, text, distanceM });
  }
  if (upcomingTurns.length < maxCount) {
    upcomingTurns.push({
      turnIndex: null,
      arrow: 'finish',
      text: 'Continue to the finish',
      distanceM: finishDistanceM,
    });
  }

  return upcomingTurns;
}
