import type { Coordinate } from '@/domain/geo/types';
import type { NodedLine } from '@/scripts/sources/types';

/** One or more ways joined end to end. An end whose node id is null joins nothing. */
export interface Chain {
  coordinates: Coordinate[];
  startNodeId: number | null;
  endNodeId: number | null;
}

/** Another chain that ends where a chain does. */
export interface ChainLink<Item extends Chain> {
  neighbour: Item;
  nodeId: number;
}

export function createChain({ nodeIds, coordinates }: NodedLine): Chain {
  return { coordinates, startNodeId: nodeIds[0], endNodeId: nodeIds[nodeIds.length - 1] };
}

function getEndNodeIds({ startNodeId, endNodeId }: Chain): number[] {
  return [startNodeId, endNodeId].filter((nodeId) => nodeId !== null);
}

export function reverseChain({ coordinates, startNodeId, endNodeId }: Chain): Chain {
  return { coordinates: [...coordinates].reverse(), startNodeId: endNodeId, endNodeId: startNodeId };
}

/** nodeId is one of the ends of chain. */
export function orientFromNode(chain: Chain, nodeId: number): Chain {
  return chain.startNodeId === nodeId ? chain : reverseChain(chain);
}

/** outbound starts where inbound ends. */
export function concatenateChains(inbound: Chain, outbound: Chain): Chain {
  return {
    coordinates: inbound.coordinates.concat(outbound.coordinates.slice(1)),
    startNodeId: inbound.startNodeId,
    endNodeId: outbound.endNodeId,
  };
}

/** A set of chains, indexed by their end nodes. */
export class ChainGraph<Item extends Chain> {
  readonly chains = new Set<Item>();
  private readonly chainsByNodeId = new Map<number, Item[]>();

  constructor(chains: readonly Item[]) {
    for (const chain of chains) this.addChain(chain);
  }

  findLinks(chain: Item): ChainLink<Item>[] {
    return getEndNodeIds(chain).flatMap((nodeId) =>
      this.findChainsAt(nodeId)
        .filter((neighbour) => neighbour !== chain)
        .map((neighbour) => ({ neighbour, nodeId })),
    );
  }

  /** Replaces chain and its neighbour with one chain, which takes its other properties from template. */
  joinPair(chain: Item, { neighbour, nodeId }: ChainLink<Item>, template = chain): Item {
    const inbound = reverseChain(orientFromNode(chain, nodeId));
    const joinedChain = { ...template, ...concatenateChains(inbound, orientFromNode(neighbour, nodeId)) };

    this.chains.delete(chain);
    this.chains.delete(neighbour);
    this.addChain(joinedChain);

    return joinedChain;
  }

  private findChainsAt(nodeId: number): Item[] {
    return this.chainsByNodeId.get(nodeId)?.filter((chain) => this.chains.has(chain)) ?? [];
  }

  private addChain(chain: Item): void {
    this.chains.add(chain);
    for (const nodeId of getEndNodeIds(chain)) this.chainsByNodeId.set(nodeId, this.findChainsAt(nodeId).concat(chain));
  }
}

/** Joins chains end to end, reversing any as needed, until canJoin allows no further link. */
export function joinChains<Item extends Chain>(
  chains: readonly Item[],
  canJoin: (chain: Item, link: ChainLink<Item>) => boolean = () => true,
): Item[] {
  const graph = new ChainGraph(chains);

  // A Set's iterator skips the chains that a join removes, and visits those that it adds.
  for (const chain of graph.chains) {
    const link = graph.findLinks(chain).find((candidate) => canJoin(chain, candidate));
    if (link) graph.joinPair(chain, link);
  }

  return [...graph.chains];
}
