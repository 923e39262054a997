import { useMemo } from 'react';

import { AppText } from '@/components/ui/AppText';
import { InfoRow } from '@/components/ui/InfoRow';
import { TitledSection } from '@/components/ui/TitledSection';
import { createIndexedLine } from '@/domain/geo/indexedLine';
import { collapseGateRuns, findRouteFeatures, type FeatureRun } from '@/domain/walks/routeFeatures';
import type { FollowableRoute } from '@/domain/walks/types';
import { describeFeatureRun, formatBarrierCounts, formatDistanceAlong } from '@/domain/walks/wording';
import { useParkDataset } from '@/hooks/useParkDataset';
import { useUnits } from '@/hooks/useUnits';
import { FEATURES_DATASET } from '@/services/parkDatasets';

import { PagedRows } from '../PagedRows';
import { FeatureIcon } from './FeatureIcon';

/** The stiles, gates and pubs of a route in walking order, each with its distance from the start. */
export function FeaturesSection({ route }: { route: FollowableRoute }) {
  const features = useParkDataset(FEATURES_DATASET);
  const runs = useMemo(
    () =>
      features ? collapseGateRuns(findRouteFeatures(createIndexedLine(route.geometry.coordinates), features)) : [],
    [route.geometry, features],
  );

  return (
    <TitledSection title="Stiles, gates and pubs">
      <AppText variant="caption" color="textSecondary">
        {formatBarrierCounts(route)}. Many farmland stiles are not on the map, so expect more.
      </AppText>
      <PagedRows items={runs} renderRow={(run) => <FeatureRow key={run.first.feature.id} run={run} />} />
    </TitledSection>
  );
}

function FeatureRow({ run }: { run: FeatureRun }) {
  const units = useUnits();
  const { title, detail } = describeFeatureRun(run, units);

  return (
    <InfoRow
      leading={<FeatureIcon kind={run.first.feature.kind} />}
      title={title}
      subtitle={detail}
      trailing={
        <AppText variant="captionStrong" color="textSecondary" isTabular>
          {formatDistanceAlong(run.first.distanceAlongM, units)}
        </AppText>
      }
    />
  );
}
