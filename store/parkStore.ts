import { createStore, type StoreApi } from 'zustand/vanilla';

import type { ParkManifest, Summit } from '@/domain/park/types';
import type { Walk } from '@/domain/walks/types';
import { MANIFEST_DATASET, SUMMITS_DATASET, WALKS_DATASET } from '@/services/parkDatasets';

import type { StoreContext } from './storeContext';

/** The park data that the first screen needs. Every other dataset loads on first use. */
interface ParkState {
  /** null until loadPark resolves, which is before any screen mounts. */
  manifest: ParkManifest | null;
  walks: Walk[];
  summits: Summit[];
  loadPark(): Promise<void>;
}

export type ParkStore = StoreApi<ParkState>;

export function createParkStore({ services: { parkData } }: StoreContext): ParkStore {
  return createStore<ParkState>((set) => ({
    manifest: null,
    walks: [],
    summits: [],

    async loadPark() {
      const [manifest, walks, summits] = await Promise.all([
        parkData.loadDataset(MANIFEST_DATASET),
        parkData.loadDataset(WALKS_DATASET),
        parkData.loadDataset(SUMMITS_DATASET),
      ]);

      set({ manifest, walks, summits });
    },
  }));
}
