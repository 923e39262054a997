import { z } from 'zod';

import type { GuidanceState } from '@/domain/guidance/guidance';
import type { SessionRecord, TrackPoint } from '@/domain/guidance/types';
import type { FollowableRoute } from '@/domain/walks/types';
import type { RecordType } from '@/store/records/recordType';
import { coordinateSchema, routeSchema } from '@/store/records/routeSchemas';

const pausesSchema = z.array(z.tuple([z.number(), z.number()]));

const sessionRecordSchema = z.object({
  id: z.string(),
  routeRef: z.string(),
  routeName: z.string(),
  state: z.enum(['idle', 'active', 'paused', 'offRoute', 'ended']),
  startedAt: z.iso.datetime(),
  endedAt: z.iso.datetime().nullable(),
  distanceM: z.number(),
  pauses: pausesSchema,
});

// One check of the whole array: z.array would copy each of a track's thousands of points.
const trackSchema = z.custom<TrackPoint[]>(
  (value) =>
    Array.isArray(value) &&
    value.every((point) => Array.isArray(point) && point.length === 3 && point.every(Number.isFinite)),
);

const fixSchema = z.object({ point: coordinateSchema, accuracyM: z.number(), timestampMs: z.number() });
const positionSchema = z.object({ originM: z.number(), progressM: z.number() });

const matchSchema = z.object({
  position: positionSchema,
  fix: fixSchema,
  step: z.object({ point: coordinateSchema, candidates: z.array(positionSchema.extend({ costM: z.number() })).min(1) }),
  joinProgressM: z.number(),
  direction: z.object({ isWrongWay: z.boolean(), extremeProgressM: z.number() }),
  lastJump: z.object({ changeM: z.number(), timestampMs: z.number(), isExplained: z.boolean() }).nullable(),
  hasArrived: z.boolean(),
});

const guidanceSchema = z.object({
  state: z.enum(['active', 'paused', 'offRoute']),
  trackingSinceMs: z.number(),
  pausedAtMs: z.number().nullable(),
  pauses: pausesSchema,
  lastFix: fixSchema.nullable(),
  isSignalWeak: z.boolean(),
  signalLossCount: z.number(),
  deviation: z.object({ fixCount: z.number(), lastCountedMs: z.number() }).nullable(),
  departureCount: z.number(),
  match: matchSchema.nullable(),
  odometer: z.object({
    distanceM: z.number(),
    reference: z
      .object({
        fix: fixSchema,
        isTrackPoint: z.boolean(),
        smoothedPoint: coordinateSchema,
        measuredPoint: coordinateSchema,
      })
      .nullable(),
  }),
});

export const sessionBackupSchema = z.array(
  z.object({
    record: sessionRecordSchema.refine(({ state, endedAt }) => state === 'ended' && endedAt !== null),
    trackPoints: trackSchema,
    route: routeSchema.nullable(),
  }),
);

export type SessionBackup = z.infer<typeof sessionBackupSchema>;

/** Written only when a walk starts or ends. */
export const SESSIONS_RECORD: RecordType<SessionRecord[]> = {
  key: 'sessions',
  label: 'your past walks',
  schema: z.array(sessionRecordSchema),
};

export function getRouteRecord(sessionId: string): RecordType<FollowableRoute> {
  return { key: `session/${sessionId}/route`, label: 'the route of a walk', schema: routeSchema };
}

/** The whole track of an ended walk. */
export function getTrackRecord(sessionId: string): RecordType<TrackPoint[]> {
  return { key: `session/${sessionId}/track`, label: 'the track of a walk', schema: trackSchema };
}

/** Common to the keys that are needed only while a walk is in progress. */
export function getLiveKeyPrefix(sessionId: string): string {
  return `session/${sessionId}/live/`;
}

export function getGuidanceRecord(sessionId: string): RecordType<GuidanceState> {
  return { key: `${getLiveKeyPrefix(sessionId)}guidance`, label: 'your progress on a walk', schema: guidanceSchema };
}

export function getChunkKeyPrefix(sessionId: string): string {
  return `${getLiveKeyPrefix(sessionId)}chunk/`;
}

export function getChunkRecord(sessionId: string, chunkIndex: number): RecordType<TrackPoint[]> {
  return { key: `${getChunkKeyPrefix(sessionId)}${chunkIndex}`, label: 'part of a walk’s track', schema: trackSchema };
}
