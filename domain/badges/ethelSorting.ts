import { getDistanceM } from '@/domain/geo/spherical';
import type { Coordinate } from '@/domain/geo/types';

import type { EthelEntry } from './types';

export type EthelSortOrder = 'date' | 'nearest' | 'height' | 'name';

export interface LocatedEthel extends EthelEntry {
  distanceM: number;
}

type Comparator = (first: LocatedEthel, second: LocatedEthel) => number;

function compareStrings(first: string, second: string): number {
  return Number(first > second) - Number(first < second);
}

/** Puts an entry that has no date last. */
export function compareNewestFirst(
  first: Pick<EthelEntry, 'climbedAt'>,
  second: Pick<EthelEntry, 'climbedAt'>,
): number {
  return compareStrings(second.climbedAt ?? '', first.climbedAt ?? '');
}

const COMPARATORS: Record<EthelSortOrder, Comparator> = {
  date: compareNewestFirst,
  nearest: (first, second) => first.distanceM - second.distanceM,
  height: (first, second) => second.summit.heightM - first.summit.heightM,
  name: (first, second) => compareStrings(first.summit.name, second.summit.name),
};

/** Ties are ordered by distance from origin, so in date order the unclimbed Ethels are nearest first. */
export function sortEthels(entries: readonly EthelEntry[], order: EthelSortOrder, origin: Coordinate): LocatedEthel[] {
  return entries
    .map((entry) => ({ ...entry, distanceM: getDistanceM(origin, entry.summit.point) }))
    .sort((first, second) => COMPARATORS[order](first, second) || COMPARATORS.nearest(first, second));
}
