import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import { encodePathGraph } from '@/domain/routing/pathGraph';
import type { StageContext } from '@/scripts/build/types';
import type { OsmPoint, ParkSources } from '@/scripts/sources/types';
import { PATH_GRAPH_DATASET } from '@/services/parkDatasets';

import { buildGraphArrays, type NamedSpot, type SourceEdge } from './buildGraphArrays';
import { classifyWay } from './classifyWay';
import { splitWays } from './splitWays';
import { createTrailNameLookup } from './trailNames';

type GraphSources = Pick<ParkSources, 'ways' | 'points' | 'hikingRoutes'>;

/** Things that stand at one spot. A moor or a village is named at an arbitrary point, so it cannot name a junction. */
const SPOT_TAGS = {
  natural: ['peak', 'saddle', 'stone', 'rock', 'cave_entrance'],
  historic: ['wayside_cross', 'monument', 'boundary_stone'],
  tourism: ['viewpoint'],
  waterway: ['waterfall'],
  place: ['farm', 'isolated_dwelling'],
};

function findNamedSpots(points: readonly OsmPoint[]): NamedSpot[] {
  return points.flatMap(({ point, tags }) => {
    const isSpot = Object.entries(SPOT_TAGS).some(([key, values]) => values.includes(tags[key] ?? ''));

    return isSpot && tags.name ? [{ name: tags.name, point }] : [];
  });
}

export function buildPathGraphBytes({ ways, points, hikingRoutes }: GraphSources): Uint8Array {
  const walkableWays = ways.flatMap(({ nodeIds, coordinates, tags }): SourceEdge[] => {
    const walkableWay = classifyWay(tags);

    return walkableWay ? [{ ...walkableWay, nodeIds, coordinates }] : [];
  });

  const edges = splitWays(walkableWays);
  const findTrailName = createTrailNameLookup(hikingRoutes);
  for (const edge of edges) edge.name ??= findTrailName(edge.coordinates[0], edge.coordinates[1]);

  return encodePathGraph(buildGraphArrays(edges, findNamedSpots(points)));
}

export async function runGraphStage({ loadSources, outputDirectory }: StageContext): Promise<void> {
  const bytes = buildPathGraphBytes(await loadSources());

  await writeFile(path.join(outputDirectory, PATH_GRAPH_DATASET.fileName), bytes);
}
