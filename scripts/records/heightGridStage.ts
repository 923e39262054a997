import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import { createHeightGrid, encodeHeightGrid } from '@/domain/walks/heightGrid';
import type { BuildStage } from '@/scripts/build/types';
import { projectToGrid } from '@/scripts/sources/gridProjection';
import { sampleTerrainM } from '@/scripts/sources/terrainSampling';
import { HEIGHT_GRID_DATASET } from '@/services/parkDatasets';

export const heightGridStage: BuildStage = {
  name: 'heightGrid',
  dependencies: [],
  outputs: [HEIGHT_GRID_DATASET.fileName],
  async run({ loadSources, outputDirectory }) {
    const { terrain } = await loadSources();
    const heightGrid = createHeightGrid((point) => {
      const { eastingM, northingM } = projectToGrid(point);

      return sampleTerrainM(terrain, eastingM, northingM);
    });

    await writeFile(path.join(outputDirectory, HEIGHT_GRID_DATASET.fileName), encodeHeightGrid(heightGrid));
  },
};
