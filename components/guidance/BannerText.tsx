import type { ComponentProps } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { BANNER_COLORS } from '@/constants/bannerColors';

/** Any larger and the banner would cover the walker's position on a small phone. */
const MAX_BANNER_FONT_SCALE = 1.4;

export function BannerText(props: Omit<ComponentProps<typeof AppText>, 'color' | 'style'>) {
  return <AppText maxFontSizeMultiplier={MAX_BANNER_FONT_SCALE} style={styles.text} {...props} />;
}

const styles = StyleSheet.create({
  text: { flexShrink: 1, color: BANNER_COLORS.foreground },
});
