import { ETHELS } from '@/data/ethels';
import type { BuildStage } from '@/scripts/build/types';
import { writeJsonDataset } from '@/scripts/build/writeDataset';
import { SUMMITS_DATASET } from '@/services/parkDatasets';

export const summitsStage: BuildStage = {
  name: 'summits',
  dependencies: [],
  outputs: [SUMMITS_DATASET.fileName],
  run: ({ outputDirectory }) => writeJsonDataset(outputDirectory, SUMMITS_DATASET, ETHELS),
};
