import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { ReduceMotion, useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { RIM_COLORS, ON_BADGE_COLORS, REGION_RAMPS } from '@/constants/badgeColors';
import { RADII, SHADOWS, SPACING } from '@/constants/theme';
import { countEthels } from '@/domain/badges/ethelEntries';
import type { Summit } from '@/domain/park/types';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useAppStore, useServices } from '@/hooks/useAppStore';
import { useEthelEntries } from '@/hooks/useEthelEntries';
import { useIsLargeText } from '@/hooks/useIsLargeText';

import { EthelBadge } from './EthelBadge';

export const AWARD_DURATION_MS = 12_000;

const ENTRY_SPRING = { duration: 900, dampingRatio: 0.55, reduceMotion: ReduceMotion.System };

/** The badge earned a moment ago. Its time starts when it is on screen, so one earned with the phone locked is not missed. */
export function SummitAward({ summit }: { summit: Summit }) {
  const { clock } = useServices();
  const { earned, total } = countEthels(useEthelEntries());
  const dismissLiveAward = useAppStore('progress', (state) => state.dismissLiveAward);
  const isInForeground = useAppStore('position', (state) => state.isWatching);
  const isVisible = useIsFocused() && isInForeground;
  const isLargeText = useIsLargeText();
  const entryFraction = useSharedValue(0);

  const countText = earned === total ? `That’s all ${total} Ethels!` : `${earned} of ${total} Ethels`;
  const announcement = `Badge earned: ${summit.name}. ${countText}`;
  useAnnouncement(isVisible ? announcement : null);

  useEffect(() => {
    if (!isVisible) return;

    entryFraction.set(withSpring(1, ENTRY_SPRING));
    return clock.scheduleTimeout(dismissLiveAward, AWARD_DURATION_MS);
  }, [isVisible, entryFraction, clock, dismissLiveAward]);

  const badgeStyle = useAnimatedStyle(() => ({
    transform: [{ scale: 0.3 + 0.7 * entryFraction.get() }, { rotate: `${(entryFraction.get() - 1) * 90}deg` }],
  }));
  const haloStyle = useAnimatedStyle(() => ({
    opacity: Math.max(0, 1 - entryFraction.get()),
    transform: [{ scale: 0.8 + entryFraction.get() }],
  }));

  return (
    <Touchable
      aria-label={announcement}
      accessibilityHint="Dismisses this message"
      onPress={dismissLiveAward}
      style={[styles.card, { backgroundColor: REGION_RAMPS[summit.region][0] }]}
    >
      <View>
        <Animated.View style={[styles.halo, haloStyle]} />
        <Animated.View style={badgeStyle}>
          <EthelBadge summit={summit} isEarned size={isLargeText ? 56 : 76} />
        </Animated.View>
      </View>
      <View style={styles.texts}>
        <AppText variant="captionStrong" style={styles.overline}>
          Badge earned
        </AppText>
        <AppText variant={isLargeText ? 'cardTitle' : 'heading'} style={styles.name}>
          {summit.name}
        </AppText>
        <AppText variant="caption" style={styles.count}>
          {countText}
        </AppText>
      </View>
      <Icon name="close" fixedColor={ON_BADGE_COLORS.textSecondary} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.lg,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 14,
    borderRadius: RADII.banner,
    boxShadow: SHADOWS.floating,
    overflow: 'hidden',
  },
  halo: { position: 'absolute', inset: 0, borderRadius: RADII.pill, backgroundColor: RIM_COLORS.highlight },
  texts: { flex: 1 },
  overline: { color: RIM_COLORS.base },
  name: { color: ON_BADGE_COLORS.text },
  count: { color: ON_BADGE_COLORS.textSecondary },
});
