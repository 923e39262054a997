import { addDatedIntervals, sumIntervalLengths } from './intervals';
import type { LineMatch } from './lineMatcher';
import type { NetworkLine } from './lineNetwork';
import type { DatedInterval, Interval, LineProgress } from './types';

interface WalkMatches<Line extends NetworkLine> {
  matches: readonly LineMatch<Line>[];
  walkedAtMs: number;
  /** The share of a line at which it counts as walked. */
  requiredFraction: number;
}

/** The progress, after one more walk, of each line that the walk matched. */
export function getUpdatedProgress<Line extends NetworkLine>(
  progressByLineId: ReadonlyMap<string, LineProgress>,
  { matches, walkedAtMs, requiredFraction }: WalkMatches<Line>,
): { line: Line; progress: LineProgress }[] {
  return [...groupIntervalsByLine(matches)].map(([line, addedIntervals]) => {
    const intervals = addDatedIntervals(progressByLineId.get(line.id)?.intervals ?? [], addedIntervals, walkedAtMs);
    const walkedLengthM = roundDistance(sumIntervalLengths(intervals));
    const firstWalkedAt = findCompletionDate(intervals, requiredFraction * line.lengthM);

    return { line, progress: { intervals, walkedLengthM, firstWalkedAt } };
  });
}

export function getWalkedFraction(progress: LineProgress | undefined, lengthM: number): number {
  return progress ? Math.min(1, progress.walkedLengthM / lengthM) : 0;
}

function groupIntervalsByLine<Line extends NetworkLine>(matches: readonly LineMatch<Line>[]): Map<Line, Interval[]> {
  const intervalsByLine = new Map<Line, Interval[]>();

  for (const match of matches) {
    const intervals = intervalsByLine.get(match.line) ?? [];
    intervalsByLine.set(match.line, intervals);

    for (const interval of match.intervals) {
      const startM = roundDistance(interval[0]);
      const endM = roundDistance(interval[1]);
      if (startM < endM) intervals.push([startM, endM]);
    }
  }

  return intervalsByLine;
}

/** The date of the walk with which the intervals, taken in date order, first add up to requiredLengthM. */
function findCompletionDate(intervals: readonly DatedInterval[], requiredLengthM: number): string | null {
  let lengthM = 0;

  for (const interval of [...intervals].sort((first, second) => first[2] - second[2])) {
    lengthM += interval[1] - interval[0];
    if (roundDistance(lengthM) >= roundDistance(requiredLengthM)) return new Date(interval[2]).toISOString();
  }

  return null;
}

/** To 0.1 m, which keeps the stored intervals short and closes gaps of floating-point error. */
function roundDistance(distanceM: number): number {
  return Math.round(distanceM * 10) / 10;
}
