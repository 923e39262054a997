import type { ComponentProps, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { InfoRow } from '@/components/ui/InfoRow';
import { MapSheet } from '@/components/ui/MapSheet';
import { RowGroup } from '@/components/ui/RowGroup';
import { SHEET_MARGIN } from '@/components/ui/sheetStyles';
import type { BlockLayoutHandler } from '@/components/ui/useSheetBlocks';
import { RADII, SPACING } from '@/constants/theme';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { createThemedStyles } from '@/hooks/useTheme';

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
  /** Called for the header and for each fact, with its title. */
  onBlockLayout: BlockLayoutHandler;
}

/** A sheet with a badge across its top edge. The badge hides the grip, so a chevron shows that there is more. */
export function BadgeSheet(props: BadgeSheetProps) {
  const { badge, title, subtitle, status, facts, children, collapsedHeight, onBlockLayout } = props;
  const styles = useStyles();
  const isTitleLarge = !useIsLargeText() && title.length <= MAX_LARGE_TITLE_LENGTH;
  const sheetTop = useSharedValue(useWindowDimensions().height);
  const sheetIndex = useSharedValue(0);
  const edgePosition = useAnimatedStyle(() => ({ transform: [{ translateY: sheetTop.get() }] }));
  const chevronRotation = useAnimatedStyle(() => ({ transform: [{ rotate: `${sheetIndex.get() * 180}deg` }] }));

  return (
    <>
      <MapSheet
        collapsedHeight={collapsedHeight}
        animatedIndex={sheetIndex}
        animatedPosition={sheetTop}
        handleStyle={styles.handle}
      >
        <RowGroup>
          <View onLayout={(event) => onBlockLayout(title, event)} style={styles.header}>
            <AppText variant={isTitleLarge ? 'title' : 'heading'} role="heading" isCentered>
              {title}
            </AppText>
            <AppText variant="caption" color="textSecondary" isCentered style={styles.subtitle}>
              {subtitle}
            </AppText>
            {status}
          </View>
          {facts.map((fact) => (
            <InfoRow key={fact.title} {...fact} onLayout={(event) => onBlockLayout(fact.title, event)} />
          ))}
        </RowGroup>
        {children}
      </MapSheet>
      <Animated.View style={[styles.topEdge, edgePosition]}>
        {badge}
        <Animated.View style={[styles.chevron, chevronRotation]}>
          <Icon name="chevron-up" color="accent" />
        </Animated.View>
      </Animated.View>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  handle: { height: BADGE_HANDLE_HEIGHT },
  // Touches pass through to the sheet's handle.
  topEdge: { position: 'absolute', top: -BADGE_OVERHANG, insetInline: 0, alignItems: 'center', pointerEvents: 'none' },
  chevron: {
    position: 'absolute',
    top: BADGE_OVERHANG + SPACING.lg,
    right: SHEET_MARGIN,
    width: 36,
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: colors.surfaceSecondary,
  },
  header: { alignItems: 'center', paddingBottom: SPACING.md },
  subtitle: { marginTop: 2, marginBottom: SPACING.sm },
}));
