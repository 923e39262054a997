import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ROW_BADGE_SIZE } from '@/components/badges/BadgeRow';
import { EthelMapKey } from '@/components/badges/map/EthelMapKey';
import { EthelMarkers } from '@/components/badges/map/EthelMarkers';
import { SelectedEthelMarker } from '@/components/badges/map/SelectedEthelMarker';
import { SelectedEthelRow } from '@/components/badges/map/SelectedEthelRow';
import { LocationButton } from '@/components/map/LocationButton';
import { useMapController } from '@/components/map/mapController';
import { MapTopBar } from '@/components/map/MapTopBar';
import { ParkMap } from '@/components/map/ParkMap';
import { getTapRadiusM } from '@/components/map/tapRadius';
import { UserPositionMarker } from '@/components/map/UserPositionMarker';
import { SHEET_MARGIN, useSheetStyles } from '@/components/ui/sheetStyles';
import { findNearestEthel } from '@/domain/badges/nearestEthel';
import { getBounds } from '@/domain/geo/bounds';
import type { Coordinate } from '@/domain/geo/types';
import { useEthelEntries } from '@/hooks/useEthelEntries';

export function EthelMapScreen() {
  const sheetStyles = useSheetStyles();
  const insets = useSafeAreaInsets();
  const controller = useMapController();
  const entries = useEthelEntries();
  const [selectedSummitId, setSelectedSummitId] = useState<string>();

  const paddingBottom = Math.max(insets.bottom, SHEET_MARGIN);
  const minHeight = SHEET_MARGIN + ROW_BADGE_SIZE + paddingBottom;
  const [panelHeight, setPanelHeight] = useState(minHeight);
  const selectedEntry = entries.find(({ summit }) => summit.id === selectedSummitId);

  /** Gives the small markers a full-size touch target. */
  function selectNearestEthel(point: Coordinate): void {
    setSelectedSummitId(findNearestEthel(entries, point, getTapRadiusM(controller))?.summit.id);
  }

  return (
    <View style={styles.screen}>
      <ParkMap
        controller={controller}
        initialTarget={{ bounds: getBounds(entries.map(({ summit }) => summit.point)) }}
        topInset={insets.top}
        bottomInset={panelHeight}
        isMuted
        onPress={selectNearestEthel}
      >
        <EthelMarkers entries={entries} controller={controller} onSelect={setSelectedSummitId} />
        <UserPositionMarker controller={controller} />
        {selectedEntry && <SelectedEthelMarker key={selectedSummitId} entry={selectedEntry} />}
      </ParkMap>
      <MapTopBar>
        <LocationButton controller={controller} />
      </MapTopBar>
      <View
        onLayout={({ nativeEvent }) => setPanelHeight(nativeEvent.layout.height)}
        style={[sheetStyles.background, styles.panel, { minHeight, paddingBottom }]}
      >
        {selectedEntry ? <SelectedEthelRow entry={selectedEntry} /> : <EthelMapKey entries={entries} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, justifyContent: 'flex-end' },
  panel: { justifyContent: 'center', padding: SHEET_MARGIN },
});
