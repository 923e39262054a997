import type { MapMarkerProps } from '@/services/mapRenderer';
import { Marker } from 'maplibre-gl';
import { useLayoutEffect, useState } from 'react';
import { createPortal } from 'react-dom';

import { useMaplibreMap } from './MaplibreView';

export function MaplibreMarker({ point, anchor, isInert, children }: MapMarkerProps) {
  const map = useMaplibreMap();
  const [marker] = useState(() => new Marker({ element: createMarkerElement(), anchor }).setLngLat(point));

  useLayoutEffect(() => {
    marker.addTo(map);
    return () => void marker.remove();
  }, [map, marker]);

  useLayoutEffect(() => void marker.setLngLat(point), [marker, point]);

  return createPortal(<div style={{ pointerEvents: isInert ? 'none' : 'auto' }}>{children}</div>, marker.getElement());
}

/** The child has the role and the label; without these, MapLibre would make the wrapper a button. */
function createMarkerElement(): HTMLElement {
  return Object.assign(document.createElement('div'), {
    role: 'presentation',
    ariaLabel: '',
    style: 'pointer-events: none',
  });
}
