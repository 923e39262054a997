import Flatbush from 'flatbush';

import { measureLine, type MeasuredLine } from './line';
import { getNearestFraction, projectLatitude, projectLongitude } from './planar';
import { projectLine } from './planarLine';
import type { Coordinate } from './types';

/** A query finds only a few segments, so it tests fewer boxes than with Flatbush's default of 16. */
const TREE_NODE_SIZE = 8;

/** A line prepared for repeated proximity queries. */
export interface IndexedLine extends MeasuredLine {
  xs: number[];
  ys: number[];
  segmentTree: Flatbush;
}

export interface LineProjection {
  segmentIndex: number;
  distanceAlongM: number;
  distanceFromLineM: number;
}

export function createIndexedLine(coordinates: readonly Coordinate[]): IndexedLine {
  if (coordinates.length < 2) throw new RangeError(`coordinates.length ${coordinates.length} is less than 2`);

  const { xs, ys } = projectLine(coordinates);
  const segmentTree = new Flatbush(coordinates.length - 1, TREE_NODE_SIZE);

  for (let index = 0; index < coordinates.length - 1; index++) {
    segmentTree.add(
      Math.min(xs[index], xs[index + 1]),
      Math.min(ys[index], ys[index + 1]),
      Math.max(xs[index], xs[index + 1]),
      Math.max(ys[index], ys[index + 1]),
    );
  }
  segmentTree.finish();

  return { ...measureLine(coordinates), xs, ys, segmentTree };
}

/** One projection for each segment within radiusM of point, in no particular order. */
export function findProjections(line: IndexedLine, point: Coordinate, radiusM: number): LineProjection[] {
  const x = projectLongitude(point[0]);
  const y = projectLatitude(point[1]);

  return line.segmentTree
    .search(x - radiusM, y - radiusM, x + radiusM, y + radiusM)
    .map((segmentIndex) => getSegmentProjection(line, segmentIndex, x, y))
    .filter((projection) => projection.distanceFromLineM <= radiusM);
}

export function findNearestProjection(line: IndexedLine, point: Coordinate): LineProjection {
  const x = projectLongitude(point[0]);
  const y = projectLatitude(point[1]);

  // The segment with the nearest bounding box gives an upper bound, but is not always the nearest segment.
  const [nearestBoxIndex] = line.segmentTree.neighbors(x, y, 1);
  let nearest = getSegmentProjection(line, nearestBoxIndex, x, y);

  for (const projection of findProjections(line, point, nearest.distanceFromLineM)) {
    if (projection.distanceFromLineM < nearest.distanceFromLineM) nearest = projection;
  }

  return nearest;
}

function getSegmentProjection(line: IndexedLine, segmentIndex: number, x: number, y: number): LineProjection {
  const { xs, ys, vertexDistancesM } = line;
  const pointX = x - xs[segmentIndex];
  const pointY = y - ys[segmentIndex];
  const endX = xs[segmentIndex + 1] - xs[segmentIndex];
  const endY = ys[segmentIndex + 1] - ys[segmentIndex];

  const fraction = getNearestFraction(pointX, pointY, endX, endY);
  const segmentLengthM = vertexDistancesM[segmentIndex + 1] - vertexDistancesM[segmentIndex];

  return {
    segmentIndex,
    distanceAlongM: vertexDistancesM[segmentIndex] + fraction * segmentLengthM,
    distanceFromLineM: Math.hypot(pointX - fraction * endX, pointY - fraction * endY),
  };
}
