import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { SPACING } from '@/constants/theme';
import { useIsLargeText } from '@/hooks/useIsLargeText';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import type { Tone } from './tone';
import { Touchable } from './Touchable';

interface InfoRowProps extends Pick<ViewProps, 'onLayout'> {
  title: string;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
  /** Shown in place of the icon. */
  leading?: ReactNode;
  /** Defaults to a chevron when the row is pressable. */
  trailing?: ReactNode;
  onPress?: () => void;
}

export function InfoRow({ title, subtitle, icon, tone, leading, trailing, onPress, onLayout }: InfoRowProps) {
  const isLargeText = useIsLargeText();
  const rowStyle = [styles.row, isLargeText && styles.wrappingRow];

  const content = (
    <>
      {icon ? <IconTile icon={icon} tone={tone} style={styles.icon} /> : leading}
      <View style={isLargeText ? styles.wideTexts : styles.texts}>
        <AppText variant="bodyStrong">{title}</AppText>
        {subtitle !== undefined && (
          <AppText variant="caption" color="textSecondary">
            {subtitle}
          </AppText>
        )}
      </View>
      {trailing ?? (onPress && <Icon name="chevron-forward" size={18} color="textSecondary" />)}
    </>
  );

  if (!onPress) {
    return (
      <View onLayout={onLayout} style={rowStyle}>
        {content}
      </View>
    );
  }

  return (
    <Touchable onPress={onPress} onLayout={onLayout} style={rowStyle}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.md },
  icon: { alignSelf: 'flex-start' },
  texts: { flex: 1, gap: 1 },
  // A wide trailing view moves below the texts, which would otherwise be narrower than one word.
  wrappingRow: { flexWrap: 'wrap', justifyContent: 'flex-end', rowGap: SPACING.xs },
  wideTexts: { flexGrow: 1, flexBasis: '58%' },
});
