import type { Notifier } from '@domain/reminders/notifier';

export function createExpoNotifier(): Notifier {
  return {};
}
