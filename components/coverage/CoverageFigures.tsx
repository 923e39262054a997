import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { SPACING } from '@/constants/theme';
import { formatLength } from '@/domain/format/units';
import { formatCoveragePercent } from '@/domain/progress/coverage';
import type { Coverage } from '@/domain/progress/types';
import { useUnits } from '@/hooks/useUnits';

export function CoverageFigures({ coverage: { all, footpath, bridleway } }: { coverage: Coverage }) {
  const units = useUnits();
  const figures = [
    { value: formatLength(all.walkedLengthM, units), label: `of ${formatLength(all.totalLengthM, units)}` },
    { value: formatCoveragePercent(footpath.fraction), label: 'of footpaths' },
    { value: formatCoveragePercent(bridleway.fraction), label: 'of bridleways' },
  ];

  return (
    <View style={styles.container}>
      <View accessible role="heading" style={styles.row}>
        <AppText testID="coverage-percent" variant="display" isTabular>
          {formatCoveragePercent(all.fraction)}
        </AppText>
        <AppText variant="bodyStrong">of the park’s rights of way</AppText>
      </View>
      <ProgressBar fraction={all.fraction} label="Rights of way walked" />
      <View style={[styles.row, styles.figures]}>
        {figures.map(({ value, label }) => (
          <View key={label} accessible style={styles.figure}>
            <AppText variant="cardTitle" isTabular>
              {value}
            </AppText>
            <AppText variant="caption" color="textSecondary">
              {label}
            </AppText>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.sm },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: SPACING.sm },
  figures: { marginTop: SPACING.xs },
  figure: { flexGrow: 1, minWidth: '30%' },
});
