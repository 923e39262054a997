import { BOUNDARY_WALK_STAGES } from '@/data/badgeRoutes';
import { ETHELS } from '@/data/ethels';
import { WALK_DEFINITIONS } from '@/data/walks';
import { getHeightM } from '@/domain/walks/heightGrid';
import { listWarnings, readBuildReport } from '@/scripts/build/buildReport';
import { createDirectoryParkFiles } from '@/scripts/build/directoryParkFiles';
import { createParkData } from '@/services/parkData';
import { HEIGHT_GRID_DATASET, MANIFEST_DATASET, WALKS_DATASET } from '@/services/parkDatasets';
import { SAMPLE_PARK_DIRECTORY } from '@/test/support/samplePark';

const { loadDataset } = createParkData(createDirectoryParkFiles(SAMPLE_PARK_DIRECTORY));

it('is marked as a sample', async () => {
  expect((await loadDataset(MANIFEST_DATASET)).isSample).toBe(true);
});

it('builds with no warning', () => {
  expect(listWarnings(readBuildReport(SAMPLE_PARK_DIRECTORY))).toEqual([]);
});

it('has every walk and stage', async () => {
  expect(await loadDataset(WALKS_DATASET)).toHaveLength(WALK_DEFINITIONS.length + BOUNDARY_WALK_STAGES.length);
});

it.each(['passesPub', 'nearNTParking', 'nearNPParking'] as const)('has walks with and without %s', async (field) => {
  const walks = await loadDataset(WALKS_DATASET);

  expect(new Set(walks.map((walk) => walk[field]))).toEqual(new Set([true, false]));
});

it("has terrain within 10 m of every Ethel's height", async () => {
  const heightGrid = await loadDataset(HEIGHT_GRID_DATASET);

  expect(ETHELS.filter(({ point, heightM }) => Math.abs(getHeightM(heightGrid, point) - heightM) > 10)).toEqual([]);
});
