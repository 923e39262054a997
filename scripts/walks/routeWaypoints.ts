import { roundCoordinate } from '@/domain/geo/line';
import { getDistanceM } from '@/domain/geo/spherical';
import type { Coordinate } from '@/domain/geo/types';
import { joinSections } from '@/domain/routing/routeSections';
import { appendWithoutSpur } from '@/domain/routing/spurs';
import type { RouteLine } from '@/domain/walks/types';

import { WAYPOINT_RADIUS_M, type WalkRouter } from './walkRouter';
import type { ResolvedWaypoint } from './waypoints';

/** Half the radius that earns a badge, so that GPS error does not cost one to a walker who follows the line. */
const SUMMIT_LINK_THRESHOLD_M = 15;

type RoutingResult = { ok: true; line: RouteLine } | { ok: false; fault: string };

/** Consecutive legs along ways, or a single point on open ground. */
type LineSection = Coordinate[];

export function routeWaypoints(waypoints: ResolvedWaypoint[], routeLeg: WalkRouter): RoutingResult {
  const sections: LineSection[] = [];

  for (let index = 0; index < waypoints.length - 1; index++) {
    const from = waypoints[index];
    const to = waypoints[index + 1];
    // The last section is the leg that arrived at from, unless that leg was off path.
    const arrivingSection = from.isOffPath ? undefined : sections.pop();
    const departingSection = to.isOffPath ? undefined : routeLeg(from.point, to.point);
    if (departingSection === null) {
      return { ok: false, fault: `no way connects waypoint "${from.name}" to waypoint "${to.name}"` };
    }

    sections.push(...joinAtWaypoint(arrivingSection, from, departingSection));
  }

  return { ok: true, line: linkSections(sections) };
}

/** arriving or departing is undefined where that leg is off path. */
function joinAtWaypoint(
  arriving: LineSection | undefined,
  waypoint: ResolvedWaypoint,
  departing: LineSection | undefined,
): LineSection[] {
  const pointOnWay = arriving?.at(-1) ?? departing?.[0];
  const isOnOpenGround =
    !pointOnWay || (waypoint.isSummit && getDistanceM(pointOnWay, waypoint.point) > SUMMIT_LINK_THRESHOLD_M);

  if (arriving && departing && !isOnOpenGround) {
    // A waypoint beside a junction can match the side turning, which would add a short spur.
    const maxRemovedSpurM = waypoint.isSummit || waypoint.isSpur ? 0 : WAYPOINT_RADIUS_M;
    appendWithoutSpur(arriving, departing, maxRemovedSpurM);

    return [arriving];
  }

  const openGroundSection = isOnOpenGround ? [roundCoordinate(waypoint.point)] : undefined;

  return [arriving, openGroundSection, departing].filter((section) => section !== undefined);
}

/** Joins each section to the next with a straight, off-path link. */
export function linkSections(sections: LineSection[]): RouteLine {
  return joinSections(sections.map((coordinates) => ({ coordinates, isOffPath: coordinates.length === 1 })));
}
