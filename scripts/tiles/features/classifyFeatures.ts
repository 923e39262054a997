import type { AreaKind, LineKind } from '@/constants/mapStyle';
import { isBuilding } from '@/scripts/sources/osm/tagFilters';
import type { OsmTags } from '@/scripts/sources/types';

type KindsByValue<Kind> = Partial<Record<string, Kind>>;

const NATURAL_KINDS: KindsByValue<AreaKind> = {
  water: 'water',
  wood: 'wood',
  wetland: 'wetland',
  bare_rock: 'rock',
  scree: 'rock',
};

const LANDUSE_KINDS: KindsByValue<AreaKind> = {
  reservoir: 'water',
  forest: 'wood',
  quarry: 'rock',
  residential: 'builtUp',
  commercial: 'builtUp',
  industrial: 'builtUp',
  retail: 'builtUp',
  recreation_ground: 'parkland',
  village_green: 'parkland',
};

const LEISURE_KINDS: KindsByValue<AreaKind> = { park: 'parkland', golf_course: 'parkland' };

const HIGHWAY_KINDS: KindsByValue<LineKind> = {
  motorway: 'motorway',
  trunk: 'aRoad',
  primary: 'aRoad',
  secondary: 'bRoad',
  tertiary: 'throughLane',
  unclassified: 'lane',
  residential: 'street',
  living_street: 'street',
  road: 'street',
  pedestrian: 'driveway',
  service: 'driveway',
  track: 'track',
  bridleway: 'otherPath',
  cycleway: 'otherPath',
  footway: 'otherPath',
  path: 'otherPath',
  steps: 'otherPath',
};

const DESIGNATION_KINDS: KindsByValue<LineKind> = {
  public_footpath: 'footpath',
  public_bridleway: 'bridleway',
  restricted_byway: 'bridleway',
  byway_open_to_all_traffic: 'bridleway',
};

export function getAreaKind(tags: OsmTags): AreaKind | undefined {
  const { natural = '', landuse = '', leisure = '' } = tags;
  if (isBuilding(tags)) return 'building';

  return NATURAL_KINDS[natural] ?? LANDUSE_KINDS[landuse] ?? LEISURE_KINDS[leisure];
}

/** A right of way along a track or road has two kinds: its dashes are drawn over the surface. */
export function getLineKinds(tags: OsmTags): LineKind[] {
  const surfaceKind = classifyHighway(tags) ?? classifyRailway(tags) ?? classifyWaterway(tags);
  const rightOfWayKind = DESIGNATION_KINDS[tags.designation ?? ''];
  if (rightOfWayKind && surfaceKind === 'otherPath') return [rightOfWayKind];

  return [surfaceKind, rightOfWayKind].filter((kind) => kind !== undefined);
}

function classifyHighway(tags: OsmTags): LineKind | undefined {
  if (tags.service === 'parking_aisle' || tags.footway === 'sidewalk' || tags.footway === 'crossing') return undefined;

  const kind = HIGHWAY_KINDS[tags.highway?.replace(/_link$/, '') ?? ''];
  const isClosed = ['no', 'private'].includes(tags.foot ?? tags.access ?? '');

  return kind === 'otherPath' && isClosed ? undefined : kind;
}

function classifyRailway({ railway, service, tunnel }: OsmTags): LineKind | undefined {
  // The service tag marks sidings and yards.
  if (railway !== 'rail' || service !== undefined) return undefined;

  return tunnel === 'yes' ? 'railwayTunnel' : 'railway';
}

function classifyWaterway({ waterway, name, tunnel }: OsmTags): LineKind | undefined {
  if (waterway === 'river' || (waterway === 'canal' && tunnel === undefined)) return 'river';
  if (waterway === 'stream') return name === undefined ? 'stream' : 'namedStream';

  return undefined;
}
