import { joinDetails } from '@/domain/format/text';
import { formatGridReference } from '@/domain/geo/nationalGrid';
import { createPointIndex, type PointIndex } from '@/domain/geo/pointIndex';
import { getDistanceM } from '@/domain/geo/spherical';
import type { Coordinate } from '@/domain/geo/types';
import { getNameKey } from '@/scripts/common/placeNames';

import { PLACE_TYPES, type PlaceCandidate } from './placeCandidates';

/** By label: how far from a settlement's centre a building is still "in" it. */
const SETTLEMENT_RADII_M: Partial<Record<string, number>> = {
  [PLACE_TYPES.city.label]: 3000,
  [PLACE_TYPES.town.label]: 1200,
  [PLACE_TYPES.village.label]: 600,
};

const BUILDING_KINDS = ['pub', 'carPark', 'station'];

export function isTownOrCity({ label }: PlaceCandidate): boolean {
  return label === PLACE_TYPES.town.label || label === PLACE_TYPES.city.label;
}

/** The villages, towns and cities among places, by which other places are located. */
export function createSettlementIndex(places: PlaceCandidate[]): PointIndex<PlaceCandidate> {
  return createPointIndex(places.filter((place) => place.label in SETTLEMENT_RADII_M));
}

/** One description for each place. Places of one name have different descriptions. */
export function describePlaces(places: PlaceCandidate[], isInPark: (point: Coordinate) => boolean): string[] {
  const settlements = createSettlementIndex(places);
  const parkSettlements = places.filter((place) => place.kind === 'settlement' && isInPark(place.point));
  const ambiguousNameKeys = findRepeatedValues(parkSettlements.map((place) => getNameKey(place.name)));

  function describeByNeighbour(place: PlaceCandidate, isEligible: (settlement: PlaceCandidate) => boolean): string {
    const settlement = settlements.findNearest(place.point, Infinity, isEligible);
    if (!settlement) return place.label;

    const isInside = getDistanceM(place.point, settlement.point) <= (SETTLEMENT_RADII_M[settlement.label] ?? 0);
    return `${place.label} ${isInside && BUILDING_KINDS.includes(place.kind) ? 'in' : 'near'} ${settlement.name}`;
  }

  function describePlace(place: PlaceCandidate): string {
    if (place.kind === 'settlement') {
      if (!isInPark(place.point)) return isTownOrCity(place) ? place.label : describeByNeighbour(place, isTownOrCity);
      if (!ambiguousNameKeys.has(getNameKey(place.name))) return `${place.label} in the Peak District`;
    }

    return describeByNeighbour(place, (settlement) => settlement !== place);
  }

  const descriptions = places.map(describePlace);
  const rowKeys = descriptions.map((description, index) => `${getNameKey(places[index].name)} ${description}`);
  const repeatedRowKeys = findRepeatedValues(rowKeys);

  return descriptions.map((description, index) =>
    joinDetails(description, repeatedRowKeys.has(rowKeys[index]) && formatGridReference(places[index].point, 6)),
  );
}

function findRepeatedValues(values: string[]): Set<string> {
  const sortedValues = [...values].sort();

  return new Set(sortedValues.filter((value, index) => value === sortedValues[index + 1]));
}
