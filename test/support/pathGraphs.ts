import type { Coordinate } from '@/domain/geo/types';
import { decodePathGraph, encodePathGraph, type PathGraph } from '@/domain/routing/pathGraph';
import { buildGraphArrays, type NamedSpot, type SourceEdge } from '@/scripts/graph/buildGraphArrays';
import { splitWays } from '@/scripts/graph/splitWays';

import { createPoints } from './coordinates';

/** Bare coordinates are an unnamed public footpath. Ways are joined where they have an identical coordinate. */
export type TestWay = Coordinate[] | (Pick<SourceEdge, 'coordinates' | 'kind' | 'name'> & { isRightOfWay?: boolean });

/** A graph cannot be empty, so the default has one path, 36 km from the origin of createPoint. */
const DISTANT_WAYS = [createPoints([-20_000, -30_000], [-20_000, -30_100])];

export function createPathGraphBytes(ways: TestWay[] = DISTANT_WAYS, spots: NamedSpot[] = []): Uint8Array {
  const nodeIdsByCoordinate = new Map<string, number>();

  function getNodeId(coordinate: Coordinate): number {
    const nodeId = nodeIdsByCoordinate.get(coordinate.join()) ?? nodeIdsByCoordinate.size;
    nodeIdsByCoordinate.set(coordinate.join(), nodeId);

    return nodeId;
  }

  function createSourceEdge(way: TestWay): SourceEdge {
    if (Array.isArray(way)) return createSourceEdge({ coordinates: way, kind: 'path', isRightOfWay: true });

    return { isRightOfWay: false, ...way, nodeIds: way.coordinates.map(getNodeId) };
  }

  return encodePathGraph(buildGraphArrays(splitWays(ways.map(createSourceEdge)), spots));
}

export function createPathGraph(ways?: TestWay[], spots?: NamedSpot[]): PathGraph {
  return decodePathGraph(createPathGraphBytes(ways, spots));
}
