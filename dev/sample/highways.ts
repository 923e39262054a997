import { BOUNDARY_WALK, BOUNDARY_WALK_STAGES, LIMESTONE_WAY } from '@/data/badgeRoutes';
import type { Itinerary } from '@/data/walks/types';
import { splitIntoRuns } from '@/domain/util/splitIntoRuns';
import type { OsmTags, TerrainGrid } from '@/scripts/sources/types';
import { interpolatePoint } from '@/scripts/tiles/worldPlane';
import type { Random } from '@/test/support/random';

import type { LandCover } from './landCover';
import { ALL_SETTLEMENTS, CAR_PARKS, locateWaypoints, ROUTED_ITINERARIES, WAYPOINTS } from './landmarks';
import { createMesh, scatterPoints, triangulatePoints } from './mesh';
import { pickItem, pickPointNear } from './noise';
import {
  convertFromKilometres,
  getSeparationM,
  isNearAny,
  type Point,
  densifyLine,
  type TaggedLine,
  thinPoints,
} from './plane';
import { NUMBERED_ROADS, type SketchPosition } from './sketch';
import { createWayNetwork, type WayNetwork, type WayStyle } from './wayNetwork';

/** Waypoints closer together than this share a node. */
const ANCHOR_SPACING_M = 12;
const LANE_JUNCTION_SPACING_M = 3000;
const FARM_SPACING_M = 1250;
const STREET_JUNCTION_SPACING_M = 230;
const RADIAL_STREET_COUNT = 10;
const MAX_LANE_MOOR_CROSSING_M = 2500;
/** The fraction of neighbouring farms that a path joins. */
const FIELD_PATH_PROBABILITY = 0.55;

const createRoadStyle = (tags: OsmTags): WayStyle => ({ tags, steepGradient: 0.09, newEdgeCostFactor: 1.6 });
const createPathStyle = (tags: OsmTags): WayStyle => ({ tags, steepGradient: 0.3, newEdgeCostFactor: 1.3 });

const LANE = createRoadStyle({ highway: 'unclassified' });
const STREET: WayStyle = { tags: { highway: 'residential' }, steepGradient: 0.2, newEdgeCostFactor: 2 };
const FOOTPATH = createPathStyle({ highway: 'path', designation: 'public_footpath' });
const BRIDLEWAY = createPathStyle({ highway: 'bridleway', designation: 'public_bridleway' });
const TRACK = createPathStyle({ highway: 'track' });
const MOOR_PATH = createPathStyle({ highway: 'path' });

export interface Highways {
  ways: TaggedLine[];
  hikingRoutes: TaggedLine[];
  farms: Point[];
}

function locateRoadStop(stop: string | SketchPosition): Point {
  const point =
    typeof stop === 'string' ? ALL_SETTLEMENTS.find(({ name }) => name === stop) : convertFromKilometres(stop);
  if (!point) throw new RangeError(`road stop "${stop}" is not in SETTLEMENTS`);

  return point;
}

function addNumberedRoads(network: WayNetwork): void {
  for (const [ref, stops] of Object.entries(NUMBERED_ROADS)) {
    const highway = ref.startsWith('A') ? 'primary' : 'secondary';
    network.addRoute(stops.map(locateRoadStop), createRoadStyle({ highway, ref }));
  }
}

/** Joins two places when no third lies between them (the Gabriel graph), unless a moor does. */
function addLanes(network: WayNetwork, places: Point[], cover: LandCover): void {
  const stepM = 100;

  for (const [from, to] of triangulatePoints(places)) {
    const isDirect = !isNearAny(places, interpolatePoint(from, to, 0.5), 0.499 * getSeparationM(from, to));
    const moorCrossingM = densifyLine([from, to], stepM).filter(cover.isMoor).length * stepM;

    if (isDirect && moorCrossingM < MAX_LANE_MOOR_CROSSING_M) network.addRoute([from, to], LANE);
  }
}

