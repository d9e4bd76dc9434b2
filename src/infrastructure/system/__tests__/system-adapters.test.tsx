import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { getCalendars, getLocales } from 'expo-localization';
import { shareAsync } from 'expo-sharing';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { AppState } from 'react-native';

import { createExpoFileSharer } from '../expo-file-sharer';
import {
  createAppLifecycle,
  createExpoAppShell,
  createExpoHaptics,
  createExpoLocaleProvider,
} from '../system-adapters';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(),
}));
jest.mock('expo-localization', () => ({ getCalendars: jest.fn(), getLocales: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-splash-screen', () => ({ hide: jest.fn(), preventAutoHideAsync: jest.fn() }));

test.each([
  [
    { decimalSeparator: '.', temperatureUnit: 'fahrenheit' },
    { decimalSeparator: '.', temperatureUnit: 'F' },
  ],
  [
    { decimalSeparator: ',', temperatureUnit: 'celsius' },
    { decimalSeparator: ',', temperatureUnit: 'C' },
  ],
  [
    { decimalSeparator: null, temperatureUnit: null },
    { decimalSeparator: '.', temperatureUnit: 'C' },
  ],
])('getLocale maps %j to %j', (nativeLocale, expectedLocale) => {
  getLocales.mockReturnValue([nativeLocale]);
  getCalendars.mockReturnValue([{}]);

  expect(createExpoLocaleProvider().getLocale()).toMatchObject(expectedLocale);
});

test('subscribeToForeground reports only the active state', () => {
  const listener = jest.fn();
  createAppLifecycle().subscribeToForeground(listener);
  const [, emitChange] = AppState.addEventListener.mock.lastCall;

  for (const state of ['inactive', 'background', 'active']) emitChange(state);

  expect(listener).toHaveBeenCalledTimes(1);
});

test('createExpoAppShell holds the splash screen', () => {
  createExpoAppShell();

  expect(preventAutoHideAsync).toHaveBeenCalled();
});

test('playSuccess plays the success feedback', () => {
  createExpoHaptics().playSuccess();

  expect(notificationAsync).toHaveBeenCalledWith(NotificationFeedbackType.Success);
});

test('shareFile names the file type for both platforms', async () => {
  await createExpoFileSharer().shareFile({
    uri: 'file:///a.png',
    fileName: 'a.png',
    mimeType: 'image/png',
  });

  expect(shareAsync).toHaveBeenCalledWith(
    'file:///a.png',
    expect.objectContaining({ mimeType: 'image/png', UTI: 'public.png' }),
  );
});
