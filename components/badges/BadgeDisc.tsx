import type { ReactNode } from 'react';
import { Image, Text, View } from 'react-native';

import { BADGE_SHADOW, RIM_COLORS, ON_BADGE_COLORS, RIM_WIDTH_FRACTION, type ColorRamp } from '@/constants/badgeColors';
import { FONTS, RADII } from '@/constants/theme';
import { BADGE_ART_SIZES_PX, getBadgeArtPath } from '@/domain/park/paths';
import { useServices } from '@/hooks/useAppStore';
import { createThemedStyles } from '@/hooks/useTheme';

const PIXELS_PER_POINT = 3;
/** On a smaller badge the pill's text would be illegible. */
const MIN_LABELLED_SIZE_PT = 64;
const MIN_LABEL_FONT_SIZE_PT = 10;

export interface BadgeAppearance {
  isEarned: boolean;
  /** The diameter in points. */
  size: number;
  hasShadow?: boolean;
}

interface BadgeDiscProps extends BadgeAppearance {
  refId: string;
  ramp: ColorRamp;
  label: string;
  /** Drawn over the art and under the pill. */
  children?: ReactNode;
}

/** A badge's art and pill. Decorative: the text beside it carries the accessible name. */
export function BadgeDisc({ refId, ramp, label, isEarned, size, hasShadow, children }: BadgeDiscProps) {
  const styles = useStyles();
  const { parkData } = useServices();
  const artSize = size * PIXELS_PER_POINT <= BADGE_ART_SIZES_PX.small ? 'small' : 'large';
  const uri = parkData.getUri(getBadgeArtPath(refId, isEarned ? 'earned' : 'locked', artSize));

  const circle = { width: size, height: size, borderRadius: size / 2 };
  const fontSize = Math.max(MIN_LABEL_FONT_SIZE_PT, Math.round(size * 0.115));
  const pillShape = { bottom: -fontSize * 0.3, paddingHorizontal: fontSize * 0.65, borderWidth: fontSize * 0.14 };

  return (
    <View aria-hidden style={[styles.disc, circle, hasShadow && styles.shadow]}>
      <Image source={{ uri }} accessibilityIgnoresInvertColors style={[circle, !isEarned && styles.lockedArt]} />
      {!isEarned && <View style={[styles.lockedRim, circle, { borderWidth: (size / 2) * RIM_WIDTH_FRACTION }]} />}
      {children}
      {size >= MIN_LABELLED_SIZE_PT && (
        <View style={[styles.pill, pillShape, isEarned ? { backgroundColor: ramp[0] } : styles.lockedPill]}>
          <Text
            allowFontScaling={false}
            style={[
              styles.label,
              { fontSize, lineHeight: Math.round(fontSize * 1.4) },
              !isEarned && styles.lockedLabel,
            ]}
          >
            {label}
          </Text>
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  disc: { alignItems: 'center', backgroundColor: colors.surface },
  shadow: { boxShadow: BADGE_SHADOW },
  // Locked art runs from black to white, so blending it with the surface suits both colour schemes.
  lockedArt: { opacity: 0.36 },
  lockedRim: { position: 'absolute', borderColor: colors.sheetHandle },
  pill: { position: 'absolute', borderRadius: RADII.pill, borderColor: RIM_COLORS.base },
  lockedPill: { borderColor: colors.sheetHandle, backgroundColor: colors.surface },
  label: { color: ON_BADGE_COLORS.text, fontFamily: FONTS.bold },
  lockedLabel: { color: colors.textSecondary },
}));
