import type { PointIndex } from '@/domain/geo/pointIndex';
import type { OsmPoint } from '@/scripts/sources/types';

const PUBLIC_ACCESS_VALUES = ['yes', 'public', 'permissive', 'designated'];
const PUB_CAR_PARK_RADIUS_M = 100;

/** Words that mark a car park as reserved for some people or vehicles, or as part of a business's premises. */
const RESERVED_NAME_WORDS = [
  'private|staff|customers?|members|guests|residents|patients?|permit|only',
  'hgv|coaches|(coach|bus) park(ing)?',
  'inn|hotel|hostel|pub|arms|restaurant|club|golf|casino|gym|stadium',
  'school|college|hospital|surgery|clinic|practice|pharmacy|crematorium',
  '(health|care|garden|business) centre|(service|fire) station|services|retail|storage',
  "aldi|asda|b&m|b&q|co-op|homebase|iceland|ikea|lidl|mcdonald's|morrisons|sainsbury's|tesco|waitrose|wickes",
];
const RESERVED_NAME_PATTERN = new RegExp(`\\b(${RESERVED_NAME_WORDS.join('|')})\\b(?! (lane|road|street))`, 'i');

/** "The Old Nag's Head" and "Old Nags Head Car Park" both give "oldnagshead". */
function getNameStem(name = ''): string {
  return name.toLowerCase().replace(/\b(the|inn|and|car ?park)\b|[^a-z]/g, '');
}

function isNamedAfterPub({ point, tags }: OsmPoint, pubIndex: PointIndex<OsmPoint>): boolean {
  const stem = getNameStem(tags.name);
  const nearbyPubs = pubIndex.findWithin(point, PUB_CAR_PARK_RADIUS_M);

  return stem !== '' && nearbyPubs.some((pub) => getNameStem(pub.tags.name) === stem);
}

/** An access tag decides. Without one, a car park is public unless its name says otherwise. */
export function isPublicCarPark(carPark: OsmPoint, pubIndex: PointIndex<OsmPoint>): boolean {
  const { motorcar, motor_vehicle, access, name = '' } = carPark.tags;
  const carAccess = motorcar ?? motor_vehicle ?? access;
  if (carAccess && carAccess !== 'unknown') return PUBLIC_ACCESS_VALUES.includes(carAccess);

  return !RESERVED_NAME_PATTERN.test(name) && !isNamedAfterPub(carPark, pubIndex);
}
