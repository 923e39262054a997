import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { SPACING } from '@/constants/theme';
import { useIsLargeText } from '@/hooks/useIsLargeText';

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
  const isLargeText = useIsLargeText();

  return (
    <Touchable onPress={onPress} style={style}>
      <View style={styles.row}>
        {badge}
        <View style={styles.texts}>
          <AppText variant="cardTitle">{title}</AppText>
          <AppText variant="caption" color="textSecondary">
            {subtitle}
          </AppText>
          {!isLargeText && <View style={styles.tag}>{tag}</View>}
        </View>
        <Icon name="chevron-forward" size={18} color="textSecondary" />
      </View>
      {isLargeText && <View style={styles.wideTag}>{tag}</View>}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  texts: { flex: 1, gap: 1, marginLeft: SPACING.lg },
  tag: { alignItems: 'flex-start', marginTop: SPACING.sm },
  wideTag: { alignItems: 'flex-start', marginTop: SPACING.md },
});
