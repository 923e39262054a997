import type { ParkManifest } from '@/domain/park/types';
import type { ParkSources } from '@/scripts/sources/types';
import type { ParkData } from '@/services/parkData';

export interface StageContext {
  /** Parses the sources on the first call of a build, and only that call reports progress. */
  loadSources(reportProgress?: (fraction: number) => void): Promise<ParkSources>;
  isSample: boolean;
  tileZooms: ParkManifest['tiles'];
  /** Reads the outputs of the stage's dependencies, as the app does. */
  parkData: ParkData;
  /** The directory in which the stage creates its outputs. */
  outputDirectory: string;
  /** Aborted when another stage fails. A long stage stops early, since its outputs will be discarded. */
  abortSignal: AbortSignal;
  reportProgress(fraction: number): void;
  /** Prints a problem that does not fail the build, such as an omitted walk. */
  reportWarning(message: string): void;
}

export interface BuildStage {
  name: string;
  /** Names of the stages whose outputs this stage reads. */
  dependencies: string[];
  /** Names of the files and directories that the stage creates in outputDirectory. */
  outputs: string[];
  /** The stage's module and any worker that it starts. With all that they import, they are part of its fingerprint. */
  entryPaths: string[];
  runStage(context: StageContext): Promise<void>;
}

/** Where a build gets its sources. */
export interface SourceProvider {
  /** Completes "Building park data from". */
  description: string;
  isSample: boolean;
  /** Changes whenever the result of loadSources may change. */
  getFingerprint(): Promise<string>;
  loadSources(reportProgress?: (fraction: number) => void): Promise<ParkSources>;
}

export interface BuildReporter {
  startBuild(sourceDescription: string, stageNames: string[]): void;
  reportProgress(stageName: string, fraction: number): void;
  finishStage(stageName: string, durationMs: number): void;
  /** Called once the stages have stopped, whether or not they succeeded. */
  stopProgress(): void;
  /** warnings includes those of the stages that were up to date. */
  finishBuild(outputDirectory: string, warnings: string[]): void;
}
