import { readdir } from 'node:fs/promises';
import path from 'node:path';

const SOURCE_FILE_PATTERN = /\.(osm\.pbf|zip|geojson|tiff?)$/i;

/** The layout of a source directory, which the download writes and the readers expect. */
export const SOURCE_PATHS = {
  /** Holds one or more .osm.pbf extracts. */
  osmDirectory: 'osm',
  terrain: 'os/terr50_gagg_gb.zip',
  openNames: 'os/opname_csv_gb.zip',
  codePoint: 'os/codepo_gb.zip',
  parkBoundary: 'park-boundary.geojson',
  accessLand: 'access-land.geojson',
  /** GeoTIFF sheets are used wherever they are in the source directory; this is where the download puts them. */
  vectorMapDirectory: 'os/vectormap-district',
};

/** The sorted paths of the files under directory that the readers may use. */
export async function listSourceFiles(directory: string): Promise<string[]> {
  const relativePaths = await readdir(directory, { recursive: true });

  return relativePaths
    .filter((relativePath) => SOURCE_FILE_PATTERN.test(relativePath))
    .sort()
    .map((relativePath) => path.resolve(directory, relativePath));
}
