import { existsSync } from 'node:fs';
import path from 'node:path';

import { getErrorMessage } from '@/scripts/build/errorMessage';

import { readCodePoint } from './codePoint';
import { createCredits } from './credits';
import { readAccessLand, readParkBoundary } from './geoJson';
import { readOpenNames } from './openNames';
import { mergeExtracts } from './osm/mergeExtracts';
import { type OsmExtract, readOsmExtract } from './osm/osmExtract';
import { listSourceFiles, SOURCE_PATHS } from './sourcePaths';
import { readTerrain50 } from './terrain50';
import type { ParkSources } from './types';

const NON_OSM_FILE_COUNT = 5;

function createMissingSourceError(filePath: string): Error {
  return new Error(`Source ${filePath} is missing. Run "npm run data:download" to fetch it.`);
}

/** Reads a directory laid out as SOURCE_PATHS. A way or area that crosses the edge of the map is kept whole. */
export async function loadSources(
  directory: string,
  reportProgress?: (fraction: number) => void,
): Promise<ParkSources> {
  const filePaths = await listSourceFiles(directory);
  const extractPaths = filePaths.filter((filePath) => /\.osm\.pbf$/i.test(filePath));
  let readFileCount = 0;

  async function readSource<Content>(
    sourcePath: string,
    readContent: (filePath: string) => Promise<Content>,
  ): Promise<Content> {
    const filePath = path.resolve(directory, sourcePath);
    if (!existsSync(filePath)) throw createMissingSourceError(filePath);
    reportProgress?.(readFileCount++ / (NON_OSM_FILE_COUNT + extractPaths.length));

    try {
      return await readContent(filePath);
    } catch (cause) {
      throw new Error(`Source ${filePath} cannot be read: ${getErrorMessage(cause)}`, { cause });
    }
  }

  if (extractPaths.length === 0) {
    throw createMissingSourceError(path.resolve(directory, SOURCE_PATHS.osmDirectory, '*.osm.pbf'));
  }

  const parkBoundary = await readSource(SOURCE_PATHS.parkBoundary, readParkBoundary);
  const accessLand = await readSource(SOURCE_PATHS.accessLand, readAccessLand);
  const openNames = await readSource(SOURCE_PATHS.openNames, readOpenNames);
  const codePoint = await readSource(SOURCE_PATHS.codePoint, readCodePoint);

  // One at a time, so that only one extract's node table is in memory.
  const extracts: OsmExtract[] = [];
  for (const extractPath of extractPaths) extracts.push(await readSource(extractPath, readOsmExtract));

  const terrain = await readSource(SOURCE_PATHS.terrain, readTerrain50);
  const rasterSheetPaths = filePaths.filter((filePath) => /\.tiff?$/i.test(filePath));
  const dates = { terrain: terrain.date, openNames: openNames.date, codePoint: codePoint.date };

  return {
    ...mergeExtracts(extracts),
    terrain: terrain.content,
    namedPlaces: openNames.content,
    postcodes: codePoint.content,
    parkBoundary,
    accessLand,
    rasterSheetPaths,
    credits: createCredits({ directory, extracts, dates, hasRasterSheets: rasterSheetPaths.length > 0 }),
  };
}
