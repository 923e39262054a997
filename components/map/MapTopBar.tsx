import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { IconName } from '@/components/ui/Icon';
import { RoundButton } from '@/components/ui/RoundButton';
import { SCREEN_MARGIN, SPACING } from '@/constants/theme';
import { useGoBack } from '@/hooks/useGoBack';

/** The distance from the top of the screen to the first controls over a map. */
export function useMapControlsTop(): number {
  return Math.max(useSafeAreaInsets().top, SPACING.sm) + SPACING.xs;
}

interface MapTopBarProps {
  backIcon?: IconName;
  backLabel?: string;
  /** Shown at the right. */
  children?: ReactNode;
}

/** The back button of a full-screen map, and the controls opposite it. */
export function MapTopBar({ backIcon = 'chevron-back', backLabel = 'Back', children }: MapTopBarProps) {
  const goBack = useGoBack();
  const top = useMapControlsTop();

  return (
    <View style={[styles.bar, { top }]}>
      <RoundButton icon={backIcon} label={backLabel} onPress={goBack} />
      <View style={styles.controls}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    left: SCREEN_MARGIN,
    right: SCREEN_MARGIN,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    pointerEvents: 'box-none',
  },
  controls: { flex: 1, flexDirection: 'row', justifyContent: 'flex-end', gap: SPACING.md, pointerEvents: 'box-none' },
});
