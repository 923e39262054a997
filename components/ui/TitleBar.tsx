import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADII, SCREEN_MARGIN, SHADOWS, SIZES, SPACING } from '@/constants/theme';
import { useGoBack } from '@/hooks/useGoBack';
import { createThemedStyles } from '@/hooks/useTheme';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

export interface TitleBarProps {
  title: string;
  hasBackButton?: boolean;
}

/** The title of a screen that has no map, below the status bar. */
export function TitleBar({ title, hasBackButton }: TitleBarProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const goBack = useGoBack();

  return (
    <View style={[styles.header, { paddingTop: insets.top + SPACING.sm }]}>
      {hasBackButton && (
        <Touchable aria-label="Back" onPress={goBack} style={styles.backButton}>
          <Icon name="chevron-back" size={22} color="accent" />
        </Touchable>
      )}
      <AppText variant={hasBackButton ? 'heading' : 'title'} role="heading" style={styles.title}>
        {title}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SCREEN_MARGIN,
    paddingBottom: SPACING.sm,
  },
  backButton: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: colors.surface,
    boxShadow: SHADOWS.card,
  },
  title: { flex: 1 },
}));
