import {
  BOUNDARY_WALK,
  BOUNDARY_WALK_STAGES,
  CHATSWORTH_CHALLENGE,
  CHECKPOINT_EVENTS,
  LIMESTONE_WAY,
} from '@/data/badgeRoutes';
import { createLineString, measureLine, roundCoordinate } from '@/domain/geo/line';
import { simplifyLine } from '@/domain/geo/simplifyLine';
import type { Coordinate } from '@/domain/geo/types';
import type { BadgeRoute, RouteLine } from '@/domain/walks/types';
import type { StageContext } from '@/scripts/build/types';
import { writeJsonDataset } from '@/scripts/build/writeDataset';
import { BADGE_ROUTES_DATASET } from '@/services/parkDatasets';

import { createLineBuilder, type LineBuilder } from './lineBuilder';
import { LINE_TOLERANCE_M } from './simplifyRoute';

type BadgeRouteFacts = Pick<BadgeRoute, 'id' | 'name' | 'description' | 'stageNumber' | 'publishedLengthM'>;

export async function runBadgeRoutesStage(context: StageContext): Promise<void> {
  const badgeRoutes = buildBadgeRoutes(await createLineBuilder(context));

  await writeJsonDataset(context.outputDirectory, BADGE_ROUTES_DATASET, badgeRoutes);
}

/** A waymarked route that the sources lack is omitted. An event without a line remains, for the walker to import one. */
export function buildBadgeRoutes({
  buildHikingRouteLine,
  buildEventLine,
}: Omit<LineBuilder, 'buildWalkLine'>): BadgeRoute[] {
  const stageLines = BOUNDARY_WALK_STAGES.map((stage) =>
    getCoordinates(buildHikingRouteLine(BOUNDARY_WALK.name, stage)),
  );
  const boundaryWalkLine = stageLines.every((line) => line !== null) ? stageLines.flat() : null;
  const limestoneWayLine = getCoordinates(buildHikingRouteLine(LIMESTONE_WAY.name, LIMESTONE_WAY));

  const badgeRoutes = [
    buildBadgeRoute(BOUNDARY_WALK, 'openStreetMap', boundaryWalkLine),
    buildBadgeRoute(LIMESTONE_WAY, 'openStreetMap', limestoneWayLine),
    ...CHECKPOINT_EVENTS.map((event) => buildBadgeRoute(event, 'checkpoints', getCoordinates(buildEventLine(event)))),
    buildBadgeRoute(CHATSWORTH_CHALLENGE, 'none', null),
    ...BOUNDARY_WALK_STAGES.map((stage, index) => buildBadgeRoute(stage, 'openStreetMap', stageLines[index])),
  ];

  return badgeRoutes.filter((route) => route.geometry !== null || route.publishedLengthM !== undefined);
}

function getCoordinates(line: RouteLine | null): Coordinate[] | null {
  return line && line.geometry.coordinates;
}

function buildBadgeRoute(
  { id, name, description, stageNumber, publishedLengthM }: BadgeRouteFacts,
  lineSource: BadgeRoute['lineSource'],
  sourceCoordinates: Coordinate[] | null,
): BadgeRoute {
  const facts = {
    id,
    kind: stageNumber ? 'stage' : 'route',
    name,
    stageNumber,
    description,
    publishedLengthM,
  } as const;
  if (!sourceCoordinates) return { ...facts, lineSource: 'none', geometry: null, lengthM: publishedLengthM ?? 0 };

  const coordinates = simplifyLine(sourceCoordinates, LINE_TOLERANCE_M).map(roundCoordinate);

  return {
    ...facts,
    lineSource,
    geometry: createLineString(coordinates),
    lengthM: Math.round(measureLine(coordinates).lengthM),
  };
}
