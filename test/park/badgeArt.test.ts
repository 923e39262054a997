import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { ETHELS } from '@/data/ethels';
import { getBadgeArtPath, type BadgeArtSize, type BadgeArtState } from '@/domain/park/paths';
import { createDirectoryParkFiles } from '@/scripts/build/directoryParkFiles';
import { PARK_DATA_DIRECTORY } from '@/scripts/build/projectPaths';
import { createParkData } from '@/services/parkData';
import { BADGE_ROUTES_DATASET } from '@/services/parkDatasets';

async function listArtPaths(state: BadgeArtState, size: BadgeArtSize): Promise<string[]> {
  const badgeRoutes = await createParkData(createDirectoryParkFiles(PARK_DATA_DIRECTORY)).loadDataset(
    BADGE_ROUTES_DATASET,
  );

  return [...ETHELS, ...badgeRoutes].map(({ id }) => path.join(PARK_DATA_DIRECTORY, getBadgeArtPath(id, state, size)));
}

describe.each(['earned', 'locked'] as const)('%s badge art', (state) => {
  it.each(['small', 'large'] as const)('exists in the %s size for every Ethel and route', async (size) => {
    const filePaths = await listArtPaths(state, size);

    expect(filePaths.filter((filePath) => !existsSync(filePath))).toEqual([]);
  });

  it('differs for each of the 120 badges', async () => {
    const filePaths = await listArtPaths(state, 'small');

    expect(new Set(filePaths.map((filePath) => readFileSync(filePath, 'base64'))).size).toBe(120);
  });
});
