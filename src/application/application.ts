import { NewerFormatError } from '@domain/records/logbook-repository';
import { createFailure, createSuccess, type Result } from '@domain/result';
import type { Services } from '@domain/services';

import type { ApplicationCore } from './application-core';
import { createDraftStore, type DraftStore } from './drafts/draft-store';
import { createLogbookStore } from './logbook/logbook-store';
import { createReminderStore, type ReminderStore } from './reminders/reminder-store';
import { createSettingsStore } from './settings/settings-store';
import { createSyncStore, type SyncStore } from './sync/sync-store';

export interface Application extends ApplicationCore {
  drafts: DraftStore;
  reminders: ReminderStore;
  sync: SyncStore;
}

export type LoadError = 'newer_format' | 'read_failed';

export function createApplication(services: Services): Application {
  const core: ApplicationCore = {
    services,
    logbook: createLogbookStore(services.logbookRepository),
    settings: createSettingsStore(services.keyValueStore, services.localeProvider),
  };
  return {
    ...core,
    drafts: createDraftStore(core),
    reminders: createReminderStore(core),
    sync: createSyncStore(core),
  };
}

/** Loads what the first screen needs. */
export async function loadApplication({
  logbook,
  settings,
  drafts,
}: Application): Promise<Result<void, LoadError>> {
  try {
    await Promise.all([logbook.getState().loadLogbook(), settings.getState().loadSettings()]);
    await drafts.loadDrafts();
    return createSuccess(undefined);
  } catch (error) {
    return createFailure(error instanceof NewerFormatError ? 'newer_format' : 'read_failed');
  }
}
