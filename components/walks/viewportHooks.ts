import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { MapController } from '@/components/map/mapController';
import { isWithinBounds } from '@/domain/geo/bounds';
import {
  createStartMarks,
  getClusteringZoom,
  getCullingBounds,
  groupSharedStarts,
  type StartMark,
} from '@/domain/walks/startMarks';
import type { ListedRoute } from '@/domain/walks/types';
import { useAppStore } from '@/hooks/useAppStore';

/** The camera is at rest when it has not moved for this long. */
const CAMERA_IDLE_MS = 120;

export function useClusteringZoom({ viewport }: MapController): number {
  return useStore(viewport, ({ camera }) => getClusteringZoom(camera.zoom));
}

/** The marks in and around the view. Each is a native view, so those far outside it are not mounted. */
export function useVisibleStartMarks(controller: MapController, routes: readonly ListedRoute[]): StartMark[] {
  const zoom = useClusteringZoom(controller);
  const cullingBounds = useStore(
    controller.viewport,
    useShallow(({ camera, size }) => getCullingBounds(camera, size)),
  );
  const starts = useMemo(() => groupSharedStarts(routes), [routes]);
  const marks = useMemo(() => createStartMarks(starts, zoom), [starts, zoom]);

  return marks.filter(({ point }) => isWithinBounds(point, cullingBounds));
}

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
