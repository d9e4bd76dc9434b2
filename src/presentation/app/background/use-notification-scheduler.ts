import { useEffect } from 'react';

import type { Application } from '@application/application';
import { startNotificationScheduler } from '@application/reminders/notification-scheduler';
import type { NotificationTexts } from '@domain/reminders/plan-notifications';
import { useApplication } from '@presentation/hooks/use-application';
import { texts } from '@presentation/i18n';
import { createFormatters } from '@presentation/i18n/formatters';

/** Reads the locale itself: after a change of time zone, the plan runs before the next render. */
function createNotificationTexts({ services, settings }: Application): NotificationTexts {
  const locale = services.localeProvider.getLocale();
  const { formatTime } = createFormatters(locale, settings.getState().unit);
  const { notifications } = texts.reminders;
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

export function useNotificationScheduler(): void {
  const application = useApplication();
  useEffect(
    () => startNotificationScheduler(application, () => createNotificationTexts(application)),
    [application],
  );
}
