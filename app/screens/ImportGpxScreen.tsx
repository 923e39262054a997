import { useEffect } from 'react';

import { GpxPreviewView } from '@/components/routes/GpxPreviewView';
import { EmptyView } from '@/components/ui/EmptyView';
import { LoadingView } from '@/components/ui/LoadingView';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { insertNonBreakingSpaces } from '@/domain/format/text';
import { GPX_ERROR_TEXTS } from '@/domain/gpx/gpxErrors';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import type { ScreenProps } from '@/hooks/useAppNavigation';
import { useAppStore } from '@/hooks/useAppStore';

export function ImportGpxScreen({ navigation }: ScreenProps<'ImportGpx'>) {
  const { currentImport, pickFile, clearImport } = useAppStore('gpxImport', (state) => state);
  const error = currentImport?.status === 'failed' ? GPX_ERROR_TEXTS[currentImport.errorCode] : null;

  useAnnouncement(error?.title);
  useEffect(() => clearImport, [clearImport]);

  function showSavedRoute(routeId: string): void {
    if (navigation.isFocused()) navigation.replace('WalkDetail', { routeId });
  }

  if (currentImport?.status === 'ready') return <GpxPreviewView preview={currentImport} onSaved={showSavedRoute} />;

  return (
    <ScrollScreen title="Import GPX" hasBackButton>
      {currentImport?.status === 'reading' && <LoadingView message={`Reading ${currentImport.fileName}…`} />}
      {error && (
        <EmptyView
          icon="document-text-outline"
          tone="danger"
          title={insertNonBreakingSpaces(error.title)}
          message={error.help}
          action={{ label: 'Try another file', onPress: pickFile }}
        />
      )}
    </ScrollScreen>
  );
}
