import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { BANNER_COLORS, BANNER_TONE_COLORS } from '@/constants/bannerColors';
import { SCREEN_MARGIN, SPACING } from '@/constants/theme';
import { getDistanceRemainingM } from '@/domain/guidance/guidance';
import { formatDistanceRemaining } from '@/domain/guidance/instructionWording';
import { useActiveWalk } from '@/hooks/useActiveWalk';
import { useAppStore } from '@/hooks/useAppStore';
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
  const remainingText = useActiveWalk(({ indexedRoute, guidance }) =>
    formatDistanceRemaining(getDistanceRemainingM(indexedRoute, guidance), units),
  );
  const [height, setHeight] = useState(0);
  usePublishedHeight(status ? height : 0);

  if (!status) return null;

  const isTurn = status.kind === 'turn';
  const detail = status.jumpNotice ?? status.body;

  return (
    <Touchable
      aria-label={`Return to guidance. ${status.title}. ${detail}. ${remainingText}`}
      onPress={openGuidance}
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      style={[
        styles.bar,
        { backgroundColor: BANNER_TONE_COLORS[status.tone], paddingBottom: Math.max(VERTICAL_PADDING, bottomInset) },
      ]}
    >
      <StatusTile status={status} size={38} />
      <View style={styles.texts}>
        <View style={styles.headline}>
          <BannerText variant="cardTitle" isTabular={isTurn}>
            {status.title}
          </BannerText>
          {isTurn && !isLargeText && <BannerText variant="caption">{remainingText}</BannerText>}
        </View>
        <BannerText variant="caption">{detail}</BannerText>
      </View>
      <Icon name="chevron-up" fixedColor={BANNER_COLORS.foreground} />
    </Touchable>
  );
}

/** Every screen in the stack can have a bar, so only that of the focused screen publishes its height. */
function usePublishedHeight(height: number): void {
  const setHeight = useAppStore('walkBar', (state) => state.setHeight);

  useFocusEffect(
    useCallback(() => {
      setHeight(height);
      return () => setHeight(0);
    }, [height, setHeight]),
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
  headline: { flexDirection: 'row', alignItems: 'baseline', justifyContent: 'space-between' },
});
