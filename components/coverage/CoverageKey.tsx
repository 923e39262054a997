import { StyleSheet, View } from 'react-native';

import { LineSwatch } from '@/components/map/LineSwatch';
import { AppText } from '@/components/ui/AppText';
import { MAP_COLORS, RADII, SHADOWS, SPACING } from '@/constants/theme';

import { UNWALKED_DASHES } from './CoverageLines';

/** Keeps the key on one line, so that it does not cover the map. */
const MAX_KEY_FONT_SCALE = 1.5;

const ENTRIES = [
  { label: 'Walked', color: MAP_COLORS.route, widthPt: 4 },
  { label: 'Not yet', color: MAP_COLORS.muted, widthPt: 1.7, dashPattern: UNWALKED_DASHES },
];

/** Light in both colour schemes, so that its samples look as the lines do on the map. */
export function CoverageKey() {
  return (
    <View accessible aria-label="Key: walked paths are solid, and paths not yet walked are dashed" style={styles.key}>
      {ENTRIES.map(({ label, ...lineStyle }) => (
        <View key={label} style={styles.entry}>
          <LineSwatch {...lineStyle} />
          <AppText variant="captionStrong" maxFontSizeMultiplier={MAX_KEY_FONT_SCALE} style={styles.label}>
            {label}
          </AppText>
        </View>
      ))}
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
  entry: { flexDirection: 'row', alignItems: 'center', gap: 3 },
  label: { color: MAP_COLORS.text },
});
