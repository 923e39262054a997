import { parse } from 'csv-parse/sync';

import { isWithinBounds, MAP_BOUNDS } from '@/domain/geo/bounds';

import { projectFromGrid } from './gridProjection';
import { isGridTileOnMap } from './mapExtent';
import type { Dated, NamedPlace } from './types';
import { readZipEntries } from './zipEntries';

const TILE_SIZE_M = 20_000;
/** The files have no header row. */
const COLUMNS = { name: 2, localType: 7, easting: 8, northing: 9 };
const POSTCODE_TYPE_COLUMNS = ',other,Postcode,';

/** Reads OS Open Names, without its postcodes: those come from Code-Point Open. */
export async function readOpenNames(archivePath: string): Promise<Dated<NamedPlace[]>> {
  const places: NamedPlace[] = [];
  const isSelected = (name: string) => /\.csv$/i.test(name) && isGridTileOnMap(name, TILE_SIZE_M);
  let date = null;

  for await (const entry of readZipEntries(archivePath, isSelected)) {
    date = entry.date;

    // Postcodes are half of the rows, so they are dropped before parsing.
    const lines = entry.content.toString().split('\n');
    const text = lines.filter((line) => !line.includes(POSTCODE_TYPE_COLUMNS)).join('\n');

    for (const row of parse(text, { bom: true, skipEmptyLines: true })) {
      const localType = row[COLUMNS.localType];
      const point = projectFromGrid(Number(row[COLUMNS.easting]), Number(row[COLUMNS.northing]));
      if (isWithinBounds(point, MAP_BOUNDS)) places.push({ name: row[COLUMNS.name], localType, point });
    }
  }

  if (places.length === 0) throw new Error('no name lies within the map bounds');
  return { content: places, date };
}
