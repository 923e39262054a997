import { createStore, type StoreApi } from 'zustand/vanilla';

interface LaunchState {
  status: 'loading' | 'ready' | 'failed';
  errorMessage?: string;
  /** The entry point calls it once; the walker can call it again after a failure. */
  launchApp(): Promise<void>;
}

type LaunchStore = StoreApi<LaunchState>;

export function createLaunchStore(loadStores: () => Promise<void>): LaunchStore {
  return createStore<LaunchState>((set) => ({
    status: 'loading',

    async launchApp() {
      set({ status: 'loading' });

      try {
        await loadStores();
        set({ status: 'ready', errorMessage: undefined });
      } catch (error) {
        set({ status: 'failed', errorMessage: String(error) });
      }
    },
  }));
}
