import { roundCoordinate } from '@/domain/geo/line';
import type { TimeInterval, TrackPoint } from '@/domain/guidance/types';
import type { Summit } from '@/domain/park/types';

import { canExtendStretch, findFastStretches, isRide } from './fastStretches';
import { findSummitsOnLine } from './summits';
import { findWalkedRuns } from './walkedRuns';

/** Long enough to judge the speed on both sides of a summit, and short enough that a point's cost does not grow. */
const WINDOW_DURATION_MS = 300_000;

/** The end of a track that is still being recorded. */
interface LiveTrack {
  points: TrackPoint[];
  pauses: TimeInterval[];
  /** Summits that were passed at speed, and wait until the fast stretch proves to be a ride or only a burst. */
  pendingSummits: Summit[];
  /** Summits that the latest point confirmed. */
  reachedSummits: Summit[];
}

export const EMPTY_LIVE_TRACK: LiveTrack = { points: [], pauses: [], pendingSummits: [], reachedSummits: [] };

interface TrackStep {
  point: TrackPoint;
  /** null for the first point, and after a pause. */
  previousPoint: TrackPoint | null;
}

/** Applies the rules for a finished track to one that grows a point at a time. */
export function extendLiveTrack(track: LiveTrack, step: TrackStep, summits: readonly Summit[]): LiveTrack {
  const { point, previousPoint } = step;
  const stepPoints = previousPoint ? [previousPoint, point] : [point];
  const lastPoint = track.points.at(-1);
  const windowStartMs = point[2] - WINDOW_DURATION_MS;

  const points = lastPoint ? [...track.points.filter((earlier) => earlier[2] >= windowStartMs), point] : stepPoints;
  const pauses = track.pauses.filter(([, endMs]) => endMs >= windowStartMs);
  if (lastPoint && !previousPoint) pauses.push([lastPoint[2], point[2]]);

  // Rounded as in the compact copy, so that the ended walk earns the same badges.
  const passedSummits = findSummitsOnLine(stepPoints.map(roundCoordinate), summits);
  const pendingSummits = [...new Set([...track.pendingSummits, ...passedSummits])];
  if (pendingSummits.length === 0 || mayBecomeRide(points, point[2])) {
    return { points, pauses, pendingSummits, reachedSummits: [] };
  }

  const runs = findWalkedRuns(points, pauses);
  const reachedSummits = new Set(runs.flatMap((run) => findSummitsOnLine(run.map(roundCoordinate), pendingSummits)));

  return { points, pauses, pendingSummits: [], reachedSummits: [...reachedSummits] };
}

function mayBecomeRide(points: readonly TrackPoint[], timeMs: number): boolean {
  return findFastStretches(points).some((stretch) => canExtendStretch(stretch, timeMs) && !isRide(stretch));
}
