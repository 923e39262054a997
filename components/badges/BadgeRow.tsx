import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { SPACING } from '@/constants/theme';

export const ROW_BADGE_SIZE = 84;

interface BadgeRowProps {
  /** A badge of ROW_BADGE_SIZE. */
  badge: ReactNode;
  title: string;
  subtitle: string;
  tag: ReactNode;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

/** A link to a badge's page. */
export function BadgeRow({ badge, title, subtitle, tag, onPress, style }: BadgeRowProps) {
  return (
    <Touchable onPress={() => onPress()} style={[styles.row, style]}>
      {badge}
      <View style={styles.texts}>
        <AppText variant="cardTitle">{title}</AppText>
        <AppText variant="caption" color="textSecondary" style={styles.subtitle}>
          {subtitle}
        </AppText>
        {tag}
      </View>
      <Icon name="chevron-forward" size={18} color="textSecondary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  texts: { flex: 1, alignItems: 'flex-start', marginLeft: SPACING.lg },
  subtitle: { marginTop: 1, marginBottom: SPACING.sm },
});
