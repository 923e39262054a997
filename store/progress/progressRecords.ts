import { z } from 'zod';

import type { MatchResults } from '@/domain/progress/matchResults';
import type { EarnedBadge, EventLine, Track, TrackSummary, Walked, WalkedBadgeRoute } from '@/domain/progress/types';
import type { RecordType } from '@/store/records/recordType';
import { lineStringSchema } from '@/store/records/routeSchemas';

export const TRACK_KEY_PREFIX = 'track/';

const badgeSchema = z.object({
  id: z.string(),
  kind: z.enum(['route', 'stage', 'ethel']),
  refId: z.string(),
  earnedAt: z.iso.datetime(),
  sourceWorkoutId: z.string().nullable(),
});

const trackSchema = z.object({
  id: z.string(),
  startedAt: z.iso.datetime(),
  endedAt: z.iso.datetime(),
  sourceName: z.string(),
  checksum: z.number(),
  polylines: z.array(z.string().min(1)),
});

const eventLineSchema = z.object({
  id: z.string(),
  badgeRouteId: z.string(),
  geometry: lineStringSchema,
  lengthM: z.number().positive(),
});

/** One check of a whole array, because z.array would copy each of thousands of elements. */
function createLargeArraySchema<Item>(...requiredKeys: (keyof Item)[]) {
  function isItem(value: unknown): boolean {
    return typeof value === 'object' && value !== null && requiredKeys.every((key) => key in value);
  }

  return z.custom<Item[]>((value) => Array.isArray(value) && value.every(isItem));
}

const storedResultsSchema = z.object({
  targetsVersion: z.string(),
  tracks: createLargeArraySchema<TrackSummary>('id', 'startedAt', 'endedAt', 'summitDistancesM'),
  rightsOfWay: createLargeArraySchema<Walked>('rowId', 'intervals'),
  badgeRoutes: createLargeArraySchema<WalkedBadgeRoute>('badgeRouteId', 'intervals'),
});

type StoredResults = z.infer<typeof storedResultsSchema>;

/** The only progress that is read at launch. parkVersion is that of the park data that was last matched against. */
export const BADGES_RECORD: RecordType<{ parkVersion: string | null; badges: EarnedBadge[] }> = {
  key: 'badges',
  label: 'your badges',
  schema: z.object({ parkVersion: z.string().nullable(), badges: z.array(badgeSchema) }),
};

/** A cache: all of it can be computed again from the tracks. */
export const WALKED_RECORD: RecordType<StoredResults> = {
  key: 'walked',
  label: 'your coverage',
  schema: storedResultsSchema,
};

export const EVENT_LINES_RECORD: RecordType<EventLine[]> = {
  key: 'eventLines',
  label: 'your imported event routes',
  schema: z.array(eventLineSchema),
};

export function getCompactTrackRecord(trackId: string): RecordType<Track> {
  return { key: `${TRACK_KEY_PREFIX}${trackId}`, label: 'the track of a walk', schema: trackSchema };
}

export const progressBackupSchema = z.object({
  badges: z.array(badgeSchema),
  tracks: z.array(trackSchema),
  eventLines: z.array(eventLineSchema),
});

export type ProgressBackup = z.infer<typeof progressBackupSchema>;

export function serializeResults(results: MatchResults, targetsVersion: string): StoredResults {
  const stored: StoredResults = {
    targetsVersion,
    tracks: [...results.tracksById.values()],
    rightsOfWay: [],
    badgeRoutes: [],
  };
  results.walkedByRowId.forEach((progress, rowId) => stored.rightsOfWay.push({ ...progress, rowId }));
  results.walkedByBadgeRouteId.forEach((progress, badgeRouteId) =>
    stored.badgeRoutes.push({ ...progress, badgeRouteId }),
  );

  return stored;
}

export function deserializeResults({ tracks, rightsOfWay, badgeRoutes }: StoredResults): MatchResults {
  return {
    tracksById: new Map(tracks.map((track) => [track.id, track])),
    walkedByRowId: new Map(rightsOfWay.map((walked) => [walked.rowId, walked])),
    walkedByBadgeRouteId: new Map(badgeRoutes.map((walked) => [walked.badgeRouteId, walked])),
  };
}
