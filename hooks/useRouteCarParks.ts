import { useMemo } from 'react';

import { findRouteCarParks, type RouteCarPark } from '@/domain/walks/parking';
import type { RouteAnalysis } from '@/domain/walks/types';
import { CAR_PARKS_DATASET } from '@/services/parkDatasets';

import { useParkDataset } from './useParkDataset';

/** null while the car parks load. */
export function useRouteCarParks(route: RouteAnalysis): RouteCarPark[] | null {
  const carParks = useParkDataset(CAR_PARKS_DATASET);

  return useMemo(() => carParks && findRouteCarParks(route, carParks), [route, carParks]);
}
