import { View } from 'react-native';

import { RADII } from '@/constants/theme';
import { createThemedStyles, useColors } from '@/hooks/useTheme';

const BAR_HEIGHT = 8;

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  /** The accessible name. */
  label: string;
  fillColor?: string;
}

export function ProgressBar({ fraction, label, fillColor }: ProgressBarProps) {
  const styles = useStyles();
  const colors = useColors();
  const percent = Math.round(fraction * 100);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      {fraction > 0 && (
        <View style={[styles.fill, { width: `${percent}%`, backgroundColor: fillColor ?? colors.accent }]} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { height: BAR_HEIGHT, borderRadius: RADII.pill, backgroundColor: colors.controlTrack, overflow: 'hidden' },
  fill: { height: BAR_HEIGHT, minWidth: BAR_HEIGHT, borderRadius: RADII.pill },
}));
