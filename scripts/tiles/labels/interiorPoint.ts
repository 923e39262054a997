import { getBounds } from '@/domain/geo/bounds';
import { getPlanarDistanceM } from '@/domain/geo/planar';
import type { Coordinate } from '@/domain/geo/types';
import { createPolygonIndex } from '@/scripts/sources/polygonIndex';
import type { Rings } from '@/scripts/sources/types';

const SAMPLES_PER_AXIS = 24;

/** Roughly the point farthest from the edge of rings. The centroid of a forked reservoir is on dry land. */
export function findInteriorPoint(rings: Rings): Coordinate {
  const vertices = rings.flat();
  const { west, south, east, north } = getBounds(vertices);
  const polygon = createPolygonIndex([rings]);
  let best = { point: vertices[0], clearanceM: 0 };

  for (let row = 0.5; row < SAMPLES_PER_AXIS; row++) {
    for (let column = 0.5; column < SAMPLES_PER_AXIS; column++) {
      const point: Coordinate = [
        west + ((east - west) * column) / SAMPLES_PER_AXIS,
        south + ((north - south) * row) / SAMPLES_PER_AXIS,
      ];
      const clearanceM = polygon.containsPoint(point) ? getClearanceM(point, vertices) : 0;
      if (clearanceM > best.clearanceM) best = { point, clearanceM };
    }
  }

  return best.point;
}

function getClearanceM(point: Coordinate, vertices: Coordinate[]): number {
  return vertices.reduce((minimumM, vertex) => Math.min(minimumM, getPlanarDistanceM(point, vertex)), Infinity);
}
