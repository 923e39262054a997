import { formatCount } from '@/domain/format/text';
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

/** "today at 14:20" or "3 Jan 2027 at 14:20" */
export function formatRefreshTime(refreshedAt: string, nowMs: number): string {
  const date = formatShortDate(refreshedAt);

  return `${date === formatShortDate(nowMs) ? 'today' : date} at ${formatClockTime(refreshedAt)}`;
}

/** Rounds down, so that a line that is just short never shows the percentage at which it counts. */
export function formatWholePercent(fraction: number): string {
  // Rounding to a millionth first removes binary error: 0.29 * 100 is just under 29.
  return `${Math.floor(Math.round(fraction * 1e6) / 1e4)}%`;
}

export function formatPathProgress(fraction: number, firstWalkedAt: string | null): string {
  if (firstWalkedAt !== null) return `First walked ${formatShortDate(firstWalkedAt)}`;
  if (fraction === 0) return 'Not walked yet';

  return `${formatWholePercent(fraction)} done. It counts at ${formatWholePercent(RIGHT_OF_WAY_FRACTION)}.`;
}
