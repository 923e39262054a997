import { areCoordinatesEqual } from '@/domain/geo/line';
import type { Coordinate } from '@/domain/geo/types';

import { getVertexCoordinate, type PathGraph } from './pathGraph';
import { getPositionCoordinate, type PathPosition } from './pathPositions';

/** A walk along the graph, which may start and end in the middle of an edge. */
export interface PathLeg {
  from: PathPosition;
  to: PathPosition;
  /** In order of travel. The first contains from and the last contains to. */
  arcs: number[];
}

export function getEdgeCoordinates(graph: PathGraph, edgeIndex: number): Coordinate[] {
  const firstVertex = graph.edgeVertexOffsets[edgeIndex];
  const vertexCount = graph.edgeVertexOffsets[edgeIndex + 1] - firstVertex;

  return Array.from({ length: vertexCount }, (_, index) => getVertexCoordinate(graph, firstVertex + index));
}

/** No two consecutive coordinates are equal, so a leg of no length has one coordinate. */
export function getLegCoordinates(graph: PathGraph, { from, to, arcs }: PathLeg): Coordinate[] {
  const { edgeVertexOffsets } = graph;
  let lastCoordinate = getPositionCoordinate(from);
  const coordinates = [lastCoordinate];

  function appendPoint(coordinate: Coordinate): void {
    if (!areCoordinatesEqual(coordinate, lastCoordinate)) coordinates.push(coordinate);
    lastCoordinate = coordinate;
  }

  for (let arcIndex = 0; arcIndex < arcs.length; arcIndex++) {
    const arc = arcs[arcIndex];
    const isFirstArc = arcIndex === 0;
    const isLastArc = arcIndex === arcs.length - 1;
    const firstEdgeVertex = edgeVertexOffsets[arc >> 1];
    const lastEdgeVertex = edgeVertexOffsets[(arc >> 1) + 1] - 1;

    if (arc % 2 === 0) {
      const startVertex = (isFirstArc ? from.vertexIndex : firstEdgeVertex) + 1;
      const endVertex = isLastArc ? to.vertexIndex : lastEdgeVertex;
      for (let vertex = startVertex; vertex <= endVertex; vertex++) appendPoint(getVertexCoordinate(graph, vertex));
    } else {
      const startVertex = isFirstArc ? from.vertexIndex : lastEdgeVertex - 1;
      const endVertex = isLastArc ? to.vertexIndex + 1 : firstEdgeVertex;
      for (let vertex = startVertex; vertex >= endVertex; vertex--) appendPoint(getVertexCoordinate(graph, vertex));
    }
  }
  appendPoint(getPositionCoordinate(to));

  return coordinates;
}

export function getLegLengthM(graph: PathGraph, { from, to, arcs }: PathLeg): number {
  return arcs.reduce((lengthM, arc, arcIndex) => {
    const startFraction = arcIndex === 0 ? from.edgeFraction : arc % 2;
    const endFraction = arcIndex === arcs.length - 1 ? to.edgeFraction : 1 - (arc % 2);

    return lengthM + graph.edgeLengthsM[arc >> 1] * Math.abs(endFraction - startFraction);
  }, 0);
}
