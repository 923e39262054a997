import { getBounds } from '@/domain/geo/bounds';
import { createPointIndex, type PointIndex } from '@/domain/geo/pointIndex';
import { getDistanceM } from '@/domain/geo/spherical';
import type { Bounds, Coordinate } from '@/domain/geo/types';
import type { CarPark, Summit } from '@/domain/park/types';
import { removeNearDuplicates } from '@/scripts/common/nearDuplicates';
import { createParkIndex, type ParkIndex } from '@/scripts/common/parkIndex';
import { getNameKey } from '@/scripts/common/placeNames';
import type { OsmArea, OsmPoint, ParkSources } from '@/scripts/sources/types';

import { findInteriorPoint } from './interiorPoint';
import { POINT_KINDS, POINT_RULES, type PointKind } from './labelStyles';

/** OpenStreetMap and OS Open Names put one village or moor up to this far apart. */
const DUPLICATE_DISTANCE_M = 2000;
const FACILITY_RADIUS_M = 900;
/** Beyond this distance from the park, a settlement's importance to walkers falls in inverse proportion. */
const NEAR_PARK_DISTANCE_M = 1000;

/** The app's own records that the map shows, so that the two agree. */
export interface MapRecords {
  summits: Summit[];
  carParks: CarPark[];
  landmarks: { name: string; point: Coordinate }[];
  /** Where the app covers the map with its start marks. */
  trailheads: Coordinate[];
}

export interface PointFeature {
  kind: PointKind;
  point: Coordinate;
  name?: string;
  heightM?: number;
  /** The extent of an area, which is named only at the zooms where it is large enough. */
  bounds?: Bounds;
  isInPark: boolean;
  /** 0 for the most important feature of its kind. A park-first kind is ranked apart inside and outside the park. */
  rank: number;
}

type SourceFeature = Omit<PointFeature, 'isInPark' | 'rank'>;
type KindsByValue = Partial<Record<string, PointKind>>;

const OSM_PLACE_KINDS: KindsByValue = {
  city: 'town',
  town: 'town',
  village: 'village',
  hamlet: 'hamlet',
  suburb: 'hamlet',
  locality: 'locality',
  farm: 'farm',
  isolated_dwelling: 'farm',
};

const OSM_AMENITY_KINDS: KindsByValue = { pub: 'pub', toilets: 'toilets', cafe: 'cafe' };

const OPEN_NAMES_KINDS: KindsByValue = {
  City: 'town',
  Town: 'town',
  Village: 'village',
  Hamlet: 'hamlet',
  'Hill Or Mountain': 'landform',
  'Cliff Or Slope': 'landform',
  'Other Landform': 'landform',
  'Other Landcover': 'locality',
  Valley: 'landform',
  Waterfall: 'landform',
  'Woodland Or Forest': 'wood',
};

/** The regions have no boundaries, so each name is placed on open ground within its region. */
const REGIONS: SourceFeature[] = [
  { kind: 'region', name: 'DARK PEAK', point: [-1.8, 53.485] },
  { kind: 'region', name: 'WHITE PEAK', point: [-1.79, 53.165] },
];

function readOsmPoint({ point, tags }: OsmPoint): SourceFeature[] {
  const { name, place = '', amenity = '', access = '' } = tags;
  if (tags.railway === 'station') return [{ kind: 'station', point }];
  if (tags.natural === 'peak' && name) return [{ kind: 'peak', point, name, heightM: Number(tags.ele) || undefined }];

  const kind = OSM_PLACE_KINDS[place] ?? OSM_AMENITY_KINDS[amenity];

  return kind && !['no', 'private', 'customers'].includes(access) ? [{ kind, point, name }] : [];
}

function readLake(area: OsmArea): SourceFeature[] {
  const { tags } = area;
  if (tags.natural !== 'water' || tags.name === undefined || ['river', 'canal'].includes(tags.water ?? '')) return [];

  const { rings } = area;

  return [{ kind: 'water', name: tags.name, point: findInteriorPoint(rings), bounds: getBounds(rings.flat()) }];
}

function listSourceFeatures(sources: ParkSources, { summits, carParks, landmarks }: MapRecords): SourceFeature[] {
  return [
    ...REGIONS,
    ...summits.map(({ name, point, heightM }): SourceFeature => ({ kind: 'ethel', name, point, heightM })),
    ...carParks.map(({ operator, point }): SourceFeature => ({
      kind: operator === 'other' ? 'carPark' : 'mainCarPark',
      point,
    })),
    ...landmarks.map(({ name, point }): SourceFeature => ({ kind: 'landmark', name, point })),
    ...sources.points.flatMap(readOsmPoint),
    ...sources.areas.flatMap(readLake),
    ...sources.namedPlaces.flatMap(({ name, localType, point }) => {
      const kind = OPEN_NAMES_KINDS[localType];

      return kind ? [{ kind, name, point }] : [];
    }),
  ];
}

function isFacility({ kind }: SourceFeature): boolean {
  return Object.values(OSM_AMENITY_KINDS).includes(kind);
}

function compareKinds(first: SourceFeature, second: SourceFeature): number {
  return POINT_KINDS.indexOf(first.kind) - POINT_KINDS.indexOf(second.kind);
}

/** Of nearby features with one name, keeps that of the highest priority. Two pubs may share a name. */
function removeRepeatedNames(features: SourceFeature[]): SourceFeature[] {
  const isPlaceName = (feature: SourceFeature) => feature.name !== undefined && !isFacility(feature);
  const placeNames = features
    .filter(isPlaceName)
    .sort(compareKinds)
    .map((feature) => ({ ...feature, nameKey: getNameKey(feature.name ?? '') }));

  return [
    ...removeNearDuplicates(placeNames, DUPLICATE_DISTANCE_M, ({ nameKey }) => nameKey),
    ...features.filter((feature) => !isPlaceName(feature)),
  ];
}

/** Orders the features of one kind. The sources have no populations, so a settlement ranks by its facilities. */
function getImportance(
  { kind, point, heightM, bounds }: SourceFeature,
  facilities: PointIndex<SourceFeature>,
  park: ParkIndex,
): number {
  if (kind === 'town' || kind === 'village') {
    const facilityCount = facilities.findWithin(point, FACILITY_RADIUS_M).length;

    return facilityCount / Math.max(1, park.getParkDistanceM(point) / NEAR_PARK_DISTANCE_M);
  }

  return bounds ? getDistanceM([bounds.west, bounds.south], [bounds.east, bounds.north]) : (heightM ?? 0);
}

/** Every feature that may get a symbol or a horizontal name, in order of priority. */
export function collectPointFeatures(sources: ParkSources, records: MapRecords): PointFeature[] {
  const features = removeRepeatedNames(listSourceFeatures(sources, records));
  const park = createParkIndex(sources.parkBoundary);
  const facilities = createPointIndex(features.filter(isFacility));

  const sortedFeatures = features
    .map((feature) => ({ ...feature, isInPark: park.containsPoint(feature.point) }))
    .map((feature) => ({ ...feature, importance: getImportance(feature, facilities, park) }))
    .sort((first, second) => compareKinds(first, second) || second.importance - first.importance);
  const countsByGroup = new Map<string, number>();

  return sortedFeatures.map((feature) => {
    const group = POINT_RULES[feature.kind].isParkFirst ? `${feature.kind} ${feature.isInPark}` : feature.kind;
    const rank = countsByGroup.get(group) ?? 0;
    countsByGroup.set(group, rank + 1);

    return { ...feature, rank };
  });
}
