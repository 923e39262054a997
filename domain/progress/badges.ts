import type { Badge, BadgesByRefId, EarnedBadge } from './types';

export function createBadge(
  kind: Badge['kind'],
  refId: string,
  earnedAt: string,
  sourceWorkoutId: string | null,
): EarnedBadge {
  return { id: `${kind}-${refId}`, kind, refId, earnedAt, sourceWorkoutId };
}

/** Removes no badge, and keeps the earlier of two with one refId. Returns `current` itself when nothing changes. */
export function mergeBadges(current: BadgesByRefId, added: readonly EarnedBadge[]): BadgesByRefId {
  let merged = current;

  for (const badge of added) {
    const existing = merged[badge.refId];
    if (!existing || getSortKey(badge) < getSortKey(existing)) merged = { ...merged, [badge.refId]: badge };
  }

  return merged;
}

export function listBadges(badgesByRefId: BadgesByRefId): EarnedBadge[] {
  return Object.values(badgesByRefId).filter((badge) => badge !== undefined);
}

/** The id breaks a tie between walks with one start time, so that the order of import does not. */
function getSortKey({ earnedAt, sourceWorkoutId }: EarnedBadge): string {
  return `${earnedAt} ${sourceWorkoutId}`;
}
