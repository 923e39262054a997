import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { RADII, SIZES, SPACING } from '@/constants/theme';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useColors } from '@/hooks/useTheme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { BUTTON_COLORS } from './tone';
import { Touchable } from './Touchable';

interface PillButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof BUTTON_COLORS;
  /** Omitted at large text sizes, where the label needs its room. */
  icon?: IconName;
  isCompact?: boolean;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  isRepeatable?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function PillButton(props: PillButtonProps) {
  const { label, onPress, variant = 'primary', icon, isCompact, isDisabled, isBusy, isRepeatable, style } = props;
  const colors = useColors();
  const isLargeText = useIsLargeText();
  const { background, foreground } = BUTTON_COLORS[variant];

  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled}
      isRepeatable={isRepeatable}
      onPress={isBusy ? undefined : onPress}
      style={[styles.button, isCompact && styles.compactButton, { backgroundColor: colors[background] }, style]}
    >
      {isBusy && <ActivityIndicator color={colors[foreground]} />}
      {!isBusy && !isLargeText && icon && <Icon name={icon} size={18} color={foreground} />}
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
