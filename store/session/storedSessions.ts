import { measureLine } from '@/domain/geo/line';
import { startGuidance, updateGuidance, type GuidanceState } from '@/domain/guidance/guidance';
import { createIndexedRoute } from '@/domain/guidance/indexedRoute';
import type { SessionRecord, TrackPoint } from '@/domain/guidance/types';
import type { FollowableRoute } from '@/domain/walks/types';
import type { RecordStorage } from '@/store/records/recordStorage';

import {
  getGuidanceRecord,
  getLiveKeyPrefix,
  getRouteRecord,
  getTrackRecord,
  type SessionBackup,
} from './sessionRecords';
import { readChunkedTrack, type ChunkedTrack } from './walkRecorder';

/** A track point keeps no accuracy, but was good enough to record. */
const TRACK_POINT_ACCURACY_M = 10;

type UnfinishedWalk =
  | { canContinue: true; route: FollowableRoute; guidance: GuidanceState; track: ChunkedTrack }
  | { canContinue: false; endedRecord: SessionRecord };

/** A walk whose route is unreadable cannot be guided, so it ends at its last track point. */
export async function readUnfinishedWalk(records: RecordStorage, record: SessionRecord): Promise<UnfinishedWalk> {
  const [route, guidance, track] = await Promise.all([
    records.readRecord(getRouteRecord(record.id)),
    records.readRecord(getGuidanceRecord(record.id)),
    readChunkedTrack(records, record.id),
  ]);
  const { trackPoints } = track;
  if (route) return { canContinue: true, route, track, guidance: guidance ?? replayTrack(record, route, trackPoints) };

  const endedRecord: SessionRecord = {
    ...record,
    state: 'ended',
    endedAt: new Date(trackPoints.at(-1)?.[2] ?? record.startedAt).toISOString(),
    distanceM: guidance?.odometer.distanceM ?? measureLine(trackPoints.map((point) => [point[0], point[1]])).lengthM,
    pauses: guidance?.pauses ?? [],
  };
  return { canContinue: false, endedRecord };
}

/** Rebuilds the progress and distance of a walk whose guidance record is missing or unreadable. */
function replayTrack({ startedAt }: SessionRecord, route: FollowableRoute, trackPoints: TrackPoint[]): GuidanceState {
  const indexedRoute = createIndexedRoute(route);
  let guidance = startGuidance(Date.parse(startedAt));

  for (const [longitude, latitude, timestampMs] of trackPoints) {
    guidance = updateGuidance(indexedRoute, guidance, {
      point: [longitude, latitude],
      accuracyM: TRACK_POINT_ACCURACY_M,
      timestampMs,
    });
  }

  return guidance;
}

/** Falls back to the chunks, which are removed only after the whole track has been stored. */
export async function readEndedTrack(records: RecordStorage, sessionId: string): Promise<TrackPoint[]> {
  const trackPoints = await records.readRecord(getTrackRecord(sessionId));

  return trackPoints ?? (await readChunkedTrack(records, sessionId)).trackPoints;
}

/** One key at a time, so that other records are not queued behind all of the removals. */
export async function removeLiveRecords(records: RecordStorage, sessionId: string): Promise<void> {
  for (const key of await records.listKeys(getLiveKeyPrefix(sessionId))) await records.removeRecord(key);
}

export function readSessionBackup(records: RecordStorage, endedSessions: SessionRecord[]): Promise<SessionBackup> {
  return Promise.all(
    endedSessions.map(async (record) => ({
      record,
      trackPoints: await readEndedTrack(records, record.id),
      route: await records.readRecord(getRouteRecord(record.id)),
    })),
  );
}

export async function writeSessionBackup(records: RecordStorage, backup: SessionBackup): Promise<void> {
  for (const { record, trackPoints, route } of backup) {
    await records.writeRecord(getTrackRecord(record.id), trackPoints);
    if (route) await records.writeRecord(getRouteRecord(record.id), route);
  }
}
