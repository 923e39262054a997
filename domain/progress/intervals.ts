import { measureLine, sliceLine } from '@/domain/geo/line';
import type { Coordinate } from '@/domain/geo/types';

import type { DatedInterval, Interval } from './types';

type AnyInterval = Readonly<Interval | DatedInterval>;

/** The sorted union of intervals. Those that touch are joined. */
export function mergeIntervals(intervals: readonly AnyInterval[]): Interval[] {
  const merged: Interval[] = [];

  for (const interval of [...intervals].sort(compareStarts)) {
    const previous = merged[merged.length - 1];

    if (previous && interval[0] <= previous[1]) previous[1] = Math.max(previous[1], interval[1]);
    else merged.push([interval[0], interval[1]]);
  }

  return merged;
}

export function sumIntervalLengths(intervals: readonly AnyInterval[]): number {
  return intervals.reduce((sum, interval) => sum + interval[1] - interval[0], 0);
}

/** The part of a line for each interval, in metres along it. */
export function sliceIntervals(coordinates: readonly Coordinate[], intervals: readonly Interval[]): Coordinate[][] {
  if (intervals.length === 0) return [];

  const line = measureLine(coordinates);
  return intervals.map(([startM, endM]) => sliceLine(line, startM, endM));
}

/**
 * Adds the intervals of one walk. Each position keeps the date of its earliest walk, so the result depends neither on
 * the order in which walks are added nor on how often.
 */
export function addDatedIntervals(
  existing: readonly DatedInterval[],
  added: readonly Interval[],
  walkedAtMs: number,
): DatedInterval[] {
  const earlier = existing.filter((interval) => interval[2] < walkedAtMs);
  const later = existing.filter((interval) => interval[2] > walkedAtMs);
  const current = mergeIntervals([...added, ...existing.filter((interval) => interval[2] === walkedAtMs)]).map(
    (interval): DatedInterval => [interval[0], interval[1], walkedAtMs],
  );

  return [...earlier, ...subtractIntervals(current, earlier), ...subtractIntervals(later, current)].sort(compareStarts);
}

/** Both lists are sorted and free of overlaps. */
function subtractIntervals(intervals: readonly DatedInterval[], removed: readonly DatedInterval[]): DatedInterval[] {
  const remainders: DatedInterval[] = [];
  let firstRemovedIndex = 0;

  for (const [start, end, walkedAtMs] of intervals) {
    while (firstRemovedIndex < removed.length && removed[firstRemovedIndex][1] <= start) firstRemovedIndex++;

    let position = start;
    for (let index = firstRemovedIndex; index < removed.length && removed[index][0] < end; index++) {
      if (removed[index][0] > position) remainders.push([position, removed[index][0], walkedAtMs]);
      position = removed[index][1];
    }
    if (position < end) remainders.push([position, end, walkedAtMs]);
  }

  return remainders;
}

function compareStarts(first: AnyInterval, second: AnyInterval): number {
  return first[0] - second[0];
}
