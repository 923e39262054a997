import type { WayKind } from '@/domain/routing/ways';
import type { OsmTags } from '@/scripts/sources/types';

/** By the value of highway. Motorways, and ways that are proposed or under construction, are absent. */
const WAY_KINDS_BY_HIGHWAY: Partial<Record<string, WayKind>> = {
  footway: 'path',
  path: 'path',
  steps: 'path',
  cycleway: 'path',
  pedestrian: 'path',
  bridleway: 'bridleway',
  track: 'track',
  service: 'service',
  residential: 'street',
  living_street: 'street',
  unclassified: 'lane',
  road: 'lane',
  tertiary: 'lane',
  tertiary_link: 'lane',
  secondary: 'bRoad',
  secondary_link: 'bRoad',
  primary: 'aRoad',
  primary_link: 'aRoad',
  trunk: 'aRoad',
  trunk_link: 'aRoad',
};

const RIGHT_OF_WAY_DESIGNATIONS = [
  'public_footpath',
  'public_bridleway',
  'restricted_byway',
  'byway_open_to_all_traffic',
];
const CLOSED_ACCESS_VALUES = ['no', 'private', 'use_sidepath'];

interface WalkableWay {
  kind: WayKind;
  isRightOfWay: boolean;
  name?: string;
}

export function getHighwayKind(tags: OsmTags): WayKind | undefined {
  return WAY_KINDS_BY_HIGHWAY[tags.highway ?? ''];
}

export function hasRightOfWay(tags: OsmTags): boolean {
  return RIGHT_OF_WAY_DESIGNATIONS.includes(tags.designation ?? '');
}

/** Returns null for a way that a walker cannot use. */
export function classifyWay(tags: OsmTags): WalkableWay | null {
  const highwayKind = getHighwayKind(tags);
  const isRightOfWay = hasRightOfWay(tags);

  // A private farm drive often carries a public footpath, so access alone does not close a right of way.
  const footAccess = tags.foot ?? (isRightOfWay ? 'yes' : tags.access);
  if (!highwayKind || tags.motorroad === 'yes' || CLOSED_ACCESS_VALUES.includes(footAccess ?? '')) return null;

  const kind = highwayKind === 'path' && tags.designation === 'public_bridleway' ? 'bridleway' : highwayKind;
  const roadNumber = kind === 'aRoad' || kind === 'bRoad' ? tags.ref?.split(';')[0] : undefined;

  return { kind, isRightOfWay, name: tags.name ?? roadNumber };
}
