import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/useTheme';

import { SHEET_MARGIN } from './sheetStyles';

/** A screen's main buttons, in a row above the home indicator. */
export function ActionBar({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  return <View style={[styles.bar, { paddingBottom: Math.max(insets.bottom, SPACING.lg) }]}>{children}</View>;
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: SHEET_MARGIN,
    paddingTop: SPACING.md,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
