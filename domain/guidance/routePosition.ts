import { getCoordinateAtDistance } from '@/domain/geo/line';
import type { Coordinate } from '@/domain/geo/types';
import { clamp } from '@/domain/util/clamp';

import type { IndexedRoute } from './indexedRoute';

/** A loop that is joined within this distance of its start, on either side, finishes at its own end. */
export const START_TOLERANCE_M = 200;

export interface RoutePosition {
  /** The distance along the line at which a loop was joined, and so finishes. 0 on a linear route. */
  originM: number;
  /** The distance along the line from originM. On a loop it is not wrapped, so it is negative behind the origin. */
  progressM: number;
}

/** Wraps distanceM into one lap of a loop. */
function wrapDistanceM({ line }: IndexedRoute, distanceM: number): number {
  return line.lengthM === 0 ? 0 : distanceM - line.lengthM * Math.floor(distanceM / line.lengthM);
}

/** Wraps distanceM into half a lap either side of 0. */
function wrapSignedDistanceM(route: IndexedRoute, distanceM: number): number {
  const halfLapM = route.line.lengthM / 2;

  return wrapDistanceM(route, distanceM + halfLapM) - halfLapM;
}

/** The position of a walker who first reaches the route at distanceAlongM. */
export function getJoinPosition(route: IndexedRoute, distanceAlongM: number): RoutePosition {
  if (!route.isLoop) return { originM: 0, progressM: distanceAlongM };

  const startOffsetM = wrapSignedDistanceM(route, distanceAlongM);
  if (Math.abs(startOffsetM) <= START_TOLERANCE_M) return { originM: 0, progressM: startOffsetM };

  return { originM: distanceAlongM, progressM: 0 };
}

/** The progress of a walker who moves from position to distanceAlongM. */
export function getNextProgressM(route: IndexedRoute, position: RoutePosition, distanceAlongM: number): number {
  if (!route.isLoop) return distanceAlongM;

  const changeM = wrapSignedDistanceM(route, distanceAlongM - position.originM - position.progressM);
  const progressM = position.progressM + changeM;
  // Only walking carries progress past the origin. A shortcut across a loop stays in the same lap.
  const isShortcutOutOfLap =
    Math.abs(changeM) > START_TOLERANCE_M && isWithinLap(route, position.progressM) && !isWithinLap(route, progressM);

  return isShortcutOutOfLap ? wrapDistanceM(route, progressM) : progressM;
}

function isWithinLap({ line }: IndexedRoute, progressM: number): boolean {
  return progressM >= -START_TOLERANCE_M && progressM <= line.lengthM + START_TOLERANCE_M;
}

/** The progress at which the walk is complete. */
export function getFinishM(route: IndexedRoute, originM: number): number {
  return originM === 0 ? route.lengthM : route.line.lengthM;
}

/** The progress, clamped between the origin and the finish. */
export function getCompletedM(route: IndexedRoute, { originM, progressM }: RoutePosition): number {
  return clamp(progressM, 0, getFinishM(route, originM));
}

export function getDistanceAlongM(route: IndexedRoute, { originM, progressM }: RoutePosition): number {
  return route.isLoop ? wrapDistanceM(route, originM + progressM) : progressM;
}

export function getRoutePoint(route: IndexedRoute, position: RoutePosition): Coordinate {
  return getCoordinateAtDistance(route.line, getDistanceAlongM(route, position));
}

/** The same point on the reversed route. A loop still finishes where it was joined. */
export function reversePosition(route: IndexedRoute, { originM, progressM }: RoutePosition): RoutePosition {
  const mirroredProgressM = getFinishM(route, originM) - progressM;
  const isWholeLapAhead = route.isLoop && progressM <= START_TOLERANCE_M;

  return {
    originM: originM === 0 ? 0 : route.lengthM - originM,
    progressM: isWholeLapAhead ? mirroredProgressM - route.line.lengthM : mirroredProgressM,
  };
}
