import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { SurfaceCard } from '@/components/ui/SurfaceCard';
import { Tag } from '@/components/ui/Tag';
import { Touchable } from '@/components/ui/Touchable';
import { RADII, SPACING } from '@/constants/theme';
import { formatCount, joinDetails } from '@/domain/format/text';
import { formatHoursAndMinutes, formatLongDate } from '@/domain/format/time';
import { formatLength } from '@/domain/format/units';
import type { SessionRecord } from '@/domain/guidance/types';
import { listBadges } from '@/domain/progress/badges';
import { getActiveDurationS } from '@/domain/progress/sessionFigures';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useAppStore } from '@/hooks/useAppStore';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useSessionLines } from '@/hooks/useSessionLines';
import { useUnits } from '@/hooks/useUnits';
import { isUnsaved } from '@/store/health/healthRecords';

import { TrackThumbnail } from './TrackThumbnail';

const THUMBNAIL_SIZE = 92;

export function PastWalkRow({ session }: { session: SessionRecord }) {
  const navigation = useAppNavigation();
  const units = useUnits();
  const isLargeText = useIsLargeText();
  const saveStatus = useAppStore('health', (state) => state.saveStatuses[session.id]);
  const badgeCount = useAppStore(
    'progress',
    (state) => listBadges(state.badgesByRefId).filter((badge) => badge.sourceWorkoutId === session.id).length,
  );

  return (
    <Touchable onPress={() => navigation.navigate('Summary', { sessionId: session.id })}>
      <SurfaceCard style={[styles.card, !isLargeText && styles.cardWithThumbnail]}>
        {!isLargeText && <SessionThumbnail sessionId={session.id} />}
        <View style={styles.texts}>
          <AppText variant="cardTitle">{session.routeName}</AppText>
          <AppText variant="caption" color="textSecondary">
            {formatLongDate(session.startedAt)}
          </AppText>
          <AppText variant="label">
            {joinDetails(formatLength(session.distanceM, units), formatHoursAndMinutes(getActiveDurationS(session)))}
          </AppText>
          <View style={styles.tags}>
            {badgeCount > 0 && <Tag icon="ribbon" label={formatCount(badgeCount, 'badge')} />}
            {isUnsaved(saveStatus) && <Tag icon="heart-dislike" tone="warning" label="Not in Health" />}
          </View>
        </View>
      </SurfaceCard>
    </Touchable>
  );
}

function SessionThumbnail({ sessionId }: { sessionId: string }) {
  const lines = useSessionLines(sessionId);

  return (
    <View style={styles.thumbnail}>
      <TrackThumbnail lines={lines} width={THUMBNAIL_SIZE} height={THUMBNAIL_SIZE} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  cardWithThumbnail: { padding: 10 },
  thumbnail: { borderRadius: RADII.tile, overflow: 'hidden' },
  texts: { flex: 1, gap: 2 },
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs, marginTop: 2 },
});
