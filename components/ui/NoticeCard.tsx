import { StyleSheet, View } from 'react-native';

import { RADII, SPACING } from '@/constants/theme';
import { useColors } from '@/hooks/useTheme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { TextButton, type ButtonAction } from './TextButton';
import { TONE_COLORS, type Tone } from './tone';

interface NoticeCardProps {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  action?: ButtonAction;
}

/** An inline prompt, warning or error. */
export function NoticeCard({ icon, title, message, tone = 'accent', action }: NoticeCardProps) {
  const colors = useColors();
  const { foreground, background } = TONE_COLORS[tone];

  return (
    <View style={[styles.card, action && styles.cardWithAction, { backgroundColor: colors[background] }]}>
      <Icon name={icon} color={foreground} />
      <View style={styles.content}>
        <AppText variant="bodyStrong">{title}</AppText>
        {message !== undefined && <AppText variant="caption">{message}</AppText>}
        {action && <TextButton {...action} color={foreground} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: SPACING.md, padding: SPACING.lg, borderRadius: RADII.card },
  cardWithAction: { paddingBottom: SPACING.xs },
  content: { flex: 1, alignItems: 'flex-start', gap: 2 },
});
