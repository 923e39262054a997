import type { Coordinate } from '@/domain/geo/types';
import { createChain, joinChains } from '@/scripts/common/chains';
import { groupByKeys } from '@/scripts/common/groupByKeys';
import type { OsmWay } from '@/scripts/sources/types';

/** Groups ways by each of their keys, and joins each group's ways end to end. */
export function joinWaysByKey<Key>(ways: readonly OsmWay[], getKeys: (way: OsmWay) => Key[]): Map<Key, Coordinate[][]> {
  const joinGroup = (group: OsmWay[]) => joinChains(group.map(createChain)).map((chain) => chain.coordinates);

  return new Map([...groupByKeys(ways, getKeys)].map(([key, group]) => [key, joinGroup(group)]));
}
