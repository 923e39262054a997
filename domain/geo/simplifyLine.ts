import { METRES_PER_LATITUDE_DEG, METRES_PER_LONGITUDE_DEG } from './planar';
import type { Vertex } from './types';

/**
 * Returns a subset of vertices, with both ends, from whose line no omitted vertex is further than toleranceM.
 * It uses sleeve fitting (Zhao and Saalfeld, 1997), which reads most vertices once. Douglas-Peucker reads each one at
 * every level of its recursion, which is several times slower on a recording.
 */
export function simplifyLine<Point extends Vertex>(vertices: readonly Point[], toleranceM: number): Point[] {
  const retainedVertices = vertices.slice(0, 1);
  let index = 0;

  while (index < vertices.length - 1) {
    index = findSegmentEndIndex(vertices, index, toleranceM);
    retainedVertices.push(vertices[index]);
  }

  return retainedVertices;
}

/**
 * Seen from the segment's start, each later vertex allows a sector of directions that pass within toleranceM of it. The
 * segment grows until a vertex leaves the intersection of those sectors or turns back. It then ends at its furthest
 * vertex, which retains the tip of a spur.
 */
function findSegmentEndIndex(vertices: readonly Vertex[], startIndex: number, toleranceM: number): number {
  const startLongitude = vertices[startIndex][0];
  const startLatitude = vertices[startIndex][1];
  const squaredTolerance = toleranceM * toleranceM;
  const vertexCount = vertices.length;
  let furthestIndex = startIndex + 1;
  let furthestSquaredDistance = 0;

  // The directions of the sector's edges. Zero vectors allow every direction.
  let leftX = 0;
  let leftY = 0;
  let rightX = 0;
  let rightY = 0;

  for (let index = startIndex + 1; index < vertexCount; index++) {
    const vertex = vertices[index];
    const x = (vertex[0] - startLongitude) * METRES_PER_LONGITUDE_DEG;
    const y = (vertex[1] - startLatitude) * METRES_PER_LATITUDE_DEG;
    const squaredDistance = x * x + y * y;

    const isInSector = leftX * y <= leftY * x && rightX * y >= rightY * x;
    const hasTurnedBack = squaredDistance < furthestSquaredDistance - squaredTolerance;
    if (!isInSector || hasTurnedBack) return furthestIndex;

    if (squaredDistance > furthestSquaredDistance) {
      furthestIndex = index;
      furthestSquaredDistance = squaredDistance;
    }
    if (squaredDistance <= squaredTolerance) continue;

    // The vertex's own sector lies between the two tangents to the circle of toleranceM around it.
    const slope = toleranceM / Math.sqrt(squaredDistance - squaredTolerance);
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

  return vertexCount - 1;
}
