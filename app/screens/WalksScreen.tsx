import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useMapController } from '@/components/map/mapController';
import { useMapControlsTop } from '@/components/map/MapTopBar';
import { PlaceSearchBar } from '@/components/search/PlaceSearchBar';
import { SEARCH_BAR_HEIGHT } from '@/components/search/SearchBarButton';
import { FILTER_CHIPS_HEIGHT, FilterChips } from '@/components/walks/FilterChips';
import { MoreFiltersButton } from '@/components/walks/MoreFiltersButton';
import { NoMatchesBanner } from '@/components/walks/NoMatches';
import { ViewToggle } from '@/components/walks/ViewToggle';
import { WalkList } from '@/components/walks/WalkList';
import { WalksMap } from '@/components/walks/WalksMap';
import type { Place } from '@/domain/search/types';
import { NO_FILTERS } from '@/domain/walks/filters';
import { formatMatchCount } from '@/domain/walks/wording';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useAppStore } from '@/hooks/useAppStore';
import { useFilteredRoutes } from '@/hooks/useListedRoutes';

/** Shows about 5 km across: a place, and the starts within reach of it. */
const PLACE_ZOOM = 12;

export function WalksScreen() {
  const navigation = useAppNavigation();
  const controller = useMapController();
  const routes = useFilteredRoutes();
  const hasChangedFilters = useAppStore('filters', (state) => state.filters !== NO_FILTERS);
  const setReferencePlace = useAppStore('referencePoint', (state) => state.setReferencePlace);
  const [isMapShown, setIsMapShown] = useState(true);
  const [searchText, setSearchText] = useState<string | null>(null);
  const isSearching = searchText !== null;
  const chipsTop = useMapControlsTop() + SEARCH_BAR_HEIGHT;
  const topInset = chipsTop + FILTER_CHIPS_HEIGHT;
  useAnnouncement(hasChangedFilters ? formatMatchCount(routes.length) : null);

  const openRoute = useCallback(
    ({ id }: { id: string }) => navigation.navigate('WalkDetail', { routeId: id }),
    [navigation],
  );

  function showPlace(place: Place): void {
    if (place.kind === 'walk') return openRoute(place);

    setReferencePlace(place);
    controller.showTarget({ center: place.point, zoom: PLACE_ZOOM });
  }

  return (
    <View style={styles.layer}>
      <View aria-hidden={isSearching} collapsable={false} style={styles.layer}>
        {/* The map stays mounted under the list, so that it keeps its camera. */}
        <View aria-hidden={!isMapShown} collapsable={false} style={styles.layer}>
          <WalksMap controller={controller} routes={routes} topInset={topInset} onOpenRoute={openRoute} />
        </View>
        {isMapShown && routes.length === 0 && <NoMatchesBanner top={topInset} />}
        {!isMapShown && <WalkList routes={routes} topInset={topInset} onOpenRoute={openRoute} />}
        {!isSearching && <FilterChips top={chipsTop} isOverMap={isMapShown} />}
        {!isSearching && <ViewToggle isMapShown={isMapShown} onPress={() => setIsMapShown(!isMapShown)} />}
      </View>
      <PlaceSearchBar text={searchText} onChangeText={setSearchText} onSelect={showPlace} isOverMap={isMapShown}>
        <MoreFiltersButton matchCount={routes.length} isOverMap={isMapShown} />
      </PlaceSearchBar>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { flex: 1 },
});
