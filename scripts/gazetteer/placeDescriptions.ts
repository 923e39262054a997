import { joinDetails } from '@/domain/format/text';
import { formatGridReference } from '@/domain/geo/nationalGrid';
import { getDistanceM } from '@/domain/geo/spherical';
import type { Coordinate } from '@/domain/geo/types';
import { getSearchWords, removeStopWords } from '@/domain/search/searchWords';
import { createPointIndex } from '@/domain/geo/pointIndex';

import { PLACE_TYPES, type PlaceCandidate } from './placeCandidates';

/** By label: how far from a settlement's centre a building is still "in" it. Other settlements locate nothing. */
const SETTLEMENT_RADII_M: Partial<Record<string, number>> = {
  [PLACE_TYPES.city.label]: 3000,
  [PLACE_TYPES.town.label]: 1200,
  [PLACE_TYPES.village.label]: 600,
};

const BUILDING_KINDS = ['pub', 'carPark', 'station'];

/** Equal for "The Nag’s Head" and "Nags Head", and for "Dove Dale" and "Dovedale". */
export function getNameKey(name: string): string {
  return removeStopWords(getSearchWords(name)).join('');
}

export function isTownOrCity({ label }: PlaceCandidate): boolean {
  return label === PLACE_TYPES.town.label || label === PLACE_TYPES.city.label;
}

/** One description for each place. Places of one name have different descriptions. */
export function describePlaces(places: PlaceCandidate[], isInPark: (point: Coordinate) => boolean): string[] {
  const settlements = createPointIndex(places.filter((place) => place.label in SETTLEMENT_RADII_M));
  const nameKeys = places.map((place) => getNameKey(place.name));
  const repeatedNameKeys = findRepeatedValues(nameKeys);

  function describePlace(place: PlaceCandidate, index: number): string {
    const { kind, label, point } = place;
    const isUniqueSettlement = kind === 'settlement' && !repeatedNameKeys.has(nameKeys[index]);
    if (isUniqueSettlement && isInPark(point)) return `${label} in the Peak District`;

    const settlement = settlements.findNearest(point, Infinity, (candidate) => candidate !== place);
    if (!settlement || isTownOrCity(place)) return label;

    const isInside = getDistanceM(point, settlement.point) <= (SETTLEMENT_RADII_M[settlement.label] ?? 0);
    return `${label} ${isInside && BUILDING_KINDS.includes(kind) ? 'in' : 'near'} ${settlement.name}`;
  }

  const descriptions = places.map(describePlace);
  const rowKeys = descriptions.map((description, index) => `${nameKeys[index]} ${description}`);
  const repeatedRowKeys = findRepeatedValues(rowKeys);

  return descriptions.map((description, index) =>
    joinDetails(description, repeatedRowKeys.has(rowKeys[index]) && formatGridReference(places[index].point, 6)),
  );
}

function findRepeatedValues(values: string[]): Set<string> {
  const sortedValues = [...values].sort();

  return new Set(sortedValues.filter((value, index) => value === sortedValues[index + 1]));
}
