import type { GuidanceState } from '@/domain/guidance/guidance';
import type { TrackPoint } from '@/domain/guidance/types';
import type { RecordStorage } from '@/store/records/recordStorage';
import type { StoreContext } from '@/store/storeContext';

import { getChunkKeyPrefix, getChunkRecord, getGuidanceRecord } from './sessionRecords';

/** Leaves 5 s for the write itself, of the 15 s that a kill may lose. */
export const SAVE_INTERVAL_MS = 10_000;
/** Each save rewrites the open chunk, so its size bounds the cost of a save. */
const CHUNK_POINT_COUNT = 60;

export interface ChunkedTrack {
  trackPoints: TrackPoint[];
  nextChunkIndex: number;
}

/** Holds the track of the walk in progress, and stores it with the guidance state. */
export interface WalkRecorder {
  trackPoints: readonly TrackPoint[];
  addTrackPoint(point: TrackPoint): void;
  /** Saves within SAVE_INTERVAL_MS of the previous save. */
  scheduleSave(guidance: GuidanceState): void;
  saveProgress(guidance: GuidanceState): void;
}

/** An unreadable chunk is reported by records and skipped. */
export async function readChunkedTrack(records: RecordStorage, sessionId: string): Promise<ChunkedTrack> {
  const keyPrefix = getChunkKeyPrefix(sessionId);
  const chunkIndexes = (await records.listKeys(keyPrefix))
    .map((key) => Number(key.slice(keyPrefix.length)))
    .sort((first, second) => first - second);
  const chunks = await Promise.all(chunkIndexes.map((index) => records.readRecord(getChunkRecord(sessionId, index))));

  return { trackPoints: chunks.flatMap((chunk) => chunk ?? []), nextChunkIndex: (chunkIndexes.at(-1) ?? -1) + 1 };
}

export function createWalkRecorder(
  { records, services: { clock } }: StoreContext,
  sessionId: string,
  storedTrack: ChunkedTrack = { trackPoints: [], nextChunkIndex: 0 },
): WalkRecorder {
  const trackPoints = storedTrack.trackPoints.slice();
  let chunkIndex = storedTrack.nextChunkIndex;
  let chunkStartIndex = trackPoints.length;
  let savedPointCount = trackPoints.length;
  let lastSaveMs = clock.getTimeMs();
  let unsavedGuidance: GuidanceState;
  let cancelTimer: (() => void) | null = null;

  function saveOpenChunk(): void {
    void records.writeRecord(getChunkRecord(sessionId, chunkIndex), trackPoints.slice(chunkStartIndex));
    savedPointCount = trackPoints.length;

    if (savedPointCount - chunkStartIndex >= CHUNK_POINT_COUNT) {
      chunkIndex++;
      chunkStartIndex = savedPointCount;
    }
  }

  function saveProgress(guidance: GuidanceState): void {
    cancelTimer?.();
    cancelTimer = null;
    lastSaveMs = clock.getTimeMs();

    if (trackPoints.length > savedPointCount) saveOpenChunk();
    void records.writeRecord(getGuidanceRecord(sessionId), guidance);
  }

  function scheduleSave(guidance: GuidanceState): void {
    const delayMs = Math.min(SAVE_INTERVAL_MS, lastSaveMs + SAVE_INTERVAL_MS - clock.getTimeMs());
    unsavedGuidance = guidance;

    if (delayMs <= 0) saveProgress(guidance);
    else cancelTimer ??= clock.scheduleTimeout(() => saveProgress(unsavedGuidance), delayMs);
  }

  return { trackPoints, addTrackPoint: (point) => void trackPoints.push(point), scheduleSave, saveProgress };
}
