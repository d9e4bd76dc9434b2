import type { DecimalSeparator } from '@domain/units/parse-decimal';
import type { TemperatureUnit } from '@domain/units/temperature';

export interface Clock {
  getNow: () => Date;
}

export interface IdGenerator {
  createId: () => string;
}

export interface KeyValueStore {
  /** Resolves to one value for each of `keys`, in order; `null` for a missing key. */
  getItems: (keys: readonly string[]) => Promise<(string | null)[]>;
  /** A failed call may have stored some of `items`. */
  setItems: (items: readonly [key: string, value: string][]) => Promise<void>;
  removeItems: (keys: readonly string[]) => Promise<void>;
  listKeys: () => Promise<readonly string[]>;
}

export interface Locale {
  languageTag: string;
  decimalSeparator: DecimalSeparator;
  temperatureUnit: TemperatureUnit;
  /** `null` when the phone leaves the choice to `languageTag`. */
  uses24HourClock: boolean | null;
  timeZone: string | null;
}

export interface LocaleProvider {
  getLocale: () => Locale;
}

/** Each method returns the unsubscribe function. */
export interface AppLifecycle {
  subscribeToForeground: (listener: () => void) => () => void;
  subscribeToBackground: (listener: () => void) => () => void;
}

export interface AppShell {
  version: string;
  hideSplashScreen: () => void;
  setWindowColor: (color: string) => void;
  openSystemSettings: () => void;
}

export interface Haptics {
  playSuccess: () => void;
  playSelection: () => void;
}

export interface SharedFile {
  uri: string;
  fileName: string;
  mimeType: 'image/png' | 'application/zip';
}

export interface FileSharer {
  /** Opens the system share sheet. Rejects when it cannot open. */
  shareFile: (file: SharedFile) => Promise<void>;
}
