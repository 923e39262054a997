import { measureLine, roundCoordinate } from '@/domain/geo/line';
import { simplifyLine } from '@/domain/geo/simplifyLine';
import type { Coordinate } from '@/domain/geo/types';
import { getRecordedDurationS } from '@/domain/guidance/duration';
import type { Session, SessionRecord } from '@/domain/guidance/types';
import { createHeightProfile, getAscentM } from '@/domain/walks/elevation';
import type { HeightGrid } from '@/domain/walks/heightGrid';

import { findWalkedRuns } from './walkedRuns';

const DISPLAY_TOLERANCE_M = 5;

/** The time from Start to End, less the pauses. */
export function getActiveDurationS({ startedAt, endedAt, pauses }: SessionRecord): number {
  return getRecordedDurationS(Date.parse(startedAt), Date.parse(endedAt ?? startedAt), pauses);
}

/** The unbroken parts of a session's track, simplified for drawing. */
export function getSessionLines({ trackPoints, pauses }: Session): Coordinate[][] {
  return findWalkedRuns(trackPoints, pauses)
    .filter((run) => run.length > 1)
    .map((run) => simplifyLine(run, DISPLAY_TOLERANCE_M).map(roundCoordinate));
}

export function sumAscentM(lines: readonly Coordinate[][], heightGrid: HeightGrid): number {
  return lines.reduce((sum, line) => sum + getAscentM(createHeightProfile(measureLine(line), heightGrid)), 0);
}
