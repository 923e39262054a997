import { useEffect, useMemo } from 'react';
import { FlatList, KeyboardAvoidingView, ScrollView, View } from 'react-native';

import { useMapController } from '@/components/map/mapController';
import { MapPin } from '@/components/map/MapPin';
import { MapTopBar, useMapControlsTop } from '@/components/map/MapTopBar';
import { ParkMap } from '@/components/map/ParkMap';
import { RouteLineLayer } from '@/components/map/RouteLineLayer';
import { ActionBar } from '@/components/ui/ActionBar';
import { AppText } from '@/components/ui/AppText';
import { FilterChip } from '@/components/ui/FilterChip';
import { PillButton } from '@/components/ui/PillButton';
import { SHEET_MARGIN, useSheetStyles } from '@/components/ui/sheetStyles';
import { RouteStats } from '@/components/walks/RouteStats';
import { RADII, SPACING } from '@/constants/theme';
import { formatCount, joinDetails } from '@/domain/format/text';
import { formatDistance } from '@/domain/format/units';
import { getBounds } from '@/domain/geo/bounds';
import { measureLine } from '@/domain/geo/line';
import { getOffPathLengthM } from '@/domain/walks/routeLine';
import type { RouteAnalysis } from '@/domain/walks/types';
import { useAppStore } from '@/hooks/useAppStore';
import { createThemedStyles } from '@/hooks/useTheme';
import { useUnits } from '@/hooks/useUnits';
import type { GpxPreview } from '@/store/gpxImportStore';

import { RouteNameField, useRouteNameForm } from './RouteNameField';

interface GpxPreviewViewProps {
  preview: GpxPreview;
  onSaved: (routeId: string) => void;
}

export function GpxPreviewView({ preview, onSaved }: GpxPreviewViewProps) {
  const styles = useStyles();
  const sheetStyles = useSheetStyles();
  const saveRoute = useAppStore('userRoutes', (state) => state.saveRoute);
  const { options, selectedIndex, analysis } = preview;
  const { name: suggestedName, line } = options[selectedIndex];
  const hasGaps = options[0].line.offPathRanges.length > 0;
  const ethelCount = analysis.summitIds.length;

  const form = useRouteNameForm(suggestedName, async (name) => {
    const route = await saveRoute({ name, source: 'gpx', line });
    onSaved(route.id);
  });

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <View style={styles.mapArea}>
        <PreviewMap analysis={analysis} />
      </View>
      <View style={[sheetStyles.background, styles.panel]}>
        <ScrollView contentContainerStyle={sheetStyles.content} keyboardShouldPersistTaps="handled">
          <View>
            <AppText variant="heading" role="heading">
              Import this route
            </AppText>
            <AppText variant="caption" color="textSecondary">
              {joinDetails(
                analysis.circular ? 'Circular' : 'Linear',
                ethelCount > 0 && formatCount(ethelCount, 'Ethel'),
                analysis.passesPub && 'Passes a pub',
              )}
            </AppText>
          </View>
          {hasGaps && <PartChooser preview={preview} />}
          <RouteStats route={analysis} />
          <RouteNameField form={form} />
        </ScrollView>
      </View>
      <ActionBar>
        <PillButton label="Save route" isBusy={form.isSaving} onPress={form.submitForm} style={styles.saveButton} />
      </ActionBar>
    </KeyboardAvoidingView>
  );
}

function PreviewMap({ analysis }: { analysis: RouteAnalysis }) {
  const map = useMapController();
  const topInset = useMapControlsTop();
  const target = useMemo(() => ({ bounds: getBounds(analysis.geometry.coordinates) }), [analysis]);

  useEffect(() => map.showTarget(target), [map, target]);

  return (
    <>
      <ParkMap controller={map} initialTarget={target} topInset={topInset} bottomInset={RADII.sheet}>
        <RouteLineLayer line={analysis} />
        <MapPin point={analysis.startPt} label="Start" icon="flag" />
      </ParkMap>
      <MapTopBar backIcon="close" backLabel="Cancel import" />
    </>
  );
}

function PartChooser({ preview: { options, selectedIndex } }: { preview: GpxPreview }) {
  const styles = useStyles();
  const units = useUnits();
  const selectOption = useAppStore('gpxImport', (state) => state.selectOption);
  const { geometry, offPathRanges } = options[0].line;
  const gapLengthM = useMemo(
    () => getOffPathLengthM(measureLine(geometry.coordinates), offPathRanges),
    [geometry, offPathRanges],
  );
  const gaps = formatCount(offPathRanges.length, 'gap');

  return (
    <View>
      <AppText variant="captionStrong" color="warning">
        This file has {gaps}, {formatDistance(gapLengthM, units)} in all. A gap is shown dashed, and may not be
        walkable.
      </AppText>
      <FlatList
        horizontal
        data={options}
        extraData={selectedIndex}
        keyExtractor={(option) => option.label}
        showsHorizontalScrollIndicator={false}
        style={styles.partList}
        contentContainerStyle={styles.partListContent}
        renderItem={({ item, index }) => (
          <FilterChip
            role="radio"
            label={item.label}
            isSelected={index === selectedIndex}
            onPress={() => selectOption(index)}
          />
        )}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.surface },
  mapArea: { flex: 1, minHeight: 150, marginBottom: -RADII.sheet },
  panel: { flexShrink: 1, paddingTop: SPACING.xl },
  partList: { marginHorizontal: -SHEET_MARGIN, marginTop: SPACING.xs },
  partListContent: { gap: SPACING.sm, paddingHorizontal: SHEET_MARGIN },
  saveButton: { flex: 1 },
}));
