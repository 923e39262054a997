import path from 'node:path';

import type { TimeInterval, TrackPoint } from '@/domain/guidance/types';
import { getCoveragePercent } from '@/domain/progress/coverage';
import type { Workout } from '@/domain/progress/types';
import { launchStores } from '@/test/fakes/launchStores';

import { readTrackSegments } from './replayFiles';
import { createReplayServices } from './replayServices';

/** Puts each file into Health as another app's hike, and reports what a fresh install makes of them. */
export async function replayWorkouts(filePaths: string[], services = createReplayServices()) {
  for (const filePath of filePaths) services.healthStore.addWorkout(await readWorkout(filePath));

  const { health, park, progress } = await launchStores(services);
  await health.getState().syncHealth();
  await progress.getState().updateDetails();

  const { readStatus, importState } = health.getState();
  const { badgesByRefId, details } = progress.getState();
  if (readStatus === 'failed' || !details) throw new Error(`The import ended with readStatus ${readStatus}`);

  function listEarned(subjects: readonly { id: string; name: string }[]) {
    return subjects.flatMap(({ id, name }) => {
      const badge = badgesByRefId[id];
      return badge ? { id, name, earnedAt: badge.earnedAt } : [];
    });
  }

  return {
    ethels: listEarned(park.getState().summits),
    routeBadges: listEarned(details.badgeRoutes.map(({ route }) => route)),
    walkedLengthM: Math.round(details.coverage.all.walkedLengthM),
    coveragePercent: getCoveragePercent(details.coverage.all.fraction),
    totalLengthM: Math.round(details.coverage.all.totalLengthM),
    noRouteCount: importState.noRouteCount,
  };
}

/** The time between two track segments is a pause. A file with no timed point is a workout with no route. */
async function readWorkout(filePath: string): Promise<Workout> {
  // Each segment is delayed by 1 ms more than the last, so that a pause has a duration even between equal timestamps.
  const segments = (await readTrackSegments(filePath))
    .sort((first, second) => first[0][2] - second[0][2])
    .map((segment, index) =>
      segment.map(([longitude, latitude, timeMs]): TrackPoint => [longitude, latitude, timeMs + index]),
    );

  const pauses = segments.slice(1).map((segment, previousIndex): TimeInterval => {
    const previousSegment = segments[previousIndex];
    return [previousSegment[previousSegment.length - 1][2], segment[0][2]];
  });

  return {
    healthUuid: filePath,
    activity: 'hiking',
    startedAt: new Date(segments.at(0)?.[0][2] ?? 0).toISOString(),
    sourceName: path.basename(filePath),
    sessionId: null,
    trackPoints: segments.flat(),
    pauses,
  };
}
