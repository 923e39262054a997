import { StyleSheet, View } from 'react-native';

import { HealthNotice } from '@/components/health/HealthNotice';
import { RefreshButton } from '@/components/health/RefreshButton';
import { InfoRow } from '@/components/ui/InfoRow';
import { MapSheet } from '@/components/ui/MapSheet';
import { NoticeCard } from '@/components/ui/NoticeCard';
import { RowGroup } from '@/components/ui/RowGroup';
import { TitledSection } from '@/components/ui/TitledSection';
import { SHEET_HANDLE_HEIGHT } from '@/components/ui/sheetStyles';
import { SPACING } from '@/constants/theme';
import { formatDistance } from '@/domain/format/units';
import { RIGHT_OF_WAY_FRACTION } from '@/domain/progress/coverage';
import { MATCH_RADIUS_M } from '@/domain/progress/lineMatcher';
import type { Coverage } from '@/domain/progress/types';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useAppStore } from '@/hooks/useAppStore';
import { useUnits } from '@/hooks/useUnits';
import { selectHealthNoticeKind } from '@/store/health/healthNotice';

import { CoverageFigures } from './CoverageFigures';

/** The sheet's handle above the figures, and a margin below them. */
const SHEET_CHROME_HEIGHT = SHEET_HANDLE_HEIGHT + SPACING.md;

interface CoverageSheetProps {
  coverage: Coverage;
  collapsedHeight: number;
  /** Reports the collapsed height that would show the figures, any notice and the refresh button. */
  onPreferredHeightChange: (height: number) => void;
}

export function CoverageSheet({ coverage, collapsedHeight, onPreferredHeightChange }: CoverageSheetProps) {
  const navigation = useAppNavigation();
  const hasHealthNotice = useAppStore('health', (state) => selectHealthNoticeKind(state) !== null);

  return (
    <MapSheet collapsedHeight={collapsedHeight}>
      <View
        style={styles.overview}
        onLayout={({ nativeEvent: { layout } }) => {
          // A hidden tab reports no height.
          if (layout.height > 0) onPreferredHeightChange(layout.height + SHEET_CHROME_HEIGHT);
        }}
      >
        <HealthNotice />
        {!hasHealthNotice && coverage.all.walkedLengthM === 0 && (
          <NoticeCard
            icon="footsteps"
            title="No paths walked yet"
            message="Each footpath and bridleway turns purple once you have walked it."
            action={{ label: 'Find a walk', onPress: () => navigation.navigate('Tabs', { screen: 'Walks' }) }}
          />
        )}
        <CoverageFigures coverage={coverage} />
        <RefreshButton />
      </View>
      <CoverageRules />
    </MapSheet>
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
          title={`${RIGHT_OF_WAY_FRACTION * 100}% is enough`}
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
  overview: { gap: SPACING.md },
});
