import { useEffect, useRef, useState } from 'react';
import { Keyboard, KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { MapTopBar } from '@/components/map/MapTopBar';
import { ActionBar } from '@/components/ui/ActionBar';
import { AppText } from '@/components/ui/AppText';
import { PillButton } from '@/components/ui/PillButton';
import { useSheetStyles } from '@/components/ui/sheetStyles';
import { RouteMap } from '@/components/walks/detail/RouteMap';
import { RouteStats } from '@/components/walks/RouteStats';
import { RADII, SPACING } from '@/constants/theme';
import { formatImportSummary } from '@/domain/walks/wording';
import { useAppStore } from '@/hooks/useAppStore';
import { useRouteNameForm } from '@/hooks/useRouteNameForm';
import { createThemedStyles } from '@/hooks/useTheme';
import type { GpxPreview } from '@/store/gpxImportStore';

import { GpxPartChooser } from './GpxPartChooser';
import { RouteNameField } from './RouteNameField';

/** The panel's greatest share of the window's height. Beyond it, the panel scrolls. */
const MAX_PANEL_HEIGHT_RATIO = 0.54;

interface GpxPreviewViewProps {
  preview: GpxPreview;
  onSaved: (routeId: string) => void;
}

export function GpxPreviewView({ preview, onSaved }: GpxPreviewViewProps) {
  const styles = useStyles();
  const sheetStyles = useSheetStyles();
  const maxPanelHeight = useSafeAreaFrame().height * MAX_PANEL_HEIGHT_RATIO;
  const saveRoute = useAppStore('userRoutes', (state) => state.saveRoute);
  const panelRef = useRef<ScrollView>(null);
  const [headingBottom, setHeadingBottom] = useState(0);
  const { options, selectedIndex, analysis } = preview;
  const { name: suggestedName, line } = options[selectedIndex];
  const hasGaps = options[0].line.offPathRanges.length > 0;

  const form = useRouteNameForm(suggestedName, async (name) => {
    const route = await saveRoute({ name, source: 'gpx', line });
    onSaved(route.id);
  });

  // With large text on a small phone, the keyboard leaves room for the heading or the name field, but not for both.
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () =>
      panelRef.current?.scrollTo({ y: headingBottom }),
    );

    return () => subscription.remove();
  }, [headingBottom]);

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <View style={styles.mapArea}>
        <RouteMap route={analysis} bottomInset={RADII.sheet} />
        <MapTopBar backIcon="close" backLabel="Cancel import" />
      </View>
      <View style={[sheetStyles.background, styles.panel, { maxHeight: maxPanelHeight }]}>
        <ScrollView
          ref={panelRef}
          contentContainerStyle={[sheetStyles.content, styles.panelContent]}
          keyboardShouldPersistTaps="handled"
        >
          <View onLayout={({ nativeEvent: { layout } }) => setHeadingBottom(layout.y + layout.height)}>
            <AppText variant="heading" role="heading">
              Import this route
            </AppText>
            <AppText variant="caption" color="textSecondary">
              {formatImportSummary(analysis)}
            </AppText>
          </View>
          <RouteNameField form={form} />
          {hasGaps && <GpxPartChooser preview={preview} />}
          <RouteStats route={analysis} />
        </ScrollView>
      </View>
      <ActionBar>
        <PillButton label="Save route" isBusy={form.isSaving} onPress={form.submitForm} style={styles.saveButton} />
      </ActionBar>
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.surface },
  mapArea: { flex: 1, minHeight: 150, marginBottom: -RADII.sheet },
  panel: { flexShrink: 1 },
  panelContent: { paddingTop: SPACING.xl },
  saveButton: { flex: 1 },
}));
