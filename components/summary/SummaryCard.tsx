import { useMemo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { EthelStack } from '@/components/badges/EthelStack';
import { HealthSaveRow } from '@/components/health/HealthSaveRow';
import { UnsavedWalkRow } from '@/components/health/UnsavedWalkRow';
import { MapAttribution } from '@/components/map/MapAttribution';
import { InfoRow } from '@/components/ui/InfoRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { StatRow } from '@/components/ui/StatRow';
import { SurfaceCard } from '@/components/ui/SurfaceCard';
import { SCREEN_MARGIN, SPACING } from '@/constants/theme';
import { formatList } from '@/domain/format/text';
import { getDurationMeasurement } from '@/domain/format/time';
import { formatLength, getHeightMeasurement, getLengthMeasurement } from '@/domain/format/units';
import type { Coordinate } from '@/domain/geo/types';
import type { SessionRecord } from '@/domain/guidance/types';
import { formatCoveragePercent } from '@/domain/progress/coverage';
import { getActiveDurationS, sumAscentM } from '@/domain/progress/sessionFigures';
import type { WalkGains } from '@/domain/progress/walkGains';
import { useAppStore } from '@/hooks/useAppStore';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useParkDataset } from '@/hooks/useParkDataset';
import { useSessionLines } from '@/hooks/useSessionLines';
import { useUnits } from '@/hooks/useUnits';
import { HEIGHT_GRID_DATASET } from '@/services/parkDatasets';
import { isUnsaved } from '@/store/health/healthRecords';

import { TrackThumbnail } from './TrackThumbnail';

const MAP_HEIGHT = 196;
/** With no new badge above it, the map is the main picture. */
const TALL_MAP_HEIGHT = 280;
const ATTRIBUTION_HEIGHT = 18;
const MAX_SHOWN_BADGE_COUNT = 3;

export function SummaryCard({ session, gains }: { session: SessionRecord; gains: WalkGains | null }) {
  const width = useWindowDimensions().width - 2 * SCREEN_MARGIN;
  const isLargeText = useIsLargeText();
  const lines = useSessionLines(session.id);
  const saveStatus = useAppStore('health', (state) => state.saveStatuses[session.id]);
  const hasTrack = lines?.length !== 0;

  return (
    <SurfaceCard padding="none">
      <View>
        <TrackThumbnail
          lines={lines}
          width={width}
          height={gains?.newBadges.length === 0 && hasTrack ? TALL_MAP_HEIGHT : MAP_HEIGHT}
          bottomInset={ATTRIBUTION_HEIGHT}
          emptyMessage="No track was recorded on the map. The walk may have been too short, or had no GPS signal."
        />
        {hasTrack && (
          <View style={styles.attribution}>
            <MapAttribution />
          </View>
        )}
      </View>
      <View style={styles.rows}>
        <RowGroup>
          <SessionStats session={session} lines={lines} />
          {gains && gains.repeatedSummitIds.length > 0 && <RepeatedSummitsRow summitIds={gains.repeatedSummitIds} />}
          {gains && hasTrack && <PathGainRow gains={gains} />}
          {!isUnsaved(saveStatus) && <HealthSaveRow isSaved={saveStatus === 'saved'} hasRoute={hasTrack} />}
          {isUnsaved(saveStatus) && isLargeText && <UnsavedWalkRow />}
        </RowGroup>
      </View>
    </SurfaceCard>
  );
}

function SessionStats({ session, lines }: { session: SessionRecord; lines: Coordinate[][] | null }) {
  const units = useUnits();
  const heightGrid = useParkDataset(HEIGHT_GRID_DATASET);
  const ascentM = useMemo(() => lines && heightGrid && sumAscentM(lines, heightGrid), [lines, heightGrid]);

  return (
    <View style={styles.stats}>
      <StatRow
        stats={[
          { label: 'Walked', ...getLengthMeasurement(session.distanceM, units) },
          { label: 'Ascent', ...(ascentM === null ? { value: '–' } : getHeightMeasurement(ascentM, units)) },
          { label: 'Time', ...getDurationMeasurement(getActiveDurationS(session)) },
        ]}
      />
    </View>
  );
}

function RepeatedSummitsRow({ summitIds }: { summitIds: readonly string[] }) {
  const summits = useAppStore('park', (state) => state.summits).filter(({ id }) => summitIds.includes(id));

  return (
    <InfoRow
      leading={<EthelStack summits={summits} isEarned maxCount={MAX_SHOWN_BADGE_COUNT} />}
      title="Climbed again"
      subtitle={formatList(summits.map(({ name }) => name))}
    />
  );
}

function PathGainRow({ gains: { gainedLengthM, coverageFraction } }: { gains: WalkGains }) {
  const units = useUnits();

  return (
    <InfoRow
      icon="analytics"
      title={gainedLengthM > 0 ? `${formatLength(gainedLengthM, units)} of new paths` : 'No new paths this time'}
      subtitle={`${formatCoveragePercent(coverageFraction)} of the park’s rights of way walked`}
    />
  );
}

const styles = StyleSheet.create({
  attribution: { position: 'absolute', left: SPACING.sm, bottom: SPACING.xs },
  rows: { paddingHorizontal: SPACING.lg },
  stats: { paddingVertical: SPACING.md },
});
