import { useState } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Dialog } from '@/components/ui/Dialog';
import { Icon } from '@/components/ui/Icon';
import { InfoRow } from '@/components/ui/InfoRow';
import { PillButton } from '@/components/ui/PillButton';
import { RowGroup } from '@/components/ui/RowGroup';
import { TitledSection } from '@/components/ui/TitledSection';
import { Touchable } from '@/components/ui/Touchable';
import { SIZES, SPACING } from '@/constants/theme';
import { listAscents } from '@/domain/badges/ascentHistory';
import { STATUS_LABELS } from '@/domain/badges/ethelWording';
import type { EthelEntry, LoggedAscent } from '@/domain/badges/types';
import { formatShortDate, formatLongDate } from '@/domain/format/time';
import { formatDistance } from '@/domain/format/units';
import { SUMMIT_RADIUS_M } from '@/domain/progress/summits';
import type { Ascent } from '@/domain/progress/types';
import { useAppStore } from '@/hooks/useAppStore';
import { useColors } from '@/hooks/useTheme';
import { useUnits } from '@/hooks/useUnits';

import { LogAscentSheet } from './LogAscentSheet';

interface AscentListProps {
  entry: EthelEntry;
  /** null while they load. */
  recordedAscents: Ascent[] | null;
}

export function AscentList({ entry, recordedAscents }: AscentListProps) {
  const { summit } = entry;
  const colors = useColors();
  const units = useUnits();
  const loggedAscents = useAppStore('loggedAscents', (state) => state.ascents);
  const [isLogging, setIsLogging] = useState(false);
  const ascents = listAscents(summit.id, recordedAscents ?? [], loggedAscents);
  // A walk in progress has earned the badge before its track is stored.
  const untrackedAscentDate = entry.status === 'earned' && recordedAscents?.length === 0 ? entry.climbedAt : null;

  return (
    <TitledSection title="Your ascents">
      <RowGroup>
        {recordedAscents === null && (
          <ActivityIndicator aria-label="Loading your ascents" color={colors.accent} style={styles.spinner} />
        )}
        {recordedAscents !== null && entry.status === 'unclimbed' && (
          <AppText variant="caption" color="textSecondary" style={styles.emptyText}>
            None yet. A walk that passes within {formatDistance(SUMMIT_RADIUS_M, units)} of the top counts, whether you
            record it here or in any app that saves to Apple Health.
          </AppText>
        )}
        {untrackedAscentDate && (
          <RecordedAscentRow date={untrackedAscentDate} source="The walk that earned the badge" />
        )}
        {ascents.map((ascent) =>
          ascent.kind === 'logged' ? (
            <LoggedAscentRow key={ascent.date} ascent={ascent} summitName={summit.name} />
          ) : (
            <RecordedAscentRow
              key={ascent.workoutId}
              date={ascent.climbedAt}
              source={`Recorded by ${ascent.sourceName}`}
            />
          ),
        )}
      </RowGroup>
      <PillButton
        label="Log an old ascent"
        icon="add"
        variant="secondary"
        isCompact
        onPress={() => setIsLogging(true)}
      />
      {isLogging && <LogAscentSheet summit={summit} onClose={() => setIsLogging(false)} />}
    </TitledSection>
  );
}

function RecordedAscentRow({ date, source }: { date: string; source: string }) {
  return <InfoRow icon="checkmark-circle" tone="success" title={formatLongDate(date)} subtitle={source} />;
}

function LoggedAscentRow({ ascent, summitName }: { ascent: LoggedAscent; summitName: string }) {
  const removeAscent = useAppStore('loggedAscents', (state) => state.removeAscent);
  const [isConfirming, setIsConfirming] = useState(false);
  const date = formatShortDate(ascent.date);

  return (
    <>
      <InfoRow
        icon="create"
        title={formatLongDate(ascent.date)}
        subtitle={STATUS_LABELS.logged}
        trailing={
          <Touchable
            aria-label={`Remove the ascent of ${date}`}
            onPress={() => setIsConfirming(true)}
            style={styles.removeButton}
          >
            <Icon name="trash-outline" color="textSecondary" />
          </Touchable>
        }
      />
      {isConfirming && (
        <Dialog
          icon="trash"
          title="Remove this ascent?"
          message={`${summitName} on ${date} will be taken off your log.`}
          confirmLabel="Remove"
          isDestructive
          onConfirm={() => removeAscent(ascent)}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  spinner: { padding: SPACING.md },
  removeButton: { width: SIZES.touchTarget, aspectRatio: 1, alignItems: 'flex-end', justifyContent: 'center' },
  emptyText: { marginBottom: SPACING.xs },
});
