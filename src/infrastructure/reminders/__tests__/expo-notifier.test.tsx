import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createExpoNotifier } from '../expo-notifier';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { LOW: 4, DEFAULT: 5, HIGH: 6 },
  PermissionStatus: { GRANTED: 'granted' },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getExactAlarmPermissionsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
}));

const TIMER = {
  id: 'timer:a',
  cookId: 'a',
  kind: 'timer',
  fireAt: '2027-07-14T16:30:00.000Z',
  title: 'Check the brisket',
  body: 'Time is up.',
  url: 'emberlog://cooks/a',
  channelName: 'Timers',
};
const IDEA = { ...TIMER, id: 'idea:b', cookId: null, kind: 'idea', url: 'emberlog://ideas/b' };

const notifier = createExpoNotifier();
let requests;

beforeEach(() => {
  jest.resetAllMocks();
  requests = [];
  Notifications.scheduleNotificationAsync.mockImplementation((request) => requests.push(request));
  Notifications.getAllScheduledNotificationsAsync.mockImplementation(async () => requests);
});

test.each([
  [{ status: 'granted', canAskAgain: true }, 'granted'],
  [{ status: 'undetermined', canAskAgain: true }, 'undetermined'],
  [{ status: 'denied', canAskAgain: true }, 'undetermined'],
  [{ status: 'denied', canAskAgain: false }, 'denied'],
  [{ status: 'denied', canAskAgain: true, granted: true }, 'denied'],
])('getPermission reads %j as %s', async (response, expectedPermission) => {
  Notifications.getPermissionsAsync.mockResolvedValue(response);

  expect(await notifier.getPermission()).toBe(expectedPermission);
});

test.each([
  [{ granted: true, canAskAgain: true }, false],
  [{ granted: false, canAskAgain: true }, true],
  [{ granted: false, canAskAgain: false }, false],
])('needsExactAlarmPermission reads %j as %s', async (response, expectedResult) => {
  Notifications.getExactAlarmPermissionsAsync.mockResolvedValue(response);

  expect(await notifier.needsExactAlarmPermission()).toBe(expectedResult);
});

test('a timer is scheduled as an audible alarm at its fireAt', async () => {
  await notifier.scheduleNotification(TIMER);

  expect(requests).toMatchObject([
    {
      identifier: TIMER.id,
      content: { title: TIMER.title, body: TIMER.body, sound: true },
      trigger: { date: new Date(TIMER.fireAt), channelId: 'cook-timers', delivery: 'alarmClock' },
    },
  ]);
});

test('a channel without a sound key is created on Android only', async () => {
  await notifier.scheduleNotification(TIMER);

  expect(Notifications.setNotificationChannelAsync.mock.calls).toStrictEqual(
    Platform.OS === 'android' ? [['cook-timers', { name: 'Timers', importance: 6 }]] : [],
  );
});

test('getPendingNotifications returns what was scheduled', async () => {
  await notifier.scheduleNotification(TIMER);
  await notifier.scheduleNotification(IDEA);

  expect(await notifier.getPendingNotifications()).toEqual(
    [TIMER, IDEA].map(({ id, cookId, fireAt }) => ({ id, cookId, fireAt })),
  );
});

test('cancelCookNotifications cancels only those of that cook', async () => {
  await notifier.scheduleNotification(TIMER);
  await notifier.scheduleNotification(IDEA);

  await notifier.cancelCookNotifications('a');

  expect(Notifications.cancelScheduledNotificationAsync.mock.calls).toEqual([[TIMER.id]]);
});

test('the notification that launched the app is delivered and cleared', async () => {
  await notifier.scheduleNotification(IDEA);
  const response = { notification: { request: requests[0] } };
  Notifications.getLastNotificationResponse.mockReturnValue(response);
  const listener = jest.fn();

  notifier.subscribeToUrls(listener);

  expect(listener.mock.calls).toEqual([[IDEA.url]]);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});

test('a tap while subscribed delivers its URL', async () => {
  await notifier.scheduleNotification(TIMER);
  Notifications.getLastNotificationResponse.mockReturnValue(null);
  const listener = jest.fn();
  notifier.subscribeToUrls(listener);

  const [[handleResponse]] = Notifications.addNotificationResponseReceivedListener.mock.calls;
  handleResponse({ notification: { request: requests[0] } });

  expect(listener.mock.calls).toEqual([[TIMER.url]]);
});
