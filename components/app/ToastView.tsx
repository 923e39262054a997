import { useEffect } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { RADII, SHADOWS, SPACING } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useAppStore } from '@/hooks/useAppStore';
import { createThemedStyles } from '@/hooks/useTheme';

const TOAST_DURATION_MS = 4000;

const TOAST_ICONS = { info: 'information-circle', success: 'checkmark-circle', error: 'alert-circle' } as const;

export function ToastView() {
  const styles = useStyles();
  const { toast, hideToast } = useAppStore('toast', (state) => state);
  useAnnouncement(toast?.message);

  useEffect(() => {
    if (!toast) return;

    const timerId = setTimeout(hideToast, TOAST_DURATION_MS);
    return () => clearTimeout(timerId);
  }, [toast, hideToast]);

  if (!toast) return null;

  return (
    <View role="alert" style={styles.toast}>
      <Icon name={TOAST_ICONS[toast.kind]} color="surface" />
      <AppText variant="bodyStrong" color="surface" style={styles.message}>
        {toast.message}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  toast: {
    // Tall enough to cover a row of map buttons whole.
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.lg,
    borderRadius: RADII.card,
    backgroundColor: colors.text,
    boxShadow: SHADOWS.floating,
    pointerEvents: 'none',
  },
  message: { flex: 1 },
}));
