import { memo } from 'react';
import { useStore } from 'zustand';

import type { MapController } from '@/components/map/mapController';
import { MapMarker } from '@/components/map/mapElements';
import { Touchable } from '@/components/ui/Touchable';
import { ETHEL_STATUSES } from '@/domain/badges/ethelEntries';
import { STATUS_LABELS } from '@/domain/badges/ethelWording';
import type { EthelEntry } from '@/domain/badges/types';

import { EthelSymbol } from './EthelSymbol';

/** Only a badge grows beyond this, because a larger marker covers the hill's name on the map. */
const MIN_MARKER_SIZE = 24;

interface EthelMarkersProps {
  entries: EthelEntry[];
  controller: MapController;
  onSelect: (summitId: string) => void;
}

/** Small enough at each zoom that neighbouring summits stay apart. */
function getMarkerSize(zoom: number): number {
  if (zoom < 9.3) return MIN_MARKER_SIZE;
  return zoom < 10.6 ? 34 : 48;
}

export const EthelMarkers = memo(function EthelMarkers({ entries, controller, onSelect }: EthelMarkersProps) {
  const size = useStore(controller.viewport, ({ camera }) => getMarkerSize(camera.zoom));

  // Later markers are drawn on top.
  const orderedEntries = [...ETHEL_STATUSES]
    .reverse()
    .flatMap((status) => entries.filter((entry) => entry.status === status));

  return orderedEntries.map(({ summit, status }) => (
    <MapMarker key={summit.id} point={summit.point}>
      <Touchable aria-label={`${summit.name}, ${STATUS_LABELS[status]}`} onPress={() => onSelect(summit.id)}>
        <EthelSymbol summit={summit} status={status} size={status === 'earned' ? size : MIN_MARKER_SIZE} />
      </Touchable>
    </MapMarker>
  ));
});
