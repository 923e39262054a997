import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  SafeAreaFrameContext,
  SafeAreaInsetsContext,
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';

import { findActiveAlert } from '@/domain/guidance/alerts';
import { useActiveWalk } from '@/hooks/useActiveWalk';
import { useAppStore } from '@/hooks/useAppStore';
import { useLocationProblem } from '@/hooks/useLocationProblem';

import { ActiveWalkBar } from './ActiveWalkBar';

/**
 * Wraps a screen that has neither the banner nor the tab bar, so that a warning's haptic always has a visible cause.
 * The bar covers the home indicator, so the screen's frame and safe area end above it.
 */
export function WalkWarningLayout({ children }: { children: ReactNode }) {
  const frame = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  const barHeight = useAppStore('walkBar', (state) => state.height);
  const alertKind = useActiveWalk(({ instruction }) => findActiveAlert(instruction));
  const hasWarning = useLocationProblem() !== null || alertKind !== null;

  return (
    <>
      <SafeAreaFrameContext value={hasWarning ? { ...frame, height: frame.height - barHeight } : frame}>
        <SafeAreaInsetsContext value={hasWarning ? { ...insets, bottom: 0 } : insets}>
          <View style={styles.screen}>{children}</View>
        </SafeAreaInsetsContext>
      </SafeAreaFrameContext>
      {hasWarning && <ActiveWalkBar bottomInset={insets.bottom} />}
    </>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden' },
});
