import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { BANNER_COLORS, BANNER_TONE_COLORS } from '@/constants/bannerColors';
import { SCREEN_MARGIN, SPACING } from '@/constants/theme';
import { joinDetails } from '@/domain/format/text';
import { formatLength } from '@/domain/format/units';
import { getDistanceRemainingM } from '@/domain/guidance/guidance';
import { useActiveWalk } from '@/hooks/useActiveWalk';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useGuidanceStatus } from '@/hooks/useGuidanceStatus';
import { useUnits } from '@/hooks/useUnits';

import { BannerText } from './BannerText';
import { StatusTile } from './StatusTile';

/** The walk in progress, above the tab bar. It returns to the Guidance screen. */
export function ActiveWalkBar() {
  const navigation = useAppNavigation();
  const units = useUnits();
  const status = useGuidanceStatus();
  const summary = useActiveWalk(({ route, indexedRoute, guidance }) =>
    joinDetails(`${formatLength(getDistanceRemainingM(indexedRoute, guidance), units)} to go`, route.name),
  );

  if (!status) return null;

  const headline = joinDetails(status.title, status.kind === 'turn' && status.body);

  return (
    <Touchable
      aria-label={`Return to guidance. ${headline}. ${summary}`}
      onPress={() => navigation.navigate('Guidance')}
      style={[styles.bar, { backgroundColor: BANNER_TONE_COLORS[status.tone] }]}
    >
      <StatusTile status={status} size={38} />
      <View style={styles.texts}>
        <BannerText variant="bodyStrong" numberOfLines={1} isTabular>
          {headline}
        </BannerText>
        <BannerText variant="caption" numberOfLines={1}>
          {summary}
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
    paddingVertical: 10,
  },
  texts: { flex: 1 },
});
