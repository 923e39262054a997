import { existsSync } from 'node:fs';
import path from 'node:path';

import type { ParkManifest } from '@/domain/park/types';

import type { BuildReport } from './buildReport';
import { hashCode, hashPackages, hashValue } from './fingerprint';
import type { BuildReporter, BuildStage, SourceProvider } from './types';

export interface BuildOptions {
  /** Each stage comes after its dependencies. */
  stages: BuildStage[];
  sources: SourceProvider;
  outputDirectory: string;
  tileZooms: ParkManifest['tiles'];
  /** Runs exactly these stages, stale or not, on whatever their dependencies last produced. */
  stageNames?: string[];
  reporter: BuildReporter;
}

export interface PlannedStage extends BuildStage {
  fingerprint: string;
}

function validateStages(stages: BuildStage[]): void {
  stages.forEach(({ name, dependencies, outputs }, index) => {
    const earlierStages = stages.slice(0, index);

    const unlistedName = dependencies.find((dependency) => !earlierStages.some((stage) => stage.name === dependency));
    if (unlistedName) throw new Error(`Stage "${name}" must be listed after its dependency "${unlistedName}".`);

    const sharedOutput = outputs.find((output) => earlierStages.some((stage) => stage.outputs.includes(output)));
    if (sharedOutput) throw new Error(`Output "${sharedOutput}" of stage "${name}" belongs to another stage.`);
  });
}

function validateSelection(stageNames: string[], options: BuildOptions, report: BuildReport): void {
  const { stages, sources, outputDirectory } = options;

  for (const name of stageNames) {
    const stage = stages.find((candidate) => candidate.name === name);
    if (!stage) throw new Error(`Unknown stage "${name}". Stages: ${stages.map((known) => known.name).join(', ')}.`);

    const unbuiltName = stage.dependencies.find(
      (dependency) => !report[dependency] && !stageNames.includes(dependency),
    );
    if (unbuiltName) throw new Error(`Stage "${name}" needs stage "${unbuiltName}", which has not been built.`);
  }

  if (Object.values(report).some((record) => record.isSample !== sources.isSample)) {
    throw new Error(`Building single stages would mix sample and real data in ${outputDirectory}. Build all stages.`);
  }
}

/** The stages to run, in dependency order, given the report of what outputDirectory holds. */
export async function planBuild(options: BuildOptions, report: BuildReport): Promise<PlannedStage[]> {
  const { stages, sources, outputDirectory, tileZooms, stageNames } = options;
  validateStages(stages);
  if (stageNames) validateSelection(stageNames, options, report);

  const candidates = stages.filter((stage) => stageNames?.includes(stage.name) ?? true);
  const [sourceFingerprint, packagesHash, ...codeHashes] = await Promise.all([
    sources.getFingerprint(),
    hashPackages(),
    ...candidates.map((stage) => hashCode(stage.entryPaths)),
  ]);

  const plan: PlannedStage[] = [];
  const getFingerprint = (name: string) => (plan.find((stage) => stage.name === name) ?? report[name]).fingerprint;

  candidates.forEach((stage, index) => {
    const dependencyFingerprints = stage.dependencies.map(getFingerprint);
    const fingerprint = hashValue([
      sourceFingerprint,
      packagesHash,
      codeHashes[index],
      tileZooms,
      dependencyFingerprints,
    ]);
    const isUpToDate =
      report[stage.name]?.fingerprint === fingerprint &&
      stage.outputs.every((output) => existsSync(path.join(outputDirectory, output)));

    if (stageNames || !isUpToDate) plan.push({ ...stage, fingerprint });
  });

  return plan;
}
