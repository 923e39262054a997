import type { RightOfWay, Summit } from '@/domain/park/types';
import type { BadgeRoute } from '@/domain/walks/types';

import { getLeastSummitDistances, getSummitHistory } from './ascents';
import { getBadgeRouteProgress, ROUTE_BADGE_FRACTION } from './badgeRoutes';
import { createBadge } from './badges';
import { decodeTrackPart } from './compactTrack';
import { getCoverage, isWalked, RIGHT_OF_WAY_FRACTION, type LengthsByKind } from './coverage';
import { createTrackSections, matchLines, type LineMatch } from './lineMatcher';
import type { LineNetwork, NetworkLine } from './lineNetwork';
import { getUpdatedProgress } from './lineProgress';
import { APPROACH_RADIUS_M, findSummitPasses, type SummitPass } from './summits';
import type { EarnedBadge, EventLine, LineProgress, ProgressDetails, Track, TrackSummary } from './types';

/** What tracks are matched against. */
export interface MatchTargets {
  /** Changes with the park data and with each event line. Results of another version are invalid. */
  version: string;
  summits: readonly Summit[];
  rightsOfWay: readonly RightOfWay[];
  totalLengthsM: LengthsByKind;
  rightOfWayNetwork: LineNetwork<RightOfWay>;
  eventLines: readonly EventLine[];
  /** With eventLines applied. */
  badgeRoutes: readonly BadgeRoute[];
  badgeRouteNetwork: LineNetwork<NetworkLine>;
}

/** The accumulated matches of a set of tracks. It is updated in place, so that a track costs the same however many precede it. */
export interface MatchResults {
  tracksById: Map<string, TrackSummary>;
  walkedByRowId: Map<string, LineProgress>;
  walkedByBadgeRouteId: Map<string, LineProgress>;
}

interface PartMatches {
  summitPasses: SummitPass[];
  rightsOfWay: LineMatch[];
  badgeRoutes: LineMatch[];
}

export function createMatchResults(): MatchResults {
  return { tracksById: new Map(), walkedByRowId: new Map(), walkedByBadgeRouteId: new Map() };
}

/** Matches one of a track's polylines. */
export function matchTrackPart(targets: MatchTargets, encodedPart: string): PartMatches {
  const coordinates = decodeTrackPart(encodedPart);
  const sections = createTrackSections(coordinates);

  return {
    summitPasses: findSummitPasses(coordinates, targets.summits, APPROACH_RADIUS_M),
    rightsOfWay: matchLines(targets.rightOfWayNetwork, sections),
    badgeRoutes: matchLines(targets.badgeRouteNetwork, sections),
  };
}

export function addTrackMatches(results: MatchResults, track: Track, parts: readonly PartMatches[]): void {
  const { id, startedAt, endedAt, sourceName, checksum } = track;
  const walkedAtMs = Date.parse(startedAt);

  function addLineMatches(progressById: Map<string, LineProgress>, matches: LineMatch[], requiredFraction: number) {
    const updates = getUpdatedProgress(progressById, { matches, walkedAtMs, requiredFraction });
    for (const { line, progress } of updates) progressById.set(line.id, progress);
  }

  const rightOfWayMatches = parts.flatMap((part) => part.rightsOfWay);
  const badgeRouteMatches = parts.flatMap((part) => part.badgeRoutes);
  const summitDistancesM = getLeastSummitDistances(parts.flatMap((part) => part.summitPasses));

  addLineMatches(results.walkedByRowId, rightOfWayMatches, RIGHT_OF_WAY_FRACTION);
  addLineMatches(results.walkedByBadgeRouteId, badgeRouteMatches, ROUTE_BADGE_FRACTION);
  results.tracksById.set(id, { id, startedAt, endedAt, sourceName, checksum, summitDistancesM });
}

/** An immutable view of results. */
export function getProgressDetails(targets: MatchTargets, results: MatchResults): ProgressDetails {
  const tracks = [...results.tracksById.values()].sort(compareTracks);
  const walkedRightsOfWay = targets.rightsOfWay.filter((rightOfWay) => isWalked(rightOfWay, results.walkedByRowId));

  return {
    tracks,
    ...getSummitHistory(tracks),
    badgeRoutes: targets.badgeRoutes.map((route) =>
      getBadgeRouteProgress(route, results.walkedByBadgeRouteId.get(route.id), targets.eventLines),
    ),
    coverage: getCoverage(targets.totalLengthsM, walkedRightsOfWay),
    walkedRightsOfWay,
    walkedByRowId: new Map(results.walkedByRowId),
  };
}

export function findEarnedBadges(details: ProgressDetails, results: MatchResults): EarnedBadge[] {
  const ethelBadges = Object.entries(details.ascentsBySummitId).flatMap(([summitId, ascents]) =>
    ascents ? createBadge('ethel', summitId, ascents[0].climbedAt, ascents[0].workoutId) : [],
  );

  const routeBadges = details.badgeRoutes.flatMap(({ route }) => {
    const earnedAt = results.walkedByBadgeRouteId.get(route.id)?.firstWalkedAt;
    if (!earnedAt) return [];

    const sourceTrack = details.tracks.find((track) => track.startedAt === earnedAt);
    return createBadge(route.kind, route.id, earnedAt, sourceTrack?.id ?? null);
  });

  return [...ethelBadges, ...routeBadges];
}

function compareTracks(first: TrackSummary, second: TrackSummary): number {
  if (first.startedAt !== second.startedAt) return first.startedAt < second.startedAt ? -1 : 1;

  return first.id < second.id ? -1 : 1;
}
