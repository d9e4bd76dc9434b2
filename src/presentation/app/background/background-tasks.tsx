import { useExternalLinks } from './use-external-links';
import { useNotificationScheduler } from './use-notification-scheduler';
import { useSyncScheduler } from './use-sync-scheduler';
import { useWidgetUpdates } from './use-widget-updates';

/** Starts everything that follows the stores or the system without a screen of its own. */
export function BackgroundTasks(): null {
  useExternalLinks();
  useNotificationScheduler();
  useSyncScheduler();
  useWidgetUpdates();
  return null;
}
