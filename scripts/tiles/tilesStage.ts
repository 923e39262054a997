import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { LANDMARKS } from '@/data/landmarks';
import { TRAILHEADS } from '@/data/walks/trailheads';
import { MAP_BOUNDS } from '@/domain/geo/bounds';
import { CHEVRON_IMAGE_PATH } from '@/domain/park/paths';
import type { StageContext } from '@/scripts/build/types';
import { getWaypointCoordinate } from '@/scripts/walks/waypoints';
import { CAR_PARKS_DATASET, SUMMITS_DATASET } from '@/services/parkDatasets';

import { encodeChevronImage } from './chevronImage';
import { createMapModel } from './mapModel';
import { renderTiles } from './renderTiles';
import { planTiles } from './tilePlan';

export async function runTilesStage({
  loadSources,
  parkData,
  tileZooms,
  outputDirectory,
  abortSignal,
  reportProgress,
}: StageContext): Promise<void> {
  const sources = await loadSources();
  const summits = await parkData.loadDataset(SUMMITS_DATASET);
  const carParks = await parkData.loadDataset(CAR_PARKS_DATASET);
  const landmarks = LANDMARKS.map((landmark) => ({ name: landmark.name, point: getWaypointCoordinate(landmark) }));
  const trailheads = Object.values(TRAILHEADS).map(getWaypointCoordinate);

  const model = await createMapModel(sources, { summits, carParks, landmarks, trailheads }, MAP_BOUNDS);
  const tiles = planTiles(MAP_BOUNDS, tileZooms, sources.parkBoundary);

  await renderTiles(model, tiles, outputDirectory, { abortSignal, reportProgress });

  const chevronPath = path.join(outputDirectory, CHEVRON_IMAGE_PATH);
  await mkdir(path.dirname(chevronPath), { recursive: true });
  await writeFile(chevronPath, await encodeChevronImage());
}
