import { getPlanarDistanceM } from '@/domain/geo/planar';
import { createPointIndex } from '@/domain/geo/pointIndex';
import type { Coordinate } from '@/domain/geo/types';
import { createPolygonIndex } from '@/scripts/sources/polygonIndex';
import type { Rings } from '@/scripts/sources/types';

export interface ParkIndex {
  containsPoint(point: Coordinate): boolean;
  /** 0 inside the park; otherwise the distance to the nearest vertex of its boundary. */
  getParkDistanceM(point: Coordinate): number;
}

export function createParkIndex(parkBoundary: Rings): ParkIndex {
  const { containsPoint } = createPolygonIndex([parkBoundary]);
  const vertices = createPointIndex(parkBoundary.flat().map((point) => ({ point })));

  function getParkDistanceM(point: Coordinate): number {
    if (containsPoint(point)) return 0;

    const nearestVertex = vertices.findNearest(point, Infinity);
    return nearestVertex ? getPlanarDistanceM(point, nearestVertex.point) : Infinity;
  }

  return { containsPoint, getParkDistanceM };
}
