import type { ApplicationCore } from '@application/application-core';

export type ReminderStore = object;

export function createReminderStore(_core: ApplicationCore): ReminderStore {
  return {};
}
