import { useEffect, useState } from 'react';
import { useErrorBoundary } from 'react-error-boundary';

import type { ParkDataset } from '@/services/parkData';

import { useServices } from './useAppStore';

/** null while the dataset loads. A failed read goes to the error boundary, which offers to try again. */
export function useParkDataset<Value>(dataset: ParkDataset<Value>): Value | null {
  const { parkData } = useServices();
  const { showBoundary } = useErrorBoundary();
  const [value, setValue] = useState<Value | null>(null);

  useEffect(() => {
    parkData.loadDataset(dataset).then(setValue, showBoundary);
  }, [parkData, dataset, showBoundary]);

  return value;
}
