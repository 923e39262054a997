import { AppText } from '@/components/ui/AppText';
import { MapSheet } from '@/components/ui/MapSheet';
import { SHEET_HANDLE_HEIGHT } from '@/components/ui/sheetStyles';
import { TitledSection } from '@/components/ui/TitledSection';
import { SPACING } from '@/constants/theme';
import type { WalkLine } from '@/domain/guidance/walkLine';
import { useActiveWalk } from '@/hooks/useActiveWalk';
import { useElevationProfile } from '@/hooks/useElevationProfile';

import { RemainingSummary } from './RemainingSummary';
import { UpcomingTurnList } from './UpcomingTurnList';
import { WalkedStats } from './WalkedStats';
import { WalkOptions } from './WalkOptions';

/** The sheet's handle, and the space under the summary. */
const COLLAPSED_CHROME_HEIGHT = SHEET_HANDLE_HEIGHT + SPACING.sm;

interface GuidanceSheetProps {
  walkLine: WalkLine;
  /** Where the open sheet stops: below the banner, so that it never hides a warning. */
  topInset: number;
  collapsedHeight: number;
  /** Reports the height that shows exactly the summary, which depends on the text size and the sunset warning. */
  onMeasureCollapsedHeight: (height: number) => void;
}

export function GuidanceSheet({ walkLine, topInset, collapsedHeight, onMeasureCollapsedHeight }: GuidanceSheetProps) {
  const { coordinates } = walkLine.line;
  const routeName = useActiveWalk(({ route }) => route.name);
  const profile = useElevationProfile(coordinates);

  return (
    <MapSheet collapsedHeight={collapsedHeight} topInset={topInset}>
      <RemainingSummary
        profile={profile}
        startPoint={coordinates[0]}
        onMeasureHeight={(height) => onMeasureCollapsedHeight(height + COLLAPSED_CHROME_HEIGHT)}
      />
      <AppText variant="heading" role="heading">
        {routeName}
      </AppText>
      <WalkedStats profile={profile} />
      <TitledSection title="Coming up">
        <UpcomingTurnList />
      </TitledSection>
      <TitledSection title="Options">
        <WalkOptions />
      </TitledSection>
    </MapSheet>
  );
}
