import type { UnitSystem } from '@/domain/format/units';

import { useAppStore } from './useAppStore';

export function useUnits(): UnitSystem {
  return useAppStore('settings', (state) => state.units);
}
