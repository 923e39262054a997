import { formatCompassPoint } from '@/domain/format/text';
import { createPointIndex } from '@/domain/geo/pointIndex';
import { getBearingDeg } from '@/domain/geo/spherical';
import type { Coordinate } from '@/domain/geo/types';
import { formatStationName } from '@/scripts/common/placeNames';
import type { OsmTags, ParkSources } from '@/scripts/sources/types';

const STATION_RADIUS_M = 120;
const VILLAGE_RADIUS_M = 450;
const ROAD_RADIUS_M = 120;
const LANDMARK_RADIUS_M = 600;

/** Names that tell a walker nothing, such as "Public Car Park", "Car Park 4" and "National Trust Car Park". */
const GENERIC_NAME_PATTERN =
  /^(\s|\d|\b([a-z]|car ?park(ing)?|parking|area|public|free|main|overflow|village|visitors?|national trust)\b)*$/i;
const PARKING_WORD_PATTERN = /car ?park|parking|lay-?by|park (and|&) ride|p&r/i;

export type NameSources = Pick<ParkSources, 'points' | 'ways' | 'namedPlaces'>;

/** "Mam Nick" and "Mam Nick Car Park" both give "Mam Nick car park". undefined for a generic name. */
export function formatCarParkName(name = ''): string | undefined {
  if (GENERIC_NAME_PATTERN.test(name)) return undefined;

  return PARKING_WORD_PATTERN.test(name) ? name.replace(/ car ?park\b\.?/i, ' car park') : `${name} car park`;
}

/** Creates a function that names a car park after the nearest station, village, road or landmark, in that order. */
export function createCarParkLabeller({ points, ways, namedPlaces }: NameSources): (point: Coordinate) => string {
  function indexPlaces(localTypes: string[], hasTags: (tags: OsmTags) => boolean) {
    return createPointIndex([
      ...namedPlaces.filter((place) => localTypes.includes(place.localType)),
      ...points.flatMap(({ point, tags }) => (tags.name && hasTags(tags) ? [{ name: tags.name, point }] : [])),
    ]);
  }

  const stations = indexPlaces(['Railway Station'], (tags) => tags.railway === 'station');
  // A town has too many car parks for its name to identify one.
  const villages = indexPlaces(['Village', 'Hamlet'], (tags) => tags.place === 'village' || tags.place === 'hamlet');
  const settlements = indexPlaces(['City', 'Town', 'Village'], (tags) => tags.place === 'village');
  const landmarks = indexPlaces(
    ['Hill Or Mountain', 'Valley', 'Inland Water', 'Woodland Or Forest', 'Other Landcover', 'Suburban Area', 'Town'],
    (tags) => tags.natural === 'peak' || tags.place === 'locality' || tags.place === 'suburb',
  );
  const roads = createPointIndex(
    ways.flatMap(({ coordinates, tags: { name, highway = '' } }) =>
      name && /^(trunk|primary|secondary|tertiary|unclassified|residential)$/.test(highway)
        ? coordinates.map((point) => ({ name, point }))
        : [],
    ),
  );

  return (point) => {
    const station = stations.findNearest(point, STATION_RADIUS_M);
    if (station) return `${formatStationName(station.name)} car park`;

    const place =
      villages.findNearest(point, VILLAGE_RADIUS_M) ??
      roads.findNearest(point, ROAD_RADIUS_M) ??
      landmarks.findNearest(point, LANDMARK_RADIUS_M);
    if (place) return `${place.name} car park`;

    const settlement = settlements.findNearest(point, Infinity);
    if (!settlement) return 'Car park';

    return `Car park ${formatCompassPoint(getBearingDeg(settlement.point, point))} of ${settlement.name}`;
  };
}
