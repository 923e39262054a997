import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { SPACING } from '@/constants/theme';
import { joinDetails } from '@/domain/format/text';
import { formatLength, getLengthMeasurement } from '@/domain/format/units';
import { formatCoveragePercent } from '@/domain/progress/coverage';
import type { Coverage } from '@/domain/progress/types';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useUnits } from '@/hooks/useUnits';

export function CoverageFigures({ coverage: { all, footpath, bridleway } }: { coverage: Coverage }) {
  const units = useUnits();
  const isLargeText = useIsLargeText();
  const details = [
    `${getLengthMeasurement(all.walkedLengthM, units).value} of ${formatLength(all.totalLengthM, units)}`,
    `footpaths ${formatCoveragePercent(footpath.fraction)}`,
    `bridleways ${formatCoveragePercent(bridleway.fraction)}`,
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
      <AppText variant="caption" color="textSecondary">
        {isLargeText ? details.join('\n') : joinDetails(...details)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.sm },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: SPACING.sm },
});
