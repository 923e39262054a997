import { FlashList } from '@shopify/flash-list';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { SCREEN_MARGIN, SPACING } from '@/constants/theme';

/** Above this text size, a third of the screen is too narrow for the longest names. */
const MAX_THREE_COLUMN_FONT_SCALE = 1.2;

interface GridSection<Item> {
  title: string;
  items: Item[];
}

type GridElement<Item> =
  { type: 'heading'; key: string; section: GridSection<Item> } | { type: 'cell'; key: string; item: Item };

interface BadgeGridProps<Item> {
  /** A section with no items is omitted. */
  sections: GridSection<Item>[];
  getKey: (item: Item) => string;
  renderCell: (item: Item) => ReactElement;
  header: ReactElement;
  emptyView?: ReactElement;
}

export function BadgeGrid<Item>({ sections, getKey, renderCell, header, emptyView }: BadgeGridProps<Item>) {
  const columnCount = useWindowDimensions().fontScale > MAX_THREE_COLUMN_FONT_SCALE ? 2 : 3;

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
      data={elements}
      numColumns={columnCount}
      keyExtractor={(element) => element.key}
      getItemType={(element) => element.type}
      overrideItemLayout={(layout, element) => {
        layout.span = element.type === 'heading' ? columnCount : 1;
      }}
      renderItem={({ item: element }) =>
        element.type === 'heading' ? <SectionHeading {...element.section} /> : renderCell(element.item)
      }
      ListHeaderComponent={header}
      ListEmptyComponent={emptyView}
      // Otherwise sorting scrolls to wherever the first visible badge has moved.
      maintainVisibleContentPosition={{ disabled: true }}
      automaticallyAdjustKeyboardInsets
      keyboardDismissMode="on-drag"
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
