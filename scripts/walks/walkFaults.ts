import { getCoordinateAtDistance, measureLine } from '@/domain/geo/line';
import { formatGridReference } from '@/domain/geo/nationalGrid';
import { getDistanceM } from '@/domain/geo/spherical';
import type { Coordinate } from '@/domain/geo/types';
import type { Summit } from '@/domain/park/types';
import { findSummitsOnLine } from '@/domain/progress/summits';
import { splitIntoSections } from '@/domain/routing/routeSections';
import type { RouteLine } from '@/domain/walks/types';

import { CONCESSION_RADIUS_M, type GroundIndex, RIVER_HALF_WIDTH_M } from './groundIndex';
import { type LineSample, sampleLine } from './lineSamples';
import { WAYPOINT_RADIUS_M } from './walkRouter';
import type { ResolvedWaypoint } from './waypoints';
import { getWayStatus, type WayStatus } from './wayStatus';

const MIN_SPUR_LENGTH_M = 50;
const MAX_RURAL_A_ROAD_M = 500;
/** Allows for the short gaps in the recorded rights, at bridges, farmyards and car park entrances. */
const MAX_NO_RECORDED_RIGHT_M = 250;
const SUMMIT_APPROACH_M = 50;
const MAX_OFF_PATH_SLOPE_DEG = 30;

/** No river fits between two samples. */
const SAMPLE_SPACING_M = 2 * RIVER_HALF_WIDTH_M;
const RETRACE_TOLERANCE_M = 1;

export interface RoutedWalk {
  line: RouteLine;
  waypoints: ResolvedWaypoint[];
}

/** One message for each rule that the walk breaks. */
export function findWalkFaults(walk: RoutedWalk, ground: GroundIndex, summits: readonly Summit[]): string[] {
  return [
    ...findSpurFaults(walk),
    ...findWayFaults(walk.line, ground),
    ...findOffPathFaults(walk, ground),
    ...findPrivateSummitFaults(walk.line, summits),
  ];
}

function findSpurFaults({ line, waypoints }: RoutedWalk): string[] {
  const measuredLine = measureLine(line.geometry.coordinates);

  function isSpurTip(vertexIndex: number): boolean {
    const distanceM = measuredLine.vertexDistancesM[vertexIndex];
    const pointBefore = getCoordinateAtDistance(measuredLine, distanceM - MIN_SPUR_LENGTH_M);
    const pointAfter = getCoordinateAtDistance(measuredLine, distanceM + MIN_SPUR_LENGTH_M);

    return getDistanceM(pointBefore, pointAfter) < RETRACE_TOLERANCE_M;
  }

  return line.geometry.coordinates
    .filter((_, vertexIndex) => isSpurTip(vertexIndex))
    .filter((tip) => !waypoints.some(({ isSpur, point }) => isSpur && getDistanceM(point, tip) <= WAYPOINT_RADIUS_M))
    .map((tip) => `accidental spur to ${formatPosition(tip)}`);
}

function sampleSections(line: RouteLine, { isOffPath }: { isOffPath: boolean }): LineSample[] {
  return splitIntoSections(line)
    .filter((section) => section.isOffPath === isOffPath)
    .flatMap((section) => sampleLine(section.coordinates, SAMPLE_SPACING_M));
}

function findWayFaults(line: RouteLine, ground: GroundIndex): string[] {
  const samples = sampleSections(line, { isOffPath: false });
  const statuses = samples.map(({ point }) => getWayStatus(ground, point));

  function checkLength(status: WayStatus, maxLengthM: number, label: string): string[] {
    const matches = samples.filter((_, index) => statuses[index] === status);
    const lengthM = Math.round(matches.reduce((totalM, sample) => totalM + sample.lengthM, 0));
    if (lengthM <= maxLengthM) return [];

    return [`${lengthM} m along ${label} from ${formatPosition(matches[0].point)} exceeds ${maxLengthM} m`];
  }

  return [
    ...checkLength('ruralARoad', MAX_RURAL_A_ROAD_M, 'A roads outside settlements'),
    ...checkLength('noRecordedRight', MAX_NO_RECORDED_RIGHT_M, 'ways with no recorded right to walk'),
  ];
}

function findOffPathFaults({ line, waypoints }: RoutedWalk, ground: GroundIndex): string[] {
  const samples = sampleSections(line, { isOffPath: true });

  function isSummitApproach(point: Coordinate): boolean {
    return waypoints.some((waypoint) => {
      const isConcession = waypoint.hasUnmappedConcessionPath && ground.isNearPermissiveSummit(point);
      const approachM = isConcession ? CONCESSION_RADIUS_M : SUMMIT_APPROACH_M;

      return waypoint.isSummit && getDistanceM(waypoint.point, point) <= approachM;
    });
  }

  function checkSamples(label: string, isFaulty: (sample: LineSample) => boolean): string[] {
    const sample = samples.find(isFaulty);

    return sample ? [`off-path leg ${label} at ${formatPosition(sample.point)}`] : [];
  }

  return [
    ...checkSamples('leaves access land', ({ point }) => !ground.isAccessLand(point) && !isSummitApproach(point)),
    ...checkSamples('crosses a river', ({ point }) => ground.isRiver(point)),
    ...checkSamples('crosses open water', ({ point }) => ground.isOpenWater(point)),
    ...checkSamples(
      `crosses a slope over ${MAX_OFF_PATH_SLOPE_DEG}°`,
      ({ point }) => ground.getSlopeDeg(point) > MAX_OFF_PATH_SLOPE_DEG,
    ),
  ];
}

function findPrivateSummitFaults({ geometry }: RouteLine, summits: readonly Summit[]): string[] {
  return findSummitsOnLine(geometry.coordinates, summits)
    .filter((summit) => summit.access === 'reportedPrivate')
    .map((summit) => `line reaches summit "${summit.name}", which is reported private`);
}

function formatPosition(point: Coordinate): string {
  return formatGridReference(point, 8) ?? point.join(', ');
}
