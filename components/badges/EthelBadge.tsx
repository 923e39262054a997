import { REGION_RAMPS } from '@/constants/badgeColors';
import { formatHeight } from '@/domain/format/units';
import type { Summit } from '@/domain/park/types';
import { useUnits } from '@/hooks/useUnits';

import { BadgeDisc, type BadgeAppearance } from './BadgeDisc';

export function EthelBadge({ summit, ...appearance }: BadgeAppearance & { summit: Summit }) {
  const label = formatHeight(summit.heightM, useUnits());

  return <BadgeDisc refId={summit.id} ramp={REGION_RAMPS[summit.region]} label={label} {...appearance} />;
}
