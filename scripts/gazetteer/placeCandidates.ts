import type { Landmark } from '@/data/landmarks';
import type { Coordinate } from '@/domain/geo/types';
import type { CarPark, Summit } from '@/domain/park/types';
import type { PlaceKind } from '@/domain/search/types';
import { formatStationName } from '@/scripts/common/placeNames';
import type { OsmTags, ParkSources } from '@/scripts/sources/types';
import { getWaypointCoordinate } from '@/scripts/walks/waypoints';

import { getCentralPoint } from './centralPoint';

interface PlaceType {
  kind: PlaceKind;
  /** Starts the place's description. */
  label: string;
  rankCost: number;
}

/** A named point from one source, before duplicates are merged. */
export interface PlaceCandidate extends PlaceType {
  name: string;
  alternativeNames?: string[];
  point: Coordinate;
  /** True for an Ethel or a listed landmark, which ranks as in the park wherever it is. */
  isAuthored?: boolean;
}

export const PLACE_TYPES = {
  city: { kind: 'settlement', label: 'City', rankCost: 0 },
  town: { kind: 'settlement', label: 'Town', rankCost: 0 },
  village: { kind: 'settlement', label: 'Village', rankCost: 0.4 },
  ethel: { kind: 'hill', label: 'Ethel', rankCost: 0.5 },
  landmark: { kind: 'landmark', label: 'Landmark', rankCost: 0.6 },
  hamlet: { kind: 'settlement', label: 'Hamlet', rankCost: 1.4 },
  station: { kind: 'station', label: 'Railway station', rankCost: 1.4 },
  hill: { kind: 'hill', label: 'Hill', rankCost: 1.8 },
  valley: { kind: 'landmark', label: 'Valley', rankCost: 1.8 },
  water: { kind: 'water', label: 'Water', rankCost: 1.2 },
  suburb: { kind: 'settlement', label: 'Neighbourhood', rankCost: 2 },
  pub: { kind: 'pub', label: 'Pub', rankCost: 2.2 },
  locality: { kind: 'landmark', label: 'Place', rankCost: 2.2 },
  carPark: { kind: 'carPark', label: 'Car park', rankCost: 2.4 },
  wood: { kind: 'landmark', label: 'Wood', rankCost: 2.8 },
} satisfies Record<string, PlaceType>;

/** By the LOCAL_TYPE column of OS Open Names. */
const OPEN_NAMES_TYPES: Partial<Record<string, PlaceType>> = {
  City: PLACE_TYPES.city,
  Town: PLACE_TYPES.town,
  Village: PLACE_TYPES.village,
  Hamlet: PLACE_TYPES.hamlet,
  'Other Settlement': PLACE_TYPES.suburb,
  'Suburban Area': PLACE_TYPES.suburb,
  'Railway Station': PLACE_TYPES.station,
  'Hill Or Mountain': PLACE_TYPES.hill,
  'Hill Or Mountain Ranges': PLACE_TYPES.hill,
  Valley: PLACE_TYPES.valley,
  'Inland Water': PLACE_TYPES.water,
  Waterfall: PLACE_TYPES.water,
  'Cliff Or Slope': PLACE_TYPES.locality,
  'Other Landcover': PLACE_TYPES.locality,
  'Other Landform': PLACE_TYPES.locality,
  Wetland: PLACE_TYPES.locality,
  'Woodland Or Forest': PLACE_TYPES.wood,
};

/** By OpenStreetMap tag. */
const OSM_TYPES: Partial<Record<string, PlaceType>> = {
  'place=city': PLACE_TYPES.city,
  'place=town': PLACE_TYPES.town,
  'place=village': PLACE_TYPES.village,
  'place=hamlet': PLACE_TYPES.hamlet,
  'place=suburb': PLACE_TYPES.suburb,
  'place=locality': PLACE_TYPES.locality,
  'railway=station': PLACE_TYPES.station,
  'natural=peak': PLACE_TYPES.hill,
  'natural=valley': PLACE_TYPES.valley,
  'natural=water': PLACE_TYPES.water,
  'amenity=pub': PLACE_TYPES.pub,
};

export interface CandidateSources extends Pick<ParkSources, 'points' | 'areas' | 'namedPlaces'> {
  summits: Summit[];
  landmarks: Landmark[];
  carParks: CarPark[];
}

/** In order of trust: of several candidates for one place, the first is kept. */
export function listPlaceCandidates(sources: CandidateSources): PlaceCandidate[] {
  const mappedCandidates = [
    ...sources.points.flatMap(({ tags, point }) => createPlaceCandidates(getOsmType(tags), tags.name, point)),
    ...sources.areas
      .filter(({ tags }) => tags.natural === 'water' && tags.name)
      .flatMap(({ tags, rings }) => createPlaceCandidates(PLACE_TYPES.water, tags.name, getCentralPoint(rings.flat()))),
    ...sources.namedPlaces.flatMap(({ localType, name, point }) =>
      createPlaceCandidates(OPEN_NAMES_TYPES[localType], name, point),
    ),
    ...sources.carParks.flatMap(({ name, point }) => createPlaceCandidates(PLACE_TYPES.carPark, name, point)),
  ];

  return [
    ...sources.summits.map(({ name, alternativeName, point }) => ({
      ...PLACE_TYPES.ethel,
      name,
      alternativeNames: alternativeName ? [alternativeName] : [],
      point,
      isAuthored: true,
    })),
    ...sources.landmarks.map((landmark) => ({
      ...PLACE_TYPES.landmark,
      ...landmark,
      point: getWaypointCoordinate(landmark),
      isAuthored: true,
    })),
    ...mappedCandidates.sort((first, second) => first.rankCost - second.rankCost),
  ];
}

function getOsmType(tags: OsmTags): PlaceType | undefined {
  return Object.entries(tags)
    .map(([key, value]) => OSM_TYPES[`${key}=${value}`])
    .find(Boolean);
}

/** Empty for a feature without a searchable type or a name. */
function createPlaceCandidates(
  type: PlaceType | undefined,
  sourceName: string | undefined,
  point: Coordinate,
): PlaceCandidate[] {
  if (!type || !sourceName) return [];

  const name = sourceName.replace(/\s+/g, ' ').trim();
  if (type.kind === 'station') return [{ ...type, name: formatStationName(name), point }];
  if (type.kind === 'water' && /reservoir/i.test(name)) return [{ ...type, label: 'Reservoir', name, point }];

  return [{ ...type, name, point }];
}
