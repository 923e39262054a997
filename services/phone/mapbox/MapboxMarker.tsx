import { MarkerView } from '@rnmapbox/maps';

import type { MapMarkerProps } from '@/services/mapRenderer';

const ANCHORS = { center: { x: 0.5, y: 0.5 }, bottom: { x: 0.5, y: 1 } };

export function MapboxMarker({ point, anchor = 'center', isInert, children }: MapMarkerProps) {
  return (
    <MarkerView coordinate={point} anchor={ANCHORS[anchor]} pointerEvents={isInert ? 'none' : 'auto'} allowOverlap>
      {children}
    </MarkerView>
  );
}
