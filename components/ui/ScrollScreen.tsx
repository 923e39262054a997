import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SCREEN_MARGIN, SPACING } from '@/constants/theme';
import { useScrollEdge } from '@/hooks/useScrollEdge';

import { TitleBar, type TitleBarProps } from './TitleBar';

/** A titled screen of sections. */
export function ScrollScreen({ children, ...titleProps }: TitleBarProps & { children: ReactNode }) {
  const insets = useSafeAreaInsets();
  const scrollEdgeProps = useScrollEdge();

  return (
    <View style={styles.screen}>
      <TitleBar {...titleProps} />
      <ScrollView
        {...scrollEdgeProps}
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
