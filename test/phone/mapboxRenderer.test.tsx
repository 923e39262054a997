import './mockMapbox';

import Mapbox, { Images, LineLayer, MapView, MarkerView, ShapeSource, SymbolLayer } from '@rnmapbox/maps';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { NativeModules, Pressable, StyleSheet, Text } from 'react-native';
import { SafeAreaListener } from 'react-native-safe-area-context';

import { MAP_BOUNDS } from '@/domain/geo/bounds';
import { createLineString } from '@/domain/geo/line';
import type { MapViewHandle, MapViewProps } from '@/services/mapRenderer';
import { createMapStyleJson } from '@/services/mapStyle';
import { createMapboxRenderer } from '@/services/phone/mapbox/mapboxRenderer';
import { createPoint, createPoints } from '@/test/support/coordinates';

jest.mock('@/modules/mapbox-offline', () => ({ mapboxOfflineModule: { disconnectNetworkStack: jest.fn() } }));

// The library addresses its native views by tag, and the test renderer has none.
jest.mock('react-native/Libraries/ReactNative/RendererProxy', () => ({
  ...jest.requireActual('react-native/Libraries/ReactNative/RendererImplementation'),
  findNodeHandle: () => 1,
}));

const { View, Line, Marker } = createMapboxRenderer(undefined);

const LINE_STYLE = { id: 'route', level: 'route', color: '#6A2C91', widthPt: 5 } as const;

const STYLE_JSON = createMapStyleJson({
  tileUriTemplate: 'file:///park/{z}/{x}/{y}.webp',
  tileZooms: { minZoom: 8, maxZoom: 14, detailZoom: 15 },
  isDimmed: false,
  isMuted: false,
});

function renderMapView(overrides: Partial<MapViewProps>) {
  render(
    <View
      styleJson={STYLE_JSON}
      chevronImageUri="file:///park/chevron.png"
      initialCamera={{ center: createPoint(0, 0), zoom: 12, headingDeg: 0 }}
      centerBounds={MAP_BOUNDS}
      gestures="panAndZoom"
      logoBottomPt={40}
      onCameraChange={jest.fn()}
      {...overrides}
    />,
  );

  return screen.UNSAFE_getByType(MapView).props;
}

function layOutMapView(): void {
  const [container] = screen.UNSAFE_getByType(MapView).children;

  fireEvent(container as typeof screen.root, 'layout', { nativeEvent: { layout: { width: 393, height: 760 } } });
}

it('passes no access token when none is configured', () => {
  expect(Mapbox.setAccessToken).not.toHaveBeenCalled();
});

it('has a style with nothing to request but bundled tiles', () => {
  expect(Object.keys(JSON.parse(STYLE_JSON))).toEqual(['version', 'sources', 'layers']);
  expect(STYLE_JSON.match(/\w+:\/\//g)).toEqual(['file://', 'file://']);
});

// The library treats the style as JSON only if Foundation cannot parse it as a URL, which an invalid scheme ensures.
it('has a style that iOS cannot mistake for a URL', () => {
  expect(STYLE_JSON).toMatch(/^\{"\w+":/);
});

it('sets its ref only once the camera has mounted', () => {
  const ref = createRef<MapViewHandle>();

  renderMapView({ ref });

  expect(ref.current).toBeNull();
});

it('jumps to a camera that is requested as soon as its ref is set', () => {
  const camera = { center: createPoint(0, 0), zoom: 14, headingDeg: 0 };
  renderMapView({ ref: (view) => view?.moveCamera(camera, 0) });

  layOutMapView();

  expect(NativeModules.RNMBXCameraModule.updateCameraStop).toHaveBeenCalledWith(
    1,
    expect.objectContaining({ zoom: 14, mode: 'Move' }),
  );
});

it('takes the safe area off the margin of the logo', () => {
  renderMapView({ logoBottomPt: 140 });

  fireEvent(screen.UNSAFE_getByType(SafeAreaListener), 'change', { insets: { bottom: 34 } });

  expect(screen.UNSAFE_getByType(MapView).props.logoPosition.bottom).toBe(106);
});

it('reports the camera, and whether a gesture moved it', () => {
  const onCameraChange = jest.fn();
  const { onCameraChanged } = renderMapView({ onCameraChange });

  onCameraChanged({ properties: { center: [-1.8, 53.3], zoom: 13, heading: 90 }, gestures: { isGestureActive: true } });

  expect(onCameraChange).toHaveBeenCalledWith({ center: [-1.8, 53.3], zoom: 13, headingDeg: 90 }, true);
});

it('disables every gesture while a route is drawn', () => {
  const props = renderMapView({ gestures: 'none' });

  expect(props).toMatchObject({ scrollEnabled: false, zoomEnabled: false, rotateEnabled: false, pitchEnabled: false });
});

it('inserts a casing below its line, at anchors that the style has', () => {
  const styleLayerIds: string[] = JSON.parse(STYLE_JSON).layers.map(({ id }: { id: string }) => id);

  render(<Line {...LINE_STYLE} casingWidthPt={9} shape={createLineString(createPoints([0, 0], [100, 0]))} />);

  const [casingIndex, lineIndex] = screen
    .UNSAFE_getAllByType(LineLayer)
    .map(({ props }) => styleLayerIds.indexOf(props.belowLayerID));
  expect(casingIndex).toBeGreaterThan(0);
  expect(lineIndex).toBeGreaterThan(casingIndex);
});

it('lets the native map load a bundled GeoJSON file itself', () => {
  render(<Line {...LINE_STYLE} shape="file:///park/paths.geojson" />);

  expect(screen.UNSAFE_getByType(ShapeSource).props.url).toBe('file:///park/paths.geojson');
});

it('draws a LineString of one point as nothing', () => {
  render(<Line {...LINE_STYLE} shape={createLineString([createPoint(0, 0)])} />);

  expect(screen.UNSAFE_getByType(ShapeSource).props.shape).toEqual({ type: 'FeatureCollection', features: [] });
});

it('scales the chevron in its layer and not in its image', () => {
  renderMapView({ children: <Line {...LINE_STYLE} hasChevrons shape="file:///park/paths.geojson" /> });

  layOutMapView();

  expect(screen.UNSAFE_getByType(Images).props.images).toEqual({ chevron: { uri: 'file:///park/chevron.png' } });
  expect(screen.UNSAFE_getByType(SymbolLayer).props.style.iconSize).toBe(1 / 3);
});

it('gives an inert marker a frame too small to intercept a press', () => {
  render(
    <Marker point={createPoint(0, 0)} isInert>
      <Text>Start</Text>
    </Marker>,
  );

  const frame = screen.UNSAFE_getByType(MarkerView).props.children;
  expect(StyleSheet.flatten(frame.props.style)).toMatchObject({ width: 1, height: 1 });
});

it('retains the press of a marker anywhere on the screen', () => {
  render(
    <Marker point={createPoint(0, 0)}>
      <Pressable testID="pin" />
    </Marker>,
  );

  expect(screen.UNSAFE_getByProps({ testID: 'pin' }).props.pressRetentionOffset).toBeGreaterThan(1000);
});
