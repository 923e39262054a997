import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState } from 'react';

import { Dialog } from '@/components/ui/Dialog';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useAppStore, useStores } from '@/hooks/useAppStore';
import { hasUnsavedWork, NEW_ROUTE_DRAFT_ID } from '@/store/draftStore';

/** Intercepts any navigation that would close the screen with unsaved changes, and asks first. */
export function DiscardDraftGuard({ draftId }: { draftId: string }) {
  const navigation = useAppNavigation();
  const { draft: draftStore } = useStores();
  const isUnsaved = useAppStore('draft', (state) => hasUnsavedWork(state, draftId));
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const isNewRoute = draftId === NEW_ROUTE_DRAFT_ID;

  usePreventRemove(isUnsaved, ({ data: { action } }) => {
    // Saving navigates before this component has rendered again, so isUnsaved may be out of date.
    if (hasUnsavedWork(draftStore.getState(), draftId)) setBlockedAction(action);
    else navigation.dispatch(action);
  });

  function discardDraft(action: NavigationAction): void {
    setBlockedAction(null);
    navigation.dispatch(action);
    void draftStore.getState().discardChanges(draftId);
  }

  if (!blockedAction) return null;

  return (
    <Dialog
      icon="trash"
      title={isNewRoute ? 'Discard this route?' : 'Discard your changes?'}
      message={isNewRoute ? 'You haven’t saved what you have drawn.' : 'The route will stay as you last saved it.'}
      confirmLabel="Discard"
      isDestructive
      onConfirm={() => discardDraft(blockedAction)}
      cancelLabel="Keep drawing"
      onCancel={() => setBlockedAction(null)}
    />
  );
}
