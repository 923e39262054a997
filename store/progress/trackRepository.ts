import { getRecordingChecksum } from '@/domain/progress/compactTrack';
import { createMatchResults, type MatchResults, type MatchTargets } from '@/domain/progress/matchResults';
import type { Recording } from '@/domain/progress/types';
import { yieldToInterface } from '@/services/yieldToInterface';
import type { RecordStorage } from '@/store/records/recordStorage';
import type { StoreContext } from '@/store/storeContext';

import {
  deserializeResults,
  EVENT_LINES_RECORD,
  getCompactTrackRecord,
  serializeResults,
  TRACK_KEY_PREFIX,
  WALKED_RECORD,
} from './progressRecords';
import { compactRecording, loadMatchTargets, matchTrack } from './trackMatching';

/** The stored tracks, and what they match. Calls must not overlap. */
export interface TrackRepository {
  targets: MatchTargets;
  results: MatchResults;
  /** Stores and matches a recording. One that is already known, or has no walked part, changes nothing. */
  addRecording(recording: Recording): Promise<void>;
  /** Brings results up to date with the stored tracks, and stores them. Resolves to whether they changed. */
  saveResults(): Promise<boolean>;
}

/** Any stored track that the stored results lack is matched by the first saveResults: all of them, for new park data. */
export async function openTrackRepository({ services, records }: StoreContext): Promise<TrackRepository> {
  const targets = await loadMatchTargets(services.parkData, (await records.readRecord(EVENT_LINES_RECORD)) ?? []);
  const stored = await records.readRecord(WALKED_RECORD);
  const results = stored?.targetsVersion === targets.version ? deserializeResults(stored) : createMatchResults();

  let mayHaveUnmatchedTracks = true;
  let hasChanges = false;

  async function addRecording(recording: Recording): Promise<void> {
    const knownTrack = results.tracksById.get(recording.id);
    if (knownTrack?.checksum === getRecordingChecksum(recording)) return;

    const track = await compactRecording(recording, targets.summits);
    if (!track) return;

    await records.writeRecord(getCompactTrackRecord(track.id), track);
    if (knownTrack) {
      // The matches of the replaced route cannot be subtracted, because they are merged with those of other walks.
      Object.assign(results, createMatchResults());
      mayHaveUnmatchedTracks = true;
    }

    await matchTrack(targets, results, track);
    hasChanges = true;
  }

  async function matchStoredTracks(): Promise<void> {
    for (const trackId of await listTrackIds(records)) {
      const track = results.tracksById.has(trackId) ? null : await records.readRecord(getCompactTrackRecord(trackId));
      if (!track) continue;

      await matchTrack(targets, results, track);
      hasChanges = true;
      await yieldToInterface();
    }
  }

  async function saveResults(): Promise<boolean> {
    if (mayHaveUnmatchedTracks) await matchStoredTracks();
    mayHaveUnmatchedTracks = false;
    if (!hasChanges) return false;

    // Results that list a track whose write failed would stop the next launch from importing that walk again.
    if (await records.flushWrites()) {
      await records.writeRecord(WALKED_RECORD, serializeResults(results, targets.version));
    }
    hasChanges = false;
    return true;
  }

  return { targets, results, addRecording, saveResults };
}

export async function listTrackIds(records: RecordStorage): Promise<string[]> {
  const keys = await records.listKeys(TRACK_KEY_PREFIX);

  return keys.map((key) => key.slice(TRACK_KEY_PREFIX.length));
}
