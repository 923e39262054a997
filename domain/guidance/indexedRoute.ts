import { createIndexedLine, type IndexedLine } from '@/domain/geo/indexedLine';
import type { Route, TurnDirection } from '@/domain/walks/types';

export type TurnArrow = TurnDirection | 'turn back' | 'finish';

export interface IndexedTurn {
  distanceAlongM: number;
  arrow: TurnArrow;
  text: string;
}

/** A route prepared for guidance. */
export interface IndexedRoute {
  /** A loop's line has one more segment, from its end to its start, for a walker who joins it part of the way round. */
  line: IndexedLine;
  /** Excludes a loop's closing segment. */
  lengthM: number;
  isLoop: boolean;
  /** In walking order. */
  turns: IndexedTurn[];
}

export function createIndexedRoute(route: Pick<Route, 'geometry' | 'circular' | 'turns'>): IndexedRoute {
  const { coordinates } = route.geometry;
  const line = createIndexedLine(route.circular ? coordinates.concat([coordinates[0]]) : coordinates);

  return {
    line,
    lengthM: line.vertexDistancesM[coordinates.length - 1],
    isLoop: route.circular,
    turns: route.turns.map(({ index, direction, isUTurn, text }) => ({
      distanceAlongM: line.vertexDistancesM[index],
      arrow: isUTurn ? 'turn back' : direction,
      text,
    })),
  };
}
