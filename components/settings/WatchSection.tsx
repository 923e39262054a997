import { InfoRow } from '@/components/ui/InfoRow';
import { RowCard } from '@/components/ui/RowCard';
import { TitledSection } from '@/components/ui/TitledSection';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useAppStore } from '@/hooks/useAppStore';
import { useSystemStatus } from '@/hooks/useSystemStatus';
import type { Services } from '@/services/services';

const UNAVAILABLE_TEXTS = {
  notPaired: { title: 'No watch paired', subtitle: 'With an Apple Watch, turns and off-route taps reach your wrist' },
  appNotInstalled: { title: 'Not on your watch yet', subtitle: 'Install Gritstone from the Watch app on this iPhone' },
};

const readWatchStatus = ({ watchLink }: Services) => watchLink.getStatus();

export function WatchSection() {
  const status = useSystemStatus(readWatchStatus) ?? 'notPaired';
  const isGuidanceOn = useAppStore('settings', (state) => state.watchGuidance === 'on');
  const updateSettings = useAppStore('settings', (state) => state.updateSettings);

  return (
    <TitledSection title="Apple Watch">
      <RowCard>
        {status === 'installed' ? (
          <SwitchRow
            icon="watch"
            title="Guide on watch"
            subtitle="Taps your wrist off route. Starting a walk ends any other app’s workout on the watch."
            isOn={isGuidanceOn}
            onChange={(isOn) => updateSettings({ watchGuidance: isOn ? 'on' : 'off' })}
          />
        ) : (
          <InfoRow icon="watch" tone="neutral" {...UNAVAILABLE_TEXTS[status]} />
        )}
      </RowCard>
    </TitledSection>
  );
}
