import { measureLine, sliceLine } from '@/domain/geo/line';
import type { Coordinate } from '@/domain/geo/types';
import type { BadgeRouteProgress } from '@/domain/progress/types';

import type { RouteBadgeEntry } from './types';

export function sliceWalkedParts({
  route,
  walkedIntervals,
}: Pick<BadgeRouteProgress, 'route' | 'walkedIntervals'>): Coordinate[][] {
  if (!route.geometry || walkedIntervals.length === 0) return [];

  const line = measureLine(route.geometry.coordinates);
  return walkedIntervals.map(([startM, endM]) => sliceLine(line, startM, endM));
}

export function filterStages(entries: readonly RouteBadgeEntry[]): RouteBadgeEntry[] {
  return entries.filter(({ route }) => route.kind === 'stage');
}

/** The first stage whose badge is locked, or the first of all once every one is earned. */
export function findNextStage(entries: readonly RouteBadgeEntry[]): RouteBadgeEntry | undefined {
  const stages = filterStages(entries);

  return stages.find(({ earnedAt }) => earnedAt === null) ?? stages[0];
}
