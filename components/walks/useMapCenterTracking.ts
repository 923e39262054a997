import { useEffect } from 'react';

import type { MapController } from '@/components/map/mapController';
import { useAppStore } from '@/hooks/useAppStore';

/** The camera is at rest when it has not moved for this long. */
const CAMERA_IDLE_MS = 120;

/** Stores the map's centre each time the camera comes to rest. */
export function useMapCenterTracking({ viewport, getVisibleCenter }: MapController): void {
  const setMapCenter = useAppStore('referencePoint', (state) => state.setMapCenter);

  useEffect(() => {
    let timerId: ReturnType<typeof setTimeout> | undefined;
    const unsubscribe = viewport.subscribe(() => {
      clearTimeout(timerId);
      timerId = setTimeout(() => setMapCenter(getVisibleCenter()), CAMERA_IDLE_MS);
    });

    return () => {
      unsubscribe();
      clearTimeout(timerId);
    };
  }, [viewport, getVisibleCenter, setMapCenter]);
}
