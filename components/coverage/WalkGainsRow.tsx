import { EthelStack } from '@/components/badges/EthelStack';
import { InfoRow } from '@/components/ui/InfoRow';
import { formatCount, formatList, joinDetails } from '@/domain/format/text';
import { formatLength } from '@/domain/format/units';
import type { FollowableRoute } from '@/domain/walks/types';
import { useNewSummits } from '@/hooks/useNewSummits';
import { useRouteGainM } from '@/hooks/useRouteGainM';
import { useUnits } from '@/hooks/useUnits';

const MAX_SHOWN_BADGE_COUNT = 3;

/** What walking a route would add to the walker's Ethels and coverage. */
export function WalkGainsRow({ route }: { route: Pick<FollowableRoute, 'geometry' | 'summitIds'> }) {
  const units = useUnits();
  const summits = useNewSummits(route.summitIds);
  const gainM = useRouteGainM(route.geometry.coordinates);
  const newPaths = gainM ? `${formatLength(gainM, units)} of new paths` : null;

  if (summits.length > 0) {
    return (
      <InfoRow
        leading={<EthelStack summits={summits} isEarned={false} maxCount={MAX_SHOWN_BADGE_COUNT} />}
        title={joinDetails(formatCount(summits.length, 'new Ethel'), newPaths)}
        subtitle={formatList(summits.map(({ name }) => name))}
      />
    );
  }
  if (newPaths) return <InfoRow icon="analytics" title={newPaths} subtitle="They add to your coverage of the park" />;
  if (gainM === null) return <InfoRow icon="analytics" title="New paths" subtitle="Comparing with your walks…" />;

  return (
    <InfoRow
      icon="analytics"
      tone="neutral"
      title="No new Ethels or paths"
      subtitle="Coverage counts the park’s footpaths and bridleways"
    />
  );
}
