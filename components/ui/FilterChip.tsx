import { View } from 'react-native';

import { RADII, SHADOWS, SIZES, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/useTheme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface FilterChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  icon?: IconName;
  role?: 'checkbox' | 'radio' | 'button';
  /** Adds the shadow that separates it from a map. */
  isFloating?: boolean;
  isCompact?: boolean;
}

export function FilterChip(props: FilterChipProps) {
  const { label, isSelected, onPress, icon, role = 'checkbox', isFloating, isCompact } = props;
  const styles = useStyles();
  const color = isSelected ? 'onAccent' : 'text';
  const displayedIcon = isSelected && role === 'checkbox' ? 'checkmark' : icon;

  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={onPress}
      style={styles.touchTarget}
    >
      <View
        style={[
          styles.chip,
          isCompact && styles.compactChip,
          isFloating && styles.floatingChip,
          isSelected && styles.selectedChip,
        ]}
      >
        {displayedIcon && <Icon name={displayedIcon} size={isCompact ? 15 : 16} color={color} />}
        <AppText variant={isCompact ? 'captionStrong' : 'label'} color={color}>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  touchTarget: { minHeight: SIZES.touchTarget, justifyContent: 'center' },
  chip: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  compactChip: { gap: SPACING.xs, paddingHorizontal: 10 },
  floatingChip: { borderColor: colors.surface, boxShadow: SHADOWS.floating },
  selectedChip: { borderColor: colors.accent, backgroundColor: colors.accent },
}));
