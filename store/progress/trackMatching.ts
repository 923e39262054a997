import type { Coordinate } from '@/domain/geo/types';
import type { RightOfWay, Summit } from '@/domain/park/types';
import { applyEventLine, listBadgeLines } from '@/domain/progress/badgeRoutes';
import { encodeTrackPart, findTrackParts, getRecordingChecksum } from '@/domain/progress/compactTrack';
import { getPotentialGainM, sumLengthsByKind } from '@/domain/progress/coverage';
import { createTrackSections, matchLines } from '@/domain/progress/lineMatcher';
import { createLineNetwork, createLineSections, type NetworkLine } from '@/domain/progress/lineNetwork';
import { addTrackMatches, matchTrackPart, type MatchResults, type MatchTargets } from '@/domain/progress/matchResults';
import type { EventLine, Recording, Track } from '@/domain/progress/types';
import type { ParkData, ParkDataset } from '@/services/parkData';
import {
  BADGE_ROUTES_DATASET,
  MANIFEST_DATASET,
  RIGHTS_OF_WAY_DATASET,
  SUMMITS_DATASET,
} from '@/services/parkDatasets';

import { mapInBatches } from './mapInBatches';
import { parseRecordsInBatches } from './parseRecordsInBatches';

/* The domain's matching, cut into batches that each take Hermes a few tens of milliseconds at most. */

const LINES_PER_BATCH = 1000;
const PARTS_PER_BATCH = 3;
const SECTIONS_PER_BATCH = 24;

const BATCHED_RIGHTS_OF_WAY_DATASET: ParkDataset<Promise<RightOfWay[]>> = {
  fileName: RIGHTS_OF_WAY_DATASET.fileName,
  encoding: 'text',
  decode: parseRecordsInBatches,
};

export async function loadMatchTargets(parkData: ParkData, eventLines: readonly EventLine[]): Promise<MatchTargets> {
  const manifest = await parkData.loadDataset(MANIFEST_DATASET);
  const summits = await parkData.loadDataset(SUMMITS_DATASET);

  const badgeRoutes = (await parkData.loadDataset(BADGE_ROUTES_DATASET)).map((route) =>
    applyEventLine(route, eventLines),
  );
  const badgeRouteNetwork = await indexLines(listBadgeLines(badgeRoutes));

  const rightsOfWay = await parkData.loadDataset(BATCHED_RIGHTS_OF_WAY_DATASET);
  const rightOfWayNetwork = await indexLines(rightsOfWay);
  const totalLengthsM = sumLengthsByKind(rightsOfWay);

  const version = [manifest.version, ...eventLines.map(({ id }) => id)].join('/');
  return {
    version,
    summits,
    rightsOfWay,
    totalLengthsM,
    rightOfWayNetwork,
    eventLines,
    badgeRoutes,
    badgeRouteNetwork,
  };
}

async function indexLines<Line extends NetworkLine>(lines: readonly Line[]) {
  const sections = await mapInBatches(lines, LINES_PER_BATCH, createLineSections);

  return createLineNetwork(sections.flat());
}

/** null when no part of the recording counts as walked. */
export async function compactRecording(recording: Recording, summits: readonly Summit[]): Promise<Track | null> {
  const parts = findTrackParts(recording);
  const lastPoint = parts.at(-1)?.at(-1);
  if (!lastPoint) return null;

  return {
    id: recording.id,
    startedAt: new Date(recording.startedAt).toISOString(),
    endedAt: new Date(lastPoint[2]).toISOString(),
    sourceName: recording.sourceName,
    checksum: getRecordingChecksum(recording),
    polylines: await mapInBatches(parts, PARTS_PER_BATCH, (part) => encodeTrackPart(part, summits)),
  };
}

export async function matchTrack(targets: MatchTargets, results: MatchResults, track: Track): Promise<void> {
  const parts = await mapInBatches(track.polylines, PARTS_PER_BATCH, (part) => matchTrackPart(targets, part));

  addTrackMatches(results, track, parts);
}

export async function measureRouteGainM(
  targets: MatchTargets,
  results: MatchResults,
  coordinates: readonly Coordinate[],
): Promise<number> {
  const matches = await mapInBatches(createTrackSections(coordinates), SECTIONS_PER_BATCH, (section) =>
    matchLines(targets.rightOfWayNetwork, [section]),
  );

  return getPotentialGainM(matches.flat(), results.walkedByRowId);
}
