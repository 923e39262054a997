import { getNearestFraction, projectLatitude, projectLongitude, unprojectPoint } from '@/domain/geo/planar';
import type { Bounds, Coordinate } from '@/domain/geo/types';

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

/** The line's bounding box in degrees, extended by marginM on every side. */
export function getPaddedBounds({ minX, minY, maxX, maxY }: PlanarLine, marginM: number): Bounds {
  const [west, south] = unprojectPoint(minX - marginM, minY - marginM);
  const [east, north] = unprojectPoint(maxX + marginM, maxY + marginM);

  return { west, south, east, north };
}

/** The position on the line that is nearest to point: the index of its segment, plus the fraction along it. */
export function findNearestPosition({ xs, ys }: PlanarLine, point: Coordinate) {
  const x = projectLongitude(point[0]);
  const y = projectLatitude(point[1]);
  let nearestSquaredDistance = (x - xs[0]) ** 2 + (y - ys[0]) ** 2;
  let fractionalIndex = 0;

  for (let index = 0; index < xs.length - 1; index++) {
    const pointX = x - xs[index];
    const pointY = y - ys[index];
    const endX = xs[index + 1] - xs[index];
    const endY = ys[index + 1] - ys[index];
    const fraction = getNearestFraction(pointX, pointY, endX, endY);
    const offsetX = pointX - fraction * endX;
    const offsetY = pointY - fraction * endY;
    const squaredDistance = offsetX * offsetX + offsetY * offsetY;

    if (squaredDistance < nearestSquaredDistance) {
      nearestSquaredDistance = squaredDistance;
      fractionalIndex = index + fraction;
    }
  }

  return { fractionalIndex, distanceM: Math.sqrt(nearestSquaredDistance) };
}

/** Cuts a line into parts of at most segmentCount segments. Consecutive parts share a vertex. */
export function splitLine<Vertex>(vertices: readonly Vertex[], segmentCount: number): Vertex[][] {
  const partCount = Math.max(1, Math.ceil((vertices.length - 1) / segmentCount));
  const parts: Vertex[][] = [];

  for (let index = 0; index < partCount; index++) {
    parts.push(vertices.slice(index * segmentCount, (index + 1) * segmentCount + 1));
  }

  return parts;
}
