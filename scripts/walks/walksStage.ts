import { BOUNDARY_WALK, BOUNDARY_WALK_STAGES } from '@/data/badgeRoutes';
import { WALK_DEFINITIONS } from '@/data/walks';
import type { WalkDefinition } from '@/data/walks/types';
import type { RouteLine, Walk } from '@/domain/walks/types';
import type { StageContext } from '@/scripts/build/types';
import { writeJsonDataset } from '@/scripts/build/writeDataset';
import type { ParkData } from '@/services/parkData';
import { WALKS_DATASET } from '@/services/parkDatasets';
import { analyseRouteLine } from '@/services/routeAnalysis';

import { createLineBuilder } from './lineBuilder';
import { simplifyRoute } from './simplifyRoute';

export async function runWalksStage(context: StageContext): Promise<void> {
  const { buildWalkLine, buildHikingRouteLine } = await createLineBuilder(context);
  const walks: Walk[] = [];

  async function addWalk(definition: WalkDefinition, kind: Walk['kind'], line: RouteLine | null): Promise<void> {
    if (line) walks.push(await analyseWalk(context.parkData, definition, kind, line));
    context.reportProgress(walks.length / (WALK_DEFINITIONS.length + BOUNDARY_WALK_STAGES.length));
  }

  for (const definition of WALK_DEFINITIONS) await addWalk(definition, 'day', buildWalkLine(definition));

  for (const stage of BOUNDARY_WALK_STAGES) {
    const name = `Boundary Walk ${stage.stageNumber}: ${stage.name}`;
    await addWalk({ ...stage, name }, 'stage', buildHikingRouteLine(BOUNDARY_WALK.name, stage));
  }

  await writeJsonDataset(context.outputDirectory, WALKS_DATASET, walks);
}

async function analyseWalk(
  parkData: ParkData,
  { id, name, description, start }: WalkDefinition,
  kind: Walk['kind'],
  line: RouteLine,
): Promise<Walk> {
  // Turns are found on the full line, which still has a vertex at every junction. The figures describe the stored one.
  const { turns, ...simplifiedLine } = simplifyRoute(await analyseRouteLine(parkData, line));
  const analysis = await analyseRouteLine(parkData, simplifiedLine);

  return { id, name, source: 'bundled', kind, description, startName: start.name, ...analysis, turns };
}
