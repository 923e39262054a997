import type { LineString } from '@/domain/geo/types';
import type { TimeInterval, TrackPoint } from '@/domain/guidance/types';
import type { RightOfWay } from '@/domain/park/types';
import type { BadgeRoute } from '@/domain/walks/types';

export interface Workout {
  healthUuid: string;
  activity: 'walking' | 'hiking' | 'running' | 'other';
  startedAt: string;
  sourceName: string;
  /** The id of the session that this app saved the workout from; null for another app's workout. */
  sessionId: string | null;
  /** Empty when the workout has no route. */
  trackPoints: TrackPoint[];
  pauses: TimeInterval[];
}

export interface ImportedWorkout {
  healthUuid: string;
  startedAt: string;
  sourceName: string;
  /** False while the workout has no route. */
  processed: boolean;
}

export interface Badge {
  id: string;
  kind: 'route' | 'stage' | 'ethel';
  refId: string;
  earnedAt: string | null;
  sourceWorkoutId: string | null;
}

export interface EarnedBadge extends Badge {
  earnedAt: string;
}

/** Earned badges by the id of their Summit or BadgeRoute. */
export type BadgesByRefId = Partial<Record<string, EarnedBadge>>;

/** Identifies a walk. Everything that the walk earns is dated by its start. */
interface TrackSource {
  /** The session's id for a walk recorded by this app, and otherwise the workout's healthUuid. */
  id: string;
  startedAt: string;
  sourceName: string;
}

/** A walk as it was recorded, by this app or another. */
export interface Recording extends TrackSource {
  trackPoints: readonly TrackPoint[];
  pauses: readonly TimeInterval[];
}

/** Its dates are in UTC with milliseconds, so that they compare correctly as strings. */
interface TrackHeader extends TrackSource {
  endedAt: string;
  /** Of the recording, to detect that Health has replaced its route. */
  checksum: number;
}

/** The compact copy of the parts of a recording that count as walked. */
export interface Track extends TrackHeader {
  polylines: string[];
}

export interface TrackSummary extends TrackHeader {
  /** The least distance to each summit that the track came near, by the summit's id. */
  summitDistancesM: Record<string, number>;
}

export interface Ascent {
  workoutId: string;
  climbedAt: string;
  sourceName: string;
}

export interface ClosestApproach {
  distanceM: number;
  walkedAt: string;
  sourceName: string;
}

export type Interval = [start: number, end: number];

/** A part of a line, and the start time of the earliest walk along it. */
export type DatedInterval = [startM: number, endM: number, walkedAtMs: number];

export interface LineProgress {
  /** Sorted, and not overlapping. */
  intervals: DatedInterval[];
  walkedLengthM: number;
  /** The start of the walk with which the line first counted as walked; null while too little of it is done. */
  firstWalkedAt: string | null;
}

export interface Walked extends LineProgress {
  rowId: string;
}

export interface WalkedBadgeRoute extends LineProgress {
  badgeRouteId: string;
}

/** An organiser's GPX file, imported as the line of an event's badge. */
export interface EventLine {
  /** Unique to each import. */
  id: string;
  badgeRouteId: string;
  geometry: LineString;
  lengthM: number;
}

export interface BadgeRouteProgress {
  /** With the geometry and lengthM of the organiser's line, when the walker has imported one. */
  route: BadgeRoute;
  hasImportedLine: boolean;
  /** From 0 to 1. */
  fraction: number;
  /** In metres along the route's geometry; sorted, and neither overlapping nor touching. */
  walkedIntervals: Interval[];
}

export interface CoverageTotals {
  walkedLengthM: number;
  totalLengthM: number;
  /** From 0 to 1. */
  fraction: number;
}

export type Coverage = Record<RightOfWay['kind'] | 'all', CoverageTotals>;

/** Everything but the badges themselves. It needs the rights of way, so it loads on first use. */
export interface ProgressDetails {
  /** Oldest first. */
  tracks: TrackSummary[];
  /** Oldest first. */
  ascentsBySummitId: Partial<Record<string, Ascent[]>>;
  /** Only for summits that have no ascent. */
  closestApproachesBySummitId: Partial<Record<string, ClosestApproach>>;
  badgeRoutes: BadgeRouteProgress[];
  coverage: Coverage;
  /** The rights of way that count as walked. */
  walkedRightsOfWay: RightOfWay[];
  /** Every right of way of which any part is walked. */
  walkedByRowId: ReadonlyMap<string, LineProgress>;
}
