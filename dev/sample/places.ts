import type { NamedPlace, OsmPoint, OsmTags, Postcode } from '@/scripts/sources/types';
import type { Random } from '@/test/support/random';

import { isRoad } from './buildings';
import type { LandCover } from './landCover';
import { ALL_SETTLEMENTS, CAR_PARKS, STARTS, SUMMITS, WAYPOINTS } from './landmarks';
import { pickItem, pickPointNear } from './noise';
import { convertToCoordinate, findNearestItem, type Point, type TaggedLine } from './plane';
import { RESERVOIRS } from './sketch';

const MIN_TOWN_RADIUS_M = 650;
/** For each vertex of a path; they are about 70 m apart. */
const BARRIER_PROBABILITIES = { farmland: 0.12, moor: 0.03 };
const BARRIER_KINDS = ['stile', 'stile', 'gate', 'gate', 'kissing_gate'];
const PUB_RADIUS_M = 250;
const PUB_SIGNS = ['Packhorse', 'Millstone', 'Drovers', 'Curlew', 'Mountain Hare', 'Fleece', 'Miners Arms', 'Plough'];
/** Excludes a waypoint that is only described, such as "Upper Booth lane". */
const PROPER_NAME_PATTERN = /(^| )[A-Z]\S*$/;
const POSTCODE_UNITS = ['AA', 'AB', 'WH', 'ZA'];

interface TaggedPoint {
  point: Point;
  tags: OsmTags;
}

function createBarriers(ways: TaggedLine[], cover: LandCover, random: Random): TaggedPoint[] {
  return ways
    .filter((way) => !isRoad(way))
    .flatMap((way) => way.points.slice(1, -1))
    .filter((point) => random() < BARRIER_PROBABILITIES[cover.isMoor(point) ? 'moor' : 'farmland'])
    .map((point) => ({ point, tags: { barrier: pickItem(random, BARRIER_KINDS) } }));
}

function createPubs(ways: TaggedLine[], cover: LandCover, random: Random): TaggedPoint[] {
  const streetCorners = ways
    .filter(isRoad)
    .map((road) => road.points[0])
    .filter(cover.isBuiltUp);

  return ALL_SETTLEMENTS.map((settlement) => ({
    point: findNearestItem(streetCorners, pickPointNear(random, settlement, PUB_RADIUS_M)),
    tags: { amenity: 'pub', name: `The ${pickItem(random, PUB_SIGNS)}` },
  }));
}

/** Car parks, pubs, stiles and gates. */
export function createOsmPoints(ways: TaggedLine[], cover: LandCover, random: Random): OsmPoint[] {
  const carParks = CAR_PARKS.map((point) => ({ point, tags: { amenity: 'parking', access: 'yes', name: point.name } }));

  return [...carParks, ...createPubs(ways, cover, random), ...createBarriers(ways, cover, random)].map(
    ({ point, tags }, index) => ({ id: `n${index + 1}`, point: convertToCoordinate(point), tags }),
  );
}

/** The settlements, and every start and waypoint whose name the map does not already have. */
export function createNamedPlaces(): NamedPlace[] {
  const usedNames = new Set([...ALL_SETTLEMENTS, ...SUMMITS].map(({ name }) => name).concat(Object.keys(RESERVOIRS)));
  const landmarks = new Map([...WAYPOINTS, ...STARTS].map((landmark) => [landmark.name, landmark]));
  const createPlace = (place: Point & { name: string }, localType: string) => ({
    name: place.name,
    localType,
    point: convertToCoordinate(place),
  });

  return [
    ...ALL_SETTLEMENTS.map((place) => createPlace(place, place.radiusM >= MIN_TOWN_RADIUS_M ? 'Town' : 'Village')),
    ...[...landmarks.values()]
      .filter(({ name }) => !usedNames.has(name) && PROPER_NAME_PATTERN.test(name))
      .map((place) => createPlace(place, 'Other Landcover')),
  ];
}

export function createPostcodes(random: Random): Postcode[] {
  return ALL_SETTLEMENTS.filter((settlement) => settlement.postcodeSector).flatMap((settlement) =>
    POSTCODE_UNITS.map((unit) => ({
      code: `${settlement.postcodeSector}${unit}`,
      point: convertToCoordinate(pickPointNear(random, settlement, Math.min(settlement.radiusM, MIN_TOWN_RADIUS_M))),
    })),
  );
}
