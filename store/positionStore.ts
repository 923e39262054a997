import { createStore, type StoreApi } from 'zustand/vanilla';

import type { LocationFix } from '@/domain/guidance/types';
import type { LocationPermission } from '@/services/locationProvider';

import type { StoreContext } from './storeContext';

/** The user's position while the app is in the foreground, walking or not. */
interface PositionState {
  permission: LocationPermission;
  fix: LocationFix | null;
  /** Also called on each return to the foreground, because the permission can change in iOS Settings. */
  refreshPermission(): Promise<void>;
  requestPermission(): Promise<LocationPermission>;
}

export type PositionStore = StoreApi<PositionState>;

export function isLocationAllowed(permission: LocationPermission): boolean {
  return permission === 'granted' || permission === 'imprecise';
}

export function createPositionStore({ services: { location, lifecycle } }: StoreContext): PositionStore {
  let stopWatching: (() => void) | null = null;

  const store = createStore<PositionState>(() => ({
    permission: 'undetermined',
    fix: null,

    async refreshPermission() {
      applyPermission(await location.getPermission());
    },

    async requestPermission() {
      const permission = await location.requestPermission();
      applyPermission(permission);
      return permission;
    },
  }));

  function applyPermission(permission: LocationPermission): void {
    const isAllowed = isLocationAllowed(permission);
    store.setState(isAllowed ? { permission } : { permission, fix: null });

    if (isAllowed && lifecycle.isInForeground()) {
      stopWatching ??= location.watchPosition((fix) => store.setState({ fix }));
    } else {
      stopWatching?.();
      stopWatching = null;
    }
  }

  lifecycle.addForegroundListener(() => void store.getState().refreshPermission());

  return store;
}
