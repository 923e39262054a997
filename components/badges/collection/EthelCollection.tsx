import { useMemo, useRef, useState } from 'react';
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
import { formatCount } from '@/domain/format/text';
import type { Region } from '@/domain/park/types';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useAppStore } from '@/hooks/useAppStore';
import { useEthelEntries } from '@/hooks/useEthelEntries';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useSingleTap } from '@/hooks/useSingleTap';
import { selectReferencePoint } from '@/store/referencePointStore';

import { BadgeGrid, type BadgeGridHandle } from './BadgeGrid';
import { EthelCell } from './EthelCell';
import { EthelProgressCard } from './EthelProgressCard';
import { EthelShowcase } from './EthelShowcase';
import { SortButton } from './SortButton';

/** Fits "Shutlingsloe". */
const MIN_CELL_WIDTH = 85;

interface EthelCollectionProps {
  /** During a search everything above the field is hidden, so that the results are above the keyboard. */
  isSearching: boolean;
  onSearchingChange: (isSearching: boolean) => void;
}

export function EthelCollection({ isSearching, onSearchingChange }: EthelCollectionProps) {
  const entries = useEthelEntries();
  const isLargeText = useIsLargeText();
  const origin = useAppStore('referencePoint', (state) => state.position ?? selectReferencePoint(state));
  const gridRef = useRef<BadgeGridHandle>(null);
  // A badge moves under the finger as a search starts, and must not take the second tap of a double tap.
  const fieldTapHandlers = useSingleTap(enterSearchMode);
  const [order, setOrder] = useState<EthelSortOrder>('date');
  const [region, setRegion] = useState<Region | null>(null);
  const [query, setQuery] = useState('');

  const matchingEntries = useMemo(
    () => (isSearching ? searchEthels(entries, query) : filterByRegion(entries, region)),
    [entries, isSearching, query, region],
  );
  const sections = useMemo(() => {
    const ethels = sortEthels(matchingEntries, order, origin.point);

    return ETHEL_STATUSES.map((status) => ({
      title: STATUS_LABELS[status],
      items: ethels.filter((ethel) => ethel.status === status),
    }));
  }, [matchingEntries, order, origin]);

  useAnnouncement(query && `${formatCount(matchingEntries.length, 'Ethel')} found`);

  function enterSearchMode(): void {
    onSearchingChange(true);
    // The field becomes the first item, which a scrolled grid would leave above its top edge.
    gridRef.current?.scrollToTop();
  }

  function exitSearchMode(): void {
    Keyboard.dismiss();
    setQuery('');
    onSearchingChange(false);
  }

  const header = (
    <View style={styles.header}>
      {!isSearching && (
        <>
          <EthelShowcase entries={entries} />
          <HealthNotice />
          <EthelProgressCard entries={entries} origin={origin} selectedRegion={region} onSelectRegion={setRegion} />
        </>
      )}
      <View style={styles.controls}>
        <View style={isLargeText ? styles.wideSearchField : styles.searchField}>
          <SearchField
            {...fieldTapHandlers}
            placeholder="Search Ethels"
            value={query}
            onFocus={enterSearchMode}
            onChangeText={setQuery}
            onClear={() => setQuery('')}
          />
        </View>
        {isSearching ? (
          <TextButton label="Cancel" onPress={exitSearchMode} />
        ) : (
          <SortButton order={order} onChange={setOrder} />
        )}
      </View>
    </View>
  );

  return (
    <BadgeGrid
      ref={gridRef}
      sections={sections}
      minCellWidth={MIN_CELL_WIDTH}
      getKey={getSummitId}
      renderCell={(ethel, badgeSize) => (
        <EthelCell ethel={ethel} badgeSize={badgeSize} hasUserPosition={origin.kind === 'position'} />
      )}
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
