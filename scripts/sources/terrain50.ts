import { strFromU8, unzipSync } from 'fflate';

import { createEmptyTerrain, isGridTileOnMap } from './mapExtent';
import type { Dated, TerrainGrid } from './types';
import { readZipEntries, type ZipEntry } from './zipEntries';

const TILE_SIZE_M = 10_000;
const CELL_SIZE_M = 50;

/** Parses the Esri ASCII grid in one tile's archive: "key value" header lines, then rows from north to south. */
function parseTile({ name, content }: ZipEntry): TerrainGrid {
  const [gridFile] = Object.values(unzipSync(content, { filter: (file) => /\.asc$/i.test(file.name) }));
  if (!gridFile) throw new Error(`entry ${name} holds no .asc file`);

  const header: Record<string, number> = {};
  const heightsM: number[] = [];

  for (const line of strFromU8(gridFile).trim().split('\n')) {
    const fields = line.trim().split(' ').filter(Boolean);

    if (/^[a-z]/i.test(line)) header[fields[0].toLowerCase()] = Number(fields[1]);
    else for (const field of fields) heightsM.push(parseFloat(field));
  }

  if (heightsM.length !== header.ncols * header.nrows) {
    throw new Error(`entry ${name} has ${heightsM.length} heights for ${header.ncols} x ${header.nrows} cells`);
  }

  return {
    westEastingM: header.xllcorner,
    northNorthingM: header.yllcorner + header.nrows * header.cellsize,
    cellSizeM: header.cellsize,
    columnCount: header.ncols,
    rowCount: header.nrows,
    heightsM: new Float32Array(heightsM.map((heightM) => (heightM === header.nodata_value ? NaN : heightM))),
  };
}

/** Copies the part of tile that overlaps terrain. */
function copyTile(tile: TerrainGrid, terrain: TerrainGrid): void {
  if (tile.cellSizeM !== terrain.cellSizeM) {
    throw new Error(`cellsize is ${tile.cellSizeM}, expected ${terrain.cellSizeM}`);
  }

  const columnOffset = (tile.westEastingM - terrain.westEastingM) / terrain.cellSizeM;
  const rowOffset = (terrain.northNorthingM - tile.northNorthingM) / terrain.cellSizeM;
  const endColumn = Math.min(terrain.columnCount, columnOffset + tile.columnCount);
  const endRow = Math.min(terrain.rowCount, rowOffset + tile.rowCount);

  for (let row = Math.max(0, rowOffset); row < endRow; row++) {
    for (let column = Math.max(0, columnOffset); column < endColumn; column++) {
      const tileIndex = (row - rowOffset) * tile.columnCount + column - columnOffset;
      terrain.heightsM[row * terrain.columnCount + column] = tile.heightsM[tileIndex];
    }
  }
}

function assertComplete({ heightsM, columnCount, cellSizeM, westEastingM, northNorthingM }: TerrainGrid): void {
  const missingIndex = heightsM.findIndex(Number.isNaN);
  if (missingIndex === -1) return;

  const eastingM = westEastingM + ((missingIndex % columnCount) + 0.5) * cellSizeM;
  const northingM = northNorthingM - (Math.floor(missingIndex / columnCount) + 0.5) * cellSizeM;
  throw new Error(`no tile gives a height at easting ${eastingM}, northing ${northingM}`);
}

/** Reads OS Terrain 50, an archive of one archive for each 10 km tile. */
export async function readTerrain50(archivePath: string): Promise<Dated<TerrainGrid>> {
  const terrain = createEmptyTerrain(CELL_SIZE_M);
  const isSelected = (name: string) => /\.zip$/i.test(name) && isGridTileOnMap(name, TILE_SIZE_M);
  let date = null;

  for await (const entry of readZipEntries(archivePath, isSelected)) {
    copyTile(parseTile(entry), terrain);
    date = entry.date;
  }

  assertComplete(terrain);
  return { content: terrain, date };
}
