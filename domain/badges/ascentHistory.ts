import type { Ascent } from '@/domain/progress/types';

import { compareNewestFirst } from './ethelSorting';
import type { LoggedAscent } from './types';

type ListedAscent = (Ascent & { kind: 'recorded' }) | (LoggedAscent & { kind: 'logged'; climbedAt: string });

/** One summit's recorded and logged ascents, newest first. loggedAscents may hold other summits' too. */
export function listAscents(
  summitId: string,
  ascents: readonly Ascent[],
  loggedAscents: readonly LoggedAscent[],
): ListedAscent[] {
  const recorded = ascents.map((ascent): ListedAscent => ({ ...ascent, kind: 'recorded' }));
  const logged = loggedAscents
    .filter((ascent) => ascent.summitId === summitId)
    .map((ascent): ListedAscent => ({ ...ascent, kind: 'logged', climbedAt: ascent.date }));

  return [...recorded, ...logged].sort(compareNewestFirst);
}
