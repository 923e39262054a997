import type { Coordinate } from '@/domain/geo/types';
import type { OsmWay } from '@/scripts/sources/types';

import { groupByKeys } from '../groupByKeys';

/** Groups ways by each of their keys, and joins each group's ways end to end into as few lines as it finds. */
export function joinWaysByKey<Key>(ways: readonly OsmWay[], getKeys: (way: OsmWay) => Key[]): Map<Key, Coordinate[][]> {
  return new Map([...groupByKeys(ways, getKeys)].map(([key, group]) => [key, joinWays(group)]));
}

function getEndNodeIds({ nodeIds }: OsmWay): number[] {
  return [nodeIds[0], nodeIds[nodeIds.length - 1]];
}

function joinWays(ways: OsmWay[]): Coordinate[][] {
  const waysByEndNodeId = groupByKeys(ways, getEndNodeIds);
  const unusedWays = new Set(ways);

  function extendLine(line: Coordinate[], lastNodeId: number): Coordinate[] {
    const findNextWay = (nodeId: number) => waysByEndNodeId.get(nodeId)?.find((way) => unusedWays.has(way));
    let nodeId = lastNodeId;

    for (let way = findNextWay(nodeId); way; way = findNextWay(nodeId)) {
      const [startNodeId, endNodeId] = getEndNodeIds(way);
      const isForward = startNodeId === nodeId;

      line.push(...(isForward ? way.coordinates : [...way.coordinates].reverse()).slice(1));
      nodeId = isForward ? endNodeId : startNodeId;
      unusedWays.delete(way);
    }

    return line;
  }

  const lines: Coordinate[][] = [];

  for (const way of unusedWays) {
    const [startNodeId, endNodeId] = getEndNodeIds(way);
    unusedWays.delete(way);
    lines.push(extendLine(extendLine([...way.coordinates], endNodeId).reverse(), startNodeId));
  }

  return lines;
}
