import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SCREEN_MARGIN, SPACING } from '@/constants/theme';
import { useIsScrolled } from '@/hooks/useIsScrolled';

import { TitleBar, type TitleBarProps } from './TitleBar';

/** A titled screen of sections. */
export function ScrollScreen({ children, ...titleProps }: TitleBarProps & { children: ReactNode }) {
  const insets = useSafeAreaInsets();
  const { isScrolled, onScroll } = useIsScrolled();

  return (
    <View style={styles.screen}>
      <TitleBar {...titleProps} isScrolled={isScrolled} />
      <ScrollView
        onScroll={onScroll}
        contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + SPACING.lg }]}
      >
        {children}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flexGrow: 1, gap: SPACING.xxl, paddingHorizontal: SCREEN_MARGIN, paddingTop: SPACING.sm },
});
