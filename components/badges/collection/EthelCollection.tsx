import { useMemo, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { HealthNotice } from '@/components/health/HealthNotice';
import { EmptyView } from '@/components/ui/EmptyView';
import { SearchField } from '@/components/ui/SearchField';
import { TextButton } from '@/components/ui/TextButton';
import { SPACING } from '@/constants/theme';
import { ETHEL_STATUSES, filterByRegion } from '@/domain/badges/ethelEntries';
import { searchEthels } from '@/domain/badges/ethelSearch';
import { sortEthels, type EthelSortOrder, type LocatedEthel } from '@/domain/badges/ethelSorting';
import { STATUS_LABELS } from '@/domain/badges/ethelWording';
import type { Region } from '@/domain/park/types';
import { useAppStore } from '@/hooks/useAppStore';
import { useEthelEntries } from '@/hooks/useEthelEntries';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { selectReferencePoint } from '@/store/referencePointStore';

import { BadgeGrid } from './BadgeGrid';
import { EthelCell } from './EthelCell';
import { EthelProgressCard } from './EthelProgressCard';
import { EthelShowcase } from './EthelShowcase';
import { SortButton } from './SortButton';

export function EthelCollection() {
  const entries = useEthelEntries();
  const isLargeText = useIsLargeText();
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
        <View style={isLargeText ? styles.wideSearchField : styles.searchField}>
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

const styles = StyleSheet.create({
  header: { gap: SPACING.md },
  controls: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  wideSearchField: { width: '100%' },
  searchField: { flex: 1 },
});
