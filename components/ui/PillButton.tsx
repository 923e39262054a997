import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { RADII, SIZES, SPACING, type ColorName } from '@/constants/theme';
import { useColors } from '@/hooks/useTheme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const VARIANT_COLORS = {
  primary: { background: 'accent', foreground: 'onAccent' },
  secondary: { background: 'surfaceSecondary', foreground: 'text' },
  subtle: { background: 'accentSubtle', foreground: 'accent' },
  destructive: { background: 'dangerSubtle', foreground: 'danger' },
  inverse: { background: 'text', foreground: 'surface' },
} satisfies Record<string, { background: ColorName; foreground: ColorName }>;

interface PillButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANT_COLORS;
  icon?: IconName;
  isCompact?: boolean;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function PillButton(props: PillButtonProps) {
  const { label, onPress, variant = 'primary', icon, isCompact, isDisabled, isBusy, style } = props;
  const colors = useColors();
  const { background, foreground } = VARIANT_COLORS[variant];

  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled}
      onPress={isBusy ? undefined : () => onPress()}
      style={[styles.button, isCompact && styles.compactButton, { backgroundColor: colors[background] }, style]}
    >
      {isBusy && <ActivityIndicator color={colors[foreground]} />}
      {!isBusy && icon && <Icon name={icon} size={18} color={foreground} />}
      <AppText variant={isCompact ? 'bodyStrong' : 'cardTitle'} color={foreground} isCentered style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: SIZES.primaryButton,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.pill,
  },
  compactButton: { minHeight: SIZES.touchTarget, paddingHorizontal: SPACING.xl },
  label: { flexShrink: 1 },
});
