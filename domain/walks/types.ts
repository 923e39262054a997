import type { Coordinate, LineString } from '@/domain/geo/types';

export type TurnDirection = 'left' | 'right' | 'straight' | 'bear left' | 'bear right';

export interface Turn {
  /** The vertex of the route's geometry at which the turn is made. */
  index: number;
  direction: TurnDirection;
  text: string;
  /** True at the tip of a spur, where the text is "Turn back". */
  isUTurn?: boolean;
}

/** Inclusive vertex indexes. */
export type VertexRange = [startIndex: number, endIndex: number];

export interface RouteLine {
  geometry: LineString;
  /** Straight legs that follow no mapped path. They are drawn dashed. */
  offPathRanges: VertexRange[];
}

/** Everything that is computed from a line and the park data. */
export interface RouteAnalysis extends RouteLine {
  lengthM: number;
  offPathLengthM: number;
  ascentM: number;
  maxHeightM: number;
  circular: boolean;
  startPt: Coordinate;
  endPt: Coordinate;
  stiles: number;
  gates: number;
  passesPub: boolean;
  nearNTParking: boolean;
  nearNPParking: boolean;
  /** The Ethels that the line reaches, in walking order. */
  summitIds: string[];
  turns: Turn[];
}

/** Anything that can be followed. */
export interface FollowableRoute extends RouteAnalysis {
  id: string;
  name: string;
}

export interface Walk extends FollowableRoute {
  source: 'bundled';
  kind: 'day' | 'stage';
  description: string;
  startName: string;
}

export interface UserRoute extends FollowableRoute {
  source: 'drawn' | 'gpx';
  snapped: boolean;
  createdAt: string;
  updatedAt: string;
}

/** An entry of the walk list. */
export type ListedRoute = Walk | UserRoute;

/** The line that a route or stage badge is matched against. */
export interface BadgeRoute {
  /** A stage has the id of its Walk. */
  id: string;
  kind: 'route' | 'stage';
  name: string;
  stageNumber?: number;
  description: string;
  /** How the line was made. With 'none', geometry is null until the walker imports the organiser's file. */
  lineSource: 'openStreetMap' | 'checkpoints' | 'none';
  geometry: LineString | null;
  lengthM: number;
  /** Present for an event, whose line the walker may replace. */
  publishedLengthM?: number;
}
