import { randomUUID } from 'expo-crypto';

import type {
  AppShell,
  FileSharer,
  Haptics,
  IdGenerator,
  LocaleProvider,
} from '@domain/system/system-ports';

import packageJson from '../../package.json';

export function createPreviewIdGenerator(): IdGenerator {
  return { createId: randomUUID };
}

export function createPreviewLocaleProvider(): LocaleProvider {
  return {
    getLocale() {
      const { locale: languageTag, timeZone } = new Intl.DateTimeFormat().resolvedOptions();
      return {
        languageTag,
        decimalSeparator: new Intl.NumberFormat().format(0.5).includes(',') ? ',' : '.',
        temperatureUnit: new Intl.Locale(languageTag).maximize().region === 'US' ? 'F' : 'C',
        uses24HourClock: null,
        timeZone,
      };
    },
  };
}

export function createPreviewAppShell(): AppShell {
  return {
    version: packageJson.version,
    hideSplashScreen: () => document.body.setAttribute('data-ready', 'true'),
    setWindowColor: (color) => document.body.style.setProperty('background', color),
    openSystemSettings: () => window.alert('On a phone, this opens the system settings.'),
  };
}

export function createPreviewHaptics(): Haptics {
  return { playSuccess: () => undefined, playSelection: () => undefined };
}

/** Downloads the file in place of opening a share sheet. */
export function createPreviewFileSharer(): FileSharer {
  return {
    shareFile({ uri, fileName }) {
      const link = document.createElement('a');
      link.href = uri;
      link.download = fileName;
      link.click();
      return Promise.resolve();
    },
  };
}
