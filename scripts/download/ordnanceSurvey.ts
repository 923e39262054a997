import path from 'node:path';

import { z } from 'zod';

import { isGridTileOnMap } from '@/scripts/sources/mapExtent';
import { readZipEntries } from '@/scripts/sources/zipEntries';

import { type RemoteFile, writeFileIfChanged } from './fileTransfer';
import { fetchJson } from './http';

const SHEET_SIZE_M = 10_000;

const listingSchema = z.array(
  z.object({
    url: z.string(),
    area: z.string(),
    format: z.string(),
    subformat: z.string().optional(),
    size: z.number().optional(),
    md5: z.string().optional(),
  }),
);

export interface OsProduct {
  id: string;
  /** "GB", or the letters of a 100 km square. */
  area: string;
  format: string;
  subformat?: string;
}

export async function findOsFile(productsUrl: string, { id, area, format, subformat }: OsProduct): Promise<RemoteFile> {
  const listingUrl = `${productsUrl}/${id}/downloads?area=${area}&format=${encodeURIComponent(format)}`;
  const file = (await fetchJson(listingUrl, listingSchema)).find(
    (entry) => entry.area === area && entry.format === format && (!subformat || entry.subformat === subformat),
  );

  if (!file) throw new Error(`${listingUrl} lists no ${subformat ?? format} file`);
  return file;
}

/** Extracts the sheets that cover the map into the archive's own directory. */
export async function extractSheets(archivePath: string): Promise<void> {
  const isSelected = (name: string) => /\.tif$/i.test(name) && isGridTileOnMap(name, SHEET_SIZE_M);
  let sheetCount = 0;

  for await (const { name, content } of readZipEntries(archivePath, isSelected)) {
    await writeFileIfChanged(path.join(path.dirname(archivePath), path.posix.basename(name)), content);
    sheetCount++;
  }

  if (sheetCount === 0) throw new Error('the archive holds no sheet of the map');
}
