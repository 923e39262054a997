import { type Chain, createChain, joinChains } from '@/scripts/common/chains';

import type { NodedLine, Rings } from '../types';

const MIN_RING_VERTEX_COUNT = 4;

export function isRing({ coordinates, startNodeId, endNodeId }: Chain): boolean {
  return coordinates.length >= MIN_RING_VERTEX_COUNT && startNodeId === endNodeId;
}

/** Joins a multipolygon's member ways, in any order and direction. A ring that does not close is dropped. */
export function assembleRings(ways: NodedLine[]): Rings {
  return joinChains(ways.map(createChain), (chain, { neighbour }) => !isRing(chain) && !isRing(neighbour))
    .filter(isRing)
    .map((ring) => ring.coordinates);
}
