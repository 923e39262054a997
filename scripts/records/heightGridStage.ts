import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import { createHeightGrid, encodeHeightGrid, flagStructure } from '@/domain/walks/heightGrid';
import type { StageContext } from '@/scripts/build/types';
import { projectToGrid } from '@/scripts/sources/gridProjection';
import { sampleTerrainM } from '@/scripts/sources/terrainSampling';
import type { OsmWay } from '@/scripts/sources/types';
import { HEIGHT_GRID_DATASET } from '@/services/parkDatasets';

function isTunnelOrBridge({ tags: { highway, tunnel, bridge = 'no' } }: OsmWay): boolean {
  return highway !== undefined && (tunnel === 'yes' || bridge !== 'no');
}

export async function runHeightGridStage({ loadSources, outputDirectory }: StageContext): Promise<void> {
  const { terrain, ways } = await loadSources();
  const heightGrid = createHeightGrid((point) => {
    const { eastingM, northingM } = projectToGrid(point);

    return sampleTerrainM(terrain, eastingM, northingM);
  });

  for (const way of ways.filter(isTunnelOrBridge)) flagStructure(heightGrid, way.coordinates);

  await writeFile(path.join(outputDirectory, HEIGHT_GRID_DATASET.fileName), encodeHeightGrid(heightGrid));
}
