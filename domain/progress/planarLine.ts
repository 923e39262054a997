import { projectLatitude, projectLongitude } from '@/domain/geo/planar';
import type { Coordinate } from '@/domain/geo/types';

/** A line and its bounding box, in the metres of the planar projection. */
export interface PlanarLine {
  xs: number[];
  ys: number[];
  minX: number;
  minY: number;
  maxX: number;
  maxY: number;
}

export function projectLine(coordinates: readonly Coordinate[]): PlanarLine {
  const line: PlanarLine = { xs: [], ys: [], minX: Infinity, minY: Infinity, maxX: -Infinity, maxY: -Infinity };

  for (const coordinate of coordinates) {
    const x = projectLongitude(coordinate[0]);
    const y = projectLatitude(coordinate[1]);

    line.xs.push(x);
    line.ys.push(y);
    if (x < line.minX) line.minX = x;
    if (x > line.maxX) line.maxX = x;
    if (y < line.minY) line.minY = y;
    if (y > line.maxY) line.maxY = y;
  }

  return line;
}

/** Whether point is inside the line's bounding box, extended by marginM on every side. */
export function isNearBox(point: Coordinate, { minX, minY, maxX, maxY }: PlanarLine, marginM: number): boolean {
  const x = projectLongitude(point[0]);
  const y = projectLatitude(point[1]);

  return x >= minX - marginM && x <= maxX + marginM && y >= minY - marginM && y <= maxY + marginM;
}
