import type { RouteBadgeEntry } from './types';

export function filterStages(entries: readonly RouteBadgeEntry[]): RouteBadgeEntry[] {
  return entries.filter(({ route }) => route.kind === 'stage');
}

/** The first stage whose badge is locked, or the first of all once every one is earned. */
export function findNextStage(entries: readonly RouteBadgeEntry[]): RouteBadgeEntry | undefined {
  const stages = filterStages(entries);

  return stages.find(({ earnedAt }) => earnedAt === null) ?? stages[0];
}
