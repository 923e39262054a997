import { useMemo } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { InfoRow } from '@/components/ui/InfoRow';
import { TitledSection } from '@/components/ui/TitledSection';
import { joinDetails } from '@/domain/format/text';
import { createIndexedLine } from '@/domain/geo/indexedLine';
import { collapseGateRuns, findRouteFeatures, type FeatureRun } from '@/domain/walks/routeFeatures';
import type { FollowableRoute } from '@/domain/walks/types';
import { describeFeatureRun, formatBarrierCounts, formatDistanceAlong } from '@/domain/walks/wording';
import { useIsLargeText } from '@/hooks/useIsLargeText';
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
        {formatBarrierCounts(route)}. The map misses many farmland stiles, so be ready for them.
      </AppText>
      <PagedRows items={runs} renderRow={(run) => <FeatureRow key={run.first.feature.id} run={run} />} />
    </TitledSection>
  );
}

/** Large text leaves no room for the distance at the right, so it joins the subtitle. */
function FeatureRow({ run }: { run: FeatureRun }) {
  const units = useUnits();
  const isLargeText = useIsLargeText();
  const { title, detail } = describeFeatureRun(run, units);
  const distance = formatDistanceAlong(run.first.distanceAlongM, units);

  return (
    <View accessible>
      <InfoRow
        leading={<FeatureIcon kind={run.first.feature.kind} />}
        title={title}
        subtitle={isLargeText ? joinDetails(distance, detail) : detail}
        trailing={
          !isLargeText && (
            <AppText variant="captionStrong" color="textSecondary" isTabular>
              {distance}
            </AppText>
          )
        }
      />
    </View>
  );
}
