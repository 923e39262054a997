import { StyleSheet, useColorScheme } from 'react-native';

import { DARK_COLORS, LIGHT_COLORS, type ThemeColors } from '@/constants/theme';

export function useIsDarkMode(): boolean {
  return useColorScheme() === 'dark';
}

export function useColors(): ThemeColors {
  return useIsDarkMode() ? DARK_COLORS : LIGHT_COLORS;
}

/** Creates a style sheet for each colour scheme, and returns the hook that selects the current one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (colors: ThemeColors) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(createStyles(LIGHT_COLORS));
  const darkStyles = StyleSheet.create(createStyles(DARK_COLORS));

  return function useStyles() {
    return useIsDarkMode() ? darkStyles : lightStyles;
  };
}
