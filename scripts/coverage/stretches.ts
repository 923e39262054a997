import { getCoordinateAtDistance, measureLine } from '@/domain/geo/line';
import { getBearingChangeDeg, getBearingDeg } from '@/domain/geo/spherical';
import type { Coordinate } from '@/domain/geo/types';
import type { RightOfWay } from '@/domain/park/types';

/** A track that crosses a path matches 50 m of it, which is 80% of any path shorter than this. */
export const MIN_STRETCH_LENGTH_M = 63;

const BEARING_DISTANCE_M = 20;
/** Exceeds any change of bearing, so that a neighbour of the same kind is always preferred. */
const OTHER_KIND_PENALTY_DEG = 360;

export interface Stretch {
  kind: RightOfWay['kind'];
  coordinates: Coordinate[];
  lengthM: number;
  /** null where the park's boundary cuts the stretch. */
  startNodeId: number | null;
  endNodeId: number | null;
}

/** A set of stretches, indexed by their end nodes. */
class StretchGraph {
  readonly stretches = new Set<Stretch>();
  private readonly stretchesByNodeId = new Map<number, Stretch[]>();

  constructor(stretches: readonly Stretch[]) {
    for (const stretch of stretches) this.addStretch(stretch);
  }

  /** The other stretches that end where stretch does, each with the node that it shares. */
  findNeighbors(stretch: Stretch): { neighbor: Stretch; nodeId: number }[] {
    return getEndNodeIds(stretch).flatMap((nodeId) =>
      (this.stretchesByNodeId.get(nodeId) ?? [])
        .filter((neighbor) => neighbor !== stretch && this.stretches.has(neighbor))
        .map((neighbor) => ({ neighbor, nodeId })),
    );
  }

  /** Replaces both with one stretch through nodeId, of the longer one's kind. */
  joinStretches(first: Stretch, second: Stretch, nodeId: number): Stretch {
    const inbound = reverseStretch(orientFromNode(first, nodeId));
    const outbound = orientFromNode(second, nodeId);
    const joined = {
      kind: first.lengthM > second.lengthM ? first.kind : second.kind,
      coordinates: [...inbound.coordinates, ...outbound.coordinates.slice(1)],
      lengthM: first.lengthM + second.lengthM,
      startNodeId: inbound.startNodeId,
      endNodeId: outbound.endNodeId,
    };

    this.stretches.delete(first);
    this.stretches.delete(second);
    this.addStretch(joined);
    return joined;
  }

  private addStretch(stretch: Stretch): void {
    this.stretches.add(stretch);
    for (const nodeId of getEndNodeIds(stretch)) {
      this.stretchesByNodeId.set(nodeId, [...(this.stretchesByNodeId.get(nodeId) ?? []), stretch]);
    }
  }
}

/** Joins stretches of one kind that meet anywhere but at a junction. */
export function joinBetweenJunctions(
  stretches: readonly Stretch[],
  isJunction: (nodeId: number) => boolean,
): Stretch[] {
  const graph = new StretchGraph(stretches);

  // A Set's iterator skips the stretches that a join removes, and visits those that it adds.
  for (const stretch of graph.stretches) {
    const next = graph
      .findNeighbors(stretch)
      .find(({ neighbor, nodeId }) => neighbor.kind === stretch.kind && !isJunction(nodeId));
    if (next) graph.joinStretches(stretch, next.neighbor, next.nodeId);
  }

  return [...graph.stretches];
}

/** Joins each short stretch to the neighbour that continues it best. One that has no neighbour stays as it is. */
export function mergeShortStretches(stretches: readonly Stretch[]): Stretch[] {
  const graph = new StretchGraph(stretches);

  // Those with the fewest neighbours choose first, before other merges take them.
  const queue = stretches
    .filter(({ lengthM }) => lengthM < MIN_STRETCH_LENGTH_M)
    .sort((first, second) => graph.findNeighbors(first).length - graph.findNeighbors(second).length);

  for (const queued of queue) {
    let stretch = queued;

    while (graph.stretches.has(stretch) && stretch.lengthM < MIN_STRETCH_LENGTH_M) {
      const best = findBestContinuation(graph, stretch);
      if (!best) break;
      stretch = graph.joinStretches(stretch, best.neighbor, best.nodeId);
    }
  }

  return [...graph.stretches];
}

function findBestContinuation(graph: StretchGraph, stretch: Stretch) {
  const candidates = graph.findNeighbors(stretch).map(({ neighbor, nodeId }) => {
    const angleDeg = getBearingChangeDeg(
      getDepartureBearingDeg(stretch, nodeId),
      getDepartureBearingDeg(neighbor, nodeId),
    );
    const penaltyDeg = neighbor.kind === stretch.kind ? 0 : OTHER_KIND_PENALTY_DEG;

    return { neighbor, nodeId, costDeg: 180 - Math.abs(angleDeg) + penaltyDeg };
  });

  return candidates.sort((first, second) => first.costDeg - second.costDeg).at(0);
}

function getDepartureBearingDeg(stretch: Stretch, nodeId: number): number {
  const { coordinates } = orientFromNode(stretch, nodeId);

  return getBearingDeg(coordinates[0], getCoordinateAtDistance(measureLine(coordinates), BEARING_DISTANCE_M));
}

function getEndNodeIds({ startNodeId, endNodeId }: Stretch): number[] {
  return [startNodeId, endNodeId].filter((nodeId) => nodeId !== null);
}

function orientFromNode(stretch: Stretch, nodeId: number): Stretch {
  return stretch.startNodeId === nodeId ? stretch : reverseStretch(stretch);
}

function reverseStretch(stretch: Stretch): Stretch {
  const { coordinates, startNodeId, endNodeId } = stretch;

  return { ...stretch, coordinates: [...coordinates].reverse(), startNodeId: endNodeId, endNodeId: startNodeId };
}
