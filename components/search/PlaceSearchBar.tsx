import type { ReactNode } from 'react';
import { Keyboard, KeyboardAvoidingView, Pressable, View } from 'react-native';

import { useMapControlsTop } from '@/components/map/MapTopBar';
import { SearchField } from '@/components/ui/SearchField';
import { SCREEN_MARGIN, SPACING } from '@/constants/theme';
import type { Place } from '@/domain/search/types';
import { formatSelection } from '@/domain/walks/wording';
import { useAppStore } from '@/hooks/useAppStore';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useFindPlaces, usePlaceSearch } from '@/hooks/usePlaceSearch';
import { useSingleTap } from '@/hooks/useSingleTap';
import { createThemedStyles } from '@/hooks/useTheme';
import { MAX_QUERY_LENGTH } from '@/services/placeSearch';

import { SearchBarButton } from './SearchBarButton';
import { SEARCH_FAILURE_MESSAGE, SearchResults } from './SearchResults';

const FIELD_LABEL = 'Place, postcode or grid ref';

interface PlaceSearchBarProps {
  /** The text being typed; null while the search is closed, when the field names the searched or tapped point. */
  text: string | null;
  onChangeText: (text: string | null) => void;
  onSelect: (place: Place) => void;
  isOverMap: boolean;
  /** Shown beside the field while the search is closed. */
  children: ReactNode;
}

/** The search field at the top of its parent. While it is open, its results float over a scrim that fills the parent. */
export function PlaceSearchBar({ text, onChangeText, onSelect, isOverMap, children }: PlaceSearchBarProps) {
  const styles = useStyles();
  const findPlaces = useFindPlaces();
  const top = useMapControlsTop();
  const isLargeText = useIsLargeText();
  const scrimTapHandlers = useSingleTap(closeSearch);
  const selection = useAppStore('referencePoint', (state) => state.selection);
  const clearSelection = useAppStore('referencePoint', (state) => state.clearSelection);
  const query = text?.trim() ?? '';
  const result = usePlaceSearch(query);
  const isOpen = text !== null;

  function closeSearch(): void {
    Keyboard.dismiss();
    onChangeText(null);
  }

  function submitPlace(place: Place): void {
    closeSearch();
    onSelect(place);
  }

  // It searches again, because result can still be that of an earlier query.
  const { runAction: selectFirstPlace } = useAsyncAction(async () => {
    if (query === '') return closeSearch();

    const [place] = await findPlaces(query);
    if (place) submitPlace(place);
  }, SEARCH_FAILURE_MESSAGE);

  function clearSearch(): void {
    clearSelection();
    if (isOpen) onChangeText('');
  }

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.overlay}>
      {isOpen && <Pressable aria-hidden tabIndex={-1} {...scrimTapHandlers} style={styles.scrim} />}
      <View style={[styles.bar, { marginTop: top }]}>
        <View style={styles.field}>
          <SearchField
            aria-label={FIELD_LABEL}
            placeholder={isLargeText ? 'Search' : FIELD_LABEL}
            value={text ?? (selection ? formatSelection(selection, { isShort: isLargeText }) : '')}
            maxLength={MAX_QUERY_LENGTH}
            selectTextOnFocus={selection?.kind === 'place'}
            isFloating={isOverMap}
            onFocus={() => onChangeText(text ?? selection?.name ?? '')}
            onChangeText={onChangeText}
            onSubmitEditing={() => selectFirstPlace()}
            onClear={clearSearch}
          />
        </View>
        {isOpen ? <SearchBarButton label="Cancel" isFloating onPress={closeSearch} /> : children}
      </View>
      {isOpen && <SearchResults result={result} onSelect={submitPlace} />}
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  overlay: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
  scrim: { position: 'absolute', inset: 0, backgroundColor: colors.scrim },
  bar: { flexDirection: 'row', gap: SPACING.sm, marginHorizontal: SCREEN_MARGIN },
  field: { flex: 1 },
}));
