import { getPlanarDistanceM } from '@/domain/geo/planar';

import { isPossibleMove } from './fixQuality';
import type { IndexedRoute } from './indexedRoute';
import { getFinishM, getRoutePoint, type RoutePosition } from './routePosition';
import { isStationaryStretch } from './stationaryStretch';
import type { LocationFix } from './types';

const ARRIVAL_DISTANCE_M = 25;
/** Arrival holds within this distance of the finish, so that GPS noise cannot toggle the prompt. */
export const NEAR_FINISH_DISTANCE_M = 100;

/** candidates holds every position that fits the fix, of which position is the reported one. */
export function hasReachedFinish(
  route: IndexedRoute,
  position: RoutePosition,
  candidates: RoutePosition[],
  hadArrived: boolean,
): boolean {
  const finishM = getFinishM(route, position.originM);
  const remainingM = finishM - position.progressM;
  if (remainingM <= ARRIVAL_DISTANCE_M) return true;

  // Where the last metres curl round a car park, the walker stops before movement can decide between the candidates.
  const fitsFinish =
    hadArrived || candidates.some(({ progressM }) => Math.abs(finishM - progressM) <= ARRIVAL_DISTANCE_M);

  return fitsFinish && (remainingM <= NEAR_FINISH_DISTANCE_M || isStationaryStretch(route, position, remainingM));
}

/** Whether the finish lies between two consecutive fixes, of which the first was at position. */
export function hasPassedFinish(
  route: IndexedRoute,
  position: RoutePosition,
  from: LocationFix,
  to: LocationFix,
): boolean {
  const { originM, progressM } = position;
  const finishM = getFinishM(route, originM);
  const movedM = getPlanarDistanceM(from.point, to.point);
  const finishPoint = getRoutePoint(route, { originM, progressM: finishM });
  const viaFinishM = finishM - progressM + getPlanarDistanceM(finishPoint, to.point);

  return viaFinishM <= movedM + ARRIVAL_DISTANCE_M && isPossibleMove(from, to, movedM);
}
