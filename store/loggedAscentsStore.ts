import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { LoggedAscent } from '@/domain/badges/types';
import { formatIsoDate } from '@/domain/format/time';

import type { RecordType } from './records/recordType';
import type { StoreContext } from './storeContext';

export const loggedAscentsBackupSchema = z.array(z.object({ summitId: z.string(), date: z.iso.date() }));

const LOGGED_ASCENTS_RECORD: RecordType<LoggedAscent[]> = {
  key: 'loggedAscents',
  label: 'your logged ascents',
  schema: loggedAscentsBackupSchema,
};

export type LogAscentErrorCode = 'futureDate' | 'duplicate';

type LogAscentResult = { ok: true } | { ok: false; errorCode: LogAscentErrorCode };

/** Ascents that the walker entered. They are kept apart from progress, so they can never earn a badge. */
interface LoggedAscentsState {
  ascents: LoggedAscent[];
  loadLoggedAscents(): Promise<void>;
  logAscent(ascent: LoggedAscent): Promise<LogAscentResult>;
  removeAscent(ascent: LoggedAscent): Promise<void>;
  exportBackup(): Promise<LoggedAscent[]>;
  mergeBackup(ascents: LoggedAscent[]): Promise<void>;
}

export type LoggedAscentsStore = StoreApi<LoggedAscentsState>;

function getAscentKey({ summitId, date }: LoggedAscent): string {
  return `${summitId}/${date}`;
}

export function createLoggedAscentsStore({ records, services: { clock } }: StoreContext): LoggedAscentsStore {
  return createStore<LoggedAscentsState>((set, get) => {
    async function saveAscents(ascents: LoggedAscent[]): Promise<void> {
      set({ ascents });
      await records.writeRecord(LOGGED_ASCENTS_RECORD, ascents);
    }

    return {
      ascents: [],

      async loadLoggedAscents() {
        set({ ascents: (await records.readRecord(LOGGED_ASCENTS_RECORD)) ?? [] });
      },

      async logAscent(ascent) {
        const { ascents } = get();
        if (ascent.date > formatIsoDate(clock.getTimeMs())) return { ok: false, errorCode: 'futureDate' };
        if (ascents.map(getAscentKey).includes(getAscentKey(ascent))) return { ok: false, errorCode: 'duplicate' };

        await saveAscents([...ascents, ascent]);
        return { ok: true };
      },

      removeAscent: (removedAscent) =>
        saveAscents(get().ascents.filter((ascent) => getAscentKey(ascent) !== getAscentKey(removedAscent))),

      exportBackup: async () => get().ascents,

      mergeBackup(restoredAscents) {
        const allAscents = [...get().ascents, ...restoredAscents];
        const ascentsByKey = new Map(allAscents.map((ascent) => [getAscentKey(ascent), ascent]));

        return saveAscents([...ascentsByKey.values()]);
      },
    };
  });
}
