import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';

import { createDirectoryParkFiles } from '@/scripts/build/directoryParkFiles';
import { PARK_DATA_DIRECTORY, PROJECT_DIRECTORY } from '@/scripts/build/projectPaths';
import { MANIFEST_DATASET } from '@/services/parkDatasets';
import { createFakeServices, type FakeServices } from '@/test/fakes/fakeServices';

/** Fake services on the built park data. Missing data is built first, with its progress on standard error. */
export function createReplayServices(): FakeServices {
  if (!existsSync(path.join(PARK_DATA_DIRECTORY, MANIFEST_DATASET.fileName))) {
    execFileSync('npm', ['run', '-s', 'data:build'], {
      cwd: PROJECT_DIRECTORY,
      stdio: ['ignore', process.stderr, 'inherit'],
    });
  }

  return createFakeServices(createDirectoryParkFiles(PARK_DATA_DIRECTORY));
}
