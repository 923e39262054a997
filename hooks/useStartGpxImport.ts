import { useAppStore } from './useAppStore';

/** Shows the document picker. The Import screen opens once a file is chosen. */
export function useStartGpxImport(): () => Promise<void> {
  return useAppStore('gpxImport', (state) => state.pickFile);
}
