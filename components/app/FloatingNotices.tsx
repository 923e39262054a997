import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SCREEN_MARGIN, SPACING } from '@/constants/theme';
import { useAppStore } from '@/hooks/useAppStore';

import { StorageNotice } from './StorageNotice';
import { ToastView } from './ToastView';

/** Clears the tab bar and a screen's main buttons. */
const BOTTOM_OFFSET_PT = 80;

/** Notices that can appear on any screen. They are at the foot, where they cannot hide an off-route warning. */
export function FloatingNotices() {
  const insets = useSafeAreaInsets();
  const walkBarHeight = useAppStore('walkBar', (state) => state.height);
  const bottom = Math.max(insets.bottom, SPACING.lg) + BOTTOM_OFFSET_PT + walkBarHeight;

  return (
    <View style={[styles.stack, { bottom }]}>
      <ToastView />
      <StorageNotice />
    </View>
  );
}

const styles = StyleSheet.create({
  stack: {
    position: 'absolute',
    left: SCREEN_MARGIN,
    right: SCREEN_MARGIN,
    gap: SPACING.sm,
    pointerEvents: 'box-none',
  },
});
