import { formatLength, type UnitSystem } from '@/domain/format/units';
import type { BadgeRoute } from '@/domain/walks/types';

/** Rounds down, so that a locked badge never shows the percentage that earns it. */
export function formatWalkedPercent(walkedFraction: number): string {
  // Rounding to a millionth first removes binary error: 0.29 * 100 is just under 29.
  return `${Math.floor(Math.round(walkedFraction * 1e6) / 1e4)}%`;
}

/** The text of a route badge's pill. */
export function formatRouteBadgeLabel(
  badgeRoute: BadgeRoute,
  isEarned: boolean,
  walkedFraction: number,
  units: UnitSystem,
): string {
  if (!isEarned) return badgeRoute.geometry ? formatWalkedPercent(walkedFraction) : 'GPX';

  return badgeRoute.kind === 'stage' ? `Stage ${badgeRoute.stageNumber}` : formatLength(badgeRoute.lengthM, units);
}
