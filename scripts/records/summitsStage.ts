import { ETHELS } from '@/data/ethels';
import type { StageContext } from '@/scripts/build/types';
import { writeJsonDataset } from '@/scripts/build/writeDataset';
import { SUMMITS_DATASET } from '@/services/parkDatasets';

export function runSummitsStage({ outputDirectory }: StageContext): Promise<void> {
  return writeJsonDataset(outputDirectory, SUMMITS_DATASET, ETHELS);
}
