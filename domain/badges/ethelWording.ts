import { joinDetails } from '@/domain/format/text';
import { formatShortDate } from '@/domain/format/time';
import { formatDistance, formatHeight, type UnitSystem } from '@/domain/format/units';
import type { Summit, SummitAccess } from '@/domain/park/types';
import { SUMMIT_RADIUS_M } from '@/domain/progress/summits';
import type { ClosestApproach } from '@/domain/progress/types';
import type { ReferencePoint } from '@/domain/walks/referencePoint';

import { compareNewestFirst } from './ethelSorting';
import type { EthelCounts, EthelEntry, EthelStatus, Wording } from './types';

export const STATUS_LABELS: Record<EthelStatus, string> = {
  earned: 'Earned',
  logged: 'Logged by you',
  unclimbed: 'Still to climb',
};

const ACCESS_WORDING: Record<SummitAccess, Wording> = {
  accessLand: { title: 'Open access land', message: 'You may leave the path here. Follow any signs.' },
  nearRightOfWay: {
    title: 'Beside a public path',
    message: 'A right of way passes close to the top. The land around it is not open access.',
  },
  permissive: { title: 'Open by permission', message: 'The landowner lets walkers in, and may close the way.' },
  reportedPrivate: {
    title: 'Reported to be private',
    message: 'A walker has reported that the top is on private land.',
  },
};

const PRIVATE_LAND_ADVICE = 'This is not an official record. Please go only with the landowner’s permission.';

function formatOrdinal(value: number): string {
  const isTeen = Math.floor(value / 10) % 10 === 1;
  const suffix = isTeen ? 'th' : (['th', 'st', 'nd', 'rd'][value % 10] ?? 'th');

  return `${value}${suffix}`;
}

/** "Highest", "24th highest" or "Joint 9th highest" */
export function formatHeightRank({ heightM }: Summit, summits: readonly Summit[]): string {
  const rank = summits.filter((summit) => summit.heightM > heightM).length + 1;
  const isTied = summits.filter((summit) => summit.heightM === heightM).length > 1;

  if (isTied) return `Joint ${formatOrdinal(rank)} highest`;
  return rank === 1 ? 'Highest' : `${formatOrdinal(rank)} highest`;
}

/** "Dark Peak · 517 m · 24th highest", with an alternative name on a second line. */
export function formatSummitDetails(summit: Summit, summits: readonly Summit[], units: UnitSystem): string {
  const details = joinDetails(summit.region, formatHeight(summit.heightM, units), formatHeightRank(summit, summits));

  return summit.alternativeName ? `${details}\nAlso known as ${summit.alternativeName}` : details;
}

/** "Earned 9 Jan 2027", "Logged by you · 1 Jun 2019" or "Still to climb" */
export function formatEthelStatus({ status, climbedAt }: EthelEntry): string {
  const date = climbedAt && formatShortDate(climbedAt);

  return status === 'earned' ? `${STATUS_LABELS.earned} ${date}` : joinDetails(STATUS_LABELS[status], date);
}

/** "6 earned · 12 logged" */
export function formatEthelCounts({ earned, logged }: EthelCounts): string {
  return joinDetails(`${earned} earned`, `${logged} logged`);
}

/** The words that follow a distance: "away", or "from Castleton". */
export function formatDistanceOrigin({ kind, name }: ReferencePoint): string {
  return { position: 'away', place: `from ${name}`, pin: 'from your pin', mapCenter: 'from the map’s centre' }[kind];
}

export function describeAccess({ access, accessNote }: Summit): Wording {
  const { title, message } = ACCESS_WORDING[access];
  const note = accessNote ?? message;

  return { title, message: access === 'reportedPrivate' ? `${note} ${PRIVATE_LAND_ADVICE}` : note };
}

/** null when there is no pillar, or when reaching it earns the badge. */
export function describeTrigPillar({ trigPillarDistanceM = 0 }: Summit, units: UnitSystem): Wording | null {
  if (trigPillarDistanceM <= SUMMIT_RADIUS_M) return null;

  return {
    title: 'The trig pillar is not the summit',
    message: `It stands ${formatDistance(trigPillarDistanceM, units)} from the top. The circle on the map is what counts.`,
  };
}

export function describeClosestApproach(
  { distanceM, walkedAt, sourceName }: ClosestApproach,
  units: UnitSystem,
): Wording {
  // Rounded up to a whole unit, because formatDistance would show a miss at 31 m as the 30 m that earns the badge.
  const distance = formatHeight(Math.ceil(distanceM), units);
  const radius = formatDistance(SUMMIT_RADIUS_M, units);

  return {
    title: `Closest so far: ${distance} from the top`,
    message: `On ${formatShortDate(walkedAt)}, recorded by ${sourceName}. The badge needs ${radius} or closer.`,
  };
}

export function describeEthels(totalCount: number, units: UnitSystem): Wording {
  return {
    title: `${totalCount} hills, ${totalCount}\u00A0badges`,
    message: `The Ethels are the tops of the Peak District. Walk to within ${formatDistance(SUMMIT_RADIUS_M, units)} of one to earn its badge.`,
  };
}

/** For entries that are all earned. */
export function describeCompletion(entries: readonly EthelEntry[]): Wording {
  const ascents = [...entries]
    .sort(compareNewestFirst)
    .flatMap(({ summit, climbedAt }) => (climbedAt ? `${summit.name} on ${formatShortDate(climbedAt)}` : []));

  return {
    title: `All ${entries.length} Ethels climbed`,
    message: `From ${ascents[ascents.length - 1]}\nto ${ascents[0]}.`,
  };
}
