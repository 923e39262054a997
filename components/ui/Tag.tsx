import { StyleSheet, View } from 'react-native';

import { RADII, SPACING } from '@/constants/theme';
import { useFontScale } from '@/hooks/useFontScale';
import { useColors } from '@/hooks/useTheme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { TONE_COLORS, type Tone } from './tone';

interface TagProps {
  label: string;
  icon?: IconName;
  tone?: Tone;
}

export function Tag({ label, icon, tone = 'accent' }: TagProps) {
  const colors = useColors();
  const fontScale = useFontScale();
  const { foreground, background } = TONE_COLORS[tone];

  return (
    <View style={[styles.tag, { backgroundColor: colors[background] }]}>
      {icon && <Icon name={icon} size={12 * fontScale} color={foreground} />}
      <AppText variant="captionStrong" color={foreground} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: RADII.pill,
  },
  label: { flexShrink: 1 },
});
