import { projectToMercator } from '@/domain/geo/camera';
import type { Bounds } from '@/domain/geo/types';

export interface TileAddress {
  zoom: number;
  x: number;
  y: number;
}

/** The Web Mercator tiles that cover a rectangle. The maxima are inclusive. */
export interface TileRange {
  zoom: number;
  minX: number;
  minY: number;
  maxX: number;
  maxY: number;
}

export function getTileRange(bounds: Bounds, zoom: number): TileRange {
  const tilesPerAxis = 2 ** zoom;
  const northWest = projectToMercator([bounds.west, bounds.north]);
  const southEast = projectToMercator([bounds.east, bounds.south]);

  return {
    zoom,
    minX: Math.floor(northWest.x * tilesPerAxis),
    minY: Math.floor(northWest.y * tilesPerAxis),
    maxX: Math.floor(southEast.x * tilesPerAxis),
    maxY: Math.floor(southEast.y * tilesPerAxis),
  };
}

export function listTiles({ zoom, minX, minY, maxX, maxY }: TileRange): TileAddress[] {
  const tiles: TileAddress[] = [];

  for (let y = minY; y <= maxY; y++) {
    for (let x = minX; x <= maxX; x++) tiles.push({ zoom, x, y });
  }

  return tiles;
}
