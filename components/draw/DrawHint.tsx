import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { RADII, SHADOWS, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/useTheme';

/** A text over the map, through which touches pass. */
export function DrawHint({ text, isConfirmation }: { text: string; isConfirmation?: boolean }) {
  const styles = useStyles();

  return (
    <View style={[styles.hint, isConfirmation && styles.confirmation]}>
      {isConfirmation && <Icon name="checkmark-circle" size={16} color="success" />}
      <AppText variant="captionStrong" color={isConfirmation ? 'success' : 'text'} isCentered style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  hint: {
    maxWidth: '100%',
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.card,
    backgroundColor: colors.surface,
    boxShadow: SHADOWS.floating,
    pointerEvents: 'none',
  },
  // Aligns it with the chip that it replaces, whose touch target is taller.
  confirmation: { marginVertical: SPACING.xs },
  text: { flexShrink: 1 },
}));
