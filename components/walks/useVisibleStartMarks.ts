import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { MapController } from '@/components/map/mapController';
import { isWithinBounds } from '@/domain/geo/bounds';
import { createStartMarks, getCullingBounds, groupSharedStarts, type StartMark } from '@/domain/walks/startMarks';
import type { ListedRoute } from '@/domain/walks/types';

import { useClusteringZoom } from './useClusteringZoom';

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
