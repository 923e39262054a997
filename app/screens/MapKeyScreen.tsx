import { KeyCard } from '@/components/mapKey/KeyCard';
import { KEY_SECTIONS } from '@/components/mapKey/keySections';
import { NoticeCard } from '@/components/ui/NoticeCard';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { TitledSection } from '@/components/ui/TitledSection';

export function MapKeyScreen() {
  return (
    <ScrollScreen title="Map key" hasBackButton>
      {KEY_SECTIONS.map((section) => (
        <TitledSection key={section.title} title={section.title}>
          <KeyCard section={section} />
        </TitledSection>
      ))}
      <NoticeCard
        icon="trail-sign"
        title="Signs on the ground come first"
        message="Paths can be closed or diverted, and this map isn’t the legal record of rights of way."
      />
    </ScrollScreen>
  );
}
