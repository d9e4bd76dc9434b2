import { createStore, type StoreApi } from 'zustand/vanilla';

import type { WriteResult } from '@application/logbook/logbook-store';
import { createStoredValue } from '@application/storage/stored-value';
import { createFailure, createSuccess } from '@domain/result';
import { createDefaultSettings, type Settings, settingsSchema } from '@domain/settings/settings';
import type { KeyValueStore, LocaleProvider } from '@domain/system/system-ports';
import { createTaskQueue } from '@domain/system/task-queue';

export const SETTINGS_KEY = 'settings';

export interface SettingsState extends Settings {
  loadSettings: () => Promise<void>;
  /** State changes only after storage has. */
  updateSettings: (changes: Partial<Settings>) => Promise<WriteResult>;
}

export type SettingsStore = StoreApi<SettingsState>;

export function createSettingsStore(
  keyValueStore: KeyValueStore,
  localeProvider: LocaleProvider,
): SettingsStore {
  const storedSettings = createStoredValue(keyValueStore, SETTINGS_KEY, settingsSchema);
  const enqueueTask = createTaskQueue();

  return createStore<SettingsState>((set, get) => ({
    ...createDefaultSettings(localeProvider.getLocale().temperatureUnit),

    async loadSettings() {
      set((await storedSettings.readValue()) ?? {});
    },

    updateSettings: (changes) =>
      enqueueTask(async () => {
        try {
          await storedSettings.writeValue(settingsSchema.parse({ ...get(), ...changes }));
        } catch {
          return createFailure('write_failed');
        }
        set(changes);
        return createSuccess(undefined);
      }),
  }));
}
