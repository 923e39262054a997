import type { Coordinate } from '@/domain/geo/types';
import type { OsmTags } from '@/scripts/sources/types';

import type { GroundIndex } from './groundIndex';

/**
 * 'permitted' is an established trail, a path on access land or a concession path. 'busyRoad' is a B road, or an
 * A road in a settlement. 'noRecordedRight' may be walkable, but no source says so.
 */
export type WayStatus = 'rightOfWay' | 'permitted' | 'minorRoad' | 'busyRoad' | 'ruralARoad' | 'noRecordedRight';

const A_ROAD = /^(trunk|primary)(_link)?$/;
const B_ROAD = /^secondary(_link)?$/;
const MINOR_ROAD = /^(tertiary(_link)?|unclassified|residential|living_street|pedestrian)$/;
const FOOTWAY = /^(footway|path|steps)$/;
const RIGHT_OF_WAY = /public_footpath|public_bridleway|restricted_byway|byway_open_to_all_traffic/;
const FOOT_PERMITTED = /^(yes|designated|permissive)$/;

/** The status of the way that passes through point. */
export function getWayStatus(ground: GroundIndex, point: Coordinate): WayStatus {
  const tags = ground.findHighwayTags(point) ?? {};
  const { highway = '', designation = '' } = tags;

  if (A_ROAD.test(highway)) return ground.isInSettlement(point) ? 'busyRoad' : 'ruralARoad';
  if (B_ROAD.test(highway)) return 'busyRoad';
  if (RIGHT_OF_WAY.test(designation)) return 'rightOfWay';
  if (MINOR_ROAD.test(highway) || tags.service === 'parking_aisle') return 'minorRoad';

  return isPermitted(ground, point, tags) ? 'permitted' : 'noRecordedRight';
}

function isPermitted(ground: GroundIndex, point: Coordinate, { highway = '', foot = '', name = '' }: OsmTags): boolean {
  const isTaggedAsTrail = highway === 'cycleway' || name.endsWith(' Trail') || FOOT_PERMITTED.test(foot);
  if (isTaggedAsTrail || ground.isAccessLand(point) || ground.isOnHikingRoute(point)) return true;

  return FOOTWAY.test(highway) && (ground.isInSettlement(point) || ground.isNearPermissiveSummit(point));
}
