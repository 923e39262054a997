/* The plane in which tiles are drawn: Web Mercator in points at one zoom, with y increasing southwards. */

import type { BBox } from 'rbush';

import { getMetresPerPoint, projectToMercator, unprojectFromMercator, type ScreenPoint } from '@/domain/geo/camera';
import type { Bounds, Coordinate } from '@/domain/geo/types';
import { TILE_SIZE_PT } from '@/domain/park/paths';
import type { TileAddress, TileRange } from '@/domain/park/tileGrid';

export const PIXELS_PER_POINT = 2;
export const TILE_SIZE_PX = TILE_SIZE_PT * PIXELS_PER_POINT;

export type WorldPoint = ScreenPoint;
export type WorldBox = BBox;

export function projectToWorld(coordinate: Coordinate, zoom: number): WorldPoint {
  const { x, y } = projectToMercator(coordinate);
  const worldSizePt = TILE_SIZE_PT * 2 ** zoom;

  return { x: x * worldSizePt, y: y * worldSizePt };
}

export function projectLineToWorld(coordinates: readonly Coordinate[], zoom: number): WorldPoint[] {
  return coordinates.map((coordinate) => projectToWorld(coordinate, zoom));
}

export function unprojectFromWorld({ x, y }: WorldPoint, zoom: number): Coordinate {
  const worldSizePt = TILE_SIZE_PT * 2 ** zoom;

  return unprojectFromMercator({ x: x / worldSizePt, y: y / worldSizePt });
}

/** The ground distance of one point at center. A camera's zoom is one below that of the tiles it shows. */
export function getPointSizeM(center: Coordinate, zoom: number): number {
  return getMetresPerPoint({ center, zoom: zoom - 1, headingDeg: 0 });
}

export function interpolatePoint(from: WorldPoint, to: WorldPoint, fraction: number): WorldPoint {
  return { x: from.x + (to.x - from.x) * fraction, y: from.y + (to.y - from.y) * fraction };
}

export function projectBounds({ west, south, east, north }: Bounds, zoom: number): WorldBox {
  const northWest = projectToWorld([west, north], zoom);
  const southEast = projectToWorld([east, south], zoom);

  return { minX: northWest.x, minY: northWest.y, maxX: southEast.x, maxY: southEast.y };
}

export function unprojectBox({ minX, minY, maxX, maxY }: WorldBox, zoom: number): Bounds {
  const [west, north] = unprojectFromWorld({ x: minX, y: minY }, zoom);
  const [east, south] = unprojectFromWorld({ x: maxX, y: maxY }, zoom);

  return { west, south, east, north };
}

export function getRangeBox({ minX, minY, maxX, maxY }: TileRange): WorldBox {
  return {
    minX: minX * TILE_SIZE_PT,
    minY: minY * TILE_SIZE_PT,
    maxX: (maxX + 1) * TILE_SIZE_PT,
    maxY: (maxY + 1) * TILE_SIZE_PT,
  };
}

export function getTileBox({ zoom, x, y }: TileAddress): WorldBox {
  return getRangeBox({ zoom, minX: x, minY: y, maxX: x, maxY: y });
}

export function createCenteredBox({ x, y }: WorldPoint, width: number, height: number): WorldBox {
  return { minX: x - width / 2, minY: y - height / 2, maxX: x + width / 2, maxY: y + height / 2 };
}

export function expandBox({ minX, minY, maxX, maxY }: WorldBox, margin: number): WorldBox {
  return { minX: minX - margin, minY: minY - margin, maxX: maxX + margin, maxY: maxY + margin };
}

export function intersectsBox(first: WorldBox, second: WorldBox): boolean {
  return first.minX < second.maxX && first.maxX > second.minX && first.minY < second.maxY && first.maxY > second.minY;
}

export function containsBox(outer: WorldBox, inner: WorldBox): boolean {
  return outer.minX <= inner.minX && outer.maxX >= inner.maxX && outer.minY <= inner.minY && outer.maxY >= inner.maxY;
}

/** The distance from a point to the nearest part of a box; 0 inside it. */
export function getGapPt({ x, y }: WorldPoint, { minX, minY, maxX, maxY }: WorldBox): number {
  return Math.hypot(Math.max(0, minX - x, x - maxX), Math.max(0, minY - y, y - maxY));
}

/** In ring order. */
export function getBoxCorners({ minX, minY, maxX, maxY }: WorldBox): WorldPoint[] {
  return [
    { x: minX, y: minY },
    { x: maxX, y: minY },
    { x: maxX, y: maxY },
    { x: minX, y: maxY },
  ];
}
