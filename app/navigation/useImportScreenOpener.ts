import { useEffect } from 'react';

import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useAppStore } from '@/hooks/useAppStore';

/** Opens the Import screen, or returns to it, whenever a file arrives from the picker or from another app. */
export function useImportScreenOpener(): void {
  const navigation = useAppNavigation();
  const currentImport = useAppStore('gpxImport', (state) => state.currentImport);

  useEffect(() => {
    if (currentImport) navigation.navigate('ImportGpx', undefined, { pop: true });
  }, [currentImport, navigation]);
}
