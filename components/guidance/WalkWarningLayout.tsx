import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useGuidanceStatus } from '@/hooks/useGuidanceStatus';

import { ActiveWalkBar } from './ActiveWalkBar';

/** Wraps a screen that has neither the banner nor the tab bar, so that a warning's haptic always has a visible cause. */
export function WalkWarningLayout({ children }: { children: ReactNode }) {
  return (
    <>
      <View style={styles.screen}>{children}</View>
      <WarningBar />
    </>
  );
}

function WarningBar() {
  const insets = useSafeAreaInsets();
  const tone = useGuidanceStatus()?.tone;

  return tone === 'danger' || tone === 'warning' ? <ActiveWalkBar bottomInset={insets.bottom} /> : null;
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden' },
});
