import { getBounds, getBoundsCenter } from '@/domain/geo/bounds';
import { decimateLine } from '@/domain/geo/line';
import { projectLatitude, projectLongitude } from '@/domain/geo/planar';
import { simplifyLine } from '@/domain/geo/simplifyLine';
import type { Coordinate } from '@/domain/geo/types';

/** More than a badge can show. The limit makes the cost independent of the route's length. */
const MAX_VERTEX_COUNT = 240;
/** The line's extent as a fraction of the badge's radius, which keeps it clear of the rim and the pill. */
const LINE_EXTENT_FRACTION = 0.62;
const TOLERANCE_FRACTION = 0.012;

/** A route fitted into a badge. The build draws the terrain of this circle, and the app draws the line over it. */
interface BadgeLine {
  center: Coordinate;
  radiusM: number;
  /** Offsets from the badge's centre in radii, with y increasing southwards. */
  points: [x: number, y: number][];
}

/** The Derwent valley at Chatsworth, shown for the event that has no bundled line. */
export const DEFAULT_ROUTE_AREA: Omit<BadgeLine, 'points'> = { center: [-1.63, 53.225], radiusM: 6000 };

export function fitLineToBadge(coordinates: readonly Coordinate[]): BadgeLine {
  const vertices = decimateLine(coordinates, MAX_VERTEX_COUNT);
  const center = getBoundsCenter(getBounds(vertices));

  const getOffsetM = ([longitude, latitude]: Coordinate) => [
    projectLongitude(longitude) - projectLongitude(center[0]),
    projectLatitude(center[1]) - projectLatitude(latitude),
  ];
  const radiusM = Math.max(...vertices.map((vertex) => Math.hypot(...getOffsetM(vertex)))) / LINE_EXTENT_FRACTION;
  const offsetsM = simplifyLine(vertices, radiusM * TOLERANCE_FRACTION).map(getOffsetM);

  return { center, radiusM, points: offsetsM.map(([x, y]) => [x / radiusM, y / radiusM]) };
}
