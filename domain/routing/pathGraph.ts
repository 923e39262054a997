import Flatbush from 'flatbush';

import type { Coordinate } from '@/domain/geo/types';

import { WAY_KINDS, type WayKind } from './ways';

export const MICRODEGREES_PER_DEGREE = 1e6;

/**
 * The walkable ways as an undirected graph. An edge is a polyline between two nodes. Edge e has two arcs, one for each
 * direction of travel: arc 2e follows the order of its vertices, and arc 2e + 1 opposes it.
 * An array of offsets has one more element than there are items: item i spans offsets[i] up to offsets[i + 1].
 */
export interface PathGraphArrays {
  /** In microdegrees, edge by edge. */
  vertexLongitudes: Int32Array;
  vertexLatitudes: Int32Array;
  edgeVertexOffsets: Uint32Array;
  edgeLengthsM: Float32Array;
  /** The length multiplied by getDrawingCostFactor. */
  edgeCosts: Float32Array;
  /** Indexes of WAY_KINDS. */
  edgeKindIndexes: Uint8Array;
  edgeNameIndexes: Uint32Array;
  arcStartNodes: Uint32Array;
  /** The arcs that leave each node, node by node. */
  nodeArcs: Uint32Array;
  nodeArcOffsets: Uint32Array;
  nodeNameIndexes: Uint32Array;
  /** Each node's least cost to each landmark; see landmarks.ts. */
  landmarkCosts: Uint16Array;
  /** UTF-16 code units. Name 0 is empty. */
  nameCharacters: Uint16Array;
  nameOffsets: Uint32Array;
  edgeTreeBytes: Uint8Array;
}

export interface PathGraph extends PathGraphArrays {
  nodeCount: number;
  edgeCount: number;
  /** The edges' bounding boxes, in the planar projection. */
  edgeTree: Flatbush;
}

export interface PathWay {
  kind: WayKind;
  name: string | null;
}

/** The file's sections, in order. */
const SECTION_TYPES = {
  vertexLongitudes: Int32Array,
  vertexLatitudes: Int32Array,
  edgeVertexOffsets: Uint32Array,
  edgeLengthsM: Float32Array,
  edgeCosts: Float32Array,
  edgeKindIndexes: Uint8Array,
  edgeNameIndexes: Uint32Array,
  arcStartNodes: Uint32Array,
  nodeArcs: Uint32Array,
  nodeArcOffsets: Uint32Array,
  nodeNameIndexes: Uint32Array,
  landmarkCosts: Uint16Array,
  nameCharacters: Uint16Array,
  nameOffsets: Uint32Array,
  edgeTreeBytes: Uint8Array,
} satisfies Record<keyof PathGraphArrays, unknown>;

const SECTION_NAMES = Object.keys(SECTION_TYPES) as (keyof PathGraphArrays)[];

/** "GPG2" in little-endian ASCII. The digit is the format version. */
const FILE_SIGNATURE = 0x32475047;

/** The header is 32-bit words: the signature, then the element count of each section. */
const HEADER_WORD_COUNT = 1 + SECTION_NAMES.length;
const HEADER_BYTE_LENGTH = HEADER_WORD_COUNT * Uint32Array.BYTES_PER_ELEMENT;

/** Flatbush.from requires it, and it satisfies every typed array. */
const SECTION_ALIGNMENT_BYTES = 8;

function getFileLayout(elementCounts: ArrayLike<number>) {
  let byteLength = HEADER_BYTE_LENGTH;

  const sections = SECTION_NAMES.map((name, index) => {
    const byteOffset = Math.ceil(byteLength / SECTION_ALIGNMENT_BYTES) * SECTION_ALIGNMENT_BYTES;
    byteLength = byteOffset + elementCounts[index] * SECTION_TYPES[name].BYTES_PER_ELEMENT;

    return { name, byteOffset, elementCount: elementCounts[index] };
  });

  return { sections, byteLength };
}

export function encodePathGraph(arrays: PathGraphArrays): Uint8Array {
  const elementCounts = SECTION_NAMES.map((name) => arrays[name].length);
  const { sections, byteLength } = getFileLayout(elementCounts);
  const buffer = new ArrayBuffer(byteLength);

  new Uint32Array(buffer, 0, HEADER_WORD_COUNT).set([FILE_SIGNATURE, ...elementCounts]);
  for (const { name, byteOffset, elementCount } of sections) {
    new SECTION_TYPES[name](buffer, byteOffset, elementCount).set(arrays[name]);
  }

  return new Uint8Array(buffer);
}

/** Creates views of bytes, so its time does not depend on the size of the graph. */
export function decodePathGraph(bytes: Uint8Array): PathGraph {
  if (bytes.byteOffset !== 0) return decodePathGraph(new Uint8Array(bytes));

  const buffer = bytes.buffer as ArrayBuffer;
  const header = bytes.byteLength >= HEADER_BYTE_LENGTH ? new Uint32Array(buffer, 0, HEADER_WORD_COUNT) : null;
  if (header?.[0] !== FILE_SIGNATURE) throw new Error('bytes does not start with the path graph signature');

  const { sections, byteLength } = getFileLayout(header.subarray(1));
  if (bytes.byteLength !== byteLength) {
    throw new RangeError(`bytes.byteLength ${bytes.byteLength} differs from the path graph header's ${byteLength}`);
  }

  const views = sections.map(({ name, byteOffset, elementCount }) => [
    name,
    new SECTION_TYPES[name](buffer, byteOffset, elementCount),
  ]);
  const arrays: PathGraphArrays = Object.fromEntries(views);

  return {
    ...arrays,
    nodeCount: arrays.nodeArcOffsets.length - 1,
    edgeCount: arrays.edgeLengthsM.length,
    edgeTree: Flatbush.from(buffer, arrays.edgeTreeBytes.byteOffset),
  };
}

export function getVertexCoordinate({ vertexLongitudes, vertexLatitudes }: PathGraph, vertexIndex: number): Coordinate {
  return [
    vertexLongitudes[vertexIndex] / MICRODEGREES_PER_DEGREE,
    vertexLatitudes[vertexIndex] / MICRODEGREES_PER_DEGREE,
  ];
}

function getName({ nameCharacters, nameOffsets }: PathGraph, nameIndex: number): string | null {
  return String.fromCharCode(...nameCharacters.subarray(nameOffsets[nameIndex], nameOffsets[nameIndex + 1])) || null;
}

export function getEdgeWay(graph: PathGraph, edgeIndex: number): PathWay {
  return { kind: WAY_KINDS[graph.edgeKindIndexes[edgeIndex]], name: getName(graph, graph.edgeNameIndexes[edgeIndex]) };
}

/** The name of the pass, summit or other spot at a junction. */
export function getNodeName(graph: PathGraph, nodeIndex: number): string | null {
  return getName(graph, graph.nodeNameIndexes[nodeIndex]);
}

/** Every edge within radiusM of a planar point, and some others whose bounding boxes are. */
export function findNearbyEdges(graph: PathGraph, x: number, y: number, radiusM: number): number[] {
  return graph.edgeTree.search(x - radiusM, y - radiusM, x + radiusM, y + radiusM);
}

export function isJunction({ nodeArcOffsets }: Pick<PathGraph, 'nodeArcOffsets'>, nodeIndex: number): boolean {
  return nodeArcOffsets[nodeIndex + 1] - nodeArcOffsets[nodeIndex] >= 3;
}
