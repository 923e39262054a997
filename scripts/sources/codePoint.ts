import path from 'node:path';

import { parse } from 'csv-parse/sync';

import { isWithinBounds, MAP_BOUNDS } from '@/domain/geo/bounds';

import { projectFromGrid } from './gridProjection';
import type { Dated, Postcode } from './types';
import { readZipEntries } from './zipEntries';

/** The archive has one file for each postcode area. These are the areas that reach MAP_BOUNDS. */
const AREA_FILE_NAMES = ['cw', 'de', 'hd', 'm', 'ol', 's', 'sk', 'st', 'wf'].map((area) => `${area}.csv`);
const COLUMNS = { postcode: 0, quality: 1, easting: 2, northing: 3 };
const NO_POSITION_QUALITY = '90';
const INWARD_CODE_LENGTH = 3;

/** Older releases pad every postcode to seven characters, as in "S1  1AA" and "SK170AA". */
function formatPostcode(text: string): string {
  return `${text.slice(0, -INWARD_CODE_LENGTH).trim()} ${text.slice(-INWARD_CODE_LENGTH)}`;
}

export async function readCodePoint(archivePath: string): Promise<Dated<Postcode[]>> {
  const postcodes: Postcode[] = [];
  const isSelected = (name: string) => AREA_FILE_NAMES.includes(path.posix.basename(name).toLowerCase());
  let date = null;

  for await (const entry of readZipEntries(archivePath, isSelected)) {
    date = entry.date;

    for (const row of parse(entry.content, { bom: true, skipEmptyLines: true })) {
      if (row[COLUMNS.quality] === NO_POSITION_QUALITY) continue;

      const point = projectFromGrid(Number(row[COLUMNS.easting]), Number(row[COLUMNS.northing]));
      if (isWithinBounds(point, MAP_BOUNDS)) postcodes.push({ code: formatPostcode(row[COLUMNS.postcode]), point });
    }
  }

  if (postcodes.length === 0) throw new Error('no postcode lies within the map bounds');
  return { content: postcodes, date };
}
