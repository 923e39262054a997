import { createLineString, removeRepeatedVertices } from '@/domain/geo/line';
import { getDistanceM } from '@/domain/geo/spherical';
import type { Coordinate } from '@/domain/geo/types';
import type { RouteLine, VertexRange } from '@/domain/walks/types';

import { appendWithoutSpur } from './spurs';

/** A tap or stroke that overshoots a junction by up to this leaves no spur once the next one turns there. */
const MAX_OVERSHOOT_M = 40;

/** Sections whose ends are closer than this meet without a straight link. */
export const JOIN_TOLERANCE_M = 1;

export type SnapFailure = 'noPath' | 'noConnection' | 'detour';

/** A stretch of a route that is wholly on paths or wholly off them. It may be a single point. */
export interface RouteSection {
  coordinates: Coordinate[];
  isOffPath: boolean;
  /** Why an off-path section that should have snapped did not. */
  failure?: SnapFailure;
}

/** A gap between two sections becomes a straight, off-path link. */
export function joinSections(sections: readonly RouteSection[]): RouteLine {
  const runs: RouteSection[] = [];

  function appendSection({ coordinates, isOffPath }: RouteSection): void {
    const lastRun = runs[runs.length - 1];

    if (lastRun?.isOffPath !== isOffPath) runs.push({ coordinates: [...coordinates], isOffPath });
    else appendWithoutSpur(lastRun.coordinates, coordinates, isOffPath ? 0 : MAX_OVERSHOOT_M);
  }

  let endPoint: Coordinate | null = null;
  for (const section of sections) {
    const startPoint = section.coordinates[0];
    if (endPoint && getDistanceM(endPoint, startPoint) > JOIN_TOLERANCE_M) {
      appendSection({ coordinates: [endPoint, startPoint], isOffPath: true });
    }

    appendSection(section);
    endPoint = section.coordinates[section.coordinates.length - 1];
  }

  return concatenateRuns(runs);
}

function concatenateRuns(runs: readonly RouteSection[]): RouteLine {
  const coordinates = runs.length > 0 ? [runs[0].coordinates[0]] : [];
  const offPathRanges: VertexRange[] = [];

  for (const run of runs) {
    const startIndex = coordinates.length - 1;
    for (const coordinate of removeRepeatedVertices(run.coordinates).slice(1)) coordinates.push(coordinate);

    if (run.isOffPath && coordinates.length - 1 > startIndex) offPathRanges.push([startIndex, coordinates.length - 1]);
  }

  return { geometry: createLineString(coordinates), offPathRanges };
}

export function splitIntoSections({ geometry: { coordinates }, offPathRanges }: RouteLine): RouteSection[] {
  const sections: RouteSection[] = [];
  let pathStartIndex = 0;

  for (const [startIndex, endIndex] of offPathRanges) {
    if (startIndex > pathStartIndex) {
      sections.push({ coordinates: coordinates.slice(pathStartIndex, startIndex + 1), isOffPath: false });
    }
    sections.push({ coordinates: coordinates.slice(startIndex, endIndex + 1), isOffPath: true });
    pathStartIndex = endIndex;
  }

  if (coordinates.length === 1 || pathStartIndex < coordinates.length - 1) {
    sections.push({ coordinates: coordinates.slice(pathStartIndex), isOffPath: false });
  }

  return sections;
}
