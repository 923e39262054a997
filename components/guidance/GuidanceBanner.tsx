import { StyleSheet, View } from 'react-native';

import { BANNER_TONE_COLORS } from '@/constants/bannerColors';
import { RADII, SHADOWS, SPACING } from '@/constants/theme';
import { useGuidanceStatus } from '@/hooks/useGuidanceStatus';

import { BannerFooter } from './BannerFooter';
import { BannerText } from './BannerText';
import { StatusTile } from './StatusTile';

/** The screen's one banner slot. */
export function GuidanceBanner() {
  const status = useGuidanceStatus();
  if (!status) return null;

  const { kind, tone, title, body } = status;
  const isHeadline = kind === 'turn' || kind === 'offRoute';

  return (
    <View style={[styles.banner, { backgroundColor: BANNER_TONE_COLORS[tone] }]}>
      <View accessible role={tone === 'danger' ? 'alert' : 'summary'} style={styles.message}>
        <StatusTile status={status} size={62} />
        <View style={styles.texts}>
          <BannerText variant={isHeadline ? 'display' : 'heading'} isTabular={kind === 'turn'}>
            {title}
          </BannerText>
          <BannerText>{body}</BannerText>
        </View>
      </View>
      <BannerFooter kind={kind} />
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { borderRadius: RADII.banner, boxShadow: SHADOWS.floating },
  message: { flexDirection: 'row', alignItems: 'center', gap: 14, padding: SPACING.lg, paddingRight: SPACING.sm },
  texts: { flex: 1 },
});
