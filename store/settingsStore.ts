import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { RecordType } from './records/recordType';
import type { StoreContext } from './storeContext';

const settingsSchema = z.object({
  units: z.enum(['metric', 'imperial']),
  /** 'unasked' until the walker has read that guidance on the watch ends another app's workout. */
  watchGuidance: z.enum(['unasked', 'on', 'off']),
});

export type Settings = z.infer<typeof settingsSchema>;

const SETTINGS_RECORD: RecordType<Settings> = {
  key: 'settings',
  label: 'your settings',
  schema: settingsSchema,
};

const DEFAULT_SETTINGS: Settings = { units: 'metric', watchGuidance: 'unasked' };

interface SettingsState extends Settings {
  loadSettings(): Promise<void>;
  updateSettings(changes: Partial<Settings>): Promise<void>;
}

export type SettingsStore = StoreApi<SettingsState>;

export function createSettingsStore({ records }: StoreContext): SettingsStore {
  return createStore<SettingsState>((set, get) => ({
    ...DEFAULT_SETTINGS,

    async loadSettings() {
      set((await records.readRecord(SETTINGS_RECORD)) ?? DEFAULT_SETTINGS);
    },

    async updateSettings(changes) {
      set(changes);
      await records.writeRecord(SETTINGS_RECORD, settingsSchema.parse(get()));
    },
  }));
}
