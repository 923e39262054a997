import type { Bounds, Coordinate } from './types';

/** Larger than the legal boundary, which several Ethels, the Boundary Walk and the Limestone Way leave. */
export const MAP_BOUNDS: Bounds = { west: -2.18, south: 52.93, east: -1.46, north: 53.63 };

export function isWithinBounds([longitude, latitude]: Coordinate, bounds: Bounds): boolean {
  return longitude >= bounds.west && longitude <= bounds.east && latitude >= bounds.south && latitude <= bounds.north;
}

export function getBounds(coordinates: readonly Coordinate[]): Bounds {
  const bounds = { west: Infinity, south: Infinity, east: -Infinity, north: -Infinity };

  for (const [longitude, latitude] of coordinates) {
    bounds.west = Math.min(bounds.west, longitude);
    bounds.south = Math.min(bounds.south, latitude);
    bounds.east = Math.max(bounds.east, longitude);
    bounds.north = Math.max(bounds.north, latitude);
  }

  return bounds;
}

/** The point of bounds that is nearest to a coordinate. */
export function clampToBounds([longitude, latitude]: Coordinate, { west, south, east, north }: Bounds): Coordinate {
  return [Math.min(east, Math.max(west, longitude)), Math.min(north, Math.max(south, latitude))];
}
