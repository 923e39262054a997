import { clamp } from '@/domain/util/clamp';

import type { Bounds, Coordinate } from './types';

/** Larger than the legal boundary, which several Ethels, the Boundary Walk and the Limestone Way leave. */
export const MAP_BOUNDS: Bounds = { west: -2.18, south: 52.93, east: -1.46, north: 53.63 };

export function isWithinBounds([longitude, latitude]: Coordinate, bounds: Bounds): boolean {
  return longitude >= bounds.west && longitude <= bounds.east && latitude >= bounds.south && latitude <= bounds.north;
}

export function getBounds(coordinates: readonly Coordinate[]): Bounds {
  const bounds = { west: Infinity, south: Infinity, east: -Infinity, north: -Infinity };

  // It runs for every point of every workout, and destructuring and Math calls are slow on Hermes.
  for (const coordinate of coordinates) {
    const longitude = coordinate[0];
    const latitude = coordinate[1];

    if (longitude < bounds.west) bounds.west = longitude;
    if (longitude > bounds.east) bounds.east = longitude;
    if (latitude < bounds.south) bounds.south = latitude;
    if (latitude > bounds.north) bounds.north = latitude;
  }

  return bounds;
}

export function getBoundsCenter({ west, south, east, north }: Bounds): Coordinate {
  return [(west + east) / 2, (south + north) / 2];
}

/** The point of bounds that is nearest to a coordinate. */
export function clampToBounds([longitude, latitude]: Coordinate, { west, south, east, north }: Bounds): Coordinate {
  return [clamp(longitude, west, east), clamp(latitude, south, north)];
}
