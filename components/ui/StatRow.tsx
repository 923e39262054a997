import { StyleSheet, View } from 'react-native';

import { SPACING, type ColorName } from '@/constants/theme';
import { useIsLargeText } from '@/hooks/useIsLargeText';

import { AppText } from './AppText';

interface Stat {
  label: string;
  value: string;
  unit?: string;
  color?: ColorName;
}

/** Headline figures in columns, which wrap at large text sizes. */
export function StatRow({ stats }: { stats: Stat[] }) {
  const isLargeText = useIsLargeText();

  return (
    <View style={styles.row}>
      {stats.map(({ label, value, unit, color }) => (
        <View key={label} accessible style={[styles.stat, !isLargeText && styles.equalWidthStat]}>
          <AppText variant="figure" color={color} isTabular>
            {value}
            {unit !== undefined && <AppText variant="label" color={color}>{` ${unit}`}</AppText>}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  stat: { flexGrow: 1, minWidth: '30%' },
  equalWidthStat: { flexBasis: 0 },
});
