import { StyleSheet, View } from 'react-native';

import { LineSwatch, type LineStyle } from '@/components/map/LineSwatch';
import { AppText } from '@/components/ui/AppText';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { SPACING } from '@/constants/theme';
import type { RouteBadgeEntry } from '@/domain/badges/types';
import { formatLength } from '@/domain/format/units';
import { useUnits } from '@/hooks/useUnits';

import { MISSING_LINE_STYLE, WALKED_LINE_STYLE } from './RouteProgressLines';

/** A shorter remainder would be shown as 0.0 mi. */
const MIN_REMAINING_LENGTH_M = 100;

/** The walked and missing lengths, which are also the key to the map. */
export function RouteProgressSummary({ entry: { route, fraction } }: { entry: RouteBadgeEntry }) {
  const units = useUnits();
  const walkedLengthM = route.lengthM * fraction;
  const remainingLengthM = route.lengthM - walkedLengthM;

  return (
    <View style={styles.summary}>
      <ProgressBar fraction={fraction} label="Walked" />
      <View style={styles.key}>
        <KeyItem label={`${formatLength(walkedLengthM, units)} walked`} {...WALKED_LINE_STYLE} />
        {remainingLengthM >= MIN_REMAINING_LENGTH_M && (
          <KeyItem label={`${formatLength(remainingLengthM, units)} to go`} {...MISSING_LINE_STYLE} />
        )}
      </View>
    </View>
  );
}

function KeyItem({ label, ...lineStyle }: LineStyle & { label: string }) {
  return (
    <View style={styles.keyItem}>
      <LineSwatch {...lineStyle} />
      <AppText variant="captionStrong" isTabular>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { alignSelf: 'stretch', gap: SPACING.sm, marginTop: SPACING.md },
  key: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: SPACING.lg },
  keyItem: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
