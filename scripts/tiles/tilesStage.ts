import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { MAP_BOUNDS } from '@/domain/geo/bounds';
import { CHEVRON_IMAGE_PATH } from '@/domain/park/paths';
import { getTileRange, listTiles, type TileAddress } from '@/domain/park/tileGrid';
import type { ParkManifest } from '@/domain/park/types';
import type { BuildStage } from '@/scripts/build/types';
import type { Rings } from '@/scripts/sources/types';
import { CAR_PARKS_DATASET, SUMMITS_DATASET } from '@/services/parkDatasets';

import { createMapModel } from './blockScene';
import { encodeChevronImage } from './chevronImage';
import { renderTiles } from './renderTiles';
import { listDetailTiles } from './tileBlocks';

function listMapTiles({ minZoom, maxZoom, detailZoom }: ParkManifest['tiles'], parkBoundary: Rings): TileAddress[] {
  const zooms = Array.from({ length: maxZoom - minZoom + 1 }, (_, index) => minZoom + index);
  const tiles = zooms.flatMap((zoom) => listTiles(getTileRange(MAP_BOUNDS, zoom)));

  return detailZoom === null ? tiles : tiles.concat(listDetailTiles(MAP_BOUNDS, detailZoom, parkBoundary));
}

export const tilesStage: BuildStage = {
  name: 'tiles',
  dependencies: ['summits', 'carParks'],
  outputs: ['tiles', 'thumbnails', 'symbols'],

  async run({ loadSources, parkData, tileZooms, outputDirectory, abortSignal, reportProgress }) {
    const sources = await loadSources();
    const summits = await parkData.loadDataset(SUMMITS_DATASET);
    const carParks = await parkData.loadDataset(CAR_PARKS_DATASET);
    const model = await createMapModel(sources, { summits, carParks }, MAP_BOUNDS);

    await renderTiles(model, listMapTiles(tileZooms, sources.parkBoundary), outputDirectory, {
      abortSignal,
      reportProgress,
    });

    const chevronPath = path.join(outputDirectory, CHEVRON_IMAGE_PATH);
    await mkdir(path.dirname(chevronPath), { recursive: true });
    await writeFile(chevronPath, await encodeChevronImage());
  },
};
