import { screen } from '@testing-library/react-native';

import type { Coordinate } from '@/domain/geo/types';
import { FakeMapMarker } from '@/test/fakes/fakeMapRenderer';

export function getMarkerProps(label: string) {
  const markers = screen.UNSAFE_getAllByType(FakeMapMarker);

  return markers.find((marker) => marker.findAllByProps({ 'aria-label': label }).length > 0)?.props;
}

export function getMarkerPoint(label: string): Coordinate {
  return getMarkerProps(label)?.point;
}
