import type { Coordinate } from '@/domain/geo/types';
import type { TrackPoint } from '@/domain/guidance/types';

import { EAST_M_PER_DEG, NORTH_M_PER_DEG } from './planarLine';

/**
 * Sleeve fitting (Zhao and Saalfeld, 1997): every omitted point is within toleranceM of the result. It reads each point
 * once and allocates only for those it keeps, so on a recording it is several times faster than simplifyLine.
 *
 * Seen from the last kept point, each later point allows a sector of directions that pass within toleranceM of it. A
 * segment grows while its end stays in the intersection of those sectors, and does not turn back.
 */
export function simplifyTrack(points: readonly TrackPoint[], toleranceM: number): Coordinate[] {
  let previous = points[0];
  let [originLongitude, originLatitude] = previous;
  const coordinates: Coordinate[] = [[originLongitude, originLatitude]];

  // The directions of the sector's edges. Zero vectors allow every direction.
  let leftX = 0;
  let leftY = 0;
  let rightX = 0;
  let rightY = 0;
  let minSquaredLength = 0;

  for (const point of points) {
    let x = (point[0] - originLongitude) * EAST_M_PER_DEG;
    let y = (point[1] - originLatitude) * NORTH_M_PER_DEG;

    const isInSector = leftX * y <= leftY * x && rightX * y >= rightY * x;
    if (!isInSector || x * x + y * y < minSquaredLength) {
      originLongitude = previous[0];
      originLatitude = previous[1];
      coordinates.push([originLongitude, originLatitude]);

      x = (point[0] - originLongitude) * EAST_M_PER_DEG;
      y = (point[1] - originLatitude) * NORTH_M_PER_DEG;
      leftX = leftY = rightX = rightY = minSquaredLength = 0;
    }
    previous = point;

    // The point's own sector lies between the two tangents to the circle of toleranceM around it.
    const squaredTangentLength = x * x + y * y - toleranceM * toleranceM;
    if (squaredTangentLength <= 0) continue;
    if (squaredTangentLength > minSquaredLength) minSquaredLength = squaredTangentLength;

    const slope = toleranceM / Math.sqrt(squaredTangentLength);
    const normalX = -y * slope;
    const normalY = x * slope;
    if (leftX * (y + normalY) <= leftY * (x + normalX)) {
      leftX = x + normalX;
      leftY = y + normalY;
    }
    if (rightX * (y - normalY) >= rightY * (x - normalX)) {
      rightX = x - normalX;
      rightY = y - normalY;
    }
  }

  if (points.length > 1) coordinates.push([previous[0], previous[1]]);
  return coordinates;
}
