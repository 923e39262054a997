import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { AppText } from '@/components/ui/AppText';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { MAP_COLORS, SPACING } from '@/constants/theme';
import type { RouteBadgeEntry } from '@/domain/badges/types';
import { formatLength } from '@/domain/format/units';
import { useUnits } from '@/hooks/useUnits';

import { MISSING_LINE_STYLE } from './RouteProgressMap';

const SWATCH_LINE = { x1: 4, y1: 4, x2: 23, y2: 4 };

/** The walked and missing lengths, which are also the key to the map. */
export function RouteProgressSummary({ entry: { route, fraction } }: { entry: RouteBadgeEntry }) {
  const units = useUnits();

  return (
    <View style={styles.summary}>
      <ProgressBar fraction={fraction} label="Walked" />
      <View style={styles.key}>
        <KeyItem
          label={`${formatLength(route.lengthM * fraction, units)} walked`}
          color={MAP_COLORS.route}
          widthPt={4}
        />
        <KeyItem label={`${formatLength(route.lengthM * (1 - fraction), units)} to go`} {...MISSING_LINE_STYLE} />
      </View>
    </View>
  );
}

interface KeyItemProps {
  label: string;
  color: string;
  widthPt: number;
  dashPattern?: number[];
}

function KeyItem({ label, color, widthPt, dashPattern }: KeyItemProps) {
  const dashLengthsPt = dashPattern?.map((length) => length * widthPt);

  return (
    <View style={styles.keyItem}>
      <Svg width={27} height={8}>
        <Line {...SWATCH_LINE} stroke={MAP_COLORS.casing} strokeWidth={8} strokeLinecap="round" />
        <Line {...SWATCH_LINE} stroke={color} strokeWidth={widthPt} strokeDasharray={dashLengthsPt} />
      </Svg>
      <AppText variant="captionStrong" isTabular>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: SPACING.sm, marginTop: SPACING.xs },
  key: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: SPACING.lg },
  keyItem: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
