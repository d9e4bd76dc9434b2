import { createFakeLinkSource } from './link-source';

export function createFakeNotifier({ clock, permission = 'granted' }) {
  const notificationsById = new Map();
  const links = createFakeLinkSource();
  const isDelivered = ({ fireAt }) =>
    Date.parse(fireAt) + notifier.deliveryDelayMinutes * 60_000 <= clock.getNow().getTime();
  const listNotifications = () =>
    [...notificationsById.values()].sort((first, second) =>
      first.fireAt.localeCompare(second.fireAt),
    );

  const notifier = {
    permission,
    /** The user's answer to the system prompt. */
    promptAnswer: 'granted',
    promptCount: 0,
    areExactAlarmsAllowed: true,
    deliveryDelayMinutes: 0,
    isFailing: false,

    /** Soonest first. A notification is delivered when the clock reaches its `fireAt`. */
    listPending: () => listNotifications().filter((notification) => !isDelivered(notification)),
    listDelivered: () => listNotifications().filter(isDelivered),
    tapNotification: (notification) => links.openUrl(notification.url),

    getPermission: async () => notifier.permission,
    async requestPermission() {
      if (notifier.permission === 'undetermined') {
        notifier.promptCount += 1;
        notifier.permission = notifier.promptAnswer;
      }
      return notifier.permission;
    },
    needsExactAlarmPermission: async () => !notifier.areExactAlarmsAllowed,
    async requestExactAlarmPermission() {
      notifier.areExactAlarmsAllowed = true;
    },
    getPendingNotifications: async () => notifier.listPending(),
    async scheduleNotification(notification) {
      if (notifier.isFailing || notifier.permission !== 'granted') {
        throw new Error(`Cannot schedule id ${notification.id}`);
      }
      notificationsById.set(notification.id, notification);
    },
    async cancelNotification(id) {
      notificationsById.delete(id);
    },
    async cancelCookNotifications(cookId) {
      for (const pending of notifier.listPending()) {
        if (pending.cookId === cookId) notificationsById.delete(pending.id);
      }
    },
    subscribeToUrls: links.subscribeToUrls,
  };
  return notifier;
}
