import type { Region, Summit } from '@/domain/park/types';
import type { BadgesByRefId } from '@/domain/progress/types';

import type { EthelCounts, EthelEntry, EthelStatus, LoggedAscent } from './types';

export const REGIONS: Region[] = ['Dark Peak', 'White Peak', 'South West Peak', 'Eastern Moors'];

export const ETHEL_STATUSES: EthelStatus[] = ['earned', 'logged', 'unclimbed'];

export function createEthelEntries(
  summits: readonly Summit[],
  badgesByRefId: BadgesByRefId,
  loggedAscents: readonly LoggedAscent[],
): EthelEntry[] {
  const firstLoggedDates = new Map<string, string>();
  for (const { summitId, date } of loggedAscents) {
    const firstDate = firstLoggedDates.get(summitId);
    if (firstDate === undefined || date < firstDate) firstLoggedDates.set(summitId, date);
  }

  return summits.map((summit) => {
    const badge = badgesByRefId[summit.id];
    if (badge) return { summit, status: 'earned', climbedAt: badge.earnedAt };

    const loggedDate = firstLoggedDates.get(summit.id);
    if (loggedDate) return { summit, status: 'logged', climbedAt: loggedDate };

    return { summit, status: 'unclimbed', climbedAt: null };
  });
}

export function countEthels(entries: readonly EthelEntry[]): EthelCounts {
  const counts = { earned: 0, logged: 0, unclimbed: 0, total: entries.length };
  for (const { status } of entries) counts[status]++;

  return counts;
}

/** A null region keeps every entry. */
export function filterByRegion(entries: readonly EthelEntry[], region: Region | null): EthelEntry[] {
  return entries.filter(({ summit }) => region === null || summit.region === region);
}
