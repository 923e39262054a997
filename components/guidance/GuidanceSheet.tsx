import { View } from 'react-native';

import { useMapControlsTop } from '@/components/map/MapTopBar';
import { AppText } from '@/components/ui/AppText';
import { MapSheet } from '@/components/ui/MapSheet';
import { Section } from '@/components/ui/Section';
import type { WalkLine } from '@/domain/guidance/walkLine';
import { useActiveWalk } from '@/hooks/useActiveWalk';
import { useElevationProfile } from '@/hooks/useElevationProfile';

import { OVERLAY_HEIGHT } from './GuidanceMap';
import { RemainingSummary } from './RemainingSummary';
import { UpcomingTurnList } from './UpcomingTurnList';
import { WalkedStats } from './WalkedStats';
import { WalkOptions } from './WalkOptions';

/** The sheet's handle, and the space under the summary. */
const COLLAPSED_CHROME_HEIGHT = 34;
/** At the default text size, with no sunset warning. */
export const DEFAULT_COLLAPSED_HEIGHT = 138;

interface GuidanceSheetProps {
  walkLine: WalkLine;
  collapsedHeight: number;
  /** Reports the height that shows exactly the summary, which depends on the text size and the sunset warning. */
  onMeasureCollapsedHeight: (height: number) => void;
}

export function GuidanceSheet({ walkLine, collapsedHeight, onMeasureCollapsedHeight }: GuidanceSheetProps) {
  const { coordinates } = walkLine.line;
  const routeName = useActiveWalk(({ route }) => route.name);
  const profile = useElevationProfile(coordinates);
  // The open sheet stops below the banner, so that it never hides a warning.
  const topInset = useMapControlsTop() + OVERLAY_HEIGHT;

  return (
    <MapSheet collapsedHeight={collapsedHeight} topInset={topInset}>
      <View
        onLayout={({ nativeEvent }) => onMeasureCollapsedHeight(nativeEvent.layout.height + COLLAPSED_CHROME_HEIGHT)}
      >
        <RemainingSummary profile={profile} startPoint={coordinates[0]} />
      </View>
      <AppText variant="heading" role="heading">
        {routeName}
      </AppText>
      <WalkedStats profile={profile} />
      <Section title="Coming up">
        <UpcomingTurnList />
      </Section>
      <Section title="Options">
        <WalkOptions />
      </Section>
    </MapSheet>
  );
}
