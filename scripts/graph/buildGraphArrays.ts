import Flatbush from 'flatbush';

import { roundCoordinate } from '@/domain/geo/line';
import { projectLine } from '@/domain/geo/planarLine';
import { createPointIndex } from '@/domain/geo/pointIndex';
import type { Coordinate } from '@/domain/geo/types';
import { isJunction, MICRODEGREES_PER_DEGREE, type PathGraphArrays } from '@/domain/routing/pathGraph';
import { getDrawingCostFactor, WAY_KINDS, type WayKind } from '@/domain/routing/ways';
import type { NodedLine } from '@/scripts/sources/types';

import { computeLandmarkCosts } from './landmarkCosts';

/** A junction takes the name of the nearest spot within this distance. */
const SPOT_RADIUS_M = 40;

/** Half of Flatbush's default: the app's queries are small, and a narrower tree tests fewer boxes for them. */
const EDGE_TREE_NODE_SIZE = 8;

/** A line that meets others only at its ends. */
export interface SourceEdge extends NodedLine {
  kind: WayKind;
  isRightOfWay: boolean;
  name?: string;
}

export interface NamedSpot {
  name: string;
  point: Coordinate;
}

/** The running totals of counts, starting with 0. */
function createOffsets(counts: readonly number[]): Uint32Array {
  const offsets = new Uint32Array(counts.length + 1);
  counts.forEach((count, index) => (offsets[index + 1] = offsets[index] + count));

  return offsets;
}

function buildGeometry(edges: readonly SourceEdge[]) {
  const edgeVertexOffsets = createOffsets(edges.map((edge) => edge.coordinates.length));
  const vertexLongitudes = new Int32Array(edgeVertexOffsets[edges.length]);
  const vertexLatitudes = new Int32Array(edgeVertexOffsets[edges.length]);
  const edgeLengthsM = new Float32Array(edges.length);
  const edgeTree = new Flatbush(edges.length, EDGE_TREE_NODE_SIZE, Float32Array);

  for (const [edgeIndex, edge] of edges.entries()) {
    const vertices = edge.coordinates.map(roundCoordinate);
    const { xs, ys, minX, minY, maxX, maxY } = projectLine(vertices);

    vertices.forEach(([longitude, latitude], index) => {
      vertexLongitudes[edgeVertexOffsets[edgeIndex] + index] = Math.round(longitude * MICRODEGREES_PER_DEGREE);
      vertexLatitudes[edgeVertexOffsets[edgeIndex] + index] = Math.round(latitude * MICRODEGREES_PER_DEGREE);
    });

    for (let index = 1; index < xs.length; index++) {
      edgeLengthsM[edgeIndex] += Math.hypot(xs[index] - xs[index - 1], ys[index] - ys[index - 1]);
    }
    edgeTree.add(minX, minY, maxX, maxY);
  }
  edgeTree.finish();

  return {
    vertexLongitudes,
    vertexLatitudes,
    edgeVertexOffsets,
    edgeLengthsM,
    edgeTreeBytes: new Uint8Array(edgeTree.data),
  };
}

function buildTopology(edges: readonly SourceEdge[]) {
  const nodesById = new Map<number, { index: number; point: Coordinate; arcs: number[] }>();

  const arcStartNodes = new Uint32Array(2 * edges.length).map((_, arc) => {
    const { nodeIds, coordinates } = edges[arc >> 1];
    const vertexIndex = arc % 2 === 0 ? 0 : nodeIds.length - 1;
    const nodeId = nodeIds[vertexIndex];

    const node = nodesById.get(nodeId) ?? { index: nodesById.size, point: coordinates[vertexIndex], arcs: [] };
    nodesById.set(nodeId, node);
    node.arcs.push(arc);

    return node.index;
  });
  const nodes = [...nodesById.values()];

  return {
    arcStartNodes,
    nodeArcs: Uint32Array.from(nodes.flatMap((node) => node.arcs)),
    nodeArcOffsets: createOffsets(nodes.map((node) => node.arcs.length)),
    nodePoints: nodes.map((node) => node.point),
  };
}

/** One name for each node, empty unless it is a junction at a spot. */
function findNodeNames(topology: ReturnType<typeof buildTopology>, spots: readonly NamedSpot[]): string[] {
  const { nodePoints } = topology;
  const spotIndex = createPointIndex(spots);

  return nodePoints.map(
    (point, node) => (isJunction(topology, node) && spotIndex.findNearest(point, SPOT_RADIUS_M)?.name) || '',
  );
}

function buildNameTable(edgeNames: readonly string[], nodeNames: readonly string[]) {
  const names = [...new Set(['', ...edgeNames, ...nodeNames])];
  const indexesByName = new Map(names.map((name, index) => [name, index]));
  const getNameIndex = (name: string) => indexesByName.get(name) as number;

  return {
    edgeNameIndexes: Uint32Array.from(edgeNames, getNameIndex),
    nodeNameIndexes: Uint32Array.from(nodeNames, getNameIndex),
    nameCharacters: Uint16Array.from(names.join('').split(''), (character) => character.charCodeAt(0)),
    nameOffsets: createOffsets(names.map((name) => name.length)),
  };
}

export function buildGraphArrays(edges: readonly SourceEdge[], spots: readonly NamedSpot[]): PathGraphArrays {
  if (edges.length === 0) throw new RangeError('edges is empty: the sources hold no walkable way');

  const geometry = buildGeometry(edges);
  const topology = buildTopology(edges);
  const { nodePoints, ...adjacency } = topology;
  const edgeCosts = Float32Array.from(
    edges,
    ({ kind, isRightOfWay }, index) => geometry.edgeLengthsM[index] * getDrawingCostFactor(kind, isRightOfWay),
  );
  const edgeNames = edges.map((edge) => edge.name ?? '');

  return {
    ...geometry,
    ...adjacency,
    ...buildNameTable(edgeNames, findNodeNames(topology, spots)),
    edgeCosts,
    edgeKindIndexes: Uint8Array.from(edges, (edge) => WAY_KINDS.indexOf(edge.kind)),
    landmarkCosts: computeLandmarkCosts({ ...adjacency, edgeCosts }, nodePoints),
  };
}
