import { listBadges } from './badges';
import { sumLengthsM } from './coverage';
import { SUMMIT_RADIUS_M } from './summits';
import type { BadgesByRefId, EarnedBadge, ProgressDetails } from './types';

/** What one walk added to all the walks before it. */
export interface WalkGains {
  newBadges: EarnedBadge[];
  /** Ethels that the walk reached, and that an earlier walk had already earned. */
  repeatedSummitIds: string[];
  gainedLengthM: number;
  /** The share of the rights of way that was walked when the walk ended. */
  coverageFraction: number;
}

/** null when no part of the walk counted. Another app's recording of the same walk does not take its gains. */
export function getWalkGains(trackId: string, details: ProgressDetails, badges: BadgesByRefId): WalkGains | null {
  const track = details.tracks.find(({ id }) => id === trackId);
  if (!track) return null;

  const concurrentStarts = new Set(
    details.tracks
      .filter((other) => other.startedAt <= track.endedAt && other.endedAt >= track.startedAt)
      .map((other) => other.startedAt),
  );
  const newBadges = listBadges(badges).filter((badge) => concurrentStarts.has(badge.earnedAt));

  function sumWalkedLengthM(isIncluded: (firstWalkedAt: string) => boolean): number {
    return sumLengthsM(
      details.walkedRightsOfWay.filter(({ id }) => isIncluded(details.walkedByRowId.get(id)?.firstWalkedAt ?? '')),
    );
  }

  const { totalLengthM } = details.coverage.all;
  return {
    newBadges,
    repeatedSummitIds: Object.keys(track.summitDistancesM).filter(
      (id) => track.summitDistancesM[id] <= SUMMIT_RADIUS_M && !newBadges.some(({ refId }) => refId === id),
    ),
    gainedLengthM: sumWalkedLengthM((date) => concurrentStarts.has(date)),
    coverageFraction: totalLengthM > 0 ? sumWalkedLengthM((date) => date <= track.endedAt) / totalLengthM : 0,
  };
}
