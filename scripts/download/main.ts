import { parseArgs } from 'node:util';

import { createProgressDisplay } from '@/scripts/build/progressDisplay';
import { DOWNLOAD_DIRECTORY } from '@/scripts/build/projectPaths';
import { runCommand } from '@/scripts/build/runCommand';

import { downloadSources } from './downloadSources';
import { PUBLISHER_URLS } from './publishers';

const RETRY_DELAY_MS = 2000;

const USAGE = `Usage: npm run data:download -- [options]

  --no-os-raster   Skip the OS VectorMap District sheets, which are about 1 GB.`;

runCommand(async () => {
  const { values } = parseArgs({ options: { 'no-os-raster': { type: 'boolean' }, help: { type: 'boolean' } } });
  if (values.help) return console.log(USAGE);

  console.error(`Downloading to ${DOWNLOAD_DIRECTORY}. If this stops, run it again: finished files are kept.`);
  await downloadSources({
    directory: DOWNLOAD_DIRECTORY,
    urls: PUBLISHER_URLS,
    hasRasterSheets: !values['no-os-raster'],
    retryDelayMs: RETRY_DELAY_MS,
    createDisplay: createProgressDisplay,
  });
  console.error('The sources are complete. "npm run data:build" builds the park data from them.');
});
