/* For the main thread only: importing geotiff in a worker thread throws. */

import path from 'node:path';

import { fromFile } from 'geotiff';

import { throwSheetError, type RasterSheet } from './rasterSheets';

const NATIONAL_GRID_EPSG_CODE = 27700;
/** Both products use the same file names, size and resolution, so only the directory tells them apart. */
const EXPLORER_DIRECTORY_NAME = 'explorer';

async function readGeoreference(filePath: string): Promise<Pick<RasterSheet, 'gridBox' | 'pixelSizeM'>> {
  const tiff = await fromFile(filePath);

  try {
    const image = await tiff.getImage();
    const epsgCode: unknown = image.getGeoKeys()?.ProjectedCSTypeGeoKey;
    if (epsgCode !== NATIONAL_GRID_EPSG_CODE) {
      throw new Error(`ProjectedCSTypeGeoKey is ${epsgCode}, expected ${NATIONAL_GRID_EPSG_CODE}`);
    }

    const [minX, minY, maxX, maxY] = image.getBoundingBox();

    return { gridBox: { minX, minY, maxX, maxY }, pixelSizeM: (maxX - minX) / image.getWidth() };
  } finally {
    await tiff.close();
  }
}

export async function readRasterSheet(filePath: string): Promise<RasterSheet> {
  const isExplorer = path.basename(path.dirname(filePath)).toLowerCase() === EXPLORER_DIRECTORY_NAME;
  const georeference = await readGeoreference(filePath).catch((cause: Error) => throwSheetError(filePath, cause));

  return { filePath, product: isExplorer ? 'explorer' : 'vectorMapDistrict', ...georeference };
}
