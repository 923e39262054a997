import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { FONTS, RADII, SPACING } from '@/constants/theme';
import type { TabParamList } from '@/hooks/useAppNavigation';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { createThemedStyles } from '@/hooks/useTheme';

const TAB_ICONS = { Walks: 'map', Coverage: 'analytics', Badges: 'ribbon', Settings: 'settings' } as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const styles = useStyles();
  // Large labels fit only when each tab is as wide as its own label, so a bolder one would move the others.
  const isLargeText = useIsLargeText();

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: Math.max(insets.bottom - SPACING.sm, SPACING.sm) }]}>
      {state.routes.map(({ key, name }, index) => {
        const isSelected = index === state.index;
        const icon = TAB_ICONS[name as keyof TabParamList];
        const color = isSelected ? 'accent' : 'textSecondary';

        function selectTab(): void {
          navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
          navigation.navigate(name);
        }

        return (
          <Touchable
            key={key}
            role="tab"
            aria-label={name}
            aria-selected={isSelected}
            accessibilityShowsLargeContentViewer
            accessibilityLargeContentTitle={name}
            onPress={selectTab}
            style={[styles.tab, !isLargeText && styles.equalWidthTab]}
          >
            <View style={[styles.iconPill, isSelected && styles.selectedIconPill]}>
              <Icon name={isSelected ? icon : `${icon}-outline`} size={22} color={color} />
            </View>
            <AppText variant="footnote" color={color} style={isSelected && !isLargeText && styles.selectedLabel}>
              {name}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: { flexDirection: 'row', borderTopWidth: 1, borderTopColor: colors.border, backgroundColor: colors.surface },
  tab: { flexGrow: 1, alignItems: 'center', gap: 2, paddingTop: SPACING.sm },
  equalWidthTab: { flexBasis: 0 },
  iconPill: { width: 56, height: 30, alignItems: 'center', justifyContent: 'center', borderRadius: RADII.pill },
  selectedIconPill: { backgroundColor: colors.accentSubtle },
  selectedLabel: { fontFamily: FONTS.bold },
}));
