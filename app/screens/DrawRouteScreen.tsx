import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { DiscardDraftGuard } from '@/components/draw/DiscardDraftGuard';
import { DrawMap } from '@/components/draw/DrawMap';
import { DrawPanel } from '@/components/draw/DrawPanel';
import { SaveDraftDialog } from '@/components/draw/SaveDraftDialog';
import { LoadingView } from '@/components/ui/LoadingView';
import type { ScreenProps } from '@/hooks/useAppNavigation';
import { useDraftActions, useDraftEntry } from '@/hooks/useDraft';
import { useReferencePoint } from '@/hooks/useReferencePoint';
import { NEW_ROUTE_DRAFT_ID } from '@/store/draftStore';

export function DrawRouteScreen({ route: { params } }: ScreenProps<'DrawRoute'>) {
  const draftId = params.editedRouteId ?? NEW_ROUTE_DRAFT_ID;
  const entry = useDraftEntry(draftId);
  const actions = useDraftActions(draftId);
  const referencePoint = useReferencePoint();
  const [isNaming, setIsNaming] = useState(false);

  if (!entry) return <LoadingView message="Opening the map" />;

  return (
    <View style={styles.screen}>
      <DrawMap entry={entry} actions={actions} center={params.center ?? referencePoint.point} />
      <DrawPanel entry={entry} onUndo={actions.undoStep} onSave={() => setIsNaming(true)} />
      {isNaming && <SaveDraftDialog draftId={draftId} onClose={() => setIsNaming(false)} />}
      <DiscardDraftGuard draftId={draftId} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
