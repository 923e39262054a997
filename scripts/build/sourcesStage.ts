import type { SourceCredit } from '@/domain/park/types';
import { defineJsonDataset } from '@/services/parkData';

import type { BuildStage } from './types';
import { writeJsonDataset } from './writeDataset';

export const CREDITS_DATASET = defineJsonDataset<SourceCredit[]>('credits.json');

/** Parses the sources for the other stages, and saves the credits so that a later manifest needs no parsing. */
export const sourcesStage: BuildStage = {
  name: 'sources',
  dependencies: [],
  outputs: [CREDITS_DATASET.fileName],
  async run({ loadSources, outputDirectory, reportProgress }) {
    const { credits } = await loadSources(reportProgress);

    await writeJsonDataset(outputDirectory, CREDITS_DATASET, credits);
  },
};
