import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { HealthNotice } from '@/components/health/HealthNotice';
import { RefreshButton } from '@/components/health/RefreshButton';
import { InfoRow } from '@/components/ui/InfoRow';
import { MapSheet } from '@/components/ui/MapSheet';
import { NoticeCard } from '@/components/ui/NoticeCard';
import { RowGroup } from '@/components/ui/RowGroup';
import { SHEET_HANDLE_HEIGHT } from '@/components/ui/sheetStyles';
import { TitledSection } from '@/components/ui/TitledSection';
import { useSheetBlocks, type BlockLayoutHandler } from '@/components/ui/useSheetBlocks';
import { SPACING } from '@/constants/theme';
import { formatDistance } from '@/domain/format/units';
import { RIGHT_OF_WAY_FRACTION } from '@/domain/progress/coverage';
import { MATCH_RADIUS_M } from '@/domain/progress/lineMatcher';
import type { Coverage } from '@/domain/progress/types';
import { formatWholePercent } from '@/domain/progress/wording';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useAppStore } from '@/hooks/useAppStore';
import { useUnits } from '@/hooks/useUnits';
import { selectHealthNoticeKind } from '@/store/health/healthNotice';

import { CoverageFigures } from './CoverageFigures';

/** The collapsed sheet's greatest share of the screen's height. */
const MAX_SHEET_HEIGHT_RATIO = 0.45;
const ESTIMATED_BLOCK_HEIGHTS = { notice: 0, figures: 96, refresh: 92 };

export function useCoverageSheetBlocks() {
  return useSheetBlocks({
    estimatedHeights: ESTIMATED_BLOCK_HEIGHTS,
    handleHeight: SHEET_HANDLE_HEIGHT,
    maxHeight: useSafeAreaFrame().height * MAX_SHEET_HEIGHT_RATIO,
  });
}

interface CoverageSheetProps {
  coverage: Coverage;
  collapsedHeight: number;
  onBlockLayout: BlockLayoutHandler<keyof typeof ESTIMATED_BLOCK_HEIGHTS>;
}

export function CoverageSheet({ coverage, collapsedHeight, onBlockLayout }: CoverageSheetProps) {
  const hasHealthNotice = useAppStore('health', (state) => selectHealthNoticeKind(state) !== null);
  const hasEmptyNotice = !hasHealthNotice && coverage.all.walkedLengthM === 0;

  return (
    <MapSheet collapsedHeight={collapsedHeight}>
      <View>
        <View
          onLayout={(event) => onBlockLayout('notice', event)}
          style={(hasHealthNotice || hasEmptyNotice) && styles.block}
        >
          <HealthNotice />
          {hasEmptyNotice && <NoPathsNotice />}
        </View>
        <View onLayout={(event) => onBlockLayout('figures', event)} style={styles.block}>
          <CoverageFigures coverage={coverage} />
        </View>
        <View onLayout={(event) => onBlockLayout('refresh', event)}>
          <RefreshButton style={styles.block} />
        </View>
      </View>
      <CoverageRules />
    </MapSheet>
  );
}

function NoPathsNotice() {
  const navigation = useAppNavigation();

  return (
    <NoticeCard
      icon="footsteps"
      title="No paths walked yet"
      message="Each footpath and bridleway turns purple once you have walked it."
      action={{ label: 'Find a walk', onPress: () => navigation.navigate('Tabs', { screen: 'Walks' }) }}
    />
  );
}

function CoverageRules() {
  const radius = formatDistance(MATCH_RADIUS_M, useUnits());

  return (
    <TitledSection title="How coverage works">
      <RowGroup>
        <InfoRow
          icon="git-network"
          title="Junction to junction"
          subtitle="Each stretch of public footpath or bridleway inside the National Park counts whole. Tap one on the map to see how you are doing."
        />
        <InfoRow
          icon="checkmark-done"
          title={`${formatWholePercent(RIGHT_OF_WAY_FRACTION)} is enough`}
          subtitle={`Keep within ${radius} of a path, in either direction, over as many walks as you like.`}
        />
        <InfoRow
          icon="heart"
          title="Any app, on foot"
          subtitle="Walks, hikes and runs in Apple Health count if they have a route. Rides and drives don’t."
        />
      </RowGroup>
    </TitledSection>
  );
}

const styles = StyleSheet.create({
  block: { paddingBottom: SPACING.md },
});
