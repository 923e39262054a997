import { LANDMARKS } from '@/data/landmarks';
import { createGazetteer } from '@/domain/search/gazetteer';
import type { StageContext } from '@/scripts/build/types';
import { writeJsonDataset } from '@/scripts/build/writeDataset';
import { GAZETTEER_DATASET, POSTCODES_DATASET } from '@/services/gazetteerSearch';
import { CAR_PARKS_DATASET, SUMMITS_DATASET, WALKS_DATASET } from '@/services/parkDatasets';

import { createPlaceEntries, createWalkEntry } from './gazetteerEntries';
import { listPlaceCandidates } from './placeCandidates';
import { createPostcodeDistricts } from './postcodeDistricts';

export async function runGazetteerStage({ loadSources, parkData, outputDirectory }: StageContext): Promise<void> {
  const sources = await loadSources();
  const walks = await parkData.loadDataset(WALKS_DATASET);
  const candidates = listPlaceCandidates({
    ...sources,
    summits: await parkData.loadDataset(SUMMITS_DATASET),
    carParks: await parkData.loadDataset(CAR_PARKS_DATASET),
    landmarks: LANDMARKS,
  });

  const gazetteer = createGazetteer([
    ...createPlaceEntries(candidates, sources.parkBoundary),
    ...walks.map(createWalkEntry),
  ]);

  await writeJsonDataset(outputDirectory, GAZETTEER_DATASET, gazetteer);
  await writeJsonDataset(outputDirectory, POSTCODES_DATASET, createPostcodeDistricts(sources.postcodes, candidates));
}
