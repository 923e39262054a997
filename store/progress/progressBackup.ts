import type { Track } from '@/domain/progress/types';
import type { RecordStorage } from '@/store/records/recordStorage';

import { EVENT_LINES_RECORD, getCompactTrackRecord, type ProgressBackup } from './progressRecords';
import { listTrackIds } from './trackRepository';

/** The inputs from which coverage, ascents and badges are computed. */
type ProgressInputs = Pick<ProgressBackup, 'tracks' | 'eventLines'>;

export async function readProgressInputs(records: RecordStorage): Promise<ProgressInputs> {
  const tracks: Track[] = [];
  for (const trackId of await listTrackIds(records)) {
    const track = await records.readRecord(getCompactTrackRecord(trackId));
    if (track) tracks.push(track);
  }

  return { tracks, eventLines: (await records.readRecord(EVENT_LINES_RECORD)) ?? [] };
}

/** Adds the tracks and event lines that are not stored yet. */
export async function mergeProgressInputs(records: RecordStorage, inputs: ProgressInputs): Promise<void> {
  const storedTrackIds = new Set(await listTrackIds(records));
  for (const track of inputs.tracks) {
    if (!storedTrackIds.has(track.id)) await records.writeRecord(getCompactTrackRecord(track.id), track);
  }

  const storedLines = (await records.readRecord(EVENT_LINES_RECORD)) ?? [];
  const storedRouteIds = new Set(storedLines.map(({ badgeRouteId }) => badgeRouteId));
  const addedLines = inputs.eventLines.filter(({ badgeRouteId }) => !storedRouteIds.has(badgeRouteId));
  if (addedLines.length > 0) await records.writeRecord(EVENT_LINES_RECORD, [...storedLines, ...addedLines]);
}
