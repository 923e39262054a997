import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import type { Tone } from './tone';
import { Touchable } from './Touchable';

interface InfoRowProps {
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

export function InfoRow({ title, subtitle, icon, tone, leading, trailing, onPress }: InfoRowProps) {
  const content = (
    <>
      {icon ? <IconTile icon={icon} tone={tone} /> : leading}
      <View style={styles.texts}>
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

  if (!onPress) return <View style={styles.row}>{content}</View>;

  return (
    <Touchable onPress={() => onPress()} style={styles.row}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.md },
  texts: { flex: 1, gap: 1 },
});
