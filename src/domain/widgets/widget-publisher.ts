import type { WidgetSnapshot } from './widget-snapshot';

export interface WidgetPublisher {
  /** Updates the widgets, and starts, updates or ends the lock-screen timer to match them. */
  publishSnapshot: (snapshot: WidgetSnapshot, now: Date) => Promise<void>;
}
