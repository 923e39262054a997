import { createStore, type StoreApi } from 'zustand/vanilla';

import { NO_FILTERS, type WalkFilters } from '@/domain/walks/filters';

/** Not persisted, so that a filter set on an earlier day never hides walks at launch. */
interface FiltersState {
  filters: WalkFilters;
  updateFilters(changes: Partial<WalkFilters>): void;
  clearFilters(): void;
}

type FiltersStore = StoreApi<FiltersState>;

export function createFiltersStore(): FiltersStore {
  return createStore<FiltersState>((set) => ({
    filters: NO_FILTERS,
    updateFilters: (changes) => set(({ filters }) => ({ filters: { ...filters, ...changes } })),
    clearFilters: () => set({ filters: NO_FILTERS }),
  }));
}
