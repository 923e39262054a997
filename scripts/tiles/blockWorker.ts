/* The entry point of the worker threads that renderTiles starts. */

import { mkdir } from 'node:fs/promises';
import path from 'node:path';

import type { SKRSContext2D } from '@napi-rs/canvas';
import sharp from 'sharp';

import { getThumbnailTilePath, getTilePath, MAX_THUMBNAIL_ZOOM } from '@/domain/park/paths';
import type { TileAddress } from '@/domain/park/tileGrid';

import type { BlockScene } from './blockScene';
import { drawBaseMap } from './draw/drawBaseMap';
import { drawLabels } from './draw/drawLabels';
import { TILE_SIZE_PX } from './worldPlane';

/** The next effort level doubles the encoding time and saves 2% of the size. */
const WEBP_EFFORT = 2;

const MAP_TILE_SET = { getPath: getTilePath, quality: 76 };
const THUMBNAIL_TILE_SET = { getPath: getThumbnailTilePath, quality: 60 };

export interface BlockJob {
  scene: BlockScene;
  /** The tiles of the block to write. */
  tiles: TileAddress[];
  outputDirectory: string;
}

async function writeTiles(
  context: SKRSContext2D,
  job: BlockJob,
  { getPath, quality }: typeof MAP_TILE_SET,
): Promise<void> {
  const { minX, minY } = job.scene.range;

  for (const { zoom, x, y } of job.tiles) {
    const filePath = path.join(job.outputDirectory, getPath(zoom, x, y));
    const { data, width, height } = context.getImageData(
      (x - minX) * TILE_SIZE_PX,
      (y - minY) * TILE_SIZE_PX,
      TILE_SIZE_PX,
      TILE_SIZE_PX,
    );

    await mkdir(path.dirname(filePath), { recursive: true });
    await sharp(data, { raw: { width, height, channels: 4 } })
      .removeAlpha()
      .webp({ quality, effort: WEBP_EFFORT })
      .toFile(filePath);
  }
}

export async function renderBlock(job: BlockJob): Promise<void> {
  const context = (await drawBaseMap(job.scene)).getContext('2d');
  if (job.scene.range.zoom <= MAX_THUMBNAIL_ZOOM) await writeTiles(context, job, THUMBNAIL_TILE_SET);

  drawLabels(context, job.scene);
  await writeTiles(context, job, MAP_TILE_SET);
}
