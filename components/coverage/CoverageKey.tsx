import { StyleSheet, View } from 'react-native';

import { LineSwatch } from '@/components/map/LineSwatch';
import { AppText } from '@/components/ui/AppText';
import { MAP_COLORS, RADII, SHADOWS, SIZES, SPACING } from '@/constants/theme';

import { UNWALKED_DASHES } from './CoverageLines';

const ENTRIES = [
  { label: 'Walked', color: MAP_COLORS.route, widthPt: 4 },
  { label: 'Not yet', color: MAP_COLORS.muted, widthPt: 1.7, dashPattern: UNWALKED_DASHES },
];

/** Light in both colour schemes, so that its samples look as the lines do on the map. */
export function CoverageKey() {
  return (
    <View
      accessible
      role="img"
      aria-label="Key: walked paths are solid, and paths not yet walked are dashed"
      style={styles.key}
    >
      {ENTRIES.map(({ label, ...lineStyle }) => (
        <View key={label} style={styles.entry}>
          <LineSwatch {...lineStyle} />
          <AppText variant="captionStrong" style={styles.label}>
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  key: {
    minHeight: SIZES.touchTarget,
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    columnGap: SPACING.sm,
    paddingLeft: 10,
    paddingRight: 14,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.banner,
    backgroundColor: MAP_COLORS.casing,
    boxShadow: SHADOWS.floating,
  },
  entry: { flexDirection: 'row', alignItems: 'center', gap: 3 },
  label: { color: MAP_COLORS.text },
});
