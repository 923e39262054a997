import type { ParkManifest, SourceCredit } from '@/domain/park/types';
import { createParkData, defineJsonDataset, type ParkFiles } from '@/services/parkData';
import { BADGE_ROUTES_DATASET, RIGHTS_OF_WAY_DATASET, SUMMITS_DATASET } from '@/services/parkDatasets';

import type { BuildReport } from './buildReport';
import { hashValue } from './fingerprint';
import type { BuildStage } from './types';
import { writeJsonDataset } from './writeDataset';

const CREDITS_DATASET = defineJsonDataset<SourceCredit[]>('credits.json');

/** The app recomputes badges and coverage when the version changes, so only these files determine it. */
const VERSIONED_FILE_NAMES = [SUMMITS_DATASET, RIGHTS_OF_WAY_DATASET, BADGE_ROUTES_DATASET].map(
  (dataset) => dataset.fileName,
);

/** Saves the credits, so that the manifest can be rewritten without parsing the sources. */
export const creditsStage: BuildStage = {
  name: 'credits',
  dependencies: [],
  outputs: [CREDITS_DATASET.fileName],
  async run({ loadSources, outputDirectory }) {
    await writeJsonDataset(outputDirectory, CREDITS_DATASET, (await loadSources()).credits);
  },
};

/** Describes the outputs that report lists. After a build of single stages, some may not exist yet. */
export async function createManifest(report: BuildReport, files: ParkFiles): Promise<ParkManifest> {
  const records = Object.values(report);
  const outputs = records.flatMap((record) => record.outputs);
  const versionedFileNames = VERSIONED_FILE_NAMES.filter((fileName) => outputs.includes(fileName));

  return {
    version: hashValue(await Promise.all(versionedFileNames.map(files.readText))),
    isSample: records.some((record) => record.isSample),
    tiles: (report.tiles ?? records[0]).tileZooms,
    sources: outputs.includes(CREDITS_DATASET.fileName) ? await createParkData(files).loadDataset(CREDITS_DATASET) : [],
  };
}
