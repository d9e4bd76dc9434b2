import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo, BackHandler } from 'react-native';

import { launchApp, openTab, pressButton, renderApp } from '@test/render-app';

const FIRST_TITLE = 'Remember every cook';

function renderFreshInstall(settings = {}) {
  return renderApp({ settings: { tourSeen: false, ...settings } });
}

function expectCooksTab() {
  expect(screen.queryByText(FIRST_TITLE)).not.toBeOnTheScreen();
  expect(screen.getByRole('tab', { name: 'Cooks' })).toBeSelected();
}

afterEach(() => jest.restoreAllMocks());

test('Next goes through cooks, grills, recipes and widgets', async () => {
  await renderFreshInstall();
  expect(screen.getByText(FIRST_TITLE)).toBeOnTheScreen();

  for (const title of ['Line up your grills', 'Keep the keepers', 'Check it at a glance']) {
    await pressButton('Next');
    expect(screen.getByText(title)).toBeOnTheScreen();
  }

  expect(screen.getByLabelText('Page 4 of 4')).toBeOnTheScreen();
});

test('Next announces the new page to a screen reader', async () => {
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility');
  await renderFreshInstall();

  await pressButton('Next');

  expect(announce).toHaveBeenLastCalledWith(expect.stringMatching(/^Line up your grills/));
});

test('the tour does not return after Done', async () => {
  const services = await renderFreshInstall();
  for (const name of ['Next', 'Next', 'Next', 'Done']) await pressButton(name);

  await launchApp(services);

  expectCooksTab();
});

test('the tour does not return after Skip', async () => {
  const services = await renderFreshInstall();
  await pressButton('Skip');

  await launchApp(services);

  expectCooksTab();
});

test('the hardware back button counts as Skip', async () => {
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  const services = await renderFreshInstall();
  await act(async () => addEventListener.mock.calls.some(([, listener]) => listener()));

  await launchApp(services);

  expectCooksTab();
});

test('Skip leads to Cooks when the write fails', async () => {
  const services = await renderFreshInstall();
  services.keyValueStore.remainingWriteCount = 0;

  await pressButton('Skip');

  expectCooksTab();
});

test('a replay from Settings ends on Cooks', async () => {
  await renderApp();
  await openTab('Settings');
  await pressButton('Replay tour');

  await pressButton('Skip');

  expectCooksTab();
});

test("the art uses the user's temperature unit", async () => {
  await renderFreshInstall({ unit: 'C' });

  expect(screen.getByText('Target 95 °C', { includeHiddenElements: true })).toBeOnTheScreen();
});

test('the art is hidden from screen readers', async () => {
  await renderFreshInstall();

  expect(screen.queryByText('Texas brisket')).not.toBeOnTheScreen();
});
