import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/ui/AppText';
import { MapSheet } from '@/components/ui/MapSheet';
import { SPACING } from '@/constants/theme';

export const SHEET_BADGE_SIZE = 128;

const COLLAPSED_HEIGHT_FRACTION = 0.43;
/** How much of the badge is above the sheet's top edge. */
const BADGE_OVERHANG = 40;
/** A longer title would wrap at the large size. */
const MAX_LARGE_TITLE_LENGTH = 20;

/** The insets of a map under a BadgeSheet. They include the badge, so that it covers neither the line nor the attribution. */
export function useBadgeSheetInsets(): { topInset: number; bottomInset: number } {
  const { height } = useWindowDimensions();

  return {
    topInset: useSafeAreaInsets().top,
    bottomInset: Math.round(height * COLLAPSED_HEIGHT_FRACTION) + BADGE_OVERHANG,
  };
}

interface BadgeSheetProps {
  /** A badge of SHEET_BADGE_SIZE. */
  badge: ReactNode;
  title: string;
  subtitle: string;
  tag: ReactNode;
  children: ReactNode;
}

/** The sheet of a badge's page, with the badge across its top edge. */
export function BadgeSheet({ badge, title, subtitle, tag, children }: BadgeSheetProps) {
  const { bottomInset } = useBadgeSheetInsets();
  const sheetTop = useSharedValue(useWindowDimensions().height);
  const badgePosition = useAnimatedStyle(() => ({ transform: [{ translateY: sheetTop.get() - BADGE_OVERHANG }] }));

  return (
    <>
      <MapSheet collapsedHeight={bottomInset - BADGE_OVERHANG} animatedPosition={sheetTop} handleStyle={styles.handle}>
        <View style={styles.header}>
          <AppText variant={title.length > MAX_LARGE_TITLE_LENGTH ? 'heading' : 'title'} role="heading" isCentered>
            {title}
          </AppText>
          <AppText variant="caption" color="textSecondary" isCentered style={styles.subtitle}>
            {subtitle}
          </AppText>
          {tag}
        </View>
        {children}
      </MapSheet>
      <Animated.View style={[styles.badge, badgePosition]}>{badge}</Animated.View>
    </>
  );
}

const styles = StyleSheet.create({
  handle: { height: SHEET_BADGE_SIZE - BADGE_OVERHANG + SPACING.md },
  badge: { position: 'absolute', top: 0, alignSelf: 'center', pointerEvents: 'none' },
  header: { alignItems: 'center', marginBottom: -SPACING.xs },
  subtitle: { marginTop: 2, marginBottom: SPACING.sm },
});
