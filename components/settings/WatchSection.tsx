import { WatchGuidanceRow } from '@/components/guidance/WatchGuidanceRow';
import { InfoRow } from '@/components/ui/InfoRow';
import { RowCard } from '@/components/ui/RowCard';
import { TitledSection } from '@/components/ui/TitledSection';
import { useWatchStatus } from '@/hooks/useSystemStatus';

const UNAVAILABLE_TEXTS = {
  notPaired: { title: 'No watch paired', subtitle: 'With an Apple Watch, turns and off-route taps reach your wrist' },
  appNotInstalled: { title: 'Not on your watch yet', subtitle: 'Install Gritstone from the Watch app on this iPhone' },
};

export function WatchSection() {
  const status = useWatchStatus() ?? 'notPaired';

  return (
    <TitledSection title="Apple Watch">
      <RowCard>
        {status === 'installed' ? (
          <WatchGuidanceRow />
        ) : (
          <InfoRow icon="watch" tone="neutral" {...UNAVAILABLE_TEXTS[status]} />
        )}
      </RowCard>
    </TitledSection>
  );
}
