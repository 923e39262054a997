import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { RADII, SPACING } from '@/constants/theme';
import { formatHeight, formatLength } from '@/domain/format/units';
import { createThemedStyles } from '@/hooks/useTheme';
import { useUnits } from '@/hooks/useUnits';

/* The labels around a profile chart. VoiceOver skips them, because the chart's accessible value gives the figures. */

interface HeightAxisProps {
  heightsM: number[];
  getY: (heightM: number) => number;
  width: number;
}

/** A strip to the right of its parent. */
export function HeightAxis({ heightsM, getY, width }: HeightAxisProps) {
  const styles = useStyles();
  const units = useUnits();

  return (
    <View aria-hidden style={[styles.heightAxis, { width }]}>
      {heightsM.map((heightM) => (
        <AppText
          key={heightM}
          variant="footnote"
          color="textSecondary"
          style={[styles.heightLabel, { top: getY(heightM) }]}
        >
          {formatHeight(heightM, units)}
        </AppText>
      ))}
    </View>
  );
}

export function DistanceAxis({ lengthM }: { lengthM: number }) {
  const styles = useStyles();
  const labels = ['Start', formatLength(lengthM / 2, useUnits()), 'Finish'];

  return (
    <View aria-hidden style={[styles.row, styles.distanceAxis]}>
      {labels.map((label) => (
        <AppText key={label} variant="footnote" color="textSecondary">
          {label}
        </AppText>
      ))}
    </View>
  );
}

/** Replaces DistanceAxis, at the same height. It slides from the left edge at fraction 0 to the right edge at 1. */
export function CursorReadout({ text, fraction }: { text: string; fraction: number }) {
  const styles = useStyles();

  return (
    <View aria-hidden style={styles.row}>
      <View style={{ flexGrow: fraction }} />
      <View style={styles.readout}>
        <AppText variant="footnote" color="surface" isTabular>
          {text}
        </AppText>
      </View>
      <View style={{ flexGrow: 1 - fraction }} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  heightAxis: { position: 'absolute', top: 0, left: '100%' },
  heightLabel: { position: 'absolute', right: 0, transform: [{ translateY: '-50%' }] },
  row: { flexDirection: 'row' },
  distanceAxis: { justifyContent: 'space-between', paddingVertical: 2 },
  readout: {
    paddingHorizontal: SPACING.md,
    paddingVertical: 2,
    borderRadius: RADII.pill,
    backgroundColor: colors.text,
  },
}));
