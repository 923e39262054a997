import { REGION_RAMPS } from '@/constants/badgeColors';
import { countEthels } from '@/domain/badges/ethelEntries';
import { describeCompletion, describeEthels } from '@/domain/badges/ethelWording';
import type { EthelEntry } from '@/domain/badges/types';
import { useUnits } from '@/hooks/useUnits';

import { EthelBadge } from '../EthelBadge';
import { BadgeShowcase } from './BadgeShowcase';

const INTRODUCTION_NAMES = ['Shutlingsloe', 'Mam Tor', 'Chrome Hill'];
const CELEBRATION_NAMES = ['High Neb', 'Shutlingsloe', 'Kinder Scout', 'Chrome Hill', 'Mam Tor'];

/** Introduces the badges while none is earned, and celebrates once all are. Otherwise it renders nothing. */
export function EthelShowcase({ entries }: { entries: EthelEntry[] }) {
  const units = useUnits();
  const { earned, total } = countEthels(entries);
  if (earned > 0 && earned < total) return null;

  const isComplete = earned > 0;
  const names = isComplete ? CELEBRATION_NAMES : INTRODUCTION_NAMES;

  return (
    <BadgeShowcase
      {...(isComplete ? describeCompletion(entries) : describeEthels(total, units))}
      items={names.flatMap((name) => entries.filter(({ summit }) => summit.name === name))}
      renderBadge={({ summit }, appearance) => <EthelBadge summit={summit} {...appearance} />}
      ramp={REGION_RAMPS['Dark Peak']}
      isCelebration={isComplete}
    />
  );
}
