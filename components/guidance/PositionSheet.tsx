import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { InfoRow } from '@/components/ui/InfoRow';
import { ModalSheet } from '@/components/ui/ModalSheet';
import { NoticeCard } from '@/components/ui/NoticeCard';
import { RowGroup } from '@/components/ui/RowGroup';
import { RADII, SPACING } from '@/constants/theme';
import { formatHeight } from '@/domain/format/units';
import { formatGridReference } from '@/domain/geo/nationalGrid';
import { MAX_ACCURACY_M } from '@/domain/guidance/fixQuality';
import { WEAK_SIGNAL_TIMEOUT_MS } from '@/domain/guidance/guidance';
import { formatFixAge, formatLatitudeLongitude, spellGridReference } from '@/domain/guidance/positionWording';
import type { LocationFix } from '@/domain/guidance/types';
import { useClockTime } from '@/hooks/useClockTime';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useLatestFix } from '@/hooks/useLatestFix';
import { createThemedStyles } from '@/hooks/useTheme';
import { useUnits } from '@/hooks/useUnits';

/** The walker's position, large enough to read out on an emergency call. */
export function PositionSheet({ onClose }: { onClose: () => void }) {
  const fix = useLatestFix((latestFix) => latestFix);

  return (
    <ModalSheet title="Your position" onClose={onClose}>
      {fix ? (
        <>
          <GridReferenceCard fix={fix} />
          <RowGroup>
            <FixQualityRow fix={fix} />
            <InfoRow
              icon="globe-outline"
              title={formatLatitudeLongitude(fix.point)}
              subtitle="Latitude and longitude"
            />
          </RowGroup>
        </>
      ) : (
        <NoticeCard
          icon="radio"
          tone="warning"
          title="No position yet"
          message="Move to open ground, away from walls and trees, and keep this page open."
        />
      )}
      <NoticeCard
        icon="call"
        tone="danger"
        title="In an emergency, call 999"
        message="Ask for the police, then Mountain Rescue, and read out the grid reference. Try even if no signal shows: 999 can use any network."
      />
    </ModalSheet>
  );
}

function GridReferenceCard({ fix }: { fix: LocationFix }) {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const gridReference = formatGridReference(fix.point, 6);
  if (!gridReference) return null;

  const spelling = spellGridReference(gridReference);

  return (
    <View accessible aria-label={`Grid reference: ${spelling}`} style={styles.card}>
      <AppText variant="captionStrong" color="textSecondary">
        OS grid reference
      </AppText>
      <AppText variant="display" allowFontScaling={false} selectable style={styles.reference}>
        {gridReference}
      </AppText>
      <AppText isCentered>{isLargeText ? spelling.replaceAll(', ', ',\n') : spelling}</AppText>
    </View>
  );
}

function FixQualityRow({ fix }: { fix: LocationFix }) {
  const units = useUnits();
  const ageMs = useClockTime(1000) - fix.timestampMs;
  const accuracyText = `Accurate to ${formatHeight(fix.accuracyM, units)}`;
  const ageText = `Updated ${formatFixAge(ageMs)}`;

  if (ageMs >= WEAK_SIGNAL_TIMEOUT_MS) {
    return (
      <InfoRow
        icon="warning"
        tone="warning"
        title={ageText}
        subtitle={`${accuracyText}. Say if you have moved since.`}
      />
    );
  }

  const isAccurate = fix.accuracyM <= MAX_ACCURACY_M;
  return (
    <InfoRow
      icon={isAccurate ? 'locate' : 'warning'}
      tone={isAccurate ? 'success' : 'warning'}
      title={accuracyText}
      subtitle={ageText}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xl,
    borderRadius: RADII.card,
    backgroundColor: colors.surfaceSecondary,
  },
  reference: { fontSize: 48, lineHeight: 58 },
}));
