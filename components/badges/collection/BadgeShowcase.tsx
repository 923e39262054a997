import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { AppText } from '@/components/ui/AppText';
import { RIM_COLORS, ON_BADGE_COLORS, type ColorRamp } from '@/constants/badgeColors';
import { RADII, SPACING } from '@/constants/theme';
import type { Wording } from '@/domain/badges/types';

import type { BadgeAppearance } from '../BadgeDisc';

/** By distance from the middle of the row. */
const BADGE_SIZES = [104, 80, 56];
const BACKDROP_RADIUS = 220;
const BACKDROP_CENTER = { cx: BACKDROP_RADIUS, cy: BACKDROP_RADIUS };
const GLOW_RADII = [215, 175, 135, 95];
const RAY_COUNT = 24;

interface BadgeShowcaseProps<Item> extends Wording {
  /** Three or five, from left to right. The middle one is the largest. */
  items: Item[];
  renderBadge: (item: Item, appearance: BadgeAppearance) => ReactElement;
  ramp: ColorRamp;
  isCelebration?: boolean;
}

/** A dark card with a row of badges in full colour. */
export function BadgeShowcase<Item>({
  title,
  message,
  items,
  renderBadge,
  ramp,
  isCelebration,
}: BadgeShowcaseProps<Item>) {
  const middleIndex = Math.floor(items.length / 2);

  return (
    <View style={[styles.card, isCelebration && styles.celebrationCard, { backgroundColor: ramp[0] }]}>
      <View style={styles.backdrop}>
        <Svg width={2 * BACKDROP_RADIUS} height={2 * BACKDROP_RADIUS}>
          {GLOW_RADII.map((radius) => (
            <Circle key={radius} {...BACKDROP_CENTER} r={radius} fill={ramp[3]} opacity={0.16} />
          ))}
          {isCelebration && GLOW_RADII.map((radius) => <GoldRays key={radius} length={radius} />)}
        </Svg>
      </View>
      <View style={styles.badges}>
        {items.map((item, index) => {
          const size = BADGE_SIZES[Math.abs(index - middleIndex)];

          return (
            <View key={index} style={[styles.badge, { zIndex: size }]}>
              {renderBadge(item, { size, isEarned: true, hasShadow: true })}
            </View>
          );
        })}
      </View>
      <AppText
        variant="heading"
        role="heading"
        isCentered
        style={isCelebration ? styles.celebrationTitle : styles.title}
      >
        {title}
      </AppText>
      <AppText variant="caption" isCentered style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

/** A dashed stroke as wide as its circle's diameter, so that each dash is a sector. */
function GoldRays({ length }: { length: number }) {
  const dashLength = (Math.PI * length) / (2 * RAY_COUNT);

  return (
    <Circle
      {...BACKDROP_CENTER}
      r={length / 2}
      fill="none"
      stroke={RIM_COLORS.base}
      strokeWidth={length}
      strokeDasharray={[dashLength, dashLength]}
      opacity={0.055}
    />
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: SPACING.xs, padding: SPACING.xl, borderRadius: RADII.card, overflow: 'hidden' },
  celebrationCard: { borderWidth: 2, borderColor: RIM_COLORS.base },
  backdrop: { position: 'absolute', top: SPACING.xl + BADGE_SIZES[0] / 2 - BACKDROP_RADIUS },
  badges: { flexDirection: 'row', alignItems: 'center', marginBottom: SPACING.md },
  badge: { marginHorizontal: -7 },
  title: { color: ON_BADGE_COLORS.text },
  celebrationTitle: { color: RIM_COLORS.highlight },
  message: { color: ON_BADGE_COLORS.textSecondary },
});
