import { createStore, type StoreApi } from 'zustand/vanilla';

/** The bar that shows the walk in progress on other screens. Sheets and notices make room for it. */
interface WalkBarState {
  /** 0 when the focused screen has no bar. */
  height: number;
  setHeight(height: number): void;
}

export function createWalkBarStore(): StoreApi<WalkBarState> {
  return createStore<WalkBarState>((set) => ({ height: 0, setHeight: (height) => set({ height }) }));
}
