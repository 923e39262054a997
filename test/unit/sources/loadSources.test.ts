import { rmSync } from 'node:fs';
import path from 'node:path';

import { loadSources } from '@/scripts/sources/loadSources';
import type { ParkSources } from '@/scripts/sources/types';
import { createSourceFiles, OSM_EXTRACT_PATH } from '@/test/support/sourceFiles';
import { createTemporaryDirectory } from '@/test/support/temporaryDirectory';

const SOURCE_FILES = createSourceFiles();

describe('a complete directory', () => {
  const directory = createTemporaryDirectory({
    ...SOURCE_FILES,
    'os/explorer/SK18.tif': '',
    'osm/cheshire.osm.pbf.part': '',
  });
  let sources: ParkSources;

  beforeAll(async () => {
    sources = await loadSources(directory);
  });

  it('lists its raster sheets', () => {
    expect(sources.rasterSheetPaths).toEqual([path.join(directory, 'os/explorer/SK18.tif')]);
  });

  it('dates each credit from its file', () => {
    expect(Object.fromEntries(sources.credits.map(({ name, date }) => [name, date]))).toMatchObject({
      OpenStreetMap: '2026-03-01',
      'OS Terrain 50': '2024-05-17',
      'OS Open Names': '2024-05-17',
      'Code-Point Open': '2024-05-17',
    });
  });

  it("puts the archive's year in its copyright statement", () => {
    expect(sources.credits[0].attribution).toBe('Contains OS data © Crown copyright and database right 2024.');
  });

  it('credits nothing that the files do not contain', () => {
    expect(JSON.stringify(sources.credits)).not.toMatch(/GeoNames|rowmaps|OpenMapTiles/);
  });
});

it.each(Object.keys(SOURCE_FILES))('names %s when it is corrupt', async (relativePath) => {
  const directory = createTemporaryDirectory({ ...SOURCE_FILES, [relativePath]: '<html>Service unavailable</html>' });

  await expect(loadSources(directory)).rejects.toThrow(`${path.join(directory, relativePath)} cannot be read`);
});

it.each(Object.keys(SOURCE_FILES))('names %s when it is missing', async (relativePath) => {
  const directory = createTemporaryDirectory(SOURCE_FILES);
  const expectedPath = relativePath === OSM_EXTRACT_PATH ? 'osm/*.osm.pbf' : relativePath;
  rmSync(path.join(directory, relativePath));

  await expect(loadSources(directory)).rejects.toThrow(`${path.join(directory, expectedPath)} is missing`);
});
