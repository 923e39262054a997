import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { FONTS, RADII, SHADOWS, SPACING } from '@/constants/theme';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { createThemedStyles } from '@/hooks/useTheme';

/** The height of SearchField. */
export const SEARCH_BAR_HEIGHT = 50;

interface SearchBarButtonProps {
  icon?: IconName;
  /** The accessible name, which is shown when there is no icon. */
  label: string;
  badgeCount?: number;
  /** Adds the shadow that separates it from a map. */
  isFloating: boolean;
  onPress: () => void;
}

/** The button beside the search field. */
export function SearchBarButton({ icon, label, badgeCount = 0, isFloating, onPress }: SearchBarButtonProps) {
  const styles = useStyles();
  const isLargeText = useIsLargeText();

  return (
    <Touchable aria-label={label} onPress={onPress} style={[styles.button, isFloating && styles.floating]}>
      {icon ? (
        <Icon name={icon} size={22} />
      ) : (
        <AppText variant="bodyStrong" color="accent">
          {label}
        </AppText>
      )}
      {badgeCount > 0 && (
        <View style={[styles.badge, isLargeText && styles.largeBadge]}>
          <AppText variant="footnote" color="onAccent" isTabular style={styles.badgeText}>
            {badgeCount}
          </AppText>
        </View>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    minWidth: SEARCH_BAR_HEIGHT,
    height: SEARCH_BAR_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.field,
    backgroundColor: colors.surface,
    boxShadow: SHADOWS.card,
  },
  floating: { boxShadow: SHADOWS.floating },
  badge: {
    position: 'absolute',
    top: 0,
    right: 0,
    transform: [{ translateX: '25%' }, { translateY: '-25%' }],
    width: 21,
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: colors.accent,
  },
  largeBadge: { width: 30 },
  badgeText: { fontFamily: FONTS.bold },
}));
