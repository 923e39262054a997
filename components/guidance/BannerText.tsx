import type { ComponentProps } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { BANNER_COLORS } from '@/constants/bannerColors';

export function BannerText(props: Omit<ComponentProps<typeof AppText>, 'color' | 'style'>) {
  return <AppText style={styles.text} {...props} />;
}

const styles = StyleSheet.create({
  text: { flexShrink: 1, color: BANNER_COLORS.foreground },
});
