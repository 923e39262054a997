import { useState } from 'react';

import { Dialog } from '@/components/ui/Dialog';
import { PillButton } from '@/components/ui/PillButton';
import type { RouteBadgeEntry } from '@/domain/badges/types';
import { useAppStore } from '@/hooks/useAppStore';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import type { EventLineImport } from '@/hooks/useEventLineImport';

export const IMPORT_LABEL = 'Import the organiser’s GPX';

/** Replaces the line of an event that has one, or removes the imported line. */
export function EventLineControls({ entry, lineImport }: { entry: RouteBadgeEntry; lineImport: EventLineImport }) {
  const { route, hasImportedLine } = entry;
  const removeEventLine = useAppStore('progress', (state) => state.removeEventLine);
  const [isConfirming, setIsConfirming] = useState(false);
  const consequence =
    route.lineSource === 'none' ? 'The route will have no line' : 'The route will go back to our line';

  const removal = useAsyncAction(() => {
    setIsConfirming(false);
    return removeEventLine(route.id);
  }, 'Couldn’t remove the line. Try again.');

  return (
    <>
      <PillButton
        label={hasImportedLine ? 'Import another GPX' : IMPORT_LABEL}
        icon="download-outline"
        variant="secondary"
        isCompact
        isBusy={lineImport.isImporting}
        onPress={lineImport.startImport}
      />
      {hasImportedLine && (
        <PillButton
          label="Remove imported line"
          variant="destructive"
          isCompact
          isBusy={removal.isRunning}
          onPress={() => setIsConfirming(true)}
        />
      )}
      {isConfirming && (
        <Dialog
          icon="trash"
          title="Remove the imported line?"
          message={`${consequence}. Your walks and any badge you have earned are kept.`}
          confirmLabel="Remove"
          isDestructive
          onConfirm={removal.runAction}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
