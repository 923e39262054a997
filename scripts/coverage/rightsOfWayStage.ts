import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import { createNetworkShape, RIGHTS_OF_WAY_SHAPE_PATH } from '@/domain/progress/coverageMap';
import type { StageContext } from '@/scripts/build/types';
import { writeJsonDataset } from '@/scripts/build/writeDataset';
import { RIGHTS_OF_WAY_DATASET } from '@/services/parkDatasets';

import { buildRightsOfWay } from './buildRightsOfWay';

export async function runRightsOfWayStage({ loadSources, outputDirectory }: StageContext): Promise<void> {
  const rightsOfWay = buildRightsOfWay(await loadSources());
  const shape = createNetworkShape(rightsOfWay.map(({ geometry }) => geometry));

  await writeJsonDataset(outputDirectory, RIGHTS_OF_WAY_DATASET, rightsOfWay);
  await writeFile(path.join(outputDirectory, RIGHTS_OF_WAY_SHAPE_PATH), JSON.stringify(shape));
}
