import { useImperativeHandle, useRef, type ReactElement, type Ref } from 'react';
import { FlatList, Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { SCREEN_MARGIN, SPACING } from '@/constants/theme';
import { clamp } from '@/domain/util/clamp';
import { useFontScale } from '@/hooks/useFontScale';
import { useScrollEdge } from '@/hooks/useScrollEdge';

const MAX_COLUMN_COUNT = 3;
const BADGE_SIZES = { narrowCell: 92, wideCell: 128 };
/** The default of 21 would render every badge again at each letter of a search. */
const RENDERED_SCREEN_COUNT = 5;

interface GridSection<Item> {
  title: string;
  items: Item[];
}

type GridRow<Item> = { key: string; section: GridSection<Item> } | { key: string; items: Item[] };

export interface BadgeGridHandle {
  scrollToTop(): void;
}

interface BadgeGridProps<Item> {
  ref?: Ref<BadgeGridHandle>;
  /** A section with no items is omitted. */
  sections: GridSection<Item>[];
  getKey: (item: Item) => string;
  /** The width of the longest line of a cell, at a font scale of 1. Larger text leaves room for fewer columns. */
  minCellWidth: number;
  renderCell: (item: Item, badgeSize: number) => ReactElement;
  header: ReactElement;
  emptyView?: ReactElement;
}

export function BadgeGrid<Item>(props: BadgeGridProps<Item>) {
  const { ref, sections, getKey, minCellWidth, renderCell, header, emptyView } = props;
  const gridWidth = useWindowDimensions().width - 2 * SCREEN_MARGIN;
  const columnCount = clamp(Math.floor(gridWidth / (minCellWidth * useFontScale())), 1, MAX_COLUMN_COUNT);
  const badgeSize = columnCount === MAX_COLUMN_COUNT ? BADGE_SIZES.narrowCell : BADGE_SIZES.wideCell;
  const scrollEdgeProps = useScrollEdge();
  const listRef = useRef<FlatList<GridRow<Item>>>(null);

  useImperativeHandle(
    ref,
    () => ({ scrollToTop: () => listRef.current?.scrollToOffset({ offset: 0, animated: false }) }),
    [],
  );

  const rows = sections
    .filter((section) => section.items.length > 0)
    .flatMap((section): GridRow<Item>[] => [
      { key: section.title, section },
      ...splitIntoRows(section.items, columnCount).map((items) => ({ key: getKey(items[0]), items })),
    ]);

  function renderCells(rowItems: Item[]): ReactElement {
    return (
      <View style={styles.row}>
        {rowItems.map((item) => (
          <View key={getKey(item)} style={{ width: gridWidth / columnCount }}>
            {renderCell(item, badgeSize)}
          </View>
        ))}
      </View>
    );
  }

  // A FlashList must be mounted again when its data shrinks, which would take the focus from the header's search field.
  return (
    <FlatList
      ref={listRef}
      data={rows}
      renderItem={({ item: row }) => ('section' in row ? <SectionHeading {...row.section} /> : renderCells(row.items))}
      windowSize={RENDERED_SCREEN_COUNT}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyView}
      automaticallyAdjustKeyboardInsets
      onScrollBeginDrag={Keyboard.dismiss}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      {...scrollEdgeProps}
    />
  );
}

function splitIntoRows<Item>(items: Item[], columnCount: number): Item[][] {
  return Array.from({ length: Math.ceil(items.length / columnCount) }, (_, rowIndex) =>
    items.slice(rowIndex * columnCount, (rowIndex + 1) * columnCount),
  );
}

function SectionHeading({ title, items }: GridSection<unknown>) {
  return (
    <View accessible role="heading" aria-label={`${title}, ${items.length}`} style={styles.heading}>
      <AppText variant="cardTitle">{title}</AppText>
      <AppText variant="label" color="textSecondary" isTabular>
        {items.length}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SCREEN_MARGIN, paddingTop: SPACING.xs, paddingBottom: SPACING.xxl },
  row: { flexDirection: 'row' },
  heading: {
    flexDirection: 'row',
    alignItems: 'baseline',
    gap: SPACING.sm,
    paddingTop: SPACING.lg,
    paddingBottom: SPACING.xs,
  },
});
