import type { SubscribeToUrls } from '@domain/links/link-source';

/** `undetermined` means that a request can still show the system prompt. */
export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export type NotificationKind = 'eve' | 'morning' | 'idea' | 'timer';

export interface NotificationText {
  title: string;
  body: string;
}

export interface PendingNotification {
  id: string;
  cookId: string | null;
  fireAt: string;
}

export interface ScheduledNotification extends PendingNotification, NotificationText {
  kind: NotificationKind;
  /** The link that a tap opens. */
  url: string;
  /** The name under which Android's settings list notifications of this `kind`. */
  channelName: string;
}

export interface Notifier {
  getPermission: () => Promise<NotificationPermission>;
  /** Shows the system prompt when the permission is `undetermined`. */
  requestPermission: () => Promise<NotificationPermission>;
  /** Whether the system may delay a timer until the user allows exact alarms. */
  needsExactAlarmPermission: () => Promise<boolean>;
  /** Opens the system setting and resolves when the user returns. */
  requestExactAlarmPermission: () => Promise<void>;
  getPendingNotifications: () => Promise<PendingNotification[]>;
  /** Replaces a pending notification that has the same `id`. */
  scheduleNotification: (notification: ScheduledNotification) => Promise<void>;
  cancelNotification: (id: string) => Promise<void>;
  cancelCookNotifications: (cookId: string) => Promise<void>;
  /** Delivers the `url` of each tapped notification; first, once, the one that launched the app. */
  subscribeToUrls: SubscribeToUrls;
}
