import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { RouteNameDialog } from '@/components/routes/RouteNameDialog';
import { Dialog } from '@/components/ui/Dialog';
import { PillButton } from '@/components/ui/PillButton';
import { SPACING } from '@/constants/theme';
import type { UserRoute } from '@/domain/walks/types';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useAppStore } from '@/hooks/useAppStore';
import { useGoBack } from '@/hooks/useGoBack';

export function OwnRouteActions({ route }: { route: UserRoute }) {
  const navigation = useAppNavigation();
  const goBack = useGoBack();
  const renameRoute = useAppStore('userRoutes', (state) => state.renameRoute);
  const deleteRoute = useAppStore('userRoutes', (state) => state.deleteRoute);
  const [dialog, setDialog] = useState<'rename' | 'delete' | null>(null);
  const buttonProps = { isCompact: true, style: styles.button };

  function editRoute(): void {
    navigation.navigate('DrawRoute', { editedRouteId: route.id });
  }

  function confirmRename(name: string): void {
    setDialog(null);
    void renameRoute(route.id, name);
  }

  function confirmDelete(): void {
    setDialog(null);
    goBack();
    void deleteRoute(route.id);
  }

  return (
    <View style={styles.buttons}>
      <PillButton {...buttonProps} label="Edit" icon="pencil" variant="secondary" onPress={editRoute} />
      <PillButton {...buttonProps} label="Rename" icon="text" variant="secondary" onPress={() => setDialog('rename')} />
      <PillButton
        {...buttonProps}
        label="Delete"
        icon="trash"
        variant="destructive"
        onPress={() => setDialog('delete')}
      />
      {dialog === 'rename' && (
        <RouteNameDialog
          title="Rename route"
          initialName={route.name}
          onSave={confirmRename}
          onCancel={() => setDialog(null)}
        />
      )}
      {dialog === 'delete' && (
        <Dialog
          icon="trash"
          title="Delete this route?"
          message={`“${route.name}” will be deleted. Your past walks and badges are kept.`}
          confirmLabel="Delete route"
          isDestructive
          onConfirm={confirmDelete}
          onCancel={() => setDialog(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  button: { flexGrow: 1, paddingHorizontal: SPACING.md },
});
