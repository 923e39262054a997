import { TextInput, View, type TextInputProps } from 'react-native';

import { FONTS, MAX_FONT_SCALE, RADII, SHADOWS, SIZES, SPACING } from '@/constants/theme';
import { createThemedStyles, useColors } from '@/hooks/useTheme';

import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface SearchFieldProps extends Omit<TextInputProps, 'style'> {
  value: string;
  /** Also the accessible name. */
  placeholder: string;
  onClear: () => void;
  /** Adds the shadow that separates it from a map. */
  isFloating?: boolean;
}

export function SearchField({ onClear, isFloating, ...inputProps }: SearchFieldProps) {
  const styles = useStyles();
  const colors = useColors();

  return (
    <View style={[styles.field, isFloating && styles.floatingField]}>
      <Icon name="search" color="textSecondary" />
      <TextInput
        role="searchbox"
        aria-label={inputProps.placeholder}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={colors.textSecondary}
        selectionColor={colors.accent}
        style={styles.input}
        {...inputProps}
      />
      {inputProps.value !== '' && (
        <Touchable aria-label="Clear search" onPress={onClear} style={styles.clearButton}>
          <Icon name="close-circle" color="textSecondary" />
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.lg,
    borderRadius: RADII.field,
    backgroundColor: colors.surface,
    boxShadow: SHADOWS.card,
  },
  floatingField: { boxShadow: SHADOWS.floating },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 50,
    paddingHorizontal: 10,
    color: colors.text,
    fontFamily: FONTS.regular,
    fontSize: 16,
  },
  clearButton: { width: SIZES.touchTarget, height: SIZES.touchTarget, alignItems: 'center', justifyContent: 'center' },
}));
