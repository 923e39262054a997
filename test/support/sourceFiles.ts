import { zipSync } from 'fflate';
import OsGridRef from 'geodesy/osgridref.js';

import type { Coordinate } from '@/domain/geo/types';
import { SOURCE_PATHS } from '@/scripts/sources/sourcePaths';

import { createPoints } from './coordinates';
import { createOsmNode, createOsmWay, encodeOsmPbf } from './osmPbf';
import type { FileContents } from './temporaryDirectory';

/* Small files in the publishers' formats. */

export const OSM_EXTRACT_PATH = `${SOURCE_PATHS.osmDirectory}/derbyshire.osm.pbf`;

/** Every entry is dated 2024-05-17, and stored uncompressed. */
export function encodeZip(files: FileContents): Uint8Array {
  const entries = Object.entries(files).map(([name, content]) => [name, new Uint8Array(Buffer.from(content))]);

  return zipSync(Object.fromEntries(entries), { level: 0, mtime: new Date(2024, 4, 17, 12) });
}

/** A closed square ring, given in metres from the middle of the map. */
export function createSquare(westM: number, southM: number, sizeM: number): Coordinate[] {
  const [eastM, northM] = [westM + sizeM, southM + sizeM];

  return createPoints([westM, southM], [eastM, southM], [eastM, northM], [westM, northM], [westM, southM]);
}

/** One named polygon feature for each ring. */
export function encodePolygons(ringsByName: Record<string, number[][]>): string {
  const features = Object.entries(ringsByName).map(([name, ring]) => ({
    type: 'Feature',
    properties: { NPARK22NM: name },
    geometry: { type: 'Polygon', coordinates: [ring] },
  }));

  return JSON.stringify({ type: 'FeatureCollection', features });
}

/** The 54 tiles of the map. A cell's height in metres is its tile's easting in kilometres plus its row in the tile. */
export function createTerrainEntries(): FileContents {
  const entries: FileContents = {};

  for (let eastingM = 380_000; eastingM < 440_000; eastingM += 10_000) {
    const rows = Array.from({ length: 200 }, (_, row) => `${eastingM / 1000 + row} `.repeat(200));

    for (let northingM = 330_000; northingM < 420_000; northingM += 10_000) {
      const name = new OsGridRef(eastingM, northingM).toString(2).replaceAll(' ', '');
      const header = ['ncols 200', 'nrows 200', `xllcorner ${eastingM}`, `yllcorner ${northingM}`, 'cellsize 50'];
      const grid = [...header, ...rows].join('\r\n');
      entries[`data/${name.toLowerCase()}_OST50GRID_20240517.zip`] = encodeZip({ [`${name}.asc`]: grid });
    }
  }

  return entries;
}

export function formatOpenNamesRow(name: string, typeColumns: string, eastingM: number, northingM: number): string {
  return `id,uri,${name},,,,${typeColumns},${eastingM},${northingM}${','.repeat(24)}\r\n`;
}

/** A complete source directory, with one of everything. */
export function createSourceFiles(): FileContents {
  const path = [createOsmNode(1, 0, 0), createOsmNode(2, 100, 0), createOsmWay(1, [1, 2], { highway: 'path' })];
  const namesRow = formatOpenNamesRow('Edale', 'populatedPlace,Village', 412_300, 385_600);

  return {
    [OSM_EXTRACT_PATH]: encodeOsmPbf(path, { osmosis_replication_timestamp: Date.parse('2026-03-01') / 1000 }),
    [SOURCE_PATHS.terrain]: encodeZip(createTerrainEntries()),
    [SOURCE_PATHS.openNames]: encodeZip({ 'Data/SK08.csv': namesRow }),
    [SOURCE_PATHS.codePoint]: encodeZip({ 'Data/CSV/s.csv': '"S33 7ZA",10,412300,385600\r\n' }),
    [SOURCE_PATHS.parkBoundary]: encodePolygons({ 'Peak District National Park': createSquare(0, 0, 5000) }),
    [SOURCE_PATHS.accessLand]: encodePolygons({ Moor: createSquare(0, 0, 1000) }),
  };
}
