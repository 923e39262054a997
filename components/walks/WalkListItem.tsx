import { memo, useMemo } from 'react';
import { View } from 'react-native';

import { RouteThumbnail } from '@/components/map/RouteThumbnail';
import { AppText } from '@/components/ui/AppText';
import { Tag } from '@/components/ui/Tag';
import { Touchable } from '@/components/ui/Touchable';
import { RADII, SHADOWS, SPACING } from '@/constants/theme';
import { formatCount, joinDetails } from '@/domain/format/text';
import { getGrade } from '@/domain/walks/grade';
import type { ListedRoute } from '@/domain/walks/types';
import { formatBarrierCounts, formatEffort, formatShape, formatStartDistance } from '@/domain/walks/wording';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useNewSummits } from '@/hooks/useNewSummits';
import { createThemedStyles } from '@/hooks/useTheme';
import { useUnits } from '@/hooks/useUnits';

import { GRADE_TONES } from './gradeTones';

const THUMBNAIL_SIZE = { width: 100, height: 112 };

interface WalkListItemProps {
  route: ListedRoute;
  distanceToStartM?: number;
  /** Omits the card, for use on a sheet. */
  isFlat?: boolean;
  onPress: (route: ListedRoute) => void;
}

export const WalkListItem = memo(function WalkListItem({
  route,
  distanceToStartM,
  isFlat,
  onPress,
}: WalkListItemProps) {
  const styles = useStyles();
  const units = useUnits();
  const isLargeText = useIsLargeText();
  const newSummitCount = useNewSummits(route.summitIds).length;
  const lines = useMemo(() => [route.geometry.coordinates], [route.geometry]);
  const startDistance = distanceToStartM !== undefined && formatStartDistance(distanceToStartM, units);
  const grade = getGrade(route);
  const cardStyle = [styles.card, isLargeText && styles.textOnlyCard];

  return (
    <Touchable
      testID="walk-row"
      onPress={() => onPress(route)}
      style={[styles.row, isFlat ? styles.flatRow : cardStyle]}
    >
      {!isLargeText && <RouteThumbnail lines={lines} {...THUMBNAIL_SIZE} style={styles.thumbnail} />}
      <View style={styles.texts}>
        <AppText testID="walk-name" variant="cardTitle">
          {route.name}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {joinDetails(formatShape(route), startDistance)}
        </AppText>
        <AppText variant="label">{formatEffort(route, units)}</AppText>
        <AppText variant="caption" color="textSecondary">
          {formatBarrierCounts(route)}
        </AppText>
        <View style={styles.tags}>
          <Tag label={grade} tone={GRADE_TONES[grade]} />
          {newSummitCount > 0 && <Tag icon="triangle" label={formatCount(newSummitCount, 'new Ethel')} />}
          {route.source !== 'bundled' && <Tag icon="person" label="My route" tone="neutral" />}
        </View>
      </View>
    </Touchable>
  );
});

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  flatRow: { paddingVertical: SPACING.md },
  card: { padding: 10, borderRadius: RADII.card, backgroundColor: colors.surface, boxShadow: SHADOWS.card },
  textOnlyCard: { padding: SPACING.lg },
  thumbnail: { borderRadius: RADII.tile },
  texts: { flex: 1, gap: 1 },
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, marginTop: SPACING.xs },
}));
