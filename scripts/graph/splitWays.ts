import type { NodedLine } from '@/scripts/sources/types';

/** Bounds the work of projecting a point onto an edge, and the size of the edge's bounding box. */
const MAX_EDGE_SEGMENT_COUNT = 24;

/** Cuts each way at every node that it shares with a way, itself included. The parts keep its other properties. */
export function splitWays<Way extends NodedLine>(ways: readonly Way[]): Way[] {
  const useCounts = new Map<number, number>();
  for (const { nodeIds } of ways) {
    for (const nodeId of nodeIds) useCounts.set(nodeId, (useCounts.get(nodeId) ?? 0) + 1);
  }

  return ways.flatMap((way) => {
    const { nodeIds, coordinates } = way;
    const parts: Way[] = [];
    let startIndex = 0;

    for (let index = 1; index < nodeIds.length; index++) {
      const isShared = useCounts.get(nodeIds[index]) !== 1;
      if (!isShared && index < nodeIds.length - 1 && index - startIndex < MAX_EDGE_SEGMENT_COUNT) continue;

      parts.push({
        ...way,
        nodeIds: nodeIds.slice(startIndex, index + 1),
        coordinates: coordinates.slice(startIndex, index + 1),
      });
      startIndex = index;
    }

    return parts;
  });
}
