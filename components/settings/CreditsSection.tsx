import { InfoRow } from '@/components/ui/InfoRow';
import { NoticeCard } from '@/components/ui/NoticeCard';
import { RowCard } from '@/components/ui/RowCard';
import { TitledSection } from '@/components/ui/TitledSection';
import { joinDetails } from '@/domain/format/text';
import { formatPartialDate } from '@/domain/format/time';
import { useParkManifest } from '@/hooks/useParkManifest';

export function CreditsSection() {
  const { isSample, sources } = useParkManifest();

  return (
    <TitledSection title="Data and credits">
      {isSample && (
        <NoticeCard
          icon="warning"
          tone="warning"
          title="Sample map. Not for navigation"
          message="This build’s paths and terrain are invented. Only the names and positions of the hills and walks are real."
        />
      )}
      <RowCard>
        {sources.map(({ name, date, attribution }) => (
          <InfoRow key={name} title={joinDetails(name, date && formatPartialDate(date))} subtitle={attribution} />
        ))}
        <InfoRow
          title="Software"
          subtitle="Map display © Mapbox. Inter typeface under the SIL Open Font Licence. Ionicons under the MIT Licence."
        />
      </RowCard>
    </TitledSection>
  );
}
