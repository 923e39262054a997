import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { BANNER_COLORS, BANNER_TONE_COLORS } from '@/constants/bannerColors';
import { SCREEN_MARGIN, SPACING } from '@/constants/theme';
import { joinDetails } from '@/domain/format/text';
import { formatLength } from '@/domain/format/units';
import { getDistanceRemainingM } from '@/domain/guidance/guidance';
import { useActiveWalk } from '@/hooks/useActiveWalk';
import { useGuidanceStatus } from '@/hooks/useGuidanceStatus';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useOpenGuidance } from '@/hooks/useOpenGuidance';
import { useUnits } from '@/hooks/useUnits';

import { BannerText } from './BannerText';
import { StatusTile } from './StatusTile';

const VERTICAL_PADDING = 10;

/** The walk in progress, at the foot of another screen. It returns to the Guidance screen. */
export function ActiveWalkBar({ bottomInset = 0 }: { bottomInset?: number }) {
  const openGuidance = useOpenGuidance();
  const units = useUnits();
  const isLargeText = useIsLargeText();
  const status = useGuidanceStatus();
  const walk = useActiveWalk(({ route, indexedRoute, guidance }) => ({
    name: route.name,
    remainingText: `${formatLength(getDistanceRemainingM(indexedRoute, guidance), units)} to go`,
  }));

  if (!status || !walk) return null;

  const headline = joinDetails(status.title, status.kind === 'turn' && status.body);
  const summary = joinDetails(walk.remainingText, walk.name);
  // Large text shows only the first part of each line, and wraps it.
  const maxLineCount = isLargeText ? undefined : 1;

  return (
    <Touchable
      aria-label={`Return to guidance. ${headline}. ${summary}`}
      onPress={openGuidance}
      style={[
        styles.bar,
        { backgroundColor: BANNER_TONE_COLORS[status.tone], paddingBottom: Math.max(VERTICAL_PADDING, bottomInset) },
      ]}
    >
      <StatusTile status={status} size={38} />
      <View style={styles.texts}>
        <BannerText variant="bodyStrong" numberOfLines={maxLineCount} isTabular={status.kind === 'turn'}>
          {isLargeText ? status.title : headline}
        </BannerText>
        <BannerText variant="caption" numberOfLines={maxLineCount}>
          {isLargeText ? walk.remainingText : summary}
        </BannerText>
      </View>
      <Icon name="chevron-up" fixedColor={BANNER_COLORS.foreground} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: VERTICAL_PADDING,
  },
  texts: { flex: 1 },
});
