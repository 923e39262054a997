import { useImperativeHandle } from 'react';
import { View } from 'react-native';

import type { MapLineProps, MapMarkerProps, MapRenderer, MapViewProps } from '@/services/mapRenderer';

export function FakeMapView({ ref, onCameraChange, children }: MapViewProps) {
  useImperativeHandle(ref, () => ({ moveCamera: (camera) => onCameraChange(camera, false) }));

  return <View testID="map-view">{children}</View>;
}

export function FakeMapLine({ id }: MapLineProps) {
  return <View testID={`map-line-${id}`} />;
}

export function FakeMapMarker({ children }: MapMarkerProps) {
  return children;
}

export const fakeMapRenderer: MapRenderer = { View: FakeMapView, Line: FakeMapLine, Marker: FakeMapMarker };
