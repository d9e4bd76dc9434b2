import type { ReactElement } from 'react';

import { allowNotifications } from '@application/reminders/allow-notifications';
import { Notice } from '@presentation/components/feedback/notice';
import { useApplication } from '@presentation/hooks/use-application';
import { texts } from '@presentation/i18n';

import { useReminders } from './use-reminders';

/** Explains why a running timer may not ring, or not on time. */
export function NotificationWarning(): ReactElement | null {
  const application = useApplication();
  const isBlocked = useReminders((state) => state.isBlocked);
  const hasSchedulingFailed = useReminders((state) => state.hasSchedulingFailed);
  const needsExactAlarmPermission = useReminders((state) => state.needsExactAlarmPermission);
  const label = texts.common.openSettings;

  if (isBlocked) {
    return (
      <Notice
        icon="notifications-off-outline"
        title={texts.reminders.allowInSettings}
        message={texts.reminders.cannotNotify}
        action={{ label, onPress: () => allowNotifications(application) }}
      />
    );
  }
  if (hasSchedulingFailed) {
    return (
      <Notice icon="alert-circle-outline" tone="danger" {...texts.reminders.schedulingFailed} />
    );
  }
  if (needsExactAlarmPermission) {
    return (
      <Notice
        icon="time-outline"
        tone="info"
        {...texts.reminders.timer.exactAlarms}
        action={{ label, onPress: application.services.notifier.requestExactAlarmPermission }}
      />
    );
  }
  return null;
}
