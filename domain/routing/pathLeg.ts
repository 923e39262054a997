import { areCoordinatesEqual, roundCoordinate } from '@/domain/geo/line';
import { unprojectPoint } from '@/domain/geo/planar';
import type { Coordinate } from '@/domain/geo/types';

import type { PathGraph } from './pathGraph';
import { getPositionCoordinate, type PathPosition } from './pathPositions';

/** A walk along the graph, which may start and end in the middle of an edge. */
export interface PathLeg {
  from: PathPosition;
  to: PathPosition;
  /** In order of travel. The first contains from and the last contains to. */
  arcs: number[];
}

function getVertexCoordinate({ vertexXs, vertexYs }: PathGraph, vertexIndex: number): Coordinate {
  return roundCoordinate(unprojectPoint(vertexXs[vertexIndex], vertexYs[vertexIndex]));
}

export function getEdgeCoordinates(graph: PathGraph, edgeIndex: number): Coordinate[] {
  const firstVertex = graph.edgeVertexOffsets[edgeIndex];
  const vertexCount = graph.edgeVertexOffsets[edgeIndex + 1] - firstVertex;

  return Array.from({ length: vertexCount }, (_, index) => getVertexCoordinate(graph, firstVertex + index));
}

/** No two consecutive coordinates are equal, so a leg of no length has one coordinate. */
export function getLegCoordinates(graph: PathGraph, { from, to, arcs }: PathLeg): Coordinate[] {
  const coordinates = [getPositionCoordinate(from)];

  function appendCoordinate(coordinate: Coordinate): void {
    if (!areCoordinatesEqual(coordinate, coordinates[coordinates.length - 1])) coordinates.push(coordinate);
  }

  arcs.forEach((arc, arcIndex) => {
    const isFirstArc = arcIndex === 0;
    const isLastArc = arcIndex === arcs.length - 1;
    const firstEdgeVertex = graph.edgeVertexOffsets[arc >> 1];
    const lastEdgeVertex = graph.edgeVertexOffsets[(arc >> 1) + 1] - 1;

    if (arc % 2 === 0) {
      const startVertex = (isFirstArc ? from.vertexIndex : firstEdgeVertex) + 1;
      const endVertex = isLastArc ? to.vertexIndex : lastEdgeVertex;
      for (let vertex = startVertex; vertex <= endVertex; vertex++)
        appendCoordinate(getVertexCoordinate(graph, vertex));
    } else {
      const startVertex = isFirstArc ? from.vertexIndex : lastEdgeVertex - 1;
      const endVertex = isLastArc ? to.vertexIndex + 1 : firstEdgeVertex;
      for (let vertex = startVertex; vertex >= endVertex; vertex--)
        appendCoordinate(getVertexCoordinate(graph, vertex));
    }
  });
  appendCoordinate(getPositionCoordinate(to));

  return coordinates;
}

export function getLegLengthM(graph: PathGraph, { from, to, arcs }: PathLeg): number {
  return arcs.reduce((lengthM, arc, arcIndex) => {
    const startFraction = arcIndex === 0 ? from.edgeFraction : arc % 2;
    const endFraction = arcIndex === arcs.length - 1 ? to.edgeFraction : 1 - (arc % 2);

    return lengthM + graph.edgeLengthsM[arc >> 1] * Math.abs(endFraction - startFraction);
  }, 0);
}
