import { rmSync } from 'node:fs';
import path from 'node:path';

import { loadSources } from '@/scripts/sources/loadSources';
import type { PbfHeader } from '@/scripts/sources/osm/pbfElements';
import type { ParkSources } from '@/scripts/sources/types';
import { createOsmNode, createOsmWay, encodeOsmPbf } from '@/test/support/osmPbf';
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

describe('an extract with a path from a definitive map', () => {
  async function listCreditNames(header: Partial<PbfHeader>): Promise<string[]> {
    const way = createOsmWay(1, [1, 2], { highway: 'path', source: 'definitive_map' });
    const extract = encodeOsmPbf([createOsmNode(1, 0, 0), createOsmNode(2, 100, 0), way], header);
    const { credits } = await loadSources(createTemporaryDirectory({ ...SOURCE_FILES, [OSM_EXTRACT_PATH]: extract }));

    return credits.map(({ name }) => name);
  }

  it('credits the councils when it was compiled from other data', async () => {
    expect(await listCreditNames({})).toContain('Rights of way');
  });

  it('does not credit them when it is a direct copy of OpenStreetMap', async () => {
    expect(await listCreditNames({ osmosis_replication_base_url: 'updates' })).not.toContain('Rights of way');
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
