import '@rnmapbox/maps/setup-jest';

import Mapbox, { LineLayer, MapView, ShapeSource } from '@rnmapbox/maps';
import { render, screen } from '@testing-library/react-native';

import { createLineString } from '@/domain/geo/line';
import type { MapViewProps } from '@/services/mapRenderer';
import { createMapStyleJson } from '@/services/mapStyle';
import { createMapboxRenderer } from '@/services/phone/mapbox/mapboxRenderer';
import { createPoint, createPoints } from '@/test/support/coordinates';

jest.mock('@/modules/mapbox-offline', () => ({ mapboxOfflineModule: { disconnectNetworkStack: jest.fn() } }));

const { View, Line } = createMapboxRenderer(undefined);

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
      gestures="all"
      logoBottomPt={40}
      onCameraChange={jest.fn()}
      {...overrides}
    />,
  );

  return screen.UNSAFE_getByType(MapView).props;
}

it('passes no access token when none is configured', () => {
  expect(Mapbox.setAccessToken).not.toHaveBeenCalled();
});

it('has a style with nothing to request but bundled tiles', () => {
  expect(Object.keys(JSON.parse(STYLE_JSON))).toEqual(['version', 'sources', 'layers']);
  expect(STYLE_JSON.match(/\w+:\/\//g)).toEqual(['file://', 'file://']);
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
