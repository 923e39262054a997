import { METRES_PER_MILE, type UnitSystem } from '@/domain/format/units';

import type { ListedRoute } from './types';

export const LENGTH_BANDS = ['any', 'short', 'medium', 'long'] as const;

export type LengthBand = (typeof LENGTH_BANDS)[number];

/** Round figures in each unit system. A route of exactly either length is 'medium'. */
export const MEDIUM_LENGTH_LIMITS: Record<UnitSystem, { minM: number; maxM: number }> = {
  metric: { minM: 8000, maxM: 16_000 },
  imperial: { minM: 5 * METRES_PER_MILE, maxM: 10 * METRES_PER_MILE },
};

export interface WalkFilters {
  passesPub: boolean;
  nearNTParking: boolean;
  nearNPParking: boolean;
  lengthBand: LengthBand;
  isCircular: boolean;
  hasNewEthel: boolean;
  isOwnRoute: boolean;
}

export const NO_FILTERS: WalkFilters = {
  passesPub: false,
  nearNTParking: false,
  nearNPParking: false,
  lengthBand: 'any',
  isCircular: false,
  hasNewEthel: false,
  isOwnRoute: false,
};

interface FilterContext {
  units: UnitSystem;
  /** The Ethels whose badges are not yet earned. */
  newSummitIds: ReadonlySet<string>;
}

/** The routes that satisfy every active filter. */
export function filterRoutes(
  routes: readonly ListedRoute[],
  filters: WalkFilters,
  { units, newSummitIds }: FilterContext,
): ListedRoute[] {
  return routes.filter(
    (route) =>
      (!filters.passesPub || route.passesPub) &&
      (!filters.nearNTParking || route.nearNTParking) &&
      (!filters.nearNPParking || route.nearNPParking) &&
      (filters.lengthBand === 'any' || filters.lengthBand === getLengthBand(route.lengthM, units)) &&
      (!filters.isCircular || route.circular) &&
      (!filters.hasNewEthel || route.summitIds.some((id) => newSummitIds.has(id))) &&
      (!filters.isOwnRoute || route.source !== 'bundled'),
  );
}

function getLengthBand(lengthM: number, units: UnitSystem): LengthBand {
  const { minM, maxM } = MEDIUM_LENGTH_LIMITS[units];
  if (lengthM < minM) return 'short';

  return lengthM <= maxM ? 'medium' : 'long';
}
