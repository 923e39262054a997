import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { RADII } from '@/constants/theme';
import type { Summit } from '@/domain/park/types';
import { createThemedStyles } from '@/hooks/useTheme';

import { EthelBadge } from './EthelBadge';

const BADGE_SIZE = 40;
const OVERLAP = 10;

interface EthelStackProps {
  summits: readonly Summit[];
  isEarned: boolean;
  /** With more summits than this, the last disc counts the rest. */
  maxCount: number;
}

/** A picture of small, overlapping badges. Its lettering has a fixed size, so the text beside it must give the count. */
export function EthelStack({ summits, isEarned, maxCount }: EthelStackProps) {
  const styles = useStyles();
  const shownSummits = summits.length > maxCount ? summits.slice(0, maxCount - 1) : summits;
  const hiddenCount = summits.length - shownSummits.length;

  return (
    <View aria-hidden style={styles.stack}>
      {shownSummits.map((summit) => (
        <View key={summit.id} style={styles.item}>
          <EthelBadge summit={summit} isEarned={isEarned} size={BADGE_SIZE} />
        </View>
      ))}
      {hiddenCount > 0 && (
        <View style={[styles.item, styles.remainder]}>
          <AppText variant="captionStrong" allowFontScaling={false}>{`+${hiddenCount}`}</AppText>
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  stack: { flexDirection: 'row', paddingRight: OVERLAP },
  item: { marginRight: -OVERLAP },
  remainder: {
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    borderWidth: 1.5,
    borderColor: colors.sheetHandle,
    backgroundColor: colors.surface,
  },
}));
