import { areCoordinatesEqual } from '@/domain/geo/line';
import type { Coordinate } from '@/domain/geo/types';

import { getVertexCoordinate, MICRODEGREES_PER_DEGREE, type PathGraph } from './pathGraph';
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
  const coordinates = [getPositionCoordinate(from)];

  arcs.forEach((arc, arcIndex) => {
    const isFirstArc = arcIndex === 0;
    const isLastArc = arcIndex === arcs.length - 1;
    const firstEdgeVertex = edgeVertexOffsets[arc >> 1];
    const lastEdgeVertex = edgeVertexOffsets[(arc >> 1) + 1] - 1;

    if (arc % 2 === 0) {
      const startVertex = isFirstArc ? from.vertexIndex : firstEdgeVertex;
      appendVertices(coordinates, graph, startVertex, isLastArc ? to.vertexIndex : lastEdgeVertex);
    } else {
      const startVertex = isFirstArc ? from.vertexIndex + 1 : lastEdgeVertex;
      appendVertices(coordinates, graph, startVertex, isLastArc ? to.vertexIndex + 1 : firstEdgeVertex);
    }
  });

  const endPoint = getPositionCoordinate(to);
  if (!areCoordinatesEqual(endPoint, coordinates[coordinates.length - 1])) coordinates.push(endPoint);

  return coordinates;
}

/** Appends the vertices after startVertex, up or down to endVertex. Helpers are inlined: calls are slow on Hermes. */
function appendVertices(coordinates: Coordinate[], graph: PathGraph, startVertex: number, endVertex: number): void {
  const { vertexLongitudes, vertexLatitudes } = graph;
  const step = endVertex > startVertex ? 1 : -1;

  for (let vertex = startVertex + step; vertex !== endVertex + step; vertex += step) {
    const longitude = vertexLongitudes[vertex] / MICRODEGREES_PER_DEGREE;
    const latitude = vertexLatitudes[vertex] / MICRODEGREES_PER_DEGREE;
    const previous = coordinates[coordinates.length - 1];

    if (longitude !== previous[0] || latitude !== previous[1]) coordinates.push([longitude, latitude]);
  }
}

export function getLegLengthM(graph: PathGraph, { from, to, arcs }: PathLeg): number {
  return arcs.reduce((lengthM, arc, arcIndex) => {
    const startFraction = arcIndex === 0 ? from.edgeFraction : arc % 2;
    const endFraction = arcIndex === arcs.length - 1 ? to.edgeFraction : 1 - (arc % 2);

    return lengthM + graph.edgeLengthsM[arc >> 1] * Math.abs(endFraction - startFraction);
  }, 0);
}
