import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { WalkGainsRow } from '@/components/coverage/WalkGainsRow';
import { AppText } from '@/components/ui/AppText';
import { NoticeCard } from '@/components/ui/NoticeCard';
import { RowGroup } from '@/components/ui/RowGroup';
import type { BlockLayoutHandler } from '@/components/ui/useSheetBlocks';
import { SPACING } from '@/constants/theme';
import { insertNonBreakingSpaces } from '@/domain/format/text';
import type { ListedRoute } from '@/domain/walks/types';
import { formatRouteSummary } from '@/domain/walks/wording';

import { RouteStats } from '../RouteStats';
import { AboutSection } from './AboutSection';
import { ElevationProfile } from './ElevationProfile';
import { EthelsSection } from './EthelsSection';
import { FeaturesSection } from './FeaturesSection';
import { OwnRouteActions } from './OwnRouteActions';
import { ParkingRows } from './ParkingRows';

/** The blocks that the collapsed sheet can show, in order, with the heights assumed until they are measured. */
export const ESTIMATED_BLOCK_HEIGHTS = { summary: 214, actions: 0, gains: 63, firstCarPark: 63 };

interface RouteDetailsProps {
  route: ListedRoute;
  isReversed: boolean;
  onCursorChange: (fraction: number) => void;
  onBlockLayout: BlockLayoutHandler<keyof typeof ESTIMATED_BLOCK_HEIGHTS>;
}

/** The content of Walk Detail's sheet. Memoised, because the screen renders for each move of the profile's cursor. */
export const RouteDetails = memo(function RouteDetails(props: RouteDetailsProps) {
  const { route, isReversed, onCursorChange, onBlockLayout } = props;

  return (
    <>
      <View>
        <View style={styles.summary} onLayout={(event) => onBlockLayout('summary', event)}>
          <View>
            <AppText variant="heading" role="heading">
              {route.name}
            </AppText>
            <AppText variant="caption" color="textSecondary">
              {insertNonBreakingSpaces(formatRouteSummary(route, isReversed))}
            </AppText>
          </View>
          <RouteStats route={route} />
          <ElevationProfile route={route} onCursorChange={onCursorChange} />
        </View>
        {route.source !== 'bundled' && (
          <View style={styles.actions} onLayout={(event) => onBlockLayout('actions', event)}>
            <OwnRouteActions route={route} />
          </View>
        )}
        <RowGroup>
          <View onLayout={(event) => onBlockLayout('gains', event)}>
            <WalkGainsRow route={route} />
          </View>
          <ParkingRows route={route} onFirstRowLayout={(event) => onBlockLayout('firstCarPark', event)} />
        </RowGroup>
      </View>
      <AboutSection route={route} isReversed={isReversed} />
      <EthelsSection summitIds={route.summitIds} />
      <FeaturesSection route={route} />
      {route.source === 'bundled' && (
        <NoticeCard
          icon="information-circle"
          tone="neutral"
          title="Not checked on foot"
          message="This walk was worked out from map data. Paths and access can change, so always follow the signs on the ground."
        />
      )}
    </>
  );
});

const styles = StyleSheet.create({
  summary: { gap: SPACING.md, paddingBottom: SPACING.xs },
  actions: { paddingVertical: SPACING.sm },
});
