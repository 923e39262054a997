import { availableParallelism } from 'node:os';

import { Piscina } from 'piscina';

import type { StageContext } from '@/scripts/build/types';
import { groupByKeys } from '@/scripts/common/groupByKeys';

import { createBlockScene } from './blockScene';
import type { BlockJob } from './blockWorker';
import { placeLabels } from './labels/placeLabels';
import type { MapModel } from './mapModel';
import { groupIntoBlocks } from './tileBlocks';
import type { PlannedTile } from './tilePlan';

/** Limits memory: each thread holds about 250 MB of canvases. */
const MAX_THREAD_COUNT = 4;
/** A thread that holds a second job keeps drawing while the main thread is busy with labels or another stage. */
const JOBS_PER_THREAD = 2;

/** Creates each job on demand, so that only the scenes being drawn are in memory. */
function* generateJobs(model: MapModel, tiles: PlannedTile[], outputDirectory: string): Generator<BlockJob> {
  for (const [zoom, zoomTiles] of groupByKeys(tiles, (tile) => [tile.zoom])) {
    const labels = placeLabels(model, zoom);

    for (const block of groupIntoBlocks(zoomTiles)) {
      yield { scene: createBlockScene(model, block.range, labels), tiles: block.tiles, outputDirectory };
    }
  }
}

/** Writes tiles, and their label-free thumbnail versions, below outputDirectory. */
export async function renderTiles(
  model: MapModel,
  tiles: PlannedTile[],
  outputDirectory: string,
  { abortSignal, reportProgress }: Pick<StageContext, 'abortSignal' | 'reportProgress'>,
): Promise<void> {
  const threadCount = Math.min(MAX_THREAD_COUNT, availableParallelism());
  const pool = new Piscina<BlockJob, void>({
    filename: require.resolve('./blockWorker'),
    name: 'renderBlock',
    maxThreads: threadCount,
    minThreads: threadCount,
    concurrentTasksPerWorker: JOBS_PER_THREAD,
    // On Node 20, `--import tsx` has no effect in a worker thread; the CommonJS hook does.
    execArgv: ['--require', 'tsx/cjs'],
  });
  const jobs = generateJobs(model, tiles, outputDirectory);
  let writtenTileCount = 0;

  // All loops share one generator. A failed job closes it, which ends the other loops.
  async function runJobs(): Promise<void> {
    for (const job of jobs) {
      abortSignal.throwIfAborted();
      await pool.run(job);
      writtenTileCount += job.tiles.length;
      reportProgress(writtenTileCount / tiles.length);
    }
  }

  try {
    await Promise.all(Array.from({ length: threadCount * JOBS_PER_THREAD }, runJobs));
  } finally {
    await pool.close();
  }
}
