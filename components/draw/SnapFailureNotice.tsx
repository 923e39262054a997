import { View } from 'react-native';

import { useMapControlsTop } from '@/components/map/MapTopBar';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { RADII, SCREEN_MARGIN, SHADOWS, SIZES, SPACING } from '@/constants/theme';
import { formatDistance, type UnitSystem } from '@/domain/format/units';
import type { SnapFailure } from '@/domain/routing/routeSections';
import { SNAP_RADIUS_M } from '@/domain/routing/snapTolerances';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { createThemedStyles } from '@/hooks/useTheme';
import { useUnits } from '@/hooks/useUnits';

import { MAX_HINT_FONT_SCALE } from './DrawHint';

function getFailureTitle(failure: SnapFailure, units: UnitSystem): string {
  const titles: Record<SnapFailure, string> = {
    noPath: `No path within ${formatDistance(SNAP_RADIUS_M, units)}`,
    noConnection: 'These paths don’t join up',
    detour: 'The path goes a very long way round',
  };

  return titles[failure];
}

interface SnapFailureNoticeProps {
  failure: SnapFailure;
  /** False while the route is only its start. */
  hasLine: boolean;
}

/** Says why the last step did not snap. It sits beside the Close button, to cover as little of the map as it can. */
export function SnapFailureNotice({ failure, hasLine }: SnapFailureNoticeProps) {
  const styles = useStyles();
  const top = useMapControlsTop();
  const title = getFailureTitle(failure, useUnits());
  const message = hasLine
    ? 'The dashed leg is straight. Keep it if you can walk there, or undo.'
    : 'Your route starts off the paths. Undo and zoom in to start on one.';
  useAnnouncement(`${title}. ${message}`);

  return (
    <View style={[styles.notice, { top }]}>
      <View style={styles.heading}>
        <Icon name="alert-circle" size={18} color="warning" />
        <AppText variant="bodyStrong" maxFontSizeMultiplier={MAX_HINT_FONT_SCALE} style={styles.title}>
          {title}
        </AppText>
      </View>
      <AppText variant="caption" maxFontSizeMultiplier={MAX_HINT_FONT_SCALE}>
        {message}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  notice: {
    position: 'absolute',
    left: SCREEN_MARGIN + SIZES.mapButton + SPACING.md,
    right: SCREEN_MARGIN,
    gap: 2,
    padding: SPACING.md,
    borderRadius: RADII.card,
    borderWidth: 1.5,
    borderColor: colors.warning,
    backgroundColor: colors.surface,
    boxShadow: SHADOWS.floating,
    pointerEvents: 'none',
  },
  heading: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  title: { flex: 1 },
}));
