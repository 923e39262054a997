import { useState } from 'react';
import { View } from 'react-native';

import { GuidanceMap } from '@/components/guidance/GuidanceMap';
import { GuidanceSheet } from '@/components/guidance/GuidanceSheet';
import { SummaryRedirect } from '@/components/guidance/SummaryRedirect';
import { useGuidanceLayout } from '@/components/guidance/useGuidanceLayout';
import { WalkControls } from '@/components/guidance/WalkControls';
import { EmptyScreen } from '@/components/ui/EmptyScreen';
import { useWalkLine } from '@/hooks/useActiveWalk';
import { useGoBack } from '@/hooks/useGoBack';
import { createThemedStyles } from '@/hooks/useTheme';

export function GuidanceScreen() {
  const styles = useStyles();
  const goBack = useGoBack();
  const walkLine = useWalkLine();
  const [wasOpenedWithWalk] = useState(walkLine !== null);
  const layout = useGuidanceLayout();

  if (!walkLine && wasOpenedWithWalk) return <SummaryRedirect />;
  if (!walkLine) {
    return <EmptyScreen icon="walk" title="No walk in progress" action={{ label: 'Back', onPress: goBack }} />;
  }

  return (
    <View style={styles.screen}>
      <View style={styles.mapArea}>
        <GuidanceMap
          walkLine={walkLine}
          topInset={layout.mapTopInset}
          bottomInset={layout.sheetHeight}
          onMeasureBannerHeight={layout.setBannerHeight}
          onMeasureOverlayHeight={layout.setOverlayHeight}
        />
        <GuidanceSheet
          walkLine={walkLine}
          topInset={layout.sheetTopInset}
          collapsedHeight={layout.sheetHeight}
          onMeasureCollapsedHeight={layout.setSheetHeight}
        />
      </View>
      <WalkControls />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.surface },
  mapArea: { flex: 1, overflow: 'hidden' },
}));
