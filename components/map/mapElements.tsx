import { useServices } from '@/hooks/useAppStore';
import type { MapLineProps, MapMarkerProps } from '@/services/mapRenderer';

/** A line inside a ParkMap. Memoise its shape. */
export function MapLine(props: MapLineProps) {
  const { mapRenderer } = useServices();

  return <mapRenderer.Line {...props} />;
}

/** A view at a coordinate inside a ParkMap. */
export function MapMarker(props: MapMarkerProps) {
  const { mapRenderer } = useServices();

  return <mapRenderer.Marker {...props} />;
}
