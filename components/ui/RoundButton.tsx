import { RADII, SHADOWS, SIZES } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/useTheme';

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
}

export function RoundButton({ icon, label, onPress, variant = 'floating', isDisabled }: RoundButtonProps) {
  const styles = useStyles();

  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, styles[variant]]}
    >
      <Icon name={icon} size={24} color={variant === 'floating' ? 'accent' : 'text'} />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: { aspectRatio: 1, alignItems: 'center', justifyContent: 'center', borderRadius: RADII.pill },
  floating: { width: SIZES.mapButton, backgroundColor: colors.surface, boxShadow: SHADOWS.floating },
  flat: { width: SIZES.primaryButton, backgroundColor: colors.surfaceSecondary },
}));
