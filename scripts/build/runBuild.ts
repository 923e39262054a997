import { existsSync } from 'node:fs';
import { rm } from 'node:fs/promises';
import path from 'node:path';

import { MANIFEST_DATASET } from '@/services/parkDatasets';

import { type BuildOptions, planBuild, type PlannedStage } from './buildPlan';
import { listWarnings, readBuildReport } from './buildReport';
import { publishOutputs } from './publish';
import { runStages } from './runStages';
import { createStagingDirectory } from './stagedFiles';

async function executePlan(plan: PlannedStage[], options: BuildOptions): Promise<void> {
  const { sources, outputDirectory, reporter } = options;
  const stagingDirectory = await createStagingDirectory(outputDirectory);
  const stageNames = plan.map((stage) => stage.name);
  reporter.startBuild(sources.description, stageNames);

  try {
    await publishOutputs(await runStages(plan, stagingDirectory, options), stagingDirectory, options);
  } finally {
    reporter.stopProgress();
    await rm(stagingDirectory, { recursive: true, force: true });
  }
}

/** Brings outputDirectory up to date. Nothing in it changes until every stage that had to run has succeeded. */
export async function runBuild(options: BuildOptions): Promise<void> {
  const { outputDirectory, stageNames, reporter } = options;
  const plan = await planBuild(options, readBuildReport(outputDirectory));
  const hasManifest = existsSync(path.join(outputDirectory, MANIFEST_DATASET.fileName));

  if (plan.length > 0 || !hasManifest) await executePlan(plan, options);

  reporter.finishBuild(outputDirectory, listWarnings(readBuildReport(outputDirectory), stageNames));
}
