import { createStore, type StoreApi } from 'zustand/vanilla';

import type { LocationFix } from '@/domain/guidance/types';
import type { LocationPermission } from '@/services/locationProvider';

import type { StoreContext } from './storeContext';

const FIRST_FIX_TIMEOUT_MS = 20_000;

type LocateResult = LocationFix | 'denied' | 'timeout';

/** The user's position while the app is in the foreground, walking or not. */
interface PositionState {
  permission: LocationPermission;
  fix: LocationFix | null;
  /** True while location is allowed and the app is in the foreground. */
  isWatching: boolean;
  /** Also called on each return to the foreground, because the permission can change in iOS Settings. */
  refreshPermission(): Promise<void>;
  requestPermission(): Promise<LocationPermission>;
  /** Requests permission if needed, then waits for a fix. */
  locateUser(): Promise<LocateResult>;
}

export type PositionStore = StoreApi<PositionState>;

export function isLocationAllowed(permission: LocationPermission): boolean {
  return permission === 'granted' || permission === 'imprecise';
}

export function createPositionStore({ services: { location, lifecycle, clock } }: StoreContext): PositionStore {
  let stopWatching: (() => void) | null = null;

  const store: PositionStore = createStore<PositionState>((_set, get) => ({
    permission: 'undetermined',
    fix: null,
    isWatching: false,

    async refreshPermission() {
      applyPermission(await location.getPermission());
    },

    async requestPermission() {
      const permission = await location.requestPermission();
      applyPermission(permission);
      return permission;
    },

    async locateUser() {
      if (!isLocationAllowed(await get().requestPermission())) return 'denied';

      return get().fix ?? waitForFix();
    },
  }));

  function waitForFix(): Promise<LocateResult> {
    return new Promise((resolve) => {
      const cancelTimer = clock.scheduleTimeout(() => finishWaiting('timeout'), FIRST_FIX_TIMEOUT_MS);
      const unsubscribe = store.subscribe(({ fix, permission }) => {
        if (fix) finishWaiting(fix);
        else if (!isLocationAllowed(permission)) finishWaiting('denied');
      });

      function finishWaiting(result: LocateResult): void {
        cancelTimer();
        unsubscribe();
        resolve(result);
      }
    });
  }

  function applyPermission(permission: LocationPermission): void {
    const isWatching = isLocationAllowed(permission) && lifecycle.isInForeground();
    // A fix kept from before the app was suspended would show the user somewhere they have since left.
    store.setState(({ fix }) => ({ permission, isWatching, fix: isWatching ? fix : null }));

    if (isWatching) {
      stopWatching ??= location.watchPosition((fix) => store.setState({ fix }));
    } else {
      stopWatching?.();
      stopWatching = null;
    }
  }

  lifecycle.addForegroundListener(() => void store.getState().refreshPermission());

  return store;
}
