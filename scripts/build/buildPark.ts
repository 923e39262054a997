import path from 'node:path';

import type { ParkManifest } from '@/domain/park/types';

import type { BuildOptions } from './buildPlan';
import { createConsoleReporter } from './consoleReporter';
import { checkPhoneDataSize } from './phoneDataSize';
import { PARK_DATA_DIRECTORY } from './projectPaths';
import { createDirectorySources, findSourceDirectory } from './realSources';
import { runBuild } from './runBuild';
import { STAGES } from './stages';
import type { SourceProvider } from './types';

export const DEFAULT_TILE_ZOOMS: ParkManifest['tiles'] = { minZoom: 8, maxZoom: 14, detailZoom: null };
export const PHONE_TILE_ZOOMS: ParkManifest['tiles'] = { ...DEFAULT_TILE_ZOOMS, detailZoom: 15 };

/** Runs the app's stages on sources, with progress on the console. */
export function buildPark(
  sources: SourceProvider,
  options: Partial<Pick<BuildOptions, 'outputDirectory' | 'tileZooms' | 'stageNames'>>,
): Promise<void> {
  return runBuild({
    stages: STAGES,
    sources,
    outputDirectory: path.resolve(options.outputDirectory ?? PARK_DATA_DIRECTORY),
    tileZooms: options.tileZooms ?? DEFAULT_TILE_ZOOMS,
    stageNames: options.stageNames,
    reporter: createConsoleReporter(),
  });
}

/** Builds the data that the iPhone app bundles: real sources only, with the detail zoom. */
export async function buildPhoneParkData(sourceDirectory = findSourceDirectory()): Promise<void> {
  if (!sourceDirectory) {
    throw new Error('A phone build needs the real map sources, not the sample. Run "npm run data:download" first.');
  }

  await buildPark(createDirectorySources(sourceDirectory), { tileZooms: PHONE_TILE_ZOOMS });

  const sizeMb = checkPhoneDataSize(PARK_DATA_DIRECTORY);
  console.error(`The app will bundle ${sizeMb} MB of park data.`);
}
