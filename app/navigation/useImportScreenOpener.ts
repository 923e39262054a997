import { useEffect } from 'react';

import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useAppStore } from '@/hooks/useAppStore';

/** Opens the Import screen when a file arrives, from the picker or from another app. */
export function useImportScreenOpener(): void {
  const navigation = useAppNavigation();
  const hasImport = useAppStore('gpxImport', (state) => state.currentImport !== null);

  useEffect(() => {
    if (hasImport) navigation.navigate('ImportGpx');
  }, [hasImport, navigation]);
}
