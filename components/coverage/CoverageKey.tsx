import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { AppText } from '@/components/ui/AppText';
import { MAP_COLORS, RADII, SHADOWS, SPACING } from '@/constants/theme';

/** Light in both colour schemes, so that its samples look as the lines do on the map. */
export function CoverageKey() {
  return (
    <View accessible aria-label="Key: walked paths are solid, and paths not yet walked are dashed" style={styles.key}>
      <View style={styles.entry}>
        <Svg width={22} height={6}>
          <Line x1={2} y1={3} x2={20} y2={3} stroke={MAP_COLORS.route} strokeWidth={4} strokeLinecap="round" />
        </Svg>
        <AppText variant="captionStrong" style={styles.label}>
          Walked
        </AppText>
      </View>
      <View style={styles.entry}>
        <Svg width={22} height={6}>
          <Line x1={0} y1={3} x2={22} y2={3} stroke={MAP_COLORS.muted} strokeWidth={2} strokeDasharray="5.3 3" />
        </Svg>
        <AppText variant="captionStrong" style={styles.label}>
          Not yet
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  key: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.md,
    paddingHorizontal: 14,
    paddingVertical: 13,
    borderRadius: RADII.banner,
    backgroundColor: MAP_COLORS.casing,
    boxShadow: SHADOWS.floating,
  },
  entry: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  label: { color: MAP_COLORS.text },
});
