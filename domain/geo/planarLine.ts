import { getNearestFraction, projectLatitude, projectLongitude } from './planar';
import type { Coordinate } from './types';

/** In the metres of the planar projection. */
export interface PlanarBox {
  minX: number;
  minY: number;
  maxX: number;
  maxY: number;
}

/** A line and its bounding box. */
export interface PlanarLine extends PlanarBox {
  xs: number[];
  ys: number[];
}

export function projectLine(coordinates: readonly Coordinate[]): PlanarLine {
  const xs = new Array<number>(coordinates.length);
  const ys = new Array<number>(coordinates.length);
  const line = { xs, ys, minX: Infinity, minY: Infinity, maxX: -Infinity, maxY: -Infinity };

  for (let index = 0; index < coordinates.length; index++) {
    const x = projectLongitude(coordinates[index][0]);
    const y = projectLatitude(coordinates[index][1]);

    xs[index] = x;
    ys[index] = y;
    if (x < line.minX) line.minX = x;
    if (x > line.maxX) line.maxX = x;
    if (y < line.minY) line.minY = y;
    if (y > line.maxY) line.maxY = y;
  }

  return line;
}

export function mergeBoxes(boxes: readonly PlanarBox[]): PlanarBox {
  return boxes.reduce((merged, box) => ({
    minX: Math.min(merged.minX, box.minX),
    minY: Math.min(merged.minY, box.minY),
    maxX: Math.max(merged.maxX, box.maxX),
    maxY: Math.max(merged.maxY, box.maxY),
  }));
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
