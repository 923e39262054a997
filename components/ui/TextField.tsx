import { useState } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { FONTS, MAX_FONT_SCALE, RADII, SIZES, SPACING } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { createThemedStyles, useColors } from '@/hooks/useTheme';

import { AppText } from './AppText';

interface TextFieldProps extends Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> {
  label: string;
  errorMessage?: string | null;
}

export function TextField({ label, errorMessage, ...inputProps }: TextFieldProps) {
  const styles = useStyles();
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  const hasError = Boolean(errorMessage);
  useAnnouncement(errorMessage);

  return (
    <View style={styles.field}>
      <AppText variant="captionStrong" color="textSecondary" aria-hidden>
        {label}
      </AppText>
      <TextInput
        aria-label={label}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={colors.textSecondary}
        selectionColor={colors.accent}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[styles.input, isFocused && styles.focusedInput, hasError && styles.invalidInput]}
        {...inputProps}
      />
      {hasError && (
        <AppText variant="caption" color="danger" role="alert">
          {errorMessage}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: { gap: 6 },
  input: {
    minHeight: SIZES.mapButton,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.field,
    borderWidth: 2,
    borderColor: colors.surfaceSecondary,
    backgroundColor: colors.surfaceSecondary,
    color: colors.text,
    fontFamily: FONTS.medium,
    fontSize: 16,
  },
  focusedInput: { borderColor: colors.accent },
  invalidInput: { borderColor: colors.danger },
}));
