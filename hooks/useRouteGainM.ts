import { useEffect, useState } from 'react';
import { useErrorBoundary } from 'react-error-boundary';

import type { Coordinate } from '@/domain/geo/types';

import { useAppStore } from './useAppStore';
import { useProgressDetails } from './useProgressDetails';

/** The length that coverage would gain from a walk along coordinates; null until it is first measured. */
export function useRouteGainM(coordinates: readonly Coordinate[]): number | null {
  const { showBoundary } = useErrorBoundary();
  const details = useProgressDetails();
  const measureGainM = useAppStore('progress', (state) => state.measureGainM);
  const [gainM, setGainM] = useState<number | null>(null);

  // The store measures in call order, so the latest result is always set last.
  useEffect(() => {
    if (details) measureGainM(coordinates).then(setGainM, showBoundary);
  }, [details, coordinates, measureGainM, showBoundary]);

  return gainM;
}
