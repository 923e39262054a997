import { OPERATED_CAR_PARKS } from '@/data/carParkOperators';
import { ETHELS } from '@/data/ethels';
import { isWithinBounds, MAP_BOUNDS } from '@/domain/geo/bounds';
import { getHeightM } from '@/domain/walks/heightGrid';
import { listWarnings, readBuildReport } from '@/scripts/build/buildReport';
import { createDirectoryParkFiles } from '@/scripts/build/directoryParkFiles';
import { PARK_DATA_DIRECTORY } from '@/scripts/build/projectPaths';
import { createParkData } from '@/services/parkData';
import { CAR_PARKS_DATASET, FEATURES_DATASET, HEIGHT_GRID_DATASET, MANIFEST_DATASET } from '@/services/parkDatasets';

const { loadDataset } = createParkData(createDirectoryParkFiles(PARK_DATA_DIRECTORY));

it('was built from real sources', async () => {
  expect((await loadDataset(MANIFEST_DATASET)).isSample).toBe(false);
});

it('was built with no warning', () => {
  expect(listWarnings(readBuildReport(PARK_DATA_DIRECTORY))).toEqual([]);
});

it.each([
  'OS data © Crown copyright',
  '© OpenStreetMap contributors, ODbL',
  'Royal Mail',
  'Natural England',
  'Office for National Statistics',
  'Open Government Licence',
  'Database of British and Irish Hills',
])('credits %s', async (expectedText) => {
  const { sources } = await loadDataset(MANIFEST_DATASET);

  expect(sources.map(({ attribution }) => attribution).join()).toContain(expectedText);
});

it('has every car park of the operator table', async () => {
  const names = (await loadDataset(CAR_PARKS_DATASET)).map(({ name }) => name);

  expect(OPERATED_CAR_PARKS.filter(({ name }) => !names.includes(`${name} car park`))).toEqual([]);
});

it('has every car park, stile, gate and pub on the map', async () => {
  const records = [...(await loadDataset(CAR_PARKS_DATASET)), ...(await loadDataset(FEATURES_DATASET))];

  expect(records.filter(({ point }) => !isWithinBounds(point, MAP_BOUNDS))).toEqual([]);
});

it("has a height grid within 30 m of every Ethel's surveyed height", async () => {
  const heightGrid = await loadDataset(HEIGHT_GRID_DATASET);

  expect(ETHELS.filter(({ point, heightM }) => Math.abs(getHeightM(heightGrid, point) - heightM) > 30)).toEqual([]);
});
