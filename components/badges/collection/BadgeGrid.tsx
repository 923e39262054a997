import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useImperativeHandle, useMemo, useRef, type ReactElement, type Ref } from 'react';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { SCREEN_MARGIN, SPACING } from '@/constants/theme';
import { clamp } from '@/domain/util/clamp';
import { useFontScale } from '@/hooks/useFontScale';

const MAX_COLUMN_COUNT = 3;
const BADGE_SIZES = { narrowCell: 92, wideCell: 128 };

interface GridSection<Item> {
  title: string;
  items: Item[];
}

type GridElement<Item> =
  { type: 'heading'; key: string; section: GridSection<Item> } | { type: 'cell'; key: string; item: Item };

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
  const listRef = useRef<FlashListRef<GridElement<Item>>>(null);

  useImperativeHandle(ref, () => ({ scrollToTop: () => listRef.current?.scrollToTop({ animated: false }) }), []);

  const elements = useMemo(
    () =>
      sections
        .filter((section) => section.items.length > 0)
        .flatMap((section): GridElement<Item>[] => [
          { type: 'heading', key: section.title, section },
          ...section.items.map((item) => ({ type: 'cell' as const, key: getKey(item), item })),
        ]),
    [sections, getKey],
  );

  return (
    <FlashList
      ref={listRef}
      data={elements}
      numColumns={columnCount}
      keyExtractor={(element) => element.key}
      getItemType={(element) => element.type}
      overrideItemLayout={(layout, element) => {
        layout.span = element.type === 'heading' ? columnCount : 1;
      }}
      renderItem={({ item: element }) =>
        element.type === 'heading' ? <SectionHeading {...element.section} /> : renderCell(element.item, badgeSize)
      }
      ListHeaderComponent={header}
      ListEmptyComponent={emptyView}
      // Otherwise sorting scrolls to wherever the first visible badge has moved.
      maintainVisibleContentPosition={{ disabled: true }}
      automaticallyAdjustKeyboardInsets
      onScrollBeginDrag={Keyboard.dismiss}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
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
  heading: {
    flexDirection: 'row',
    alignItems: 'baseline',
    gap: SPACING.sm,
    paddingTop: SPACING.lg,
    paddingBottom: SPACING.xs,
  },
});
