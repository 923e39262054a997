import type { Coordinate } from '@/domain/geo/types';

const INITIAL_CAPACITY = 1024;
/** The id, longitude and latitude. */
const FIELD_COUNT = 3;

interface NodeTable {
  /** Nodes must be added in ascending order of id, as every published extract has them. */
  addNode(id: number, longitude: number, latitude: number): void;
  findCoordinate(id: number): Coordinate | undefined;
}

/** Positions of an extract's nodes, in one typed array: a Map of millions of entries takes five times the memory. */
export function createNodeTable(): NodeTable {
  let fields = new Float64Array(INITIAL_CAPACITY * FIELD_COUNT);
  let nodeCount = 0;
  let nextIndex = 0;

  function addNode(id: number, longitude: number, latitude: number): void {
    const offset = nodeCount * FIELD_COUNT;
    if (nodeCount > 0 && id < fields[offset - FIELD_COUNT]) {
      throw new Error(`node ${id} follows node ${fields[offset - FIELD_COUNT]}; sort the file with "osmium sort"`);
    }

    if (offset === fields.length) {
      const grownFields = new Float64Array(fields.length * 2);
      grownFields.set(fields);
      fields = grownFields;
    }

    fields[offset] = id;
    fields[offset + 1] = longitude;
    fields[offset + 2] = latitude;
    nodeCount++;
  }

  function searchIndex(id: number): number {
    let lowIndex = 0;
    let highIndex = nodeCount - 1;

    while (lowIndex <= highIndex) {
      const middleIndex = (lowIndex + highIndex) >>> 1;
      const middleId = fields[middleIndex * FIELD_COUNT];

      if (middleId === id) return middleIndex;
      if (middleId < id) lowIndex = middleIndex + 1;
      else highIndex = middleIndex - 1;
    }

    return -1;
  }

  function findCoordinate(id: number): Coordinate | undefined {
    // A way's nodes are usually created together, so most searches would end one index after the last.
    const index = nextIndex < nodeCount && fields[nextIndex * FIELD_COUNT] === id ? nextIndex : searchIndex(id);
    nextIndex = index + 1;

    return index === -1 ? undefined : [fields[index * FIELD_COUNT + 1], fields[index * FIELD_COUNT + 2]];
  }

  return { addNode, findCoordinate };
}
