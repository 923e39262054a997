import type { LineProjection } from '@/domain/geo/indexedLine';
import { getPlanarDistanceM } from '@/domain/geo/planar';
import type { Coordinate } from '@/domain/geo/types';

import { hasPassedFinish, hasReachedFinish } from './arrival';
import {
  advanceCandidates,
  createJoinCandidates,
  findCheapestCandidate,
  pruneCandidates,
  type Candidate,
} from './candidates';
import { isPossibleMove } from './fixQuality';
import type { IndexedRoute } from './indexedRoute';
import { getFinishM, getRoutePoint, reversePosition, START_TOLERANCE_M, type RoutePosition } from './routePosition';
import { isStationaryStretch } from './stationaryStretch';
import type { LocationFix } from './types';

/** Costs accumulate once for each such distance moved, so they depend on neither the fix rate nor time spent standing. */
const CANDIDATE_STEP_M = 20;
/** Progress has jumped when it changes by this much more than the walker's movement can explain. */
const MIN_JUMP_M = 120;
/** How much longer a winding path can be than the straight line between two fixes. */
const MAX_SINUOSITY = 2;
/** A jump is reported only after this time without a fix that fits the old position, so that a GPS spike causes none. */
const JUMP_DELAY_MS = 6000;
/** The distance backwards, beyond the fix's accuracy, that raises the wrong-way notice. */
const WRONG_WAY_DISTANCE_M = 60;
const RIGHT_WAY_DISTANCE_M = 30;
/** A larger sudden change of progress is a GPS spike, which says nothing about the direction of travel. */
const MAX_PROGRESS_NOISE_M = 25;
/** A smaller loss of progress is not worth telling apart from GPS noise. */
const MIN_LEG_CHANGE_M = 10;

/** The walker's position on the route, and the history that the next position depends on. */
export interface RouteMatch {
  position: RoutePosition;
  /** The fix that gave position. */
  fix: LocationFix;
  /** The candidates at the last whole CANDIDATE_STEP_M. */
  step: { point: Coordinate; candidates: Candidate[] };
  joinProgressM: number;
  /** extremeProgressM is the furthest progress in the present direction of travel. */
  direction: { isWrongWay: boolean; extremeProgressM: number };
  /** changeM is negative backwards. isExplained is true when the walker covered a similar distance off the route. */
  lastJump: { changeM: number; timestampMs: number; isExplained: boolean } | null;
  hasArrived: boolean;
}

function createMatch(candidates: Candidate[], fix: LocationFix): RouteMatch {
  const { originM, progressM } = findCheapestCandidate(candidates);

  return {
    position: { originM, progressM },
    fix,
    step: { point: fix.point, candidates: pruneCandidates(candidates) },
    joinProgressM: progressM,
    direction: { isWrongWay: false, extremeProgressM: progressM },
    lastJump: null,
    hasArrived: false,
  };
}

/** projections holds one projection of fix for each nearby pass of the line, and is not empty. */
export function updateMatch(
  route: IndexedRoute,
  match: RouteMatch | null,
  fix: LocationFix,
  projections: LineProjection[],
  wasOffRoute: boolean,
): RouteMatch {
  if (!match) return createMatch(createJoinCandidates(route, projections), fix);

  const stepM = getPlanarDistanceM(match.step.point, fix.point);
  const candidates = advanceCandidates(route, match.step.candidates, projections, stepM);
  const { originM, progressM } = findCheapestCandidate(candidates);
  const position = { originM, progressM };
  const changeM = progressM - match.position.progressM;

  const isJump = Math.abs(changeM) > MIN_JUMP_M + MAX_SINUOSITY * stepM;
  if (isJump) {
    if (fix.timestampMs - match.fix.timestampMs < JUMP_DELAY_MS) return match;

    const newMatch = createMatch(createJoinCandidates(route, projections), fix);
    if (wasCrossedBeforeStart(match, newMatch)) return newMatch;
  }

  const isLargeChange = isJump || (wasOffRoute && Math.abs(changeM) > MIN_JUMP_M);
  const needsNotice = isLargeChange && !isStationaryStretch(route, match.position, changeM);
  const isContinuous =
    !isJump &&
    isPossibleMove(match.fix, fix, Math.abs(changeM) - MAX_PROGRESS_NOISE_M) &&
    !isMoveToEarlierLeg(route, match.position, position);

  return {
    position,
    fix,
    step:
      stepM >= CANDIDATE_STEP_M || isJump ? { point: fix.point, candidates: pruneCandidates(candidates) } : match.step,
    joinProgressM: match.joinProgressM,
    direction: isContinuous
      ? updateDirection(match.direction, progressM, fix.accuracyM)
      : { isWrongWay: match.direction.isWrongWay && !isJump, extremeProgressM: progressM },
    lastJump: needsNotice ? { changeM, timestampMs: fix.timestampMs, isExplained: !isJump } : match.lastJump,
    hasArrived: hasReachedFinish(route, position, candidates, match.hasArrived),
  };
}

/** For the first fix that is away from the line. Progress holds, unless the walker left the line by its finish. */
export function holdMatch(route: IndexedRoute, match: RouteMatch, fix: LocationFix): RouteMatch {
  if (!hasPassedFinish(route, match.position, match.fix, fix)) return match;

  const { originM } = match.position;
  return { ...match, position: { originM, progressM: getFinishM(route, originM) }, hasArrived: true };
}

/** True when match came from merely touching the route on the way to its start, where newMatch is. */
function wasCrossedBeforeStart(match: RouteMatch, { position }: RouteMatch): boolean {
  const followedM = Math.abs(match.position.progressM - match.joinProgressM);

  return followedM <= START_TOLERANCE_M && position.originM === 0 && position.progressM <= START_TOLERANCE_M;
}

/** True when progress fell back across the tip of a spur to about the same point, so the walker did not go backwards. */
function isMoveToEarlierLeg(route: IndexedRoute, from: RoutePosition, to: RoutePosition): boolean {
  const lossM = from.progressM - to.progressM;
  if (lossM < MIN_LEG_CHANGE_M) return false;

  return lossM > MAX_SINUOSITY * getPlanarDistanceM(getRoutePoint(route, from), getRoutePoint(route, to));
}

function updateDirection(
  direction: RouteMatch['direction'],
  progressM: number,
  accuracyM: number,
): RouteMatch['direction'] {
  const { isWrongWay, extremeProgressM } = direction;
  const reversalM = isWrongWay ? progressM - extremeProgressM : extremeProgressM - progressM;
  const thresholdM = (isWrongWay ? RIGHT_WAY_DISTANCE_M : WRONG_WAY_DISTANCE_M) + accuracyM;

  if (reversalM < 0) return { isWrongWay, extremeProgressM: progressM };
  return reversalM >= thresholdM ? { isWrongWay: !isWrongWay, extremeProgressM: progressM } : direction;
}

/** The match of the same fix on the reversed route. */
export function reverseMatch(route: IndexedRoute, { position, fix }: RouteMatch): RouteMatch {
  return createMatch([{ ...reversePosition(route, position), costM: 0 }], fix);
}
