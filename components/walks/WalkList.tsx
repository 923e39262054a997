import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { memo, useEffect, useMemo, useRef } from 'react';
import { ScrollView, View } from 'react-native';

import { SCREEN_MARGIN, SPACING } from '@/constants/theme';
import { sortRoutesByDistance, type SortedRoute } from '@/domain/walks/sortRoutes';
import type { ListedRoute } from '@/domain/walks/types';
import { useAppStore } from '@/hooks/useAppStore';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useReferencePoint } from '@/hooks/useReferencePoint';
import { createThemedStyles } from '@/hooks/useTheme';

import { NoMatchesView } from './NoMatches';
import { VIEW_TOGGLE_CLEARANCE } from './ViewToggle';
import { WalkListHeader } from './WalkListHeader';
import { WalkListItem } from './WalkListItem';

/** FlashList would otherwise follow the first visible row to its new index when the order changes. */
const FIXED_SCROLL_POSITION = { disabled: true };

interface WalkListProps {
  routes: ListedRoute[];
  /** The height of the search field and chips that lie over the list. */
  topInset: number;
  onOpenRoute: (route: ListedRoute) => void;
}

/** The routes, nearest to the reference point first. It fills its parent. */
export const WalkList = memo(function WalkList({ routes, topInset, onOpenRoute }: WalkListProps) {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const referencePoint = useReferencePoint();
  const selection = useAppStore('referencePoint', (state) => state.selection);
  const filters = useAppStore('filters', (state) => state.filters);
  const sortedRoutes = useMemo(() => sortRoutesByDistance(routes, referencePoint.point), [routes, referencePoint]);
  const listRef = useRef<FlashListRef<SortedRoute>>(null);

  useScrollToTop(listRef);
  useEffect(() => listRef.current?.scrollToTop({ animated: false }), [selection, filters]);

  return (
    <View style={[styles.screen, { paddingTop: topInset }]}>
      {routes.length === 0 ? (
        <ScrollView contentContainerStyle={[styles.emptyContent, !isLargeText && styles.narrowContent]}>
          <NoMatchesView />
        </ScrollView>
      ) : (
        <FlashList
          // FlashList throws if its data shrinks before a row's layout event arrives (Shopify/flash-list#2291).
          key={routes.length}
          ref={listRef}
          data={sortedRoutes}
          keyExtractor={({ route }) => route.id}
          renderItem={({ item }) => (
            <View style={styles.item}>
              <WalkListItem {...item} onPress={onOpenRoute} />
            </View>
          )}
          ListHeaderComponent={<WalkListHeader referencePoint={referencePoint} walkCount={routes.length} />}
          maintainVisibleContentPosition={FIXED_SCROLL_POSITION}
          contentContainerStyle={styles.content}
        />
      )}
    </View>
  );
});

const useStyles = createThemedStyles((colors) => ({
  screen: { position: 'absolute', inset: 0, backgroundColor: colors.background },
  content: { paddingBottom: VIEW_TOGGLE_CLEARANCE },
  emptyContent: { flexGrow: 1, paddingBottom: VIEW_TOGGLE_CLEARANCE },
  narrowContent: { paddingHorizontal: SPACING.xl },
  item: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: SPACING.md },
}));
