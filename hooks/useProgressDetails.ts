import { useEffect } from 'react';
import { useErrorBoundary } from 'react-error-boundary';

import type { ProgressDetails } from '@/domain/progress/types';

import { useAppStore } from './useAppStore';

/** null while the details load. A failed load goes to the error boundary, which offers to try again. */
export function useProgressDetails(): ProgressDetails | null {
  const { showBoundary } = useErrorBoundary();
  const details = useAppStore('progress', (state) => state.details);
  const updateDetails = useAppStore('progress', (state) => state.updateDetails);
  const isLoaded = details !== null;

  useEffect(() => {
    if (!isLoaded) updateDetails().catch(showBoundary);
  }, [isLoaded, updateDetails, showBoundary]);

  return details;
}
