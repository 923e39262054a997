import { StyleSheet, View } from 'react-native';

import { BANNER_TONE_COLORS } from '@/constants/bannerColors';
import { RADII, SHADOWS, SPACING } from '@/constants/theme';
import { useGuidanceStatus, type GuidanceStatus } from '@/hooks/useGuidanceStatus';
import { useIsLargeText } from '@/hooks/useIsLargeText';

import { BannerFooter } from './BannerFooter';
import { BannerText } from './BannerText';
import { StatusTile } from './StatusTile';

/** The kinds whose title is short enough for the largest type. */
const HEADLINE_KINDS: GuidanceStatus['kind'][] = ['turn', 'offRoute'];

/** The screen's one banner slot. */
export function GuidanceBanner({ onMeasureHeight }: { onMeasureHeight: (height: number) => void }) {
  const status = useGuidanceStatus();
  const isLargeText = useIsLargeText();
  if (!status) return null;

  return (
    <View
      onLayout={({ nativeEvent }) => onMeasureHeight(nativeEvent.layout.height)}
      style={[styles.banner, { backgroundColor: BANNER_TONE_COLORS[status.tone] }]}
    >
      <View accessible role={status.tone === 'danger' ? 'alert' : 'summary'}>
        {isLargeText ? <LargeTextMessage status={status} /> : <StandardTextMessage status={status} />}
      </View>
      <BannerFooter status={status} />
    </View>
  );
}

function StandardTextMessage({ status }: { status: GuidanceStatus }) {
  const { kind, title, body } = status;

  return (
    <View style={[styles.row, styles.message]}>
      <StatusTile status={status} size={62} />
      <View style={styles.texts}>
        <BannerText variant={HEADLINE_KINDS.includes(kind) ? 'display' : 'heading'} isTabular={kind === 'turn'}>
          {title}
        </BannerText>
        <BannerText>{body}</BannerText>
      </View>
    </View>
  );
}

/** Gives the body the banner's whole width, so that the walker's position stays in view on a small phone. */
function LargeTextMessage({ status }: { status: GuidanceStatus }) {
  const { kind, title, body } = status;

  return (
    <View style={styles.largeTextMessage}>
      <View style={styles.row}>
        <StatusTile status={status} size={44} />
        <BannerText variant={HEADLINE_KINDS.includes(kind) ? 'figure' : 'cardTitle'} isTabular={kind === 'turn'}>
          {title}
        </BannerText>
      </View>
      <BannerText>{body}</BannerText>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { borderRadius: RADII.banner, boxShadow: SHADOWS.floating },
  row: { flexDirection: 'row', alignItems: 'center', gap: 14 },
  message: { padding: SPACING.lg, paddingRight: SPACING.sm },
  largeTextMessage: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm },
  texts: { flex: 1 },
});
