import { createLineString, interpolateCoordinate, measureLine, roundCoordinate } from '@/domain/geo/line';
import { simplifyLine } from '@/domain/geo/simplifyLine';
import type { Coordinate } from '@/domain/geo/types';
import type { RightOfWay } from '@/domain/park/types';
import { joinChains } from '@/scripts/common/chains';
import { splitWays } from '@/scripts/graph/splitWays';
import { createPolygonIndex, type PolygonIndex } from '@/scripts/sources/polygonIndex';
import type { OsmWay, ParkSources } from '@/scripts/sources/types';

import { mergeShortStretches, MIN_STRETCH_LENGTH_M, type Stretch } from './stretches';

const KINDS_BY_DESIGNATION: Partial<Record<string, RightOfWay['kind']>> = {
  public_footpath: 'footpath',
  public_bridleway: 'bridleway',
};

const SIMPLIFY_TOLERANCE_M = 1;
/** Locates the boundary on a segment of 1 km to within 2 cm. */
const BISECTION_STEP_COUNT = 16;

/** The footpaths and bridleways inside the park's legal boundary, from junction to junction. */
export function buildRightsOfWay({ ways, parkBoundary }: Pick<ParkSources, 'ways' | 'parkBoundary'>): RightOfWay[] {
  const park = createPolygonIndex([parkBoundary]);
  const edges = splitWays(ways.filter(({ tags }) => tags.highway !== undefined));
  const edgeCounts = countEdgesByNodeId(edges);

  const clippedEdges = edges.flatMap((edge) => clipRightOfWay(edge, park));
  const stretches = joinChains(
    clippedEdges,
    ({ kind }, { neighbour, nodeId }) => neighbour.kind === kind && edgeCounts.get(nodeId) === 2,
  );

  // A stretch that is still short had no neighbour. No track can show whether it was walked or only crossed.
  return mergeShortStretches(stretches)
    .map(convertStretch)
    .filter(({ lengthM }) => lengthM >= MIN_STRETCH_LENGTH_M);
}

function countEdgesByNodeId(edges: readonly OsmWay[]): Map<number, number> {
  const edgeCounts = new Map<number, number>();

  for (const nodeId of edges.flatMap(({ nodeIds }) => [nodeIds[0], nodeIds[nodeIds.length - 1]])) {
    edgeCounts.set(nodeId, (edgeCounts.get(nodeId) ?? 0) + 1);
  }

  return edgeCounts;
}

/** The parts of edge inside the park; none when it is neither a public footpath nor a public bridleway. */
function clipRightOfWay({ tags, nodeIds, coordinates }: OsmWay, park: PolygonIndex): Stretch[] {
  const kind = KINDS_BY_DESIGNATION[tags.designation ?? ''];
  if (!kind) return [];

  const insideFlags = coordinates.map(park.containsPoint);
  const parts: Stretch[] = [];
  let startIndex = insideFlags.indexOf(true);

  while (startIndex !== -1) {
    const exitIndex = insideFlags.indexOf(false, startIndex);
    const hasEntry = startIndex > 0;
    const hasExit = exitIndex !== -1;

    const part = coordinates.slice(startIndex, hasExit ? exitIndex : undefined);
    if (hasEntry) part.unshift(findBoundaryCrossing(coordinates[startIndex], coordinates[startIndex - 1], park));
    if (hasExit) part.push(findBoundaryCrossing(coordinates[exitIndex - 1], coordinates[exitIndex], park));

    parts.push({
      kind,
      coordinates: part,
      startNodeId: hasEntry ? null : nodeIds[0],
      endNodeId: hasExit ? null : nodeIds[nodeIds.length - 1],
    });
    startIndex = hasExit ? insideFlags.indexOf(true, exitIndex) : -1;
  }

  return parts;
}

function findBoundaryCrossing(insidePoint: Coordinate, outsidePoint: Coordinate, park: PolygonIndex): Coordinate {
  let inside = insidePoint;
  let outside = outsidePoint;

  for (let step = 0; step < BISECTION_STEP_COUNT; step++) {
    const midpoint = interpolateCoordinate(inside, outside, 0.5);
    if (park.containsPoint(midpoint)) inside = midpoint;
    else outside = midpoint;
  }

  return inside;
}

function convertStretch(stretch: Stretch, index: number): RightOfWay {
  const coordinates = simplifyLine(stretch.coordinates, SIMPLIFY_TOLERANCE_M).map(roundCoordinate);
  const lengthM = Math.round(measureLine(coordinates).lengthM * 10) / 10;

  return { id: `row-${index + 1}`, kind: stretch.kind, geometry: createLineString(coordinates), lengthM };
}
