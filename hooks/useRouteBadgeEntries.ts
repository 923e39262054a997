import { useMemo } from 'react';

import type { RouteBadgeEntry } from '@/domain/badges/types';

import { useAppStore } from './useAppStore';
import { useProgressDetails } from './useProgressDetails';

/** null while the walked parts load. */
export function useRouteBadgeEntries(): RouteBadgeEntry[] | null {
  const badgeRoutes = useProgressDetails()?.badgeRoutes;
  const badgesByRefId = useAppStore('progress', (state) => state.badgesByRefId);

  return useMemo(() => {
    if (!badgeRoutes) return null;

    return badgeRoutes.map((progress) => ({
      ...progress,
      earnedAt: badgesByRefId[progress.route.id]?.earnedAt ?? null,
    }));
  }, [badgeRoutes, badgesByRefId]);
}
