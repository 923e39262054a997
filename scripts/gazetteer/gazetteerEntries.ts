import { joinDetails } from '@/domain/format/text';
import { roundCoordinate } from '@/domain/geo/line';
import type { GazetteerEntry } from '@/domain/search/types';
import type { Walk } from '@/domain/walks/types';
import { removeNearDuplicates } from '@/scripts/common/nearDuplicates';
import { createParkIndex } from '@/scripts/common/parkIndex';
import { getNameKey } from '@/scripts/common/placeNames';
import type { Rings } from '@/scripts/sources/types';

import type { PlaceCandidate } from './placeCandidates';
import { describePlaces, isTownOrCity } from './placeDescriptions';

/** Exceeds the rankCost of every place type, so that of two equal matches the one in the park is first. */
const OUTSIDE_PARK_COST = 3;
/** For places just outside the boundary, such as Hayfield. */
const PARK_FRINGE_COST = 1;
/** After the hill or dale that a walk is named for. */
const WALK_RANK_COST = 2.1;

const FRINGE_WIDTH_M = 1000;
/** Takes in the towns that serve the park, such as Buxton and Leek. Car parks farther out are not listed. */
const GATEWAY_WIDTH_M = 5000;

/** Sources put the name of a moor, dale or reservoir at different points of it. */
const LANDSCAPE_DUPLICATE_RADIUS_M = 2500;
/** A village's unnamed car parks all take its name. */
const FACILITY_DUPLICATE_RADIUS_M = 900;

export function createPlaceEntries(candidates: PlaceCandidate[], parkBoundary: Rings): GazetteerEntry[] {
  const park = createParkIndex(parkBoundary);
  const isNearPark = ({ point }: PlaceCandidate, widthM: number) => park.getParkDistanceM(point) <= widthM;

  function getLocationCost(place: PlaceCandidate): number {
    if (place.isAuthored || park.containsPoint(place.point)) return 0;

    const isOnFringe = isNearPark(place, isTownOrCity(place) ? GATEWAY_WIDTH_M : FRINGE_WIDTH_M);
    return isOnFringe ? PARK_FRINGE_COST : OUTSIDE_PARK_COST;
  }

  const places = mergeDuplicates(candidates).filter(
    (place) => place.kind !== 'carPark' || isNearPark(place, GATEWAY_WIDTH_M),
  );
  const descriptions = describePlaces(places, park.containsPoint);

  return places.map((place, index) => {
    const { name, kind, point, alternativeNames = [] } = place;
    const description = joinDetails(descriptions[index], alternativeNames.length > 0 && `also ${alternativeNames[0]}`);

    return {
      place: { id: `${kind}-${index}`, name, kind, description, point: roundCoordinate(point) },
      alternativeNames,
      rankCost: place.rankCost + getLocationCost(place),
    };
  });
}

export function createWalkEntry({ id, name, startName, startPt }: Walk): GazetteerEntry {
  return {
    place: { id, name, kind: 'walk', description: `Walk from ${startName}`, point: startPt },
    alternativeNames: [],
    rankCost: WALK_RANK_COST,
  };
}

/** A pub or car park never duplicates the hill or village that it is named after. */
function mergeDuplicates(candidates: PlaceCandidate[]): PlaceCandidate[] {
  const isFacility = ({ kind }: PlaceCandidate) => kind === 'pub' || kind === 'carPark';
  const getKey = ({ name }: PlaceCandidate) => getNameKey(name);

  return [
    ...removeNearDuplicates(
      candidates.filter((candidate) => !isFacility(candidate)),
      LANDSCAPE_DUPLICATE_RADIUS_M,
      getKey,
    ),
    ...removeNearDuplicates(candidates.filter(isFacility), FACILITY_DUPLICATE_RADIUS_M, getKey),
  ];
}
