import type { SourceCredit } from '@/domain/park/types';
import { defineJsonDataset } from '@/services/parkData';

import type { StageContext } from './types';
import { writeJsonDataset } from './writeDataset';

export const CREDITS_DATASET = defineJsonDataset<SourceCredit[]>('credits.json');

/** Parses the sources for the other stages, and saves the credits so that a later manifest needs no parsing. */
export async function runSourcesStage({ loadSources, outputDirectory, reportProgress }: StageContext): Promise<void> {
  const { credits } = await loadSources(reportProgress);

  await writeJsonDataset(outputDirectory, CREDITS_DATASET, credits);
}
