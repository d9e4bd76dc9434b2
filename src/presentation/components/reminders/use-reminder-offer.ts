import { useOverlays } from '@presentation/components/overlays/use-overlays';
import { useApplication } from '@presentation/hooks/use-application';
import { useWriteFeedback } from '@presentation/hooks/use-write-feedback';
import { texts } from '@presentation/i18n';

/** Returns the function to call after a planned cook is saved. It offers reminders only once. */
export function useReminderOffer(): () => Promise<void> {
  const { settings, reminders, services } = useApplication();
  const { confirmAction, showToast } = useOverlays();
  const checkWrite = useWriteFeedback();
  const { offer } = texts.reminders;

  return async () => {
    const { remindersOn, remindersOffered, updateSettings } = settings.getState();
    if (remindersOn || remindersOffered) return;

    const isAccepted = await confirmAction({
      title: offer.title,
      message: offer.message,
      confirmLabel: offer.confirm,
      cancelLabel: offer.cancel,
    });
    const changes = { remindersOn: isAccepted, remindersOffered: true };
    if (!(await checkWrite(updateSettings(changes))) || !isAccepted) return;

    await reminders.getState().requestPermission();
    if (reminders.getState().permission === 'granted') {
      showToast({ message: offer.enabled });
      return;
    }
    const opensSettings = await confirmAction({
      title: texts.reminders.allowInSettings,
      message: texts.reminders.cannotNotify,
      confirmLabel: texts.common.openSettings,
      cancelLabel: offer.cancel,
    });
    if (opensSettings) services.appShell.openSystemSettings();
  };
}
