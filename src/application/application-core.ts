import type { Services } from '@domain/services';

import type { LogbookStore } from './logbook/logbook-store';
import type { SettingsStore } from './settings/settings-store';

/** What every operation and feature store receives as its first parameter. */
export interface ApplicationCore {
  services: Services;
  logbook: LogbookStore;
  settings: SettingsStore;
}
