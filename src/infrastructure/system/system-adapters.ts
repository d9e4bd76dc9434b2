import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';
import { getCalendars, getLocales } from 'expo-localization';
import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { AppState, type AppStateStatus, Linking } from 'react-native';

import type {
  AppLifecycle,
  AppShell,
  Clock,
  Haptics,
  IdGenerator,
  LocaleProvider,
} from '@domain/system/system-ports';

export function createSystemClock(): Clock {
  return { getNow: () => new Date() };
}

export function createUuidGenerator(): IdGenerator {
  return { createId: randomUUID };
}

export function createExpoLocaleProvider(): LocaleProvider {
  return {
    getLocale() {
      const [locale] = getLocales();
      const [calendar] = getCalendars();
      return {
        languageTag: locale.languageTag,
        decimalSeparator: locale.decimalSeparator === ',' ? ',' : '.',
        temperatureUnit: locale.temperatureUnit === 'fahrenheit' ? 'F' : 'C',
        uses24HourClock: calendar.uses24hourClock,
        timeZone: calendar.timeZone,
      };
    },
  };
}

function subscribeToAppState(expectedState: AppStateStatus, listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === expectedState) listener();
  });
  return () => subscription.remove();
}

export function createAppLifecycle(): AppLifecycle {
  return {
    subscribeToForeground: (listener) => subscribeToAppState('active', listener),
    subscribeToBackground: (listener) => subscribeToAppState('background', listener),
  };
}

/** Holds the splash screen from this call until `hideSplashScreen`. */
export function createExpoAppShell(): AppShell {
  void preventAutoHideAsync();
  return {
    version: Constants.expoConfig?.version ?? '',
    hideSplashScreen: hide,
    setWindowColor: (color) => void setBackgroundColorAsync(color),
    openSystemSettings: () => void Linking.openSettings(),
  };
}

export function createExpoHaptics(): Haptics {
  return {
    playSuccess: () => void notificationAsync(NotificationFeedbackType.Success),
    playSelection: () => void selectionAsync(),
  };
}
