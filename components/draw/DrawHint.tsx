import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { RADII, SHADOWS, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/useTheme';

/** Any larger, and a hint or notice would hide the map that it explains. */
export const MAX_HINT_FONT_SCALE = 1.3;

export function DrawHint({ text }: { text: string }) {
  const styles = useStyles();

  return (
    <View style={styles.hint}>
      <AppText variant="label" maxFontSizeMultiplier={MAX_HINT_FONT_SCALE} isCentered>
        {text}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  hint: {
    flexShrink: 1,
    paddingHorizontal: 14,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.card,
    backgroundColor: colors.surface,
    boxShadow: SHADOWS.floating,
    pointerEvents: 'none',
  },
}));
