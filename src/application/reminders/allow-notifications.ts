import type { Services } from '@domain/services';

import type { ReminderStore } from './reminder-store';

/** Shows the system prompt while it still can, and otherwise opens the system settings. */
export async function allowNotifications(context: {
  services: Services;
  reminders: ReminderStore;
}): Promise<void> {
  const { permission, requestPermission } = context.reminders.getState();
  // iOS lists no notification setting for an app that has never asked, as after a device restore.
  if (permission === 'undetermined') await requestPermission();
  else context.services.appShell.openSystemSettings();
}
