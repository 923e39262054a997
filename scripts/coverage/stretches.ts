import { getCoordinateAtDistance, measureLine } from '@/domain/geo/line';
import { getBearingChangeDeg, getBearingDeg } from '@/domain/geo/spherical';
import type { RightOfWay } from '@/domain/park/types';
import { type Chain, ChainGraph, type ChainLink, orientFromNode } from '@/scripts/common/chains';

/** A track that crosses a path matches 50 m of it, which is 80% of any path shorter than this. */
export const MIN_STRETCH_LENGTH_M = 63;

const BEARING_DISTANCE_M = 20;
/** Exceeds any change of bearing, so that a neighbour of the same kind is always preferred. */
const OTHER_KIND_PENALTY_DEG = 360;

/** An end's node id is null where the park's boundary cuts the stretch. */
export interface Stretch extends Chain {
  kind: RightOfWay['kind'];
}

/** Joins each short stretch to the neighbour that continues it best. One that has no neighbour stays as it is. */
export function mergeShortStretches(stretches: readonly Stretch[]): Stretch[] {
  const graph = new ChainGraph(stretches);

  // Those with the fewest neighbours choose first, before other merges take them.
  const shortStretches = stretches
    .filter(isShortStretch)
    .sort((first, second) => graph.findLinks(first).length - graph.findLinks(second).length);

  for (let stretch of shortStretches) {
    while (graph.chains.has(stretch) && isShortStretch(stretch)) {
      const link = findBestLink(graph, stretch);
      if (!link) break;

      const longerStretch = getStretchLengthM(stretch) > getStretchLengthM(link.neighbour) ? stretch : link.neighbour;
      stretch = graph.joinPair(stretch, link, longerStretch);
    }
  }

  return [...graph.chains];
}

function getStretchLengthM({ coordinates }: Stretch): number {
  return measureLine(coordinates).lengthM;
}

function isShortStretch(stretch: Stretch): boolean {
  return getStretchLengthM(stretch) < MIN_STRETCH_LENGTH_M;
}

/** The link with the least change of bearing, to a neighbour of the same kind if there is one. */
function findBestLink(graph: ChainGraph<Stretch>, stretch: Stretch): ChainLink<Stretch> | undefined {
  function getCostDeg({ neighbour, nodeId }: ChainLink<Stretch>): number {
    const angleDeg = getBearingChangeDeg(
      getDepartureBearingDeg(stretch, nodeId),
      getDepartureBearingDeg(neighbour, nodeId),
    );

    return 180 - Math.abs(angleDeg) + (neighbour.kind === stretch.kind ? 0 : OTHER_KIND_PENALTY_DEG);
  }

  return graph
    .findLinks(stretch)
    .sort((first, second) => getCostDeg(first) - getCostDeg(second))
    .at(0);
}

function getDepartureBearingDeg(stretch: Stretch, nodeId: number): number {
  const { coordinates } = orientFromNode(stretch, nodeId);

  return getBearingDeg(coordinates[0], getCoordinateAtDistance(measureLine(coordinates), BEARING_DISTANCE_M));
}
