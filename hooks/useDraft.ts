import { useEffect, useMemo, useState } from 'react';

import type { Coordinate } from '@/domain/geo/types';
import { DEFAULT_PRECISION_M } from '@/domain/routing/snapTolerances';
import type { DraftEntry } from '@/store/draftStore';

import { useAppStore, useServices, useStores } from './useAppStore';

/** Opens a draft. Returns null until it is open. */
export function useDraftEntry(draftId: string): DraftEntry | null {
  const openDraft = useAppStore('draft', (state) => state.openDraft);
  const entry = useAppStore('draft', ({ entries }) => entries[draftId]);
  const [openedDraftId, setOpenedDraftId] = useState<string | null>(null);

  useEffect(() => {
    void openDraft(draftId).then(() => setOpenedDraftId(draftId));
  }, [openDraft, draftId]);

  return openedDraftId === draftId && entry ? entry : null;
}

/** None of them rejects: a failure is shown to the user. */
export interface DraftActions {
  addStroke(stroke: Coordinate[], precisionM?: number): Promise<void>;
  returnToStart(): Promise<void>;
  undoStep(): Promise<void>;
}

export function useDraftActions(draftId: string): DraftActions {
  const { draft: draftStore, toast } = useStores();
  const { haptics } = useServices();

  return useMemo(() => {
    const { addStroke, returnToStart, undoStep } = draftStore.getState();

    function reportOutcome(change: Promise<void>): Promise<void> {
      return change.then(
        () => haptics.playHaptic('selection'),
        () => toast.getState().showToast('The paths couldn’t be loaded. Try again, or turn Snap off.', 'error'),
      );
    }

    return {
      addStroke: (stroke, precisionM = DEFAULT_PRECISION_M) => reportOutcome(addStroke(draftId, stroke, precisionM)),
      returnToStart: () => reportOutcome(returnToStart(draftId)),
      undoStep: () => reportOutcome(undoStep(draftId)),
    };
  }, [draftStore, toast, haptics, draftId]);
}
