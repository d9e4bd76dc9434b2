import { millisecondsInHour } from 'date-fns/constants';
import { shallow } from 'zustand/vanilla/shallow';

import type {
  Notifier,
  PendingNotification,
  ScheduledNotification,
} from '@domain/reminders/notifier';
import type { Clock } from '@domain/system/system-ports';

/** Android delivers an inexact alarm up to an hour after its time. */
const MAX_DELIVERY_DELAY_MS = millisecondsInHour;

interface ReconcileRequest {
  plan: readonly ScheduledNotification[];
  openCookIds: ReadonlySet<string>;
  /** False without the notification permission, when iOS rejects every request. */
  canSchedule: boolean;
}

export interface NotificationReconciler {
  /** Makes the pending notifications match `plan`. Calls must not overlap. */
  reconcileNotifications: (request: ReconcileRequest) => Promise<void>;
  /** Makes the next call schedule every planned notification again. */
  clearCache: () => void;
}

export function createNotificationReconciler(
  notifier: Notifier,
  clock: Clock,
): NotificationReconciler {
  // The cache starts empty, so a launch schedules everything again: a force stop on Android
  // removes the alarms of notifications that are still listed as pending.
  const scheduledById = new Map<string, ScheduledNotification>();

  function getDelayMs({ fireAt }: PendingNotification): number {
    return clock.getNow().getTime() - Date.parse(fireAt);
  }

  async function cancelUnplanned(
    pendingNotifications: readonly PendingNotification[],
    { plan, openCookIds }: ReconcileRequest,
  ): Promise<void> {
    const plannedIds = new Set(plan.map(({ id }) => id));
    const closedCookIds = new Set<string>();
    for (const pending of pendingNotifications.filter(({ id }) => !plannedIds.has(id))) {
      scheduledById.delete(pending.id);
      const delayMs = getDelayMs(pending);
      const isAwaitingDelivery = delayMs >= 0 && delayMs < MAX_DELIVERY_DELAY_MS;
      if (pending.cookId !== null && !openCookIds.has(pending.cookId)) {
        closedCookIds.add(pending.cookId);
      } else if (!isAwaitingDelivery) {
        await notifier.cancelNotification(pending.id);
      }
    }
    for (const cookId of closedCookIds) await notifier.cancelCookNotifications(cookId);
  }

  return {
    async reconcileNotifications(request) {
      const pendingNotifications = await notifier.getPendingNotifications();
      await cancelUnplanned(pendingNotifications, request);
      if (!request.canSchedule) return;

      const pendingIds = new Set(pendingNotifications.map(({ id }) => id));
      for (const notification of request.plan) {
        const { id } = notification;
        const isCurrent = pendingIds.has(id) && shallow(scheduledById.get(id), notification);
        if (isCurrent || getDelayMs(notification) >= 0) continue;
        await notifier.scheduleNotification(notification);
        scheduledById.set(id, notification);
      }
    },

    clearCache: () => scheduledById.clear(),
  };
}
