import { useState } from 'react';

import { describeLengthMismatch } from '@/domain/badges/routeWording';
import type { Wording } from '@/domain/badges/types';
import { GPX_ERROR_TEXTS, type GpxErrorCode } from '@/domain/gpx/gpxErrors';
import { readGpxFile } from '@/services/gpxFile';

import { useAppStore, useServices } from './useAppStore';
import { useAsyncAction } from './useAsyncAction';
import { useUnits } from './useUnits';

export interface EventLineImport {
  isImporting: boolean;
  error: Wording | null;
  /** Shows the document picker, and makes the chosen file the badge's line. */
  startImport(): Promise<void>;
  dismissError(): void;
}

function describeGpxError(errorCode: GpxErrorCode): Wording {
  const { title, help } = GPX_ERROR_TEXTS[errorCode];

  return { title, message: help };
}

export function useEventLineImport(badgeRouteId: string): EventLineImport {
  const { fileExchange } = useServices();
  const units = useUnits();
  const importEventLine = useAppStore('progress', (state) => state.importEventLine);
  const showToast = useAppStore('toast', (state) => state.showToast);
  const [error, setError] = useState<Wording | null>(null);

  async function importPickedFile(): Promise<void> {
    const file = await fileExchange.pickFile();
    if (!file) return;

    const parseResult = await readGpxFile(file);
    if (!parseResult.ok) return setError(describeGpxError(parseResult.errorCode));

    const importResult = await importEventLine(badgeRouteId, parseResult.route.line.geometry.coordinates);
    if (!importResult.ok) return setError(describeLengthMismatch(importResult, units));

    showToast('Route added. Your past walks count towards it.', 'success');
  }

  const { runAction, isRunning } = useAsyncAction(importPickedFile, 'Couldn’t import this file. Try again.');

  return { isImporting: isRunning, error, startImport: runAction, dismissError: () => setError(null) };
}
