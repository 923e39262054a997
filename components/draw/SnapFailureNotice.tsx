import { ScrollView, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { RADII, SHADOWS, SPACING } from '@/constants/theme';
import type { Draft } from '@/domain/routing/draft';
import { describeSnapFailure } from '@/domain/routing/draftWording';
import type { SnapFailure } from '@/domain/routing/routeSections';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { createThemedStyles } from '@/hooks/useTheme';
import { useUnits } from '@/hooks/useUnits';

/** Says why the last step did not snap. It scrolls when its parent is too short for it. */
export function SnapFailureNotice({ draft, failure }: { draft: Draft; failure: SnapFailure }) {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const { title, message } = describeSnapFailure(draft, failure, useUnits());

  return (
    <View style={styles.notice}>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        <View style={styles.heading}>
          {!isLargeText && <Icon name="alert-circle" size={18} color="warning" />}
          <AppText variant="bodyStrong" style={styles.title}>
            {title}
          </AppText>
        </View>
        <AppText variant="caption">{message}</AppText>
      </ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  notice: {
    flexShrink: 1,
    borderRadius: RADII.card,
    borderWidth: 1.5,
    borderColor: colors.warning,
    backgroundColor: colors.surface,
    boxShadow: SHADOWS.floating,
  },
  content: { gap: 2, padding: SPACING.md },
  heading: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  title: { flex: 1 },
}));
