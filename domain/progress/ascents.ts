import { SUMMIT_RADIUS_M, type SummitPass } from './summits';
import type { ProgressDetails, TrackSummary } from './types';

type SummitHistory = Pick<ProgressDetails, 'ascentsBySummitId' | 'closestApproachesBySummitId'>;

export function getLeastSummitDistances(passes: readonly SummitPass[]): TrackSummary['summitDistancesM'] {
  const distancesM: TrackSummary['summitDistancesM'] = {};
  for (const { summit, distanceM } of passes) {
    distancesM[summit.id] = Math.min(distanceM, distancesM[summit.id] ?? Infinity);
  }

  return distancesM;
}

/** Tracks that overlap in time are one walk recorded by several apps, and give one ascent. Pass them oldest first. */
export function getSummitHistory(tracks: readonly TrackSummary[]): SummitHistory {
  const ascentsBySummitId: SummitHistory['ascentsBySummitId'] = {};
  const closestApproachesBySummitId: SummitHistory['closestApproachesBySummitId'] = {};
  const lastAscentEndsBySummitId = new Map<string, string>();

  for (const { id, startedAt, endedAt, sourceName, summitDistancesM } of tracks) {
    for (const [summitId, distanceM] of Object.entries(summitDistancesM)) {
      if (distanceM > SUMMIT_RADIUS_M) {
        const isClosest = distanceM < (closestApproachesBySummitId[summitId]?.distanceM ?? Infinity);
        if (isClosest) closestApproachesBySummitId[summitId] = { distanceM, walkedAt: startedAt, sourceName };
      } else if (startedAt > (lastAscentEndsBySummitId.get(summitId) ?? '')) {
        (ascentsBySummitId[summitId] ??= []).push({ workoutId: id, climbedAt: startedAt, sourceName });
        lastAscentEndsBySummitId.set(summitId, endedAt);
      }
    }
  }

  for (const summitId of lastAscentEndsBySummitId.keys()) delete closestApproachesBySummitId[summitId];
  return { ascentsBySummitId, closestApproachesBySummitId };
}
