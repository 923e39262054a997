import { memo } from 'react';

import type { LocatedEthel } from '@/domain/badges/ethelSorting';
import { formatEthelStatus } from '@/domain/badges/ethelWording';
import { formatShortDate } from '@/domain/format/time';
import { formatDistance, formatHeight } from '@/domain/format/units';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useUnits } from '@/hooks/useUnits';

import { EthelBadge } from '../EthelBadge';
import { BadgeCell } from './BadgeCell';

interface EthelCellProps {
  ethel: LocatedEthel;
  badgeSize: number;
  hasUserPosition: boolean;
}

export const EthelCell = memo(function EthelCell({ ethel, badgeSize, hasUserPosition }: EthelCellProps) {
  const { summit, status, climbedAt, distanceM } = ethel;
  const navigation = useAppNavigation();
  const units = useUnits();
  const location = hasUserPosition ? `${formatDistance(distanceM, units)} away` : summit.region;

  return (
    <BadgeCell
      name={summit.name}
      caption={climbedAt ? formatShortDate(climbedAt) : location}
      label={[summit.name, formatHeight(summit.heightM, units), location, formatEthelStatus(ethel)].join(', ')}
      onPress={() => navigation.navigate('Ethel', { summitId: summit.id })}
    >
      <EthelBadge summit={summit} isEarned={status === 'earned'} size={badgeSize} />
    </BadgeCell>
  );
});
