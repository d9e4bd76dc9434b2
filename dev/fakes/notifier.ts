import { millisecondsInWeek } from 'date-fns/constants';

import type { Notifier, ScheduledNotification } from '@domain/reminders/notifier';
import { createEventEmitter } from '@domain/system/event-emitter';
import type { Clock } from '@domain/system/system-ports';

/** `setTimeout` fires at once when its delay exceeds about 24 days. */
const MAX_DELAY_MS = 3 * millisecondsInWeek;
const BANNER_DURATION_MS = 10_000;
const BANNER_STYLE = `position: fixed; top: 12px; left: 50%; transform: translateX(-50%);
  z-index: 100000; width: min(360px, 92vw); padding: 12px 16px; border: 0; border-radius: 18px;
  background: #2b2b2e; color: #fff; font: 15px/1.35 system-ui; text-align: left; cursor: pointer`;

interface PreviewNotifierContext {
  clock: Clock;
  query: URLSearchParams;
}

function showBanner({ title, body }: ScheduledNotification, onClick: () => void): void {
  const banner = document.createElement('button');
  const heading = document.createElement('strong');
  heading.textContent = title;
  banner.style.cssText = BANNER_STYLE;
  banner.append(heading, document.createElement('br'), body);
  banner.addEventListener('click', () => {
    banner.remove();
    onClick();
  });
  document.body.append(banner);
  window.setTimeout(() => banner.remove(), BANNER_DURATION_MS);
}

/** Shows each notification as a banner over the page, while the page is open. */
export function createPreviewNotifier({ clock, query }: PreviewNotifierContext): Notifier {
  const permission = query.get('permissions') === 'denied' ? 'denied' : 'granted';
  const pendingById = new Map<string, ScheduledNotification & { timeoutId: number }>();
  const urlEvents = createEventEmitter<string>();

  function cancelNotification(id: string): void {
    window.clearTimeout(pendingById.get(id)?.timeoutId);
    pendingById.delete(id);
  }

  function scheduleNotification(notification: ScheduledNotification): void {
    cancelNotification(notification.id);
    const delayMs = Date.parse(notification.fireAt) - clock.getNow().getTime();
    const timeoutId = window.setTimeout(
      () => {
        if (delayMs > MAX_DELAY_MS) return scheduleNotification(notification);
        pendingById.delete(notification.id);
        showBanner(notification, () => urlEvents.emit(notification.url));
      },
      Math.min(delayMs, MAX_DELAY_MS),
    );
    pendingById.set(notification.id, { ...notification, timeoutId });
  }

  return {
    getPermission: async () => permission,
    requestPermission: async () => permission,
    needsExactAlarmPermission: async () => false,
    requestExactAlarmPermission: () => Promise.resolve(),
    getPendingNotifications: async () => [...pendingById.values()],
    scheduleNotification: async (notification) => scheduleNotification(notification),
    cancelNotification: async (id) => cancelNotification(id),
    async cancelCookNotifications(cookId) {
      for (const pending of [...pendingById.values()]) {
        if (pending.cookId === cookId) cancelNotification(pending.id);
      }
    },
    subscribeToUrls: urlEvents.subscribe,
  };
}
