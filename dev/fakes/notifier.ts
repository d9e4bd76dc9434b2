import type { Notifier } from '@domain/reminders/notifier';

export function createPreviewNotifier(_context: object): Notifier {
  return {};
}
