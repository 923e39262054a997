import { roundCoordinate } from '@/domain/geo/line';
import type { PostcodeDistrict, PostcodeDistricts } from '@/domain/search/types';
import { groupByKeys } from '@/scripts/common/groupByKeys';
import type { Postcode } from '@/scripts/sources/types';

import { getCentralPoint } from './centralPoint';
import type { PlaceCandidate } from './placeCandidates';
import { createSettlementIndex } from './placeDescriptions';

export function createPostcodeDistricts(postcodes: Postcode[], candidates: PlaceCandidate[]): PostcodeDistricts {
  const settlements = createSettlementIndex(candidates);
  const postcodesByOutwardCode = groupByKeys(postcodes, ({ code }) => [code.split(' ')[0]]);

  function createDistrict(members: Postcode[]): PostcodeDistrict {
    members.sort((first, second) => (first.code < second.code ? -1 : 1));
    const points = members.map((member) => roundCoordinate(member.point));
    const centralPoint = getCentralPoint(points);
    const settlement = settlements.findNearest(centralPoint, Infinity);

    return {
      description: settlement ? `Postcode district around ${settlement.name}` : 'Postcode district',
      point: centralPoint,
      inwardCodes: members.map((member) => member.code.split(' ')[1]),
      longitudes: points.map(([longitude]) => longitude),
      latitudes: points.map(([, latitude]) => latitude),
    };
  }

  return Object.fromEntries(
    [...postcodesByOutwardCode].map(([outwardCode, members]) => [outwardCode, createDistrict(members)]),
  );
}
