import { View } from 'react-native';
import Svg from 'react-native-svg';

import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import { KEY_BAND_INDEXES, REGION_RAMPS } from '@/constants/badgeColors';
import { FONTS, RADII, SPACING } from '@/constants/theme';
import type { EthelCounts } from '@/domain/badges/types';
import type { Region } from '@/domain/park/types';
import { useFontScale } from '@/hooks/useFontScale';
import { createThemedStyles, useIsDarkMode } from '@/hooks/useTheme';

import { getCenteredViewBox, ProgressArc } from '../ProgressArc';

const RING = { outerRadius: 26, width: 5 };
/** Above this text size, the four rings take two rows. */
const MAX_SINGLE_ROW_FONT_SCALE = 1.2;
/** Appended to a hex colour: 20% opacity. */
const TRACK_ALPHA = '33';
const SHORT_NAMES: Partial<Record<Region, string>> = { 'South West Peak': 'South West' };

interface RegionRingProps {
  region: Region;
  counts: EthelCounts;
  isSelected: boolean;
  onPress: () => void;
}

/** One region's progress, in the colour of its badges. It is also the region's filter. */
export function RegionRing({ region, counts: { earned, total }, isSelected, onPress }: RegionRingProps) {
  const styles = useStyles();
  const color = REGION_RAMPS[region][KEY_BAND_INDEXES[useIsDarkMode() ? 'dark' : 'light']];
  const fontScale = useFontScale();
  const diameter = 2 * RING.outerRadius * fontScale;
  const isHalfWidth = fontScale > MAX_SINGLE_ROW_FONT_SCALE;

  return (
    <Touchable
      role="checkbox"
      aria-label={`${region}, ${earned} of ${total}`}
      aria-checked={isSelected}
      accessibilityHint="Shows only this region"
      onPress={onPress}
      style={[styles.button, isHalfWidth && styles.halfWidthButton, isSelected && styles.selectedButton]}
    >
      <View style={styles.ring}>
        <Svg width={diameter} height={diameter} viewBox={getCenteredViewBox(RING.outerRadius)}>
          <ProgressArc fraction={1} color={`${color}${TRACK_ALPHA}`} {...RING} />
          <ProgressArc fraction={earned / Math.max(total, 1)} color={color} {...RING} />
        </Svg>
        <AppText variant="footnote" style={styles.count}>
          {earned}/{total}
        </AppText>
      </View>
      <AppText variant="footnote" color={isSelected ? 'accent' : 'textSecondary'} isCentered style={styles.name}>
        {SHORT_NAMES[region] ?? region}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    flexGrow: 1,
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: 2,
    paddingVertical: 6,
    borderRadius: RADII.tile,
  },
  halfWidthButton: { width: '50%' },
  selectedButton: { backgroundColor: colors.accentSubtle },
  ring: { alignItems: 'center', justifyContent: 'center' },
  count: { position: 'absolute', fontFamily: FONTS.bold, letterSpacing: -0.2 },
  name: { minWidth: 72, letterSpacing: -0.2 },
}));
