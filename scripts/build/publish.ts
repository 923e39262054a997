import { existsSync, mkdirSync, mkdtempSync, renameSync, rmSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import { MANIFEST_DATASET } from '@/services/parkDatasets';

import type { BuildOptions } from './buildPlan';
import { BUILD_REPORT_FILE_NAME, type BuildReport, readBuildReport } from './buildReport';
import { createManifest } from './manifest';
import { createStagedParkFiles } from './stagedFiles';
import { writeJsonDataset } from './writeDataset';

/**
 * Synchronous, so that no signal handler runs between two renames. The report is removed first and restored last:
 * if the process is killed in between, the next build finds every stage stale.
 */
function replaceOutputs(outputs: string[], stagingDirectory: string, outputDirectory: string): void {
  const replacedDirectory = mkdtempSync(path.join(stagingDirectory, 'replaced-'));
  rmSync(path.join(outputDirectory, BUILD_REPORT_FILE_NAME), { force: true });

  [...outputs, BUILD_REPORT_FILE_NAME].forEach((output, index) => {
    const stagedPath = path.join(stagingDirectory, output);
    const publishedPath = path.join(outputDirectory, output);

    mkdirSync(path.dirname(publishedPath), { recursive: true });
    if (existsSync(publishedPath)) renameSync(publishedPath, path.join(replacedDirectory, String(index)));
    if (existsSync(stagedPath)) renameSync(stagedPath, publishedPath);
  });
}

/**
 * Moves the outputs of newRecords into outputDirectory, with a new manifest and report, and removes any output that
 * no stage creates any longer.
 */
export async function publishOutputs(
  newRecords: BuildReport,
  stagingDirectory: string,
  { stages, outputDirectory }: BuildOptions,
): Promise<void> {
  const previousReport = readBuildReport(outputDirectory);
  const listedRecords = Object.entries(previousReport).filter(([name]) => stages.some((stage) => stage.name === name));
  const report = { ...Object.fromEntries(listedRecords), ...newRecords };
  const manifest = await createManifest(report, createStagedParkFiles(stagingDirectory, outputDirectory));
  await writeJsonDataset(stagingDirectory, MANIFEST_DATASET, manifest);
  await writeFile(path.join(stagingDirectory, BUILD_REPORT_FILE_NAME), JSON.stringify(report, null, 2));

  const listOutputs = (records: BuildReport) => Object.values(records).flatMap((record) => record.outputs);
  const obsoleteOutputs = listOutputs(previousReport).filter((output) => !listOutputs(report).includes(output));
  const outputs = [...obsoleteOutputs, ...listOutputs(newRecords), MANIFEST_DATASET.fileName];
  replaceOutputs(outputs, stagingDirectory, outputDirectory);
}
