export interface NamedPosition {
  name: string;
  /** Eight figures, such as "SK 1360 8452". */
  gridReference: string;
}

/** A car park, station or village at which a walk starts or finishes. */
export interface Trailhead extends NamedPosition {
  /** To the nearest 10 m. */
  heightM: number;
}

interface SummitPosition {
  name: string;
  /** The id of an entry of ETHELS. */
  summitId: string;
}

interface WaypointFlags {
  /** The leg that arrives here is a straight line over open ground. */
  isOffPath?: boolean;
  /** The walk leaves here by the way it arrived. */
  isSpur?: boolean;
  /** The sources lack this permissive summit's concession path, so the off-path legs around it trace that path. */
  hasUnmappedConcessionPath?: boolean;
}

export type Waypoint = (NamedPosition | SummitPosition) & WaypointFlags;

export interface Itinerary {
  start: Trailhead;
  /** In walking order, without the start and the finish. */
  waypoints: Waypoint[];
  /** Absent for a circular itinerary. */
  finish?: Trailhead;
}

export interface WalkDefinition extends Itinerary {
  id: string;
  name: string;
  description: string;
}

export interface StageDefinition extends WalkDefinition {
  stageNumber: number;
}

export interface EventDefinition extends WalkDefinition {
  publishedLengthM: number;
}
