import { useEffect, useState } from 'react';
import { useErrorBoundary } from 'react-error-boundary';

import type { BadgeRoute, FollowableRoute } from '@/domain/walks/types';
import { analyseRouteLine } from '@/services/routeAnalysis';

import { useAppStore, useServices } from './useAppStore';

/** A badge's line with its turns, for guidance. A stage is a bundled walk; another line is null while it is analysed. */
export function useFollowableRoute({ id, name, geometry }: BadgeRoute): FollowableRoute | null {
  const { parkData } = useServices();
  const { showBoundary } = useErrorBoundary();
  const walk = useAppStore('park', (state) => state.walks.find((candidate) => candidate.id === id));
  const [analysedRoute, setAnalysedRoute] = useState<FollowableRoute | null>(null);

  useEffect(() => {
    if (walk || !geometry) return;

    let isCurrent = true;
    analyseRouteLine(parkData, { geometry, offPathRanges: [] }).then((analysis) => {
      if (isCurrent) setAnalysedRoute({ ...analysis, id, name });
    }, showBoundary);

    return () => {
      isCurrent = false;
      setAnalysedRoute(null);
    };
  }, [parkData, walk, id, name, geometry, showBoundary]);

  return walk ?? analysedRoute;
}
