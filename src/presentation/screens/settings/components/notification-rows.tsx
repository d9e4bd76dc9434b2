import type { ReactElement } from 'react';

import { allowNotifications } from '@application/reminders/allow-notifications';
import type { Settings } from '@domain/settings/settings';
import { GroupRow } from '@presentation/components/layout/row-group';
import { useReminders } from '@presentation/components/reminders/use-reminders';
import { useApplication, useSettings } from '@presentation/hooks/use-application';
import { useWriteFeedback } from '@presentation/hooks/use-write-feedback';
import { texts } from '@presentation/i18n';

import { SwitchRow } from './switch-row';

/** A toggle stays on after a refusal, so that granting the permission later is enough. */
export function NotificationRows(): ReactElement {
  const application = useApplication();
  const checkWrite = useWriteFeedback();
  const remindersOn = useSettings((settings) => settings.remindersOn);
  const ideasOn = useSettings((settings) => settings.ideasOn);
  const hasSchedulingFailed = useReminders((state) => state.hasSchedulingFailed);
  const showsPermissionRow = useReminders(
    ({ permission, isBlocked }) =>
      permission === 'denied' || (isBlocked && (remindersOn || ideasOn)),
  );

  async function saveToggle(changes: Partial<Settings>, isOn: boolean): Promise<void> {
    const isStored = await checkWrite(application.settings.getState().updateSettings(changes));
    if (isStored && isOn) await application.reminders.getState().requestPermission();
  }

  return (
    <>
      <SwitchRow
        {...texts.reminders.cookReminders}
        icon="alarm-outline"
        isOn={remindersOn}
        onChange={(isOn) => saveToggle({ remindersOn: isOn, remindersOffered: true }, isOn)}
      />
      <SwitchRow
        {...texts.reminders.seasonalIdeas}
        icon="bulb-outline"
        isOn={ideasOn}
        onChange={(isOn) => saveToggle({ ideasOn: isOn }, isOn)}
      />
      {showsPermissionRow && (
        <GroupRow
          icon="notifications-off-outline"
          iconColor="danger"
          title={texts.reminders.allowInSettings}
          subtitle={texts.reminders.cannotNotify}
          onPress={() => allowNotifications(application)}
        />
      )}
      {hasSchedulingFailed && (
        <GroupRow
          icon="alert-circle-outline"
          iconColor="danger"
          title={texts.reminders.schedulingFailed.title}
          subtitle={texts.reminders.schedulingFailed.message}
        />
      )}
    </>
  );
}
