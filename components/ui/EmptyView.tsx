import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';
import { useIsLargeText } from '@/hooks/useIsLargeText';

import { CenteredMessage, type CenteredMessageProps } from './CenteredMessage';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { PillButton } from './PillButton';
import type { ButtonAction } from './TextButton';
import type { Tone } from './tone';

export interface EmptyViewProps extends CenteredMessageProps {
  icon: IconName;
  tone?: Tone;
  action?: ButtonAction;
}

/** An empty or failed state, with the next step. Its parent scrolls; EmptyScreen is the standalone form. */
export function EmptyView({ icon, title, message, tone, action }: EmptyViewProps) {
  const isLargeText = useIsLargeText();

  return (
    <View style={[styles.container, isLargeText && styles.wideContainer]}>
      <IconTile icon={icon} tone={tone} size={72} />
      <CenteredMessage title={title} message={message} />
      {action && <PillButton {...action} isCompact />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.xl, padding: SPACING.xxxl },
  wideContainer: { padding: SPACING.lg },
});
