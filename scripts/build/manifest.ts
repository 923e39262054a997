import type { ParkManifest } from '@/domain/park/types';
import { createParkData, type ParkFiles } from '@/services/parkData';
import { BADGE_ROUTES_DATASET, RIGHTS_OF_WAY_DATASET, SUMMITS_DATASET } from '@/services/parkDatasets';

import type { BuildReport } from './buildReport';
import { hashValue } from './fingerprint';
import { CREDITS_DATASET } from './sourcesStage';

/** The app recomputes badges and coverage when the version changes, so only these files determine it. */
const VERSIONED_FILE_NAMES = [SUMMITS_DATASET, RIGHTS_OF_WAY_DATASET, BADGE_ROUTES_DATASET].map(
  (dataset) => dataset.fileName,
);

/** Describes the outputs that report lists. After a build of single stages, some may not exist yet. */
export async function createManifest(report: BuildReport, files: ParkFiles): Promise<ParkManifest> {
  const records = Object.values(report);
  const outputs = records.flatMap((record) => record.outputs);
  const versionedFileNames = VERSIONED_FILE_NAMES.filter((fileName) => outputs.includes(fileName));

  // Before the tiles are built, any stage's record gives the zooms that they will have.
  const { tileZooms } = report.tiles ?? records[0];

  return {
    version: hashValue(await Promise.all(versionedFileNames.map(files.readText))),
    isSample: records.some((record) => record.isSample),
    tiles: tileZooms,
    sources: outputs.includes(CREDITS_DATASET.fileName) ? await createParkData(files).loadDataset(CREDITS_DATASET) : [],
  };
}
