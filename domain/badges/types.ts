import type { Summit } from '@/domain/park/types';
import type { BadgeRouteProgress } from '@/domain/progress/types';

/** An ascent that the walker entered, with no track. */
export interface LoggedAscent {
  summitId: string;
  /** A calendar date: "2019-06-01". */
  date: string;
}

/** An Ethel that is both earned and logged is 'earned'. */
export type EthelStatus = 'earned' | 'logged' | 'unclimbed';

/** An Ethel and what the walker has done on it. */
export interface EthelEntry {
  summit: Summit;
  status: EthelStatus;
  /** The ISO time at which the badge was earned, or the first logged date; null when unclimbed. */
  climbedAt: string | null;
}

export type EthelCounts = Record<EthelStatus | 'total', number>;

/** The text of a notice or a row. */
export interface Wording {
  title: string;
  message: string;
}

export interface RouteBadgeEntry extends BadgeRouteProgress {
  earnedAt: string | null;
}
