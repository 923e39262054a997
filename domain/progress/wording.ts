import { formatCount, joinDetails } from '@/domain/format/text';
import { formatClockTime, formatShortDate } from '@/domain/format/time';

import { RIGHT_OF_WAY_FRACTION } from './coverage';
import type { EarnedBadge } from './types';

const NUMBER_WORDS = ['No', 'A', 'Two', 'Three', 'Four', 'Five', 'Six', 'Seven', 'Eight', 'Nine', 'Ten'];

/** "Two new Ethels", "A new badge", or "Walk complete" */
export function formatSummaryTitle(newBadges: readonly EarnedBadge[]): string {
  const count = newBadges.length;
  if (count === 0) return 'Walk complete';

  const noun = newBadges.every(({ kind }) => kind === 'ethel') ? 'Ethel' : 'badge';
  return `${NUMBER_WORDS[count] ?? count} new ${noun}${count === 1 ? '' : 's'}`;
}

/** "14 Ethels found in 212 walks" */
export function formatImportTitle(ethelCount: number, walkCount: number): string {
  const ethels = ethelCount === 0 ? 'No Ethels' : formatCount(ethelCount, 'Ethel');

  return `${ethels} found in ${formatCount(walkCount, 'walk')}`;
}

export function formatRefreshProgress(readWalkCount: number): string {
  return readWalkCount === 0 ? 'Refreshing…' : `Refreshing… ${formatCount(readWalkCount, 'walk')} checked`;
}

/** "Refreshed today at 14:20 · 32 walks" or "Refreshed 3 Jan 2027 at 14:20" */
export function formatLastRefresh(refreshedAt: string | null, walkCount: number, nowMs: number): string {
  if (refreshedAt === null) return 'Not refreshed yet';

  const date = formatShortDate(refreshedAt);
  const day = date === formatShortDate(nowMs) ? 'today' : date;
  return joinDetails(
    `Refreshed ${day} at ${formatClockTime(refreshedAt)}`,
    walkCount > 0 && formatCount(walkCount, 'walk'),
  );
}

/** Rounds down, so that a line that is just short never shows the percentage at which it counts. */
export function formatWholePercent(fraction: number): string {
  // Rounding to a millionth first removes binary error: 0.29 * 100 is just under 29.
  return `${Math.floor(Math.round(fraction * 1e6) / 1e4)}%`;
}

/** Whether a line shows at least 1%. Less comes from touching its end, as the stage before it does. */
export function isStarted(fraction: number): boolean {
  return fraction >= 0.01;
}

export function formatPathProgress(fraction: number, firstWalkedAt: string | null): string {
  if (firstWalkedAt !== null) return `First walked ${formatShortDate(firstWalkedAt)}`;
  if (!isStarted(fraction)) return 'Not walked yet';

  return `${formatWholePercent(fraction)} done. It counts at ${formatWholePercent(RIGHT_OF_WAY_FRACTION)}.`;
}
