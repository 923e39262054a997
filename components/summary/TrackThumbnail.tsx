import { View } from 'react-native';

import { RouteThumbnail } from '@/components/map/RouteThumbnail';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { SPACING } from '@/constants/theme';
import type { Coordinate } from '@/domain/geo/types';
import { createThemedStyles } from '@/hooks/useTheme';

interface TrackThumbnailProps {
  /** null while they load. */
  lines: Coordinate[][] | null;
  width: number;
  height: number;
  bottomInset?: number;
  /** Shown when there are no lines. */
  emptyMessage?: string;
}

export function TrackThumbnail({ lines, width, height, bottomInset, emptyMessage }: TrackThumbnailProps) {
  const styles = useStyles();
  if (lines && lines.length > 0) {
    return <RouteThumbnail lines={lines} width={width} height={height} bottomInset={bottomInset} />;
  }

  return (
    <View style={[styles.placeholder, { width, minHeight: height }]}>
      {lines && <Icon name="trail-sign-outline" size={32} color="textSecondary" />}
      {lines && emptyMessage !== undefined && (
        <AppText variant="caption" color="textSecondary" isCentered>
          {emptyMessage}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  placeholder: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    padding: SPACING.xxl,
    backgroundColor: colors.surfaceSecondary,
  },
}));
