/* The entry point of the worker threads that renderTiles starts. */

import { mkdir } from 'node:fs/promises';
import path from 'node:path';

import sharp from 'sharp';

import { getThumbnailTilePath, getTilePath, MAX_THUMBNAIL_ZOOM } from '@/domain/park/paths';

import type { BlockScene } from './blockScene';
import { getTilePixels } from './draw/blockCanvas';
import { drawBaseMap } from './draw/drawBaseMap';
import { drawLabels } from './draw/drawLabels';
import type { PlannedTile } from './tilePlan';

const THUMBNAIL_QUALITY = 60;

export interface BlockJob {
  scene: BlockScene;
  /** The tiles of the block to write. */
  tiles: PlannedTile[];
  outputDirectory: string;
}

export async function renderBlock({ scene, tiles, outputDirectory }: BlockJob): Promise<void> {
  const context = await drawBaseMap(scene);

  async function writeTile(tile: PlannedTile, getPath: typeof getTilePath): Promise<void> {
    const { zoom, x, y, quality, effort } = tile;
    const filePath = path.join(outputDirectory, getPath(zoom, x, y));
    const { data, width, height } = getTilePixels(context, scene.range, tile);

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
