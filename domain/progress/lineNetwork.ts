import Flatbush from 'flatbush';

import { measureLine, splitLine } from '@/domain/geo/line';
import { findNearestPosition, projectLine, type PlanarBox, type PlanarLine } from '@/domain/geo/planarLine';
import type { Coordinate, LineString } from '@/domain/geo/types';

/** Short enough that a section's bounding box is tight, and long enough that most rights of way are one section. */
export const SECTION_SEGMENT_COUNT = 24;

/** A right of way or a badge route. */
export interface NetworkLine {
  id: string;
  geometry: LineString;
  lengthM: number;
}

export interface LineSection<Line extends NetworkLine> {
  line: Line;
  firstVertexIndex: number;
  planarLine: PlanarLine;
}

/** Lines, indexed for proximity queries. */
export interface LineNetwork<Line extends NetworkLine> {
  /** The sections whose bounding box is within marginM of box. */
  findSections(box: PlanarBox, marginM: number): LineSection<Line>[];
  /** Measured on first use, because a walker comes near few of the lines. */
  getVertexDistancesM(line: Line): Float64Array;
}

export function createLineSections<Line extends NetworkLine>(line: Line): LineSection<Line>[] {
  return splitLine(line.geometry.coordinates, SECTION_SEGMENT_COUNT).map((coordinates, sectionIndex) => ({
    line,
    firstVertexIndex: sectionIndex * SECTION_SEGMENT_COUNT,
    planarLine: projectLine(coordinates),
  }));
}

export function createLineNetwork<Line extends NetworkLine>(sections: readonly LineSection<Line>[]): LineNetwork<Line> {
  // Flatbush rejects an empty index.
  const tree = sections.length > 0 ? new Flatbush(sections.length) : null;
  for (const { planarLine } of sections) tree?.add(planarLine.minX, planarLine.minY, planarLine.maxX, planarLine.maxY);
  tree?.finish();

  const distancesByLine = new Map<Line, Float64Array>();

  return {
    findSections({ minX, minY, maxX, maxY }, marginM) {
      const indexes = tree?.search(minX - marginM, minY - marginM, maxX + marginM, maxY + marginM) ?? [];

      return indexes.map((index) => sections[index]);
    },

    getVertexDistancesM(line) {
      const distancesM = distancesByLine.get(line) ?? measureLine(line.geometry.coordinates).vertexDistancesM;
      distancesByLine.set(line, distancesM);

      return distancesM;
    },
  };
}

export function findNearestLine<Line extends NetworkLine>(
  network: LineNetwork<Line>,
  point: Coordinate,
  radiusM: number,
): Line | null {
  const candidates = network
    .findSections(projectLine([point]), radiusM)
    .map(({ line, planarLine }) => ({ line, distanceM: findNearestPosition(planarLine, point).distanceM }))
    .filter(({ distanceM }) => distanceM <= radiusM)
    .sort((first, second) => first.distanceM - second.distanceM);

  return candidates[0]?.line ?? null;
}
