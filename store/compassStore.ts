import { createStore, type StoreApi } from 'zustand/vanilla';

import type { StoreContext } from './storeContext';

/** A store of its own, so that the sensor's rate renders only the components that read the heading. */
interface CompassState {
  headingDeg: number | null;
  /** Runs the sensor until every caller has called the returned release function. */
  acquireCompass(): () => void;
}

export function createCompassStore({ services: { location } }: StoreContext): StoreApi<CompassState> {
  let referenceCount = 0;
  let stopWatching: (() => void) | null = null;

  return createStore<CompassState>((set) => ({
    headingDeg: null,

    acquireCompass() {
      referenceCount++;
      stopWatching ??= location.watchHeading((headingDeg) => set({ headingDeg }));

      return () => {
        referenceCount--;
        if (referenceCount > 0) return;

        stopWatching?.();
        stopWatching = null;
        set({ headingDeg: null });
      };
    },
  }));
}
