import type { OsmWay, Rings } from '../types';

export type NodeChain = Pick<OsmWay, 'nodeIds' | 'coordinates'>;

const MIN_RING_NODE_COUNT = 4;

export function isRing({ nodeIds }: NodeChain): boolean {
  return nodeIds.length >= MIN_RING_NODE_COUNT && nodeIds[0] === nodeIds.at(-1);
}

function reverseChain({ nodeIds, coordinates }: NodeChain): NodeChain {
  return { nodeIds: [...nodeIds].reverse(), coordinates: [...coordinates].reverse() };
}

function canExtend(chain: NodeChain, way: NodeChain): boolean {
  const endNodeId = chain.nodeIds.at(-1);

  return way.nodeIds[0] === endNodeId || way.nodeIds.at(-1) === endNodeId;
}

function extendChain(chain: NodeChain, way: NodeChain): NodeChain {
  const { nodeIds, coordinates } = way.nodeIds[0] === chain.nodeIds.at(-1) ? way : reverseChain(way);

  return {
    nodeIds: chain.nodeIds.concat(nodeIds.slice(1)),
    coordinates: chain.coordinates.concat(coordinates.slice(1)),
  };
}

function extendInOrder(firstWay: NodeChain, ways: NodeChain[]): NodeChain | null {
  let chain = firstWay;

  for (const way of ways) {
    if (!canExtend(chain, way)) return null;
    chain = extendChain(chain, way);
  }

  return chain;
}

/** Joins ways end to end in the given order, reversing any as needed. null when they do not form one line. */
export function joinWaysInOrder([firstWay, ...otherWays]: NodeChain[]): NodeChain | null {
  return extendInOrder(firstWay, otherWays) ?? extendInOrder(reverseChain(firstWay), otherWays);
}

/** Joins a multipolygon's member ways, in any order and direction. A ring that does not close is dropped. */
export function assembleRings(ways: NodeChain[]): Rings {
  const unusedWays = [...ways];
  const rings: Rings = [];

  for (let firstWay = unusedWays.shift(); firstWay; firstWay = unusedWays.shift()) {
    let chain = firstWay;

    while (!isRing(chain)) {
      const nextIndex = unusedWays.findIndex((way) => canExtend(chain, way));
      if (nextIndex === -1) break;
      chain = extendChain(chain, unusedWays.splice(nextIndex, 1)[0]);
    }

    if (isRing(chain)) rings.push(chain.coordinates);
  }

  return rings;
}
