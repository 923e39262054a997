import type { EventDefinition, WalkDefinition } from '@/data/walks/types';
import { interpolateCoordinate, measureLine } from '@/domain/geo/line';
import { splitIntoRuns } from '@/domain/util/splitIntoRuns';
import type { RouteLine } from '@/domain/walks/types';
import type { StageContext } from '@/scripts/build/types';
import { PATH_GRAPH_DATASET, SUMMITS_DATASET } from '@/services/parkDatasets';

import { createGroundIndex, type GroundSources } from './groundIndex';
import { findHikingRouteLine } from './hikingRouteLine';
import { linkSections, routeWaypoints } from './routeWaypoints';
import { findWalkFaults, type RoutedWalk } from './walkFaults';
import { createWalkRouter } from './walkRouter';
import { resolveItinerary } from './waypoints';

const MAX_EVENT_LENGTH_ERROR = 0.05;

type LineBuilderContext = Pick<StageContext, 'isSample' | 'parkData' | 'reportWarning'> & {
  loadSources(): Promise<GroundSources>;
};

/** Each function reports a faulty definition as a warning, and returns null for it. */
export interface LineBuilder {
  buildWalkLine(definition: WalkDefinition): RouteLine | null;
  buildEventLine(definition: EventDefinition): RouteLine | null;
  buildHikingRouteLine(routeName: string, definition: WalkDefinition): RouteLine | null;
}

export async function createLineBuilder(context: LineBuilderContext): Promise<LineBuilder> {
  const sources = await context.loadSources();
  const summits = await context.parkData.loadDataset(SUMMITS_DATASET);
  const ground = createGroundIndex(sources, summits);
  const router = createWalkRouter(await context.parkData.loadDataset(PATH_GRAPH_DATASET), ground);

  function reportOmission(definition: WalkDefinition, faults: string[]): null {
    context.reportWarning(`Omitted the line of "${definition.id}": ${faults.join('; ')}`);

    return null;
  }

  function buildRoutedLine(definition: WalkDefinition, findFaults: (walk: RoutedWalk) => string[]): RouteLine | null {
    const waypoints = resolveItinerary(definition);
    const result = routeWaypoints(waypoints, router);
    if (!result.ok) return reportOmission(definition, [result.fault]);

    // The sample's paths and terrain are generated, so a fault in them says nothing about a definition.
    const faults = context.isSample ? [] : findFaults({ line: result.line, waypoints });

    return faults.length > 0 ? reportOmission(definition, faults) : result.line;
  }

  return {
    buildWalkLine: (definition) => buildRoutedLine(definition, (walk) => findWalkFaults(walk, ground, summits)),

    buildEventLine: (definition) =>
      buildRoutedLine(definition, (walk) => [
        ...findWalkFaults(walk, ground, summits),
        ...findLengthFaults(walk.line, definition.publishedLengthM),
      ]),

    buildHikingRouteLine(routeName, definition) {
      const coordinates = findHikingRouteLine(sources.hikingRoutes, routeName, definition);
      if (!coordinates) {
        return reportOmission(definition, [`no hiking route named "${routeName}" joins its start and finish`]);
      }

      // A gap between the relation's members is a segment with no way beneath it.
      return linkSections(
        splitIntoRuns(coordinates, (from, to) => !ground.findHighwayTags(interpolateCoordinate(from, to, 0.5))),
      );
    },
  };
}

function findLengthFaults({ geometry }: RouteLine, publishedLengthM: number): string[] {
  const { lengthM } = measureLine(geometry.coordinates);
  if (Math.abs(lengthM / publishedLengthM - 1) <= MAX_EVENT_LENGTH_ERROR) return [];

  const limit = `${MAX_EVENT_LENGTH_ERROR * 100}%`;
  return [`lengthM ${Math.round(lengthM)} is not within ${limit} of publishedLengthM ${publishedLengthM}`];
}
