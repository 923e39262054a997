import type { Coordinate } from '@/domain/geo/types';
import { getHighwayKind, hasRightOfWay } from '@/scripts/graph/classifyWay';
import type { OsmTags } from '@/scripts/sources/types';

import type { GroundIndex } from './groundIndex';

/**
 * 'permitted' is an established trail, a path on access land or a concession path. 'busyRoad' is a B road, or an
 * A road in a settlement. 'noRecordedRight' may be walkable, but no source says so.
 */
export type WayStatus = 'rightOfWay' | 'permitted' | 'minorRoad' | 'busyRoad' | 'ruralARoad' | 'noRecordedRight';

const MINOR_ROAD_PATTERN = /^(tertiary(_link)?|unclassified|residential|living_street|pedestrian)$/;
const FOOTWAY_PATTERN = /^(footway|path|steps)$/;
const FOOT_PERMITTED_PATTERN = /^(yes|designated|permissive)$/;

/** The status of the way that passes through point. */
export function getWayStatus(ground: GroundIndex, point: Coordinate): WayStatus {
  const tags = ground.findHighwayTags(point) ?? {};
  const kind = getHighwayKind(tags);

  if (kind === 'aRoad') return ground.isInSettlement(point) ? 'busyRoad' : 'ruralARoad';
  if (kind === 'bRoad') return 'busyRoad';
  if (hasRightOfWay(tags)) return 'rightOfWay';
  if (MINOR_ROAD_PATTERN.test(tags.highway ?? '') || tags.service === 'parking_aisle') return 'minorRoad';

  return isPermitted(ground, point, tags) ? 'permitted' : 'noRecordedRight';
}

function isPermitted(ground: GroundIndex, point: Coordinate, { highway = '', foot = '', name = '' }: OsmTags): boolean {
  const isTaggedAsTrail = highway === 'cycleway' || name.endsWith(' Trail') || FOOT_PERMITTED_PATTERN.test(foot);
  if (isTaggedAsTrail || ground.isAccessLand(point) || ground.isOnHikingRoute(point)) return true;

  return FOOTWAY_PATTERN.test(highway) && (ground.isInSettlement(point) || ground.isNearPermissiveSummit(point));
}
