import { BOUNDARY_WALK_STAGES, CHECKPOINT_EVENTS, LIMESTONE_WAY } from '@/data/badgeRoutes';
import { OPERATED_CAR_PARKS } from '@/data/carParkOperators';
import { ETHELS } from '@/data/ethels';
import { WALK_DEFINITIONS } from '@/data/walks';
import { TRAILHEADS } from '@/data/walks/trailheads';
import type { Itinerary } from '@/data/walks/types';
import { interpolatePoint } from '@/scripts/tiles/worldPlane';
import { getWaypointCoordinate, resolveItinerary } from '@/scripts/walks/waypoints';

import {
  convertFromKilometres,
  convertToPoint,
  getSeparationM,
  isNearAny,
  listPairs,
  listStepFractions,
  type Point,
  type SpotHeight,
} from './plane';
import { HIGH_GROUND, RIVERS, SETTLEMENTS, type SketchSpotHeight } from './sketch';

/* The authored facts of data/ and of the sketch, as points on the sample's plane. */

const RIVER_POINT_SPACING_M = 400;
/** The sketch is too rough to keep its rivers off the hills that stand right beside them. */
const MIN_RIVER_SUMMIT_DISTANCE_M = 400;
const TRAILHEAD_VILLAGE_RADIUS_M = 260;
const MAX_VILLAGE_HEIGHT_M = 330;
const SHARED_CAR_PARK_RADIUS_M = 250;
const NON_SETTLEMENT_NAME_PATTERN =
  /\b(reservoir|station|bridge|car park|lay-by|dale|edge|moor|wood|grange|lane|road|hall|inn|park)$/i;

export interface Settlement extends SpotHeight {
  name: string;
  radiusM: number;
  postcodeSector?: string;
}

function convertSpotHeight(position: SketchSpotHeight): SpotHeight {
  return { ...convertFromKilometres(position), heightM: position[2] };
}

export function locateWaypoints(itinerary: Itinerary) {
  return resolveItinerary(itinerary).map((waypoint) => ({ ...waypoint, ...convertToPoint(waypoint.point) }));
}

export const ROUTED_ITINERARIES: Itinerary[] = [...WALK_DEFINITIONS, ...CHECKPOINT_EVENTS];

export const WAYPOINTS = [...ROUTED_ITINERARIES, ...BOUNDARY_WALK_STAGES, LIMESTONE_WAY].flatMap(locateWaypoints);

export const SUMMITS = ETHELS.map((summit) => ({ ...summit, ...convertToPoint(summit.point) }));

export const RIDGE_POINTS = HIGH_GROUND.map(convertSpotHeight);

export const STARTS = Object.values(TRAILHEADS).map((trailhead) => ({
  ...trailhead,
  ...convertToPoint(getWaypointCoordinate(trailhead)),
}));

export const RIVER_POINTS = Object.entries(RIVERS)
  .flatMap(([name, course]) =>
    listPairs(course.map(convertSpotHeight)).flatMap(([from, to]) =>
      listStepFractions(from, to, RIVER_POINT_SPACING_M).map((fraction) => ({
        ...interpolatePoint(from, to, fraction),
        heightM: from.heightM + (to.heightM - from.heightM) * fraction,
        name,
      })),
    ),
  )
  .filter((point) => !isNearAny(SUMMITS, point, MIN_RIVER_SUMMIT_DISTANCE_M));

const OPERATED_CAR_PARK_POINTS = OPERATED_CAR_PARKS.map(({ name, point }) => ({ name, ...convertToPoint(point) }));
const UNSERVED_STARTS = STARTS.filter((start) => !isNearAny(OPERATED_CAR_PARK_POINTS, start, SHARED_CAR_PARK_RADIUS_M));

export const CAR_PARKS: (Point & { name: string })[] = [...OPERATED_CAR_PARK_POINTS, ...UNSERVED_STARTS];

const SKETCHED_SETTLEMENTS = SETTLEMENTS.map(([name, position, radiusM, postcodeSector]): Settlement => ({
  name,
  ...convertSpotHeight(position),
  radiusM,
  postcodeSector,
}));

const START_VILLAGES = UNSERVED_STARTS.filter(
  (start) =>
    start.heightM <= MAX_VILLAGE_HEIGHT_M &&
    !NON_SETTLEMENT_NAME_PATTERN.test(start.name) &&
    SKETCHED_SETTLEMENTS.every((other) => other.name !== start.name && getSeparationM(other, start) > other.radiusM),
).map((start): Settlement => ({ ...start, radiusM: TRAILHEAD_VILLAGE_RADIUS_M }));

export const ALL_SETTLEMENTS = [...SKETCHED_SETTLEMENTS, ...START_VILLAGES];
