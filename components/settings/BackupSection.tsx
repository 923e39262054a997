import { useState } from 'react';
import { ActivityIndicator } from 'react-native';

import { Dialog } from '@/components/ui/Dialog';
import { InfoRow } from '@/components/ui/InfoRow';
import { RowCard } from '@/components/ui/RowCard';
import { TitledSection } from '@/components/ui/TitledSection';
import { useAppStore, useServices } from '@/hooks/useAppStore';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { MAX_BACKUP_SIZE_MB, type RestoreResult } from '@/store/backupStore';

const RESTORE_TEXTS: Record<RestoreResult, { title: string; message: string }> = {
  restored: {
    title: 'Backup restored',
    message: 'Its routes, walks and badges have been added to those on this phone.',
  },
  corrupt: {
    title: 'This isn’t a Gritstone backup',
    message: 'It may be another kind of file, or an unfinished download. Nothing on this phone has changed.',
  },
  newerFormat: {
    title: 'Update Gritstone first',
    message: 'This backup was made by a newer version of the app. Nothing on this phone has changed.',
  },
  tooLarge: {
    title: `This file is over the ${MAX_BACKUP_SIZE_MB} MB limit`,
    message: 'Choose a file whose name starts with “Gritstone backup”.',
  },
};

export function BackupSection() {
  const { fileExchange } = useServices();
  const { shareBackup, restoreBackup } = useAppStore('backup', (state) => state);
  const [restoreResult, setRestoreResult] = useState<RestoreResult | null>(null);

  const sharing = useAsyncAction(shareBackup, 'Couldn’t make the backup. Your phone may be out of space.');
  const restoring = useAsyncAction(async () => {
    const file = await fileExchange.pickFile();
    if (file) setRestoreResult(await restoreBackup(file));
  }, 'Couldn’t open that file. Choose a Gritstone backup.');

  return (
    <TitledSection title="Backup">
      <RowCard>
        <InfoRow
          icon="share"
          title="Export a backup"
          subtitle="Routes, walks and badges in one file. They are kept out of iCloud backups."
          trailing={sharing.isRunning ? <ActivityIndicator /> : undefined}
          onPress={sharing.runAction}
        />
        <InfoRow
          icon="download"
          title="Restore a backup"
          subtitle="Deletes nothing that is here"
          trailing={restoring.isRunning ? <ActivityIndicator /> : undefined}
          onPress={restoring.runAction}
        />
      </RowCard>
      {restoreResult && (
        <Dialog
          icon={restoreResult === 'restored' ? 'checkmark-circle' : 'alert-circle'}
          {...RESTORE_TEXTS[restoreResult]}
          confirmLabel="OK"
          onConfirm={() => setRestoreResult(null)}
        />
      )}
    </TitledSection>
  );
}
