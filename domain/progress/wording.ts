import { formatCount } from '@/domain/format/text';
import { formatClockTime, formatDate } from '@/domain/format/time';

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
  const date = formatDate(refreshedAt);

  return `${date === formatDate(nowMs) ? 'today' : date} at ${formatClockTime(refreshedAt)}`;
}

export function formatPathProgress(fraction: number, firstWalkedAt: string | null): string {
  if (firstWalkedAt !== null) return `First walked ${formatDate(firstWalkedAt)}`;

  // Rounded down, so that a path that is just short does not show the threshold itself.
  const percent = Math.floor(fraction * 100);
  return percent === 0 ? 'Not walked yet' : `${percent}% done. It counts at ${RIGHT_OF_WAY_FRACTION * 100}%.`;
}
