import { act, screen } from '@testing-library/react-native';

import { METADATA_KEY } from '@infrastructure/storage/shard-keys';
import { buildCook } from '@test/builders';
import { launchApp, openTab, pressButton, renderApp } from '@test/render-app';
import { createTestServices } from '@test/test-services';

test('the splash screen hides once the first screen is ready', async () => {
  const { appShell } = await renderApp();

  await screen.findByText('No cooks yet');

  expect(appShell.isSplashScreenVisible).toBe(false);
});

test.each([
  ['F', '°F'],
  ['C', '°C'],
])(
  'a locale with temperatureUnit %s selects %s on a fresh install',
  async (temperatureUnit, name) => {
    const services = await createTestServices({ locale: { temperatureUnit } });
    services.keyValueStore.items.clear();
    await launchApp(services);
    await pressButton('Skip');

    await openTab('Settings');

    expect(screen.getByRole('radio', { name })).toBeChecked();
  },
);

test('a locale that changed in the background applies on foreground', async () => {
  const { localeProvider, appLifecycle } = await renderApp({ records: { cooks: [buildCook()] } });
  await screen.findByText('July 2027');

  localeProvider.locale = { ...localeProvider.locale, languageTag: 'de-DE' };
  await act(() => appLifecycle.emitForeground());

  expect(screen.getByText('Juli 2027')).toBeOnTheScreen();
});

test('storage that failed to open can be retried', async () => {
  const services = await createTestServices({ records: { cooks: [buildCook()] } });
  services.keyValueStore.unreadableKeys.add(METADATA_KEY);
  await launchApp(services);
  await screen.findByText("Couldn't open your logbook");
  services.keyValueStore.unreadableKeys.clear();

  await pressButton('Try again');

  expect(await screen.findByText('Texas brisket')).toBeOnTheScreen();
});

test('a screen that throws offers the way back to Cooks', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const { appShell } = await renderApp();
  Object.defineProperty(appShell, 'version', {
    get() {
      throw new Error('version is unavailable');
    },
  });
  await openTab('Settings');

  await pressButton('Back to Cooks');

  expect(await screen.findByText('No cooks yet')).toBeOnTheScreen();
  consoleError.mockRestore();
});
