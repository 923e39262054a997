import { SwitchRow } from '@/components/ui/SwitchRow';
import { useAppStore } from '@/hooks/useAppStore';

export function WatchGuidanceRow() {
  const isOn = useAppStore('settings', (state) => state.watchGuidance === 'on');
  const updateSettings = useAppStore('settings', (state) => state.updateSettings);

  return (
    <SwitchRow
      icon="watch"
      title="Guide on watch"
      subtitle="Taps your wrist if you stray. A walk ends any other app’s workout on the watch."
      isOn={isOn}
      onChange={(isSwitchedOn) => updateSettings({ watchGuidance: isSwitchedOn ? 'on' : 'off' })}
    />
  );
}
