import 'maplibre-gl/dist/maplibre-gl.css';

import { clampToBounds } from '@/domain/geo/bounds';
import { clampZoom, type MapCamera } from '@/domain/geo/camera';
import type { Coordinate } from '@/domain/geo/types';
import { CHEVRON_PIXELS_PER_POINT } from '@/domain/park/paths';
import type { MapViewProps } from '@/services/mapRenderer';
import { CHEVRON_IMAGE_ID } from '@/services/mapStyle';
import { LngLat, Map as MaplibreMap, type StyleSpecification } from 'maplibre-gl';
import { createContext, use, useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from 'react';

/** The mounted maps, so that browser automation can wait for their tiles. */
export const mountedMaps = new Set<MaplibreMap>();

const MapContext = createContext<MaplibreMap | null>(null);

export function useMaplibreMap(): MaplibreMap {
  const map = use(MapContext);
  if (!map) throw new Error('A map line or marker was rendered outside MaplibreView');

  return map;
}

export function MaplibreView({ ref, styleJson, chevronImageUri, gestures, children, ...props }: MapViewProps) {
  const containerRef = useRef<HTMLDivElement>(null);
  const mapRef = useRef<MaplibreMap>(null);
  const cameraRef = useRef(props.initialCamera);
  const [initialStyleJson] = useState(styleJson);
  const [loadedMap, setLoadedMap] = useState<MaplibreMap | null>(null);

  const reportCameraChange = useEffectEvent(props.onCameraChange);
  const reportPress = useEffectEvent((point: Coordinate) => props.onPress?.(point));
  const clampCenter = useEffectEvent((center: Coordinate) => clampToBounds(center, props.centerBounds));

  useImperativeHandle(
    ref,
    () => ({
      moveCamera(camera, duration, easing) {
        cameraRef.current = camera;
        const linearEasing = easing === 'linear' && { easing: (fraction: number) => fraction };
        mapRef.current?.easeTo({ ...convertCamera(camera), duration, ...linearEasing });
      },
    }),
    [],
  );

  useEffect(() => {
    const map = createMap(containerRef.current!, initialStyleJson, cameraRef.current, (center) => clampCenter(center));

    map.on('move', ({ originalEvent }) => {
      cameraRef.current = { center: map.getCenter().toArray(), zoom: map.getZoom(), headingDeg: map.getBearing() };
      reportCameraChange(cameraRef.current, originalEvent !== undefined);
    });
    map.on('click', ({ originalEvent, lngLat }) => {
      if (originalEvent.target === map.getCanvas()) reportPress(lngLat.toArray());
    });
    map.once('style.load', async () => {
      const image = await map.loadImage(chevronImageUri);
      if (!mountedMaps.has(map)) return;

      map.addImage(CHEVRON_IMAGE_ID, image.data, { pixelRatio: CHEVRON_PIXELS_PER_POINT });
      setLoadedMap(map);
    });

    mapRef.current = map;
    mountedMaps.add(map);

    return () => {
      mountedMaps.delete(map);
      mapRef.current = null;
      setLoadedMap(null);
      map.remove();
    };
  }, [initialStyleJson, chevronImageUri]);

  useEffect(() => {
    if (loadedMap) applyPaintProperties(loadedMap, styleJson);
  }, [loadedMap, styleJson]);

  useEffect(() => {
    if (loadedMap) enableGestures(loadedMap, gestures);
  }, [loadedMap, gestures]);

  return (
    <div ref={containerRef} style={{ position: 'absolute', inset: 0, zIndex: 0 }}>
      {loadedMap && <MapContext value={loadedMap}>{children}</MapContext>}
    </div>
  );
}

function convertCamera({ center, zoom, headingDeg }: MapCamera) {
  return { center, zoom, bearing: headingDeg };
}

function createMap(
  container: HTMLElement,
  styleJson: string,
  camera: MapCamera,
  clampCenter: (center: Coordinate) => Coordinate,
): MaplibreMap {
  return new MaplibreMap({
    container,
    style: { ...JSON.parse(styleJson), transition: { duration: 0 } },
    ...convertCamera(camera),
    maxPitch: 0,
    attributionControl: false,
    // Mapbox's maxBounds limits the centre, where MapLibre's limits the whole view.
    transformConstrain: (center, zoom) => ({
      center: LngLat.convert(clampCenter(center.toArray())),
      zoom: clampZoom(zoom),
    }),
  });
}

/** The app's styles differ only in paint. setStyle would also remove the layers that the children have added. */
function applyPaintProperties(map: MaplibreMap, styleJson: string): void {
  const style: StyleSpecification = JSON.parse(styleJson);

  for (const { id, paint = {} } of style.layers) {
    for (const [name, value] of Object.entries(paint)) map.setPaintProperty(id, name, value);
  }
}

function enableGestures(map: MaplibreMap, gestures: MapViewProps['gestures']): void {
  for (const handler of [map.dragPan, map.scrollZoom, map.doubleClickZoom, map.touchZoomRotate, map.keyboard]) {
    if (gestures === 'none') handler.disable();
    else handler.enable();
  }

  map.dragRotate.disable();
  map.touchZoomRotate.disableRotation();
}
