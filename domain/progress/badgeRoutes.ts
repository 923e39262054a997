import { createLineString, measureLine, roundCoordinate } from '@/domain/geo/line';
import { simplifyLine } from '@/domain/geo/simplifyLine';
import type { Coordinate, LineString } from '@/domain/geo/types';
import type { BadgeRoute } from '@/domain/walks/types';

import { mergeIntervals } from './intervals';
import type { NetworkLine } from './lineNetwork';
import { getWalkedFraction } from './lineProgress';
import type { BadgeRouteProgress, EventLine, LineProgress } from './types';

/** The share of a route or stage that earns its badge. */
export const ROUTE_BADGE_FRACTION = 0.9;
/** How far an organiser's line may differ from the event's published length, as a share of that length. */
export const EVENT_LENGTH_TOLERANCE = 0.2;

/** An organiser's file may be a recording, whose GPS noise would add to its length. */
const EVENT_LINE_TOLERANCE_M = 3;

export type EventLineResult =
  | { ok: true; geometry: LineString; lengthM: number }
  | { ok: false; errorCode: 'lengthMismatch'; lengthM: number; publishedLengthM: number };

export function validateEventLine(coordinates: readonly Coordinate[], publishedLengthM: number): EventLineResult {
  const simplified = simplifyLine(coordinates, EVENT_LINE_TOLERANCE_M).map(roundCoordinate);
  const { lengthM } = measureLine(simplified);

  return Math.abs(lengthM - publishedLengthM) <= EVENT_LENGTH_TOLERANCE * publishedLengthM
    ? { ok: true, geometry: createLineString(simplified), lengthM }
    : { ok: false, errorCode: 'lengthMismatch', lengthM, publishedLengthM };
}

export function applyEventLine(route: BadgeRoute, eventLines: readonly EventLine[]): BadgeRoute {
  const eventLine = eventLines.find(({ badgeRouteId }) => badgeRouteId === route.id);

  return eventLine ? { ...route, geometry: eventLine.geometry, lengthM: eventLine.lengthM } : route;
}

/** Omits an event that has no line yet. */
export function listBadgeLines(routes: readonly BadgeRoute[]): NetworkLine[] {
  return routes.flatMap(({ id, geometry, lengthM }) => (geometry ? { id, geometry, lengthM } : []));
}

export function getBadgeRouteProgress(
  route: BadgeRoute,
  progress: LineProgress | undefined,
  eventLines: readonly EventLine[],
): BadgeRouteProgress {
  return {
    route,
    hasImportedLine: eventLines.some(({ badgeRouteId }) => badgeRouteId === route.id),
    fraction: getWalkedFraction(progress, route.lengthM),
    walkedIntervals: mergeIntervals(progress?.intervals ?? []),
  };
}
