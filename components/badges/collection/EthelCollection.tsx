import { memo, useMemo, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { HealthNotice } from '@/components/health/HealthNotice';
import { EmptyView } from '@/components/ui/EmptyView';
import { SearchField } from '@/components/ui/SearchField';
import { TextButton } from '@/components/ui/TextButton';
import { SPACING } from '@/constants/theme';
import { ETHEL_STATUSES, filterByRegion } from '@/domain/badges/ethelEntries';
import { searchEthels } from '@/domain/badges/ethelSearch';
import { sortEthels, type EthelSortOrder, type LocatedEthel } from '@/domain/badges/ethelSorting';
import { formatEthelStatus, STATUS_LABELS } from '@/domain/badges/ethelWording';
import { formatDate } from '@/domain/format/time';
import { formatDistance, formatHeight } from '@/domain/format/units';
import type { Region } from '@/domain/park/types';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useAppStore } from '@/hooks/useAppStore';
import { useEthelEntries } from '@/hooks/useEthelEntries';
import { useUnits } from '@/hooks/useUnits';
import { selectReferencePoint } from '@/store/referencePointStore';

import { EthelBadge } from '../EthelBadge';
import { BadgeCell, GRID_BADGE_SIZE } from './BadgeCell';
import { BadgeGrid } from './BadgeGrid';
import { EthelProgressCard } from './EthelProgressCard';
import { EthelShowcase } from './EthelShowcase';
import { SortButton } from './SortButton';

export function EthelCollection() {
  const entries = useEthelEntries();
  const origin = useAppStore('referencePoint', (state) => state.position ?? selectReferencePoint(state));
  const [order, setOrder] = useState<EthelSortOrder>('date');
  const [region, setRegion] = useState<Region | null>(null);
  /** null outside a search. During one the cards are hidden, so that the results are above the keyboard. */
  const [query, setQuery] = useState<string | null>(null);

  const sections = useMemo(() => {
    const matchingEntries = query === null ? filterByRegion(entries, region) : searchEthels(entries, query);
    const ethels = sortEthels(matchingEntries, order, origin.point);

    return ETHEL_STATUSES.map((status) => ({
      title: STATUS_LABELS[status],
      items: ethels.filter((ethel) => ethel.status === status),
    }));
  }, [entries, region, query, order, origin]);

  function cancelSearch(): void {
    Keyboard.dismiss();
    setQuery(null);
  }

  const header = (
    <View style={styles.header}>
      {query === null && (
        <>
          <EthelShowcase entries={entries} />
          <HealthNotice />
          <EthelProgressCard entries={entries} origin={origin} selectedRegion={region} onSelectRegion={setRegion} />
        </>
      )}
      <View style={styles.controls}>
        <View style={styles.searchField}>
          <SearchField
            placeholder="Search Ethels"
            value={query ?? ''}
            onFocus={() => setQuery(query ?? '')}
            onChangeText={setQuery}
            onClear={() => setQuery('')}
          />
        </View>
        {query === null ? (
          <SortButton order={order} onChange={setOrder} />
        ) : (
          <TextButton label="Cancel" onPress={cancelSearch} />
        )}
      </View>
    </View>
  );

  return (
    <BadgeGrid
      sections={sections}
      getKey={getSummitId}
      renderCell={(ethel) => <EthelCell ethel={ethel} hasUserPosition={origin.kind === 'position'} />}
      header={header}
      emptyView={
        <EmptyView
          icon="search"
          title="No Ethels found"
          message="Try part of a hill’s name, or a region such as White Peak."
        />
      }
    />
  );
}

function getSummitId({ summit }: LocatedEthel): string {
  return summit.id;
}

const EthelCell = memo(function EthelCell({
  ethel,
  hasUserPosition,
}: {
  ethel: LocatedEthel;
  hasUserPosition: boolean;
}) {
  const { summit, status, climbedAt, distanceM } = ethel;
  const navigation = useAppNavigation();
  const units = useUnits();
  const location = hasUserPosition ? `${formatDistance(distanceM, units)} away` : summit.region;

  return (
    <BadgeCell
      name={summit.name}
      caption={climbedAt ? formatDate(climbedAt) : location}
      label={[summit.name, formatHeight(summit.heightM, units), location, formatEthelStatus(ethel)].join(', ')}
      onPress={() => navigation.navigate('Ethel', { summitId: summit.id })}
    >
      <EthelBadge summit={summit} isEarned={status === 'earned'} size={GRID_BADGE_SIZE} />
    </BadgeCell>
  );
});

const styles = StyleSheet.create({
  header: { gap: SPACING.md },
  controls: { flexDirection: 'row', gap: SPACING.md },
  searchField: { flex: 1 },
});
