import { ActivityIndicator } from 'react-native';

import { RADII, SHADOWS, SIZES } from '@/constants/theme';
import { createThemedStyles, useColors } from '@/hooks/useTheme';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface RoundButtonProps {
  icon: IconName;
  /** The accessible name. */
  label: string;
  onPress: () => void;
  /** 'floating' is for use over a map, 'flat' for use on a sheet or card. */
  variant?: 'floating' | 'flat';
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  isRepeatable?: boolean;
}

export function RoundButton(props: RoundButtonProps) {
  const { icon, label, onPress, variant = 'floating', isDisabled, isBusy, isRepeatable } = props;
  const styles = useStyles();
  const colors = useColors();
  const color = variant === 'floating' ? 'accent' : 'text';

  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      aria-busy={isBusy}
      isRepeatable={isRepeatable}
      onPress={isBusy ? undefined : onPress}
      style={[styles.button, styles[variant]]}
    >
      {isBusy ? <ActivityIndicator color={colors[color]} /> : <Icon name={icon} size={24} color={color} />}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: { aspectRatio: 1, alignItems: 'center', justifyContent: 'center', borderRadius: RADII.pill },
  floating: { width: SIZES.mapButton, backgroundColor: colors.surface, boxShadow: SHADOWS.floating },
  flat: { width: SIZES.primaryButton, backgroundColor: colors.surfaceSecondary },
}));
