import OsGridRef, { LatLon } from 'geodesy/osgridref.js';

import { isWithinBounds } from './bounds';
import type { Coordinate } from './types';

/** A position on the Ordnance Survey National Grid (EPSG:27700). */
export interface GridPosition {
  eastingM: number;
  northingM: number;
}

/** The 100 km squares have letters only inside this extent. */
const GRID_BOUNDS = { west: -7.5, south: 49.95, east: 1.8, north: 60.9 };

/** Uses a Helmert transformation, which is accurate to a few metres. Throws for a point outside Great Britain. */
export function getGridPosition([longitude, latitude]: Coordinate): GridPosition {
  const { easting, northing } = new LatLon(latitude, longitude).toOsGrid();

  return { eastingM: easting, northingM: northing };
}

export function getCoordinateFromGrid({ eastingM, northingM }: GridPosition): Coordinate {
  const { lon, lat } = new OsGridRef(eastingM, northingM).toLatLon();

  return [lon, lat];
}

/** "SK 127 836" for six figures. null for a point outside Great Britain. */
export function formatGridReference(point: Coordinate, figureCount: 6 | 8 | 10): string | null {
  if (!isWithinBounds(point, GRID_BOUNDS)) return null;

  return new LatLon(point[1], point[0]).toOsGrid().toString(figureCount);
}
