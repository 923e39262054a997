import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BoundaryWalkCollection } from '@/components/badges/collection/BoundaryWalkCollection';
import { EthelCollection } from '@/components/badges/collection/EthelCollection';
import { RouteCollection } from '@/components/badges/collection/RouteCollection';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { TitleBar } from '@/components/ui/TitleBar';
import { SCREEN_MARGIN, SPACING } from '@/constants/theme';

const COLLECTION_OPTIONS = [
  { value: 'ethels', label: 'Ethels' },
  { value: 'boundaryWalk', label: 'Boundary Walk' },
  { value: 'routes', label: 'Routes' },
] as const;

type CollectionName = (typeof COLLECTION_OPTIONS)[number]['value'];

export function BadgeCollectionScreen() {
  const [collectionName, setCollectionName] = useState<CollectionName>('ethels');
  const [isSearching, setIsSearching] = useState(false);
  const insets = useSafeAreaInsets();

  return (
    <View style={[styles.screen, isSearching && { paddingTop: insets.top + SPACING.xs }]}>
      {!isSearching && (
        <>
          <TitleBar title="Badges" />
          <View style={styles.segments}>
            <SegmentedControl options={COLLECTION_OPTIONS} value={collectionName} onChange={setCollectionName} />
          </View>
        </>
      )}
      {collectionName === 'ethels' && <EthelCollection isSearching={isSearching} onSearchingChange={setIsSearching} />}
      {collectionName === 'boundaryWalk' && <BoundaryWalkCollection />}
      {collectionName === 'routes' && <RouteCollection />}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  segments: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: SPACING.sm },
});
