import type { ParkManifest } from '@/domain/park/types';
import type { ParkSources } from '@/scripts/sources/types';
import type { ParkData } from '@/services/parkData';

export interface StageContext {
  /** Parses the sources on the first call of a build. */
  loadSources(): Promise<ParkSources>;
  isSample: boolean;
  tileZooms: ParkManifest['tiles'];
  /** Reads the outputs of the stage's dependencies, as the app does. */
  parkData: ParkData;
  /** The directory in which the stage creates its outputs. */
  outputDirectory: string;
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
  run(context: StageContext): Promise<void>;
}
