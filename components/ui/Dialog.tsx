import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADII, SPACING } from '@/constants/theme';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { createThemedStyles } from '@/hooks/useTheme';

import { CenteredMessage, type CenteredMessageProps } from './CenteredMessage';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { PillButton } from './PillButton';
import { ScreenModal } from './ScreenModal';

/** Replaces the Modal's own animation, during which iOS cannot present another Modal or a system sheet. */
const ENTRY_ANIMATION = FadeIn.duration(180);

interface DialogProps extends CenteredMessageProps {
  icon?: IconName;
  confirmLabel: string;
  onConfirm: () => void;
  cancelLabel?: string;
  /** Without it, the dialog has one button. */
  onCancel?: () => void;
  isDestructive?: boolean;
  isBusy?: boolean;
  children?: ReactNode;
}

/** A modal question. It is visible while it is mounted. */
export function Dialog(props: DialogProps) {
  const { title, message, icon, confirmLabel, onConfirm, cancelLabel = 'Cancel', onCancel, isDestructive } = props;
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const padding = useIsLargeText() ? SPACING.lg : SPACING.xxl;
  const margins = { padding, paddingBottom: Math.max(insets.bottom, padding) };

  return (
    <ScreenModal onDismiss={onCancel ?? onConfirm}>
      <Animated.View entering={ENTRY_ANIMATION} style={styles.fill}>
        <KeyboardAvoidingView behavior="padding" style={[styles.scrim, { paddingTop: insets.top }]}>
          <ScrollView
            contentContainerStyle={[styles.scrollContent, margins]}
            keyboardShouldPersistTaps="handled"
            bounces={false}
          >
            <View style={[styles.card, { paddingHorizontal: padding }]}>
              <View style={styles.header}>
                {icon && <IconTile icon={icon} size={56} tone={isDestructive ? 'danger' : 'accent'} />}
                <CenteredMessage title={title} message={message} />
              </View>
              {props.children}
              <View style={styles.buttons}>
                <PillButton
                  label={confirmLabel}
                  variant={isDestructive ? 'destructive' : 'primary'}
                  isBusy={props.isBusy}
                  onPress={onConfirm}
                />
                {onCancel && (
                  <PillButton label={cancelLabel} variant="secondary" isDisabled={props.isBusy} onPress={onCancel} />
                )}
              </View>
            </View>
          </ScrollView>
        </KeyboardAvoidingView>
      </Animated.View>
    </ScreenModal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  fill: { flex: 1 },
  scrim: { flex: 1, backgroundColor: colors.scrim },
  scrollContent: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  card: {
    width: '100%',
    maxWidth: 345,
    gap: SPACING.xl,
    paddingVertical: SPACING.xxl,
    borderRadius: RADII.sheet,
    backgroundColor: colors.surface,
  },
  header: { alignItems: 'center', gap: SPACING.md },
  buttons: { gap: SPACING.sm },
}));
