import { formatCount, joinDetails } from '@/domain/format/text';
import { formatHoursAndMinutes } from '@/domain/format/time';
import {
  formatDistance,
  formatHeight,
  formatLength,
  getLengthMeasurement,
  type UnitSystem,
} from '@/domain/format/units';
import { isWithinBounds, MAP_BOUNDS } from '@/domain/geo/bounds';
import { formatGridReference } from '@/domain/geo/nationalGrid';

import type { HeightProfile } from './elevation';
import { MEDIUM_LENGTH_LIMITS, type LengthBand } from './filters';
import { EASY_LIMITS, getGrade, MODERATE_LIMITS, type Grade } from './grade';
import type { RouteCarPark } from './parking';
import type { ReferencePoint } from './referencePoint';
import type { FeatureRun } from './routeFeatures';
import type { ListedRoute, RouteAnalysis } from './types';
import {
  CLIMBING_SPEED_M_PER_MINUTE,
  getRoundedWalkingTimeS,
  WALKING_SPEED_M_PER_HOUR,
  type RouteEffort,
} from './walkingTime';

/** Something nearer than this is described as "here" or "at", with no distance. */
const NEGLIGIBLE_DISTANCE_M = 50;
/** A shorter distance along a route could be rounded to "0.0". */
const START_AREA_LENGTH_M = 100;

const OPERATOR_NAMES = { NT: 'National Trust', NP: 'National Park', other: null };
const SOURCE_NAMES = { drawn: 'Drawn by you', gpx: 'Imported' };
/** It ends a line that often wraps, so its spaces are non-breaking. */
const PUB_DETAIL = 'Passes\u00a0a\u00a0pub';

export function formatShape({ circular }: Pick<RouteAnalysis, 'circular'>): string {
  return circular ? 'Circular' : 'Linear';
}

/** "Circular from Castleton · Moderate · Passes a pub" */
export function formatRouteSummary(route: ListedRoute, isReversed: boolean): string {
  const preposition = isReversed && !route.circular ? 'to' : 'from';
  const origin =
    route.source === 'bundled'
      ? `${formatShape(route)} ${preposition} ${route.startName}`
      : joinDetails(formatShape(route), SOURCE_NAMES[route.source]);

  return joinDetails(origin, getGrade(route), isReversed ? 'Reversed' : route.passesPub && PUB_DETAIL);
}

/** "Circular · Moderate · 2 Ethels · Passes a pub" */
export function formatImportSummary(analysis: RouteAnalysis): string {
  const ethelCount = analysis.summitIds.length;

  return joinDetails(
    formatShape(analysis),
    getGrade(analysis),
    ethelCount > 0 && formatCount(ethelCount, 'Ethel'),
    analysis.passesPub && PUB_DETAIL,
  );
}

/** "12.9 km · 510 m up · 4 h 05" */
export function formatEffort(effort: RouteEffort, units: UnitSystem): string {
  return joinDetails(
    formatLength(effort.lengthM, units),
    `${formatHeight(effort.ascentM, units)} up`,
    formatHoursAndMinutes(getRoundedWalkingTimeS(effort)),
  );
}

export function formatHeightRange({ minHeightM, maxHeightM }: HeightProfile, units: UnitSystem): string {
  return `from ${formatHeight(minHeightM, units)} to ${formatHeight(maxHeightM, units)}`;
}

export function formatStartDistance(distanceM: number, units: UnitSystem): string {
  return distanceM < NEGLIGIBLE_DISTANCE_M ? 'starts here' : `starts ${formatDistance(distanceM, units)} away`;
}

/** Always says "mapped", because the data misses many farmland stiles. */
export function formatBarrierCounts({ stiles, gates }: Pick<RouteAnalysis, 'stiles' | 'gates'>): string {
  if (stiles + gates === 0) return 'No stiles or gates mapped';

  return `${joinDetails(formatCount(stiles, 'stile'), formatCount(gates, 'gate'))} mapped`;
}

