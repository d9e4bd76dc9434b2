import { existsSync } from 'node:fs';
import path from 'node:path';

import { defineConfig } from '@playwright/test';

const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];
const PORT = 8090;

function findChromium(): string {
  const directories = (process.env['PATH'] ?? '').split(path.delimiter);
  const executablePath =
    process.env['CHROMIUM_PATH'] ??
    CHROMIUM_NAMES.flatMap((name) =>
      directories.map((directory: string) => path.join(directory, name)),
    ).find(existsSync);
  if (executablePath === undefined) {
    throw new Error(`None of ${CHROMIUM_NAMES.join(', ')} is on PATH. Set CHROMIUM_PATH.`);
  }
  return executablePath;
}

/** Set it to test a running `npm run dev` in place of a fresh static build. */
const previewUrl = process.env['PREVIEW_URL'];

export default defineConfig({
  outputDir: 'dist/playwright',
  fullyParallel: true,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL: previewUrl ?? `http://localhost:${PORT}`,
    actionTimeout: 30_000,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    isMobile: true,
    locale: 'en-US',
    timezoneId: 'America/New_York',
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: 'e2e', testDir: 'test/e2e' },
    { name: 'screenshots', testDir: 'test/screenshots', use: { deviceScaleFactor: 1.5 } },
  ],
  webServer:
    previewUrl === undefined
      ? [
          {
            command: `npm run build:preview && expo serve dist/preview --port ${PORT}`,
            port: PORT,
            timeout: 600_000,
            env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
          },
        ]
      : [],
});
