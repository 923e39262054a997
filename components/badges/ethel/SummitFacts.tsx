import type { IconName } from '@/components/ui/Icon';
import { InfoRow } from '@/components/ui/InfoRow';
import { RowGroup } from '@/components/ui/RowGroup';
import type { Tone } from '@/components/ui/tone';
import { describeAccess, describeClosestApproach, describeTrigPillar } from '@/domain/badges/ethelWording';
import type { Summit, SummitAccess } from '@/domain/park/types';
import type { ClosestApproach } from '@/domain/progress/types';
import { useUnits } from '@/hooks/useUnits';

const ACCESS_STYLES: Record<SummitAccess, { icon: IconName; tone?: Tone }> = {
  accessLand: { icon: 'leaf' },
  nearRightOfWay: { icon: 'trail-sign' },
  permissive: { icon: 'footsteps' },
  reportedPrivate: { icon: 'hand-left', tone: 'warning' },
};

export function SummitFacts({ summit, closestApproach }: { summit: Summit; closestApproach?: ClosestApproach }) {
  const units = useUnits();
  const access = describeAccess(summit);
  const trigPillar = describeTrigPillar(summit, units);
  const approach = closestApproach && describeClosestApproach(closestApproach, units);

  return (
    <RowGroup>
      {approach && <InfoRow icon="locate" title={approach.title} subtitle={approach.message} />}
      <InfoRow icon="triangle" title={`Summit at ${summit.gridReference}`} subtitle={summit.summitFeature} />
      {trigPillar && <InfoRow icon="warning" tone="warning" title={trigPillar.title} subtitle={trigPillar.message} />}
      <InfoRow {...ACCESS_STYLES[summit.access]} title={access.title} subtitle={access.message} />
    </RowGroup>
  );
}
