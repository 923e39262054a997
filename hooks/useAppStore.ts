import { createContext, use } from 'react';
import { useStore, type ExtractState } from 'zustand';

import type { Services } from '@/services/services';
import type { AppStores } from '@/store/appStores';

export interface AppEnvironment {
  services: Services;
  stores: AppStores;
}

export const AppEnvironmentContext = createContext<AppEnvironment | null>(null);

function useAppEnvironment(): AppEnvironment {
  const environment = use(AppEnvironmentContext);
  if (!environment) throw new Error('AppEnvironmentContext has no provider');

  return environment;
}

export function useServices(): Services {
  return useAppEnvironment().services;
}

/** For reading a store in an event handler, or subscribing to it without rendering. */
export function useStores(): AppStores {
  return useAppEnvironment().stores;
}

/** Renders the component again whenever the selected value of the named store changes. */
export function useAppStore<Name extends keyof AppStores, Selection>(
  storeName: Name,
  selector: (state: ExtractState<AppStores[Name]>) => Selection,
): Selection {
  return useStore(useStores()[storeName], selector);
}
