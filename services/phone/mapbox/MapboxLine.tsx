import { FillLayer, LineLayer, ShapeSource, SymbolLayer } from '@rnmapbox/maps';
import type { FeatureCollection, GeoJSON } from 'geojson';
import { memo } from 'react';

import { CHEVRON_PIXELS_PER_POINT } from '@/domain/park/paths';
import { getLineStrokes } from '@/services/mapLineLayers';
import type { MapLineProps } from '@/services/mapRenderer';
import { CHEVRON_IMAGE_ID, CHEVRON_SPACING_PT, getLevelAnchorId } from '@/services/mapStyle';

const CHEVRON_STYLE = {
  symbolPlacement: 'line',
  symbolSpacing: CHEVRON_SPACING_PT,
  iconImage: CHEVRON_IMAGE_ID,
  // React Native loads a PNG in the app bundle at one pixel a point, whichever scale is requested.
  iconSize: 1 / CHEVRON_PIXELS_PER_POINT,
  iconAllowOverlap: true,
} as const;

const EMPTY_SHAPE: FeatureCollection = { type: 'FeatureCollection', features: [] };

/** Memoised, because ShapeSource serialises its shape on every render. */
export const MapboxLine = memo(function MapboxLine({ shape, ...lineStyle }: MapLineProps) {
  const { id: sourceId, fillColor, hasChevrons } = lineStyle;

  const layers = getLineStrokes(lineStyle).map(({ id, level, color, width, opacity, dashPattern, cap }) => (
    <LineLayer
      key={id}
      id={id}
      belowLayerID={getLevelAnchorId(level)}
      style={{
        lineColor: color,
        lineWidth: width,
        lineOpacity: opacity,
        lineCap: cap,
        lineJoin: 'round',
        ...(dashPattern && { lineDasharray: dashPattern }),
      }}
    />
  ));

  if (fillColor) {
    layers.push(
      <FillLayer key="fill" id={`${sourceId}-fill`} belowLayerID={getLevelAnchorId('network')} style={{ fillColor }} />,
    );
  }
  if (hasChevrons) {
    layers.push(
      <SymbolLayer
        key="chevrons"
        id={`${sourceId}-chevrons`}
        belowLayerID={getLevelAnchorId('symbols')}
        style={CHEVRON_STYLE}
      />,
    );
  }

  return (
    <ShapeSource id={sourceId} {...(typeof shape === 'string' ? { url: shape } : { shape: replaceEmptyLine(shape) })}>
      {layers}
    </ShapeSource>
  );
});

/** A LineString of under two points is invalid GeoJSON, and a source keeps its previous shape when an update fails. */
function replaceEmptyLine(shape: GeoJSON): GeoJSON {
  return shape.type === 'LineString' && shape.coordinates.length < 2 ? EMPTY_SHAPE : shape;
}
