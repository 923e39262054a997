import { createLineString, roundCoordinate } from '@/domain/geo/line';
import { simplifyLine } from '@/domain/geo/simplifyLine';
import type { RouteLine, Turn, VertexRange } from '@/domain/walks/types';

/** Well under the 5 m within which a stile or gate counts as on the walk. */
export const LINE_TOLERANCE_M = 1.5;

interface RouteLineWithTurns extends RouteLine {
  turns: Turn[];
}

/** Retains the vertex of every turn and both ends of every off-path range, and updates their indexes. */
export function simplifyRoute({ geometry, offPathRanges, turns }: RouteLineWithTurns): RouteLineWithTurns {
  const vertices = geometry.coordinates.map(([longitude, latitude], index) => [longitude, latitude, index] as const);
  const fixedIndexes = [
    ...new Set([0, ...turns.map((turn) => turn.index), ...offPathRanges.flat(), vertices.length - 1]),
  ];
  fixedIndexes.sort((first, second) => first - second);

  const retainedIndexes = [0];
  for (let sectionIndex = 1; sectionIndex < fixedIndexes.length; sectionIndex++) {
    const sectionVertices = vertices.slice(fixedIndexes[sectionIndex - 1], fixedIndexes[sectionIndex] + 1);
    for (const [, , index] of simplifyLine(sectionVertices, LINE_TOLERANCE_M).slice(1)) retainedIndexes.push(index);
  }

  const getNewIndex = (index: number) => retainedIndexes.indexOf(index);

  return {
    geometry: createLineString(retainedIndexes.map((index) => roundCoordinate(geometry.coordinates[index]))),
    offPathRanges: offPathRanges.map(([start, end]): VertexRange => [getNewIndex(start), getNewIndex(end)]),
    turns: turns.map((turn) => ({ ...turn, index: getNewIndex(turn.index) })),
  };
}
