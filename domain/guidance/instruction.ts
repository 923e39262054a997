import { findNearestProjection } from '@/domain/geo/indexedLine';
import { getCoordinateAtDistance } from '@/domain/geo/line';
import { getBearingDeg, getDistanceM } from '@/domain/geo/spherical';
import type { Coordinate } from '@/domain/geo/types';

import { NEAR_FINISH_DISTANCE_M } from './arrival';
import type { GuidanceState } from './guidance';
import type { IndexedRoute, TurnArrow } from './indexedRoute';
import type { RouteMatch } from './routeMatch';
import { findUpcomingTurns, type UpcomingTurn } from './upcomingTurns';

/** Long enough to take the phone out of a pocket and read why it alerted. */
const JUMP_NOTICE_DURATION_MS = 90_000;

/** The straight line from the walker to the nearest point of the route. */
export interface WayBack {
  from: Coordinate;
  to: Coordinate;
  distanceM: number;
  bearingDeg: number;
}

/** The one thing that the walker most needs to know. The banner, the watch and the alerts all present it. */
export type Instruction =
  | { kind: 'locating' | 'weakSignal' | 'paused' | 'wrongWay' | 'joinedAtFinish' | 'arrived' | 'ended' }
  | { kind: 'offRoute' | 'notJoined'; wayBack: WayBack; isSignalWeak: boolean }
  | { kind: 'turn'; turn: UpcomingTurn; /** The change of progress in a recent jump. */ jumpM: number | null };

export function getInstruction(route: IndexedRoute, guidance: GuidanceState): Instruction {
  const { state, lastFix, match, isSignalWeak } = guidance;
  if (state === 'paused' || state === 'ended') return { kind: state };

  // A weak signal does not hide the warning: the last known way back is still the best advice.
  if (lastFix && (state === 'offRoute' || !match)) {
    return { kind: match ? 'offRoute' : 'notJoined', wayBack: findWayBack(route, lastFix.point), isSignalWeak };
  }
  if (isSignalWeak) return { kind: 'weakSignal' };
  if (!match || !lastFix || lastFix.timestampMs < guidance.trackingSinceMs) return { kind: 'locating' };

  if (match.direction.isWrongWay) return { kind: 'wrongWay' };
  if (isAtJoinNearFinish(route, match)) return { kind: 'joinedAtFinish' };
  if (match.hasArrived) return { kind: 'arrived' };

  const { lastJump } = match;
  const isJumpRecent = lastJump !== null && lastFix.timestampMs - lastJump.timestampMs < JUMP_NOTICE_DURATION_MS;
  const turn = findUpcomingTurns(route, match.position, 1)[0];

  return { kind: 'turn', turn, jumpM: isJumpRecent ? lastJump.changeM : null };
}

/** The countdown in whole metres: 0 at the finish, and null when nothing is being counted down. */
export function getDistanceToTurnM(instruction: Instruction): number | null {
  if (instruction.kind === 'turn') return Math.round(instruction.turn.distanceM);

  return instruction.kind === 'arrived' || instruction.kind === 'joinedAtFinish' ? 0 : null;
}

export function getInstructionArrow(instruction: Instruction): TurnArrow | null {
  switch (instruction.kind) {
    case 'turn':
      return instruction.turn.arrow;
    case 'arrived':
    case 'joinedAtFinish':
      return 'finish';
    case 'wrongWay':
      return 'turn back';
    default:
      return null;
  }
}

function findWayBack({ line }: IndexedRoute, from: Coordinate): WayBack {
  const to = getCoordinateAtDistance(line, findNearestProjection(line, from).distanceAlongM);

  return { from, to, distanceM: getDistanceM(from, to), bearingDeg: getBearingDeg(from, to) };
}

/** A walker who joins a linear route near its finish probably means to walk it in reverse. */
function isAtJoinNearFinish({ isLoop, lengthM }: IndexedRoute, { joinProgressM, position }: RouteMatch): boolean {
  const thresholdM = Math.max(lengthM / 2, lengthM - NEAR_FINISH_DISTANCE_M);

  return !isLoop && joinProgressM >= thresholdM && position.progressM >= thresholdM;
}
