import { screen } from '@testing-library/react-native';

import { chooseRadio, launchApp, openTab, pressButton, renderApp } from '@test/render-app';

test('the temperature unit survives a relaunch', async () => {
  const services = await renderApp();
  await openTab('Settings');
  await chooseRadio('°C');

  await launchApp(services);
  await openTab('Settings');

  expect(screen.getByRole('radio', { name: '°C' })).toBeChecked();
});

test('a failed write keeps the previous temperature unit', async () => {
  const services = await renderApp();
  await openTab('Settings');
  services.keyValueStore.remainingWriteCount = 0;

  await chooseRadio('°C');

  expect(screen.getByText(/Couldn't save/)).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: '°F' })).toBeChecked();
});

test('About shows the privacy promise', async () => {
  await renderApp();
  await openTab('Settings');

  await pressButton('About');

  expect(screen.getByText(/No account, no ads, no tracking/)).toBeOnTheScreen();
});
