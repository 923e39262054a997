import { SOURCE_PATHS } from '@/scripts/sources/sourcePaths';

import { fetchLayerGeoJson } from './arcGis';
import { downloadFile, writeFileIfChanged } from './fileTransfer';
import { findCountyExtract } from './geofabrik';
import { extractSheets, findOsFile, type OsProduct } from './ordnanceSurvey';
import type { PublisherUrls } from './publishers';

const COUNTIES = ['derbyshire', 'staffordshire', 'cheshire', 'greater-manchester', 'south-yorkshire', 'west-yorkshire'];
const GRID_SQUARES = ['SK', 'SJ', 'SE', 'SD'];

export interface DownloadTask {
  /** Relative to the source directory. */
  relativePath: string;
  fetchFile(filePath: string, reportProgress: (fraction: number) => void): Promise<void>;
}

function createLayerTask(relativePath: string, layerUrl: string): DownloadTask {
  return {
    relativePath,
    fetchFile: async (filePath) => writeFileIfChanged(filePath, Buffer.from(await fetchLayerGeoJson(layerUrl))),
  };
}

function createOsTask(relativePath: string, productsUrl: string, product: OsProduct): DownloadTask {
  return {
    relativePath,
    fetchFile: async (filePath, reportProgress) =>
      downloadFile(await findOsFile(productsUrl, product), filePath, reportProgress),
  };
}

function createCountyTask(county: string, directoryUrl: string): DownloadTask {
  return {
    relativePath: `${SOURCE_PATHS.osmDirectory}/${county}.osm.pbf`,
    fetchFile: async (filePath, reportProgress) =>
      downloadFile(await findCountyExtract(directoryUrl, county), filePath, reportProgress),
  };
}

function createSheetTask(gridSquare: string, productsUrl: string): DownloadTask {
  const product = { id: 'VectorMapDistrict', area: gridSquare, format: 'GeoTIFF', subformat: 'Full Colour' };

  return {
    relativePath: `${SOURCE_PATHS.vectorMapDirectory}/${gridSquare}.zip`,
    async fetchFile(filePath, reportProgress) {
      await downloadFile(await findOsFile(productsUrl, product), filePath, reportProgress);
      await extractSheets(filePath);
    },
  };
}

export function listDownloadTasks(urls: PublisherUrls, hasRasterSheets: boolean): DownloadTask[] {
  const createNationalTask = (relativePath: string, id: string, format: string) =>
    createOsTask(relativePath, urls.ordnanceSurvey, { id, area: 'GB', format });

  return [
    createLayerTask(SOURCE_PATHS.parkBoundary, urls.nationalParks),
    createLayerTask(SOURCE_PATHS.accessLand, urls.accessLand),
    createNationalTask(SOURCE_PATHS.codePoint, 'CodePointOpen', 'CSV'),
    createNationalTask(SOURCE_PATHS.openNames, 'OpenNames', 'CSV'),
    createNationalTask(SOURCE_PATHS.terrain, 'Terrain50', 'ASCII Grid and GML (Grid)'),
    ...COUNTIES.map((county) => createCountyTask(county, urls.geofabrik)),
    ...(hasRasterSheets ? GRID_SQUARES.map((gridSquare) => createSheetTask(gridSquare, urls.ordnanceSurvey)) : []),
  ];
}
