import { randomUUID } from 'node:crypto';

import { createEventEmitter } from '@domain/system/event-emitter';

export function createFakeClock(initialNow) {
  let now = new Date(initialNow);
  return {
    getNow: () => now,
    setNow(instant) {
      now = new Date(instant);
    },
    advanceMinutes(minutes) {
      now = new Date(now.getTime() + minutes * 60_000);
    },
  };
}

export function createFakeIdGenerator() {
  return { createId: () => randomUUID() };
}

export function createFakeLocaleProvider(overrides = {}) {
  const provider = {
    locale: {
      languageTag: 'en-US',
      decimalSeparator: '.',
      temperatureUnit: 'F',
      uses24HourClock: false,
      timeZone: 'America/New_York',
      ...overrides,
    },
    getLocale: () => provider.locale,
  };
  return provider;
}

export function createFakeAppLifecycle() {
  const foregroundEvents = createEventEmitter();
  const backgroundEvents = createEventEmitter();
  return {
    subscribeToForeground: foregroundEvents.subscribe,
    subscribeToBackground: backgroundEvents.subscribe,
    emitForeground: foregroundEvents.emit,
    emitBackground: backgroundEvents.emit,
  };
}

export function createFakeAppShell() {
  const appShell = {
    version: '1.0.0',
    isSplashScreenVisible: true,
    windowColor: null,
    systemSettingsOpenCount: 0,
    hideSplashScreen() {
      appShell.isSplashScreenVisible = false;
    },
    setWindowColor(color) {
      appShell.windowColor = color;
    },
    openSystemSettings() {
      appShell.systemSettingsOpenCount += 1;
    },
  };
  return appShell;
}

export function createFakeHaptics() {
  const playedEffects = [];
  return {
    playedEffects,
    playSuccess: () => playedEffects.push('success'),
    playSelection: () => playedEffects.push('selection'),
  };
}

export function createFakeFileSharer() {
  const sharer = {
    sharedFiles: [],
    isFailing: false,
    async shareFile(file) {
      if (sharer.isFailing) throw new Error(`Cannot share fileName ${file.fileName}`);
      sharer.sharedFiles.push(file);
    },
  };
  return sharer;
}
