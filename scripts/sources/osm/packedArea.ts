import type { Coordinate } from '@/domain/geo/types';

import type { OsmArea, OsmTags, Rings } from '../types';

function packRing(ring: Coordinate[]): number[] {
  const values = new Array<number>(ring.length * 2);

  for (let index = 0; index < ring.length; index++) {
    values[index * 2] = ring[index][0];
    values[index * 2 + 1] = ring[index][1];
  }

  return values;
}

function unpackRing(values: number[]): Coordinate[] {
  const ring: Coordinate[] = [];
  for (let index = 0; index < values.length; index += 2) ring.push([values[index], values[index + 1]]);

  return ring;
}

/**
 * Stores each ring as a flat array of numbers: 16 bytes a vertex, against 72 for a Coordinate. The cities on the map
 * have up to a million buildings. Each read of rings allocates, so keep the area rather than its rings.
 */
export class PackedArea implements OsmArea {
  private readonly packedRings: number[][];

  constructor(
    readonly id: string,
    rings: Rings,
    readonly tags: OsmTags,
  ) {
    this.packedRings = rings.map(packRing);
  }

  get rings(): Rings {
    return this.packedRings.map(unpackRing);
  }
}
