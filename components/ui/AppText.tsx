import { StyleSheet, Text, type TextProps } from 'react-native';

import { TYPOGRAPHY, type ColorName, type TextVariant } from '@/constants/theme';
import { useColors } from '@/hooks/useTheme';

export const MAX_FONT_SCALE = 2;

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
  /** Gives digits equal widths, so that a changing figure does not move. */
  isTabular?: boolean;
}

export function AppText({ variant = 'body', color = 'text', isCentered, isTabular, style, ...props }: AppTextProps) {
  const colors = useColors();

  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        TYPOGRAPHY[variant],
        { color: colors[color] },
        isCentered && styles.centered,
        isTabular && styles.tabular,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
  tabular: { fontVariant: ['tabular-nums'] },
});
