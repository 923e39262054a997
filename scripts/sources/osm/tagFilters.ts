import type { OsmTags } from '../types';

/** Values of natural that describe a line even when the way is closed. */
const LINEAR_NATURAL_VALUES = ['cliff', 'ridge', 'arete', 'tree_row', 'valley', 'earth_bank'];
const MAIN_LINE_ROLES = ['', 'main', 'forward', 'backward'];

export function isPointFeature(tags: OsmTags): boolean {
  return Boolean(tags.name ?? tags.barrier ?? tags.amenity) || tags.natural === 'peak';
}

export function isLinearFeature(tags: OsmTags): boolean {
  return Boolean(tags.highway ?? tags.railway ?? tags.waterway);
}

export function isBuilding(tags: OsmTags): boolean {
  return tags.building !== undefined && tags.building !== 'no';
}

export function isAreaFeature(tags: OsmTags): boolean {
  const isNaturalArea = tags.natural !== undefined && !LINEAR_NATURAL_VALUES.includes(tags.natural);

  return isNaturalArea || isBuilding(tags) || Boolean(tags.landuse ?? tags.leisure);
}

/** Whether an area stands for something that may equally be mapped as a node, such as a pub or a car park. */
export function isFacilityArea(tags: OsmTags): boolean {
  return tags.amenity !== undefined || tags.railway === 'station';
}

export function isWalkingRoute(tags: OsmTags): boolean {
  return tags.route === 'hiking' || tags.route === 'foot';
}

/** False for a route's side branches, whose roles include alternative, approach, excursion and link. */
export function isMainLineRole(role: string): boolean {
  return MAIN_LINE_ROLES.includes(role);
}
