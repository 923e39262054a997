import type { Coordinate } from '@/domain/geo/types';

export interface LocationFix {
  point: Coordinate;
  accuracyM: number;
  timestampMs: number;
}

export type TrackPoint = [longitude: number, latitude: number, timestampMs: number];

export type TimeInterval = [startMs: number, endMs: number];

export type SessionState = 'idle' | 'active' | 'paused' | 'offRoute' | 'ended';

/** A session without its bulk, as stored under the sessions key. */
export interface SessionRecord {
  id: string;
  routeRef: string;
  routeName: string;
  state: SessionState;
  startedAt: string;
  endedAt: string | null;
  distanceM: number;
  pauses: TimeInterval[];
}

export interface Session extends SessionRecord {
  trackPoints: TrackPoint[];
}
