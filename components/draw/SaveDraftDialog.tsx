import { RouteNameDialog } from '@/components/routes/RouteNameDialog';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useAppStore } from '@/hooks/useAppStore';
import { NEW_ROUTE_DRAFT_ID } from '@/store/draftStore';

/** Asks for the route's name, saves it, and shows its page. */
export function SaveDraftDialog({ draftId, onClose }: { draftId: string; onClose: () => void }) {
  const navigation = useAppNavigation();
  const saveDraft = useAppStore('draft', (state) => state.saveDraft);
  const savedName = useAppStore('userRoutes', ({ routes }) => routes.find(({ id }) => id === draftId)?.name);

  async function saveRoute(name: string): Promise<void> {
    const route = await saveDraft(draftId, name);

    onClose();
    if (draftId === NEW_ROUTE_DRAFT_ID) navigation.replace('WalkDetail', { routeId: route.id });
    else navigation.popTo('WalkDetail', { routeId: route.id });
  }

  return (
    <RouteNameDialog
      title={savedName ? 'Save your changes' : 'Name your route'}
      initialName={savedName}
      onSave={saveRoute}
      onCancel={onClose}
    />
  );
}
