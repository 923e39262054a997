import { StyleSheet, Text, type TextProps } from 'react-native';

import { MAX_FONT_SCALE, TYPOGRAPHY, type ColorName, type TextVariant } from '@/constants/theme';
import { insertNonBreakingSpaces } from '@/domain/format/text';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useColors } from '@/hooks/useTheme';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
  /** Gives digits equal widths, so that a changing figure does not move. */
  isTabular?: boolean;
}

export function AppText(props: AppTextProps) {
  const { variant = 'body', color = 'text', isCentered, isTabular, style, children, ...textProps } = props;
  const colors = useColors();
  const hasShortLines = useIsLargeText() && typeof children === 'string';

  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      lineBreakStrategyIOS="standard"
      style={[
        TYPOGRAPHY[variant],
        { color: colors[color] },
        isCentered && styles.centered,
        isTabular && styles.tabular,
        style,
      ]}
      {...textProps}
    >
      {hasShortLines ? insertNonBreakingSpaces(children) : children}
    </Text>
  );
}

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
  tabular: { fontVariant: ['tabular-nums'] },
});
