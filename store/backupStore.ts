import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { formatIsoDate } from '@/domain/format/time';
import type { IncomingFile } from '@/services/fileExchange';

import { loggedAscentsBackupSchema, type LoggedAscentsStore } from './loggedAscentsStore';
import { progressBackupSchema } from './progress/progressRecords';
import type { ProgressStore } from './progress/progressStore';
import { decodeRecord, encodeRecord, type DecodeErrorCode } from './records/recordType';
import { sessionBackupSchema } from './session/sessionRecords';
import type { SessionStore } from './session/sessionStore';
import type { StoreContext } from './storeContext';
import { userRoutesBackupSchema, type UserRoutesStore } from './userRoutesStore';

/** Far above a backup of 2,000 walks. It stops a video picked by mistake from exhausting memory. */
export const MAX_BACKUP_SIZE_MB = 250;

const backupSchema = z.object({
  userRoutes: userRoutesBackupSchema,
  sessions: sessionBackupSchema,
  progress: progressBackupSchema,
  loggedAscents: loggedAscentsBackupSchema,
});

export type RestoreResult = 'restored' | 'tooLarge' | DecodeErrorCode;

interface BackupState {
  /** Offers everything that the user has made or earned to the share sheet, as one file. */
  shareBackup(): Promise<void>;
  /** Merges a backup into the present data, and deletes nothing. An invalid file changes nothing. */
  restoreBackup(file: IncomingFile): Promise<RestoreResult>;
}

interface BackupDependencies {
  userRoutes: UserRoutesStore;
  session: SessionStore;
  progress: ProgressStore;
  loggedAscents: LoggedAscentsStore;
}

export function createBackupStore(
  { services: { clock, fileExchange } }: StoreContext,
  { userRoutes, session, progress, loggedAscents }: BackupDependencies,
): StoreApi<BackupState> {
  return createStore<BackupState>(() => ({
    async shareBackup() {
      const backup: z.infer<typeof backupSchema> = {
        userRoutes: await userRoutes.getState().exportBackup(),
        sessions: await session.getState().exportBackup(),
        progress: await progress.getState().exportBackup(),
        loggedAscents: await loggedAscents.getState().exportBackup(),
      };
      const name = `Gritstone backup ${formatIsoDate(clock.getTimeMs())}.json`;

      await fileExchange.shareFile({ name, format: 'json', text: encodeRecord(backup) });
    },

    async restoreBackup(file) {
      if (file.sizeBytes > MAX_BACKUP_SIZE_MB * 1024 * 1024) return 'tooLarge';

      // trim also removes the byte order mark that a text editor may have added.
      const result = decodeRecord(backupSchema, (await file.readText()).trim());
      if (!result.ok) return result.errorCode;

      await userRoutes.getState().mergeBackup(result.value.userRoutes);
      await loggedAscents.getState().mergeBackup(result.value.loggedAscents);
      await progress.getState().mergeBackup(result.value.progress);
      await session.getState().mergeBackup(result.value.sessions);
      return 'restored';
    },
  }));
}
