import type { ApplicationCore } from '@application/application-core';
import type { NotificationTexts } from '@domain/reminders/plan-notifications';

import { createFormatters } from './formatters';
import { reminders } from './texts/reminders';

/** Reads the locale itself: after a change of time zone, the plan runs before the next render. */
export function createNotificationTexts({
  services,
  settings,
}: ApplicationCore): NotificationTexts {
  const locale = services.localeProvider.getLocale();
  const { formatTime } = createFormatters(locale, settings.getState().unit);
  const { notifications } = reminders;
  return {
    channelNames: notifications.channelNames,
    getReminderText: (kind, title, plannedAt) => ({
      title: notifications[kind].title(title),
      body: notifications[kind].body(formatTime(plannedAt)),
    }),
    getTimerText: (title) => ({
      title: notifications.timer.title,
      body: notifications.timer.body(title),
    }),
  };
}
