import { statSync } from 'node:fs';
import path from 'node:path';

import { createDirectoryParkFiles } from '@/scripts/build/directoryParkFiles';
import { PARK_DATA_DIRECTORY } from '@/scripts/build/projectPaths';
import { createFakeServices } from '@/test/fakes/fakeServices';
import { launchStores } from '@/test/fakes/launchStores';

async function listFilesReadAtLaunch(): Promise<string[]> {
  const files = createDirectoryParkFiles(PARK_DATA_DIRECTORY);
  const spies = [jest.spyOn(files, 'readText'), jest.spyOn(files, 'readBytes')];

  const { health } = await launchStores(createFakeServices(files));
  await health.getState().syncHealth();

  return spies.flatMap((spy) => spy.mock.calls.map(([fileName]) => fileName)).sort();
}

it('leaves the graph, the gazetteer and the rights of way until first use', async () => {
  expect(await listFilesReadAtLaunch()).toEqual(['manifest.json', 'summits.json', 'walks.json']);
});

it('reads under 2 MB at launch', async () => {
  const sizesBytes = (await listFilesReadAtLaunch()).map(
    (fileName) => statSync(path.join(PARK_DATA_DIRECTORY, fileName)).size,
  );

  expect(sizesBytes.reduce((total, sizeBytes) => total + sizeBytes)).toBeLessThan(2_000_000);
});
