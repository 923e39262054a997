import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';

import { FilterChip } from '@/components/ui/FilterChip';
import { SCREEN_MARGIN, SIZES, SPACING } from '@/constants/theme';
import { useAppStore, useServices } from '@/hooks/useAppStore';
import { useFontScale } from '@/hooks/useFontScale';

/** The padding keeps the chips' shadows inside the scroll view, which clips them. */
export const FILTER_CHIPS_HEIGHT = SPACING.xs + SIZES.touchTarget + SPACING.sm;
/** The window width that fits all three chips with their icons, at the default text size. */
const MIN_WIDTH_WITH_ICONS = 390;

const CHIPS = [
  { filterName: 'passesPub', label: 'Passes pub', icon: 'beer-outline' },
  { filterName: 'nearNTParking', label: 'NT car park', icon: 'car-outline' },
  { filterName: 'nearNPParking', label: 'NP car park', icon: 'car-outline' },
] as const;

export function FilterChips({ top, isOverMap }: { top: number; isOverMap: boolean }) {
  const { haptics } = useServices();
  const { filters, updateFilters } = useAppStore('filters', (state) => state);
  const hasIcons = useWindowDimensions().width >= MIN_WIDTH_WITH_ICONS * useFontScale();

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      scrollsToTop={false}
      style={[styles.row, { top }]}
      contentContainerStyle={styles.content}
    >
      {CHIPS.map(({ filterName, label, icon }) => (
        <FilterChip
          key={filterName}
          label={label}
          icon={hasIcons ? icon : undefined}
          isSelected={filters[filterName]}
          isCompact
          isFloating={isOverMap}
          onPress={() => {
            haptics.playHaptic('selection');
            updateFilters({ [filterName]: !filters[filterName] });
          }}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { position: 'absolute', left: 0, right: 0 },
  content: { gap: SPACING.sm, paddingHorizontal: SCREEN_MARGIN, paddingTop: SPACING.xs, paddingBottom: SPACING.sm },
});
