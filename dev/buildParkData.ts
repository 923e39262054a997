import { parseArgs } from 'node:util';

import { buildPark, DEFAULT_TILE_ZOOMS, PHONE_TILE_ZOOMS } from '@/scripts/build/buildPark';
import { createDirectorySources, findSourceDirectory } from '@/scripts/build/realSources';
import { runCommand } from '@/scripts/build/runCommand';

const USAGE = `Usage: npm run data:build -- [options]

  --stage NAME   Run only this stage, on what its dependencies last produced. May be repeated.
  --detail       Add the phone's zoom 15 tiles over the park.
  --sample       Use the sample sources even if real ones exist.
  --output DIR   Write to DIR instead of generated/park.`;

export interface ParkDataOptions {
  /** Forces the sample. It is also used when there are no real sources. */
  isSample?: boolean;
  outputDirectory?: string;
  hasDetailZoom?: boolean;
  stageNames?: string[];
}

/** Builds whatever is missing or stale. */
export async function buildParkData({ isSample, hasDetailZoom, ...options }: ParkDataOptions = {}): Promise<void> {
  const sourceDirectory = isSample ? null : findSourceDirectory();
  if (!sourceDirectory) throw new Error('No source directory exists.');

  const tileZooms = hasDetailZoom ? PHONE_TILE_ZOOMS : DEFAULT_TILE_ZOOMS;
  await buildPark(createDirectorySources(sourceDirectory), { ...options, tileZooms });
}

async function main(): Promise<void> {
  const { values } = parseArgs({
    options: {
      stage: { type: 'string', multiple: true },
      detail: { type: 'boolean' },
      sample: { type: 'boolean' },
      output: { type: 'string' },
      help: { type: 'boolean' },
    },
  });
  if (values.help) return console.log(USAGE);

  await buildParkData({
    isSample: values.sample,
    outputDirectory: values.output,
    hasDetailZoom: values.detail,
    stageNames: values.stage,
  });
}

if (require.main === module) runCommand(main);
