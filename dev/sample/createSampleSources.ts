import { BOUNDARY_WALK_STAGES } from '@/data/badgeRoutes';
import { ETHELS_CREDIT } from '@/data/ethels';
import type { SourceCredit } from '@/domain/park/types';
import type { OsmWay, ParkSources, Rings } from '@/scripts/sources/types';
import { createRandom, type Random } from '@/test/support/random';

import { createBuildings } from './buildings';
import { computeDrainage } from './drainage';
import { createHighways } from './highways';
import { createLandCover } from './landCover';
import { locateWaypoints } from './landmarks';
import { createWarp } from './noise';
import { createNamedPlaces, createOsmPoints, createPostcodes } from './places';
import { convertToCoordinate, type Point, densifyLine, type TaggedLine } from './plane';
import { traceStreams } from './streams';
import { createSampleTerrain } from './terrain';

const SEED = 1951;

const SAMPLE_CREDIT: SourceCredit = {
  name: 'Sample map',
  date: null,
  attribution:
    'The terrain, paths, roads and pubs of this map are invented. Positions of car parks and waypoints derive from ' +
    'OpenStreetMap (© OpenStreetMap contributors, ODbL) and OS data (© Crown copyright and database right).',
};

/** Lines that meet share one Point object, which becomes one node id. */
function convertWays(lines: TaggedLine[]): OsmWay[] {
  const nodeIds = new Map<Point, number>();

  function getNodeId(point: Point): number {
    const nodeId = nodeIds.get(point) ?? nodeIds.size + 1;
    nodeIds.set(point, nodeId);

    return nodeId;
  }

  return lines.map(({ points, tags }, index) => ({
    id: index + 1,
    nodeIds: points.map(getNodeId),
    coordinates: points.map(convertToCoordinate),
    tags,
  }));
}

function createParkBoundary(random: Random): Rings {
  const ring = densifyLine(BOUNDARY_WALK_STAGES.flatMap(locateWaypoints), 150);

  return [ring.map(createWarp(random, 6000, 550)).map(convertToCoordinate)];
}

/** An invented Peak District around the real summits and waypoints. It is the same on every call. */
export function createSampleSources(reportProgress?: (fraction: number) => void): ParkSources {
  const random = createRandom(SEED);
  const terrain = createSampleTerrain(random);
  reportProgress?.(0.3);

  const streams = traceStreams(terrain, computeDrainage(terrain), random);
  const cover = createLandCover(terrain, streams, random);
  reportProgress?.(0.5);

  const highways = createHighways(terrain, cover, random);
  reportProgress?.(0.9);

  return {
    points: createOsmPoints(highways.ways, cover, random),
    ways: convertWays([...highways.ways, ...streams]),
    areas: [...cover.areas, ...createBuildings(highways, cover, random)],
    hikingRoutes: convertWays(highways.hikingRoutes),
    terrain,
    namedPlaces: createNamedPlaces(),
    postcodes: createPostcodes(random),
    parkBoundary: createParkBoundary(random),
    accessLand: cover.accessLand,
    rasterSheetPaths: [],
    credits: [SAMPLE_CREDIT, ETHELS_CREDIT],
  };
}
