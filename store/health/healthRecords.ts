import { z } from 'zod';

import type { ImportedWorkout } from '@/domain/progress/types';
import type { RecordType } from '@/store/records/recordType';

const importStateSchema = z.object({
  /** Every workout before it is stored, with its results. */
  cursor: z.string().nullable(),
  /** The access with which cursor was read. Other access may reveal workouts that lie before it. */
  cursorAccess: z.string().nullable(),
  /** When a read last reached the end. */
  lastReadAt: z.string().nullable(),
  walkCount: z.number(),
  noRouteCount: z.number(),
  /** 'pending' until a read that found another app's walks has ended; 'complete' while its summary is shown. */
  firstImport: z.enum(['pending', 'complete', 'acknowledged']),
  hasOtherSources: z.boolean(),
});

export type ImportState = z.infer<typeof importStateSchema>;

export const INITIAL_IMPORT_STATE: ImportState = {
  cursor: null,
  cursorAccess: null,
  lastReadAt: null,
  walkCount: 0,
  noRouteCount: 0,
  firstImport: 'pending',
  hasOtherSources: false,
};

export const IMPORT_STATE_RECORD: RecordType<ImportState> = {
  key: 'healthImport',
  label: 'the record of your last Apple Health refresh',
  schema: importStateSchema,
};

export const IMPORTED_WORKOUTS_RECORD: RecordType<ImportedWorkout[]> = {
  key: 'importedWorkouts',
  label: 'the list of your Apple Health workouts',
  schema: z.array(
    z.object({ healthUuid: z.string(), startedAt: z.string(), sourceName: z.string(), processed: z.boolean() }),
  ),
};

const saveStatusSchema = z.enum(['saving', 'saved', 'denied', 'failed']);

export type SaveStatus = z.infer<typeof saveStatusSchema>;

export function isUnsaved(status: SaveStatus | undefined): boolean {
  return status === 'denied' || status === 'failed';
}

/** By session id. A session has a status once it has been counted towards badges and coverage. */
export type SaveStatuses = Partial<Record<string, SaveStatus>>;

export const SAVE_STATUSES_RECORD: RecordType<SaveStatuses> = {
  key: 'healthSaves',
  label: 'the list of walks saved to Apple Health',
  schema: z.record(z.string(), saveStatusSchema),
};
