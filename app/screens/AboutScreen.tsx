import { AppIdentity } from '@/components/settings/AppIdentity';
import { CreditsSection } from '@/components/settings/CreditsSection';
import { InfoRow } from '@/components/ui/InfoRow';
import { RowCard } from '@/components/ui/RowCard';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { TitledSection } from '@/components/ui/TitledSection';

export function AboutScreen() {
  return (
    <ScrollScreen title="About" hasBackButton>
      <AppIdentity />
      <TitledSection title="Privacy">
        <RowCard>
          <InfoRow
            icon="lock-closed"
            title="No account, tracking or adverts"
            subtitle="Gritstone never connects to the internet. Your location, searches and walks stay on this phone, unless you share a file or save a walk to Apple Health."
          />
        </RowCard>
      </TitledSection>
      <TitledSection title="On the hill">
        <RowCard>
          <InfoRow
            icon="footsteps"
            title="Walks haven’t been checked on foot"
            subtitle="They are computed from map data. Paths close, signs change and many stiles aren’t mapped. Carry a paper map and a compass."
          />
          <InfoRow
            icon="map"
            title="How the map is made"
            subtitle="Contours, relief, names and the grid are Ordnance Survey open data. OS’s open maps show no footpaths, so paths, roads and land cover come from OpenStreetMap. Where OS map sheets are included, they replace the land cover. It is not the legal record of rights of way."
          />
        </RowCard>
      </TitledSection>
      <CreditsSection />
    </ScrollScreen>
  );
}