export function formatGradeFormula(grade: Grade, units: UnitSystem): string {
  const [easyEffort, moderateEffort] = [EASY_LIMITS, MODERATE_LIMITS].map(
    ({ timeS, ascentM }) => `${formatHoursAndMinutes(timeS)} and ${formatHeight(ascentM, units)} of ascent`,
  );
  const maxHeight = formatHeight(EASY_LIMITS.maxHeightM, units);
  const offPathLength = formatDistance(EASY_LIMITS.offPathLengthM, units);
  const easyRule = `${easyEffort}, below ${maxHeight}, with at most ${offPathLength} off path`;

  switch (grade) {
    case 'Easy':
      return `Up to ${easyRule}.`;
    case 'Moderate':
      return `Up to ${moderateEffort}. An easy walk is up to ${easyRule}.`;
    case 'Hard':
      return `More than a moderate walk, which is up to ${moderateEffort}.`;
  }
}

export function formatTimeFormula(units: UnitSystem): string {
  const { value, unit } = getLengthMeasurement(WALKING_SPEED_M_PER_HOUR, units);
  const ascentPerMinute = formatHeight(CLIMBING_SPEED_M_PER_MINUTE, units);

  return `Walking at ${Number(value)} ${unit} an hour, plus one minute for each ${ascentPerMinute} of ascent.`;
}

/** "National Trust · 120 m from the start" */
export function formatCarParkDetails({ carPark, distanceM, routeEnd }: RouteCarPark, units: UnitSystem): string {
  const position =
    distanceM < NEGLIGIBLE_DISTANCE_M
      ? `At the ${routeEnd}`
      : `${formatDistance(distanceM, units)} from the ${routeEnd}`;

  return joinDetails(OPERATOR_NAMES[carPark.operator], position);
}

export function formatDistanceAlong(distanceAlongM: number, units: UnitSystem): string {
  return distanceAlongM < START_AREA_LENGTH_M ? 'Start' : formatLength(distanceAlongM, units);
}

export function describeFeatureRun(
  { first, last, featureCount }: FeatureRun,
  units: UnitSystem,
): { title: string; detail?: string } {
  const { kind, name } = first.feature;

  if (kind === 'pub') {
    const isOnRoute = first.distanceFromLineM < NEGLIGIBLE_DISTANCE_M;
    const position = isOnRoute ? 'on the route' : `${formatDistance(first.distanceFromLineM, units)} off the route`;

    return { title: name ?? 'Pub', detail: `Pub ${position}` };
  }

  if (featureCount === 1) return { title: kind === 'stile' ? 'Stile' : 'Gate' };

  const runLengthM = last.distanceAlongM - first.distanceAlongM;
  const detail = runLengthM < NEGLIGIBLE_DISTANCE_M ? undefined : `Over the next ${formatDistance(runLengthM, units)}`;

  return { title: formatCount(featureCount, 'gate'), detail };
}

export function formatLengthBands(units: UnitSystem): Record<LengthBand, string> {
  const { value: min, unit } = getLengthMeasurement(MEDIUM_LENGTH_LIMITS[units].minM, units);
  const { value: max } = getLengthMeasurement(MEDIUM_LENGTH_LIMITS[units].maxM, units);

  return {
    any: 'Any',
    short: `Under ${Number(min)} ${unit}`,
    medium: `${Number(min)}–${Number(max)} ${unit}`,
    long: `Over ${Number(max)} ${unit}`,
  };
}

export function formatMatchCount(matchCount: number): string {
  return matchCount === 0 ? 'No walks match' : formatCount(matchCount, 'walk matches', 'walks match');
}

export function formatListTitle({ kind, name, point }: ReferencePoint): string {
  switch (kind) {
    case 'place':
      return `Walks near ${name}`;
    case 'pin':
      return 'Walks near your pin';
    case 'position':
      return isWithinBounds(point, MAP_BOUNDS) ? 'Walks near you' : 'Walks nearest to you';
    case 'mapCenter':
      return 'Walks near the map centre';
  }
}

/** What the search field shows for a searched or tapped point. */
export function formatSelection({ name, point }: ReferencePoint, { isShort }: { isShort: boolean }): string {
  return name ?? joinDetails(!isShort && 'Your pin', formatGridReference(point, 6));
}

/** "3 walks from Castleton" */
export function formatSharedStart(routes: readonly ListedRoute[]): string {
  const startName = routes.find((route) => route.source === 'bundled')?.startName;

  return `${formatCount(routes.length, 'walk')} from ${startName ?? 'here'}`;
}
