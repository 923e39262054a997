import { View } from 'react-native';

import { NoticeCard } from '@/components/ui/NoticeCard';
import { RADII, SCREEN_MARGIN, SHADOWS, SPACING } from '@/constants/theme';
import { formatDistance, type UnitSystem } from '@/domain/format/units';
import type { SnapFailure } from '@/domain/routing/routeSections';
import { SNAP_RADIUS_M } from '@/domain/routing/snapTolerances';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { createThemedStyles } from '@/hooks/useTheme';
import { useUnits } from '@/hooks/useUnits';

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
  top: number;
}

export function SnapFailureNotice({ failure, hasLine, top }: SnapFailureNoticeProps) {
  const styles = useStyles();
  const title = getFailureTitle(failure, useUnits());
  const message = hasLine
    ? 'The dashed leg is straight. Keep it if you can walk there, or undo.'
    : 'Your route starts off the paths. Undo and zoom in to start on one.';
  useAnnouncement(`${title}. ${message}`);

  return (
    <View style={[styles.notice, { top }]}>
      <NoticeCard icon="alert-circle" tone="warning" title={title} message={message} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  notice: {
    position: 'absolute',
    left: SCREEN_MARGIN,
    right: SCREEN_MARGIN,
    padding: SPACING.xs,
    borderRadius: RADII.banner,
    backgroundColor: colors.surface,
    boxShadow: SHADOWS.floating,
    pointerEvents: 'none',
  },
}));
