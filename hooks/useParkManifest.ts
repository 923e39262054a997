import type { ParkManifest } from '@/domain/park/types';

import { useAppStore } from './useAppStore';

export function useParkManifest(): ParkManifest {
  const manifest = useAppStore('park', (state) => state.manifest);
  if (!manifest) throw new Error('useParkManifest was called before loadPark resolved');

  return manifest;
}
