/* The entry point of the worker threads that renderTiles starts. */

import { mkdir } from 'node:fs/promises';
import path from 'node:path';

import sharp from 'sharp';

import { getThumbnailTilePath, getTilePath, MAX_THUMBNAIL_ZOOM } from '@/domain/park/paths';

import type { BlockScene } from './blockScene';
import { drawBaseMap } from './draw/drawBaseMap';
import { drawLabels } from './draw/drawLabels';
import type { PlannedTile } from './tilePlan';
import { TILE_SIZE_PX } from './worldPlane';

const THUMBNAIL_QUALITY = 60;

export interface BlockJob {
  scene: BlockScene;
  /** The tiles of the block to write. */
  tiles: PlannedTile[];
  outputDirectory: string;
}

export async function renderBlock({ scene, tiles, outputDirectory }: BlockJob): Promise<void> {
  const context = (await drawBaseMap(scene)).getContext('2d');

  async function writeTile({ zoom, x, y, quality, effort }: PlannedTile, getPath: typeof getTilePath): Promise<void> {
    const filePath = path.join(outputDirectory, getPath(zoom, x, y));
    const left = (x - scene.range.minX) * TILE_SIZE_PX;
    const top = (y - scene.range.minY) * TILE_SIZE_PX;
    const { data, width, height } = context.getImageData(left, top, TILE_SIZE_PX, TILE_SIZE_PX);

    await mkdir(path.dirname(filePath), { recursive: true });
    await sharp(data, { raw: { width, height, channels: 4 } })
      .removeAlpha()
      .webp({ quality, effort })
      .toFile(filePath);
  }

  if (scene.range.zoom <= MAX_THUMBNAIL_ZOOM) {
    for (const tile of tiles) await writeTile({ ...tile, quality: THUMBNAIL_QUALITY }, getThumbnailTilePath);
  }

  drawLabels(context, scene);
  for (const tile of tiles) await writeTile(tile, getTilePath);
}
