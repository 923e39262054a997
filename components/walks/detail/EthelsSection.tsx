import { EthelBadge } from '@/components/badges/EthelBadge';
import { InfoRow } from '@/components/ui/InfoRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { TitledSection } from '@/components/ui/TitledSection';
import { joinDetails } from '@/domain/format/text';
import { formatHeight } from '@/domain/format/units';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useAppStore } from '@/hooks/useAppStore';
import { useNewSummits } from '@/hooks/useNewSummits';
import { useUnits } from '@/hooks/useUnits';

const BADGE_SIZE_PT = 40;

/** The Ethels of summitIds, each of which opens its page. */
export function EthelsSection({ summitIds }: { summitIds: string[] }) {
  const navigation = useAppNavigation();
  const units = useUnits();
  const allSummits = useAppStore('park', (state) => state.summits);
  const newSummits = useNewSummits(summitIds);
  const summits = summitIds.flatMap((id) => allSummits.filter((summit) => summit.id === id));

  if (summits.length === 0) return null;

  return (
    <TitledSection title="Ethels on this walk">
      <RowGroup>
        {summits.map((summit) => {
          const isEarned = !newSummits.includes(summit);

          return (
            <InfoRow
              key={summit.id}
              leading={<EthelBadge summit={summit} isEarned={isEarned} size={BADGE_SIZE_PT} />}
              title={summit.name}
              subtitle={joinDetails(formatHeight(summit.heightM, units), isEarned ? 'Badge earned' : 'Still to climb')}
              onPress={() => navigation.navigate('Ethel', { summitId: summit.id })}
            />
          );
        })}
      </RowGroup>
    </TitledSection>
  );
}
