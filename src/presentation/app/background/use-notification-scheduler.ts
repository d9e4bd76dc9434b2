import { useEffect } from 'react';

import { startNotificationScheduler } from '@application/reminders/notification-scheduler';
import { useApplication } from '@presentation/hooks/use-application';
import { createNotificationTexts } from '@presentation/i18n/notification-texts';

export function useNotificationScheduler(): void {
  const application = useApplication();
  useEffect(
    () => startNotificationScheduler(application, () => createNotificationTexts(application)),
    [application],
  );
}