function addStreets(network: WayNetwork, junctions: Point[], random: Random): void {
  for (const settlement of ALL_SETTLEMENTS) {
    for (let index = 0; index < RADIAL_STREET_COUNT; index++) {
      network.addRoute([settlement, pickPointNear(random, settlement, settlement.radiusM)], STREET);
    }
  }

  for (const [from, to] of triangulatePoints(junctions)) {
    const isInOneSettlement = getSeparationM(from, to) < 2 * STREET_JUNCTION_SPACING_M;
    if (isInOneSettlement && random() < 0.6) network.addRoute([from, to], STREET);
  }
}

/** Lays a path along each run of legs that are not off path. */
function addItinerary(network: WayNetwork, itinerary: Itinerary): void {
  const runs = splitIntoRuns(locateWaypoints(itinerary), (_, next) => next.isOffPath);

  for (const run of runs) if (run.length > 1) network.addRoute(run, FOOTPATH);
}

function addFieldPaths(network: WayNetwork, junctions: Point[], cover: LandCover, random: Random): void {
  for (const ends of triangulatePoints(junctions)) {
    const isMoorPath = ends.every(cover.isMoor);
    const isTooLong = getSeparationM(...ends) > 2 * FARM_SPACING_M;
    if (isTooLong || random() > FIELD_PATH_PROBABILITY * (isMoorPath ? 0.4 : 1)) continue;

    const styles = isMoorPath ? [MOOR_PATH, MOOR_PATH, FOOTPATH] : [FOOTPATH, FOOTPATH, FOOTPATH, BRIDLEWAY, TRACK];
    network.addRoute(ends, pickItem(random, styles));
  }
}

/** Roads come first and minor ways last, because an edge keeps the tags of the first way along it. */
export function createHighways(terrain: TerrainGrid, cover: LandCover, random: Random): Highways {
  const mesh = createMesh(terrain, cover, thinPoints([...WAYPOINTS, ...CAR_PARKS], ANCHOR_SPACING_M), random);
  const network = createWayNetwork(mesh);
  const scatterOverMap = (spacingM: number) => scatterPoints(terrain, spacingM, random);
  const isFarmland = (point: Point) => !cover.isMoor(point) && !cover.isBuiltUp(point);

  addNumberedRoads(network);
  const lanePlaces = [...CAR_PARKS, ...ALL_SETTLEMENTS];
  const laneJunctions = scatterOverMap(LANE_JUNCTION_SPACING_M).filter(
    (point) => !cover.isMoor(point) && !isNearAny(lanePlaces, point, LANE_JUNCTION_SPACING_M * 0.7),
  );
  addLanes(network, [...lanePlaces, ...laneJunctions], cover);
  addStreets(
    network,
    [...ALL_SETTLEMENTS, ...scatterOverMap(STREET_JUNCTION_SPACING_M).filter(cover.isBuiltUp)],
    random,
  );

  ROUTED_ITINERARIES.forEach((itinerary) => addItinerary(network, itinerary));
  const trails = [
    ...BOUNDARY_WALK_STAGES.map((stage) => ({ ...stage, name: `${BOUNDARY_WALK.name} Stage ${stage.stageNumber}` })),
    LIMESTONE_WAY,
  ].map((trail) => ({ name: trail.name, route: network.addRoute(locateWaypoints(trail), FOOTPATH) }));

  const pathJunctions = scatterOverMap(FARM_SPACING_M).filter((point) => !cover.isBuiltUp(point));
  addFieldPaths(network, [...pathJunctions, ...CAR_PARKS], cover, random);

  return {
    ways: network.traceWays(),
    hikingRoutes: trails.map(({ name, route }) => ({
      points: network.traceRoute(route),
      tags: { route: 'hiking', name },
    })),
    farms: pathJunctions.map(mesh.findNode).filter(isFarmland),
  };
}
