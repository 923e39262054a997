import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View, type LayoutChangeEvent } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

import { AppText } from '@/components/ui/AppText';
import { InfoRow } from '@/components/ui/InfoRow';
import { MapSheet } from '@/components/ui/MapSheet';
import { RowGroup } from '@/components/ui/RowGroup';
import { SPACING } from '@/constants/theme';
import { useIsLargeText } from '@/hooks/useIsLargeText';

export const SHEET_BADGE_SIZE = 128;
/** How much of the badge is above the sheet's top edge. */
export const BADGE_OVERHANG = 40;
export const BADGE_HANDLE_HEIGHT = SHEET_BADGE_SIZE - BADGE_OVERHANG + SPACING.md;

/** A longer title would wrap at the large size. */
const MAX_LARGE_TITLE_LENGTH = 18;

export type BadgeFact = ComponentProps<typeof InfoRow>;

export interface BadgeSheetContent {
  /** A badge of SHEET_BADGE_SIZE. */
  badge: ReactNode;
  title: string;
  subtitle: string;
  /** The walker's progress, under the subtitle. */
  status: ReactNode;
  /** The most important first, because the collapsed sheet shows only those that fit. */
  facts: BadgeFact[];
  children: ReactNode;
}

interface BadgeSheetProps extends BadgeSheetContent {
  collapsedHeight: number;
  /** Reports the height of the header and of each fact, by its title. */
  onBlockHeightChange: (title: string, height: number) => void;
}

/** The sheet of a badge's page, with the badge across its top edge. */
export function BadgeSheet(props: BadgeSheetProps) {
  const { badge, title, subtitle, status, facts, children, collapsedHeight, onBlockHeightChange } = props;
  const isTitleLarge = !useIsLargeText() && title.length <= MAX_LARGE_TITLE_LENGTH;
  const sheetTop = useSharedValue(useWindowDimensions().height);
  const badgePosition = useAnimatedStyle(() => ({ transform: [{ translateY: sheetTop.get() - BADGE_OVERHANG }] }));

  function createLayoutHandler(blockTitle: string) {
    return ({ nativeEvent: { layout } }: LayoutChangeEvent) => {
      // A screen that is under another reports no height.
      if (layout.height > 0) onBlockHeightChange(blockTitle, Math.round(layout.height));
    };
  }

  return (
    <>
      <MapSheet collapsedHeight={collapsedHeight} animatedPosition={sheetTop} handleStyle={styles.handle}>
        <RowGroup>
          <View onLayout={createLayoutHandler(title)} style={styles.header}>
            <AppText variant={isTitleLarge ? 'title' : 'heading'} role="heading" isCentered>
              {title}
            </AppText>
            <AppText variant="caption" color="textSecondary" isCentered style={styles.subtitle}>
              {subtitle}
            </AppText>
            {status}
          </View>
          {facts.map((fact) => (
            <InfoRow key={fact.title} {...fact} onLayout={createLayoutHandler(fact.title)} />
          ))}
        </RowGroup>
        {children}
      </MapSheet>
      <Animated.View style={[styles.badge, badgePosition]}>{badge}</Animated.View>
    </>
  );
}

const styles = StyleSheet.create({
  handle: { height: BADGE_HANDLE_HEIGHT },
  badge: { position: 'absolute', top: 0, alignSelf: 'center', pointerEvents: 'none' },
  header: { alignItems: 'center', paddingBottom: SPACING.md },
  subtitle: { marginTop: 2, marginBottom: SPACING.sm },
});
