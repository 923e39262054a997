import { getLineStrokes } from '@/services/mapLineLayers';
import type { MapLineProps } from '@/services/mapRenderer';
import { CHEVRON_IMAGE_ID, CHEVRON_SPACING_PT, getLevelAnchorId } from '@/services/mapStyle';
import type { GeoJSONSource, Map as MaplibreMap } from 'maplibre-gl';
import { useEffect } from 'react';

import { mountedMaps, useMaplibreMap } from './MaplibreView';

type LineStyle = Omit<MapLineProps, 'shape'>;

export function MaplibreLine({ shape, ...lineStyle }: MapLineProps) {
  const map = useMaplibreMap();
  const { id } = lineStyle;
  // Serialised, so that an inline array in the props does not add the layers again on each render.
  const lineStyleJson = JSON.stringify(lineStyle);

  useEffect(() => {
    if (!mountedMaps.has(map)) return;

    addLine(map, JSON.parse(lineStyleJson));
    return () => removeLine(map, id);
  }, [map, id, lineStyleJson]);

  useEffect(() => {
    if (mountedMaps.has(map)) map.getSource<GeoJSONSource>(id)?.setData(shape);
  }, [map, id, lineStyleJson, shape]);

  return null;
}

function addLine(map: MaplibreMap, lineStyle: LineStyle): void {
  const { id: source, fillColor, hasChevrons } = lineStyle;
  map.addSource(source, { type: 'geojson', data: { type: 'FeatureCollection', features: [] } });

  if (fillColor) {
    const paint = { 'fill-color': fillColor };
    map.addLayer({ id: `${source}-fill`, type: 'fill', source, paint }, getLevelAnchorId('network'));
  }

  for (const { id, level, color, width, opacity, dashPattern, cap } of getLineStrokes(lineStyle)) {
    const layout = { 'line-cap': cap, 'line-join': 'round' } as const;
    const dashes = dashPattern && { 'line-dasharray': dashPattern };
    const paint = { 'line-color': color, 'line-width': width, 'line-opacity': opacity, ...dashes };
    map.addLayer({ id, type: 'line', source, layout, paint }, getLevelAnchorId(level));
  }

  if (hasChevrons) {
    const layout = {
      'symbol-placement': 'line',
      'symbol-spacing': CHEVRON_SPACING_PT,
      'icon-image': CHEVRON_IMAGE_ID,
      'icon-allow-overlap': true,
    } as const;
    map.addLayer({ id: `${source}-chevrons`, type: 'symbol', source, layout }, getLevelAnchorId('symbols'));
  }
}

function removeLine(map: MaplibreMap, sourceId: string): void {
  if (!mountedMaps.has(map)) return;

  for (const layerId of map.getLayersOrder()) {
    if (map.getLayer(layerId)?.source === sourceId) map.removeLayer(layerId);
  }
  map.removeSource(sourceId);
}
