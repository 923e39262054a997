import { BackupSection } from '@/components/settings/BackupSection';
import { PermissionsSection } from '@/components/settings/PermissionsSection';
import { WatchSection } from '@/components/settings/WatchSection';
import { InfoRow } from '@/components/ui/InfoRow';
import { RowCard } from '@/components/ui/RowCard';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { TitledSection } from '@/components/ui/TitledSection';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useAppStore } from '@/hooks/useAppStore';
import { useUnits } from '@/hooks/useUnits';

const UNIT_OPTIONS = [
  { value: 'metric', label: 'Kilometres and metres' },
  { value: 'imperial', label: 'Miles and feet' },
] as const;

export function SettingsScreen() {
  const navigation = useAppNavigation();
  const units = useUnits();
  const updateSettings = useAppStore('settings', (state) => state.updateSettings);

  return (
    <ScrollScreen title="Settings">
      <TitledSection title="Units">
        <SegmentedControl options={UNIT_OPTIONS} value={units} onChange={(value) => updateSettings({ units: value })} />
      </TitledSection>
      <PermissionsSection />
      <WatchSection />
      <BackupSection />
      <TitledSection title="More">
        <RowCard>
          <InfoRow icon="time" title="Past walks" onPress={() => navigation.navigate('PastWalks')} />
          <InfoRow icon="map" title="Map key" onPress={() => navigation.navigate('MapKey')} />
          <InfoRow
            icon="information-circle"
            title="About Gritstone"
            subtitle="Privacy, safety, map data and credits"
            onPress={() => navigation.navigate('About')}
          />
        </RowCard>
      </TitledSection>
    </ScrollScreen>
  );
}
