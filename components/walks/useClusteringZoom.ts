import { useStore } from 'zustand';

import type { MapController } from '@/components/map/mapController';
import { getClusteringZoom } from '@/domain/walks/clustering';

export function useClusteringZoom({ viewport }: MapController): number {
  return useStore(viewport, ({ camera }) => getClusteringZoom(camera.zoom));
}
