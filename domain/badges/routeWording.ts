import { joinDetails } from '@/domain/format/text';
import { formatShortDate } from '@/domain/format/time';
import { formatLength, type UnitSystem } from '@/domain/format/units';
import { EVENT_LENGTH_TOLERANCE, ROUTE_BADGE_FRACTION } from '@/domain/progress/badgeRoutes';
import { formatWholePercent, isStarted } from '@/domain/progress/wording';
import type { BadgeRoute } from '@/domain/walks/types';

import type { RouteBadgeEntry, Wording } from './types';

const LINE_SOURCE_WORDING: Record<BadgeRoute['lineSource'] | 'imported', Wording> = {
  openStreetMap: {
    title: 'Line from OpenStreetMap',
    message: 'Volunteers mapped it. Where the waymarks differ, trust the waymarks.',
  },
  checkpoints: {
    title: 'Line worked out from the checkpoints',
    message: 'We joined the published checkpoints along mapped paths. The real route may differ.',
  },
  none: {
    title: 'Add the route to start this badge',
    message:
      'We haven’t found a published line, and won’t guess one. Import the organiser’s GPX file, and the walks you have already done will count.',
  },
  imported: {
    title: 'Line from your GPX file',
    message: 'Your walks are measured against the file that you imported.',
  },
};

export const ROUTE_BADGE_RULE = `Walk ${formatWholePercent(ROUTE_BADGE_FRACTION)} of a route to earn its badge, in either direction and over as many days as you like.`;

/** The text of a route badge's pill. */
export function formatRouteBadgeLabel(
  badgeRoute: BadgeRoute,
  isEarned: boolean,
  walkedFraction: number,
  units: UnitSystem,
): string {
  if (!isEarned) return badgeRoute.geometry ? formatWholePercent(walkedFraction) : 'GPX';

  return badgeRoute.kind === 'stage' ? `Stage ${badgeRoute.stageNumber}` : formatLength(badgeRoute.lengthM, units);
}

/** "Stage 4 · 16.6 km", or "About 35.4 km" for an event that has no line. */
export function formatRouteDetails(
  { stageNumber, geometry, lengthM, publishedLengthM }: BadgeRoute,
  units: UnitSystem,
): string {
  if (!geometry) return `About ${formatLength(publishedLengthM ?? lengthM, units)}`;

  return joinDetails(stageNumber !== undefined && `Stage\u00A0${stageNumber}`, formatLength(lengthM, units));
}

/** "Buxton to" above "Peak Forest", so that a narrow cell does not break the line inside a place's name. */
export function formatStageName({ name }: BadgeRoute): string {
  return name.replace(' to ', ' to\n');
}

export function formatRouteStatus({ route, fraction, earnedAt }: RouteBadgeEntry): string {
  if (earnedAt) return `Earned ${formatShortDate(earnedAt)}`;
  if (!route.geometry) return 'Needs a GPX file';

  return isStarted(fraction) ? `${formatWholePercent(fraction)} walked` : 'Still to walk';
}

export function describeLineSource({ route, hasImportedLine }: RouteBadgeEntry): Wording {
  return LINE_SOURCE_WORDING[hasImportedLine ? 'imported' : route.lineSource];
}

export function describeLengthMismatch(
  lengths: { lengthM: number; publishedLengthM: number },
  units: UnitSystem,
): Wording {
  const length = formatLength(lengths.lengthM, units);
  const publishedLength = formatLength(lengths.publishedLengthM, units);
  const tolerance = formatWholePercent(EVENT_LENGTH_TOLERANCE);

  return {
    title: 'Is this the right file?',
    message: `The file is ${length} long and the event is about ${publishedLength}. A file must be within ${tolerance} of the event’s length.`,
  };
}
