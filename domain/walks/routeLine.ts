import { createLineString, type MeasuredLine } from '@/domain/geo/line';
import { getDistanceM } from '@/domain/geo/spherical';
import type { Coordinate } from '@/domain/geo/types';

import type { RouteLine, VertexRange } from './types';

const CIRCULAR_GAP_M = 100;

export function isCircular(coordinates: readonly Coordinate[]): boolean {
  return getDistanceM(coordinates[0], coordinates[coordinates.length - 1]) <= CIRCULAR_GAP_M;
}

export function reverseRouteLine({ geometry, offPathRanges }: RouteLine): RouteLine {
  const lastIndex = geometry.coordinates.length - 1;

  return {
    geometry: createLineString([...geometry.coordinates].reverse()),
    offPathRanges: offPathRanges
      .map(([startIndex, endIndex]): VertexRange => [lastIndex - endIndex, lastIndex - startIndex])
      .reverse(),
  };
}

export function getOffPathLengthM({ vertexDistancesM }: MeasuredLine, offPathRanges: readonly VertexRange[]): number {
  return offPathRanges.reduce(
    (lengthM, [startIndex, endIndex]) => lengthM + vertexDistancesM[endIndex] - vertexDistancesM[startIndex],
    0,
  );
}
