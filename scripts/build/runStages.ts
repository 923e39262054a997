import { existsSync } from 'node:fs';
import path from 'node:path';

import type { ParkSources } from '@/scripts/sources/types';
import { createParkData } from '@/services/parkData';

import type { BuildOptions, PlannedStage } from './buildPlan';
import type { BuildReport, StageRecord } from './buildReport';
import { getErrorMessage } from './errorMessage';
import { createStagedParkFiles } from './stagedFiles';

/**
 * Starts each stage as soon as its dependencies have finished, so that the main thread works while the tile workers
 * draw. After a failure no further stage starts, and the first error is thrown once the running ones have stopped.
 */
export async function runStages(
  plan: PlannedStage[],
  stagingDirectory: string,
  { sources, outputDirectory, tileZooms, reporter }: BuildOptions,
): Promise<BuildReport> {
  const abortController = new AbortController();
  let sourcesPromise: Promise<ParkSources> | undefined;

  async function recordStageRun(stage: PlannedStage): Promise<StageRecord> {
    const { name, fingerprint, outputs } = stage;
    const startTimeMs = performance.now();
    const warnings: string[] = [];

    await stage.runStage({
      loadSources: (reportProgress) => (sourcesPromise ??= sources.loadSources(reportProgress)),
      isSample: sources.isSample,
      tileZooms,
      parkData: createParkData(createStagedParkFiles(stagingDirectory, outputDirectory)),
      outputDirectory: stagingDirectory,
      abortSignal: abortController.signal,
      reportProgress: (fraction) => reporter.reportProgress(name, fraction),
      reportWarning: (message) => warnings.push(message),
    });

    const missingOutput = outputs.find((output) => !existsSync(path.join(stagingDirectory, output)));
    if (missingOutput) throw new Error(`output "${missingOutput}" was not created`);

    const durationMs = Math.round(performance.now() - startTimeMs);
    reporter.finishStage(name, durationMs);

    return { fingerprint, outputs, isSample: sources.isSample, tileZooms, durationMs, warnings };
  }

  const records: BuildReport = {};
  const runs = new Map<string, Promise<void>>();

  async function runAfterDependencies(stage: PlannedStage): Promise<void> {
    await Promise.all(stage.dependencies.map((name) => runs.get(name)));
    if (abortController.signal.aborted) return;

    try {
      records[stage.name] = await recordStageRun(stage);
    } catch (cause) {
      abortController.abort(new Error(`Stage "${stage.name}" failed: ${getErrorMessage(cause)}`, { cause }));
    }
  }

  for (const stage of plan) runs.set(stage.name, runAfterDependencies(stage));
  await Promise.all(runs.values());
  abortController.signal.throwIfAborted();

  return records;
}
