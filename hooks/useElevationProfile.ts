import { useMemo } from 'react';

import { measureLine } from '@/domain/geo/line';
import type { Coordinate } from '@/domain/geo/types';
import { createHeightProfile, type HeightProfile } from '@/domain/walks/elevation';
import { HEIGHT_GRID_DATASET } from '@/services/parkDatasets';

import { useParkDataset } from './useParkDataset';

/** null while the height grid loads, and for fewer than two coordinates. Keep the array's identity stable. */
export function useElevationProfile(coordinates: readonly Coordinate[]): HeightProfile | null {
  const heightGrid = useParkDataset(HEIGHT_GRID_DATASET);

  return useMemo(
    () => (heightGrid && coordinates.length >= 2 ? createHeightProfile(measureLine(coordinates), heightGrid) : null),
    [coordinates, heightGrid],
  );
}
