import OsGridRef from 'geodesy/osgridref.js';

import { getBounds, MAP_BOUNDS } from '@/domain/geo/bounds';
import type { Coordinate } from '@/domain/geo/types';

import { getGridBox } from './gridBox';
import type { TerrainGrid } from './types';

/** Lets relief and contours be interpolated right up to the map's edge. */
const MARGIN_M = 1000;

const MAP_BOX = getGridBox(MAP_BOUNDS);
const WEST_M = (Math.floor(MAP_BOX.minX / MARGIN_M) - 1) * MARGIN_M;
const SOUTH_M = (Math.floor(MAP_BOX.minY / MARGIN_M) - 1) * MARGIN_M;
const EAST_M = (Math.ceil(MAP_BOX.maxX / MARGIN_M) + 1) * MARGIN_M;
const NORTH_M = (Math.ceil(MAP_BOX.maxY / MARGIN_M) + 1) * MARGIN_M;

/** Whether the bounding box of coordinates intersects MAP_BOUNDS. */
export function intersectsMap(coordinates: readonly Coordinate[]): boolean {
  const { west, south, east, north } = getBounds(coordinates);

  return west <= MAP_BOUNDS.east && east >= MAP_BOUNDS.west && south <= MAP_BOUNDS.north && north >= MAP_BOUNDS.south;
}

/**
 * Whether an Ordnance Survey file covers part of the map or its margin. The file's name starts with the grid
 * reference of its south-west corner, as in "data/sk/sk18_OST50GRID_20130611.zip"; any other name gives false.
 */
export function isGridTileOnMap(filePath: string, tileSizeM: number): boolean {
  const gridReference = /(?:^|\/)([HNST][A-HJ-Z]\d\d)[_.][^/]*$/i.exec(filePath)?.[1];
  if (!gridReference) return false;

  const { easting, northing } = OsGridRef.parse(gridReference);

  return easting < EAST_M && easting + tileSizeM > WEST_M && northing < NORTH_M && northing + tileSizeM > SOUTH_M;
}

/** A grid that covers the map and its margin, with every height NaN. */
export function createEmptyTerrain(cellSizeM: number): TerrainGrid {
  const columnCount = (EAST_M - WEST_M) / cellSizeM;
  const rowCount = (NORTH_M - SOUTH_M) / cellSizeM;

  return {
    westEastingM: WEST_M,
    northNorthingM: NORTH_M,
    cellSizeM,
    columnCount,
    rowCount,
    heightsM: new Float32Array(columnCount * rowCount).fill(NaN),
  };
}
