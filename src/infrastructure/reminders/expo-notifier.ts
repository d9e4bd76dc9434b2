import {
  addNotificationResponseReceivedListener,
  AndroidImportance,
  cancelScheduledNotificationAsync,
  clearLastNotificationResponse,
  getAllScheduledNotificationsAsync,
  getExactAlarmPermissionsAsync,
  getLastNotificationResponse,
  getPermissionsAsync,
  type NotificationPermissionsStatus,
  type NotificationResponse,
  PermissionStatus,
  requestExactAlarmPermissionsAsync,
  requestPermissionsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
} from 'expo-notifications';
import { Platform } from 'react-native';
import * as z from 'zod';

import type {
  NotificationKind,
  NotificationPermission,
  Notifier,
  PendingNotification,
  ScheduledNotification,
} from '@domain/reminders/notifier';

const CHANNELS: Record<NotificationKind, { id: string; importance: AndroidImportance }> = {
  eve: { id: 'cook-reminders', importance: AndroidImportance.DEFAULT },
  morning: { id: 'cook-reminders', importance: AndroidImportance.DEFAULT },
  idea: { id: 'seasonal-ideas', importance: AndroidImportance.LOW },
  timer: { id: 'cook-timers', importance: AndroidImportance.HIGH },
};

/** iOS reports a date trigger as an interval, so `fireAt` is kept in the payload too. */
const payloadSchema = z.object({
  url: z.string(),
  fireAt: z.string(),
  cookId: z.string().optional(),
});

function toPermission({
  status,
  granted,
  canAskAgain,
}: NotificationPermissionsStatus): NotificationPermission {
  if (status === PermissionStatus.GRANTED) return 'granted';
  // Android 13 and later report `denied` before the first request. They also report it together
  // with `granted` when the app's notifications are switched off, which no prompt can change.
  return canAskAgain && !granted ? 'undetermined' : 'denied';
}

async function getPendingNotifications(): Promise<PendingNotification[]> {
  const requests = await getAllScheduledNotificationsAsync();
  return requests.flatMap(({ identifier, content }) => {
    const payload = payloadSchema.safeParse(content.data).data;
    if (payload === undefined) return [];
    return [{ id: identifier, cookId: payload.cookId ?? null, fireAt: payload.fireAt }];
  });
}

async function scheduleNotification(notification: ScheduledNotification): Promise<void> {
  const { id, kind, cookId, fireAt, title, body, url, channelName } = notification;
  const { id: channelId, importance } = CHANNELS[kind];
  if (Platform.OS === 'android') {
    await setNotificationChannelAsync(channelId, { name: channelName, importance });
  }
  await scheduleNotificationAsync({
    identifier: id,
    content: {
      title,
      body,
      sound: kind !== 'idea',
      data: cookId === null ? { url, fireAt } : { url, fireAt, cookId },
    },
    trigger: {
      type: SchedulableTriggerInputTypes.DATE,
      date: new Date(fireAt),
      channelId,
      delivery: kind === 'timer' ? 'alarmClock' : 'bestEffort',
    },
  });
}

function subscribeToUrls(listener: (url: string) => void): () => void {
  function handleResponse({ notification }: NotificationResponse): void {
    clearLastNotificationResponse();
    const payload = payloadSchema.safeParse(notification.request.content.data).data;
    if (payload !== undefined) listener(payload.url);
  }

  const subscription = addNotificationResponseReceivedListener(handleResponse);
  const launchResponse = getLastNotificationResponse();
  if (launchResponse !== null) handleResponse(launchResponse);
  return () => subscription.remove();
}

/** expo-notifications shows a notification that fires in the foreground by default. */
export function createExpoNotifier(): Notifier {
  return {
    getPermission: async () => toPermission(await getPermissionsAsync()),

    async requestPermission() {
      const ios = { allowAlert: true, allowSound: true };
      return toPermission(await requestPermissionsAsync({ ios, android: {} }));
    },

    async needsExactAlarmPermission() {
      const { granted, canAskAgain } = await getExactAlarmPermissionsAsync();
      return !granted && canAskAgain;
    },

    async requestExactAlarmPermission() {
      await requestExactAlarmPermissionsAsync();
    },

    getPendingNotifications,
    scheduleNotification,
    cancelNotification: cancelScheduledNotificationAsync,

    async cancelCookNotifications(cookId) {
      for (const pending of await getPendingNotifications()) {
        if (pending.cookId === cookId) await cancelScheduledNotificationAsync(pending.id);
      }
    },

    subscribeToUrls,
  };
}
