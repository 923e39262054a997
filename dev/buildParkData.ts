import { parseArgs } from 'node:util';

import { buildPark, DEFAULT_TILE_ZOOMS, PHONE_TILE_ZOOMS } from '@/scripts/build/buildPark';
import { hashCode } from '@/scripts/build/fingerprint';
import { createDirectorySources, findSourceDirectory } from '@/scripts/build/realSources';
import { runCommand } from '@/scripts/build/runCommand';
import type { SourceProvider } from '@/scripts/build/types';

const USAGE = `Usage: npm run data:build -- [options]

  --stage NAME   Run only this stage, on what its dependencies last produced. May be repeated.
  --detail       Add the phone's zoom 15 tiles over the park. Real sources only.
  --sample       Use the sample sources even if real ones exist.
  --output DIR   Write to DIR instead of generated/park.`;

/** One zoom fewer is a quarter of the tiles, which keeps the first build of a fresh clone short. */
const SAMPLE_TILE_ZOOMS = { ...DEFAULT_TILE_ZOOMS, maxZoom: 13 };

const SAMPLE_SOURCES: SourceProvider = {
  description: 'the sample sources',
  isSample: true,
  getFingerprint: () => hashCode(['dev/sample/createSampleSources.ts']),
  loadSources: async (reportProgress) =>
    (await import('./sample/createSampleSources')).createSampleSources(reportProgress),
};

interface ParkDataOptions {
  /** Forces the sample. It is also used when there are no real sources. */
  isSample?: boolean;
  outputDirectory?: string;
  hasDetailZoom?: boolean;
  stageNames?: string[];
}

/** Builds whatever is missing or stale. */
export async function buildParkData({ isSample, hasDetailZoom, ...options }: ParkDataOptions = {}): Promise<void> {
  const sourceDirectory = isSample ? null : findSourceDirectory();
  if (!sourceDirectory) return buildPark(SAMPLE_SOURCES, { ...options, tileZooms: SAMPLE_TILE_ZOOMS });

  const tileZooms = hasDetailZoom ? PHONE_TILE_ZOOMS : DEFAULT_TILE_ZOOMS;
  return buildPark(createDirectorySources(sourceDirectory), { ...options, tileZooms });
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
